import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/design-system';

/** Returns themed `RefreshControl` props. The spinner shows for a pull, not for other refetches. */
export function usePullToRefresh(refresh: () => PromiseLike<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    colors: [colors.primary],
    tintColor: colors.primary,
    progressBackgroundColor: colors.surface,
    onRefresh: () => void runRefresh(),
  };
}
