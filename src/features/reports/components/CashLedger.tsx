import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '@/components/ui';
import { spacing, type Tone } from '@/design-system';
import type { CashTotals } from '@/store/api';
import { formatAmount } from '@/utils/format';

/** Applied to `codExpected`, these give `codCollected`. */
const ADJUSTMENTS = [
  { field: 'codOutstanding', sign: '−', tone: 'info' },
  { field: 'codFailed', sign: '−', tone: 'danger' },
  { field: 'codShort', sign: '−', tone: 'warning' },
  { field: 'codOver', sign: '+', tone: 'success' },
] as const;

interface CashLedgerProps {
  totals: CashTotals;
  omitsZeroLines?: boolean;
}

/** The sum that leads from the expected cash to the collected cash. */
export function CashLedger({ totals, omitsZeroLines = false }: CashLedgerProps): ReactElement {
  const { t } = useTranslation('reports');
  const adjustments = ADJUSTMENTS.filter(({ field }) => !omitsZeroLines || totals[field] > 0);

  return (
    <View style={styles.ledger}>
      <LedgerLine label={t('line.codExpected')} value={formatAmount(totals.codExpected)} />
      {adjustments.map(({ field, sign, tone }) => (
        <LedgerLine
          key={field}
          label={t(`line.${field}`)}
          value={`${totals[field] > 0 ? sign : ''}${formatAmount(totals[field])}`}
          color={totals[field] > 0 ? tone : 'textSecondary'}
        />
      ))}
      <Divider />
      <LedgerLine
        isTotal
        label={t('line.codCollected')}
        value={formatAmount(totals.codCollected)}
      />
    </View>
  );
}

interface LedgerLineProps {
  label: string;
  value: string;
  color?: Tone | 'textPrimary' | 'textSecondary';
  isTotal?: boolean;
}

export function LedgerLine({
  label,
  value,
  color = 'textPrimary',
  isTotal = false,
}: LedgerLineProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.line}>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
      >
        {label}
      </Text>
      <Text weight={isTotal ? 'bold' : 'medium'} color={color} tabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ledger: { gap: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { marginLeft: 'auto' },
});
