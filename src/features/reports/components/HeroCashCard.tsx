import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, IconTile, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { HeroCash } from '@/store/api';
import { formatAmount } from '@/utils/format';

import { describeStopCounts } from '../statementText';
import { CashLedger, LedgerLine } from './CashLedger';

export function HeroCashCard({ hero }: { hero: HeroCash }): ReactElement {
  const { t } = useTranslation('reports');
  const { heroName, heroCode, totals } = hero;

  return (
    <Card testID="hero-cash" style={styles.card}>
      <View accessible style={styles.heading}>
        {heroName ? (
          <Avatar name={heroName} size={40} />
        ) : (
          <IconTile icon="time-outline" tone="warning" size={40} />
        )}
        <View style={styles.labels}>
          <View style={styles.name}>
            <Text variant="bodyStrong">{heroName ?? t('heroes.noHero')}</Text>
            <Text variant="caption" color="textSecondary">
              {heroCode}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {describeStopCounts(t, totals)}
          </Text>
        </View>
      </View>
      <CashLedger omitsZeroLines totals={totals} />
      <LedgerLine
        label={t('deliveryCost')}
        value={formatAmount(totals.deliveryCost)}
        color="textSecondary"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: 10 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  labels: { flex: 1, gap: spacing.xxs },
});
