import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { sizes, spacing } from '@/design-system';

export function SettingsPage(scrollViewProps: ScrollViewProps): ReactElement {
  return <ScrollView contentContainerStyle={styles.content} {...scrollViewProps} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: sizes.screenPadding, paddingTop: spacing.xs },
});
