import {
  darkColors,
  darkMapColors,
  darkTones,
  lightColors,
  lightMapColors,
  lightTones,
  type Colors,
  type MapColors,
  type Tone,
  type ToneColors,
} from './colors';

export type ColorScheme = 'light' | 'dark';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  map: MapColors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors, tones: lightTones, map: lightMapColors },
  dark: { colorScheme: 'dark', colors: darkColors, tones: darkTones, map: darkMapColors },
};

/** A key of `theme.colors`, or a tone, which stands for its foreground colour. */
export type ColorName = keyof Colors | Tone;

function isTone(name: ColorName): name is Tone {
  return name in lightTones;
}

export function resolveColor(theme: Theme, name: ColorName): string {
  return isTone(name) ? theme.tones[name].foreground : theme.colors[name];
}
