import { PassThrough } from 'node:stream';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { SubscriberRegistry } from '../../src/realtime/subscriber-registry.ts';
import { Subscriber } from '../../src/realtime/subscriber.ts';

const HERO_NOTIFICATION = {
  kind: 'cityEvent',
  cityId: 'accra',
  event: { type: 'hero.updated', heroId: 'hero-1' },
} as const;

function buildBatchNotification(vendorId) {
  return { kind: 'vendorEvent', vendorId, event: { type: 'batch.deleted', batchId: '1' } } as const;
}

function addSubscriber(registry, vendorId, { bufferedAmount = 0, isAttached = true } = {}) {
  const socket = new PassThrough();
  const subscriber = new Subscriber({ vendorId, sessionId: 'session-1' }, socket);
  subscriber.access = { approvalStatus: 'approved', cityId: 'accra' };
  const eventTypes = [];
  const recordEvent = (message) => eventTypes.push(JSON.parse(message).type);
  if (isAttached) subscriber.attach({ bufferedAmount, send: recordEvent, on: () => {} });
  registry.add(subscriber);
  return { socket, eventTypes };
}

function createRegistry(subscriberCount) {
  const registry = new SubscriberRegistry();
  const clients = Array.from({ length: subscriberCount }, (_, index) =>
    addSubscriber(registry, `vendor-${index}`),
  );
  return { registry, clients };
}

describe('a broadcast', () => {
  it('reaches each of many subscribers once', async () => {
    const { registry, clients } = createRegistry(250);

    registry.deliver(HERO_NOTIFICATION);

    await expect
      .poll(() => clients.map(({ eventTypes }) => eventTypes))
      .toEqual(Array(250).fill(['hero.updated']));
  });

  it('yields to the event loop before it reaches all of them', async () => {
    const { registry, clients } = createRegistry(250);

    registry.deliver(HERO_NOTIFICATION);
    await waitForNextTurn();

    expect(clients[0].eventTypes).toHaveLength(1);
    expect(clients.at(-1).eventTypes).toHaveLength(0);
  });

  it("precedes a vendor's later event, which is sent at once", () => {
    const { registry, clients } = createRegistry(1);

    registry.deliver(HERO_NOTIFICATION);
    registry.deliver(buildBatchNotification('vendor-0'));

    expect(clients[0].eventTypes).toEqual(['hero.updated', 'batch.deleted']);
  });
});

describe('a subscriber', () => {
  it('is disconnected when it falls more than 1 MB behind', () => {
    const registry = new SubscriberRegistry();
    const { socket } = addSubscriber(registry, 'vendor-0', { bufferedAmount: 1024 * 1024 + 1 });

    registry.deliver(buildBatchNotification('vendor-0'));

    expect(socket.destroyed).toBe(true);
  });

  it('is disconnected when its session ends during the handshake', () => {
    const registry = new SubscriberRegistry();
    const { socket } = addSubscriber(registry, 'vendor-0', { isAttached: false });

    registry.deliver({ kind: 'sessionEnded', vendorId: 'vendor-0', sessionId: 'session-1' });

    expect(socket.destroyed).toBe(true);
  });
});
