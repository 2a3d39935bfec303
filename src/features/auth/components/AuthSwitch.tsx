import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { spacing } from '@/design-system';

interface AuthSwitchProps {
  prompt: string;
  actionLabel: string;
  onPress: () => void;
}

/** The line that leads from Sign in to Sign up, or back. */
export function AuthSwitch({ prompt, actionLabel, onPress }: AuthSwitchProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text color="textSecondary">{prompt}</Text>
      <Button variant="link" label={actionLabel} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
  },
});
