import type { ZoneShape } from '@domain/zones';
import { memo, useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { useTheme } from '@/design-system';
import type { MapRoute } from '@/services/map';

import { convertToLatLng } from './coordinates';
import { getZoneStyle } from './zoneStyle';

const ROUTE_WIDTH = 2.5;
/** Android measures the gap in pixels between dots, and iOS in points between their centres. */
const ROUTE_DOT_PATTERN = [1, Platform.OS === 'android' ? 3 * PixelRatio.get() : 5];

interface ZonePolygonProps {
  zone: ZoneShape;
  isHighlighted: boolean;
}

/** A polygon that is not tappable passes its taps to the map. */
export const ZonePolygon = memo(function ZonePolygon({
  zone,
  isHighlighted,
}: ZonePolygonProps): ReactElement {
  const theme = useTheme();
  const coordinates = useMemo(() => zone.polygon.map(convertToLatLng), [zone.polygon]);
  return (
    <Polygon
      coordinates={coordinates}
      tappable={false}
      {...getZoneStyle(theme.map, isHighlighted)}
    />
  );
});

export const RoutePolyline = memo(function RoutePolyline({
  route,
}: {
  route: MapRoute;
}): ReactElement {
  return (
    <Polyline
      coordinates={route.points.map(convertToLatLng)}
      strokeColor={route.color}
      strokeWidth={ROUTE_WIDTH}
      lineCap="round"
      lineDashPattern={ROUTE_DOT_PATTERN}
    />
  );
});
