import type { TFunction } from 'i18next';

import type { CashStatement, CashTotals } from '@/store/api';
import { createCountOptions, formatAmount } from '@/utils/format';

/** "24 delivered · 1 failed · 3 to go", without the counts that are zero. */
export function describeStopCounts(t: TFunction<'reports'>, totals: CashTotals): string {
  const counts = [
    ['delivered', totals.deliveredCount],
    ['failed', totals.failedCount],
    ['open', totals.openCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([status, count]) => t(`counts.${status}`, createCountOptions(count)))
    .join(' · ');
}

/** Returns null when the statement and the Dashboard show the same collected amount. */
export function explainDashboardDifference(
  t: TFunction<'reports'>,
  { totals, dashboard }: CashStatement,
): string | null {
  if (dashboard.codCollected === totals.codCollected) return null;
  const causes = [
    ['fromEarlierBatches', dashboard.codFromEarlierBatches],
    ['collectedLater', dashboard.codCollectedLater],
  ] as const;
  return [
    t('comparison.dashboard', { amount: formatAmount(dashboard.codCollected) }),
    ...causes
      .filter(([, amount]) => amount > 0)
      .map(([cause, amount]) => t(`comparison.${cause}`, { amount: formatAmount(amount) })),
  ].join(' ');
}
