import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ErrorView } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { toApiError } from '@/store/api';

import type { Resource } from '../resource';

interface UnavailableViewProps {
  resource: Resource<unknown>;
  skeleton: ReactElement;
}

/** A malformed id in a link is a 400. */
const MISSING_CODES = ['not_found', 'validation_failed'];

/** Stands in for a resource that has no data: loading, deleted, offline or failed. */
export function UnavailableView({ resource, skeleton }: UnavailableViewProps): ReactElement {
  const { t } = useTranslation('batches');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { error, isFetching, refetch } = resource;

  if (!error) return skeleton;
  if (MISSING_CODES.includes(toApiError(error).code)) {
    return (
      <EmptyView
        icon="file-tray-outline"
        title={t('unavailable.missingTitle')}
        message={t('unavailable.missingMessage')}
        action={{
          label: t('unavailable.missingAction'),
          onPress: () => router.dismissTo('/batches'),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title={t('unavailable.offlineTitle')}
        message={t('unavailable.offlineMessage')}
      />
    );
  }
  return (
    <ErrorView
      message={getErrorMessage(error)}
      retrying={isFetching}
      onRetry={() => void refetch()}
    />
  );
}
