import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/design-system';
import type { Batch } from '@/store/api';

interface StopProgressBarProps {
  batch: Pick<Batch, 'stopCount' | 'deliveredCount' | 'failedCount' | 'inTransitCount'>;
}

export function StopProgressBar({ batch }: StopProgressBarProps): ReactElement {
  const { t } = useTranslation('batches');
  const { colors, tones } = useTheme();
  const { stopCount, deliveredCount, failedCount, inTransitCount } = batch;
  const pendingCount = stopCount - deliveredCount - failedCount - inTransitCount;
  const segments = [
    { count: deliveredCount, color: tones.success.foreground },
    { count: failedCount, color: tones.danger.foreground },
    { count: inTransitCount, color: tones.info.foreground },
    { count: pendingCount, color: colors.border },
  ].filter(({ count }) => count > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { deliveredCount, failedCount, inTransitCount, pendingCount })}
      style={styles.track}
    >
      {segments.map(({ count, color }) => (
        <View key={color} style={[styles.segment, { flexGrow: count, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 6,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  // One failed stop among thousands stays visible.
  segment: { minWidth: spacing.xs },
});
