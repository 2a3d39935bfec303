import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Metric, Skeleton, SkeletonGroup, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { calculateTotalCod, type Draft } from '@/store/slices/drafts';
import { createCountOptions, formatAmount, UNKNOWN_VALUE } from '@/utils/format';

import { CostBreakdownSheet } from './CostBreakdownSheet';

/** How many characters of the two totals fit side by side in large type on a narrow phone. */
const MAX_LARGE_CHARACTER_COUNT = 23;

interface TotalsSummaryProps {
  draft: Draft;
  area: ServiceArea;
  /** Undefined while the tariff is unknown. */
  totalCost: number | undefined;
}

export function TotalsSummary({ draft, area, totalCost }: TotalsSummaryProps): ReactElement {
  const { t } = useTranslation('editor');
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const noCashCount = draft.stops.filter(({ codAmount }) => codAmount === 0).length;
  const costLabel = t('totals.cost', {
    stops: t('stopCount', createCountOptions(draft.stops.length)),
  });
  const costText = totalCost === undefined ? UNKNOWN_VALUE : formatAmount(totalCost);
  const codText = formatAmount(calculateTotalCod(draft));
  const isLong = costText.length + codText.length > MAX_LARGE_CHARACTER_COUNT;

  return (
    <View>
      <View style={styles.totals}>
        {totalCost === undefined && area.isLoading ? (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton width={128} height={12} />
            <Skeleton width={104} height={22} />
          </SkeletonGroup>
        ) : (
          <Touchable
            testID="total-cost"
            accessibilityHint={t('totals.showBreakdown')}
            disabled={totalCost === undefined}
            style={styles.cost}
            onPress={() => setIsBreakdownOpen(true)}
          >
            <Text variant="caption" color="textSecondary">
              {costLabel}
            </Text>
            <View style={styles.costValue}>
              <Text variant={isLong ? 'subtitle' : 'title'} tabular>
                {costText}
              </Text>
              {totalCost !== undefined && (
                <Icon name="chevron-up" size={16} color="textSecondary" />
              )}
            </View>
          </Touchable>
        )}
        <Metric
          testID="total-cod"
          size={isLong ? 'medium' : 'large'}
          align="right"
          label={t('totals.cod')}
          value={codText}
          style={styles.cod}
        />
      </View>
      {noCashCount > 0 && (
        <Text variant="caption" color="textSecondary" align="right">
          {t('totals.noCash', createCountOptions(noCashCount))}
        </Text>
      )}
      {area.tariff && totalCost !== undefined && (
        <CostBreakdownSheet
          visible={isBreakdownOpen}
          tariff={area.tariff}
          totalLabel={costLabel}
          totalCost={totalCost}
          onClose={() => setIsBreakdownOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the COD wraps to a line of its own, so that no amount is cut off.
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  cost: { gap: spacing.xxs, minHeight: sizes.touchTarget },
  costValue: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cod: { flexGrow: 1 },
  skeleton: { justifyContent: 'center', gap: spacing.sm },
});
