import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, spacing, useTheme, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, icon, style }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    // The outer row keeps the pill at its content's width inside a column.
    <View style={[styles.row, style]}>
      <View style={[styles.pill, { backgroundColor: tones[tone].background }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text
          variant="captionStrong"
          color={tone}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
