import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
