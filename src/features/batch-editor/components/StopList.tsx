import type { Tariff } from '@domain/pricing';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { EmptyView } from '@/components/ui';
import { spacing, useTheme } from '@/design-system';
import type { Draft, DraftStop } from '@/store/slices/drafts';

import type { DraftProblems } from '../draftProblems';
import type { DraftRefresh } from '../hooks/useDraftRefresh';
import { useStopActions } from '../hooks/useStopActions';
import { StopOptionsSheet } from './StopOptionsSheet';
import { DRAG_DELAY_MS, StopRow } from './StopRow';

/** The pan starts just after the row's long press, which leaves swipes and pulls to the others. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;
/** In screen heights. Each mounted row holds gesture handlers, so the default of 21 is too costly. */
const WINDOW_SIZE = 5;

const getStopId = (stop: DraftStop): string => stop.id;

interface StopListProps {
  draft: Draft;
  tariff: Tariff | undefined;
  problems: DraftProblems;
  disabled: boolean;
  refresh: DraftRefresh;
  header: ReactElement;
  footer: ReactElement | null;
}

export function StopList({
  draft: { id: draftId, pickup, stops },
  tariff,
  problems,
  disabled,
  refresh,
  header,
  footer,
}: StopListProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const actions = useStopActions(draftId);
  const [optionsStopId, setOptionsStopId] = useState<string | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  function renderStop({ item, index }: ListRenderItemInfo<DraftStop>): ReactElement {
    return (
      <StopRow
        draftId={draftId}
        stop={item}
        index={index}
        stopCount={stops.length}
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
        keyExtractor={getStopId}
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
            // On Android a downward drag would also pull the refresh indicator.
            enabled={!isDragging || refresh.isRefreshing}
            refreshing={refresh.isRefreshing}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surface}
            onRefresh={refresh.refresh}
          />
        }
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => actions.moveStop(from, to)}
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
