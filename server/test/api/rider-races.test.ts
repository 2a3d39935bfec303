import { describe, expect, it } from 'vitest';
import { closeBatch } from '../../src/modules/rider/operator-service.ts';
import { createSubmittedBatch, createVendor, getBatch, listStops } from '../support/factories.ts';
import {
  assignHero,
  cancelBatch,
  createAssignment,
  createHero,
  deliverStop,
  failStop,
  startStop,
} from '../support/heroes.ts';
import { raceRequests } from '../support/races.ts';
import { openSocket } from '../support/sockets.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

/** Returns the responses' statuses. */
async function raceOnBatch(...requests) {
  const responses = await raceRequests(server, 'SELECT FROM batches', requests);
  return responses.map(({ status }) => status);
}

async function listStopStatuses(vendor, batch) {
  return (await listStops(vendor, batch.id)).map(({ status }) => status);
}

describe("a cancellation and a rider's start", () => {
  it('refuses the start when the cancellation locks the batch first', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server);

    const statuses = await raceOnBatch(
      () => cancelBatch(vendor, batch),
      () => startStop(hero, stops[0]),
    );

    expect(statuses).toEqual([200, 409]);
    expect((await getBatch(vendor, batch.id)).status).toBe('cancelled');
    expect(await listStopStatuses(vendor, batch)).toEqual(['pending', 'pending']);
  });

  it('refuses the cancellation when the start locks the batch first', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server);

    const statuses = await raceOnBatch(
      () => startStop(hero, stops[0]),
      () => cancelBatch(vendor, batch),
    );

    expect(statuses).toEqual([200, 409]);
    expect((await getBatch(vendor, batch.id)).status).toBe('in_progress');
  });
});

describe("a reassignment and a rider's start", () => {
  it('refuses the start when the reassignment locks the batch first', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server);
    const newHero = await createHero(server);

    const statuses = await raceOnBatch(
      () => assignHero(vendor, batch, newHero),
      () => startStop(hero, stops[0]),
    );

    expect(statuses).toEqual([200, 404]);
    expect((await getBatch(vendor, batch.id)).heroId).toBe(newHero.id);
    expect(await listStopStatuses(vendor, batch)).toEqual(['pending', 'pending']);
  });

  it('refuses the reassignment when the start locks the batch first', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server);
    const newHero = await createHero(server);

    const statuses = await raceOnBatch(
      () => startStop(hero, stops[0]),
      () => assignHero(vendor, batch, newHero),
    );

    expect(statuses).toEqual([200, 409]);
    expect((await getBatch(vendor, batch.id)).heroId).toBe(hero.id);
  });
});

describe('concurrent stop changes', () => {
  async function createBatchInTransit() {
    const assignment = await createAssignment(server);
    for (const stop of assignment.stops) await startStop(assignment.hero, stop).expect(200);
    return assignment;
  }

  it('completes the batch when its last two stops finish at once', async () => {
    const { vendor, hero, batch, stops } = await createBatchInTransit();

    const statuses = await raceOnBatch(
      () => deliverStop(hero, stops[0], { codCollected: 80 }),
      () => deliverStop(hero, stops[1], { codCollected: 100 }),
    );

    expect(statuses).toEqual([200, 200]);
    expect(await getBatch(vendor, batch.id)).toMatchObject({
      status: 'completed',
      inTransitCount: 0,
      deliveredCount: 2,
      codCollected: 180,
    });
  });

  it('counts a delivery once when its repeat overlaps it', async () => {
    const { vendor, hero, batch, stops } = await createBatchInTransit();

    const statuses = await raceOnBatch(
      () => deliverStop(hero, stops[0]),
      () => deliverStop(hero, stops[0]),
    );

    expect(statuses).toEqual([200, 200]);
    expect(await getBatch(vendor, batch.id)).toMatchObject({
      deliveredCount: 1,
      codCollected: 100,
    });
  });

  it('applies only the first of a failure and a delivery of one stop', async () => {
    const { vendor, hero, batch, stops } = await createBatchInTransit();

    const statuses = await raceOnBatch(
      () => failStop(hero, stops[0]),
      () => deliverStop(hero, stops[0]),
    );

    expect(statuses).toEqual([200, 409]);
    expect(await getBatch(vendor, batch.id)).toMatchObject({ failedCount: 1, codCollected: 0 });
  });

  it('keeps a delivery that commits while the operator closes the batch', async () => {
    const { vendor, hero, batch, stops } = await createBatchInTransit();

    await raceOnBatch(
      () => deliverStop(hero, stops[0]),
      () => closeBatch(server, batch.reference, 'The motorbike broke down'),
    );

    expect(await listStopStatuses(vendor, batch)).toEqual(['delivered', 'failed']);
    expect(await getBatch(vendor, batch.id)).toMatchObject({ failedCount: 1, codCollected: 100 });
  });
});

describe('concurrent assignments', () => {
  it('swaps two heroes between batches without a deadlock', async () => {
    const first = await createAssignment(server);
    const second = await createAssignment(server);

    const responses = await raceRequests(server, 'SELECT FROM heroes', [
      () => assignHero(first.vendor, first.batch, second.hero),
      () => assignHero(second.vendor, second.batch, first.hero),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it("publishes the hero's true active batch count last", async () => {
    const vendor = await createVendor(server);
    const hero = await createHero(server);
    const batches = [await createSubmittedBatch(vendor), await createSubmittedBatch(vendor)];
    const socket = await openSocket(server, vendor);

    await raceRequests(
      server,
      'SELECT FROM heroes',
      batches.map((batch) => () => assignHero(vendor, batch, hero)),
    );

    const heroEvents = (await socket.readEvents()).filter(({ type }) => type.startsWith('hero.'));
    expect(heroEvents).toMatchObject([{ activeBatchCount: 1 }, { activeBatchCount: 2 }]);
  });
});
