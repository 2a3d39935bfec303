import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, resolveColor, useTheme, type ColorName } from '@/design-system';

const HEIGHT = 6;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Has no accessible name: state the figure in text as well. */
export function ProgressBar({
  fraction,
  color,
  trackColor,
  style,
}: ProgressBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: resolveColor(theme, trackColor) }, style]}>
      {fraction > 0 && (
        <View
          style={[
            styles.fill,
            { width: `${fraction * 100}%`, backgroundColor: resolveColor(theme, color) },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radii.full },
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: radii.full },
});
