import type { ImportContext } from '../hooks/useImportContext';
import type { RowEdits } from '../hooks/useRowEdits';
import type { ReviewedRow } from '../review/reviewRows';
import type { RowAction } from '../review/rowActions';

/** What every sheet that fixes a row receives. */
export interface RowSheetProps {
  reviewedRow: ReviewedRow;
  /** For an answer that applies to every row with the same problem. */
  unresolvedRows: ReviewedRow[];
  context: ImportContext;
  edits: RowEdits;
  /** Replaces this sheet with another for the same row. */
  onOpen: (action: RowAction) => void;
  onClose: () => void;
}
