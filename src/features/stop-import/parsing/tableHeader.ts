import { classifyLabel, type LabelKind } from './labels';
import { containsPhone } from './phones';

export interface Column {
  label: string;
  kind: LabelKind | null;
}

const MAIN_KINDS: LabelKind[] = ['name', 'phone', 'address', 'location', 'amount', 'total', 'due'];
/** As a header these mean a row number or an order number, unless nothing else is the phone. */
const NUMBER_LABEL = /^(?:no|num|number)\.?$/i;

/** In a known header row, one telling word is enough for the other headings. The first match wins. */
const KEYWORDS: [RegExp, LabelKind][] = [
  [/sender|pick ?up|rider|driver|hero|vendor|seller|profit|discount|tax|date|mail/i, 'ignored'],
  [/fee|(?:delivery|shipping).(?:charge|cost|amount)/i, 'fee'],
  [/paid/i, 'paid'],
  [/\bcod\b|collect\b|cash|balance|\bdue\b/i, 'due'],
  [/total/i, 'total'],
  [/amount|price|charge/i, 'amount'],
  [/payment|status/i, 'paymentStatus'],
  [/phone|mobile|whatsapp/i, 'phone'],
  [/address|location|landmark/i, 'address'],
  [/item|product/i, 'item'],
  [/note|instruction|comment/i, 'instructions'],
];

function classifyByKeyword(label: string): LabelKind | null {
  const words = label.replace(/_/g, ' ');
  return KEYWORDS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
}

function isRowNumberColumn(columns: readonly Column[], index: number): boolean {
  const label = columns[index]?.label ?? '';
  const hasPhoneColumn = columns.some(
    (column) => column.kind === 'phone' && !NUMBER_LABEL.test(column.label),
  );
  return NUMBER_LABEL.test(label) && (hasPhoneColumn || (index === 0 && /^no/i.test(label)));
}

export function isPriceColumn({ label, kind }: Column): boolean {
  return kind === 'amount' && /price/i.test(label);
}

/** Beside "Amount", "Price" is that of one item. */
function isRedundantPriceColumn(columns: readonly Column[], column: Column): boolean {
  return (
    isPriceColumn(column) &&
    columns.some((other) => other.kind === 'amount' && !isPriceColumn(other))
  );
}

/** A web shop exports the payer's details beside the recipient's. */
function isRedundantBillingColumn(columns: readonly Column[], column: Column): boolean {
  const isBilling = ({ label }: Column): boolean => /billing/i.test(label);
  return (
    isBilling(column) && columns.some((other) => other.kind === column.kind && !isBilling(other))
  );
}

/** Returns the columns that `cells` name, or null when `cells` is not a header row. */
export function readHeader(cells: readonly string[]): Column[] | null {
  if (cells.some(containsPhone)) return null;
  const kinds = cells.map(classifyLabel);
  const hasValue = cells.some((cell) => /^[\d.,]+$/.test(cell));
  if (MAIN_KINDS.filter((kind) => kinds.includes(kind)).length < 2 || hasValue) return null;

  const columns = cells.map((label, index) => ({
    label,
    kind: kinds[index] ?? classifyByKeyword(label),
  }));
  return columns.map((column, index) =>
    isRowNumberColumn(columns, index) ||
    isRedundantPriceColumn(columns, column) ||
    isRedundantBillingColumn(columns, column)
      ? { ...column, kind: 'ignored' }
      : column,
  );
}
