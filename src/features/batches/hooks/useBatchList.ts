import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useListBatchPagesInfiniteQuery } from '@/store/api';

import { filterBatches, filterDrafts, isFiltered, type ListFilter } from '../batchFilters';
import { mergeBatchRows, type BatchRow } from '../batchRows';
import { useBatchPages, type BatchPages } from './useBatchPages';
import { useLocalDrafts } from './useLocalDrafts';

export interface BatchList extends BatchPages {
  rows: BatchRow[];
  /** False while `rows` holds only what is saved on the phone. */
  hasResponse: boolean;
}

/** `filter` must keep its identity between renders. */
export function useBatchList(filter: ListFilter, today: string): BatchList {
  const pages = useBatchPages(filter, today);
  const { batches, canLoadNextPage } = pages;
  const { drafts, localBatchIds } = useLocalDrafts();

  // A filter that cannot be loaded is applied to the saved unfiltered list.
  const needsFallback = !batches && Boolean(pages.error) && isFiltered(filter);
  const { currentData: fallback } = useListBatchPagesInfiniteQuery(
    needsFallback ? { period: 'all' } : skipToken,
  );

  const rows = useMemo(() => {
    const fallbackBatches = fallback?.pages.flatMap((page) => page.items) ?? [];
    // An old draft waits for its page, unless that page cannot be loaded.
    const earliestCreatedAt = (canLoadNextPage && batches?.at(-1)?.createdAt) || '';
    return mergeBatchRows(
      batches ?? filterBatches(fallbackBatches, filter, today),
      filterDrafts(drafts, filter, today).filter(({ createdAt }) => createdAt >= earliestCreatedAt),
      localBatchIds,
    );
  }, [batches, canLoadNextPage, drafts, fallback, filter, localBatchIds, today]);

  return { ...pages, rows, hasResponse: batches !== undefined };
}
