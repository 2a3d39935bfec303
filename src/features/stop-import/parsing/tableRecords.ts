import { isNoiseLine, isTotalLine } from './noise';
import { containsPhone } from './phones';
import { cleanCell, type TableRow } from './splitTable';
import { readHeader, type Column } from './tableHeader';
import { tokenizeLine } from './tokenizeLine';
import { tokenizeRow } from './tokenizeRow';
import { tokenizeCell } from './tokenizeText';
import { filterTokens, hasToken } from './tokens';
import type { StopRecord, Token } from './types';

const HEADER_SEARCH_ROW_COUNT = 50;
/** A rule, or what the unused rows of a template hold: an unticked checkbox or a failed lookup. */
const BLANK_CELL = /^(?:[-:=_ ]*|false|#n\/a)$/i;
const SERIAL_NUMBER = /^\d{1,4}\.?$/;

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

/** Without a header, a row's only number may be the quantity when other rows have two numbers. */
function hasSeveralNumberColumns(rows: readonly TableRow[], firstCellIndex: number): boolean {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(({ cells }) => {
    const tokens = cells.slice(firstCellIndex).map(cleanCell).flatMap(tokenizeCell);
    return hasToken(tokens, 'phone') && filterTokens(tokens, 'number').length > 1;
  });
}

function markNumberAsUnclear(token: Token): Token {
  return token.kind === 'number' ? { ...token, kind: 'unclearPayment' } : token;
}

function isFillerRow(cells: readonly string[]): boolean {
  const values = cells.filter((cell) => !BLANK_CELL.test(cell));
  if (values.length === 0) return true;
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
  const areNumbersUnclear = headerIndex < 0 && hasSeveralNumberColumns(rows, firstCellIndex);
  let columns: Column[] | null = null;

  for (const [index, row] of rows.entries()) {
    const cells = row.cells.map(cleanCell);
    const values = cells.filter(Boolean);
    if (isFillerRow(cells)) continue;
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
      tokens: areNumbersUnclear ? tokens.map(markNumberAsUnclear) : tokens,
      sender: '',
      isTableRow: columns !== null || cells.length > 3,
      hasExtraCells: columns !== null && hasExtraCells(cells, columns.length, shortestCellCount),
    };
  }
}
