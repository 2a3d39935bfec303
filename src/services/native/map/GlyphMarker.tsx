import type { Point } from '@domain/geo';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';

import { convertToLatLng, convertToPoint } from './coordinates';
import type { GlyphFrame } from './markerGlyphs';

/** Long enough for a slow phone to lay out and draw a glyph. */
export const VIEW_TRACKING_DURATION_MS = 600;

interface GlyphMarkerProps {
  point: Point;
  frame: GlyphFrame;
  zIndex: number;
  onDragEnd?: (point: Point) => void;
  testID: string;
  children: ReactNode;
}

/**
 * Android copies a tracked marker's view into a bitmap repeatedly, so tracking stops once the glyph
 * is drawn. To change the glyph, change the marker's `key`.
 */
export function GlyphMarker({
  point,
  frame,
  zIndex,
  onDragEnd,
  testID,
  children,
}: GlyphMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(point)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: frame.anchorX / frame.width, y: frame.anchorY / frame.height }}
      centerOffset={{ x: frame.width / 2 - frame.anchorX, y: frame.height / 2 - frame.anchorY }}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      draggable={onDragEnd !== undefined}
      onDragEnd={(event) => onDragEnd?.(convertToPoint(event.nativeEvent.coordinate))}
      stopPropagation
      testID={testID}
    >
      {children}
    </Marker>
  );
}
