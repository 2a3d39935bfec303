import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout';
import { ButtonRow, FieldError } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { calculateTotalCost, type Draft } from '@/store/slices/drafts';

import type { DraftLock } from '../hooks/useDraftLock';
import type { SubmitFlow } from '../hooks/useSubmitFlow';
import { SubmitSheet } from './SubmitSheet';
import { TotalsSummary } from './TotalsSummary';

interface SubmitBarProps {
  draft: Draft;
  area: ServiceArea;
  lock: DraftLock | null;
  flow: SubmitFlow;
  /** True while another operation on the draft is running. */
  isBusy: boolean;
  onSaveDraft: () => void;
}

export function SubmitBar({
  draft,
  area,
  lock,
  flow,
  isBusy,
  onSaveDraft,
}: SubmitBarProps): ReactElement {
  const { t } = useTranslation('editor');
  const isOnline = useIsOnline();
  const { tariff } = area;
  const totalCost = useMemo(() => tariff && calculateTotalCost(draft, tariff), [draft, tariff]);

  function getBlocker(): string | undefined {
    if (lock) return t(`submit.disabled.${lock}`);
    if (!isOnline) return t('submit.disabled.offline');
    return totalCost === undefined ? t('submit.disabled.pricesUnknown') : undefined;
  }
  const blocker = flow.isSubmitting ? undefined : getBlocker();

  return (
    <ActionBar hint={blocker}>
      <TotalsSummary draft={draft} area={area} totalCost={totalCost} />
      {flow.error && !blocker ? <FieldError message={flow.error} /> : null}
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            label: t('saveDraft'),
            disabled: lock !== null || isBusy || flow.isSubmitting,
            onPress: onSaveDraft,
          },
          {
            label: t('submit.action'),
            disabled: blocker !== undefined || isBusy,
            loading: flow.isSubmitting,
            onPress: () => totalCost !== undefined && flow.requestSubmit(totalCost),
          },
        ]}
      />
      <SubmitSheet draft={draft} flow={flow} blocker={blocker} />
    </ActionBar>
  );
}
