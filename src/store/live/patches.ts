import type {
  Batch,
  BatchUpdatedEvent,
  Stop,
  StopDetail,
  StopList,
  StopUpdatedEvent,
} from '../api';
import type { VersionedEvent } from './EventLog';

// These functions mutate cache drafts. Applying an event a second time changes nothing.

/** A draft's pickup and note can change and are in no event, so a draft is refetched instead. */
export function patchBatch(batch: Batch, event: BatchUpdatedEvent): void {
  if (batch.status === 'draft' || event.version <= batch.version) return;
  const { type, batchId, requiresRefetch, ...fields } = event;
  Object.assign(batch, fields);
}

function patchStop(stop: Stop, event: StopUpdatedEvent): void {
  const { status, failureReason, failureNote, codCollected, proofPhotoKey, statusUpdatedAt } =
    event;
  Object.assign(stop, {
    status,
    failureReason,
    failureNote,
    codCollected,
    proofPhotoKey,
    statusUpdatedAt,
  });
}

/** True when `event` holds all that changed in the stops since `batchVersion`. */
function isNextChange(event: VersionedEvent, batchVersion: number): boolean {
  const describesStops = event.type === 'stop.updated' || !event.requiresRefetch;
  return describesStops && event.version === batchVersion + 1;
}

/** Stops at a version gap, which leaves `batchVersion` behind the batch's version. */
export function patchStopList(stopList: StopList, events: readonly VersionedEvent[]): void {
  for (const event of events) {
    if (!isNextChange(event, stopList.batchVersion)) continue;
    if (event.type === 'stop.updated') {
      const stop = stopList.items[event.sequence - 1];
      if (stop?.id !== event.stopId) return;
      patchStop(stop, event);
    }
    stopList.batchVersion = event.version;
  }
}

export function patchStopDetail(stop: StopDetail, events: readonly VersionedEvent[]): void {
  for (const event of events) {
    if (isNextChange(event, stop.batchVersion)) {
      stop.batchVersion = event.version;
      if (event.type === 'stop.updated' && event.stopId === stop.id) {
        patchStop(stop, event);
        stop.statusHistory.push({ status: event.status, changedAt: event.statusUpdatedAt });
      }
    }
    if (event.type === 'batch.updated' && event.version === stop.batchVersion) {
      stop.batchStatus = event.status;
    }
  }
}
