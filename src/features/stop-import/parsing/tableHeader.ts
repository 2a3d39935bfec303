import { classifyLabel, type LabelKind } from './labels';
import { containsPhone } from './phones';

export interface Column {
  label: string;
  kind: LabelKind | null;
}

const MAIN_KINDS: LabelKind[] = ['name', 'phone', 'address', 'location', 'amount', 'total', 'due'];
/** As a header these mean a row number or an order number, unless nothing else is the phone. */
const NUMBER_LABEL = /^(?:no|num|number)\.?$/i;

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

/** Returns the columns that `cells` name, or null when `cells` is not a header row. */
export function readHeader(cells: readonly string[]): Column[] | null {
  if (cells.some(containsPhone)) return null;
  const columns = cells.map((label) => ({ label, kind: classifyLabel(label) }));
  const mainKinds = MAIN_KINDS.filter((kind) => columns.some((column) => column.kind === kind));
  const hasValue = cells.some((cell) => /^[\d.,]+$/.test(cell));
  if (mainKinds.length < 2 || hasValue) return null;

  return columns.map((column, index) =>
    isRowNumberColumn(columns, index) || isRedundantPriceColumn(columns, column)
      ? { ...column, kind: 'ignored' }
      : column,
  );
}
