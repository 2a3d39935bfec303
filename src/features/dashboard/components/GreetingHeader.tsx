import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import { Logo, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { getHourOfDay } from '@/utils/dates';

import { getDayPart } from '../figures';

export function GreetingHeader({ businessName }: { businessName: string }): ReactElement {
  const { t } = useTranslation('dashboard');
  const [hour, setHour] = useState(() => getHourOfDay(Date.now()));

  useFocusEffect(
    useCallback(() => {
      const updateHour = (): void => setHour(getHourOfDay(Date.now()));
      updateHour();
      const subscription = AppState.addEventListener('change', updateHour);
      return () => subscription.remove();
    }, []),
  );

  return (
    <View style={styles.header}>
      <Logo size={36} />
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {t(`greeting.${getDayPart(hour)}`)}
        </Text>
        <Text role="heading" variant="subtitle" numberOfLines={1}>
          {businessName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
