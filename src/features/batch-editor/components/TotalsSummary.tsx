import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Metric, Skeleton, SkeletonGroup, Text, Touchable } from '@/components/ui';
import { spacing } from '@/design-system';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { calculateTotalCod, type Draft } from '@/store/slices/drafts';
import { formatAmount } from '@/utils/format';

import { createCountOptions } from '../countOptions';
import { CostBreakdownSheet } from './CostBreakdownSheet';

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
            accessibilityHint={t('totals.showBreakdown')}
            disabled={totalCost === undefined}
            style={styles.cost}
            onPress={() => setIsBreakdownOpen(true)}
          >
            <Metric
              testID="total-cost"
              size="large"
              label={costLabel}
              value={totalCost === undefined ? t('unknownValue') : formatAmount(totalCost)}
            />
            {totalCost !== undefined && (
              <View style={styles.chevron}>
                <Icon name="chevron-up" size={16} color="textSecondary" />
              </View>
            )}
          </Touchable>
        )}
        <Metric
          testID="total-cod"
          size="large"
          align="right"
          label={t('totals.cod')}
          value={formatAmount(calculateTotalCod(draft))}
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
  totals: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  cost: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  chevron: { paddingBottom: 6 },
  skeleton: { justifyContent: 'center', gap: spacing.sm },
});
