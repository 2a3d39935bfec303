import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type PoiClickEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/design-system';
import type { MapViewProps } from '@/services/map';

import { convertToPoint, convertToRegion } from './coordinates';
import { GlyphMarker } from './GlyphMarker';
import { createGoogleMapStyle } from './googleMapStyle';
import {
  BADGE_FRAME,
  BadgeGlyph,
  PICKUP_FRAME,
  PickupGlyph,
  PIN_FRAME,
  PinGlyph,
} from './markerGlyphs';
import { RoutePolyline, ZonePolygon } from './overlays';

const CAMERA_ANIMATION_MS = 350;

/** Google Maps on Android and Apple Maps on iOS. Overlays draw without tiles too. */
export function NativeMapView({
  bounds,
  accessibilityLabel,
  isInteractive = false,
  padding,
  zones,
  highlightedZoneId,
  pin,
  pickup,
  markers,
  routes,
  onPress,
  onPinDragEnd,
  testID,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const region = useMemo(() => convertToRegion(bounds), [bounds]);
  const mapStyle = useMemo(
    () => createGoogleMapStyle(theme.map, isInteractive),
    [theme, isInteractive],
  );
  const animationMs = isInteractive && !isMotionReduced ? CAMERA_ANIMATION_MS : 0;
  // A new padding refits a static map, but must not undo a user's pan.
  const staticPadding = isInteractive ? undefined : padding;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(region, animationMs);
  }, [isReady, region, animationMs, staticPadding]);

  function handlePress(event: MapPressEvent | PoiClickEvent): void {
    onPress?.(convertToPoint(event.nativeEvent.coordinate));
  }

  return (
    <View
      style={[styles.container, { backgroundColor: theme.map.land }]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      accessible={!isInteractive}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      testID={testID}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // Android applies a new padding to its map object, which is null until the map is ready.
        mapPadding={isReady ? padding : undefined}
        // Android's lite mode is a bitmap: cheap, but with whole zoom levels only, too coarse for a route.
        liteMode={!isInteractive && routes === undefined}
        customMapStyle={mapStyle}
        userInterfaceStyle={theme.colorScheme}
        showsPointsOfInterests={isInteractive}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        {zones?.map((zone) => (
          <ZonePolygon key={zone.id} zone={zone} isHighlighted={zone.id === highlightedZoneId} />
        ))}
        {routes?.map((route) => (
          <RoutePolyline key={route.id} route={route} />
        ))}
        {pickup && (
          <GlyphMarker
            key={`pickup:${theme.colorScheme}`}
            point={pickup}
            frame={PICKUP_FRAME}
            zIndex={2}
            testID="map-pickup"
          >
            <PickupGlyph />
          </GlyphMarker>
        )}
        {markers?.map((marker) => (
          <GlyphMarker
            key={`${marker.id}:${marker.label}:${marker.color}`}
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
            key={`pin:${theme.colorScheme}`}
            point={pin}
            frame={PIN_FRAME}
            zIndex={3}
            onDragEnd={onPinDragEnd}
            testID="map-pin"
          >
            <PinGlyph />
          </GlyphMarker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
