import { parseCodAmount } from '@domain/money';

import type { ReviewedRow } from './reviewRows';

/** The sheet that settles a row's next problem. */
export type RowAction = 'edit' | 'number' | 'place' | 'map' | 'repeat';
export type RowFilter = 'all' | 'ready' | 'unresolved';

const DISPLAY_ORDER: (RowAction | null)[] = ['edit', 'number', 'place', 'map', 'repeat', null];

/** Returns null for a row that is ready. */
export function getRowAction({ row, problems: [problem] }: ReviewedRow): RowAction | null {
  switch (problem) {
    case undefined:
      return null;
    case 'repeat':
      return 'repeat';
    case 'amount_in_address':
      return parseCodAmount(row.unclearAmountText) === null ? 'edit' : 'number';
    case 'place_ambiguous':
      return 'place';
    case 'place_not_found':
    case 'link_without_coordinates':
    case 'digital_address':
    case 'outside_zones':
      return 'map';
    default:
      return 'edit';
  }
}

/** Puts rows with problems first, grouped by what fixes them, and otherwise keeps their order. */
export function groupRowsByFilter(rows: readonly ReviewedRow[]): Record<RowFilter, ReviewedRow[]> {
  const all = DISPLAY_ORDER.flatMap((action) => rows.filter((row) => getRowAction(row) === action));
  return {
    all,
    ready: all.filter(({ problems }) => problems.length === 0),
    unresolved: all.filter(({ problems }) => problems.length > 0),
  };
}
