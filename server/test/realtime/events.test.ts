import { describe, expect, it } from 'vitest';
import { updateHero } from '../../src/modules/heroes/operator-service.ts';
import { closeBatch } from '../../src/modules/rider/operator-service.ts';
import { realtimeEventSchema } from '../../src/realtime/events.ts';
import {
  buildBatchInput,
  createDraft,
  createVendor,
  getBatch,
  listStops,
  submitDraft,
} from '../support/factories.ts';
import {
  acceptBatch,
  assignHero,
  cancelBatch,
  createAssignment,
  createHero,
  deliverStop,
  failStop,
  setAvailability,
  startStop,
} from '../support/heroes.ts';
import { openSocket } from '../support/sockets.ts';
import { START_TIME, useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function createSubscribedAssignment(options = {}) {
  const assignment = await createAssignment(server, options);
  return { ...assignment, socket: await openSocket(server, assignment.vendor) };
}

async function readEventsOfType(socket, expectedType) {
  return (await socket.readEvents()).filter(({ type }) => type === expectedType);
}

describe('draft events', () => {
  it('asks for a refetch after a create, a save and a submit', async () => {
    const vendor = await createVendor(server);
    const socket = await openSocket(server, vendor);

    const { id } = await createDraft(vendor);
    const response = await vendor.client
      .put(`/batches/${id}`)
      .send(buildBatchInput({ version: 1 }));
    await submitDraft(vendor, response.body).expect(200);

    const expectedFields = { type: 'batch.updated', batchId: id, requiresRefetch: true };
    expect(await socket.readEvents()).toMatchObject([
      { ...expectedFields, version: 1, status: 'draft' },
      { ...expectedFields, version: 2, status: 'draft' },
      { ...expectedFields, version: 3, status: 'submitted' },
    ]);
  });

  it('sends batch.deleted', async () => {
    const vendor = await createVendor(server);
    const { id } = await createDraft(vendor);
    const socket = await openSocket(server, vendor);

    await vendor.client.delete(`/batches/${id}`).expect(204);

    expect(await socket.readEvents()).toEqual([{ type: 'batch.deleted', batchId: id }]);
  });
});

describe('batch and stop events', () => {
  it.each([
    ['an acceptance', ({ hero, batch }) => acceptBatch(hero, batch)],
    ['a cancellation', ({ vendor, batch }) => cancelBatch(vendor, batch)],
    ['a start', ({ hero, stops }) => startStop(hero, stops[0])],
    [
      'a reassignment',
      async ({ vendor, batch }) => assignHero(vendor, batch, await createHero(server)),
    ],
    [
      'the last delivery',
      ({ hero, stops }) => startStop(hero, stops[0]).then(() => deliverStop(hero, stops[0])),
    ],
  ])('batch.updated carries every field that %s changes', async (_, changeBatch) => {
    const fixture = await createSubscribedAssignment({ stopCount: 1 });
    server.clock.advance(60_000);

    await changeBatch(fixture);

    const events = await readEventsOfType(fixture.socket, 'batch.updated');
    const { type, batchId, requiresRefetch, ...fields } = events.at(-1);
    expect(requiresRefetch).toBe(false);
    expect({ ...fixture.batch, ...fields }).toEqual(await getBatch(fixture.vendor, batchId));
  });

  it.each([
    ['a delivery', deliverStop],
    ['a failure', (hero, stop) => failStop(hero, stop, { failureNote: 'Too late' })],
  ])('stop.updated carries every field that %s changes', async (_, finishStop) => {
    const { vendor, hero, batch, stops, socket } = await createSubscribedAssignment();
    await startStop(hero, stops[0]).expect(200);
    server.clock.advance(60_000);

    await finishStop(hero, stops[0]).expect(200);

    const events = await readEventsOfType(socket, 'stop.updated');
    const { type, stopId, batchReference, version, ...fields } = events.at(-1);
    expect({ ...stops[0], ...fields }).toEqual((await listStops(vendor, batch.id))[0]);
  });

  it('sends stop.updated, then batch.updated with the same version', async () => {
    const { hero, batch, stops, socket } = await createSubscribedAssignment();

    await startStop(hero, stops[1]).expect(200);

    expect(await socket.readEvents()).toMatchObject([
      { type: 'stop.updated', stopId: stops[1].id, version: batch.version + 1 },
      { type: 'batch.updated', batchId: batch.id, version: batch.version + 1 },
    ]);
  });

  it('sends events that have exactly the fields of RealtimeEvent', async () => {
    const { hero, stops, socket } = await createSubscribedAssignment({ stopCount: 1 });

    await startStop(hero, stops[0]).expect(200);
    await deliverStop(hero, stops[0]).expect(200);

    const events = await socket.readEvents();
    expect(realtimeEventSchema.array().length(5).parse(events)).toEqual(events);
  });

  it('fits the longest failure note into a notification', async () => {
    const { hero, stops, socket } = await createSubscribedAssignment();
    await startStop(hero, stops[0]).expect(200);
    // JSON spells a control character with 6 bytes, the most that any character takes.
    const failureNote = '\u0001'.repeat(500);

    await failStop(hero, stops[0], { failureNote }).expect(200);

    expect((await readEventsOfType(socket, 'stop.updated')).at(-1)).toMatchObject({ failureNote });
  });

  it('sends nothing for a repeated request', async () => {
    const { hero, stops, socket } = await createSubscribedAssignment();
    await startStop(hero, stops[0]).expect(200);
    await socket.readEvents();

    await startStop(hero, stops[0]).expect(200);

    expect(await socket.readEvents()).toEqual([]);
  });

  it('sends one batch event, and no stop events, when the operator closes a batch', async () => {
    const { hero, batch, stops, socket } = await createSubscribedAssignment({ stopCount: 60 });
    await startStop(hero, stops[0]).expect(200);
    await socket.readEvents();

    await closeBatch(server, batch.reference, 'The motorbike broke down');

    expect(await socket.readEvents()).toMatchObject([
      { type: 'batch.updated', status: 'completed', failedCount: 60, requiresRefetch: true },
      { type: 'hero.availability', activeBatchCount: 0 },
    ]);
  });
});

describe('hero events', () => {
  it('sends a change of availability', async () => {
    const { hero, socket } = await createSubscribedAssignment();

    await setAvailability(hero, 'busy').expect(200);

    expect(await socket.readEvents()).toEqual([
      {
        type: 'hero.availability',
        heroId: hero.id,
        availability: 'busy',
        activeBatchCount: 1,
        lastSeenAt: START_TIME,
      },
    ]);
  });

  it("sends both heroes' counts after a reassignment", async () => {
    const newHero = await createHero(server);
    const { vendor, hero, batch, socket } = await createSubscribedAssignment();

    await assignHero(vendor, batch, newHero).expect(200);

    const events = await readEventsOfType(socket, 'hero.availability');
    const counts = Object.fromEntries(events.map((item) => [item.heroId, item.activeBatchCount]));
    expect(counts).toEqual({ [hero.id]: 0, [newHero.id]: 1 });
  });

  it("sends the hero's count after a cancellation", async () => {
    const { vendor, batch, socket } = await createSubscribedAssignment();

    await cancelBatch(vendor, batch).expect(200);

    const events = await readEventsOfType(socket, 'hero.availability');
    expect(events).toMatchObject([{ activeBatchCount: 0 }]);
  });

  it.each([
    [14, 0],
    [15, 1],
  ])('after %d minutes unseen, a request sends %d events', async (minutes, expectedCount) => {
    const { hero, socket } = await createSubscribedAssignment();
    server.clock.advance(minutes * 60_000);

    await setAvailability(hero, 'available').expect(200);

    expect(await socket.readEvents()).toHaveLength(expectedCount);
  });

  it("tells a city's vendors when the operator moves its hero to another city", async () => {
    const hero = await createHero(server);
    const socket = await openSocket(server, await createVendor(server));

    await updateHero(server, hero.heroCode, { cityName: 'Kumasi', zoneNames: [] });

    expect(await socket.readEvents()).toEqual([{ type: 'hero.updated', heroId: hero.id }]);
  });
});
