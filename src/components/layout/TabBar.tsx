import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/design-system';

interface Tab {
  labelKey: 'dashboard' | 'batches' | 'profile';
  icon: IconName;
  activeIcon: IconName;
}

const TABS_BY_ROUTE_NAME: Record<string, Tab> = {
  index: { labelKey: 'dashboard', icon: 'home-outline', activeIcon: 'home' },
  batches: { labelKey: 'batches', icon: 'layers-outline', activeIcon: 'layers' },
  profile: { labelKey: 'profile', icon: 'storefront-outline', activeIcon: 'storefront' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS_BY_ROUTE_NAME[route.name];
        if (!tab) return null;
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isActive) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={selectTab}
          >
            <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} />
            <Text
              variant="caption"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`tabs.${tab.labelKey}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.header,
    paddingVertical: spacing.sm,
  },
}));
