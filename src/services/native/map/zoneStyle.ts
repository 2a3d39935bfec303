import type { MapColors } from '@/design-system';

export interface ZoneStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export function getZoneStyle(colors: MapColors, isHighlighted: boolean): ZoneStyle {
  return isHighlighted
    ? {
        fillColor: colors.selectedZoneFill,
        strokeColor: colors.selectedZoneStroke,
        strokeWidth: 1.5,
      }
    : { fillColor: colors.zoneFill, strokeColor: colors.zoneStroke, strokeWidth: 0.75 };
}
