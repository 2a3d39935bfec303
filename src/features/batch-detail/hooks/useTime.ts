import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime, getRelativeDay } from '@/utils/dates';

const MINUTE_MS = 60_000;
const UNITS = [
  { name: 'day', durationMs: 24 * 60 * MINUTE_MS },
  { name: 'hour', durationMs: 60 * MINUTE_MS },
  { name: 'minute', durationMs: MINUTE_MS },
] as const;
const CLOCK_INTERVAL_MS = 20_000;

/** Epoch milliseconds, updated often enough for text that counts minutes. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Returns a function that words a duration in its largest whole unit: "2 hours". */
export function useDurationText(): (durationMs: number) => string {
  const { t } = useTranslation('batches');
  return (durationMs) => {
    const unit = UNITS.find((candidate) => durationMs >= candidate.durationMs);
    if (!unit) return t('duration.moment');
    return t(`duration.${unit.name}`, { count: Math.floor(durationMs / unit.durationMs) });
  };
}

/** Returns a function that words a timestamp: "Today, 11:58". */
export function useDateTimeText(): (timestamp: string) => string {
  const { t } = useTranslation('batches');
  return (timestamp) =>
    t(`dateTime.${getRelativeDay(timestamp) ?? 'earlier'}`, {
      date: formatDate(timestamp),
      time: formatTime(timestamp),
    });
}
