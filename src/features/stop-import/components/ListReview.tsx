import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout';
import { ButtonRow, Chip, ChipRow, EmptyView } from '@/components/ui';
import type { Draft } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import type { ImportContext } from '../hooks/useImportContext';
import { useRowEdits } from '../hooks/useRowEdits';
import { reviewRows } from '../review/reviewRows';
import { groupRowsByFilter, type RowAction, type RowFilter } from '../review/rowActions';
import { ReviewRow } from './ReviewRow';
import { RowSheet } from './RowSheet';

const FILTERS: RowFilter[] = ['all', 'ready', 'unresolved'];

interface ListReviewProps {
  draft: Draft;
  context: ImportContext;
  onPasteAnother: () => void;
  /** Called once the ready rows have become stops. */
  onDone: () => void;
}

export function ListReview({
  draft,
  context,
  onPasteAnother,
  onDone,
}: ListReviewProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const edits = useRowEdits(draft.id);
  const [filter, setFilter] = useState<RowFilter>('all');
  const [selection, setSelection] = useState<{ rowId: string; action: RowAction } | null>(null);
  const openRow = useCallback(
    (rowId: string, action: RowAction) => setSelection({ rowId, action }),
    [],
  );

  const rowsByFilter = useMemo(
    () => groupRowsByFilter(reviewRows(draft.importRows, draft.stops, context.pricePin)),
    [draft.importRows, draft.stops, context.pricePin],
  );
  const { all, ready, unresolved } = rowsByFilter;
  const selectedRow = selection && all.find(({ row }) => row.id === selection.rowId);

  function addReadyRows(): void {
    edits.addStops(ready.map(({ row }) => row));
    onDone();
  }

  function formatHint(): string {
    if (ready.length === 0) return t('hint.noneReady');
    const noCashCount = ready.filter(({ row }) => row.codAmount === 0).length;
    const counts = [
      ['hint.noCash', noCashCount],
      ['hint.remaining', unresolved.length],
    ] as const;
    return counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(key, createCountOptions(count)))
      .join('\n');
  }

  return (
    <>
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={t(`filter.${option}`, createCountOptions(rowsByFilter[option].length))}
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      {filter !== 'all' && rowsByFilter[filter].length === 0 ? (
        <EmptyView
          icon={filter === 'ready' ? 'create-outline' : 'checkmark-done-outline'}
          tone={filter === 'ready' ? 'neutral' : 'success'}
          title={t(`emptyFilter.${filter}.title`)}
          message={t(`emptyFilter.${filter}.message`)}
        />
      ) : (
        <FlashList
          // A new filter starts at its first row.
          key={filter}
          data={rowsByFilter[filter]}
          keyExtractor={({ row }) => row.id}
          getItemType={({ problems }) => (problems.length === 0 ? 'ready' : 'unresolved')}
          // A fixed row moves down among the ready ones, and the list must not follow it.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <ReviewRow reviewedRow={item} onOpen={openRow} />}
        />
      )}
      <ActionBar hint={formatHint()}>
        <ButtonRow
          buttons={[
            { variant: 'secondary', label: t('pasteAnother'), onPress: onPasteAnother },
            {
              label: t('addStops', createCountOptions(ready.length)),
              disabled: ready.length === 0,
              onPress: addReadyRows,
            },
          ]}
        />
      </ActionBar>
      {selection && selectedRow && (
        <RowSheet
          action={selection.action}
          reviewedRow={selectedRow}
          unresolvedRows={unresolved}
          context={context}
          edits={edits}
          onOpen={(action) => openRow(selection.rowId, action)}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
