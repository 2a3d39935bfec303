import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { Card, ErrorView, Notice, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/design-system';
import type { Period } from '@/features/batches';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { formatDate } from '@/utils/dates';

import type { DashboardState } from '../hooks/useDashboard';
import { CashCard, CompactCashCard } from './CashCard';
import { StopCounts } from './StopCounts';

interface PeriodFiguresProps {
  dashboard: DashboardState;
  period: Period;
  isCompact: boolean;
}

export function PeriodFigures({ dashboard, period, isCompact }: PeriodFiguresProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const getErrorMessage = useErrorMessage();
  const { figures, isFromEarlierDay, error, refetch } = dashboard;

  if (!figures && error) {
    return (
      <Card padded={false}>
        <ErrorView
          title={t('metrics.failedTitle')}
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      </Card>
    );
  }
  if (!figures) return <FiguresSkeleton isCompact={isCompact} />;

  const CashFigures = isCompact ? CompactCashCard : CashCard;
  // The statement has no all-time range.
  const statementRange = period === 'all' ? 'month' : period;
  return (
    <>
      {isFromEarlierDay && (
        <Notice tone="neutral" message={t('metrics.savedOn', { date: formatDate(figures.date) })} />
      )}
      {Boolean(error) && <RefreshFailureNotice onRetry={refetch} />}
      <CashFigures
        figures={figures}
        onPress={() => router.navigate(`/reports/cash?range=${statementRange}`)}
      />
      <StopCounts figures={figures} />
    </>
  );
}

function FiguresSkeleton({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={isCompact ? 70 : 201} radius={radii.card} />
      <View style={styles.tiles}>
        <Skeleton height={74} radius={radii.card} style={styles.tile} />
        <Skeleton height={74} radius={radii.card} style={styles.tile} />
        <Skeleton height={74} radius={radii.card} style={styles.tile} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
