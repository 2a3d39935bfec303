import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandGradient, Card, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { radii, spacing } from '@/design-system';
import type { CashStatement } from '@/store/api';
import { formatAmount } from '@/utils/format';

import { formatDateRange } from '../dateRanges';
import { describeStopCounts } from '../statementText';
import { CashLedger, LedgerLine } from './CashLedger';

interface StatementSummaryProps {
  statement: CashStatement;
  today: string;
  /** Shown directly under the collected amount. */
  notice: ReactNode;
}

export function StatementSummary({
  statement,
  today,
  notice,
}: StatementSummaryProps): ReactElement {
  const { t } = useTranslation('reports');
  const { totals } = statement;

  return (
    <View testID="statement-summary" style={styles.summary}>
      <BrandGradient accessible style={styles.collected}>
        <Text color="onGradientSecondary">
          {t('cashCollected')} · {formatDateRange(statement, today)}
        </Text>
        <Text variant="display" color="onGradient" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(totals.codCollected)}
        </Text>
        <Text variant="caption" color="onGradientSecondary">
          {describeStopCounts(t, totals)}
        </Text>
      </BrandGradient>
      {notice}
      <Card style={styles.card}>
        <CashLedger totals={totals} />
        <Text variant="caption" color="textSecondary">
          {t('datingRule')}
        </Text>
      </Card>
      <Card variant="tinted" style={styles.cost}>
        <LedgerLine isTotal label={t('deliveryCost')} value={formatAmount(totals.deliveryCost)} />
        <Text variant="caption" color="textSecondary">
          {t('deliveryCostNote')}
        </Text>
      </Card>
    </View>
  );
}

export function StatementSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.summary}>
      <Skeleton height={116} radius={20} />
      <Card style={styles.skeletonLines}>
        {Array.from({ length: 6 }, (_, index) => (
          <View key={index} style={styles.skeletonLine}>
            <Skeleton width="30%" height={14} />
            <Skeleton width="25%" height={14} />
          </View>
        ))}
      </Card>
      <Skeleton height={82} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  collected: { gap: spacing.xxs, padding: 18, borderRadius: 20 },
  card: { gap: spacing.sm },
  cost: { gap: spacing.xxs },
  skeletonLines: { gap: 18 },
  skeletonLine: { flexDirection: 'row', justifyContent: 'space-between' },
});
