import type { CashStatement, CashTotals, Dashboard, PaymentDifference } from '@/store/api';
import { addDays, getCalendarDate } from '@/utils/dates';

/** The Dashboard of a vendor without history, on the present date. */
export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  const date = overrides.date ?? getCalendarDate(Date.now());
  return {
    date,
    monthBatchCount: 0,
    deliveredCount: 0,
    failedCount: 0,
    successRate: null,
    codExpected: 0,
    codCollected: 0,
    deliveryCost: 0,
    dailyStopCounts: Array.from({ length: 14 }, (_, dayIndex) => ({
      date: addDays(date, dayIndex - 13),
      deliveredCount: 0,
      failedCount: 0,
    })),
    failureReasons: [],
    recentBatches: [],
    ...overrides,
  };
}

export function buildCashTotals(overrides: Partial<CashTotals> = {}): CashTotals {
  return {
    deliveredCount: 0,
    failedCount: 0,
    openCount: 0,
    codExpected: 0,
    codCollected: 0,
    codOutstanding: 0,
    codFailed: 0,
    codShort: 0,
    codOver: 0,
    deliveryCost: 0,
    ...overrides,
  };
}

export function buildPaymentDifference(
  overrides: Partial<PaymentDifference> = {},
): PaymentDifference {
  return {
    stopId: 'stop-1',
    batchId: 'batch-1',
    batchReference: 'B-270110-0042',
    sequence: 1,
    recipientName: 'Ama Owusu',
    heroId: 'hero-1',
    codAmount: 100,
    codCollected: 80,
    deliveredAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Today's statement. By default it is empty and agrees with the Dashboard. */
export function buildCashStatement(overrides: Partial<CashStatement> = {}): CashStatement {
  const today = getCalendarDate(Date.now());
  const totals = overrides.totals ?? buildCashTotals();
  const { codCollected } = totals;
  return {
    from: today,
    to: today,
    totals,
    heroes: [],
    differences: [],
    dashboard: { codCollected, codFromEarlierBatches: 0, codCollectedLater: 0 },
    ...overrides,
  };
}
