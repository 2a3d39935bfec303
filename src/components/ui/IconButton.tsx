import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  createThemedStyles,
  radii,
  resolveColor,
  shadows,
  sizes,
  useTheme,
  type ColorName,
} from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'primary' | 'tinted' | 'floating';
  color?: ColorName;
  iconSize?: number;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'textPrimary',
  iconSize = 22,
  loading = false,
  disabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={Boolean(disabled) || loading}
      style={[styles.plain, styles[variant], style]}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />
      ) : (
        <Icon name={icon} size={iconSize} color={disabled ? 'textDisabled' : color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.surfaceTinted },
  floating: {
    width: sizes.input,
    height: sizes.input,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
