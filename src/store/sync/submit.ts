import { createId } from '@/utils/createId';

import { api, toApiError, type Batch, type Tariff } from '../api';
import { isTransientError } from '../api/apiError';
import { storeDrafts } from '../persistence/storeDrafts';
import { draftActions } from '../slices/drafts/draftsSlice';
import { selectDraftIncludingDeleted, selectEditedStopIds } from '../slices/drafts/selectors';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import { addRemoteChangeNotice, applyRemoteChange, unlinkDraft } from './reconcile';
import { isConflictError, recordRejection } from './rejection';
import { fetchBatch, getRemoteChange } from './remoteBatch';
import type { SyncOutcome, WriteOutcome } from './types';

function finishSubmit(draftId: string, batch: Batch): AppThunk<SyncOutcome> {
  return (dispatch, getState) => {
    // The vendor has agreed to discard the half-typed edits of the submitted stops.
    for (const formKey of selectEditedStopIds(getState(), draftId)) {
      dispatch(draftActions.discardStopForm({ draftId, formKey }));
    }
    const remainderDraftId = dispatch(unlinkDraft(draftId, batch));
    return { status: 'submitted', batch, remainderDraftId };
  };
}

/**
 * Reads the batch to learn whether an unanswered submit went through. The submit is not resent,
 * because the vendor may no longer want it by the time the network is back. Resolves to null when
 * the batch is unchanged.
 */
export function resolvePendingSubmit(draft: Draft): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    const draftId = draft.id;
    const batch = await dispatch(fetchBatch(draft.batchId));
    const isSubmitted = batch !== null && getRemoteChange(batch) === 'submitted';
    if (isSubmitted && batch.totalCost === draft.pendingSubmit?.expectedTotalCost) {
      return dispatch(finishSubmit(draftId, batch));
    }

    dispatch(draftActions.setPendingSubmit({ draftId, pendingSubmit: null }));
    if (batch?.version === draft.serverVersion) return null;
    const hasNotice = await dispatch(applyRemoteChange(draftId, batch));
    if (!hasNotice) dispatch(addRemoteChangeNotice(draft, batch, null));
    return { status: 'conflict' };
  };
}

function storeTariff(tariff: Tariff): AppThunk {
  return (dispatch) => {
    const arg = { cityId: tariff.cityId };
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getTariff', arg, value: tariff }]));
  };
}

/** Submits a draft that is in sync. */
export function sendSubmit(
  draftId: string,
  expectedTotalCost: number,
): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState) => {
    dispatch(draftActions.setPendingSubmit({ draftId, pendingSubmit: { expectedTotalCost } }));
    await dispatch(storeDrafts());
    const draft = selectDraftIncludingDeleted(getState(), draftId);
    if (!draft || draft.serverVersion === null) return { status: 'conflict' };

    const request = {
      id: draft.batchId,
      'Idempotency-Key': createId(),
      submitBatchInput: { version: draft.serverVersion, expectedTotalCost },
    };
    const response = await dispatch(api.endpoints.submitBatch.initiate(request, { track: false }));
    if (response.data) return dispatch(finishSubmit(draftId, response.data));

    const error = toApiError(response.error);
    if (isTransientError(error) || isConflictError(error)) {
      return (await dispatch(resolvePendingSubmit(draft))) ?? { status: 'failed', error };
    }

    dispatch(draftActions.setPendingSubmit({ draftId, pendingSubmit: null }));
    const { totalCost, tariff } = error.problem ?? {};
    if (error.code === 'price_changed' && totalCost !== undefined && tariff) {
      dispatch(storeTariff(tariff));
      return { status: 'price_changed', totalCost };
    }
    dispatch(recordRejection(draft, error));
    return { status: 'rejected', error };
  };
}
