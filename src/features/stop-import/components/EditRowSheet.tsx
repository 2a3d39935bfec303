import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationCard } from '@/components/business/LocationCard';
import { ButtonRow, Card, DiscardSheet, ModalSheet, Notice, Text } from '@/components/ui';
import { formatAmount, formatDistance } from '@/utils/format';

import { applyRowForm, getRowFormValues, type RowFormValues } from '../review/editRow';
import { getPin } from '../review/reviewRows';
import { describePin, describeProblem, formatLine } from '../review/rowText';
import { RowFields } from './RowFields';
import { RowPinPicker } from './RowPinPicker';
import type { RowSheetProps } from './rowSheetProps';

/** The problems that no single field can show. */
const HINT_KEYS = {
  order_cancelled: 'edit.cancelledHint',
  extra_cells: 'edit.extraCellsHint',
  phone_multiple: 'edit.twoOrdersHint',
} as const;

function isRowProblem(error: string): error is keyof typeof HINT_KEYS {
  return error in HINT_KEYS;
}

export function EditRowSheet({
  reviewedRow,
  context,
  edits,
  onClose,
}: RowSheetProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const { row } = reviewedRow;
  const [step, setStep] = useState<'form' | 'map' | 'discard'>('form');
  const [chosenPin, setChosenPin] = useState(row.pin);
  const form = useForm<RowFormValues>({ defaultValues: getRowFormValues(row), mode: 'onChange' });

  const formValues = useWatch({
    control: form.control,
    compute: (values: RowFormValues) => values,
  });
  const previewRow = applyRowForm({ ...row, pin: chosenPin }, formValues, context.pinSources);
  const pin = getPin(previewRow);
  const price = pin && context.pricePin(pin);
  const hasChanges = form.formState.isDirty || chosenPin !== row.pin;
  const rowProblem = row.validationErrors.find(isRowProblem);

  const saveRow = form.handleSubmit(() => {
    onClose();
    edits.saveRows([previewRow]);
  });

  function removeRow(): void {
    onClose();
    edits.removeRows([row]);
  }

  return (
    <>
      <ModalSheet
        visible={step === 'form'}
        title={formatLine(t, row)}
        onClose={hasChanges ? () => setStep('discard') : onClose}
        footer={
          <ButtonRow
            buttons={[
              { variant: 'secondary', label: t('removeRow'), onPress: removeRow },
              { label: t('edit.save'), onPress: () => void saveRow() },
            ]}
          />
        }
      >
        {rowProblem && (
          <Notice
            tone="warning"
            title={describeProblem(t, reviewedRow, rowProblem)}
            message={t(HINT_KEYS[rowProblem])}
          />
        )}
        {row.sourceText ? (
          <Card variant="tinted">
            <Text variant="caption" color="textSecondary">
              {t('edit.sourceText')}
            </Text>
            <Text selectable>{row.sourceText}</Text>
          </Card>
        ) : null}
        <RowFields
          row={row}
          form={form}
          locationCard={
            <LocationCard
              point={pin}
              title={pin ? describePin(t, pin) : undefined}
              subtitle={
                price
                  ? `${formatDistance(price.distanceKm)} · ${formatAmount(price.cost)}`
                  : undefined
              }
              error={pin && !price ? t('problem.outside_zones') : undefined}
              actionLabel={t('pin.move')}
              onPress={() => setStep('map')}
            />
          }
        />
      </ModalSheet>
      {step === 'map' && (
        <RowPinPicker
          row={previewRow}
          context={context}
          onConfirm={({ pin: newPin, addressText }) => {
            setChosenPin(newPin);
            form.setValue('addressText', addressText, { shouldDirty: true });
          }}
          onClose={() => setStep('form')}
        />
      )}
      <DiscardSheet
        visible={step === 'discard'}
        onConfirm={onClose}
        onCancel={() => setStep('form')}
      />
    </>
  );
}
