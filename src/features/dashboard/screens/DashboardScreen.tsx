import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout';
import { Button, SegmentedControl, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { PERIODS, type Period } from '@/features/batches';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useStartDraft } from '@/hooks/useStartDraft';
import { useToday } from '@/hooks/useToday';
import { useGetVendorQuery } from '@/store/api';

import { ApprovalBanner } from '../components/ApprovalBanner';
import { DailyStopChart } from '../components/DailyStopChart';
import { FailureReasons } from '../components/FailureReasons';
import { GreetingHeader } from '../components/GreetingHeader';
import { PeriodFigures } from '../components/PeriodFigures';
import { RecentBatches } from '../components/RecentBatches';
import { hasStatistics } from '../figures';
import { useDashboard } from '../hooks/useDashboard';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('history');
  const today = useToday();
  const startDraft = useStartDraft();
  const [period, setPeriod] = useState<Period>('today');
  const { vendor, refetch: refetchVendor } = useGetVendorQuery(undefined, {
    selectFromResult: ({ data }) => ({ vendor: data }),
  });
  const dashboard = useDashboard(period, today);
  const refreshProps = usePullToRefresh(() => Promise.all([dashboard.refetch(), refetchVendor()]));
  const isApproved = vendor?.approvalStatus === 'approved';

  return (
    <Screen hasTabBar testID="dashboard">
      <GreetingHeader businessName={vendor?.businessName ?? ''} />
      <ScrollView
        testID="dashboard-content"
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        {vendor && <ApprovalBanner vendor={vendor} />}
        <SegmentedControl
          options={PERIODS.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        <PeriodFigures dashboard={dashboard} period={period} isCompact={!isApproved} />
        <Button
          label={t('newBatch')}
          icon={isApproved ? 'add' : 'lock-closed'}
          disabled={!isApproved}
          onPress={() => startDraft()}
        />
        {!isApproved && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.reason}>
            {t(vendor?.approvalStatus === 'suspended' ? 'isSuspended' : 'needsApproval')}
          </Text>
        )}
        <RecentBatches dashboard={dashboard} period={period} today={today} />
        {dashboard.figures && hasStatistics(dashboard.figures) && (
          <>
            <DailyStopChart days={dashboard.figures.dailyStopCounts} />
            <FailureReasons reasons={dashboard.figures.failureReasons} period={period} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  reason: { marginTop: -spacing.xs },
});
