import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, radii, spacing, type ColorName } from '@/design-system';

export const BADGE_SIZE = 28;

interface NumberBadgeProps {
  number: number;
  backgroundColor: string;
  color?: ColorName;
}

/** The number of a stop or a group, coloured like its map marker. */
export function NumberBadge({
  number,
  backgroundColor,
  color = 'onPrimary',
}: NumberBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="captionStrong"
        color={color}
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
