import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type MapPressEvent, type PoiClickEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/design-system';
import type { MapViewProps } from '@/services/map';

import { convertToPoint, convertToRegion } from './coordinates';
import { createGoogleMapStyle } from './googleMapStyle';
import { MapOverlays } from './MapOverlays';

const CAMERA_ANIMATION_MS = 350;

/**
 * Google Maps on Android and Apple Maps on iOS. Overlays draw without tiles too.
 *
 * When a covered screen returns, react-native-maps 1.27 on Android restores the camera and the
 * overlays that it had when it was covered, and reports `onMapReady` again. If the props have changed
 * since the previous `onMapReady`, that state may be stale, so the map is remounted.
 */
export function NativeMapView(props: MapViewProps): ReactElement {
  const { bounds, pickup, pin, markers, routes } = props;
  const { colorScheme } = useTheme();
  const [mapKey, setMapKey] = useState(0);
  const readyContent = useRef<string | null>(null);

  function remountIfStale(): void {
    const content = JSON.stringify([bounds, pickup, pin, markers, routes, colorScheme]);
    const isStale = readyContent.current !== null && readyContent.current !== content;
    readyContent.current = isStale ? null : content;
    if (isStale) setMapKey((key) => key + 1);
  }

  return <MapInstance key={mapKey} {...props} onReady={remountIfStale} />;
}

function MapInstance({
  bounds,
  accessibilityLabel,
  isInteractive = false,
  padding,
  onPress,
  onReady,
  testID,
  ...overlays
}: MapViewProps & { onReady: () => void }): ReactElement {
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
        liteMode={!isInteractive && overlays.routes === undefined}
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
        onMapReady={() => {
          setIsReady(true);
          onReady();
        }}
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        <MapOverlays {...overlays} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
