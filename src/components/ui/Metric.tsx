import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type ColorName } from '@/design-system';

import { Text } from './Text';

interface MetricProps {
  label: string;
  value: string;
  size?: 'medium' | 'large';
  align?: 'left' | 'right';
  color?: ColorName;
  labelColor?: ColorName;
  strikethrough?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A label over a value. The value shrinks to stay on one line. */
export function Metric({
  label,
  value,
  size = 'medium',
  align = 'left',
  strikethrough = false,
  color = strikethrough ? 'textSecondary' : 'textPrimary',
  labelColor = 'textSecondary',
  style,
  testID,
}: MetricProps): ReactElement {
  return (
    <View accessible testID={testID} style={[styles.container, style]}>
      <Text variant="caption" color={labelColor} align={align}>
        {label}
      </Text>
      <Text
        variant={size === 'large' ? 'title' : 'subtitle'}
        color={color}
        align={align}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={strikethrough && styles.strikethrough}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.xxs },
  strikethrough: { textDecorationLine: 'line-through' },
});
