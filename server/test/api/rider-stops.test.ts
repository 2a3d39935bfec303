import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBatch, listStops } from '../support/factories.ts';
import {
  assignHero,
  cancelBatch,
  createAssignment,
  createHero,
  deliverStop,
  failStop,
  startStop,
} from '../support/heroes.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

const ACTIONS = { start: startStop, deliver: deliverStop, fail: failStop };
const ACTION_NAMES = Object.keys(ACTIONS);

const ACTIONS_BY_STATUS = {
  pending: [],
  in_transit: [startStop],
  delivered: [startStop, deliverStop],
  failed: [startStop, failStop],
};

/** Creates an assigned batch of two stops, of which the first has `status`. */
async function createStop(status) {
  const assignment = await createAssignment(server);
  const [stop] = assignment.stops;
  for (const action of ACTIONS_BY_STATUS[status]) await action(assignment.hero, stop).expect(200);
  return { ...assignment, stop };
}

async function readState({ vendor, batch, stop }) {
  const { body: stopDetail } = await vendor.client.get(`/stops/${stop.id}`).expect(200);
  return { stop: stopDetail, batch: await getBatch(vendor, batch.id) };
}

describe('stop transitions', () => {
  it.each([
    ['pending', 'start', 'in_transit'],
    ['in_transit', 'deliver', 'delivered'],
    ['in_transit', 'fail', 'failed'],
  ])('a stop that is %s accepts %s and becomes %s', async (status, action, expectedStatus) => {
    const fixture = await createStop(status);

    const response = await ACTIONS[action](fixture.hero, fixture.stop).expect(200);

    expect(response.body).toMatchObject({ status: expectedStatus, batchStatus: 'in_progress' });
    expect((await readState(fixture)).stop.status).toBe(expectedStatus);
  });

  it.each([
    ['pending', 'deliver'],
    ['pending', 'fail'],
    ['delivered', 'fail'],
    ['failed', 'deliver'],
  ])('a stop that is %s refuses %s', async (status, action) => {
    const fixture = await createStop(status);
    const previousState = await readState(fixture);

    const response = await ACTIONS[action](fixture.hero, fixture.stop).expect(409);

    expect(response.body.code).toBe('stop_conflict');
    expect(await readState(fixture)).toEqual(previousState);
  });

  it('records each change in the history', async () => {
    const fixture = await createStop('pending');

    server.clock.set('2026-06-11T10:05:00.000Z');
    await startStop(fixture.hero, fixture.stop).expect(200);
    server.clock.set('2026-06-11T10:20:00.000Z');
    await deliverStop(fixture.hero, fixture.stop).expect(200);

    expect((await readState(fixture)).stop.statusHistory).toEqual([
      { status: 'pending', changedAt: START_TIME },
      { status: 'in_transit', changedAt: '2026-06-11T10:05:00.000Z' },
      { status: 'delivered', changedAt: '2026-06-11T10:20:00.000Z' },
    ]);
  });

  it('stores the reason and note of a failed stop, which collects nothing', async () => {
    const fixture = await createStop('in_transit');
    const failure = { failureReason: 'wrong_address', failureNote: 'The gate is a school' };

    await failStop(fixture.hero, fixture.stop, failure).expect(200);

    expect((await readState(fixture)).stop).toMatchObject({ ...failure, codCollected: null });
  });

  it.each([0, 80, 19.99, 120])('stores %s as collected when 100 is expected', async (amount) => {
    const fixture = await createStop('in_transit');

    await deliverStop(fixture.hero, fixture.stop, { codCollected: amount }).expect(200);

    expect(await readState(fixture)).toMatchObject({
      stop: { codAmount: 100, codCollected: amount },
      batch: { codCollected: amount },
    });
  });
});

describe('repeated requests', () => {
  it.each([
    ['start', 'in_transit'],
    ['start', 'delivered'],
    ['start', 'failed'],
    ['deliver', 'delivered'],
    ['fail', 'failed'],
  ])('a repeated %s on a stop that is %s succeeds and changes nothing', async (action, status) => {
    const fixture = await createStop(status);
    const previousState = await readState(fixture);
    server.clock.advance(60_000);

    const response = await ACTIONS[action](fixture.hero, fixture.stop).expect(200);

    expect(response.body.status).toBe(status);
    expect(await readState(fixture)).toEqual(previousState);
  });

  it('accepts a repeat of the request that completed the batch', async () => {
    const { hero, stops } = await createAssignment(server, { stopCount: 1 });
    await startStop(hero, stops[0]).expect(200);
    await deliverStop(hero, stops[0]).expect(200);

    const response = await deliverStop(hero, stops[0]).expect(200);

    expect(response.body.batchStatus).toBe('completed');
  });

  it('refuses a second delivery with another amount', async () => {
    const { hero, stop } = await createStop('delivered');

    const response = await deliverStop(hero, stop, { codCollected: 80 }).expect(409);

    expect(response.body.code).toBe('stop_conflict');
  });

  it('refuses a second failure with another reason', async () => {
    const { hero, stop } = await createStop('failed');

    const response = await failStop(hero, stop, { failureReason: 'unreachable' }).expect(409);

    expect(response.body.code).toBe('stop_conflict');
  });
});

