import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.container}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
