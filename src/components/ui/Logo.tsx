import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/design-system';

export function Logo({ size = 44 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={brandColors.accent} />
      <Path
        d="M32 14H20a5 5 0 0 0 0 10h8a5 5 0 0 1 0 10H16"
        fill="none"
        stroke={brandColors.onAccent}
        strokeWidth={4}
      />
      <Circle cx={33} cy={14} r={4.2} fill={brandColors.onAccent} />
      <Circle cx={15} cy={34} r={4.2} fill={brandColors.onAccent} />
    </Svg>
  );
}
