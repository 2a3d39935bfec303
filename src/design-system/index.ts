export { brandColors, type MapColors, type Tone } from './colors';
export { fontAssets } from './fonts';
export { durationsMs, radii, shadows, sizes, spacing } from './metrics';
export {
  APPEARANCES,
  resolveColor,
  themes,
  type Appearance,
  type ColorName,
  type ColorScheme,
  type Theme,
} from './theme';
export { createThemedStyles, ThemeContext, useTheme } from './themeContext';
export {
  fontFamilies,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  textStyles,
  type FontWeight,
  type TextVariant,
} from './typography';
