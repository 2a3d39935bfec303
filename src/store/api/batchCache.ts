import type { AppThunk } from '../types';
import { api, type Batch, type BatchPage } from './index';

function updateBatchPages(update: (page: BatchPage) => void): AppThunk {
  return (dispatch, getState) => {
    for (const filter of api.util.selectCachedArgsForQuery(getState(), 'listBatches')) {
      dispatch(api.util.updateQueryData('listBatches', filter, update));
    }
    for (const filter of api.util.selectCachedArgsForQuery(getState(), 'listBatchPages')) {
      dispatch(
        api.util.updateQueryData('listBatchPages', filter, ({ pages }) => pages.forEach(update)),
      );
    }
  };
}

/** Shows the response to a write at once, in Batch Detail and in the lists, then refetches those. */
export function storeChangedBatch(batch: Batch): AppThunk {
  return (dispatch) => {
    const arg = { id: batch.id };
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getBatch', arg, value: batch }]));
    dispatch(
      updateBatchPages((page) => {
        page.items = page.items.map((item) => (item.id === batch.id ? batch : item));
      }),
    );
    dispatch(api.util.invalidateTags(['BatchList', 'Metrics']));
  };
}

export function removeCachedBatch(batchId: string): AppThunk {
  return (dispatch) => {
    dispatch(
      updateBatchPages((page) => {
        page.items = page.items.filter(({ id }) => id !== batchId);
      }),
    );
    dispatch(api.util.invalidateTags(['BatchList', { type: 'Batch', id: batchId }]));
  };
}
