import { canTransitionBatch } from '@domain/statuses';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { UnavailableView, useBatch, useBatchStops } from '@/features/batch-detail';
import { useIsApproved } from '@/hooks/useIsApproved';

import { HeroListSkeleton } from '../components/HeroListSkeleton';
import { HeroPicker } from '../components/HeroPicker';

export function HeroPickerScreen(): ReactElement {
  const { t } = useTranslation(['heroes', 'errors']);
  const { batchId, submitted } = useLocalSearchParams<{ batchId: string; submitted?: string }>();
  const isApproved = useIsApproved();
  const batchResource = useBatch(batchId);
  const stopList = useBatchStops(batchId, batchResource);
  const batch = batchResource.data;

  // Goes back to Batch Detail if it opened this screen, and replaces this screen otherwise.
  const openBatch = (): void => router.dismissTo(`/batches/${batchId}`);

  function renderContent(): ReactElement {
    if (!batch) return <UnavailableView resource={batchResource} skeleton={<HeroListSkeleton />} />;
    if (!isApproved || !canTransitionBatch(batch.status, 'assigned')) {
      return (
        <EmptyView
          icon="lock-closed-outline"
          title={t(isApproved ? 'empty.closedTitle' : 'empty.notApprovedTitle')}
          message={t(isApproved ? 'empty.closedMessage' : 'errors:vendor_not_approved')}
          action={{ label: t('empty.viewBatch'), onPress: openBatch }}
        />
      );
    }
    return (
      <HeroPicker
        batch={batch}
        stops={stopList.data?.items}
        areStopsLoading={!stopList.data && !stopList.error}
        isJustSubmitted={submitted === '1'}
        onFinish={openBatch}
      />
    );
  }

  return (
    <Screen shrinksForKeyboard testID="hero-picker">
      <Header title={t('title')} />
      {renderContent()}
    </Screen>
  );
}
