import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/design-system';

function StopRowShapes(): ReactElement[] {
  return [0, 1, 2].map((index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={28} height={28} radius={radii.full} />
      <View style={styles.labels}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" height={12} />
      </View>
      <Skeleton width={72} height={24} radius={radii.full} />
    </View>
  ));
}

export function StopListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.page, styles.list]}>
      <StopRowShapes />
    </SkeletonGroup>
  );
}

export function BatchSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton height={140} radius={radii.card} />
      <Skeleton height={52} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton width={80} height={20} />
      <StopRowShapes />
    </SkeletonGroup>
  );
}

export function StopSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton width="50%" height={24} />
      <Skeleton width="70%" />
      <Skeleton height={170} radius={radii.card} />
      <Skeleton height={68} radius={radii.card} />
      <Skeleton width={80} height={20} />
      <Skeleton height={20} />
      <Skeleton height={20} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  list: { paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 44 },
  labels: { flex: 1, gap: 6 },
});
