import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/design-system';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 64;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

function slideToRest(translateY: Animated.Value): void {
  Animated.timing(translateY, {
    toValue: 0,
    duration: durationsMs.medium,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}

/** Slides a sheet in on mount, and calls `onClose` when it is dragged down. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));

  useEffect(() => slideToRest(translateY), [translateY]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy > CLOSE_DRAG_DISTANCE) onClose();
          slideToRest(translateY);
        },
      }),
    [onClose, translateY],
  );

  return { translateY, dragHandlers: panResponder.panHandlers };
}
