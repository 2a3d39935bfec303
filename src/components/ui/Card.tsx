import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii } from '@/design-system';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'tinted';
  /** False lets the content, such as a map, reach the edges. */
  padded?: boolean;
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  padded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles[variant], padded ? styles.padded : styles.clipped, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outlined: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { borderRadius: radii.card, backgroundColor: colors.surfaceTinted },
  padded: { padding: 14 },
  clipped: { overflow: 'hidden' },
}));
