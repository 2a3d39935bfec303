import { createId } from '@/utils/createId';

import { api, type Batch } from '../api';
import { removeCachedBatch, storeChangedBatch } from '../api/batchCache';
import { buildDraft, hasLocalOnlyWork, hasUnsyncedContent } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import {
  selectDraft,
  selectDraftIncludingDeleted,
  selectEditedStopIds,
  selectStopForms,
} from '../slices/drafts/selectors';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import { fetchContent, getRemoteChange } from './remoteBatch';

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

/** Copies the pasted rows and the unfinished stop of `draft`, if any, to a new draft. */
function addRemainderDraft(draft: Draft): AppThunk<string | null> {
  return (dispatch, getState) => {
    const stopForms = selectStopForms(getState(), draft.id);
    if (!hasLocalOnlyWork(draft, stopForms)) return null;
    // The id is derived, so that a kill before `draft` leaves the storage causes no second copy.
    const id = draft.batchId;
    if (!selectDraftIncludingDeleted(getState(), id)) {
      const remainder = buildDraft({ pickup: draft.pickup, importRows: draft.importRows });
      dispatch(draftActions.addDraft({ draft: { ...remainder, id }, stopForms }));
    }
    return id;
  };
}

/**
 * Ends the link between a draft and its batch, which the phone can no longer write to. Returns the
 * id of the draft that keeps the work that the server never got, or null when there was none.
 */
export function unlinkDraft(draftId: string, batch: Batch | null): AppThunk<string | null> {
  return (dispatch, getState) => {
    const draft = selectDraftIncludingDeleted(getState(), draftId);
    if (!draft) return null;
    // First, because an invalidation waits for running queries, and the next lines start some.
    dispatch(api.util.invalidateTags([{ type: 'StopList', id: draft.batchId }]));
    dispatch(batch ? storeChangedBatch(batch) : removeCachedBatch(draft.batchId));
    dispatch(api.util.invalidateTags(['Recipients']));

    const hasEdits =
      hasUnsyncedContent(draft) || selectEditedStopIds(getState(), draftId).length > 0;
    if (hasEdits && !draft.isDeleted) {
      dispatch(draftActions.detachFromBatch(draft));
      return draftId;
    }
    const remainderDraftId = draft.isDeleted ? null : dispatch(addRemainderDraft(draft));
    dispatch(draftActions.removeDraft({ draftId }));
    return remainderDraftId;
  };
}

/**
 * Applies `batch`, which another phone changed or (null) deleted, to a draft. Unsynced edits
 * survive as a new batch, and a local deletion is abandoned. Resolves to true when it added a
 * notice, which it does in both cases.
 */
export function applyRemoteChange(
  draftId: string,
  batch: Batch | null,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const draft = selectDraftIncludingDeleted(getState(), draftId);
    if (!draft) return false;

    if (batch?.status === 'draft' && !draft.isDeleted && !hasUnsyncedContent(draft)) {
      const content = await dispatch(fetchContent(batch, draft.stops));
      // After an edit or a deletion during the download, the next write meets the conflict.
      if (selectDraft(getState(), draftId)?.revision !== draft.revision) return false;
      const keepsEditedStops = selectEditedStopIds(getState(), draftId).every((stopId) =>
        content.stops.some(({ id }) => id === stopId),
      );
      if (keepsEditedStops) {
        dispatch(draftActions.replaceContent({ draftId, content, version: batch.version }));
        return false;
      }
    }

    const keptDraftId = dispatch(unlinkDraft(draftId, batch));
    const needsNotice = keptDraftId !== null || (draft.isDeleted && batch !== null);
    if (needsNotice) dispatch(addRemoteChangeNotice(draft, batch, keptDraftId));
    return needsNotice;
  };
}
