import type { PoolClient } from 'pg';
import type { Batch } from '../modules/batches/schemas.ts';
import type { Hero } from '../modules/heroes/schemas.ts';
import type { Stop } from '../modules/stops/schemas.ts';
import type { Vendor } from '../modules/vendors/schemas.ts';
import {
  batchUpdatedEventSchema,
  heroAvailabilityEventSchema,
  stopUpdatedEventSchema,
  vendorUpdatedEventSchema,
  type RealtimeEvent,
} from './events.ts';
import { sendNotifications } from './notifications.ts';

// Each function takes the client of the write's transaction, so that an event is sent if and only
// if the write commits.

function publishToVendor(
  client: PoolClient,
  vendorId: string,
  events: RealtimeEvent[],
): Promise<void> {
  return sendNotifications(
    client,
    events.map((event) => ({ kind: 'vendorEvent', vendorId, event })),
  );
}

function createBatchEvent(batch: Batch, requiresRefetch: boolean): RealtimeEvent {
  const type = 'batch.updated';
  return batchUpdatedEventSchema.parse({ ...batch, type, batchId: batch.id, requiresRefetch });
}

/** A write to many stops sets `requiresRefetch` instead of sending an event for each of them. */
export function publishBatchUpdated(
  client: PoolClient,
  batch: Batch,
  { requiresRefetch = false } = {},
): Promise<void> {
  return publishToVendor(client, batch.vendorId, [createBatchEvent(batch, requiresRefetch)]);
}

export function publishBatchDeleted(client: PoolClient, batch: Batch): Promise<void> {
  return publishToVendor(client, batch.vendorId, [{ type: 'batch.deleted', batchId: batch.id }]);
}

/** Sends `stop.updated`, then `batch.updated` with the counters that the stop changed. */
export function publishStopUpdated(client: PoolClient, stop: Stop, batch: Batch): Promise<void> {
  const stopEvent = stopUpdatedEventSchema.parse({
    ...stop,
    type: 'stop.updated',
    stopId: stop.id,
    batchReference: batch.reference,
    version: batch.version,
  });
  return publishToVendor(client, batch.vendorId, [stopEvent, createBatchEvent(batch, false)]);
}

/** Also changes which city's hero events the vendor's open sockets receive. */
export function publishVendorUpdated(client: PoolClient, vendor: Vendor): Promise<void> {
  const event = vendorUpdatedEventSchema.parse({ ...vendor, type: 'vendor.updated' });
  return publishToVendor(client, vendor.id, [event]);
}

export function publishHeroAvailability(client: PoolClient, hero: Hero): Promise<void> {
  const type = 'hero.availability';
  const event = heroAvailabilityEventSchema.parse({ ...hero, type, heroId: hero.id });
  return sendNotifications(client, [{ kind: 'cityEvent', cityId: hero.cityId, event }]);
}

export function publishHeroUpdated(client: PoolClient, hero: Hero): Promise<void> {
  const event: RealtimeEvent = { type: 'hero.updated', heroId: hero.id };
  return sendNotifications(client, [{ kind: 'cityEvent', cityId: hero.cityId, event }]);
}

/** Closes the sessions' sockets on every instance. */
export function publishSessionsEnded(
  client: PoolClient,
  vendorId: string,
  sessionIds: string[],
): Promise<void> {
  return sendNotifications(
    client,
    sessionIds.map((sessionId) => ({ kind: 'sessionEnded', vendorId, sessionId })),
  );
}
