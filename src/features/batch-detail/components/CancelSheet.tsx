import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import type { Batch } from '@/store/api';

import { useBatchWrite } from '../hooks/useBatchWrite';

interface CancelSheetProps {
  visible: boolean;
  batch: Batch;
  /** When set, the sheet offers "Cancel and edit a copy", and calls this after cancelling. */
  openCopy?: () => void;
  onClose: () => void;
}

export function CancelSheet(props: CancelSheetProps): ReactElement {
  const { visible, batch, openCopy, onClose } = props;
  const { t } = useTranslation('batches');
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const { sendWrite, isSending, errorMessage, clearError } = useBatchWrite(batch);
  const { reference, hero } = batch;

  function closeSheet(): void {
    clearError();
    onClose();
  }

  async function cancelBatch(): Promise<void> {
    const { status } = await sendWrite({ type: 'cancel' });
    if (status === 'failed') return;
    closeSheet();
    if (status !== 'applied') return;
    showToast({ message: t('cancel.done', { reference }) });
    openCopy?.();
  }

  const wording = openCopy ? 'cancelAndCopy' : 'cancel';
  const message =
    hero && !openCopy
      ? t('cancel.messageWithHero', { name: hero.fullName })
      : t(`${wording}.message`, { reference });

  return (
    <ConfirmSheet
      visible={visible}
      tone="danger"
      icon={openCopy ? 'copy' : 'close-circle'}
      title={t(`${wording}.title`, { reference })}
      message={message}
      confirmLabel={t(`${wording}.confirm`)}
      cancelLabel={t('cancel.keep')}
      confirmDisabled={!isOnline}
      loading={isSending}
      error={isOnline ? errorMessage : t('disabledReason.offline')}
      onConfirm={() => void cancelBatch()}
      onCancel={closeSheet}
    />
  );
}
