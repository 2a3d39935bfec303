import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import type { Batch } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { createId } from '@/utils/createId';

import { sendBatchWrite, type BatchWrite, type WriteOutcome } from '../batchWrites';

interface BatchWriter {
  sendWrite: (write: BatchWrite) => Promise<WriteOutcome>;
  isSending: boolean;
  errorMessage: string | undefined;
  clearError: () => void;
}

/** Assigns or cancels `batch`, and tells the vendor about a conflict. */
export function useBatchWrite(batch: Batch): BatchWriter {
  const { t } = useTranslation('batches');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { showToast } = useToast();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const idempotencyKeys = useRef(new Map<string, string>());

  /** The server accepts a key again only with the same body. */
  function getIdempotencyKey(write: BatchWrite): string {
    const body = JSON.stringify([batch.id, batch.version, write]);
    const key = idempotencyKeys.current.get(body) ?? createId();
    idempotencyKeys.current.set(body, key);
    return key;
  }

  async function sendWrite(write: BatchWrite): Promise<WriteOutcome> {
    setIsSending(true);
    setErrorMessage(undefined);
    const outcome = await dispatch(sendBatchWrite(batch, write, getIdempotencyKey(write)));
    setIsSending(false);
    if (outcome.status === 'failed') setErrorMessage(getErrorMessage(outcome.error));
    if (outcome.status === 'changed') {
      const isDraft = batch.status === 'draft';
      showToast({ message: t(isDraft ? 'changedOnAnotherPhone' : 'changedByRider') });
    }
    return outcome;
  }

  return { sendWrite, isSending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
