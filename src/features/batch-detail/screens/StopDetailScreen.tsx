import type { StopStatus } from '@domain/statuses';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { RefreshFailureNotice } from '@/components/business/RefreshFailureNotice';
import { Header, Screen } from '@/components/layout';
import { Badge, Divider, ListItem, type IconName } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { formatCount } from '@/utils/format';

import { MessageRecipientBar } from '../components/MessageRecipientBar';
import { ProofPhoto } from '../components/ProofPhoto';
import { StopSkeleton } from '../components/Skeletons';
import { StopHistory } from '../components/StopHistory';
import { StopSummary } from '../components/StopSummary';
import { UnavailableView } from '../components/UnavailableView';
import { useStop } from '../hooks/useStop';
import { areStopsTracked, STOP_TONES } from '../stopStatus';

const STATUS_ICONS: Record<StopStatus, IconName> = {
  pending: 'time',
  in_transit: 'bicycle',
  delivered: 'checkmark',
  failed: 'close',
};

export function StopDetailScreen(): ReactElement {
  const { t } = useTranslation('batches');
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  const resources = useStop(stopId);
  const refreshProps = usePullToRefresh(resources.stop.refetch);
  const stop = resources.stop.data;
  const batch = resources.batch.data;

  if (!stop) {
    return (
      <Screen testID="stop-detail">
        <Header title={t('stop.title')} />
        <UnavailableView resource={resources.stop} skeleton={<StopSkeleton />} />
      </Screen>
    );
  }

  const sequence = formatCount(stop.sequence);
  const title = batch
    ? t('stop.titleWithTotal', { sequence, total: formatCount(batch.stopCount) })
    : t('stop.titleWithNumber', { sequence });
  const showsStatus = areStopsTracked(stop.batchStatus);

  return (
    <Screen testID="stop-detail">
      <Header
        title={title}
        trailing={
          showsStatus && (
            <Badge
              tone={STOP_TONES[stop.status]}
              icon={STATUS_ICONS[stop.status]}
              label={t(`stopStatus.${stop.status}`)}
            />
          )
        }
      />
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
      >
        {resources.stop.error !== undefined && (
          <RefreshFailureNotice onRetry={() => void resources.stop.refetch()} />
        )}
        <StopSummary stop={stop} />
        <ProofPhoto stop={stop} />
        <StopHistory changes={stop.statusHistory} />
        <View>
          <Divider />
          <ListItem
            icon="layers-outline"
            title={stop.batchReference}
            subtitle={batch?.hero?.fullName}
            onPress={() => router.dismissTo(`/batches/${stop.batchId}`)}
          />
        </View>
      </ScrollView>
      {batch && <MessageRecipientBar stop={stop} batch={batch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
});
