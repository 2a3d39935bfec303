import { buildStop } from '@test/fixtures';

import { calculateCashDifference } from './cash';

it('reports shortfalls and overpayments separately', () => {
  const stops = [buildStop({ codCollected: 79.99 }), buildStop({ codCollected: 100.1 })];

  expect(calculateCashDifference(stops)).toEqual({ short: 20.01, over: 0.1 });
});

it('does not count a failed or open stop as a shortfall', () => {
  const stops = [buildStop({ status: 'failed' }), buildStop()];

  expect(calculateCashDifference(stops)).toEqual({ short: 0, over: 0 });
});
