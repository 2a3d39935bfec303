import { createId } from '@/utils/createId';

import { api, toApiError, type Batch, type StopInput } from '../api';
import { isTransientError } from '../api/apiError';
import { removeCachedBatch } from '../api/batchCache';
import { storeDrafts } from '../persistence/storeDrafts';
import { getStopFields, hasUnsyncedContent } from '../slices/drafts/draft';
import { draftActions } from '../slices/drafts/draftsSlice';
import type { Draft, DraftStop, PendingSave } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import {
  addRemoteChangeNotice,
  adoptRemoteChange,
  retireDraft,
  selectSyncedDraft,
} from './reconcile';
import { isConflictError, recordRejection } from './rejection';
import { fetchBatch } from './remoteBatch';
import { resolvePendingSubmit } from './submit';
import type { SyncOutcome } from './types';

const SYNCED: SyncOutcome = { status: 'synced' };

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

function sendPendingSave(draft: Draft, save: PendingSave): AppThunk<Promise<SyncOutcome>> {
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
      return SYNCED;
    } catch (thrown) {
      const error = toApiError(thrown);
      if (isTransientError(error)) return { status: 'failed', error };

      if (isConflictError(error)) {
        await dispatch(adoptRemoteChange(draftId, await dispatch(fetchBatch(draft.batchId))));
        return { status: 'conflict' };
      }
      // A 403 does not tell whether an earlier attempt was applied, so the save stays pending.
      const isAnswered = error.status !== 403;
      const revision = isAnswered ? save.revision : draft.revision;
      if (isAnswered) dispatch(draftActions.dropPendingSave({ draftId }));
      dispatch(recordRejection(draftId, { revision, stops: save.content.stops }, error));
      return { status: 'rejected', error };
    }
  };
}

function sendDeletion(draft: Draft): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch) => {
    if (draft.serverVersion !== null || draft.pendingSave) {
      const request = api.endpoints.deleteBatch.initiate({ id: draft.batchId }, { track: false });
      const response = await dispatch(request);
      const error = response.error && toApiError(response.error);
      if (error?.code === 'batch_changed') {
        const batch = await dispatch(fetchBatch(draft.batchId));
        dispatch(retireDraft(draft.id, batch));
        dispatch(addRemoteChangeNotice(draft, batch, null));
        return { status: 'conflict' };
      }
      if (error && error.code !== 'not_found') return { status: 'failed', error };
      dispatch(removeCachedBatch(draft.batchId));
    }
    dispatch(draftActions.removeDraft({ draftId: draft.id }));
    return SYNCED;
  };
}

/** Sends the next write of a draft. Resolves to null when there is none. */
function sendNextWrite(draftId: string): AppThunk<Promise<SyncOutcome | null>> {
  return async (dispatch, getState) => {
    const latest = selectSyncedDraft(getState(), draftId);
    if (latest && !latest.pendingSave && !latest.isDeleted && hasUnsyncedContent(latest)) {
      const { pickup, note, stops, revision } = latest;
      const save = { idempotencyKey: createId(), revision, content: { pickup, note, stops } };
      dispatch(draftActions.queueSave({ draftId, save }));
    }
    await dispatch(storeDrafts());

    // Read again: if the session ended meanwhile, the draft is gone and must not be sent.
    const draft = selectSyncedDraft(getState(), draftId);
    if (!draft) return null;
    if (draft.pendingSubmit) return dispatch(resolvePendingSubmit(draft));
    // An unanswered create goes first, so that it cannot arrive after the deletion.
    const mayBeCreated = draft.serverVersion === null && draft.pendingSave && !draft.rejection;
    if (draft.isDeleted && !mayBeCreated) return dispatch(sendDeletion(draft));
    if (draft.pendingSave) return dispatch(sendPendingSave(draft, draft.pendingSave));
    return hasUnsyncedContent(draft) ? SYNCED : null;
  };
}

/** Sends a draft's writes one at a time, until the server has them all or one does not succeed. */
export function pushChanges(draftId: string): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch) => {
    for (;;) {
      const outcome = await dispatch(sendNextWrite(draftId));
      if (outcome?.status !== 'synced') return outcome ?? SYNCED;
    }
  };
}
