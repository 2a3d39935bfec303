import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui';
import { spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { createLocalError } from '@/store/api/apiError';
import { useAppSelector } from '@/store/hooks';
import { selectHasStorageError, type Draft } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import { findStopsWithProblem, getCurrentRejection, type DraftProblems } from '../draftProblems';
import { openSplit, openStopForm } from '../draftRoutes';
import type { DraftLock } from '../hooks/useDraftLock';

const LARGE_BATCH_STOP_COUNT = 50;

interface DraftNoticesProps {
  draft: Draft;
  area: ServiceArea;
  problems: DraftProblems;
  lock: DraftLock | null;
  /** True while a request or a lock forbids edits, which removes the actions that lead to one. */
  isReadOnly: boolean;
  onRefresh: () => void;
}

/** Everything about the draft that needs the vendor's attention, most urgent first. */
export function DraftNotices({
  draft,
  area,
  problems,
  lock,
  isReadOnly,
  onRefresh,
}: DraftNoticesProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const getErrorMessage = useErrorMessage();
  const hasStorageError = useAppSelector(selectHasStorageError);
  const rejection = getCurrentRejection(draft);
  const outsideStops = findStopsWithProblem(draft.stops, problems, 'outsideArea');
  const [firstOutsideStop] = outsideStops;
  const [firstRejectedStop] = findStopsWithProblem(draft.stops, problems, 'rejected');
  // The server's refusal adds nothing when the phone already shows its cause.
  const isRejectionExplained =
    lock !== null || firstOutsideStop || problems.pickup === 'outsideArea';

  function createFixAction(stop: { id: string; number: number }): {
    label: string;
    onPress: () => void;
  } {
    return {
      label: t('notices.fixStop', { number: stop.number }),
      onPress: () => openStopForm(draft.id, stop.id),
    };
  }

  const retryAction = { label: t('common:retry'), onPress: onRefresh };
  const rejectionAction = firstRejectedStop ? createFixAction(firstRejectedStop) : retryAction;
  const splitAction = { label: t('split.title'), onPress: () => openSplit(draft.id) };

  return (
    <>
      {hasStorageError && (
        <Notice
          tone="danger"
          title={t('notices.storageError.title')}
          message={t('notices.storageError.message')}
          style={styles.notice}
        />
      )}
      {lock === 'submitPending' && (
        <Notice
          tone="info"
          icon="time"
          title={t('notices.submitPending.title')}
          message={t('notices.submitPending.message')}
          action={{ label: t('notices.submitPending.action'), onPress: onRefresh }}
          style={styles.notice}
        />
      )}
      {lock === 'notApproved' && (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('notices.notApproved')}
          message={t('lock.notApproved')}
          style={styles.notice}
        />
      )}
      {area.error !== undefined && (
        <Notice
          tone="danger"
          title={t('notices.pricesUnavailable')}
          message={getErrorMessage(area.error)}
          action={{ ...retryAction, onPress: area.refetch }}
          style={styles.notice}
        />
      )}
      {rejection && !isRejectionExplained && (
        <Notice
          tone="danger"
          title={t('notices.rejected')}
          message={getErrorMessage(createLocalError(rejection.code))}
          action={isReadOnly ? undefined : rejectionAction}
          style={styles.notice}
        />
      )}
      {firstOutsideStop && (
        <Notice
          tone="danger"
          title={t('notices.outsideArea.title', createCountOptions(outsideStops.length))}
          message={t('notices.outsideArea.message')}
          action={isReadOnly ? undefined : createFixAction(firstOutsideStop)}
          style={styles.notice}
        />
      )}
      {draft.stops.length > LARGE_BATCH_STOP_COUNT && (
        <Notice
          tone="warning"
          title={t('notices.largeBatch.title', { limit: LARGE_BATCH_STOP_COUNT })}
          message={t('notices.largeBatch.message')}
          action={isReadOnly ? undefined : splitAction}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
