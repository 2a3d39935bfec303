import type { TextStyle } from 'react-native';

/** Each weight is a font family of its own, so styles never set `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** WCAG asks for text that scales to 200%. */
export const MAX_FONT_SCALE = 2;
/** For headings and for labels in bars that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
