import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { Resource } from '../hooks/useBatch';

interface RefreshErrorNoticeProps {
  resources: readonly Resource<unknown>[];
}

/** Marks saved data whose refresh failed. Offline, the banner already says so. */
export function RefreshErrorNotice({ resources }: RefreshErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation(['batches', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const failures = resources.filter(({ data, error, isFetching }) => data && error && !isFetching);
  if (!isOnline || !failures[0]) return null;

  return (
    <Notice
      tone="warning"
      title={t('refreshFailed')}
      message={getErrorMessage(failures[0].error)}
      action={{
        label: t('common:retry'),
        onPress: () => failures.forEach(({ refetch }) => void refetch()),
      }}
    />
  );
}
