import { use, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/design-system';

import { ScreenContext } from './screenContext';

/** Room for the rest of the focused field and its error. */
const DEFAULT_CLEARANCE = 56;

interface FormScrollViewProps extends ComponentProps<typeof KeyboardAwareScrollView> {
  /** The space kept visible below the caret. Raise it for suggestions or a button. */
  clearance?: number;
}

/** Scrolls the focused field clear of the keyboard and of the screen's `ActionBar`. */
export function FormScrollView({
  clearance = DEFAULT_CLEARANCE,
  contentContainerStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const { actionBarHeight } = use(ScreenContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={actionBarHeight + clearance}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.lg, padding: sizes.screenPadding, paddingTop: spacing.xs },
});
