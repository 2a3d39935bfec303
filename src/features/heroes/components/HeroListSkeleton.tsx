import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/design-system';

export function HeroListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={radii.full} />
          <View style={styles.labels}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="80%" height={12} />
            <Skeleton width="50%" height={12} />
          </View>
          <Skeleton width={78} height={44} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, padding: sizes.screenPadding },
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: spacing.sm },
});
