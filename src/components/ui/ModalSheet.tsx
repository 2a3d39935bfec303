import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MAX_FONT_SCALE, radii, sizes, spacing } from '@/design-system';

import { CompactFontScale, FontScaleLimitContext } from './CompactFontScale';
import { useModalPresentation } from './modalPresentation';
import { Text } from './Text';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';
import { useSheetMotion } from './useSheetMotion';

interface ModalSheetProps {
  visible: boolean;
  /** Called by the backdrop, the back button and a downward drag. */
  onClose: () => void;
  title?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function ModalSheet(props: ModalSheetProps): ReactElement {
  const isPresented = useModalPresentation(props.visible);

  useEffect(() => {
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
      {/* A sheet that an action bar renders must not inherit the bar's limit. */}
      <FontScaleLimitContext value={MAX_FONT_SCALE}>
        <SheetContent {...props} />
      </FontScaleLimitContext>
    </Modal>
  );
}

function SheetContent({ onClose, title, footer, children }: ModalSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();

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

        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
        >
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <View style={styles.footer}>
            <CompactFontScale>{footer}</CompactFontScale>
          </View>
        ) : null}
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
