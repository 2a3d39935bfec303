import { isInsideGhana, type Point } from '@domain/geo';
import { calculateStopPrice, type StopPrice } from '@domain/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { Badge, Button, Card, Chip, Icon, Metric, Notice, Text } from '@/components/ui';
import { spacing } from '@/design-system';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Zone } from '@/store/api';
import { formatAmount, formatCoordinates, formatDistance, UNKNOWN_VALUE } from '@/utils/format';

import { useSelectionLabels } from '../hooks/useSelectionLabels';
import type { PickerArea } from '../pickerArea';
import { createPickedLocation, type PickedLocation, type PinSelection } from '../pinSelection';
import type { PlaceIndex } from '../search';
import { PanelFrame } from './PanelFrame';

function PriceCard({ price }: { price: StopPrice | null }): ReactElement {
  const { t } = useTranslation('locations');
  return (
    <Card variant="tinted" style={styles.row}>
      <Metric
        label={t('picker.distance')}
        value={price ? formatDistance(price.distanceKm) : UNKNOWN_VALUE}
        style={styles.fill}
      />
      <Metric
        label={t('picker.cost')}
        value={price ? formatAmount(price.cost) : UNKNOWN_VALUE}
        style={styles.fill}
      />
    </Card>
  );
}

interface SelectionPanelProps extends Pick<ViewProps, 'onLayout'> {
  area: PickerArea;
  index: PlaceIndex;
  selection: PinSelection | null;
  zone: Zone | null;
  pickup?: Point | null;
  title?: string;
  digitalAddress: string | null;
  onRemoveDigitalAddress: () => void;
  onConfirm: (location: PickedLocation) => void;
}

export function SelectionPanel(props: SelectionPanelProps): ReactElement {
  const { area, index, selection, zone, pickup, title, digitalAddress, onConfirm } = props;
  const { t } = useTranslation('locations');
  const labels = useSelectionLabels(index, selection, zone);
  const isOutside = selection !== null && zone === null;
  const price =
    selection && pickup ? calculateStopPrice(pickup, selection.point, area.tariff) : null;
  useAnnouncement(zone ? labels?.title : undefined);

  function confirmSelection(): void {
    if (!selection || !labels) return;
    onConfirm(createPickedLocation(selection, labels.addressText, digitalAddress));
  }

  return (
    <PanelFrame onLayout={props.onLayout}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {labels?.title ?? title ?? t('picker.title')}
          </Text>
          <View style={styles.details}>
            <Text color="textSecondary" tabular={selection !== null}>
              {selection ? formatCoordinates(selection.point) : t('picker.hint')}
            </Text>
            {zone && (
              <Badge
                tone="success"
                icon="checkmark"
                label={t('picker.zone', { zone: zone.name })}
                style={styles.shrink}
              />
            )}
          </View>
        </View>
        {zone && selection?.isApproximate && (
          <View style={styles.warning}>
            <Icon name="locate-outline" size={16} color="warning" />
            <Text variant="captionStrong" color="warning" style={styles.fill}>
              {t('picker.approximate')}
            </Text>
          </View>
        )}
        {digitalAddress && (
          <View style={styles.row}>
            <Chip
              label={t('picker.digitalAddress', { code: digitalAddress })}
              trailingIcon="close"
              onPress={props.onRemoveDigitalAddress}
            />
          </View>
        )}
        {isOutside && (
          <Notice
            tone="danger"
            title={t('outside.title')}
            message={t(isInsideGhana(selection.point) ? 'outside.zones' : 'outside.ghana', {
              city: area.city.name,
            })}
          />
        )}
        {pickup && !isOutside && <PriceCard price={price} />}
      </ScrollView>
      <Button label={t('picker.confirm')} disabled={!zone} onPress={confirmSelection} />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 24,
  },
  warning: { flexDirection: 'row', gap: 6 },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
