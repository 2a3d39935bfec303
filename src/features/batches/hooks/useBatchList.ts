import { useEffect, useMemo, useRef } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useListBatchPagesInfiniteQuery } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectListedDrafts, selectLocalBatchIds } from '@/store/slices/drafts';
import { isOnDate } from '@/utils/dates';

import { filterDrafts, isSavedListCurrent, type ListFilter } from '../batchFilters';
import { mergeBatchRows, type BatchRow } from '../batchRows';

export interface BatchList {
  rows: BatchRow[];
  /** False while `rows` holds only the phone's drafts. */
  hasResponse: boolean;
  hasNextPage: boolean;
  /** The last request's error, until another request starts. */
  error: unknown;
  isNextPageError: boolean;
  refetch: () => PromiseLike<unknown>;
  fetchNextPage: () => void;
  /** Like `fetchNextPage`, but waits for a running refetch and does not repeat a failed request. */
  requestNextPage: () => void;
}

export function useBatchList(filter: ListFilter, today: string): BatchList {
  const { period, status, query } = filter;
  const result = useListBatchPagesInfiniteQuery({
    period,
    status: status ?? undefined,
    q: query || undefined,
  });
  const drafts = useAppSelector(selectListedDrafts);
  const localBatchIds = useAppSelector(selectLocalBatchIds);
  const isOnline = useIsOnline();
  const { currentData, fulfilledTimeStamp = 0, isFetching, isError, fetchNextPage } = result;

  const batches = useMemo(() => {
    const items = currentData?.pages.flatMap((page) => page.items);
    // The server's day bounds hold for a response received today, even if the phone's date is wrong.
    if (!items || isOnDate(fulfilledTimeStamp, today)) return items;
    return isSavedListCurrent(items, period, today) ? items : undefined;
  }, [currentData, fulfilledTimeStamp, period, today]);

  const hasNextPage = batches !== undefined && result.hasNextPage;
  const canLoadNextPage = hasNextPage && isOnline && !isError;

  const rows = useMemo(() => {
    // An old draft waits for its page, unless that page cannot be loaded.
    const earliestCreatedAt = (canLoadNextPage && batches?.at(-1)?.createdAt) || '';
    const matchingDrafts = filterDrafts(drafts, { period, status, query }, today).filter(
      ({ createdAt }) => createdAt >= earliestCreatedAt,
    );
    return mergeBatchRows(batches ?? [], matchingDrafts, localBatchIds);
  }, [batches, canLoadNextPage, drafts, localBatchIds, period, query, status, today]);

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

  return {
    rows,
    hasResponse: batches !== undefined,
    hasNextPage,
    error: isError ? result.error : undefined,
    isNextPageError: result.isFetchNextPageError,
    refetch: result.refetch,
    fetchNextPage: () => void fetchNextPage(),
    requestNextPage,
  };
}
