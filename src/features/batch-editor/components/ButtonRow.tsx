import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/design-system';

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons of equal width. */
export function ButtonRow({
  left,
  right,
}: {
  left: ButtonProps;
  right: ButtonProps;
}): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...left} style={styles.button} />
      <Button {...right} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
