import type { Batch } from '../api';
import { buildDraft } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraftByBatchId } from '../slices/drafts/selectors';
import type { AppThunk } from '../types';
import { fetchContent } from './remoteBatch';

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
