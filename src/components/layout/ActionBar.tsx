import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { CompactFontScale, Text } from '@/components/ui';
import { createThemedStyles, shadows, sizes, spacing } from '@/design-system';

import { ScreenContext } from './screenContext';

interface ActionBarProps {
  children: ReactNode;
  /** A line above the content, such as the reason why an action is disabled. */
  hint?: string;
}

/** The last child of a `Screen`. It stays at the bottom, or above the keyboard. */
export function ActionBar({ children, hint }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const { bottomInset, setActionBarHeight, shrinksForKeyboard } = use(ScreenContext);

  useEffect(() => () => setActionBarHeight(0), [setActionBarHeight]);

  return (
    <KeyboardStickyView
      enabled={!shrinksForKeyboard}
      offset={{ opened: bottomInset }}
      // The bar's surface extends into the safe area that the screen pads.
      style={[styles.bar, { marginBottom: -bottomInset, paddingBottom: bottomInset }]}
    >
      <View
        style={styles.content}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <CompactFontScale>
          {hint ? (
            <Text variant="caption" color="textSecondary" align="center">
              {hint}
            </Text>
          ) : null}
          {children}
        </CompactFontScale>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
}));
