import { calculateBillableDistanceKm, calculateStopCost } from '@domain/pricing';

import type { Batch, City, Recipient, Stop, StopDetail, Tariff, Vendor, Zone } from '@/store/api';

export const TIMESTAMP = '2026-06-11T09:00:00.000Z';

export const CITY: City = {
  id: 'city-accra',
  name: 'Accra',
  active: true,
  centerLat: 5.6037,
  centerLng: -0.187,
};

export const TARIFF: Tariff = {
  cityId: CITY.id,
  baseFee: 10,
  perKmFee: 3,
  minFee: 15,
  updatedAt: TIMESTAMP,
};

function buildZone(id: string, name: string, southLat: number, northLat: number): Zone {
  const [westLng, eastLng] = [-0.35, 0.05];
  const polygon = [
    { lat: southLat, lng: westLng },
    { lat: southLat, lng: eastLng },
    { lat: northLat, lng: eastLng },
    { lat: northLat, lng: westLng },
  ];
  return { id, cityId: CITY.id, name, polygon };
}

export const OSU_ZONE = buildZone('zone-osu', 'Osu', 5.5, 5.58);
export const EAST_LEGON_ZONE = buildZone('zone-east-legon', 'East Legon', 5.58, 5.8);
export const ZONES = [OSU_ZONE, EAST_LEGON_ZONE];

/** In OSU_ZONE. */
export const PICKUP_POINT = { lat: 5.556, lng: -0.182 };
/** In EAST_LEGON_ZONE, 5 km from PICKUP_POINT. That is 6.5 km billed, and 29.50 under TARIFF. */
export const STOP_POINT = { lat: 5.601, lng: -0.182 };
/** Lomé, in Togo. */
export const OUTSIDE_POINT = { lat: 6.1319, lng: 1.2228 };

const VENDOR_ID = 'vendor-1';
const BATCH_ID = 'batch-1';
const PICKUP = {
  pickupLat: PICKUP_POINT.lat,
  pickupLng: PICKUP_POINT.lng,
  pickupAddressText: 'Oxford Street, Osu',
};
const STOP_DISTANCE_KM = calculateBillableDistanceKm(PICKUP_POINT, STOP_POINT);
const STOP_COST = calculateStopCost(STOP_DISTANCE_KM, TARIFF);

export function buildVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: VENDOR_ID,
    email: 'akosua@example.com',
    businessName: "Akosua's Kitchen",
    vendorType: 'restaurant',
    contactName: 'Akosua Mensah',
    contactPhone: '+233240000100',
    cityId: CITY.id,
    cityName: CITY.name,
    ...PICKUP,
    photoKey: null,
    approvalStatus: 'approved',
    rejectionNote: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** A submitted batch whose totals match one default stop. */
export function buildBatch(overrides: Partial<Batch> = {}): Batch {
  return {
    id: BATCH_ID,
    reference: 'B-260611-0007',
    vendorId: VENDOR_ID,
    status: 'submitted',
    version: 1,
    heroId: null,
    hero: null,
    cityId: CITY.id,
    cityName: CITY.name,
    ...PICKUP,
    note: null,
    tariff: { baseFee: TARIFF.baseFee, perKmFee: TARIFF.perKmFee, minFee: TARIFF.minFee },
    stopCount: 1,
    inTransitCount: 0,
    deliveredCount: 0,
    failedCount: 0,
    totalCost: STOP_COST,
    totalCod: 100,
    codCollected: 0,
    createdAt: TIMESTAMP,
    submittedAt: TIMESTAMP,
    assignedAt: null,
    acceptedAt: null,
    startedAt: null,
    completedAt: null,
    cancelledAt: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A pending stop of the default batch. Its id is `stop-SEQUENCE`. */
export function buildStop(overrides: Partial<Stop> = {}): Stop {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `stop-${sequence}`,
    batchId: BATCH_ID,
    sequence,
    recipientName: 'Kofi Boateng',
    recipientPhone: '+233240000301',
    addressText: '12 Lagos Avenue, East Legon',
    ...STOP_POINT,
    isLocationApproximate: false,
    zoneId: EAST_LEGON_ZONE.id,
    zoneName: EAST_LEGON_ZONE.name,
    distanceKm: STOP_DISTANCE_KM,
    cost: STOP_COST,
    codAmount: 100,
    codCollected: null,
    itemDescription: null,
    instructions: null,
    status: 'pending',
    failureReason: null,
    failureNote: null,
    proofPhotoKey: null,
    statusUpdatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** A past recipient whose last stop was at STOP_POINT. */
export function buildRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    recipientName: 'Efua Mensah',
    recipientPhone: '+233240000311',
    addressText: 'Blue gate, Lagos Avenue',
    ...STOP_POINT,
    isLocationApproximate: false,
    instructions: null,
    deliveryCount: 4,
    lastUsedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildStopDetail(stop = buildStop(), batch = buildBatch()): StopDetail {
  return {
    ...stop,
    batchReference: batch.reference,
    batchStatus: batch.status,
    batchVersion: batch.version,
    statusHistory: [{ status: stop.status, changedAt: stop.statusUpdatedAt }],
  };
}
