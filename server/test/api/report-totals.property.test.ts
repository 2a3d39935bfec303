import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../../src/domain/money.ts';
import { FAILURE_REASONS } from '../../src/domain/statuses.ts';
import {
  buildStopInput,
  createDraft,
  createVendor,
  getBatch,
  listStops,
  submitDraft,
} from '../support/factories.ts';
import {
  assignHero,
  cancelBatch,
  createHero,
  deliverStop,
  failStop,
  startStop,
} from '../support/heroes.ts';
import { getDashboard, getExportRows, getStatement } from '../support/reports.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const ALL_DATES = ['2026-06-01', '2026-12-31'] as const;
const server = useTestServer();

const amountArbitrary = fc.integer({ min: 0, max: 5_000_000 }).map((pesewas) => pesewas / 100);

/** `advance` takes the batch's next step, so that random sequences reach the late states too. */
const actionArbitrary = fc.record({
  kind: fc.oneof(
    { arbitrary: fc.constant('advance'), weight: 3 },
    {
      arbitrary: fc.constantFrom(
        'submit',
        'assign',
        'cancel',
        'delete',
        'start',
        'deliver',
        'fail',
        'wait',
      ),
      weight: 1,
    },
  ),
  batchIndex: fc.nat(),
  stopIndex: fc.nat(),
  heroIndex: fc.nat(1),
  codCollected: fc.option(amountArbitrary, { freq: 2 }),
  failureReason: fc.constantFrom(...FAILURE_REASONS),
});

const scenarioArbitrary = fc.record({
  codAmountsByBatch: fc.array(fc.array(amountArbitrary, { minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 3,
  }),
  actions: fc.array(actionArbitrary, { minLength: 20, maxLength: 40 }),
});

function getNextStep(batch, stop, action) {
  if (batch.status === 'draft') return 'submit';
  if (batch.status === 'submitted') return 'assign';
  if (stop.status === 'pending') return 'start';
  return action.heroIndex === 0 ? 'deliver' : 'fail';
}

/** The server may refuse the action, which must leave the totals consistent too. */
async function applyAction(vendor, heroes, batchIds, action) {
  if (batchIds.length === 0) return;
  const batch = await getBatch(vendor, batchIds[action.batchIndex % batchIds.length]);
  const stops = await listStops(vendor, batch.id);
  const stop = stops[action.stopIndex % stops.length];
  const hero = heroes.find(({ id }) => id === batch.heroId) ?? heroes[0];
  const requests = {
    submit: () => submitDraft(vendor, batch),
    assign: () => assignHero(vendor, batch, heroes[action.heroIndex]),
    cancel: () => cancelBatch(vendor, batch),
    delete: () => vendor.client.delete(`/batches/${batch.id}`),
    start: () => startStop(hero, stop),
    deliver: () => deliverStop(hero, stop, { codCollected: action.codCollected ?? stop.codAmount }),
    fail: () => failStop(hero, stop, { failureReason: action.failureReason }),
    wait: () => server.clock.advance(15 * 3_600_000),
  };
  const response =
    await requests[action.kind === 'advance' ? getNextStep(batch, stop, action) : action.kind]();
  if (action.kind === 'delete' && response.ok) batchIds.splice(batchIds.indexOf(batch.id), 1);
}

function sumStops(stops) {
  const selectStops = (...statuses) => stops.filter(({ status }) => statuses.includes(status));
  const sumField = (field, items = stops) => sumAmounts(items.map((stop) => stop[field] ?? 0));
  const differences = selectStops('delivered').map((stop) => stop.codCollected - stop.codAmount);
  return {
    deliveredCount: selectStops('delivered').length,
    failedCount: selectStops('failed').length,
    openCount: selectStops('pending', 'in_transit').length,
    codExpected: sumField('codAmount'),
    codCollected: sumField('codCollected'),
    codOutstanding: sumField('codAmount', selectStops('pending', 'in_transit')),
    codFailed: sumField('codAmount', selectStops('failed')),
    codShort: sumAmounts(differences.map((difference) => Math.max(0, -difference))),
    codOver: sumAmounts(differences.map((difference) => Math.max(0, difference))),
    deliveryCost: sumField('cost'),
  };
}

async function expectTotalsToEqualSums(vendor, batchIds) {
  const billedStops = [];
  for (const batchId of batchIds) {
    const [batch, stops] = [await getBatch(vendor, batchId), await listStops(vendor, batchId)];
    const { deliveredCount, failedCount, codCollected, codExpected, deliveryCost } =
      sumStops(stops);
    const inTransitCount = stops.filter(({ status }) => status === 'in_transit').length;
    expect(batch).toMatchObject({
      deliveredCount,
      failedCount,
      inTransitCount,
      codCollected,
      totalCod: codExpected,
      totalCost: deliveryCost,
    });
    if (batch.status !== 'draft' && batch.status !== 'cancelled') billedStops.push(...stops);
  }

  const sums = sumStops(billedStops);
  const { deliveredCount, failedCount, codExpected, codCollected, deliveryCost } = sums;
  const dashboard = await getDashboard(vendor, 'all');
  expect(dashboard).toMatchObject({
    deliveredCount,
    failedCount,
    codExpected,
    codCollected,
    deliveryCost,
  });
  expect(
    dashboard.failureReasons.flatMap(({ reason, count }) => Array(count).fill(reason)).sort(),
  ).toEqual(billedStops.flatMap(({ failureReason }) => failureReason ?? []).sort());

  const statement = await getStatement(vendor, ...ALL_DATES);
  expect(statement.totals).toEqual(sums);
  for (const [field, expected] of Object.entries(sums)) {
    expect(sumAmounts(statement.heroes.map(({ totals }) => totals[field])), field).toBe(expected);
  }

  const rows = await getExportRows(vendor, ...ALL_DATES);
  const columns = ['COD expected', 'COD collected', 'Short', 'Over', 'Delivery cost'];
  expect(
    columns.map((name) => sumAmounts(rows.map((row) => Number(row[`${name} (GH₵)`])))),
  ).toEqual([codExpected, codCollected, sums.codShort, sums.codOver, deliveryCost]);
}

it(
  'keeps counters, Dashboard, statement and export equal to sums over the stops',
  { timeout: 180_000 },
  async () => {
    const heroes = [await createHero(server), await createHero(server)];

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async ({ codAmountsByBatch, actions }) => {
        server.clock.set(START_TIME);
        const vendor = await createVendor(server);
        const batchIds = [];
        for (const codAmounts of codAmountsByBatch) {
          const stops = codAmounts.map((codAmount) => buildStopInput({ codAmount }));
          batchIds.push((await createDraft(vendor, { stops })).id);
        }

        for (const action of actions) await applyAction(vendor, heroes, batchIds, action);

        await expectTotalsToEqualSums(vendor, batchIds);
      }),
      { seed: 20_260_611, numRuns: 20 },
    );
  },
);
