import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { draftActions, type ImportRow } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import { convertToStop } from '../review/editRow';
import { getPin } from '../review/reviewRows';

export interface RowEdits {
  saveRows: (rows: ImportRow[]) => void;
  /** Offers Undo. */
  removeRows: (rows: ImportRow[]) => void;
  /** Turns `rows`, which must be ready, into stops of the draft. */
  addStops: (rows: ImportRow[]) => void;
}

export function useRowEdits(draftId: string): RowEdits {
  const { t } = useTranslation(['stopImport', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  function saveRows(rows: ImportRow[]): void {
    dispatch(draftActions.upsertImportRows({ draftId, rows }));
  }

  function removeRows(rows: ImportRow[]): void {
    dispatch(draftActions.removeImportRows({ draftId, rowIds: rows.map(({ id }) => id) }));
    showToast({
      message: t('rowsRemoved', createCountOptions(rows.length)),
      action: { label: t('common:undo'), onPress: () => saveRows(rows) },
    });
  }

  function addStops(rows: ImportRow[]): void {
    const stops = rows.flatMap((row) => {
      const pin = getPin(row);
      return pin ? [convertToStop(row, pin)] : [];
    });
    dispatch(draftActions.addImportedStops({ draftId, rowIds: rows.map(({ id }) => id), stops }));
    showToast({
      message: t('stopsAdded', createCountOptions(stops.length)),
    });
  }

  return { saveRows, removeRows, addStops };
}
