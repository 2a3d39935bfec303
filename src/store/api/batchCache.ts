import type { AppThunk } from '../types';
import { api, type Batch } from './index';

/** Calls `update` with a mutable draft of each cached array of batches. */
function updateBatchLists(update: (batches: Batch[]) => void): AppThunk {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = api.util;
    for (const filter of selectCachedArgsForQuery(getState(), 'listBatches')) {
      dispatch(updateQueryData('listBatches', filter, ({ items }) => update(items)));
    }
    for (const filter of selectCachedArgsForQuery(getState(), 'listBatchPages')) {
      dispatch(
        updateQueryData('listBatchPages', filter, ({ pages }) =>
          pages.forEach(({ items }) => update(items)),
        ),
      );
    }
    for (const period of selectCachedArgsForQuery(getState(), 'getDashboard')) {
      dispatch(
        updateQueryData('getDashboard', period, ({ recentBatches }) => update(recentBatches)),
      );
    }
  };
}

/** Calls `update` with a mutable draft of each cached batch, in lists and on its own. */
export function updateCachedBatches(update: (batch: Batch) => void): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateBatchLists((batches) => batches.forEach(update)));
    for (const arg of api.util.selectCachedArgsForQuery(getState(), 'getBatch')) {
      dispatch(api.util.updateQueryData('getBatch', arg, update));
    }
  };
}

/** Shows the response to a write at once, in Batch Detail and in the lists, then refetches those. */
export function storeChangedBatch(batch: Batch): AppThunk {
  return (dispatch, getState) => {
    const arg = { id: batch.id };
    const cachedVersion = api.endpoints.getBatch.select(arg)(getState()).data?.version ?? 0;
    if (batch.version >= cachedVersion) {
      dispatch(api.util.upsertQueryEntries([{ endpointName: 'getBatch', arg, value: batch }]));
    }
    dispatch(
      updateCachedBatches((cached) => {
        if (cached.id === batch.id && cached.version < batch.version) Object.assign(cached, batch);
      }),
    );
    dispatch(api.util.invalidateTags(['BatchList', 'Metrics']));
  };
}

/** Follows a write that changed no stop, so that the stop list is not downloaded again. */
export function advanceStopListVersion({ id, version }: Batch): AppThunk {
  return (dispatch) => {
    dispatch(
      api.util.updateQueryData('listStops', { id }, (stopList) => {
        if (stopList.batchVersion === version - 1) stopList.batchVersion = version;
      }),
    );
  };
}

export function removeCachedBatch(batchId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      updateBatchLists((batches) => {
        const index = batches.findIndex(({ id }) => id === batchId);
        if (index >= 0) batches.splice(index, 1);
      }),
    );
    dispatch(api.util.invalidateTags(['BatchList', { type: 'Batch', id: batchId }]));
  };
}
