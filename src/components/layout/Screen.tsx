import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/design-system';

import { OfflineBanner } from './OfflineBanner';
import { ScreenContext } from './screenContext';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  children: ReactNode;
  /** The tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
  /** For a list or a full-height input under the keyboard. A form uses `FormScrollView` instead. */
  shrinksForKeyboard?: boolean;
  /** Colours the status bar area to continue a `BrandGradient` at the top of the screen. */
  hasBrandHeader?: boolean;
  /** Extra space under toasts, for a floating button. */
  toastOffset?: number;
  testID?: string;
}

/** The frame of a route: safe areas, status bar, offline banner and toasts. */
export function Screen({
  children,
  hasTabBar = false,
  shrinksForKeyboard = false,
  hasBrandHeader = false,
  toastOffset = 0,
  testID,
}: ScreenProps): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const layout = useMemo(
    () => ({ bottomInset, actionBarHeight, setActionBarHeight, shrinksForKeyboard }),
    [bottomInset, actionBarHeight, shrinksForKeyboard],
  );

  return (
    <ScreenContext value={layout}>
      <View
        testID={testID}
        style={[
          styles.screen,
          { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottomInset },
        ]}
      >
        <View style={[{ height: insets.top }, hasBrandHeader && styles.brandStatusBar]} />
        {isFocused && (
          <>
            <StatusBar style={hasBrandHeader || colorScheme === 'dark' ? 'light' : 'dark'} />
            <OfflineBanner />
          </>
        )}
        {shrinksForKeyboard ? (
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            {children}
          </KeyboardAvoidingView>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
        {isFocused && (
          <ToastOutlet bottomInset={bottomInset} offset={actionBarHeight + toastOffset} />
        )}
      </View>
    </ScreenContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  brandStatusBar: { backgroundColor: colors.gradientStart },
  content: { flex: 1 },
}));
