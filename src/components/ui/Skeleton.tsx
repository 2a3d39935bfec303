import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, useTheme } from '@/design-system';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One block of a loading layout. Wrap the blocks in a `SkeletonGroup`. */
export function Skeleton({
  width,
  height = 16,
  radius = radii.small,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceDisabled },
        style,
      ]}
    />
  );
}

const PULSE_DURATION_MS = 1400;

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together and reads as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation('common');
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}
