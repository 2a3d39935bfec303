import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import type { Batch } from '@/store/api';
import { createCountOptions, formatAmount } from '@/utils/format';

interface BatchBannerProps {
  batch: Batch;
  /** 0 until the stops have loaded. */
  zoneCount: number;
  isJustSubmitted: boolean;
  onLater: () => void;
}

export function BatchBanner(props: BatchBannerProps): ReactElement {
  const { batch, zoneCount, isJustSubmitted, onLater } = props;
  const { t } = useTranslation(['heroes', 'batches']);
  const { reference } = batch;
  const stops = t('batches:stopCount', createCountOptions(batch.stopCount));

  return (
    <Card variant="tinted" padded={false} style={styles.card}>
      {isJustSubmitted ? (
        <Icon name="checkmark-circle" size={22} color="success" />
      ) : (
        <Icon name="layers-outline" size={22} color="primary" />
      )}
      <View accessible style={styles.labels}>
        <Text variant="bodyStrong">
          {isJustSubmitted ? t('submitted', { reference }) : reference}
        </Text>
        <Text variant="caption" color="textSecondary">
          {zoneCount > 0 ? t('stopsInZones', { stops, count: zoneCount }) : stops} ·{' '}
          {formatAmount(batch.totalCost)}
        </Text>
      </View>
      {batch.status === 'submitted' && (
        <Button variant="link" label={t('later')} onPress={onLater} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    marginHorizontal: sizes.screenPadding,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  labels: { flex: 1 },
});
