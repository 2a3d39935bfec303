import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '@/design-system';

import { useModalPresentation } from './modalPresentation';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

interface ModalSheetProps {
  visible: boolean;
  /** Called by the backdrop, the back button and a downward drag. */
  onClose: () => void;
  title?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a virtualized list, which scrolls itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

export function ModalSheet(props: ModalSheetProps): ReactElement {
  const isPresented = useModalPresentation(props.visible);

  // Runs before the content mounts, so an input with `autoFocus` in the sheet keeps its focus.
  useLayoutEffect(() => {
    if (props.visible) Keyboard.dismiss();
  }, [props.visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isPresented}
      onRequestClose={props.onClose}
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({
  onClose,
  title,
  footer,
  scrollable = true,
  children,
}: ModalSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.backdrop}
    >
      <Pressable
        role="button"
        aria-label={t('dismiss')}
        style={[styles.dismissArea, { minHeight: insets.top + sizes.touchTarget }]}
        onPress={onClose}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header} {...dragHandlers}>
          <View style={styles.handle} />
          {title ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : null}
        </View>
        {scrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingVertical: 10 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  footer: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.lg },
}));
