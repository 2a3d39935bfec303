import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable aria-selected={selected} style={styles.touchTarget} onPress={onPress}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolls sideways and includes the screen padding, so its parent needs none. */
export function ChipRow({ children, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding },
}));
