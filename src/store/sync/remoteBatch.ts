import { createId } from '@/utils/createId';

import { api, toApiError, type Batch, type Stop } from '../api';
import { createLocalError } from '../api/apiError';
import { getPickup, getStopFields } from '../slices/drafts/draft';
import type { DraftContent, DraftStop, RemoteChange } from '../slices/drafts/types';
import type { AppThunk } from '../types';

const UNCACHED = { subscribe: false, forceRefetch: true };

/** Resolves to null when the batch does not exist, and rejects with an `ApiError` otherwise. */
export function fetchBatch(id: string): AppThunk<Promise<Batch | null>> {
  return async (dispatch) => {
    // A request that is already running may have been answered before the write in question.
    await dispatch(api.util.getRunningQueryThunk('getBatch', { id }));
    try {
      return await dispatch(api.endpoints.getBatch.initiate({ id }, UNCACHED)).unwrap();
    } catch (error) {
      if (toApiError(error).code === 'not_found') return null;
      throw error;
    }
  };
}

/** Fetches the stops of exactly this version of `batch`. Those in `knownStops` keep their `id`. */
export function fetchContent(
  batch: Batch,
  knownStops: readonly DraftStop[],
): AppThunk<Promise<DraftContent>> {
  return async (dispatch) => {
    const request = dispatch(api.endpoints.listStops.initiate({ id: batch.id }, UNCACHED));
    const { items, batchVersion } = await request.unwrap();
    // eslint-disable-next-line @typescript-eslint/only-throw-error -- as `unwrap()` rejects
    if (batchVersion !== batch.version) throw createLocalError('batch_changed');

    const idsByServerId = new Map(knownStops.map(({ serverId, id }) => [serverId, id]));
    const toDraftStop = (stop: Stop): DraftStop => ({
      ...getStopFields(stop),
      id: idsByServerId.get(stop.id) ?? createId(),
      serverId: stop.id,
    });
    return { pickup: getPickup(batch), note: batch.note ?? '', stops: items.map(toDraftStop) };
  };
}

export function getRemoteChange(batch: Batch | null): RemoteChange {
  if (!batch) return 'deleted';
  if (batch.status === 'draft') return 'changed';
  return batch.status === 'cancelled' ? 'cancelled' : 'submitted';
}
