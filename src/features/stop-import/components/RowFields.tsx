import { TEXT_LIMITS } from '@domain/text';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useFieldRules, type FieldRule } from '@/hooks/useFieldRules';
import type { ImportRow } from '@/store/slices/drafts';
import { CURRENCY_SYMBOL } from '@/utils/format';

import type { RowFormValues } from '../review/editRow';
import { formatCod } from '../review/rowText';

interface RowFieldsProps {
  row: ImportRow;
  form: UseFormReturn<RowFormValues>;
  locationCard: ReactNode;
}

export function RowFields({ row, form, locationCard }: RowFieldsProps): ReactElement {
  const { t } = useTranslation('stopImport');
  const rules = useFieldRules();
  const { control, setFocus, trigger } = form;

  // An unclear amount must be answered, or saving would turn it into "no cash" unnoticed.
  const isAmountUnclear = row.validationErrors.some((error) => error.startsWith('amount_'));
  const codRule: FieldRule = {
    validate: (text) =>
      isAmountUnclear && !text.trim() ? t('edit.codRequired') : rules.codAmount.validate(text),
  };

  // Marks the fields to fix as soon as the sheet shows them.
  useEffect(() => {
    void trigger();
  }, [trigger]);

  return (
    <>
      <FormTextField
        control={control}
        name="recipientPhone"
        rules={rules.phone}
        label={t('edit.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('recipientName')}
      />
      <FormTextField
        control={control}
        name="recipientName"
        rules={rules.createTextRule(TEXT_LIMITS.recipientName, t('edit.nameRequired'))}
        label={t('edit.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('codAmountText')}
      />
      <FormTextField
        control={control}
        name="codAmountText"
        rules={codRule}
        label={t('edit.cod')}
        prefix={CURRENCY_SYMBOL}
        placeholder={isAmountUnclear || row.codStatus === 'stated' ? undefined : formatCod(t, row)}
        keyboardType="decimal-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('addressText')}
      />
      <FormTextField
        control={control}
        name="addressText"
        rules={rules.createTextRule(TEXT_LIMITS.addressText, t('edit.addressRequired'))}
        label={t('edit.address')}
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('itemDescription')}
      />
      {locationCard}
      <FormTextField
        control={control}
        name="itemDescription"
        rules={rules.createTextRule(TEXT_LIMITS.itemDescription)}
        label={t('edit.item')}
        placeholder={t('edit.optional')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('instructions')}
      />
      <FormTextField
        multiline
        control={control}
        name="instructions"
        rules={rules.createTextRule(TEXT_LIMITS.instructions)}
        label={t('edit.instructions')}
        placeholder={t('edit.optional')}
      />
    </>
  );
}
