import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '@/design-system';
import type { MapPadding, MapViewProps } from '@/services/map';

import { MapScene } from './MapScene';
import { useMapGestures } from './useMapGestures';
import { fitViewport, zoomViewport, type Size } from './viewport';
import { ZoomButtons } from './ZoomButtons';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

type MeasuredMapProps = MapViewProps & { size: Size };

function StaticMap({ size, ...props }: MeasuredMapProps): ReactElement {
  const { bounds, padding = NO_PADDING } = props;
  const viewport = useMemo(() => fitViewport(bounds, size, padding), [bounds, size, padding]);
  return <MapScene {...props} viewport={viewport} />;
}

function InteractiveMap({ size, ...props }: MeasuredMapProps): ReactElement {
  const { bounds, padding = NO_PADDING, pin, onPress, onPinDragEnd } = props;
  const [viewport, setViewport] = useState(() => fitViewport(bounds, size, padding));
  const [fitted, setFitted] = useState({ bounds, size });
  if (fitted.bounds !== bounds || fitted.size !== size) {
    setFitted({ bounds, size });
    setViewport(fitViewport(bounds, size, padding));
  }
  const { draggedPin, handlers } = useMapGestures({
    viewport,
    pin,
    onViewportChange: setViewport,
    onPress,
    onPinDragEnd,
  });
  // Rendered as `data-viewport`, from which browser tests calculate where to click.
  const webProps = { dataSet: { viewport: JSON.stringify(viewport) } };
  const centerPixel = {
    x: size.width / 2,
    y: (padding.top + size.height - padding.bottom) / 2,
  };

  return (
    <>
      <MapScene {...props} viewport={viewport} pin={draggedPin ?? pin} />
      <View style={StyleSheet.absoluteFill} testID="map-surface" {...handlers} {...webProps} />
      <ZoomButtons
        bottom={padding.bottom + 16}
        onZoom={(factor) => setViewport(zoomViewport(viewport, factor, centerPixel))}
      />
    </>
  );
}

/** Stands in for react-native-maps, which has no browser build. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const { isInteractive, accessibilityLabel, testID } = props;
  const theme = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const MeasuredMap = isInteractive ? InteractiveMap : StaticMap;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers is measured as empty.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      style={[styles.container, { backgroundColor: theme.map.land }]}
      role={isInteractive ? 'group' : 'img'}
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}
      testID={testID}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
