import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationCard } from '@/components/business/LocationCard';
import { Notice, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import type { StopDetail } from '@/store/api';
import { formatAmount, formatDistance, formatPhoneNumber, joinDetails } from '@/utils/format';

import { CallButton } from './CallButton';
import { StopCash } from './CashCard';

export function StopSummary({ stop }: { stop: StopDetail }): ReactElement {
  const { t } = useTranslation('batches');
  return (
    <View style={styles.summary}>
      <View style={styles.recipient}>
        <View style={styles.labels}>
          <Text selectable variant="title">
            {stop.recipientName}
          </Text>
          <Text selectable color="textSecondary">
            {joinDetails([formatPhoneNumber(stop.recipientPhone), stop.itemDescription])}
          </Text>
        </View>
        <CallButton name={stop.recipientName} phone={stop.recipientPhone} />
      </View>
      {stop.failureReason && (
        <Notice
          tone="danger"
          title={t(`failureReason.${stop.failureReason}`)}
          message={stop.failureNote ?? undefined}
        />
      )}
      {stop.batchStatus === 'cancelled' && (
        <Notice tone="neutral" message={t('stop.batchCancelled')} />
      )}
      <LocationCard
        point={stop}
        title={stop.addressText}
        subtitle={joinDetails([
          stop.zoneName,
          formatDistance(stop.distanceKm),
          formatAmount(stop.cost),
          stop.instructions,
        ])}
        warning={stop.isLocationApproximate ? t('stop.approximatePin') : undefined}
      />
      <StopCash stop={stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  recipient: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
