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

const styles = StyleSheet.create({
  page: { gap: spacing.lg, padding: sizes.screenPadding, paddingTop: spacing.xs },
  lines: { gap: spacing.sm },
});
