import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import type { RealtimeEvent } from '@/store/api';

import { useApprovalToast } from '../hooks/useApprovalToast';
import { usePushMessages } from '../hooks/usePushMessages';
import { useRealtimeEvents } from '../hooks/useRealtimeEvents';

/** Runs the live connection, and shows the messages that open their batch. */
export function LiveUpdates(): null {
  const { t } = useTranslation(['live', 'batches']);
  const { showToast } = useToast();
  const pathname = usePathname();

  function showMessage(message: string, batchId: string | null): void {
    const path = `/batches/${encodeURIComponent(batchId ?? '')}`;
    const action = { label: t('openBatch'), onPress: () => router.navigate(path) };
    showToast(batchId && pathname !== path ? { message, action } : { message });
  }

  function announceEvent(event: RealtimeEvent): void {
    if (event.type === 'stop.updated' && event.failureReason) {
      const reason = t(`batches:failureReason.${event.failureReason}`);
      showMessage(t('stopFailed', { recipientName: event.recipientName, reason }), event.batchId);
    }
    if (event.type === 'batch.updated' && event.status === 'completed') {
      const { reference, deliveredCount, failedCount } = event;
      const key = failedCount > 0 ? 'batchCompletedWithFailures' : 'batchCompleted';
      showMessage(t(key, { reference, deliveredCount, failedCount }), event.batchId);
    }
  }

  useApprovalToast();
  useRealtimeEvents(announceEvent);
  usePushMessages(({ title, body, batchId }) =>
    showMessage(t('pushMessage', { title, body }), batchId),
  );
  return null;
}
