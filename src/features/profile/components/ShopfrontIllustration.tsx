import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design-system';

const STRIPE_WIDTH = 24;
const STRIPE_OFFSETS = [20, 44, 68, 92, 116];

export function ShopfrontIllustration(): ReactElement {
  const { colors } = useTheme();
  const outline = { stroke: colors.primary, strokeWidth: 2.5 };
  return (
    <Svg aria-hidden width={160} height={116} viewBox="0 0 160 116">
      <Rect x={28} y={30} width={104} height={80} fill={colors.background} {...outline} />
      <Rect x={52} y={4} width={56} height={16} rx={5} fill={colors.primary} />
      {STRIPE_OFFSETS.map((x, index) => (
        <Path
          key={x}
          d={`M${x} 24h${STRIPE_WIDTH}v18a12 12 0 0 1-${STRIPE_WIDTH} 0z`}
          fill={index % 2 === 0 ? colors.accent : colors.primary}
        />
      ))}
      <Rect x={40} y={66} width={42} height={28} rx={4} fill={colors.surfaceTinted} {...outline} />
      <Rect x={94} y={66} width={26} height={44} rx={3} fill={colors.primary} />
      <Circle cx={100} cy={90} r={2} fill={colors.onPrimary} />
      <Path d="M10 110h140" strokeLinecap="round" {...outline} />
    </Svg>
  );
}
