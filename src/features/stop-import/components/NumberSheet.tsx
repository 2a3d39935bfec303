import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { createCountOptions, formatAmount } from '@/utils/format';

import { keepNumberInAddress, moveNumberToAmount } from '../review/editRow';
import { getRowAction } from '../review/rowActions';
import { describeProblem } from '../review/rowText';
import type { RowSheetProps } from './rowSheetProps';

/** Asks whether the number that ends an address is the amount. */
export function NumberSheet(props: RowSheetProps): ReactElement {
  const { reviewedRow, unresolvedRows, context, edits, onOpen, onClose } = props;
  const { t } = useTranslation('stopImport');
  const { row } = reviewedRow;
  const rowWithAmount = moveNumberToAmount(row, context.pinSources);
  const similarRows = unresolvedRows.filter((other) => getRowAction(other) === 'number');

  const collectAll: SheetAction = {
    icon: 'list-outline',
    label: t('number.collectAll', createCountOptions(similarRows.length)),
    description: t('number.collectAllDescription'),
    onPress: () =>
      edits.saveRows(similarRows.map((other) => moveNumberToAmount(other.row, context.pinSources))),
  };
  const keepAll: SheetAction = {
    icon: 'list-outline',
    label: t('number.keepAll', createCountOptions(similarRows.length)),
    onPress: () => edits.saveRows(similarRows.map((other) => keepNumberInAddress(other.row))),
  };
  const actions: SheetAction[] = [
    {
      icon: 'cash-outline',
      label: t('number.collect', { amount: formatAmount(rowWithAmount.codAmount) }),
      description: rowWithAmount.addressText,
      onPress: () => edits.saveRows([rowWithAmount]),
    },
    ...(similarRows.length > 1 ? [collectAll] : []),
    {
      icon: 'home-outline',
      label: t('number.keep'),
      description: row.addressText,
      onPress: () => edits.saveRows([keepNumberInAddress(row)]),
    },
    ...(similarRows.length > 1 ? [keepAll] : []),
    { icon: 'create-outline', label: t('number.edit'), onPress: () => onOpen('edit') },
  ];

  return (
    <ActionSheet
      visible
      title={describeProblem(t, reviewedRow, 'amount_in_address')}
      actions={actions}
      onClose={onClose}
    />
  );
}
