import { describe, expect, it } from 'vitest';
import { runAdminCommand } from '../support/admin.ts';
import { createDraft, createVendor, getBatch, listStops } from '../support/factories.ts';
import { createAssignment, deliverStop, startStop } from '../support/heroes.ts';
import { getDashboard } from '../support/reports.ts';
import { useTestServer } from '../support/test-server.ts';

const NOTE = 'The motorbike broke down';

const server = useTestServer();

function closeBatch({ reference }) {
  return runAdminCommand(server, 'close-batch', reference, '--note', NOTE);
}

/** Its stops are delivered, in transit and pending. */
async function createAbandonedBatch() {
  const assignment = await createAssignment(server, { stopCount: 3 });
  const { hero, stops } = assignment;
  await startStop(hero, stops[0]).expect(200);
  await deliverStop(hero, stops[0]).expect(200);
  await startStop(hero, stops[1]).expect(200);
  return assignment;
}

describe('close-batch', () => {
  it('fails the open stops with the note', async () => {
    const { vendor, batch } = await createAbandonedBatch();

    await closeBatch(batch);

    const failure = { status: 'failed', failureReason: 'other', failureNote: NOTE };
    expect(await listStops(vendor, batch.id)).toMatchObject([
      { status: 'delivered', failureNote: null },
      failure,
      failure,
    ]);
  });

  it("adds the failed stops to the Dashboard's failure reasons", async () => {
    const { vendor, batch } = await createAbandonedBatch();

    await closeBatch(batch);

    expect((await getDashboard(vendor)).failureReasons).toEqual([{ reason: 'other', count: 2 }]);
  });

  it('completes the batch with counters that match its stops', async () => {
    const { vendor, batch } = await createAbandonedBatch();

    await closeBatch(batch);

    expect(await getBatch(vendor, batch.id)).toMatchObject({
      status: 'completed',
      inTransitCount: 0,
      deliveredCount: 1,
      failedCount: 2,
      codCollected: 100,
    });
  });

  it('records that a pending stop failed without starting', async () => {
    const { vendor, batch, stops } = await createAbandonedBatch();

    await closeBatch(batch);

    const { body } = await vendor.client.get(`/stops/${stops[2].id}`).expect(200);
    expect(body.statusHistory).toMatchObject([{ status: 'pending' }, { status: 'failed' }]);
  });

  it('makes the server refuse a late start of a stop that it failed', async () => {
    const { hero, batch, stops } = await createAbandonedBatch();

    await closeBatch(batch);

    expect((await startStop(hero, stops[2])).body.code).toBe('stop_conflict');
  });

  it('refuses a batch that has not started', async () => {
    const { batch } = await createAssignment(server);

    await expect(closeBatch(batch)).rejects.toThrow('its vendor can reassign or cancel it');
  });

  it('refuses a completed batch', async () => {
    const { batch } = await createAbandonedBatch();
    await closeBatch(batch);

    await expect(closeBatch(batch)).rejects.toThrow('is completed, not in_progress');
  });

  it('names an unknown reference', async () => {
    await expect(closeBatch({ reference: 'B-1' })).rejects.toThrow('No batch has the reference');
  });
});

describe('list-batches', () => {
  it('lists the batches of a status with their vendor and hero', async () => {
    const { vendor, hero, batch } = await createAbandonedBatch();
    await createDraft(vendor);

    const output = await runAdminCommand(server, 'list-batches', '--status', 'in_progress');

    expect(output.trim().split('\n').slice(1)).toEqual([
      expect.stringMatching(`${batch.reference} +in_progress +Ama’s Kitchen +${hero.heroCode}`),
    ]);
  });

  it('says when the limit may hide older batches', async () => {
    const vendor = await createVendor(server);
    await createDraft(vendor);
    await createDraft(vendor);

    const output = await runAdminCommand(server, 'list-batches', '--limit', '1');

    expect(output).toMatch(/-0002 .*\nRaise --limit/);
  });
});
