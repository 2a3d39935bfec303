import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout';
import { ActionSheet, ButtonRow, type IconName } from '@/components/ui';
import { useIsApproved } from '@/hooks/useIsApproved';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Batch, StopList } from '@/store/api';

import { getBatchActions, getDisabledReason, type BatchAction } from '../batchActions';
import { useCopyBatch } from '../hooks/useCopyBatch';
import { useEditDraft } from '../hooks/useEditDraft';
import { CancelSheet } from './CancelSheet';
import { CopySheet } from './CopySheet';
import { DeleteSheet } from './DeleteSheet';

const ACTION_ICONS: Record<BatchAction, IconName> = {
  assign: 'person-add-outline',
  reassign: 'swap-horizontal-outline',
  edit: 'create-outline',
  delete: 'trash-outline',
  cancel: 'close-circle-outline',
  cancelAndCopy: 'copy-outline',
  repeat: 'repeat-outline',
  retryFailed: 'refresh-outline',
};

interface BatchControlsProps {
  batch: Batch;
  stopList: StopList | undefined;
  isMenuOpen: boolean;
  onCloseMenu: () => void;
}

/** The action bar, the menu, and the sheets that they open. */
export function BatchControls(props: BatchControlsProps): ReactElement {
  const { batch, stopList, isMenuOpen, onCloseMenu } = props;
  const { t } = useTranslation('batches');
  const [openSheet, setOpenSheet] = useState<BatchAction | null>(null);
  const copyBatch = useCopyBatch(batch);
  const { editDraft, isOpening } = useEditDraft(batch);
  const stops = stopList?.items ?? [];
  const failedStops = stops.filter(({ status }) => status === 'failed');
  const conditions = {
    isOnline: useIsOnline(),
    isApproved: useIsApproved(),
    // An older list may lack a failure, or be that of an earlier edit of the draft.
    hasStops: stopList !== undefined && stopList.batchVersion >= batch.version,
  };
  const { bar, menu } = getBatchActions(batch);

  function getDisabledText(action: BatchAction): string | undefined {
    const reason = getDisabledReason(action, conditions);
    return reason ? t(`disabledReason.${reason}`) : undefined;
  }

  function runAction(action: BatchAction): void {
    if (action === 'assign' || action === 'reassign')
      router.navigate(`/batches/${batch.id}/heroes`);
    else if (action === 'edit') void editDraft();
    else setOpenSheet(action);
  }

  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      {bar.length > 0 && (
        <ActionBar hint={bar.map(getDisabledText).find(Boolean)}>
          <ButtonRow
            buttons={bar.map((action, index) => ({
              variant: index === bar.length - 1 ? 'primary' : 'secondary',
              label: t(`actions.${action}`),
              disabled: getDisabledText(action) !== undefined,
              loading: action === 'edit' && isOpening,
              onPress: () => runAction(action),
            }))}
          />
        </ActionBar>
      )}
      <ActionSheet
        visible={isMenuOpen}
        title={batch.reference}
        actions={menu.map((action) => ({
          label: t(`actions.${action}`),
          description: getDisabledText(action) ?? t(`actionDescriptions.${action}`),
          icon: ACTION_ICONS[action],
          destructive: action === 'cancel' || action === 'delete',
          disabled: getDisabledText(action) !== undefined,
          onPress: () => runAction(action),
        }))}
        onClose={onCloseMenu}
      />
      <CancelSheet visible={openSheet === 'cancel'} batch={batch} onClose={closeSheet} />
      <CancelSheet
        visible={openSheet === 'cancelAndCopy'}
        batch={batch}
        openCopy={() => copyBatch(stops, true)}
        onClose={closeSheet}
      />
      <DeleteSheet visible={openSheet === 'delete'} batchId={batch.id} onClose={closeSheet} />
      <CopySheet
        visible={openSheet === 'repeat'}
        purpose="repeat"
        stops={stops}
        onCopy={copyBatch}
        onClose={closeSheet}
      />
      <CopySheet
        visible={openSheet === 'retryFailed'}
        purpose="retry"
        stops={failedStops}
        onCopy={copyBatch}
        onClose={closeSheet}
      />
    </>
  );
}