describe('batch progress', () => {
  it('puts the batch in progress, and accepts it, when its first stop starts', async () => {
    const fixture = await createStop('in_transit');

    expect((await readState(fixture)).batch).toMatchObject({
      status: 'in_progress',
      version: fixture.batch.version + 1,
      inTransitCount: 1,
      acceptedAt: START_TIME,
      startedAt: START_TIME,
      completedAt: null,
    });
  });

  it('completes the batch when its last stop finishes', async () => {
    const { vendor, hero, batch, stops } = await createStop('delivered');
    server.clock.set('2026-06-11T11:00:00.000Z');

    await startStop(hero, stops[1]).expect(200);
    await failStop(hero, stops[1]).expect(200);

    expect(await getBatch(vendor, batch.id)).toMatchObject({
      status: 'completed',
      inTransitCount: 0,
      deliveredCount: 1,
      failedCount: 1,
      startedAt: START_TIME,
      completedAt: '2026-06-11T11:00:00.000Z',
    });
  });

  it('sums the collected cash exactly', async () => {
    const { vendor, hero, batch, stops } = await createAssignment(server, { stopCount: 3 });

    for (const [index, codCollected] of [0.1, 0.2, 19.99].entries()) {
      await startStop(hero, stops[index]).expect(200);
      await deliverStop(hero, stops[index], { codCollected }).expect(200);
    }

    expect((await getBatch(vendor, batch.id)).codCollected).toBe(20.29);
  });
});

describe('access', () => {
  it.each(ACTION_NAMES)("answers 404 to %s on another hero's stop", async (action) => {
    const fixture = await createStop(action === 'start' ? 'pending' : 'in_transit');
    const previousState = await readState(fixture);

    await ACTIONS[action](await createHero(server), fixture.stop).expect(404);

    expect(await readState(fixture)).toEqual(previousState);
  });

  it.each(ACTION_NAMES)('answers 404 to %s on an unknown stop', async (action) => {
    const response = await ACTIONS[action](await createHero(server), { id: randomUUID() });

    expect(response.body.code).toBe('not_found');
  });

  it('answers 404 to a replaced hero', async () => {
    const { vendor, hero, batch, stop } = await createStop('pending');
    await assignHero(vendor, batch, await createHero(server)).expect(200);

    const response = await startStop(hero, stop);

    expect(response.status).toBe(404);
  });

  it('refuses to start a stop of a cancelled batch', async () => {
    const { vendor, hero, batch, stop } = await createStop('pending');
    await cancelBatch(vendor, batch).expect(200);

    const response = await startStop(hero, stop).expect(409);

    expect(response.body.code).toBe('batch_changed');
    expect((await listStops(vendor, batch.id))[0].status).toBe('pending');
  });
});

describe('invalid input', () => {
  it.each([
    ['', 'invalid_format'],
    ['eighty', 'invalid_format'],
    ['1e2', 'invalid_format'],
    ['-1', 'out_of_range'],
    ['50000.01', 'out_of_range'],
    ['19.999', 'too_many_decimals'],
  ])('refuses codCollected "%s" as %s', async (codCollected, code) => {
    const { hero, stop } = await createStop('in_transit');

    const response = await deliverStop(hero, stop, { codCollected }).expect(400);

    expect(response.body.errors).toEqual([{ path: 'codCollected', code }]);
  });

  it.each([
    [{ failureReason: undefined }, 'failureReason', 'required'],
    [{ failureReason: 'rain' }, 'failureReason', 'invalid_value'],
    [{ failureNote: 'a'.repeat(501) }, 'failureNote', 'too_long'],
    [{ failureNote: 'a\0' }, 'failureNote', 'invalid_characters'],
  ])('refuses invalid failure input %#', async (input, path, code) => {
    const { hero, stop } = await createStop('in_transit');

    const response = await failStop(hero, stop, input).expect(400);

    expect(response.body.errors).toEqual([{ path, code }]);
  });
});
