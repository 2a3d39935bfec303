import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/design-system';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A link button or a count at the right. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailing, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
