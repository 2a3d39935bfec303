import { beforeEach, describe, expect, it } from 'vitest';
import { createDraft, createSubmittedBatch, createVendor } from '../support/factories.ts';
import { cancelBatch, createHero } from '../support/heroes.ts';
import { createWorkedBatch, finishStop, getDashboard } from '../support/reports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let vendor;
let hero;

beforeEach(async () => {
  vendor = await createVendor(server);
  hero = await createHero(server);
});

describe('GET /dashboard', () => {
  it('sums the stops of the period', async () => {
    const { batch } = await createWorkedBatch(vendor, hero, [
      { codCollected: 100 },
      { codCollected: 80 },
      { codCollected: 100 },
      { failureReason: 'refused' },
      {},
    ]);

    expect(await getDashboard(vendor)).toMatchObject({
      monthBatchCount: 1,
      deliveredCount: 3,
      failedCount: 1,
      successRate: 0.75,
      codExpected: 500,
      codCollected: 280,
      deliveryCost: batch.totalCost,
    });
  });

  it('has no success rate before a stop has finished', async () => {
    await createSubmittedBatch(vendor);

    expect((await getDashboard(vendor)).successRate).toBeNull();
  });

  it('leaves drafts and cancelled batches out of the metrics', async () => {
    await createDraft(vendor);
    await cancelBatch(vendor, await createSubmittedBatch(vendor)).expect(200);

    expect(await getDashboard(vendor)).toMatchObject({
      monthBatchCount: 0,
      codExpected: 0,
      deliveryCost: 0,
    });
  });

  it("leaves out another vendor's batches", async () => {
    await createWorkedBatch(await createVendor(server), hero, [{ failureReason: 'refused' }, {}]);

    expect(await getDashboard(vendor, 'all')).toMatchObject({
      failedCount: 0,
      failureReasons: [],
      recentBatches: [],
    });
  });

  it('answers a vendor who is not approved', async () => {
    const pendingVendor = await createVendor(server, { approvalStatus: 'pending' });

    expect((await getDashboard(pendingVendor)).monthBatchCount).toBe(0);
  });

  it('lists failure reasons, most frequent first', async () => {
    const reasons = ['refused', 'unreachable', 'unreachable'];
    await createWorkedBatch(
      vendor,
      hero,
      reasons.map((failureReason) => ({ failureReason })),
    );

    expect((await getDashboard(vendor)).failureReasons).toEqual([
      { reason: 'unreachable', count: 2 },
      { reason: 'refused', count: 1 },
    ]);
  });

  it('charts 14 days, each stop on the day it finished', async () => {
    const { stops } = await createWorkedBatch(vendor, hero, [{ codCollected: 100 }, {}]);
    server.clock.set('2026-06-13T00:00:00Z');
    await finishStop(hero, stops[1], { failureReason: 'refused' });

    const { dailyStopCounts } = await getDashboard(vendor);

    expect(dailyStopCounts).toHaveLength(14);
    expect(dailyStopCounts.slice(-3)).toEqual([
      { date: '2026-06-11', deliveredCount: 1, failedCount: 0 },
      { date: '2026-06-12', deliveredCount: 0, failedCount: 0 },
      { date: '2026-06-13', deliveredCount: 0, failedCount: 1 },
    ]);
  });

  it('lists an unfinished batch of an earlier day, but not a completed one', async () => {
    const unfinishedBatch = await createSubmittedBatch(vendor);
    await createWorkedBatch(vendor, hero, [{ codCollected: 100 }]);
    server.clock.set('2026-06-20T10:00:00Z');

    expect((await getDashboard(vendor)).recentBatches).toMatchObject([{ id: unfinishedBatch.id }]);
  });
});
