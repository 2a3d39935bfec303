import { InvalidArgumentError } from 'commander';
import { isInsideGhana, type Point } from '../domain/geo.ts';
import { MAX_COD_AMOUNT, parseCodAmount } from '../domain/money.ts';
import { getTextLengthError, TEXT_LIMITS } from '../domain/text.ts';

export function parseFeeOption(text: string): number {
  const fee = parseCodAmount(text);
  if (fee === null) {
    throw new InvalidArgumentError(
      `Expected cedis from 0 to ${MAX_COD_AMOUNT} with at most 2 decimals.`,
    );
  }
  return fee;
}

export function parsePointOption(text: string): Point {
  const match = /^(-?[\d.]+),\s*(-?[\d.]+)$/.exec(text.trim());
  const point = { lat: Number(match?.[1]), lng: Number(match?.[2]) };
  if (!isInsideGhana(point)) {
    throw new InvalidArgumentError('Expected LAT,LNG inside Ghana, such as 5.6037,-0.187.');
  }
  return point;
}

export function parseNoteOption(text: string): string {
  const note = text.trim();
  if (getTextLengthError(note, { ...TEXT_LIMITS.note, min: 1 })) {
    throw new InvalidArgumentError(`Expected 1 to ${TEXT_LIMITS.note.max} characters.`);
  }
  return note;
}
