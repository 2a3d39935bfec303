import { createTaskQueue } from '@/utils/taskQueue';

import { toApiError, type Batch } from '../api';
import { buildDraft, isBlankDraft } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraft, selectDraftByBatchId, selectStopForms } from '../slices/drafts/selectors';
import type { AppThunk } from '../types';
import { pushChanges } from './pushChanges';
import { adoptRemoteChange } from './reconcile';
import { fetchBatch, fetchContent } from './remoteBatch';
import { sendSubmit } from './submit';
import type { SyncOutcome } from './types';

export { getBatchPickup } from './remoteBatch';
export type { SyncOutcome } from './types';

type SyncThunk = AppThunk<Promise<SyncOutcome>>;

/** Runs `task` after the draft's earlier requests. A failed read becomes the outcome `failed`. */
function runInDraftQueue(draftId: string, task: SyncThunk): SyncThunk {
  return (dispatch, _getState, { draftQueues }) => {
    const enqueue = draftQueues.get(draftId) ?? createTaskQueue();
    draftQueues.set(draftId, enqueue);
    return enqueue(() => dispatch(task)).catch((error: unknown) => ({
      status: 'failed',
      error: toApiError(error),
    }));
  };
}

/** Sends the draft's changes now, even if the server refused them before. */
export function syncDraft(draftId: string): SyncThunk {
  return runInDraftQueue(draftId, pushChanges(draftId));
}

/** Sends the draft's changes, then takes over those of another phone. */
export function refreshDraft(draftId: string): SyncThunk {
  return runInDraftQueue(draftId, async (dispatch, getState) => {
    const outcome = await dispatch(pushChanges(draftId));
    const draft = selectDraft(getState(), draftId);
    if (outcome.status !== 'synced' || !draft || draft.serverVersion === null) return outcome;

    const batch = await dispatch(fetchBatch(draft.batchId));
    if (batch?.version === draft.serverVersion) return outcome;
    await dispatch(adoptRemoteChange(draftId, batch));
    return { status: 'conflict' };
  });
}

/** Finishes syncing, then submits at `expectedTotalCost`, the total that the vendor sees. */
export function submitDraft(draftId: string, expectedTotalCost: number): SyncThunk {
  return runInDraftQueue(draftId, async (dispatch) => {
    const outcome = await dispatch(pushChanges(draftId));
    return outcome.status === 'synced' ? dispatch(sendSubmit(draftId, expectedTotalCost)) : outcome;
  });
}

/** Resolves to the id of the local draft for `batch`, which it downloads if the phone has none. */
export function openServerDraft(batch: Batch): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const findLocalId = (): string | undefined => selectDraftByBatchId(getState(), batch.id)?.id;
    const localId = findLocalId();
    if (localId) return localId;

    const content = await dispatch(fetchContent(batch, []));
    const draft = {
      ...buildDraft({ pickup: content.pickup }),
      ...content,
      batchId: batch.id,
      createdAt: batch.createdAt,
      reference: batch.reference,
      serverVersion: batch.version,
      syncedRevision: 0,
    };
    // A second call may have finished during the download.
    if (!findLocalId()) dispatch(draftActions.addDraft({ draft }));
    return findLocalId() ?? draft.id;
  };
}

export function discardDraftIfBlank(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft && isBlankDraft(draft, selectStopForms(getState(), draftId))) {
      dispatch(draftActions.removeDraft({ draftId }));
    }
  };
}
