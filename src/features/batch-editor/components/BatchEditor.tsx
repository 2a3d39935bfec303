import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { sizes, spacing } from '@/design-system';
import { useServiceArea } from '@/hooks/useServiceArea';
import type { Vendor } from '@/store/api';
import { isBlankDraft, type Draft } from '@/store/slices/drafts';

import { openImport, openStopForm } from '../draftRoutes';
import { useBestOrder } from '../hooks/useBestOrder';
import { useDraftLock } from '../hooks/useDraftLock';
import { useDraftProblems } from '../hooks/useDraftProblems';
import { useDraftRefresh } from '../hooks/useDraftRefresh';
import { useEditorExit } from '../hooks/useEditorExit';
import { useSubmitFlow } from '../hooks/useSubmitFlow';
import { ButtonRow } from './ButtonRow';
import { DraftGoneView } from './DraftGoneView';
import { DraftNotices } from './DraftNotices';
import { EditorMenu } from './EditorMenu';
import { NoteRow } from './NoteRow';
import { PickupRow } from './PickupRow';
import { RouteOverview } from './RouteOverview';
import { StopList } from './StopList';
import { SubmitBar } from './SubmitBar';
import { SyncIndicator } from './SyncIndicator';
import { UnfinishedWork } from './UnfinishedWork';

/** In a shorter window, measured at the normal text size, the note scrolls with the stops. */
const MIN_HEIGHT_FOR_FIXED_NOTE = 720;

interface BatchEditorProps {
  draft: Draft;
  /** True when `draft` is the last state of a draft that was since submitted or deleted. */
  isGone: boolean;
  vendor: Vendor;
}

export function BatchEditor({ draft, isGone, vendor }: BatchEditorProps): ReactElement {
  const { t } = useTranslation('editor');
  const { height, fontScale } = useWindowDimensions();
  const [isNew] = useState(() => isBlankDraft(draft));
  const area = useServiceArea(vendor.cityId);
  const problems = useDraftProblems(draft, area);
  const submitFlow = useSubmitFlow(draft, problems);
  const { isOptimizing, applyBestOrder } = useBestOrder(draft);
  const { isLeaving, saveAndLeave, deleteAndLeave } = useEditorExit(draft.id);
  const refresh = useDraftRefresh(draft.id);
  const draftLock = useDraftLock(draft);

  const isBusy = submitFlow.isSubmitting || isLeaving;
  if (isGone && !isBusy) return <DraftGoneView batchId={draft.batchId} />;

  // A running submit sets `pendingSubmit` too, but its spinner is explanation enough.
  const lock = submitFlow.isSubmitting ? null : draftLock;
  const isReadOnly = isBusy || lock !== null;
  const isNoteFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_NOTE;
  const noteRow = <NoteRow draftId={draft.id} note={draft.note} disabled={isReadOnly} />;
  const addButtonProps = { variant: 'tinted', size: 'small', disabled: isReadOnly } as const;

  const listHeader = (
    <View style={styles.listHeader}>
      <DraftNotices
        draft={draft}
        area={area}
        problems={problems}
        lock={lock}
        isReadOnly={isReadOnly}
        onRefresh={refresh.refresh}
      />
      <UnfinishedWork draft={draft} disabled={isReadOnly} />
      {draft.stops.length > 0 && (
        <RouteOverview
          draft={draft}
          problems={problems}
          disabled={isReadOnly}
          isOptimizing={isOptimizing}
          onBestOrder={applyBestOrder}
        />
      )}
      <PickupRow
        draftId={draft.id}
        pickup={draft.pickup}
        vendor={vendor}
        problem={problems.pickup}
        disabled={isReadOnly}
      />
    </View>
  );

  return (
    <Screen testID="batch-editor">
      <Header
        title={t(isNew ? 'title.new' : 'title.existing')}
        trailing={
          <>
            <SyncIndicator draft={draft} />
            <EditorMenu draft={draft} lock={lock} disabled={isBusy} onDelete={deleteAndLeave} />
          </>
        }
      />
      <View style={styles.body}>
        <StopList
          draft={draft}
          tariff={area.tariff}
          problems={problems}
          disabled={isReadOnly}
          refresh={refresh}
          header={listHeader}
          footer={isNoteFixed ? null : noteRow}
        />
        <View style={[styles.addButtons, !isNoteFixed && styles.lastRow]}>
          <ButtonRow
            left={{
              ...addButtonProps,
              icon: 'add',
              label: t('addStop'),
              onPress: () => openStopForm(draft.id),
            }}
            right={{
              ...addButtonProps,
              icon: 'clipboard-outline',
              label: t('pasteList'),
              onPress: () => openImport(draft.id, 'clipboard'),
            }}
          />
        </View>
        {isNoteFixed && noteRow}
      </View>
      <SubmitBar
        draft={draft}
        area={area}
        lock={lock}
        flow={submitFlow}
        isBusy={isLeaving || isOptimizing}
        onSaveDraft={saveAndLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  listHeader: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
  addButtons: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
  lastRow: { paddingBottom: spacing.sm },
});
