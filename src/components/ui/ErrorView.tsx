import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title?: string;
  message: string;
  onRetry: () => void;
  retrying?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ErrorView({
  title,
  message,
  onRetry,
  retrying,
  style,
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyView
      icon="cloud-offline-outline"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={message}
      style={style}
      action={{
        label: t('retry'),
        icon: 'refresh',
        variant: 'secondary',
        loading: retrying,
        onPress: () => onRetry(),
      }}
    />
  );
}
