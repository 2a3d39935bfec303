import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ModalSheet, Text } from '@/components/ui';
import type { ImportRow } from '@/store/slices/drafts';
import { createCountOptions, joinDetails } from '@/utils/format';

import { describeProblem, formatCod, formatContact, formatLine } from '../review/rowText';
import type { RowSheetProps } from './rowSheetProps';

type Order = Pick<
  ImportRow,
  'recipientName' | 'recipientPhone' | 'addressText' | 'codStatus' | 'codAmount' | 'itemDescription'
>;

function OrderCard({ caption, order }: { caption: string; order: Order }): ReactElement {
  const { t } = useTranslation('stopImport');
  return (
    <Card variant="tinted">
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      <Text variant="bodyStrong">{order.recipientName}</Text>
      <Text color="textSecondary">{formatContact(order)}</Text>
      <Text>{joinDetails([formatCod(t, order), order.itemDescription])}</Text>
    </Card>
  );
}

/** Shows a row beside the row or stop that it repeats. */
export function RepeatSheet({
  reviewedRow,
  unresolvedRows,
  edits,
  onClose,
}: RowSheetProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const { row, repeatSource } = reviewedRow;
  const repeats = unresolvedRows.filter((other) => other.repeatSource).map((other) => other.row);

  function removeRows(rows: ImportRow[]): void {
    onClose();
    edits.removeRows(rows);
  }

  function keepRow(): void {
    onClose();
    edits.saveRows([{ ...row, isRepeatAccepted: true }]);
  }

  return (
    <ModalSheet
      visible
      title={describeProblem(t, reviewedRow, 'repeat')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('repeat.remove')} onPress={() => removeRows([row])} />
          {repeats.length > 1 && (
            <Button
              variant="secondary"
              label={t('repeat.removeAll', createCountOptions(repeats.length))}
              onPress={() => removeRows(repeats)}
            />
          )}
          <Button variant="secondary" label={t('repeat.keep')} onPress={keepRow} />
        </>
      }
    >
      {repeatSource?.kind === 'row' && (
        <OrderCard caption={formatLine(t, repeatSource.row)} order={repeatSource.row} />
      )}
      {repeatSource?.kind === 'stop' && (
        <OrderCard
          caption={t('repeat.stop', { stopNumber: repeatSource.stopNumber })}
          order={{ ...repeatSource.stop, codStatus: 'stated' }}
        />
      )}
      <OrderCard caption={formatLine(t, row)} order={row} />
    </ModalSheet>
  );
}
