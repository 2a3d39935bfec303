import { sumAmounts } from '@domain/money';
import { calculateStopPrice, type Tariff } from '@domain/pricing';

import { createId } from '@/utils/createId';

import type { Batch, Stop, Vendor } from '../../api/endpoints.generated';
import type { ImportRow } from './importRow';
import type { Draft, DraftContent, DraftStop, Pickup, StopFields, StopForms } from './types';

export interface NewDraft {
  pickup: Pickup;
  note?: string;
  stops?: readonly StopFields[];
  importRows?: ImportRow[];
}

/** The sync fields of a draft that the server has never seen. */
export const UNSYNCED_FIELDS = {
  syncedRevision: null,
  serverVersion: null,
  reference: null,
  pendingSave: null,
  pendingSubmit: null,
  rejection: null,
} as const satisfies Partial<Draft>;

/** Reads the vendor's own fields from a draft's stop or from a stop that the server returned. */
export function getStopFields(stop: StopFields | Stop): StopFields {
  return {
    recipientName: stop.recipientName,
    recipientPhone: stop.recipientPhone,
    addressText: stop.addressText,
    lat: stop.lat,
    lng: stop.lng,
    codAmount: stop.codAmount,
    itemDescription: stop.itemDescription ?? '',
    instructions: stop.instructions ?? '',
    isLocationApproximate: stop.isLocationApproximate,
  };
}

export function getPickup({ pickupLat, pickupLng, pickupAddressText }: Batch | Vendor): Pickup {
  return { lat: pickupLat, lng: pickupLng, addressText: pickupAddressText ?? '' };
}

export function buildStop(fields: StopFields): DraftStop {
  return { ...getStopFields(fields), id: createId(), serverId: createId() };
}

export function buildDraft({ pickup, note = '', stops = [], importRows = [] }: NewDraft): Draft {
  return {
    id: createId(),
    batchId: createId(),
    createdAt: new Date().toISOString(),
    pickup,
    note,
    stops: stops.map(buildStop),
    importRows,
    isSavedByVendor: false,
    isDeleted: false,
    revision: 0,
    ...UNSYNCED_FIELDS,
  };
}

/** True when the server has the batch, may have it, or should get it. */
export function belongsOnServer(draft: Draft): boolean {
  const hasContent = draft.stops.length > 0 || draft.note.trim() !== '';
  const wasSent = draft.serverVersion !== null || draft.pendingSave !== null;
  return hasContent || wasSent || draft.isSavedByVendor;
}

export function hasUnsyncedContent(draft: Draft): boolean {
  return belongsOnServer(draft) && draft.revision !== draft.syncedRevision;
}

/** Pasted rows and unfinished forms exist only on the phone. */
export function hasLocalOnlyWork(draft: Draft, stopForms: StopForms = {}): boolean {
  return draft.importRows.length > 0 || Object.keys(stopForms).length > 0;
}

/** A blank draft is not listed, and is discarded when the vendor leaves it. */
export function isBlankDraft(draft: Draft, stopForms?: StopForms): boolean {
  return !belongsOnServer(draft) && !hasLocalOnlyWork(draft, stopForms);
}

export function calculateTotalCost(content: DraftContent, tariff: Tariff): number {
  return sumAmounts(
    content.stops.map((stop) => calculateStopPrice(content.pickup, stop, tariff).cost),
  );
}

export function calculateTotalCod(content: DraftContent): number {
  return sumAmounts(content.stops.map((stop) => stop.codAmount));
}
