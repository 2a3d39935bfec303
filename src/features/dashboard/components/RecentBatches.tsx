import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatchCardSkeleton } from '@/components/business/BatchCard';
import { Button, EmptyView, SectionHeader, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/design-system';
import { BatchRowCard, mergeBatchRows, useLocalDrafts, type Period } from '@/features/batches';
import { useListBatchesQuery } from '@/store/api';
import { createCountOptions } from '@/utils/format';

import type { DashboardState } from '../hooks/useDashboard';

/** The Dashboard is not virtualized, and the number of unfinished batches has no limit. */
const ROWS_PER_STEP = 10;

interface RecentBatchesProps {
  dashboard: DashboardState;
  period: Period;
  today: string;
}

export function RecentBatches({
  dashboard,
  period,
  today,
}: RecentBatchesProps): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const { drafts, localBatchIds } = useLocalDrafts();
  const [visibleRowCount, setVisibleRowCount] = useState(ROWS_PER_STEP);
  const rows = mergeBatchRows(dashboard.recentBatches, drafts, localBatchIds);
  const nextRowCount = Math.min(rows.length - visibleRowCount, ROWS_PER_STEP);

  if (rows.length === 0 && dashboard.figures) return <NoRecentBatches period={period} />;
  if (rows.length === 0 && dashboard.error) return null;

  return (
    <View>
      <SectionHeader
        title={t('recent.title')}
        trailing={
          <Button
            variant="link"
            label={t('recent.seeAll')}
            onPress={() => router.navigate('/batches')}
          />
        }
      />
      <View style={styles.rows}>
        {rows.slice(0, visibleRowCount).map((row) => (
          <BatchRowCard key={row.key} row={row} today={today} />
        ))}
        {rows.length === 0 && (
          <SkeletonGroup style={styles.rows}>
            <BatchCardSkeleton />
            <BatchCardSkeleton />
          </SkeletonGroup>
        )}
        {nextRowCount > 0 && (
          <Button
            variant="tinted"
            size="small"
            label={t('recent.showMore', createCountOptions(nextRowCount))}
            onPress={() => setVisibleRowCount(visibleRowCount + ROWS_PER_STEP)}
          />
        )}
      </View>
    </View>
  );
}

function NoRecentBatches({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation(['dashboard', 'history']);
  // An empty day does not tell whether the vendor has older batches.
  const { data: latestPage } = useListBatchesQuery(period === 'all' ? skipToken : { limit: 1 });
  const hasNoBatches = period === 'all' || latestPage?.items.length === 0;

  return (
    <EmptyView
      title={t(hasNoBatches ? 'history:empty.title' : `history:empty.periodTitle.${period}`)}
      message={t(latestPage?.items.length ? 'recent.earlierMessage' : 'recent.emptyMessage')}
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  empty: { paddingVertical: spacing.md },
});
