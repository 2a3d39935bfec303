import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
  warning: 'warning',
  neutral: 'information-circle-outline',
};

export function Notice({ tone, title, message, icon, action, style }: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View style={[styles.container, { backgroundColor: tones[tone].background }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text variant="bodyStrong" color={tone === 'neutral' ? 'textPrimary' : tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text>{message}</Text> : null}
        </View>
        {action && (
          <Button
            variant="link"
            label={action.label}
            style={styles.action}
            onPress={action.onPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.card },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.md, marginTop: -spacing.xs },
});
