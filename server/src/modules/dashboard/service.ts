import { runInSnapshot } from '../../db/transaction.ts';
import type { ServiceContext } from '../../dependencies.ts';
import { addDays } from '../../time/clock.ts';
import {
  formatAccraDate,
  getAccraMonthStart,
  getDateRange,
  getPeriodRange,
  type Period,
} from '../../time/periods.ts';
import {
  selectDailyStopCounts,
  selectFailureReasons,
  selectRecentBatches,
  selectTotals,
} from './queries.ts';
import type { DailyStopCounts, Dashboard } from './schemas.ts';

const CHART_DAY_COUNT = 14;

function addEmptyDays(storedDays: DailyStopCounts[], firstDay: Date): DailyStopCounts[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, dayIndex) => {
    const date = formatAccraDate(addDays(firstDay, dayIndex));
    const storedDay = storedDays.find((day) => day.date === date);
    return storedDay ?? { date, deliveredCount: 0, failedCount: 0 };
  });
}

export function getDashboard(
  { pool, clock }: ServiceContext,
  vendorId: string,
  period: Period,
): Promise<Dashboard> {
  const now = clock.now();
  const date = formatAccraDate(now);
  const periodRange = getPeriodRange(period, now);
  const monthRange = { start: getAccraMonthStart(now), end: null };
  const chartRange = getDateRange(formatAccraDate(addDays(now, 1 - CHART_DAY_COUNT)), date);

  return runInSnapshot(pool, async (client) => {
    const totals = await selectTotals(client, vendorId, periodRange);
    const monthTotals = await selectTotals(client, vendorId, monthRange);
    const storedDays = await selectDailyStopCounts(client, vendorId, chartRange, now);
    const { deliveredCount, failedCount, codExpected, codCollected, deliveryCost } = totals;
    const finishedCount = deliveredCount + failedCount;

    return {
      date,
      monthBatchCount: monthTotals.batchCount,
      deliveredCount,
      failedCount,
      successRate: finishedCount > 0 ? deliveredCount / finishedCount : null,
      codExpected,
      codCollected,
      deliveryCost,
      dailyStopCounts: addEmptyDays(storedDays, chartRange.start),
      failureReasons: await selectFailureReasons(client, vendorId, periodRange),
      recentBatches: await selectRecentBatches(client, vendorId, periodRange),
    };
  });
}
