import { parseCodAmount } from '@domain/money';

import type { LabelKind } from './labels';
import { isPriceColumn, type Column } from './tableHeader';
import { tokenizeCell } from './tokenizeText';
import { tokenizeValue } from './tokenizeValue';
import { filterTokens, hasToken } from './tokens';
import type { Token, TokenKind } from './types';

/** What a column with an unknown header may supply when no known column does. */
const FALLBACKS: [LabelKind[], TokenKind[]][] = [
  [['name'], ['text']],
  [['address', 'location'], ['text']],
  [['phone'], ['phone']],
  [
    ['amount', 'total', 'due'],
    ['amount', 'paid'],
  ],
  [['location', 'latitude'], ['location']],
];

/** Returns the cell, if any, that puts in doubt whether the row's amount is what to collect. */
function findPaymentAmbiguity(tokens: readonly Token[], columns: readonly Column[]): string | null {
  if (!hasToken(tokens, 'amount', 'total') || hasToken(tokens, 'due', 'paid')) return null;
  const dueColumn = columns.find(({ kind }) => kind === 'due');
  if (dueColumn && !hasToken(tokens, 'unpaid')) return `${dueColumn.label}: –`;
  const [quantity] = filterTokens(tokens, 'quantity');
  const mayBeUnitPrice = columns.some(isPriceColumn) && !hasToken(tokens, 'total');
  return quantity && quantity.text !== '1' && mayBeUnitPrice ? `× ${quantity.text}` : null;
}

/** An "Amount paid" that equals the row's total leaves nothing to collect. */
function markFullPayment(tokens: Token[], columns: readonly Column[]): Token[] {
  const totalKind = hasToken(tokens, 'total') || columns.some(isPriceColumn) ? 'total' : 'amount';
  const total = parseCodAmount(filterTokens(tokens, totalKind)[0]?.text ?? '');
  return tokens.map((token) =>
    total !== null && token.kind === 'unclearPayment' && parseCodAmount(token.text) === total
      ? { ...token, kind: 'paid' }
      : token,
  );
}

/** Reads the cells of a row under a header. */
export function tokenizeRow(cells: readonly string[], columns: readonly Column[]): Token[] {
  const fallbackKinds = FALLBACKS.flatMap(([labelKinds, tokenKinds]) =>
    columns.some(({ kind }) => kind && labelKinds.includes(kind)) ? [] : tokenKinds,
  );
  const tokensByColumn = cells.map((cell, index) => {
    const column = columns[index];
    if (column?.kind) return tokenizeValue(column.kind, column.label, cell);
    return filterTokens(tokenizeCell(cell), ...fallbackKinds);
  });
  // Locations are joined in token order, and a pair is read as latitude, longitude.
  const isLongitude = (index: number): boolean => columns[index]?.kind === 'longitude';
  const orderedTokens = [
    ...tokensByColumn.filter((_, index) => !isLongitude(index)),
    ...tokensByColumn.filter((_, index) => isLongitude(index)),
  ].flat();
  const tokens = markFullPayment(orderedTokens, columns);
  const ambiguity = findPaymentAmbiguity(tokens, columns);
  return ambiguity ? [...tokens, { kind: 'unclearPayment', text: ambiguity }] : tokens;
}
