import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { Icon, Text, Touchable } from '@/components/ui';
import { APPEARANCES, createThemedStyles, radii, spacing } from '@/design-system';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAppearance, setAppearance } from '@/store/slices/preferencesSlice';

import { SettingsPage } from '../components/SettingsPage';
import { ThemePreview } from '../components/ThemePreview';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(selectAppearance);

  return (
    <Screen>
      <Header title={t('appearance.title')} />
      <SettingsPage>
        <View role="radiogroup" style={styles.options}>
          {APPEARANCES.map((appearance) => {
            const isSelected = appearance === selectedAppearance;
            return (
              <Touchable
                key={appearance}
                role="radio"
                aria-checked={isSelected}
                style={styles.option}
                onPress={() => dispatch(setAppearance(appearance))}
              >
                <View style={[styles.preview, isSelected && styles.selectedPreview]}>
                  <ThemePreview appearance={appearance} />
                </View>
                <Text variant="bodyStrong">{t(`appearance.${appearance}`)}</Text>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              </Touchable>
            );
          })}
        </View>
        <Text color="textSecondary">{t('appearance.hint')}</Text>
      </SettingsPage>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  preview: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedPreview: { borderColor: colors.primary },
}));
