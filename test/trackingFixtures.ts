import type { Batch, BatchUpdatedEvent, Hero, Stop, StopUpdatedEvent } from '@/store/api';

import { buildBatch, CITY, TIMESTAMP } from './fixtures';

/** An available hero in Accra without zones. The id is `hero-CODE`. */
export function buildHero(overrides: Partial<Hero> = {}): Hero {
  const heroCode = overrides.heroCode ?? 'H-102';
  return {
    id: `hero-${heroCode}`,
    fullName: 'Kofi Asante',
    heroCode,
    phone: '+233240000102',
    cityId: CITY.id,
    cityName: CITY.name,
    zoneIds: [],
    zoneNames: [],
    availability: 'available',
    activeBatchCount: 0,
    lastSeenAt: null,
    ...overrides,
  };
}

/** The default batch at version 2, assigned to the default hero. */
export function buildAssignedBatch(overrides: Partial<Batch> = {}): Batch {
  const { id, fullName, heroCode, phone } = buildHero();
  return buildBatch({
    status: 'assigned',
    version: 2,
    heroId: id,
    hero: { id, fullName, heroCode, phone: phone ?? '' },
    assignedAt: TIMESTAMP,
    ...overrides,
  });
}

/** The event for the write that produced `batch`. */
export function buildBatchEvent(batch: Batch, requiresRefetch = false): BatchUpdatedEvent {
  const { id, vendorId, cityId, cityName, note, tariff, ...otherFields } = batch;
  const { pickupLat, pickupLng, pickupAddressText, ...eventFields } = otherFields;
  return { ...eventFields, type: 'batch.updated', batchId: id, requiresRefetch };
}

/** The event for the change that produced `stop` and `batch`. */
export function buildStopEvent(stop: Stop, batch: Batch): StopUpdatedEvent {
  return {
    type: 'stop.updated',
    batchId: batch.id,
    batchReference: batch.reference,
    version: batch.version,
    stopId: stop.id,
    sequence: stop.sequence,
    recipientName: stop.recipientName,
    status: stop.status,
    failureReason: stop.failureReason,
    failureNote: stop.failureNote,
    codCollected: stop.codCollected,
    proofPhotoKey: stop.proofPhotoKey,
    statusUpdatedAt: stop.statusUpdatedAt,
  };
}
