export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MILLISECONDS_PER_DAY = 86_400_000;

export function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * MILLISECONDS_PER_DAY);
}
