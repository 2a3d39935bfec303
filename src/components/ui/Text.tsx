import { use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  MAX_COMPACT_FONT_SCALE,
  resolveColor,
  textStyles,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/design-system';

import { FontScaleLimitContext } from './CompactFontScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses digits of equal width, for amounts and counts. */
  tabular?: boolean;
}

const HEADING_VARIANTS: readonly TextVariant[] = ['display', 'headline', 'title'];

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  tabular = false,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const fontScaleLimit = use(FontScaleLimitContext);
  return (
    <NativeText
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ??
        (HEADING_VARIANTS.includes(variant) ? MAX_COMPACT_FONT_SCALE : fontScaleLimit)
      }
      style={[
        textStyles[variant],
        { color: resolveColor(theme, color) },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
