import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

import { useTheme } from '@/design-system';

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
