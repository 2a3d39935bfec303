import type { StopStatus } from '@domain/statuses';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { StopProgressBar } from '@/components/business/StopProgressBar';
import { Chip, ChipRow, Divider, IconTile, ListItem, SectionHeader, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Batch, Stop, StopList } from '@/store/api';
import { getPickup } from '@/store/slices/drafts';
import { formatCoordinates, formatCount } from '@/utils/format';

import type { Resource } from '../resource';
import { areStopsTracked } from '../stopStatus';
import { BatchSummary } from './BatchSummary';
import { StopListSkeleton } from './Skeletons';
import { STOP_NUMBER_SIZE, StopRow } from './StopRow';
import { UnavailableView } from './UnavailableView';

const NO_STOPS: readonly Stop[] = [];
const FILTER_STATUSES = ['failed', 'in_transit', 'pending', 'delivered'] as const;
/** A shorter list is quicker to scan than to filter. */
const MIN_FILTERABLE_STOP_COUNT = 10;

function RowSeparator(): ReactElement {
  return (
    <View style={styles.inset}>
      <Divider />
    </View>
  );
}

function PickupAndNote({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('batches');
  const pickup = getPickup(batch);
  return (
    <View style={[styles.inset, styles.footer]}>
      <Divider />
      <ListItem
        leading={<IconTile icon="storefront-outline" tone="neutral" size={STOP_NUMBER_SIZE} />}
        title={t('detail.pickup')}
        subtitle={pickup.addressText || formatCoordinates(pickup)}
      />
      {batch.note ? (
        <ListItem
          leading={<IconTile icon="document-text-outline" tone="neutral" size={STOP_NUMBER_SIZE} />}
          title={t('detail.note')}
          subtitle={batch.note}
        />
      ) : null}
    </View>
  );
}

interface BatchContentProps {
  batch: Batch;
  batchResource: Resource<Batch>;
  stopList: Resource<StopList>;
  mapOverlay: ReactNode;
}

export function BatchContent(props: BatchContentProps): ReactElement {
  const { batch, batchResource, stopList, mapOverlay } = props;
  const { t } = useTranslation('batches');
  const [statusFilter, setStatusFilter] = useState<StopStatus | null>(null);
  // A newer version of the batch makes `useBatchStops` refetch the stops.
  const refreshProps = usePullToRefresh(batchResource.refetch);
  const stops = stopList.data?.items ?? NO_STOPS;
  const shownStops = useMemo(
    () => (statusFilter ? stops.filter(({ status }) => status === statusFilter) : stops),
    [stops, statusFilter],
  );
  const showsStatus = areStopsTracked(batch.status);
  const areStopsOutdated =
    stopList.data !== undefined && stopList.data.batchVersion < batch.version;
  const hasRefreshFailed = Boolean(batchResource.error ?? (areStopsOutdated && stopList.error));
  const renderStop = useCallback(
    ({ item }: { item: Stop }) => <StopRow stop={item} showsStatus={showsStatus} />,
    [showsStatus],
  );

  const countText = showsStatus
    ? t('detail.finishedCount', {
        finished: formatCount(batch.deliveredCount + batch.failedCount),
        total: formatCount(batch.stopCount),
      })
    : formatCount(batch.stopCount);

  const header = (
    <>
      <View style={[styles.inset, styles.summary]}>
        {hasRefreshFailed && <RefreshFailureNotice onRetry={() => void batchResource.refetch()} />}
        <BatchSummary batch={batch} stops={stops} mapOverlay={mapOverlay} />
        <View style={styles.progress}>
          <SectionHeader
            title={t('detail.stops')}
            trailing={<Text color="textSecondary">{countText}</Text>}
          />
          {showsStatus && <StopProgressBar batch={batch} />}
        </View>
      </View>
      {batch.startedAt && stops.length >= MIN_FILTERABLE_STOP_COUNT && (
        <ChipRow style={styles.filters}>
          {[null, ...FILTER_STATUSES].map((status) => (
            <Chip
              key={status ?? 'all'}
              label={status ? t(`stopStatus.${status}`) : t('detail.allStops')}
              selected={status === statusFilter}
              onPress={() => setStatusFilter(status)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  const emptyList = stopList.data ? (
    <Text color="textSecondary" align="center" style={styles.emptyText}>
      {t(statusFilter ? 'detail.noMatchingStops' : 'detail.noStops')}
    </Text>
  ) : (
    <UnavailableView resource={stopList} skeleton={<StopListSkeleton />} />
  );

  return (
    <FlashList
      data={shownStops}
      keyExtractor={({ id }) => id}
      renderItem={renderStop}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyList}
      ListFooterComponent={<PickupAndNote batch={batch} />}
      // The default would scroll to keep a row in position when the filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.screenPadding },
  summary: { gap: spacing.md, paddingVertical: spacing.xs },
  progress: { gap: spacing.sm },
  filters: { marginTop: spacing.xs },
  emptyText: { padding: spacing.xl },
  footer: { paddingBottom: spacing.lg },
});
