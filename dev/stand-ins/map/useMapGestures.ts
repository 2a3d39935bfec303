import type { Point } from '@domain/geo';
import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { PIN_FRAME } from '@/services/native/map/markerGlyphs';

import {
  alignViewport,
  projectPoint,
  unprojectPixel,
  zoomViewport,
  type Pixel,
  type Viewport,
} from './viewport';

const TAP_TOLERANCE_PIXELS = 4;
const WHEEL_DELTA_PER_DOUBLING = 240;

interface MapGestureOptions {
  viewport: Viewport;
  pin?: Point | null;
  onViewportChange: (viewport: Viewport) => void;
  onPress?: (point: Point) => void;
  onPinDragEnd?: (point: Point) => void;
}

interface WheelEvent {
  deltaY: number;
  nativeEvent: { offsetX: number; offsetY: number };
}

interface MapGestures {
  /** Where the pin is while it is dragged. */
  draggedPin: Point | null;
  /** `onWheel` is a prop of react-native-web's View only. */
  handlers: ViewProps & { onWheel: (event: WheelEvent) => void };
}

interface Gesture {
  startPixel: Pixel;
  startPoint: Point;
  /** The position of the pin at the start, when the gesture started on it. */
  pinPixel: Pixel | null;
  hasMoved: boolean;
}

function getEventPixel({ nativeEvent }: GestureResponderEvent): Pixel {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

function isOnPin(pixel: Pixel, pinPixel: Pixel): boolean {
  const x = pixel.x - pinPixel.x + PIN_FRAME.anchorX;
  const y = pixel.y - pinPixel.y + PIN_FRAME.anchorY;
  return x >= 0 && x <= PIN_FRAME.width && y >= 0 && y <= PIN_FRAME.height;
}

export function useMapGestures(options: MapGestureOptions): MapGestures {
  const { viewport, pin, onViewportChange, onPress, onPinDragEnd } = options;
  const gestureRef = useRef<Gesture | null>(null);
  const [draggedPin, setDraggedPin] = useState<Point | null>(null);

  function handleGrant(event: GestureResponderEvent): void {
    const startPixel = getEventPixel(event);
    const pinPixel = pin && onPinDragEnd ? projectPoint(viewport, pin) : null;
    gestureRef.current = {
      startPixel,
      startPoint: unprojectPixel(viewport, startPixel),
      pinPixel: pinPixel && isOnPin(startPixel, pinPixel) ? pinPixel : null,
      hasMoved: false,
    };
  }

  function handleMove(event: GestureResponderEvent): void {
    const gesture = gestureRef.current;
    if (!gesture) return;
    const pixel = getEventPixel(event);
    const deltaX = pixel.x - gesture.startPixel.x;
    const deltaY = pixel.y - gesture.startPixel.y;
    gesture.hasMoved ||= Math.hypot(deltaX, deltaY) > TAP_TOLERANCE_PIXELS;
    if (!gesture.hasMoved) return;
    if (gesture.pinPixel) {
      const pinPixel = { x: gesture.pinPixel.x + deltaX, y: gesture.pinPixel.y + deltaY };
      setDraggedPin(unprojectPixel(viewport, pinPixel));
    } else {
      onViewportChange(alignViewport(viewport, gesture.startPoint, pixel));
    }
  }

  function handleRelease(): void {
    const gesture = gestureRef.current;
    gestureRef.current = null;
    setDraggedPin(null);
    if (draggedPin) onPinDragEnd?.(draggedPin);
    else if (gesture && !gesture.hasMoved) onPress?.(gesture.startPoint);
  }

  function handleWheel({ deltaY, nativeEvent }: WheelEvent): void {
    const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING);
    const pixel = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    onViewportChange(zoomViewport(viewport, factor, pixel));
  }

  return {
    draggedPin,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: handleGrant,
      onResponderMove: handleMove,
      onResponderRelease: handleRelease,
      onWheel: handleWheel,
    },
  };
}
