import { classifyLabel, type LabelKind } from './labels';
import { containsPhone } from './phones';

export interface Column {
  label: string;
  kind: LabelKind | null;
}

const MAIN_KINDS: LabelKind[] = ['name', 'phone', 'address', 'location', 'amount', 'total', 'due'];
/** As a header these mean a row number or an order number, unless nothing else is the phone. */
const NUMBER_LABEL = /^(?:no|num|number)\.?$/i;

/** Returns the columns that `cells` name, or null when `cells` is not a header row. */
export function readHeader(cells: readonly string[]): Column[] | null {
  if (cells.some(containsPhone)) return null;
  const columns = cells.map((label) => ({ label, kind: classifyLabel(label) }));
  const mainKinds = MAIN_KINDS.filter((kind) => columns.some((column) => column.kind === kind));
  const hasValue = cells.some((cell) => /^[\d.,]+$/.test(cell));
  if (mainKinds.length < 2 || hasValue) return null;

  const hasPhoneLabel = columns.some(
    ({ label, kind }) => kind === 'phone' && !NUMBER_LABEL.test(label),
  );
  return columns.map(({ label, kind }, index) => {
    const isRowNumber =
      NUMBER_LABEL.test(label) && (hasPhoneLabel || (index === 0 && /^no/i.test(label)));
    return { label, kind: isRowNumber ? 'ignored' : kind };
  });
}
