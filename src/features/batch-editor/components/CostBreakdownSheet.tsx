import { ROAD_DISTANCE_FACTOR, type Tariff } from '@domain/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, ModalSheet, Notice, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { formatAmount } from '@/utils/format';

interface AmountLineProps {
  label: string;
  amount: number;
  isTotal?: boolean;
}

function AmountLine({ label, amount, isTotal = false }: AmountLineProps): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Text variant={isTotal ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'subtitle' : 'bodyStrong'} tabular>
        {formatAmount(amount)}
      </Text>
    </View>
  );
}

interface CostBreakdownSheetProps {
  visible: boolean;
  tariff: Tariff;
  totalLabel: string;
  totalCost: number;
  onClose: () => void;
}

export function CostBreakdownSheet({
  visible,
  tariff,
  totalLabel,
  totalCost,
  onClose,
}: CostBreakdownSheetProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <ModalSheet
      visible={visible}
      title={t('breakdown.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common:done')} onPress={onClose} />}
    >
      <Card variant="tinted" style={styles.card}>
        <AmountLine label={t('breakdown.baseFee')} amount={tariff.baseFee} />
        <AmountLine label={t('breakdown.perKmFee')} amount={tariff.perKmFee} />
        <AmountLine label={t('breakdown.minFee')} amount={tariff.minFee} />
        <Divider />
        <AmountLine isTotal label={totalLabel} amount={totalCost} />
      </Card>
      <Text color="textSecondary">{t('breakdown.formula')}</Text>
      <Text color="textSecondary">{t('breakdown.distance', { factor: ROAD_DISTANCE_FACTOR })}</Text>
      <Notice tone="info" message={t('breakdown.failedStops')} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
