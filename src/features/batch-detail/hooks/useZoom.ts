import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Returns the offset along one axis that keeps the scaled view covering the window. */
function clampOffset(offset: number, scale: number, windowLength: number): number {
  'worklet';
  const maxOffset = ((scale - 1) * windowLength) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, drag and double-tap for a view that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoom(): void {
    scale.set(withTiming(isZoomed ? 1 : TOGGLE_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      const x = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
      const y = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
      scale.set(nextScale);
      offsetX.set(clampOffset(x, nextScale, width));
      offsetY.set(clampOffset(y, nextScale, height));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + changeY, scale.get(), height));
    });

  const doubleTap = Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(toggleZoom);

  const style = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { gesture, style, isZoomed, toggleZoom };
}
