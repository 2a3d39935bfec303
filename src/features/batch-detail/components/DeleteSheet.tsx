import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { api, toApiError, useDeleteBatchMutation } from '@/store/api';
import { removeCachedBatch } from '@/store/api/batchCache';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftActions, selectDraftByBatchId } from '@/store/slices/drafts';

interface DeleteSheetProps {
  visible: boolean;
  batchId: string;
  onClose: () => void;
}

export function DeleteSheet({ visible, batchId, onClose }: DeleteSheetProps): ReactElement {
  const { t } = useTranslation('batches');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack();
  const { showToast } = useToast();
  const draftId = useAppSelector((state) => selectDraftByBatchId(state, batchId)?.id);
  const [deleteBatch, deletion] = useDeleteBatchMutation();

  function closeSheet(): void {
    deletion.reset();
    onClose();
  }

  async function deleteDraft(): Promise<void> {
    const { error } = await deleteBatch({ id: batchId });
    const errorCode = error && toApiError(error).code;
    if (errorCode === 'batch_changed') {
      closeSheet();
      dispatch(api.util.invalidateTags([{ type: 'Batch', id: batchId }]));
      showToast({ message: t('changedOnAnotherPhone') });
    } else if (!errorCode || errorCode === 'not_found') {
      closeSheet();
      goBack();
      if (draftId) dispatch(draftActions.deleteDraft({ draftId }));
      dispatch(removeCachedBatch(batchId));
      showToast({ message: t('delete.done') });
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      tone="danger"
      icon="trash"
      title={t('delete.title')}
      message={t('delete.message')}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.keep')}
      loading={deletion.isLoading}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => void deleteDraft()}
      onCancel={closeSheet}
    />
  );
}
