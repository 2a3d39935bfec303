import type { GetCashStatementApiArg } from '@/store/api';
import { addDays, formatDate, formatDateWithWeekday, getMonthStart } from '@/utils/dates';

/** Dates in Accra as `YYYY-MM-DD`. Both are included. */
export type DateRange = GetCashStatementApiArg;

export const RANGE_PRESETS = ['today', 'yesterday', 'week', 'month'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** A preset moves with the date, and chosen dates stay. */
export type RangeSelection = RangePreset | DateRange;

export function parseRangePreset(text: string | undefined): RangePreset {
  return RANGE_PRESETS.find((preset) => preset === text) ?? 'today';
}

export function resolveDateRange(selection: RangeSelection, today: string): DateRange {
  switch (selection) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case 'week':
      return { from: addDays(today, -6), to: today };
    case 'month':
      return { from: getMonthStart(today), to: today };
    default:
      return selection;
  }
}

/** "Sun 10 Jan", or "4 Jan – 10 Jan". */
export function formatDateRange({ from, to }: DateRange, today: string): string {
  if (from === to) return formatDateWithWeekday(from, today);
  return `${formatDate(from, today)} – ${formatDate(to, today)}`;
}

/** True for the ranges that the Dashboard has a figure for. */
export function isDashboardPeriod({ from, to }: DateRange, today: string): boolean {
  return from === to && from >= addDays(today, -1);
}
