import { createId } from '@/utils/createId';

import { api, toApiError, type Batch, type Tariff } from '../api';
import { isTransientError } from '../api/apiError';
import { storeDrafts } from '../persistence/storeDrafts';
import { draftActions } from '../slices/drafts/draftsSlice';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';
import {
  addRemoteChangeNotice,
  adoptRemoteChange,
  retireDraft,
  selectSyncedDraft,
} from './reconcile';
import { isConflictError, recordRejection } from './rejection';
import { fetchBatch } from './remoteBatch';
import type { SyncOutcome } from './types';

function finishSubmit(draftId: string, batch: Batch): AppThunk<SyncOutcome> {
  return (dispatch) => {
    const remainderDraftId = dispatch(retireDraft(draftId, batch));
    return { status: 'submitted', batch, remainderDraftId };
  };
}

/**
 * Reads the batch to learn whether an unanswered submit went through. The submit is not resent,
 * because the vendor may no longer want it by the time the network is back.
 */
export function resolvePendingSubmit(draft: Draft): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState) => {
    const draftId = draft.id;
    const batch = await dispatch(fetchBatch(draft.batchId));
    const { pendingSubmit } = selectSyncedDraft(getState(), draftId) ?? {};
    if (batch?.submittedAt && batch.totalCost === pendingSubmit?.expectedTotalCost) {
      return dispatch(finishSubmit(draftId, batch));
    }

    dispatch(draftActions.setPendingSubmit({ draftId, pendingSubmit: null }));
    if (batch?.version === draft.serverVersion) return { status: 'synced' };
    const hasNotice = await dispatch(adoptRemoteChange(draftId, batch));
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
    const draft = selectSyncedDraft(getState(), draftId);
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
      const outcome = await dispatch(resolvePendingSubmit(draft));
      return outcome.status === 'synced' ? { status: 'failed', error } : outcome;
    }

    dispatch(draftActions.setPendingSubmit({ draftId, pendingSubmit: null }));
    const { totalCost, tariff } = error.problem ?? {};
    if (error.code === 'price_changed' && totalCost !== undefined && tariff) {
      dispatch(storeTariff(tariff));
      return { status: 'price_changed', totalCost };
    }
    dispatch(recordRejection(draftId, draft, error));
    return { status: 'rejected', error };
  };
}
