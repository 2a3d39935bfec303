import { isBlankDraft } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraft, selectStopForms } from '../slices/drafts/selectors';
import type { AppThunk } from '../types';

export function discardDraftIfBlank(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (draft && isBlankDraft(draft, selectStopForms(getState(), draftId))) {
      dispatch(draftActions.removeDraft({ draftId }));
    }
  };
}
