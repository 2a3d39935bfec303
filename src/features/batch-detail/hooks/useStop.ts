import { api, useGetStopQuery, type Batch, type Stop, type StopDetail } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

import { isNotFound, toResource, type Resource } from '../resource';
import { useBatch } from './useBatch';
import { useRefetchOnVersionGap } from './useRefetchOnVersionGap';

function selectListedStop(state: RootState, stopId: string): Stop | undefined {
  return api.util
    .selectCachedArgsForQuery(state, 'listStops')
    .map((arg) => api.endpoints.listStops.select(arg)(state).data)
    .map((stopList) => stopList?.items.find(({ id }) => id === stopId))
    .find(Boolean);
}

/** A listed stop lacks only the earlier part of its history. */
function toStopDetail(stop: Stop, batch: Batch): StopDetail {
  return {
    ...stop,
    batchReference: batch.reference,
    batchStatus: batch.status,
    batchVersion: batch.version,
    statusHistory: [{ status: stop.status, changedAt: stop.statusUpdatedAt }],
  };
}

/** Until its own response arrives, and offline, the stop is taken from its batch's stop list. */
export function useStop(stopId: string): { stop: Resource<StopDetail>; batch: Resource<Batch> } {
  const stop = toResource(useGetStopQuery({ id: stopId }));
  const usesStopList = !stop.data && !isNotFound(stop.error);
  const listedStop = useAppSelector((state) =>
    usesStopList ? selectListedStop(state, stopId) : undefined,
  );
  const batch = useBatch((stop.data ?? listedStop)?.batchId);
  useRefetchOnVersionGap(stop, batch);
  const data = listedStop && batch.data ? toStopDetail(listedStop, batch.data) : stop.data;
  return { stop: { ...stop, data }, batch };
}
