import { createId } from '@/utils/createId';

import { api, type Batch } from '../api';
import { removeCachedBatch, storeChangedBatch } from '../api/batchCache';
import { buildDraft, hasLocalOnlyWork, hasUnsyncedContent } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectStopForms } from '../slices/drafts/selectors';
import { NEW_STOP_FORM_KEY, type Draft, type StopForms } from '../slices/drafts/types';
import type { AppThunk, RootState } from '../types';
import { fetchContent, getRemoteChange } from './remoteBatch';

/** Includes a draft whose deletion is not synced yet. */
export function selectSyncedDraft(state: RootState, draftId: string): Draft | undefined {
  return state.drafts.byId[draftId];
}

export function addRemoteChangeNotice(
  draft: Draft,
  batch: Batch | null,
  keptDraftId: string | null,
): AppThunk {
  return (dispatch) => {
    const kind = getRemoteChange(batch);
    const reference = batch?.reference ?? draft.reference;
    dispatch(draftActions.addDraftNotice({ id: createId(), kind, reference, keptDraftId }));
  };
}

/**
 * Removes a draft whose batch is no longer a draft on the server. Returns the id of the draft that
 * keeps the work that the server never got, or null when there was none.
 */
export function retireDraft(draftId: string, batch: Batch | null): AppThunk<string | null> {
  return (dispatch, getState) => {
    const draft = selectSyncedDraft(getState(), draftId);
    if (!draft) return null;
    dispatch(batch ? storeChangedBatch(batch) : removeCachedBatch(draft.batchId));
    dispatch(api.util.invalidateTags([{ type: 'StopList', id: draft.batchId }, 'Recipients']));

    if (!draft.isDeleted && hasUnsyncedContent(draft)) {
      dispatch(draftActions.detachFromBatch(draft));
      return draft.id;
    }

    const newStopForm = selectStopForms(getState(), draftId)[NEW_STOP_FORM_KEY];
    const stopForms: StopForms = newStopForm ? { [NEW_STOP_FORM_KEY]: newStopForm } : {};
    let remainder: Draft | null = null;
    if (!draft.isDeleted && hasLocalOnlyWork(draft, stopForms)) {
      remainder = buildDraft({ pickup: draft.pickup, importRows: draft.importRows });
      dispatch(draftActions.addDraft({ draft: remainder, stopForms }));
    }
    dispatch(draftActions.removeDraft({ draftId }));
    return remainder?.id ?? null;
  };
}

/**
 * Brings a draft into line with `batch`, which another phone changed or (null) deleted. Unsynced
 * edits survive as a new batch, and a notice says so. Resolves to true when it added a notice.
 */
export function adoptRemoteChange(
  draftId: string,
  batch: Batch | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectSyncedDraft(getState(), draftId);
    if (!draft) return false;

    if (batch?.status === 'draft' && !hasUnsyncedContent(draft)) {
      const content = await dispatch(fetchContent(batch, draft.stops));
      // After an edit during the download, the next save meets the conflict instead.
      if (selectSyncedDraft(getState(), draftId)?.revision === draft.revision) {
        dispatch(draftActions.replaceContent({ draftId, content, version: batch.version }));
      }
      return false;
    }

    const keptDraftId = dispatch(retireDraft(draftId, batch));
    if (keptDraftId) dispatch(addRemoteChangeNotice(draft, batch, keptDraftId));
    return keptDraftId !== null;
  };
}
