import { useEffect, useRef } from 'react';

import type { Batch } from '@/store/api';

import type { Resource } from '../resource';

/**
 * Refetches `stops` when its version is behind the batch's, which means that an event was missed.
 * There is one attempt per version and per read of the batch, so a failing request does not loop.
 */
export function useRefetchOnVersionGap(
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
