import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { themes, type Appearance, type ColorScheme } from '@/design-system';

function ScreenDrawing({ colorScheme }: { colorScheme: ColorScheme }): ReactElement {
  const { colors } = themes[colorScheme];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 90 140" preserveAspectRatio="xMidYMid slice">
      <Rect width={90} height={140} fill={colors.background} />
      <Rect x={8} y={10} width={12} height={12} rx={3.5} fill={colors.accent} />
      <Rect x={24} y={13.5} width={36} height={5} rx={2.5} fill={colors.textPrimary} />
      <Rect x={8} y={29} width={74} height={34} rx={6} fill={colors.gradientStart} />
      <Rect x={14} y={37} width={38} height={6} rx={3} fill={colors.onGradient} />
      <Rect x={14} y={52} width={50} height={3} rx={1.5} fill={colors.accent} />
      <Rect x={8} y={69} width={74} height={18} rx={5} fill={colors.surfaceTinted} />
      <Rect x={8} y={92} width={74} height={18} rx={5} fill={colors.surfaceTinted} />
      <Rect x={8} y={117} width={74} height={14} rx={5} fill={colors.primary} />
    </Svg>
  );
}

/** A small drawing of the app. `system` is light on the left and dark on the right. */
export function ThemePreview({ appearance }: { appearance: Appearance }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <ScreenDrawing colorScheme={appearance === 'dark' ? 'dark' : 'light'} />
      {appearance === 'system' && (
        <View style={styles.rightHalf}>
          <View style={styles.fullWidth}>
            <ScreenDrawing colorScheme="dark" />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 90 / 140 },
  rightHalf: { position: 'absolute', right: 0, width: '50%', height: '100%', overflow: 'hidden' },
  fullWidth: { position: 'absolute', right: 0, width: '200%', height: '100%' },
});
