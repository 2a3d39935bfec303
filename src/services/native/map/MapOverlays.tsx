import { Fragment, type ReactElement } from 'react';

import { useTheme } from '@/design-system';
import type { MapViewProps } from '@/services/map';

import { GlyphMarker } from './GlyphMarker';
import {
  BADGE_FRAME,
  BadgeGlyph,
  PICKUP_FRAME,
  PickupGlyph,
  PIN_FRAME,
  PinGlyph,
} from './markerGlyphs';
import { RoutePolyline, ZonePolygon } from './shapes';

type MapOverlaysProps = Pick<
  MapViewProps,
  'zones' | 'highlightedZoneId' | 'routes' | 'pickup' | 'markers' | 'pin' | 'onPinDragEnd'
>;

/**
 * On Android, react-native-maps 1.27 overwrites the child at an index instead of inserting before
 * it. Only appending is safe, so the key remounts all overlays when any but the last one, the pin,
 * is added, removed or redrawn.
 */
export function MapOverlays(props: MapOverlaysProps): ReactElement {
  const { zones, highlightedZoneId, routes, pickup, markers, pin, onPinDragEnd } = props;
  const { colorScheme } = useTheme();
  const overlaysKey = JSON.stringify([
    colorScheme,
    zones?.map(({ id }) => id),
    routes?.map(({ id }) => id),
    Boolean(pickup),
    markers?.map(({ id, label, color }) => [id, label, color]),
  ]);

  return (
    <Fragment key={overlaysKey}>
      {zones?.map((zone) => (
        <ZonePolygon key={zone.id} zone={zone} isHighlighted={zone.id === highlightedZoneId} />
      ))}
      {routes?.map((route) => (
        <RoutePolyline key={route.id} route={route} />
      ))}
      {pickup && (
        <GlyphMarker point={pickup} frame={PICKUP_FRAME} zIndex={2} testID="map-pickup">
          <PickupGlyph />
        </GlyphMarker>
      )}
      {markers?.map((marker) => (
        <GlyphMarker
          key={marker.id}
          point={marker.point}
          frame={BADGE_FRAME}
          zIndex={1}
          testID="map-marker"
        >
          <BadgeGlyph marker={marker} />
        </GlyphMarker>
      ))}
      {pin && (
        <GlyphMarker
          point={pin}
          frame={PIN_FRAME}
          zIndex={3}
          onDragEnd={onPinDragEnd}
          testID="map-pin"
        >
          <PinGlyph />
        </GlyphMarker>
      )}
    </Fragment>
  );
}
