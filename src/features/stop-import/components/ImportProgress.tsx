import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/layout';
import { Button, ProgressBar, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';

import { ReviewSkeleton } from './ReviewSkeleton';

interface ImportProgressProps {
  fraction: number;
  /** True while the import waits for the city's places. */
  isWaiting: boolean;
  onCancel: () => void;
}

export function ImportProgress({
  fraction,
  isWaiting,
  onCancel,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation(['stopImport', 'common']);
  const percent = Math.round(fraction * 100);
  const label = t(isWaiting ? 'progress.preparing' : 'progress.reading');

  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
          <Text color="textSecondary" tabular>
            {isWaiting ? '' : t('progress.percent', { percent })}
          </Text>
        </View>
        <ProgressBar fraction={fraction} color="primary" trackColor="border" />
      </View>
      <ReviewSkeleton />
      <ActionBar>
        <Button variant="secondary" label={t('common:cancel')} onPress={onCancel} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.xs,
  },
  labels: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
