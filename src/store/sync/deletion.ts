import { api, toApiError, type Batch } from '../api';
import { removeCachedBatch } from '../api/batchCache';
import { draftActions } from '../slices/drafts/draftsSlice';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import { applyRemoteChange } from './reconcile';
import { fetchBatch } from './remoteBatch';
import type { SyncOutcome } from './types';

/** Deletes a draft that has no pending save, unless another phone has changed its batch. */
export function sendDeletion(draft: Draft): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch) => {
    async function abandonDeletion(batch: Batch | null): Promise<SyncOutcome> {
      await dispatch(applyRemoteChange(draft.id, batch));
      return { status: 'conflict' };
    }

    if (draft.serverVersion !== null) {
      // DELETE takes no version, and one made offline may be hours older than the batch's stops.
      const batch = await dispatch(fetchBatch(draft.batchId));
      if (batch && batch.version !== draft.serverVersion) return abandonDeletion(batch);

      const request = api.endpoints.deleteBatch.initiate({ id: draft.batchId }, { track: false });
      const response = await dispatch(request);
      const error = response.error && toApiError(response.error);
      if (error?.code === 'batch_changed') {
        return abandonDeletion(await dispatch(fetchBatch(draft.batchId)));
      }
      if (error && error.code !== 'not_found') return { status: 'failed', error };
      dispatch(removeCachedBatch(draft.batchId));
    }
    dispatch(draftActions.removeDraft({ draftId: draft.id }));
    return { status: 'synced' };
  };
}
