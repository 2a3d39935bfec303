import { useTranslation } from 'react-i18next';

const MINUTE_MS = 60_000;
const UNITS = [
  { name: 'day', durationMs: 24 * 60 * MINUTE_MS },
  { name: 'hour', durationMs: 60 * MINUTE_MS },
  { name: 'minute', durationMs: MINUTE_MS },
] as const;

/** Returns a function that words a duration in its largest whole unit: "2 hours". */
export function useDurationText(): (durationMs: number) => string {
  const { t } = useTranslation('batches');
  return (durationMs) => {
    const unit = UNITS.find((candidate) => durationMs >= candidate.durationMs);
    if (!unit) return t('duration.moment');
    return t(`duration.${unit.name}`, { count: Math.floor(durationMs / unit.durationMs) });
  };
}
