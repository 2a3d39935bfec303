import { api, toApiError, type ApiError, type Batch, type StopInput } from '../api';
import { isTransientError } from '../api/apiError';
import { getStopFields } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraftIncludingDeleted } from '../slices/drafts/selectors';
import type { Draft, DraftStop, PendingSave } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import { applyRemoteChange } from './reconcile';
import { isConflictError, recordRejection } from './rejection';
import { fetchBatch } from './remoteBatch';
import type { WriteOutcome } from './types';

function toStopInput(stop: DraftStop): StopInput {
  return { id: stop.serverId, ...getStopFields(stop) };
}

function requestSave(draft: Draft, save: PendingSave): AppThunk<Promise<Batch>> {
  return (dispatch) => {
    const { pickup, note, stops } = save.content;
    const content = {
      pickupLat: pickup.lat,
      pickupLng: pickup.lng,
      pickupAddressText: pickup.addressText,
      note,
      stops: stops.map(toStopInput),
    };
    const header = { 'Idempotency-Key': save.idempotencyKey };
    const { batchId: id, serverVersion: version } = draft;
    const { createBatch, updateBatch } = api.endpoints;

    if (version === null) {
      const request = { ...header, createBatchInput: { id, ...content } };
      return dispatch(createBatch.initiate(request, { track: false })).unwrap();
    }
    const request = { ...header, id, updateBatchInput: { version, ...content } };
    return dispatch(updateBatch.initiate(request, { track: false })).unwrap();
  };
}

function handleRejection(
  draftId: string,
  save: PendingSave,
  error: ApiError,
): AppThunk<WriteOutcome> {
  return (dispatch, getState) => {
    const draft = selectDraftIncludingDeleted(getState(), draftId);
    if (!draft) return null;
    // A 403 refuses every revision, and an earlier attempt may still arrive after a new approval.
    const staysPending = error.status === 403 && !draft.isDeleted;
    if (!staysPending) {
      dispatch(draftActions.dropPendingSave({ draftId }));
      // A later edit may have fixed what was refused, and a deletion makes it irrelevant.
      if (draft.isDeleted || draft.revision !== save.revision) return null;
    }
    dispatch(recordRejection(draft, error));
    return { status: 'rejected', error };
  };
}

export function sendPendingSave(draft: Draft, save: PendingSave): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    const draftId = draft.id;
    try {
      const { id, version, reference } = await dispatch(requestSave(draft, save));
      dispatch(draftActions.confirmSave({ draftId, version, reference }));
      dispatch(
        api.util.invalidateTags([
          { type: 'Batch', id },
          { type: 'StopList', id },
        ]),
      );
      return null;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isTransientError(error)) return { status: 'failed', error };
      if (!isConflictError(error)) return dispatch(handleRejection(draftId, save, error));

      await dispatch(applyRemoteChange(draftId, await dispatch(fetchBatch(draft.batchId))));
      return { status: 'conflict' };
    }
  };
}
