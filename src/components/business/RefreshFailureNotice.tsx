import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

interface RefreshFailureNoticeProps {
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Goes above saved data whose refetch failed. Offline, the screen's banner already says so. */
export function RefreshFailureNotice({
  onRetry,
  style,
}: RefreshFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return null;
  const action = { label: t('common:retry'), onPress: () => onRetry() };
  return <Notice tone="neutral" message={t('refreshFailed')} action={action} style={style} />;
}
