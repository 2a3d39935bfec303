import { api, toApiError, type ApiError, type Batch } from '@/store/api';
import { isTransientError } from '@/store/api/apiError';
import { advanceStopListVersion, storeChangedBatch } from '@/store/api/batchCache';
import { fetchBatch } from '@/store/sync/remoteBatch';
import type { AppThunk } from '@/store/types';

export type BatchWrite = { type: 'assign'; heroId: string } | { type: 'cancel' };

/** `changed` is a 409 `batch_changed`, after which the batch was read again. */
export type WriteOutcome =
  { status: 'applied' | 'changed'; batch: Batch } | { status: 'failed'; error: ApiError };

function requestWrite(
  { id, version }: Batch,
  write: BatchWrite,
  idempotencyKey: string,
): AppThunk<Promise<Batch>> {
  return (dispatch) => {
    const { assignBatch, cancelBatch } = api.endpoints;
    const target = { id, 'Idempotency-Key': idempotencyKey };
    if (write.type === 'cancel') {
      const request = { ...target, cancelBatchInput: { version } };
      return dispatch(cancelBatch.initiate(request, { track: false })).unwrap();
    }
    const request = { ...target, assignBatchInput: { version, heroId: write.heroId } };
    return dispatch(assignBatch.initiate(request, { track: false })).unwrap();
  };
}

function isApplied(write: BatchWrite, batch: Batch): boolean {
  if (write.type === 'cancel') return batch.status === 'cancelled';
  return batch.heroId === write.heroId && batch.status !== 'cancelled';
}

/** After a conflict or an unanswered request, reads the batch to learn what happened. */
export function sendBatchWrite(
  batch: Batch,
  write: BatchWrite,
  idempotencyKey: string,
): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    try {
      const changedBatch = await dispatch(requestWrite(batch, write, idempotencyKey));
      if (changedBatch.version > batch.version) dispatch(advanceStopListVersion(changedBatch));
      dispatch(storeChangedBatch(changedBatch));
      return { status: 'applied', batch: changedBatch };
    } catch (thrown) {
      const error = toApiError(thrown);
      const isConflict = error.code === 'batch_changed';
      if (!isConflict && !isTransientError(error)) return { status: 'failed', error };

      const latestBatch = await dispatch(fetchBatch(batch.id)).catch(() => null);
      if (!latestBatch) return { status: 'failed', error };
      dispatch(storeChangedBatch(latestBatch));
      if (isApplied(write, latestBatch)) return { status: 'applied', batch: latestBatch };
      return isConflict ? { status: 'changed', batch: latestBatch } : { status: 'failed', error };
    }
  };
}
