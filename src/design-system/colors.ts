export type Tone = 'success' | 'danger' | 'info' | 'warning' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

export interface MapColors {
  land: string;
  water: string;
  road: string;
  label: string;
  zoneFill: string;
  zoneStroke: string;
  selectedZoneFill: string;
  selectedZoneStroke: string;
  route: string;
  markerOutline: string;
}

/** Identical in both themes. */
export const brandColors = {
  /** For the logo, the pickup marker and progress on the gradient. Never for text. */
  accent: '#F4B63F',
  onAccent: '#08382C',
  gradientStart: '#0F5F4A',
  gradientEnd: '#08382C',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#CFE3DB',
  gradientTrack: 'rgba(255, 255, 255, 0.18)',
  /** The backdrop of a full-screen photo. */
  mediaBackground: '#000000',
};

export const lightColors = {
  ...brandColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceTinted: '#F1F6F3',
  surfaceDisabled: '#EDF1EF',
  border: '#DCE6E1',
  /** Only this outline shows where a field is, so it needs a contrast of 3:1. */
  inputBorder: '#85978F',
  textPrimary: '#0E1F1A',
  textSecondary: '#52655F',
  textDisabled: '#8FA09A',
  primary: '#0B4A3A',
  onPrimary: '#FFFFFF',
  surfaceInverse: '#0E1F1A',
  onInverse: '#FFFFFF',
  primaryOnInverse: '#6FD6AE',
  backdrop: 'rgba(14, 31, 26, 0.48)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...brandColors,
  background: '#0A1411',
  surface: '#121F1B',
  surfaceTinted: '#1A2A25',
  surfaceDisabled: '#1F2E29',
  border: '#263932',
  inputBorder: '#5C726A',
  textPrimary: '#F1F6F3',
  textSecondary: '#A9BCB5',
  textDisabled: '#6B7F78',
  primary: '#6FD6AE',
  onPrimary: '#06231A',
  surfaceInverse: '#2C413A',
  onInverse: '#F1F6F3',
  primaryOnInverse: '#6FD6AE',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export const lightTones: Record<Tone, ToneColors> = {
  success: { foreground: '#17743F', background: '#E2F4E8' },
  danger: { foreground: '#B42318', background: '#FDECEA' },
  info: { foreground: '#1D5DA8', background: '#E5EFFB' },
  warning: { foreground: '#8A5A00', background: '#FDF3D8' },
  neutral: { foreground: '#52655F', background: '#EDF1EF' },
};

export const darkTones: Record<Tone, ToneColors> = {
  success: { foreground: '#6FD694', background: '#12301F' },
  danger: { foreground: '#FF9A8F', background: '#3A1714' },
  info: { foreground: '#8DBDF5', background: '#13273F' },
  warning: { foreground: '#F4C766', background: '#352A0E' },
  neutral: { foreground: '#A9BCB5', background: '#1F2E29' },
};

export const lightMapColors: MapColors = {
  land: '#ECF1EB',
  water: '#CFE3EE',
  road: '#FFFFFF',
  label: '#52655F',
  zoneFill: 'rgba(11, 74, 58, 0.03)',
  zoneStroke: 'rgba(11, 74, 58, 0.22)',
  selectedZoneFill: 'rgba(11, 74, 58, 0.1)',
  selectedZoneStroke: 'rgba(11, 74, 58, 0.6)',
  route: '#0B4A3A',
  markerOutline: '#FFFFFF',
};

export const darkMapColors: MapColors = {
  land: '#14211D',
  water: '#0D1B26',
  road: '#263932',
  label: '#A9BCB5',
  zoneFill: 'rgba(111, 214, 174, 0.03)',
  zoneStroke: 'rgba(111, 214, 174, 0.22)',
  selectedZoneFill: 'rgba(111, 214, 174, 0.12)',
  selectedZoneStroke: 'rgba(111, 214, 174, 0.6)',
  route: '#6FD6AE',
  markerOutline: '#0A1411',
};
