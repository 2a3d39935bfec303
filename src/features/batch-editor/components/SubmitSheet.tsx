import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ConfirmSheet, ListItem, Metric } from '@/components/ui';
import { spacing } from '@/design-system';
import { useAppSelector } from '@/store/hooks';
import {
  NEW_STOP_FORM_KEY,
  selectEditedStopIds,
  selectStopForms,
  type Draft,
} from '@/store/slices/drafts';
import { createCountOptions, formatAmount } from '@/utils/format';

import type { SubmitFlow } from '../hooks/useSubmitFlow';

function UnfinishedWorkSummary({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('editor');
  const stopForms = useAppSelector((state) => selectStopForms(state, draft.id));
  const editedStopCount = useAppSelector((state) => selectEditedStopIds(state, draft.id).length);

  return (
    <Card variant="tinted" padded={false} style={styles.workList}>
      {draft.importRows.length > 0 && (
        <ListItem
          icon="clipboard-outline"
          title={t('submit.unfinished.importRows', createCountOptions(draft.importRows.length))}
        />
      )}
      {NEW_STOP_FORM_KEY in stopForms && (
        <ListItem icon="create-outline" title={t('submit.unfinished.newStop')} />
      )}
      {editedStopCount > 0 && (
        <ListItem
          icon="trash-outline"
          title={t('submit.unfinished.editedStops', createCountOptions(editedStopCount))}
        />
      )}
    </Card>
  );
}

interface SubmitSheetProps {
  draft: Draft;
  flow: SubmitFlow;
  /** Why Submit is disabled, which can change while the sheet is open. */
  blocker: string | undefined;
}

/** Asks before a submit that leaves work behind, or that costs another total than was shown. */
export function SubmitSheet({ draft, flow, blocker }: SubmitSheetProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const { confirmation } = flow;
  if (!confirmation) return null;

  const amount = formatAmount(confirmation.totalCost);
  const sharedProps = {
    visible: true,
    confirmLabel: t('submit.actionWithTotal', { amount }),
    confirmDisabled: blocker !== undefined,
    error: blocker,
    onConfirm: flow.confirmSubmit,
    onCancel: flow.cancelSubmit,
  };

  return confirmation.kind === 'priceChanged' ? (
    <ConfirmSheet
      {...sharedProps}
      icon="pricetag"
      title={t('submit.priceChanged.title')}
      message={t('submit.priceChanged.message')}
      cancelLabel={t('submit.keepDraft')}
    >
      <Card variant="tinted" style={styles.prices}>
        <Metric
          strikethrough
          label={t('submit.priceChanged.before')}
          value={formatAmount(confirmation.previousTotalCost)}
          style={styles.price}
        />
        <Metric label={t('submit.priceChanged.now')} value={amount} style={styles.price} />
      </Card>
    </ConfirmSheet>
  ) : (
    <ConfirmSheet
      {...sharedProps}
      icon="create"
      title={t('submit.unfinished.title')}
      message={t('submit.unfinished.message', {
        stops: t('stopCount', createCountOptions(draft.stops.length)),
      })}
      cancelLabel={t('submit.unfinished.cancel')}
    >
      <UnfinishedWorkSummary draft={draft} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  workList: { paddingHorizontal: 14, paddingVertical: spacing.xs },
  prices: { flexDirection: 'row', gap: spacing.md },
  price: { flex: 1 },
});
