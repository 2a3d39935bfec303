import { skipToken } from '@reduxjs/toolkit/query';

import { useGetBatchQuery, useListStopsQuery, type Batch, type StopList } from '@/store/api';

import { toResource, type Resource } from '../resource';
import { useRefetchOnVersionGap } from './useRefetchOnVersionGap';

export function useBatch(batchId: string | undefined): Resource<Batch> {
  return toResource(useGetBatchQuery(batchId ? { id: batchId } : skipToken));
}

/** A stop list can be megabytes, so only a version gap downloads it again. */
export function useBatchStops(batchId: string, batch: Resource<Batch>): Resource<StopList> {
  const stops = toResource(
    useListStopsQuery(
      { id: batchId },
      { refetchOnFocus: false, refetchOnReconnect: false, refetchOnMountOrArgChange: false },
    ),
  );
  useRefetchOnVersionGap(stops, batch);
  return stops;
}
