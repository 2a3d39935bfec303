import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/design-system';

const HIDDEN = [{ visibility: 'off' }];

/** Apple Maps ignores this style and follows `userInterfaceStyle`. */
export function createGoogleMapStyle(colors: MapColors, hasLandmarks: boolean): MapStyleElement[] {
  const colorRules: MapStyleElement[] = [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
  if (hasLandmarks) return colorRules;
  return [
    ...colorRules,
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'road', elementType: 'labels.icon', stylers: HIDDEN },
  ];
}
