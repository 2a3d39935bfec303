import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';

import {
  api,
  toApiError,
  useGetBatchQuery,
  useGetStopQuery,
  useListStopsQuery,
  type Batch,
  type Stop,
  type StopDetail,
  type StopList,
} from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

export interface Resource<Data> {
  /** Also set while `error` is, when an earlier response is saved. */
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  /** When the last response arrived. */
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

function isNotFound(error: unknown): boolean {
  return toApiError(error).code === 'not_found';
}

function toResource<Data>(
  query: Omit<Resource<Data>, 'data' | 'error'> & { currentData?: Data; error?: unknown },
): Resource<Data> {
  const { currentData, error, isFetching, fulfilledTimeStamp, refetch } = query;
  const data = isNotFound(error) ? undefined : currentData;
  return { data, error, isFetching, fulfilledTimeStamp, refetch };
}

/**
 * Refetches `stops` when its version is behind the batch's, which means that an event was missed.
 * There is one attempt per version and per read of the batch, so a failing request does not loop.
 */
function useRefetchOnVersionGap(
  stops: Resource<{ batchVersion: number }>,
  batch: Resource<Batch>,
): void {
  const { data, error, isFetching, refetch } = stops;
  const version = batch.data?.version ?? 0;
  const isOutdated = data ? data.batchVersion < version : error !== undefined && version > 0;
  const attemptKey = `${version}:${batch.fulfilledTimeStamp}`;
  const lastAttemptKey = useRef<string | null>(null);

  useEffect(() => {
    if (!isOutdated || isFetching || lastAttemptKey.current === attemptKey) return;
    lastAttemptKey.current = attemptKey;
    void refetch();
  }, [isOutdated, isFetching, attemptKey, refetch]);
}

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
