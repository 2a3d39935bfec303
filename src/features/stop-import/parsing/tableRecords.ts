import type { LabelKind } from './labels';
import { isNoiseLine, isTotalLine } from './noise';
import { containsPhone } from './phones';
import { cleanCell, type TableRow } from './splitTable';
import { isPriceColumn, readHeader, type Column } from './tableHeader';
import { tokenizeLine } from './tokenizeLine';
import { tokenizeCell } from './tokenizeText';
import { tokenizeValue } from './tokenizeValue';
import { filterTokens, hasToken } from './tokens';
import type { StopRecord, Token, TokenKind } from './types';

const HEADER_SEARCH_ROW_COUNT = 50;
const SERIAL_NUMBER = /^\d{1,4}\.?$/;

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
function findPaymentDoubt(tokens: readonly Token[], columns: readonly Column[]): string | null {
  if (!hasToken(tokens, 'amount', 'total') || hasToken(tokens, 'due', 'paid')) return null;
  const dueColumn = columns.find(({ kind }) => kind === 'due');
  if (dueColumn && !hasToken(tokens, 'unpaid')) return `${dueColumn.label}: –`;
  const [quantity] = filterTokens(tokens, 'quantity');
  const mayBeUnitPrice = columns.some(isPriceColumn) && !hasToken(tokens, 'total');
  return quantity && quantity.text !== '1' && mayBeUnitPrice ? `× ${quantity.text}` : null;
}

function tokenizeRow(cells: readonly string[], columns: readonly Column[]): Token[] {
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
  const tokens = [
    ...tokensByColumn.filter((_, index) => !isLongitude(index)),
    ...tokensByColumn.filter((_, index) => isLongitude(index)),
  ].flat();
  const doubt = findPaymentDoubt(tokens, columns);
  return doubt ? [...tokens, { kind: 'unclearPayment', text: doubt }] : tokens;
}

/** True when the first cells count up by one, which amounts do not. */
function hasSerialColumn(rows: readonly TableRow[]): boolean {
  const firstCells = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .filter(({ cells }) => cells.some((cell) => containsPhone(cleanCell(cell))))
    .map(({ cells }) => cleanCell(cells[0] ?? ''));
  const start = firstCells.length > 1 ? Number(firstCells[0]) : 1;
  return firstCells.every(
    (cell, index) => SERIAL_NUMBER.test(cell) && Number(cell) === start + index,
  );
}

function isFillerRow(values: readonly string[]): boolean {
  if (values.every((value) => /^[-:=_ ]*$/.test(value))) return true;
  const text = values.join(' ');
  // Without its label, a total row holds only numbers. So does a numbered row that nobody filled.
  const hasOnlyNumbers = isTotalLine(`total ${text}`);
  return hasOnlyNumbers || isTotalLine(text) || (values.length === 1 && isNoiseLine(text));
}

/** Unquoted delimiters inside a value shift the cells after it. */
function hasExtraCells(
  cells: readonly string[],
  columnCount: number,
  shortestCellCount: number,
): boolean {
  const isLongerThanOtherRows = cells.length > Math.max(columnCount, shortestCellCount);
  return isLongerThanOtherRows || cells.slice(columnCount).some((cell) => cell !== '');
}

export function* readTableRecords(rows: readonly TableRow[]): Generator<StopRecord> {
  const headerIndex = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex(({ cells }) => readHeader(cells.map(cleanCell)));
  const firstCellIndex = hasSerialColumn(rows) ? 1 : 0;
  const shortestCellCount = rows
    .slice(headerIndex + 1)
    .reduce(
      (count, { cells }) => (cells.length > 1 ? Math.min(count, cells.length) : count),
      Infinity,
    );
  let columns: Column[] | null = null;

  for (const [index, row] of rows.entries()) {
    const cells = row.cells.map(cleanCell);
    const values = cells.filter(Boolean);
    if (isFillerRow(values)) continue;
    const header = readHeader(cells);
    if (header) {
      columns = header;
      continue;
    }
    const isTitle = index < headerIndex && !cells.some(containsPhone);
    if (isTitle) continue;

    let tokens: Token[];
    if (values.length === 1 && cells.some(containsPhone)) tokens = tokenizeLine(values.join(''));
    else if (columns) tokens = tokenizeRow(cells, columns);
    else tokens = cells.slice(firstCellIndex).flatMap(tokenizeCell);

    yield {
      lineNumber: row.lineNumber,
      sourceText: values.join(' | '),
      tokens,
      sender: '',
      isTableRow: columns !== null || cells.length > 3,
      hasExtraCells: columns !== null && hasExtraCells(cells, columns.length, shortestCellCount),
    };
  }
}
