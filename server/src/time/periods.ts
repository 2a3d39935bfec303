import { addDays } from './clock.ts';

// Africa/Accra is UTC+0 all year, so its calendar days are UTC days.

export const PERIODS = ['today', 'yesterday', 'all'] as const;
export type Period = (typeof PERIODS)[number];

/** `start` is inclusive and `end` exclusive. Null is unbounded. */
export interface TimeRange {
  start: Date | null;
  end: Date | null;
}

/** Returns `YYYY-MM-DD`. */
export function formatAccraDate(date: Date): string {
  return date.toISOString().slice(0, 10);
}

export function getAccraDayStart(date: Date): Date {
  return new Date(`${formatAccraDate(date)}T00:00:00Z`);
}

export function getPeriodRange(period: Period, now: Date): TimeRange {
  const todayStart = getAccraDayStart(now);
  switch (period) {
    case 'today':
      return { start: todayStart, end: null };
    case 'yesterday':
      return { start: addDays(todayStart, -1), end: todayStart };
    case 'all':
      return { start: null, end: null };
  }
}

export function getAccraMonthStart(date: Date): Date {
  return new Date(`${formatAccraDate(date).slice(0, 7)}-01T00:00:00Z`);
}

export interface BoundedTimeRange extends TimeRange {
  start: Date;
  end: Date;
}

/** `from` and `to` are `YYYY-MM-DD` in Accra, and both days are included. */
export function getDateRange(from: string, to: string): BoundedTimeRange {
  return { start: new Date(`${from}T00:00:00Z`), end: addDays(new Date(`${to}T00:00:00Z`), 1) };
}
