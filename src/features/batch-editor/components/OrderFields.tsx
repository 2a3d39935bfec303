import { TEXT_LIMITS } from '@domain/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/design-system';
import { useFieldRules } from '@/hooks/useFieldRules';
import { CURRENCY_SYMBOL } from '@/utils/format';

import type { StopFormApi } from '../hooks/useStopForm';
import { StopTextField } from './StopTextField';

/** Fits "GH₵ 50000.00" at the normal text size. */
const MIN_COLUMN_WIDTH = 150;

interface OrderFieldsProps {
  form: StopFormApi;
  onFocus: () => void;
}

/** The address, the cash to collect, the item and the instructions. */
export function OrderFields({ form, onFocus }: OrderFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const rules = useFieldRules();
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  const sharedProps = { form, onFocus };

  return (
    <>
      <StopTextField
        {...sharedProps}
        name="addressText"
        nextName="codAmountText"
        rules={rules.createTextRule(TEXT_LIMITS.addressText, t('form.addressRequired'))}
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        autoComplete="off"
        autoCorrect={false}
      />
      <View style={styles.columns}>
        <StopTextField
          {...sharedProps}
          name="codAmountText"
          nextName="itemDescription"
          rules={rules.codAmount}
          label={t('form.cod')}
          prefix={CURRENCY_SYMBOL}
          placeholder={t('form.codPlaceholder')}
          inputMode="decimal"
          autoComplete="off"
          style={columnStyle}
        />
        <StopTextField
          {...sharedProps}
          name="itemDescription"
          nextName="instructions"
          rules={rules.createTextRule(TEXT_LIMITS.itemDescription)}
          label={t('form.item')}
          placeholder={t('form.optional')}
          style={columnStyle}
        />
      </View>
      <StopTextField
        {...sharedProps}
        multiline
        name="instructions"
        rules={rules.createTextRule(TEXT_LIMITS.instructions)}
        label={t('form.instructions')}
        placeholder={t('form.optional')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
});
