import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberBadge } from '@/components/business/NumberBadge';
import { Badge, Text, Touchable } from '@/components/ui';
import { sizes, spacing, useTheme } from '@/design-system';
import type { Stop } from '@/store/api';
import { formatAmount } from '@/utils/format';

import { calculateCashDifference } from '../cash';
import { STOP_TONES } from '../stopStatus';

export const STOP_NUMBER_SIZE = 28;

function describeStop(stop: Stop, t: TFunction<'batches'>): string {
  if (stop.failureReason === 'other' && stop.failureNote) return stop.failureNote;
  if (stop.failureReason) return t(`failureReason.${stop.failureReason}`);
  if (stop.codAmount === 0 && !stop.codCollected) return t('cash.none');
  return stop.codCollected === null
    ? t('cash.due', { amount: formatAmount(stop.codAmount) })
    : t('cash.collectedAmount', { amount: formatAmount(stop.codCollected) });
}

interface StopRowProps {
  stop: Stop;
  showsStatus: boolean;
}

export const StopRow = memo(function StopRow({ stop, showsStatus }: StopRowProps): ReactElement {
  const { t } = useTranslation('batches');
  const { tones } = useTheme();
  const tone = STOP_TONES[stop.status];
  const { short, over } = calculateCashDifference([stop]);

  return (
    <Touchable
      testID="batch-stop"
      style={styles.row}
      onPress={() => router.navigate(`/stops/${stop.id}`)}
    >
      <NumberBadge number={stop.sequence} backgroundColor={tones[tone].background} color={tone} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {stop.recipientName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {describeStop(stop, t)}
        </Text>
        {short > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('cash.short', { amount: formatAmount(short) })}
          </Text>
        )}
        {over > 0 && (
          <Text variant="captionStrong" color="success">
            {t('cash.over', { amount: formatAmount(over) })}
          </Text>
        )}
      </View>
      {showsStatus && <Badge tone={tone} label={t(`stopStatus.${stop.status}`)} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: 10,
  },
  labels: { flex: 1 },
});
