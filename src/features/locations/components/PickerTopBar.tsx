import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { sizes, spacing } from '@/design-system';

import { useOutlineStyles } from './useOutlineStyles';

interface PickerTopBarProps extends Pick<ViewProps, 'onLayout'> {
  onBack: () => void;
  /** Beside the back button. */
  children?: ReactNode;
}

export function PickerTopBar({ onBack, onLayout, children }: PickerTopBarProps): ReactElement {
  const { t } = useTranslation('common');
  const { outline } = useOutlineStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]} onLayout={onLayout}>
      <OfflineBanner />
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="floating"
          label={t('back')}
          style={outline}
          onPress={onBack}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.md,
  },
});
