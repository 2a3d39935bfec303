import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { sizes, spacing } from '@/design-system';
import { useServiceArea } from '@/hooks/useServiceArea';
import type { Vendor } from '@/store/api';
import { isBlankDraft, type Draft } from '@/store/slices/drafts';

import { useBestOrder } from '../hooks/useBestOrder';
import { useDraftLock } from '../hooks/useDraftLock';
import { useDraftProblems } from '../hooks/useDraftProblems';
import { useDraftRefresh } from '../hooks/useDraftRefresh';
import { useEditorExit } from '../hooks/useEditorExit';
import { useSubmitFlow } from '../hooks/useSubmitFlow';
import { AddStopButtons } from './AddStopButtons';
import { DraftGoneView } from './DraftGoneView';
import { DraftNotices } from './DraftNotices';
import { EditorMenu } from './EditorMenu';
import { NoteRow } from './NoteRow';
import { NoteSheet } from './NoteSheet';
import { PickupPicker } from './PickupPicker';
import { PickupRow } from './PickupRow';
import { RouteOverview } from './RouteOverview';
import { StopList } from './StopList';
import { SubmitBar } from './SubmitBar';
import { SyncIndicator } from './SyncIndicator';
import { UnfinishedWork } from './UnfinishedWork';

/** Below this height, at the normal text size, the map shrinks and the note scrolls with the stops. */
const COMPACT_WINDOW_HEIGHT = 720;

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
  const [openModal, setOpenModal] = useState<'note' | 'pickup' | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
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
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const visibleModal = isReadOnly ? null : openModal;
  const closeModal = (): void => setOpenModal(null);

  const noteRow = (
    <NoteRow note={draft.note} disabled={isReadOnly} onPress={() => setOpenModal('note')} />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <DraftNotices
        draft={draft}
        area={area}
        problems={problems}
        lock={lock}
        isReadOnly={isReadOnly}
        onRefresh={refresh}
      />
      <UnfinishedWork draft={draft} disabled={isReadOnly} />
      {draft.stops.length > 0 && (
        <RouteOverview
          draft={draft}
          problems={problems}
          disabled={isReadOnly}
          isCompact={isCompact}
          isOptimizing={isOptimizing}
          onBestOrder={applyBestOrder}
        />
      )}
      <PickupRow
        pickup={draft.pickup}
        vendor={vendor}
        problem={problems.pickup}
        disabled={isReadOnly}
        onPress={() => setOpenModal('pickup')}
      />
    </View>
  );

  return (
    <Screen testID="batch-editor" toastOffset={controlsHeight}>
      <Header
        title={t(isNew ? 'title.new' : 'title.existing')}
        trailing={
          <>
            <SyncIndicator draft={draft} />
            <EditorMenu draft={draft} lock={lock} disabled={isBusy} onDelete={deleteAndLeave} />
          </>
        }
      />
      <StopList
        draft={draft}
        tariff={area.tariff}
        problems={problems}
        disabled={isReadOnly}
        header={listHeader}
        footer={isCompact ? noteRow : null}
        onRefresh={refresh}
      />
      <View
        style={isCompact && styles.compactControls}
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
      >
        <AddStopButtons draftId={draft.id} disabled={isReadOnly} />
        {!isCompact && noteRow}
      </View>
      <NoteSheet visible={visibleModal === 'note'} draft={draft} onClose={closeModal} />
      <PickupPicker
        visible={visibleModal === 'pickup'}
        draft={draft}
        cityId={vendor.cityId}
        onClose={closeModal}
      />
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
  listHeader: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs },
  compactControls: { paddingBottom: spacing.sm },
});
