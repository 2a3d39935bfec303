import type { ColorScheme } from './theme';

/** Each has a contrast of at least 4.5 with its scheme's `onPrimary`. */
const GROUP_COLORS = {
  light: ['#0B4A3A', '#1D5DA8', '#B4480F', '#7239A8', '#A82462', '#0A7080', '#6B6400', '#52655F'],
  dark: ['#6FD6AE', '#8DBDF5', '#FFAB7A', '#CBA6F5', '#F79AC6', '#6FD3E3', '#D9D270', '#A9BCB5'],
} as const;

/** Returns the colour that tells one group of stops from the others. The colours repeat after 8. */
export function getGroupColor(colorScheme: ColorScheme, groupIndex: number): string {
  const colors = GROUP_COLORS[colorScheme];
  return colors[groupIndex % colors.length] ?? colors[0];
}
