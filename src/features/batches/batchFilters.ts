import { createSearchTerms, createSearchText } from '@domain/batch-search';
import type { BatchStatus } from '@domain/statuses';

import type { Batch, BatchFilter } from '@/store/api';
import type { Draft } from '@/store/slices/drafts';
import { addDays, getCalendarDate } from '@/utils/dates';

export type Period = NonNullable<BatchFilter['period']>;

export const PERIODS: readonly Period[] = ['today', 'yesterday', 'all'];

export interface ListFilter {
  period: Period;
  status: BatchStatus | null;
  /** Trimmed. Empty when the vendor is not searching. */
  query: string;
}

export function isFiltered({ period, status, query }: ListFilter): boolean {
  return period !== 'all' || status !== null || query !== '';
}

export function isInPeriod(createdAt: string, period: Period, today: string): boolean {
  switch (period) {
    case 'today':
      return getCalendarDate(createdAt) >= today;
    case 'yesterday':
      return getCalendarDate(createdAt) === addDays(today, -1);
    case 'all':
      return true;
  }
}

/** Stop arrays are immutable, so a long draft is normalized once and not on every search. */
const searchTextByStops = new WeakMap<Draft['stops'], string>();

function getSearchText(stops: Draft['stops']): string {
  const searchText = searchTextByStops.get(stops) ?? createSearchText(stops);
  searchTextByStops.set(stops, searchText);
  return searchText;
}

function matchesQuery(draft: Draft, query: string): boolean {
  const { referenceTerm, recipientTerm } = createSearchTerms(query);
  if (draft.reference?.includes(referenceTerm)) return true;
  return recipientTerm !== null && getSearchText(draft.stops).includes(recipientTerm);
}

/** Selects drafts by the rules that the server applies to its batches. */
export function filterDrafts(drafts: Draft[], filter: ListFilter, today: string): Draft[] {
  const { period, status, query } = filter;
  if (status !== null && status !== 'draft') return [];
  return drafts.filter(
    (draft) =>
      isInPeriod(draft.createdAt, period, today) && (query === '' || matchesQuery(draft, query)),
  );
}

/** A batch in a list has no recipients, so `query` finds it only by its reference. */
export function filterBatches(batches: Batch[], filter: ListFilter, today: string): Batch[] {
  const { period, status, query } = filter;
  const { referenceTerm } = createSearchTerms(query);
  return batches.filter(
    (batch) =>
      (status === null || batch.status === status) &&
      batch.reference.includes(referenceTerm) &&
      isInPeriod(batch.createdAt, period, today),
  );
}

/**
 * Tells whether a list of unknown age answers `period` today. A list has no date of its own, so
 * only its batches show which day it was requested on, and an empty one cannot be dated.
 */
export function isSavedListCurrent(batches: Batch[], period: Period, today: string): boolean {
  if (period === 'all') return true;
  const oldestBatch = batches.at(-1);
  return oldestBatch !== undefined && isInPeriod(oldestBatch.createdAt, period, today);
}
