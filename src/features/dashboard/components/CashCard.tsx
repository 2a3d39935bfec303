import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient, Card, Icon, Metric, ProgressBar, Text, Touchable } from '@/components/ui';
import { createThemedStyles, spacing } from '@/design-system';
import type { Dashboard } from '@/store/api';
import { createCountOptions, formatAmount, formatCount } from '@/utils/format';

import { getFraction } from '../figures';

interface CashCardProps {
  figures: Dashboard;
  onPress: () => void;
}

const ON_GRADIENT = { color: 'onGradient', labelColor: 'onGradientSecondary' } as const;

export function CashCard({ figures, onPress }: CashCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { codCollected, codExpected, deliveryCost, monthBatchCount } = figures;

  return (
    <Touchable testID="cash-card" accessibilityHint={t('metrics.openStatement')} onPress={onPress}>
      <BrandGradient style={styles.card}>
        <View style={styles.heading}>
          <Text color="onGradientSecondary">{t('metrics.codCollected')}</Text>
          <Icon name="chevron-forward" size={18} color="onGradient" />
        </View>
        <Text
          testID="cod-collected"
          variant="display"
          color="onGradient"
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatAmount(codCollected)}
        </Text>
        <ProgressBar
          fraction={getFraction(codCollected, codExpected)}
          color="accent"
          trackColor="gradientTrack"
          style={styles.progress}
        />
        <Text variant="caption" color="onGradientSecondary" tabular>
          {t('metrics.codExpected', { amount: formatAmount(codExpected) })}
        </Text>
        <View style={styles.footer}>
          <Metric
            {...ON_GRADIENT}
            testID="delivery-cost"
            label={t('metrics.deliveryCost')}
            value={formatAmount(deliveryCost)}
            style={styles.metric}
          />
          <Metric
            {...ON_GRADIENT}
            testID="month-batch-count"
            label={t('metrics.monthBatchCount')}
            value={formatCount(monthBatchCount)}
            style={styles.metric}
          />
        </View>
      </BrandGradient>
    </Touchable>
  );
}

/** The same figures with less emphasis, under an approval banner. */
export function CompactCashCard({ figures, onPress }: CashCardProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  return (
    <Card
      testID="cash-card"
      variant="tinted"
      accessibilityHint={t('metrics.openStatement')}
      style={styles.compactCard}
      onPress={onPress}
    >
      <Metric
        label={t('metrics.codCollected')}
        value={formatAmount(figures.codCollected)}
        style={styles.compactMetric}
      />
      <Metric
        label={t('metrics.deliveryCost')}
        value={formatAmount(figures.deliveryCost)}
        style={styles.compactMetric}
      />
      <Metric
        label={t('metrics.thisMonth')}
        value={t('metrics.batchCount', createCountOptions(figures.monthBatchCount))}
        style={styles.compactMetric}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 18, borderRadius: 20 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  progress: { marginTop: spacing.sm, marginBottom: 6 },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: 14,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.gradientTrack,
  },
  metric: { flex: 1 },
  compactCard: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  compactMetric: { flexGrow: 1 },
}));
