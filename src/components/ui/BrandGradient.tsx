import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { brandColors } from '@/design-system';

/** Text on it uses the colours `onGradient` and `onGradientSecondary`. */
export function BrandGradient(gradientProps: Omit<LinearGradientProps, 'colors'>): ReactElement {
  return (
    <LinearGradient
      colors={[brandColors.gradientStart, brandColors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...gradientProps}
    />
  );
}
