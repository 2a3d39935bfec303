import { subtractAmounts, sumAmounts } from '@domain/money';

import type { Stop } from '@/store/api';

export interface CashDifference {
  short: number;
  over: number;
}

/** Covers delivered stops. An overpayment at one stop does not hide a shortfall at another. */
export function calculateCashDifference(stops: readonly Stop[]): CashDifference {
  const differences = stops.flatMap(({ codAmount, codCollected }) =>
    codCollected === null ? [] : [subtractAmounts(codCollected, codAmount)],
  );
  return {
    short: sumAmounts(differences.filter((amount) => amount < 0).map(Math.abs)),
    over: sumAmounts(differences.filter((amount) => amount > 0)),
  };
}
