import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Metric, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { Batch, Stop } from '@/store/api';
import { formatAmount } from '@/utils/format';

import { calculateCashDifference, type CashDifference } from '../cash';

function DifferenceBadges({ short, over }: CashDifference): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <>
      {short > 0 && (
        <Badge tone="warning" label={t('cash.short', { amount: formatAmount(short) })} />
      )}
      {over > 0 && <Badge tone="success" label={t('cash.over', { amount: formatAmount(over) })} />}
    </>
  );
}

function CashCard(props: { hasFailure: boolean; children: ReactNode }): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <Card variant="tinted" style={styles.card}>
      <View style={styles.metrics}>{props.children}</View>
      {props.hasFailure && (
        <Text variant="caption" color="textSecondary">
          {t('cash.failedFee')}
        </Text>
      )}
    </Card>
  );
}

interface BatchTotalsProps {
  batch: Batch;
  stops: readonly Stop[];
}

export function BatchTotals({ batch, stops }: BatchTotalsProps): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <CashCard hasFailure={batch.failedCount > 0}>
      <Metric
        testID="batch-cost"
        label={t('cash.cost')}
        value={formatAmount(batch.totalCost)}
        strikethrough={batch.status === 'cancelled'}
        style={styles.metric}
      />
      <Metric
        testID="batch-cod-expected"
        label={t('cash.expected')}
        value={formatAmount(batch.totalCod)}
        strikethrough={batch.status === 'cancelled'}
        style={styles.metric}
      />
      <Metric
        testID="batch-cod-collected"
        label={t('cash.collected')}
        value={formatAmount(batch.codCollected)}
        style={styles.metric}
      />
      <DifferenceBadges {...calculateCashDifference(stops)} />
    </CashCard>
  );
}

export function StopCash({ stop }: { stop: Stop }): ReactElement {
  const { t } = useTranslation('batches');
  const { codAmount, codCollected, status } = stop;
  const isFailed = status === 'failed';
  const uncollectedText = isFailed ? formatAmount(0) : t('cash.notYet');
  return (
    <CashCard hasFailure={isFailed}>
      <Metric
        testID="stop-cod-expected"
        label={t('cash.expected')}
        value={formatAmount(codAmount)}
        style={styles.metric}
      />
      <Metric
        testID="stop-cod-collected"
        label={t('cash.collected')}
        value={codCollected === null ? uncollectedText : formatAmount(codCollected)}
        color={codCollected === null ? 'textSecondary' : 'textPrimary'}
        style={styles.metric}
      />
      {codAmount === 0 && !codCollected && <Badge tone="neutral" label={t('cash.none')} />}
      {codAmount > 0 && codCollected === codAmount && (
        <Badge tone="success" label={t('cash.paidInFull')} />
      )}
      <DifferenceBadges {...calculateCashDifference([stop])} />
    </CashCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  // Large amounts and large text wrap instead of shrinking.
  metrics: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  metric: { flexGrow: 1 },
});
