import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyView } from './EmptyView';
import type { IconName } from './Icon';

interface ErrorViewProps {
  icon?: IconName;
  title?: string;
  message: string;
  onRetry: () => void;
  retrying?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ErrorView({
  icon = 'cloud-offline-outline',
  title,
  message,
  onRetry,
  retrying,
  style,
}: ErrorViewProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyView
      icon={icon}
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
