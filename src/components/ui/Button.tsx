import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radii,
  resolveColor,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** A pill with a shadow, for use over a map or a list. */
  floating?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  tinted: 'primary',
  danger: 'background',
  link: 'primary',
};

/** A link has no padding, so that it aligns with text. This widens a short one to a full target. */
const LINK_HIT_SLOP = { left: spacing.md, right: spacing.md };

export function Button({
  label,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  icon,
  loading = false,
  floating = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const appearsDisabled = Boolean(disabled) && !loading;
  // A small button shares its row with text, which needs the width more.
  const isCompact = size === 'small' && variant !== 'link';
  const color = appearsDisabled ? 'textDisabled' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-busy={loading}
      hitSlop={variant === 'link' ? LINK_HIT_SLOP : undefined}
      disabled={Boolean(disabled) || loading}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        appearsDisabled && variant !== 'link' && styles.disabled,
        floating && styles.floating,
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={resolveColor(theme, color)} />}
      {!loading && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={color} />}
      <Text
        variant={size === 'large' ? 'subtitle' : 'bodyStrong'}
        color={color}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.sm },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.surfaceTinted },
  danger: { backgroundColor: tones.danger.foreground },
  link: { paddingHorizontal: 0, gap: spacing.xs },
  disabled: { backgroundColor: colors.surfaceDisabled, borderColor: colors.surfaceDisabled },
  floating: { borderRadius: radii.full, paddingHorizontal: 20, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
}));
