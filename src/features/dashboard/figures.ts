import type { DailyStopCounts, Dashboard } from '@/store/api';
import { UNKNOWN_VALUE } from '@/utils/format';

type DayPart = 'morning' | 'afternoon' | 'evening';

export function getDayPart(hour: number): DayPart {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** 0.96 → "96%", and null → a dash. Rounding never hides the only failure or the only delivery. */
export function formatSuccessRate(successRate: number | null): string {
  if (successRate === null) return UNKNOWN_VALUE;
  const percent = Math.round(successRate * 100);
  const isMixed = successRate > 0 && successRate < 1;
  return `${isMixed ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

/** Returns `part` as a fraction of `whole`, at most 1. */
export function getFraction(part: number, whole: number): number {
  return part > 0 ? Math.min(1, part / whole) : 0;
}

type StopCounts = Omit<DailyStopCounts, 'date'>;

export function countFinishedStops({ deliveredCount, failedCount }: StopCounts): number {
  return deliveredCount + failedCount;
}

export function sumStopCounts(days: readonly StopCounts[]): StopCounts {
  return {
    deliveredCount: days.reduce((total, day) => total + day.deliveredCount, 0),
    failedCount: days.reduce((total, day) => total + day.failedCount, 0),
  };
}

/** False until a stop has finished in the period or on a day of the chart. */
export function hasStatistics(dashboard: Dashboard): boolean {
  return [dashboard, ...dashboard.dailyStopCounts].some((counts) => countFinishedStops(counts) > 0);
}

/** Returns a round, even number of at least `largestCount`, so that half of it is whole too. */
export function getAxisMaximum(largestCount: number): number {
  const step = Math.max(2, 2 * 10 ** (String(largestCount).length - 2));
  return Math.max(step, Math.ceil(largestCount / step) * step);
}
