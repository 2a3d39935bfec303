import { createId } from '@/utils/createId';
import { createTaskQueue } from '@/utils/taskQueue';

import { toApiError } from '../api';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraft } from '../slices/drafts/selectors';
import type { AppThunk } from '../types';
import { pushChanges } from './pushChanges';
import { applyRemoteChange } from './reconcile';
import { fetchBatch } from './remoteBatch';
import { sendSubmit } from './submit';
import type { SyncOutcome } from './types';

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
    await dispatch(applyRemoteChange(draftId, batch));
    return { status: 'conflict' };
  });
}

/** Finishes syncing, then submits at `expectedTotalCost`, the total that the vendor sees. */
export function submitDraft(draftId: string, expectedTotalCost: number): SyncThunk {
  return (dispatch, getState) => {
    const shownDraft = selectDraft(getState(), draftId);

    async function submitShownDraft(): Promise<SyncOutcome> {
      const outcome = await dispatch(pushChanges(draftId));
      if (outcome.status !== 'synced') return outcome;

      // An earlier task in the queue may have made the draft a copy, or replaced its content.
      const draft = selectDraft(getState(), draftId);
      if (!draft || draft.batchId !== shownDraft?.batchId) return { status: 'conflict' };
      if (draft.revision === shownDraft.revision && draft.stops !== shownDraft.stops) {
        const notice = { id: createId(), reference: draft.reference, keptDraftId: null };
        dispatch(draftActions.addDraftNotice({ ...notice, kind: 'changed' }));
        return { status: 'conflict' };
      }
      return dispatch(sendSubmit(draftId, expectedTotalCost));
    }

    return dispatch(runInDraftQueue(draftId, submitShownDraft));
  };
}
