import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { api, type Batch } from '@/store/api';
import { formatAmount } from '@/utils/format';

import { replaceWithHeroPicker } from '../draftRoutes';

function SubmittedView({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('editor');
  return (
    <EmptyView
      icon="checkmark-circle"
      tone="success"
      title={t('gone.submittedTitle')}
      message={t('gone.submittedMessage', {
        reference: batch.reference,
        amount: formatAmount(batch.totalCost),
      })}
      action={
        batch.status === 'submitted'
          ? { label: t('gone.chooseHero'), onPress: () => replaceWithHeroPicker(batch.id) }
          : { label: t('gone.showBatch'), onPress: () => router.replace(`/batches/${batch.id}`) }
      }
    />
  );
}

/** The screen for a draft that was submitted or deleted. `batchId` is known if it was open then. */
export function DraftGoneView({ batchId }: { batchId: string | undefined }): ReactElement {
  const { t } = useTranslation('editor');
  const { currentData: batch } = api.endpoints.getBatch.useQueryState(
    batchId ? { id: batchId } : skipToken,
  );

  return (
    <Screen>
      <Header title={t('gone.header')} />
      {batch?.submittedAt && batch.status !== 'cancelled' ? (
        <SubmittedView batch={batch} />
      ) : (
        <EmptyView
          icon="document-outline"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.showBatches'), onPress: () => router.dismissTo('/batches') }}
        />
      )}
    </Screen>
  );
}
