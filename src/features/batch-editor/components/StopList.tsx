import type { Tariff } from '@domain/pricing';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyView } from '@/components/ui';
import { spacing } from '@/design-system';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Draft, DraftStop } from '@/store/slices/drafts';

import type { DraftProblems } from '../draftProblems';
import { useDragReorder } from '../hooks/useDragReorder';
import { useStopActions } from '../hooks/useStopActions';
import { capStopCount } from '../stopMoves';
import { StopOptionsSheet } from './StopOptionsSheet';
import { DRAG_DELAY_MS, StopRow } from './StopRow';

/** The pan starts just after the row's long press, which leaves swipes and pulls to the others. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;
/** In screen heights. Each mounted row holds gesture handlers, so the default of 21 is too costly. */
const WINDOW_SIZE = 5;

interface StopListProps {
  draft: Draft;
  tariff: Tariff | undefined;
  problems: DraftProblems;
  disabled: boolean;
  header: ReactElement;
  footer: ReactElement | null;
  onRefresh: () => Promise<void>;
}

export function StopList({
  draft: { id: draftId, pickup, stops },
  tariff,
  problems,
  disabled,
  header,
  footer,
  onRefresh,
}: StopListProps): ReactElement {
  const { t } = useTranslation('editor');
  const refreshControlProps = usePullToRefresh(onRefresh);
  const actions = useStopActions(draftId);
  const [optionsStopId, setOptionsStopId] = useState<string | null>(null);
  const { isDragging, rowKeyVersion, listHandlers } = useDragReorder(actions.moveStop);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  function renderStop({ item, index }: ListRenderItemInfo<DraftStop>): ReactElement {
    return (
      <StopRow
        draftId={draftId}
        stop={item}
        index={index}
        cappedStopCount={capStopCount(index, stops.length)}
        pickup={pickup}
        tariff={tariff}
        problem={problems.byStopId.get(item.id)}
        disabled={disabled}
        actions={actions}
        onShowOptions={setOptionsStopId}
      />
    );
  }

  return (
    <>
      <ReorderableList
        testID="stop-list"
        data={stops}
        keyExtractor={({ id }) => `${id}:${rowKeyVersion}`}
        renderItem={renderStop}
        windowSize={WINDOW_SIZE}
        panGesture={panGesture}
        dragEnabled={!disabled}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <EmptyView title={t('empty.title')} message={t('empty.message')} style={styles.empty} />
        }
        refreshControl={
          <RefreshControl
            {...refreshControlProps}
            // On Android a downward drag would also pull the refresh indicator.
            enabled={!isDragging || refreshControlProps.refreshing}
          />
        }
        {...listHandlers}
      />
      <StopOptionsSheet
        stops={stops}
        stopId={disabled ? null : optionsStopId}
        actions={actions}
        onClose={() => setOptionsStopId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
  empty: { paddingVertical: spacing.sm },
});
