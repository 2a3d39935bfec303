import { useEffect, useMemo, useRef, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { api, useListBatchPagesInfiniteQuery, type Batch } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { isOnDate } from '@/utils/dates';

import { isSavedListCurrent, type ListFilter } from '../batchFilters';

const RETAINED_PAGE_COUNT = 2;

export interface BatchPages {
  /** Undefined until there is a response that holds for today. */
  batches: Batch[] | undefined;
  hasNextPage: boolean;
  canLoadNextPage: boolean;
  /** The last request's error, until another request starts. */
  error: unknown;
  isNextPageError: boolean;
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => void;
  /** Like `fetchNextPage`, but waits for a running refetch and does not repeat a failed request. */
  requestNextPage: () => void;
  setIsNearTop: (isNearTop: boolean) => void;
}

export function useBatchPages({ period, status, query }: ListFilter, today: string): BatchPages {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const apiFilter = useMemo(
    () => ({ period, status: status ?? undefined, q: query || undefined }),
    [period, query, status],
  );
  const result = useListBatchPagesInfiniteQuery(apiFilter);
  const { currentData, fulfilledTimeStamp = 0, isFetching, isError, fetchNextPage } = result;

  // A boolean, so that a refetch that changes nothing keeps the rows.
  const isReceivedToday = isOnDate(fulfilledTimeStamp, today);
  const batches = useMemo(() => {
    const items = currentData?.pages.flatMap((page) => page.items);
    // The server's day bounds hold for a response received today, even if the phone's date is wrong.
    if (!items || isReceivedToday) return items;
    return isSavedListCurrent(items, period, today) ? items : undefined;
  }, [currentData, isReceivedToday, period, today]);

  const hasNextPage = batches !== undefined && result.hasNextPage;
  const canLoadNextPage = hasNextPage && isOnline && !isError;

  // RTK Query ignores a page request during a refetch, and the list reports its end only once.
  const isNextPageQueued = useRef(false);
  useEffect(() => {
    if (isFetching || !isNextPageQueued.current) return;
    isNextPageQueued.current = false;
    if (canLoadNextPage) void fetchNextPage();
  }, [canLoadNextPage, fetchNextPage, isFetching]);

  function requestNextPage(): void {
    if (!canLoadNextPage || result.isFetchingNextPage) return;
    if (isFetching) isNextPageQueued.current = true;
    else void fetchNextPage();
  }

  // Every live update refetches all cached pages, so those far below the visible rows are dropped.
  const [isNearTop, setIsNearTop] = useState(true);
  const hasExcessPages = isNearTop && (currentData?.pages.length ?? 0) > RETAINED_PAGE_COUNT;
  useEffect(() => {
    if (!hasExcessPages || isFetching || isError || !isOnline) return;
    dispatch(
      api.util.updateQueryData('listBatchPages', apiFilter, ({ pages, pageParams }) => {
        pages.splice(RETAINED_PAGE_COUNT);
        pageParams.splice(RETAINED_PAGE_COUNT);
      }),
    );
  }, [apiFilter, dispatch, hasExcessPages, isError, isFetching, isOnline]);

  return {
    batches,
    hasNextPage,
    canLoadNextPage,
    error: isError ? result.error : undefined,
    isNextPageError: result.isFetchNextPageError,
    refetch: result.refetch,
    fetchNextPage: () => void fetchNextPage(),
    requestNextPage,
    setIsNearTop,
  };
}
