import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { spacing } from '@/design-system';

interface StopMarkProps {
  tone: 'danger' | 'warning';
  label: string;
}

/** A line under a stop or the pickup that flags its pin or its details. */
export function StopMark({ tone, label }: StopMarkProps): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon name={tone === 'danger' ? 'alert-circle' : 'locate-outline'} size={14} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
