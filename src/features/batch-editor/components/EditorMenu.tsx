import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, ConfirmSheet, IconButton } from '@/components/ui';
import { spacing } from '@/design-system';
import type { Draft } from '@/store/slices/drafts';

import { openMoveStops, openSplit } from '../draftRoutes';
import type { DraftLock } from '../hooks/useDraftLock';
import { MIN_GROUP_COUNT } from '../splitPlan';

interface EditorMenuProps {
  draft: Draft;
  lock: DraftLock | null;
  disabled: boolean;
  onDelete: () => void;
}

export function EditorMenu({ draft, lock, disabled, onDelete }: EditorMenuProps): ReactElement {
  const { t } = useTranslation('editor');
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const lockReason = lock ? t(`lock.${lock}`) : undefined;
  const stopCountReason =
    draft.stops.length < MIN_GROUP_COUNT ? t('menu.needsTwoStops') : undefined;
  const divisionBlocker = lockReason ?? stopCountReason;
  const deletionBlocker = lock === 'submitPending' ? lockReason : undefined;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu.open')}
        disabled={disabled}
        style={styles.button}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={draft.reference ?? t('gone.header')}
        onClose={closeSheet}
        actions={[
          {
            label: t('split.title'),
            description: divisionBlocker ?? t('menu.splitHint'),
            icon: 'git-branch-outline',
            disabled: divisionBlocker !== undefined,
            onPress: () => openSplit(draft.id),
          },
          {
            label: t('move.menuLabel'),
            description: divisionBlocker ?? t('move.menuHint'),
            icon: 'checkbox-outline',
            disabled: divisionBlocker !== undefined,
            onPress: () => openMoveStops(draft.id),
          },
          {
            label: t('menu.delete'),
            description: deletionBlocker,
            icon: 'trash-outline',
            destructive: true,
            disabled: deletionBlocker !== undefined,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        icon="trash"
        tone="danger"
        title={t('deleteDraft.title')}
        message={t('deleteDraft.message')}
        confirmLabel={t('deleteDraft.confirm')}
        cancelLabel={t('deleteDraft.keep')}
        onCancel={closeSheet}
        onConfirm={() => {
          closeSheet();
          onDelete();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
