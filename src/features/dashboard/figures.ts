export type DayPart = 'morning' | 'afternoon' | 'evening';

export function getDayPart(hour: number): DayPart {
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** 0.96 → "96%", and null → a dash. Rounding never hides the only failure or the only delivery. */
export function formatSuccessRate(successRate: number | null): string {
  if (successRate === null) return '–';
  const percent = Math.round(successRate * 100);
  const isMixed = successRate > 0 && successRate < 1;
  return `${isMixed ? Math.min(99, Math.max(1, percent)) : percent}%`;
}

/** Returns `part` as a style percentage of `whole`, at most 100%. */
export function getPercentage(part: number, whole: number): `${number}%` {
  return `${part > 0 ? Math.min(1, part / whole) * 100 : 0}%`;
}
