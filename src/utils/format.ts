import type { Point } from '@domain/geo';
import { convertToPesewas } from '@domain/money';

export { formatInternationalPhoneNumber, formatPhoneNumber } from '@domain/phone';

export const CURRENCY_SYMBOL = 'GH₵';

/** Stands in for a figure that is unknown or undefined. */
export const UNKNOWN_VALUE = '–';

/** ['Osu', null, '6.5 km'] → "Osu · 6.5 km". */
export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** 1245 → "1,245". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The options for a plural message: `count` selects the form, and `formattedCount` is shown. */
export function createCountOptions(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: formatCount(count) };
}

/** 1245.5 → "GH₵1,245.50". */
export function formatAmount(amount: number): string {
  const pesewas = convertToPesewas(amount);
  const digits = String(Math.abs(pesewas)).padStart(3, '0');
  const sign = pesewas < 0 ? '−' : '';
  return `${sign}${CURRENCY_SYMBOL}${formatCount(Number(digits.slice(0, -2)))}.${digits.slice(-2)}`;
}

/** 6.5 → "6.5 km". */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)} km`;
}

export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
