import { subtractAmounts } from '@domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, spacing } from '@/design-system';
import type { PaymentDifference } from '@/store/api';
import { formatDate } from '@/utils/dates';
import { formatAmount, joinDetails } from '@/utils/format';

interface DifferenceRowProps {
  difference: PaymentDifference;
  heroName: string | null | undefined;
}

export function DifferenceRow({ difference, heroName }: DifferenceRowProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { stopId, batchReference, sequence, codAmount, codCollected } = difference;
  const shortfall = subtractAmounts(codAmount, codCollected);
  const amount = formatAmount(Math.abs(shortfall));
  const details = [
    heroName,
    formatDate(difference.deliveredAt),
    t('differences.stop', { reference: batchReference, sequence }),
  ];

  return (
    <Touchable
      testID="payment-difference"
      style={styles.row}
      onPress={() => router.navigate(`/stops/${stopId}`)}
    >
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{difference.recipientName}</Text>
          {shortfall > 0 ? (
            <Badge tone="warning" label={t('differences.short', { amount })} />
          ) : (
            <Badge tone="success" label={t('differences.over', { amount })} />
          )}
        </View>
        <Text variant="caption" tabular>
          {t('differences.paid', {
            collected: formatAmount(codCollected),
            expected: formatAmount(codAmount),
          })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(details)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: { flex: 1, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
}));
