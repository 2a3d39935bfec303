import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { BatchCardSkeleton } from '@/components/business/BatchCard';
import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { ErrorView, Notice, SkeletonGroup } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import type { BatchRow } from '../batchRows';
import type { BatchList } from '../hooks/useBatchList';
import { BatchRowCard } from './BatchRowCard';

export const FLOATING_BUTTON_CLEARANCE = sizes.button + spacing.lg;

const NEAR_TOP_OFFSET = 1000;

interface BatchListViewProps {
  list: BatchList;
  today: string;
  emptyView: ReactElement;
}

export function BatchListView({ list, today, emptyView }: BatchListViewProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  const refreshControl = <RefreshControl {...usePullToRefresh(list.refetch)} />;
  // With a new function, FlashList would render every mounted row at each step of a request.
  const renderRow = useCallback<ListRenderItem<BatchRow>>(
    ({ item }) => (
      <View style={styles.row}>
        <BatchRowCard row={item} today={today} />
      </View>
    ),
    [today],
  );

  if (list.rows.length === 0 && !list.hasNextPage) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, styles.placeholder]}
      >
        {list.hasResponse && emptyView}
        {!list.hasResponse && !list.error && <CardSkeletons count={4} />}
        {!list.hasResponse && Boolean(list.error) && (
          <ErrorView message={getErrorMessage(list.error)} onRetry={list.refetch} />
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      testID="batch-list"
      data={list.rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={<ListNotice list={list} />}
      ListFooterComponent={<ListFooter list={list} />}
      // With it on, a new batch would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) =>
        list.setIsNearTop(nativeEvent.contentOffset.y < NEAR_TOP_OFFSET)
      }
      onEndReachedThreshold={1}
      onEndReached={list.requestNextPage}
    />
  );
}

function CardSkeletons({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: count }, (_, index) => (
        <BatchCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

function ListNotice({ list }: { list: BatchList }): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  if (!list.error || list.isNextPageError) return null;
  if (list.hasResponse) return <RefreshFailureNotice style={styles.row} onRetry={list.refetch} />;
  const action = { label: t('common:retry'), onPress: () => void list.refetch() };
  return <Notice tone="neutral" message={t('savedOnly')} action={action} style={styles.row} />;
}

function ListFooter({ list }: { list: BatchList }): ReactElement | null {
  const { t } = useTranslation(['history', 'common']);
  if (!list.error) {
    return !list.hasResponse || list.hasNextPage ? <CardSkeletons count={1} /> : null;
  }
  if (!list.hasNextPage) return null;
  const action = { label: t('common:retry'), onPress: list.fetchNextPage };
  return <Notice tone="neutral" message={t('nextPageFailed')} action={action} />;
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  content: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: FLOATING_BUTTON_CLEARANCE + spacing.sm,
  },
  row: { marginBottom: 10 },
  skeletons: { gap: 10 },
});
