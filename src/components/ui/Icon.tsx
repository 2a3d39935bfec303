import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { resolveColor, useTheme, type ColorName } from '@/design-system';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(theme, color)} />;
}
