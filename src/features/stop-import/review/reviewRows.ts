import type { Point } from '@domain/geo';
import { calculateStopPrice, type StopPrice, type Tariff } from '@domain/pricing';

import type {
  ImportPin,
  ImportRow,
  MissingPinReason,
  RowErrorCode,
} from '@/store/slices/drafts/importRow';
import type { StopFields } from '@/store/slices/drafts/types';

import { normalizeAddress } from './addressAgreement';

export type RepeatSource =
  { kind: 'stop'; stopNumber: number; stop: StopFields } | { kind: 'row'; row: ImportRow };

export type ProblemCode = RowErrorCode | MissingPinReason | 'outside_zones' | 'repeat';

export interface ReviewedRow {
  row: ImportRow;
  /** In the order in which to fix them. A row without problems is ready. */
  problems: ProblemCode[];
  /** Null without a pin inside a zone. */
  price: StopPrice | null;
  repeatSource: RepeatSource | null;
}

/** Returns null for a point outside every zone. */
export type PinPricer = (point: Point) => StopPrice | null;

/** Remembers each point, so that an edit to one of 5,000 rows locates no other row's zone again. */
export function createPinPricer(
  pickup: Point,
  tariff: Tariff,
  locateZone: (point: Point) => object | null,
): PinPricer {
  const pricesByPoint = new Map<string, StopPrice | null>();
  return (point) => {
    const key = getPointKey(point);
    if (!pricesByPoint.has(key)) {
      pricesByPoint.set(key, locateZone(point) && calculateStopPrice(pickup, point, tariff));
    }
    return pricesByPoint.get(key) ?? null;
  };
}

function getPointKey({ lat, lng }: Point): string {
  return `${lat},${lng}`;
}

export function getPin({ pin }: ImportRow): ImportPin | null {
  return typeof pin === 'string' ? null : pin;
}

/** A repeat has the same phone number, and the same address or pin. */
function getRepeatKeys(
  { recipientPhone, addressText }: Pick<StopFields, 'recipientPhone' | 'addressText'>,
  point: Point | null,
): string[] {
  if (recipientPhone === '') return [];
  const destinations = [normalizeAddress(addressText), ...(point ? [getPointKey(point)] : [])];
  return destinations.map((destination) => `${recipientPhone}|${destination}`);
}

function listProblems(row: ImportRow, price: StopPrice | null, isRepeat: boolean): ProblemCode[] {
  // A repeat comes first, since removing it settles its other problems.
  const problems: ProblemCode[] = isRepeat
    ? ['repeat', ...row.validationErrors]
    : [...row.validationErrors];
  if (typeof row.pin !== 'string') return price ? problems : [...problems, 'outside_zones'];
  return row.validationErrors.includes('address_missing') ? problems : [...problems, row.pin];
}

export function reviewRows(
  rows: readonly ImportRow[],
  stops: readonly StopFields[],
  pricePin: PinPricer,
): ReviewedRow[] {
  const sourcesByKey = new Map<string, RepeatSource>();
  const addSource = (keys: string[], source: RepeatSource): void => {
    for (const key of keys) if (!sourcesByKey.has(key)) sourcesByKey.set(key, source);
  };
  stops.forEach((stop, index) => {
    addSource(getRepeatKeys(stop, stop), { kind: 'stop', stopNumber: index + 1, stop });
  });

  // Undoing a removal appends the row, so the stored order is not always the order of the lines.
  const sortedRows = [...rows].sort(
    (first, second) => first.listNumber - second.listNumber || first.lineNumber - second.lineNumber,
  );
  return sortedRows.map((row) => {
    const pin = getPin(row);
    const keys = getRepeatKeys(row, pin);
    const earlierSource = keys.map((key) => sourcesByKey.get(key)).find(Boolean);
    const repeatSource = row.isRepeatAccepted ? null : (earlierSource ?? null);
    addSource(keys, { kind: 'row', row });
    const price = pin && pricePin(pin);
    return { row, problems: listProblems(row, price, repeatSource !== null), price, repeatSource };
  });
}
