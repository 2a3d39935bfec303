import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { brandColors } from '@/design-system';

/** Text on it uses the colours `onGradient` and `onGradientSecondary`. */
export function BrandGradient(viewProps: ViewProps): ReactElement {
  return (
    <LinearGradient
      colors={[brandColors.gradientStart, brandColors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...viewProps}
    />
  );
}
