import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactFontScale, IconButton, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useGoBack } from '@/hooks/useGoBack';

interface HeaderProps {
  title: string;
  /** `root` has a larger title and no back button, for a tab. */
  variant?: 'stack' | 'root';
  /** Replaces the back button's navigation. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function Header({ title, variant = 'stack', onBack, trailing }: HeaderProps): ReactElement {
  const { t } = useTranslation('common');
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      {variant === 'stack' && (
        <IconButton
          icon="chevron-back"
          iconSize={24}
          label={t('back')}
          style={styles.backButton}
          onPress={() => (onBack ?? goBack)()}
        />
      )}
      <Text
        role="heading"
        variant={variant === 'root' ? 'headline' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing ? (
        <View style={styles.trailing}>
          <CompactFontScale>{trailing}</CompactFontScale>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: sizes.screenPadding,
  },
  backButton: { marginLeft: -spacing.md, marginRight: spacing.xxs },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm },
});
