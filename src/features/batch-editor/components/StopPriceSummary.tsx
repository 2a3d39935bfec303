import type { Point } from '@domain/geo';
import { calculateBillableDistanceKm, calculateStopCost, type Tariff } from '@domain/pricing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Metric } from '@/components/ui';
import { spacing } from '@/design-system';
import { formatAmount, formatDistance, UNKNOWN_VALUE } from '@/utils/format';

import type { StopFormApi } from '../hooks/useStopForm';

interface StopPriceSummaryProps {
  form: StopFormApi;
  pickup: Point;
  tariff: Tariff | undefined;
}

/** Hidden while the keyboard is open, when a small phone needs the room for the fields. */
export function StopPriceSummary({
  form,
  pickup,
  tariff,
}: StopPriceSummaryProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const location = useWatch({ control: form.control, name: 'location' });
  if (isKeyboardVisible) return null;

  const distanceKm = location && calculateBillableDistanceKm(pickup, location);
  const cost = distanceKm !== null && tariff ? calculateStopCost(distanceKm, tariff) : null;
  return (
    <View style={styles.row}>
      <Metric
        testID="stop-distance"
        size="large"
        label={t('form.distance')}
        value={distanceKm === null ? UNKNOWN_VALUE : formatDistance(distanceKm)}
      />
      <Metric
        testID="stop-cost"
        size="large"
        align="right"
        label={t('form.cost')}
        value={cost === null ? UNKNOWN_VALUE : formatAmount(cost)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
