import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { ActionBar } from '@/components/layout';
import { Button, EmptyView, ErrorView, Notice } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useGetCashStatementQuery } from '@/store/api';

import { formatDateRange, isDashboardPeriod, type DateRange } from '../dateRanges';
import { useStopExport } from '../hooks/useStopExport';
import { explainDashboardDifference } from '../statementText';
import { StatementList } from './StatementList';
import { StatementSkeleton, StatementSummary } from './StatementSummary';

interface StatementContentProps {
  range: DateRange;
  today: string;
  /** Scrolls with the statement, and stays in every state. */
  rangeChips: ReactElement;
  onOpenPicker: () => void;
}

export function StatementContent({
  range,
  today,
  rangeChips,
  onOpenPicker,
}: StatementContentProps): ReactElement {
  const { t } = useTranslation('reports');
  const getErrorMessage = useErrorMessage();
  const { currentData: statement, isError, error, refetch } = useGetCashStatementQuery(range);
  const refreshControl = <RefreshControl {...usePullToRefresh(refetch)} />;

  const explanation =
    statement && isDashboardPeriod(range, today) && explainDashboardDifference(t, statement);
  const explanationNotice = explanation ? <Notice tone="info" message={explanation} /> : null;
  const refreshNotice = statement && isError && <RefreshFailureNotice onRetry={refetch} />;

  // Every stop belongs to an entry of `heroes`, also a stop without a hero.
  if (!statement || statement.heroes.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.placeholder}>
        {rangeChips}
        {refreshNotice}
        {explanationNotice}
        {!statement && !isError && <StatementSkeleton />}
        {!statement && isError && <ErrorView message={getErrorMessage(error)} onRetry={refetch} />}
        {statement && (
          <EmptyView
            icon="receipt-outline"
            title={t('empty.title', { dates: formatDateRange(range, today) })}
            message={t('empty.message')}
            action={{ label: t('empty.action'), variant: 'secondary', onPress: onOpenPicker }}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <>
      <StatementList
        statement={statement}
        refreshControl={refreshControl}
        header={
          <View style={styles.header}>
            {rangeChips}
            {refreshNotice}
            <StatementSummary statement={statement} today={today} notice={explanationNotice} />
          </View>
        }
      />
      {/* Changing the dates cancels a running export. */}
      <ExportBar key={`${range.from} ${range.to}`} range={range} />
    </>
  );
}

function ExportBar({ range }: { range: DateRange }): ReactElement {
  const { t } = useTranslation('reports');
  const isOnline = useIsOnline();
  const { isExporting, exportStops } = useStopExport();
  return (
    <ActionBar hint={isOnline ? undefined : t('export.offline')}>
      <Button
        icon="share-outline"
        label={t('export.action')}
        disabled={!isOnline}
        loading={isExporting}
        onPress={() => void exportStops(range)}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: spacing.md, paddingHorizontal: sizes.screenPadding },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
