import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type supertest from 'supertest';
import { expect } from 'vitest';
import {
  buildBatchInput,
  buildStopInput,
  createClient,
  createVendor,
  getBatch,
  listStops,
} from '../support/factories.ts';
import { createHero, deliverStop, startStop } from '../support/heroes.ts';
import type { TestServer } from '../support/test-server.ts';

const VENDOR_COUNT = 4;
const STOP_COUNT = 3;
const RETRY_DELAY_MS = 50;

/** Create, two saves, submit and assign, then a start and a delivery for each stop. */
const WRITES_PER_BATCH = 5 + 2 * STOP_COUNT;

interface WorkloadOptions {
  getUrl: () => string;
  /** Is not awaited by the other clients, so it hits their requests in progress. */
  injectFault: () => Promise<void>;
  /** The number of acknowledged writes between two faults. */
  faultInterval: number;
}

/**
 * Takes each of several vendors' batches from creation to completion while faults occur. Like the
 * apps, a client resends a write until it is answered. Returns what each failed attempt got.
 */
export async function runWorkload(server: TestServer, options: WorkloadOptions) {
  const failures: (number | 'no response')[] = [];
  let acknowledgedCount = 0;

  async function sendUntilAnswered(token: string, send: (client) => supertest.Test) {
    const key = randomUUID();
    while (true) {
      const request = send(createClient({ url: options.getUrl() }, token));
      const response = await request.set('Idempotency-Key', key).catch(() => null);
      if (response?.ok) {
        acknowledgedCount += 1;
        if (acknowledgedCount % options.faultInterval === 0) await options.injectFault();
        return response.body;
      }
      if (response && response.status !== 503) throw new Error(`Unexpected: ${response.text}`);
      failures.push(response?.status ?? 'no response');
      await delay(RETRY_DELAY_MS);
    }
  }

  async function completeBatch({ vendor, hero }) {
    const sendWrite = (method, path, body) =>
      sendUntilAnswered(vendor.token, (client) => client[method](path).send(body));
    const input = buildBatchInput();
    const path = `/batches/${input.id}`;

    let batch = await sendWrite('post', '/batches', input);
    while (input.stops.length < STOP_COUNT) {
      input.stops.unshift(buildStopInput());
      batch = await sendWrite('put', path, { ...input, version: batch.version });
    }
    const expectedTotalCost = batch.totalCost;
    batch = await sendWrite('post', `${path}/submit`, {
      version: batch.version,
      expectedTotalCost,
    });
    await sendWrite('post', `${path}/assign`, { version: batch.version, heroId: hero.id });
    for (const stop of input.stops) {
      await sendUntilAnswered(hero.token, (client) => startStop({ ...hero, client }, stop));
      await sendUntilAnswered(hero.token, (client) => deliverStop({ ...hero, client }, stop));
    }
    return { vendor, input };
  }

  const pairs = [];
  while (pairs.length < VENDOR_COUNT) {
    pairs.push({ vendor: await createVendor(server), hero: await createHero(server) });
  }
  return { failures, results: await Promise.all(pairs.map(completeBatch)) };
}

/** Every write increments the version, so the version shows both a lost and a repeated one. */
export async function expectEachWriteAppliedOnce(results): Promise<void> {
  for (const { vendor, input } of results) {
    expect(await getBatch(vendor, input.id)).toMatchObject({
      version: WRITES_PER_BATCH,
      status: 'completed',
      deliveredCount: STOP_COUNT,
      codCollected: 100 * STOP_COUNT,
    });
    expect(await listStops(vendor, input.id)).toMatchObject(input.stops);
    const { body: recipients } = await vendor.client.get('/recipients');
    expect(recipients.items).toMatchObject([{ deliveryCount: STOP_COUNT }]);
    for (const { id } of input.stops) await vendor.client.get(`/stops/${id}/proof`).expect(200);
  }
}
