import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { CompactFontScale, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { CurrentToastContext } from '@/providers/ToastProvider';

interface ToastOutletProps {
  bottomInset: number;
  /** The height of the controls that the toast must not cover. */
  offset: number;
}

export function ToastOutlet({ bottomInset, offset }: ToastOutletProps): ReactElement | null {
  const styles = useStyles();
  const toast = use(CurrentToastContext);
  const { hideToast } = useToast();
  if (!toast) return null;

  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.container, { bottom: bottomInset + offset + spacing.md }]}
    >
      <View testID="toast" role="status" style={styles.toast}>
        <CompactFontScale>
          <Text color="onInverse" weight="medium" style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="bodyStrong" color="primaryOnInverse">
                {action.label}
              </Text>
            </Touchable>
          )}
        </CompactFontScale>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: sizes.screenPadding, right: sizes.screenPadding },
  toast: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
