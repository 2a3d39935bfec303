import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';

import { Button, type ButtonProps } from './Button';

/** Buttons of equal width, side by side. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button key={index} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
