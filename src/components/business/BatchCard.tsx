import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Skeleton, Text } from '@/components/ui';
import { radii, spacing } from '@/design-system';
import type { Batch } from '@/store/api';
import {
  createCountOptions,
  formatAmount,
  formatCount,
  joinDetails,
  UNKNOWN_VALUE,
} from '@/utils/format';

import { BatchStatusBadge } from './BatchStatusBadge';
import { StopProgressBar } from './StopProgressBar';

type BatchSummary = Pick<
  Batch,
  'status' | 'stopCount' | 'inTransitCount' | 'deliveredCount' | 'failedCount' | 'totalCod'
> & {
  /** Null for a draft that has not reached the server. */
  reference: string | null;
  /** Null while the tariff is unknown. */
  totalCost: number | null;
};

interface BatchCardProps {
  batch: BatchSummary;
  /** Shown after the stop count, such as the hero and the time. */
  details: string[];
  /** One line that tells drafts apart, since they have no hero or progress. */
  preview?: string;
  onPress: () => void;
}

export function BatchCard({ batch, details, preview, onPress }: BatchCardProps): ReactElement {
  const { t } = useTranslation('history');
  const isDraft = batch.status === 'draft';
  const stopCountText = t('card.stopCount', createCountOptions(batch.stopCount));

  return (
    <Card testID="batch-card" style={styles.card} onPress={onPress}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <Text variant="subtitle" tabular>
            {batch.reference ?? t('card.draftTitle')}
          </Text>
          <BatchStatusBadge status={batch.status} />
        </View>
        <Text variant="caption" color="textSecondary">
          {joinDetails([stopCountText, ...details])}
        </Text>
      </View>
      {preview ? <Text numberOfLines={1}>{preview}</Text> : null}
      {!isDraft && <StopProgressBar batch={batch} />}
      <View style={styles.footer}>
        {!isDraft && <Tally batch={batch} />}
        <View style={styles.amounts}>
          <Amount label={t('card.cod')} amount={batch.totalCod} />
          <Amount label={t('card.cost')} amount={batch.totalCost} />
        </View>
      </View>
    </Card>
  );
}

export function BatchCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={136} height={18} />
        <Skeleton width={88} height={24} radius={radii.full} />
      </View>
      <Skeleton width="55%" height={12} />
      <Skeleton height={6} />
      <Skeleton width="60%" height={12} style={styles.amounts} />
    </Card>
  );
}

function Tally({ batch }: { batch: BatchSummary }): ReactElement {
  const { t } = useTranslation('history');
  const deliveredCount = formatCount(batch.deliveredCount);
  const failedCount = formatCount(batch.failedCount);
  return (
    <View
      role="img"
      aria-label={t('card.tally', { deliveredCount, failedCount })}
      style={styles.tally}
    >
      <Icon name="checkmark-circle" size={15} color="success" />
      <Text variant="caption" color="textSecondary" tabular style={styles.deliveredCount}>
        {deliveredCount}
      </Text>
      <Icon name="close-circle" size={15} color="danger" />
      <Text variant="caption" color="textSecondary" tabular>
        {failedCount}
      </Text>
    </View>
  );
}

function Amount({ label, amount }: { label: string; amount: number | null }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {label}{' '}
      <Text variant="captionStrong" tabular>
        {amount === null ? UNKNOWN_VALUE : formatAmount(amount)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  tally: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  deliveredCount: { marginRight: spacing.xs },
  amounts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginLeft: 'auto',
  },
});
