import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="onInverse" />
      <Text
        variant="captionStrong"
        color="onInverse"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {t('offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1 },
}));
