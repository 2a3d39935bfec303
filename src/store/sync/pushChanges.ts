import { createId } from '@/utils/createId';

import { storeDrafts } from '../persistence/storeDrafts';
import { belongsOnServer, hasUnsyncedContent } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraft, selectDraftIncludingDeleted } from '../slices/drafts/selectors';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import { sendDeletion } from './deletion';
import { sendPendingSave } from './save';
import { resolvePendingSubmit } from './submit';
import type { SyncOutcome, WriteOutcome } from './types';

/** A refused draft is saved again even without an edit, since zones or approval may have changed. */
function needsSave(draft: Draft): boolean {
  return hasUnsyncedContent(draft) || (draft.rejection !== null && belongsOnServer(draft));
}

function queueNextSave(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (!draft || draft.pendingSave || !needsSave(draft)) return;
    const { pickup, note, stops, revision } = draft;
    const save = { idempotencyKey: createId(), revision, content: { pickup, note, stops } };
    dispatch(draftActions.queueSave({ draftId, save }));
  };
}

function sendNextWrite(draftId: string): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState) => {
    dispatch(queueNextSave(draftId));
    await dispatch(storeDrafts());

    // If the session ended during the storage write, the draft is gone and must not be sent.
    const draft = selectDraftIncludingDeleted(getState(), draftId);
    if (!draft) return { status: 'synced' };
    if (draft.pendingSubmit) return dispatch(resolvePendingSubmit(draft));
    // An unanswered save precedes a deletion too, so that it cannot arrive afterwards.
    if (draft.pendingSave) return dispatch(sendPendingSave(draft, draft.pendingSave));
    if (draft.isDeleted) return dispatch(sendDeletion(draft));
    return needsSave(draft) ? null : { status: 'synced' };
  };
}

/** Sends a draft's writes one at a time, until the server has them all or one does not succeed. */
export function pushChanges(draftId: string): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch) => {
    for (;;) {
      const outcome = await dispatch(sendNextWrite(draftId));
      if (outcome) return outcome;
    }
  };
}
