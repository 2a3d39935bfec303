import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/design-system';

export const BADGE_SIZE = 28;

/** The number of a stop or a group, in the `color` of its map marker. */
export function NumberBadge({ number, color }: { number: number; color: string }): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Text
        variant="captionStrong"
        color="onPrimary"
        tabular
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
