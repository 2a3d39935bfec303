import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListItemProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Secondary text at the right. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable item. Pass null for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
}

export function ListItem({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive = false,
  style,
  ...touchableProps
}: ListItemProps): ReactElement {
  const enabledColor = destructive ? 'danger' : 'textPrimary';
  const color = touchableProps.disabled ? 'textDisabled' : enabledColor;
  const isPressable = Boolean(touchableProps.onPress);

  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      {leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {trailing === undefined && isPressable && (
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      )}
    </>
  );

  return isPressable ? (
    <Touchable style={[styles.row, style]} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View testID={touchableProps.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: 10,
  },
  labels: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '58%' },
});
