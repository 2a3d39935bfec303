import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui';

import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('common');
  const router = useRouter();
  return (
    <Screen>
      <EmptyView
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
