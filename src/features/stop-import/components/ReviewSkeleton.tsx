import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/design-system';

const ROW_COUNT = 6;

export function ReviewSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={22} height={22} radius={radii.full} />
          <View style={styles.details}>
            <Skeleton width="45%" height={16} />
            <Skeleton width="75%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
          <Skeleton width={68} height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.xl, overflow: 'hidden', padding: sizes.screenPadding },
  row: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: spacing.sm },
});
