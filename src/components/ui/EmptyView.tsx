import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RouteIllustration } from './RouteIllustration';
import { Text } from './Text';

interface EmptyViewProps {
  title: string;
  message?: string;
  /** Replaces the route illustration, for example when a filter matches nothing. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyView({
  title,
  message,
  icon,
  tone = 'neutral',
  action,
  style,
}: EmptyViewProps): ReactElement {
  return (
    // With large text on a small phone, the action would otherwise be out of reach.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, style]}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={72} /> : <RouteIllustration />}
      <View style={styles.text}>
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { gap: spacing.xs, maxWidth: 290 },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
