import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design-system';

export function RouteIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={168} height={100} viewBox="0 0 168 100">
      <Ellipse cx={84} cy={52} rx={84} ry={48} fill={colors.surfaceTinted} />
      <Path
        d="M50 73c12-5 14-28 37-27 18 1 20 10 31 7 9-2 14-8 16-16"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="1 6"
      />
      <Rect x={22} y={62} width={22} height={22} rx={7} fill={colors.accent} />
      <Circle
        cx={88}
        cy={46}
        r={8}
        fill={colors.background}
        stroke={colors.primary}
        strokeWidth={3}
      />
      <Path d="M134 38c-5-8-13-15-13-23a13 13 0 0 1 26 0c0 8-8 15-13 23z" fill={colors.primary} />
      <Circle cx={134} cy={15} r={4.5} fill={colors.background} />
    </Svg>
  );
}
