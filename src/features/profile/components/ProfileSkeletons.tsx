import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/design-system';

const FIELD_COUNT = 5;

export function ProfileFormSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.lines}>
          <Skeleton width="32%" />
          <Skeleton height={sizes.input} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function ProfileSummarySkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.summary}>
      <View style={styles.identity}>
        <Skeleton width={64} height={64} radius={radii.full} />
        <View style={styles.lines}>
          <Skeleton width={180} height={20} />
          <Skeleton width={120} />
        </View>
      </View>
      <Skeleton height={168} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, padding: sizes.screenPadding, paddingTop: spacing.xs },
  summary: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { gap: spacing.sm },
});
