import { addListener, removeListener } from '@reduxjs/toolkit';

import { api, type BatchUpdatedEvent, type RealtimeEvent, type StopUpdatedEvent } from '../api';
import { removeCachedBatch, updateCachedBatches } from '../api/batchCache';
import { selectDraftByBatchId, type Draft } from '../slices/drafts';
import { refreshDraft } from '../sync';
import type { AppStore, RootState } from '../types';
import { applyEventLog } from './applyEventLog';
import { EventLog } from './EventLog';
import { createThrottledInvalidator } from './throttledInvalidator';

export interface CacheUpdater {
  handleEvent(event: RealtimeEvent): void;
  /** Replaces the events that were missed without a socket. */
  refetchLiveData(): void;
  stop(): void;
}

/** If another phone took the version of a write in flight, that write gets a conflict instead. */
function isOwnWrite(draft: Draft, version: number): boolean {
  const isWriting = draft.pendingSave !== null || draft.pendingSubmit !== null;
  return version <= (draft.serverVersion ?? 0) + (isWriting ? 1 : 0);
}

/** Applies events to the cache, and again to each response that arrives after them. */
export function startCacheUpdater({ dispatch, getState }: AppStore): CacheUpdater {
  const log = new EventLog();
  const invalidator = createThrottledInvalidator(dispatch);
  const failedCountByBatchId = new Map<string, number>();

  function handleBatchUpdated(event: BatchUpdatedEvent): void {
    const { batchId, status, heroId, requiresRefetch } = event;
    const previous = log.getLatestBatchEvent(batchId);
    log.addVersionedEvent(event);
    failedCountByBatchId.set(batchId, event.failedCount);

    const draft = selectDraftByBatchId(getState(), batchId);
    if (draft && isOwnWrite(draft, event.version)) return;
    if (draft) void dispatch(refreshDraft(draft.id));

    // No event patches a draft, even when it cancels the draft.
    if (requiresRefetch || event.submittedAt === null) {
      dispatch(api.util.invalidateTags([{ type: 'Batch', id: batchId }]));
    }
    // Otherwise the batch stays in the same lists, where it is patched.
    if (requiresRefetch || previous?.status !== status || previous.heroId !== heroId) {
      invalidator.invalidateTags(status === 'draft' ? ['BatchList'] : ['BatchList', 'Metrics']);
    }
    if (status === 'cancelled') invalidator.invalidateTags(['Recipients']);
  }

  function handleStopUpdated(event: StopUpdatedEvent): void {
    log.addVersionedEvent(event);
    if (event.status !== 'in_transit') invalidator.invalidateTags(['Metrics']);
    if (event.failureReason === 'wrong_address') invalidator.invalidateTags(['Recipients']);
  }

  function handleBatchDeleted(batchId: string): void {
    const draft = selectDraftByBatchId(getState(), batchId);
    if (!draft) dispatch(removeCachedBatch(batchId));
    else if (!draft.isDeleted) void dispatch(refreshDraft(draft.id));
  }

  function handleEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'batch.updated':
        handleBatchUpdated(event);
        break;
      case 'stop.updated':
        handleStopUpdated(event);
        break;
      case 'batch.deleted':
        return handleBatchDeleted(event.batchId);
      case 'hero.availability':
        log.addUnversionedEvent(event);
        break;
      case 'hero.updated':
        return invalidator.invalidateTags(['Heroes']);
      case 'vendor.updated':
        log.addUnversionedEvent(event);
        dispatch(applyEventLog(log));
        dispatch(api.util.invalidateTags(['Vendor']));
        return;
      default:
        return;
    }
    dispatch(applyEventLog(log));
  }

  /** A failure that came without an event may be a wrong address, which must not be suggested. */
  function detectMissedFailures(): void {
    dispatch(
      updateCachedBatches(({ id, failedCount }) => {
        const knownCount = failedCountByBatchId.get(id) ?? failedCount;
        if (failedCount > knownCount) invalidator.invalidateTags(['Recipients']);
        failedCountByBatchId.set(id, Math.max(failedCount, knownCount));
      }),
    );
  }

  // It runs within the dispatch that stores a response, so an outdated one is never rendered.
  const cacheListener = {
    predicate: (_action: unknown, state: RootState, previousState: RootState) =>
      state.api.queries !== previousState.api.queries,
    effect: () => {
      dispatch(applyEventLog(log));
      detectMissedFailures();
    },
  };
  dispatch(addListener.withTypes<RootState>()(cacheListener));

  return {
    handleEvent,
    // Stop lists are left out: they are refetched only if their batch's version has moved.
    refetchLiveData: () =>
      void dispatch(api.util.invalidateTags(['Vendor', 'BatchList', 'Metrics', 'Batch', 'Heroes'])),
    stop() {
      dispatch(removeListener.withTypes<RootState>()(cacheListener));
      invalidator.cancel();
    },
  };
}
