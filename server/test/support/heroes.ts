import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import type supertest from 'supertest';
import type { HeroAvailability } from '../../src/domain/statuses.ts';
import type { Batch } from '../../src/modules/batches/schemas.ts';
import * as operator from '../../src/modules/heroes/operator-service.ts';
import type { Stop } from '../../src/modules/stops/schemas.ts';
import {
  buildStopInput,
  createClient,
  createSubmittedBatch,
  createVendor,
  listStops,
  type TestVendor,
} from './factories.ts';
import type { TestServer } from './test-server.ts';

export interface TestHero extends operator.HeroWithToken {
  /** Sends requests with the hero's token. */
  client: supertest.Agent;
}

export interface Assignment {
  vendor: TestVendor;
  hero: TestHero;
  batch: Batch;
  stops: Stop[];
}

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const PHOTO = await createImage().jpeg().toBuffer();

export function setAvailability(hero: TestHero, availability: HeroAvailability): supertest.Test {
  return hero.client.put('/rider/availability').send({ availability });
}

/** Creates an available hero in Accra, without zones. */
export async function createHero(
  server: TestServer,
  options: Partial<operator.HeroInput> & { availability?: HeroAvailability } = {},
): Promise<TestHero> {
  const { availability = 'available', ...overrides } = options;
  const record = await operator.createHero(server, {
    fullName: 'Kofi Asante',
    heroCode: `H-${randomBytes(4).toString('hex')}`,
    phone: '+233240000102',
    cityName: 'Accra',
    zoneNames: [],
    ...overrides,
  });
  const hero = { ...record, availability, client: createClient(server, record.token) };
  await setAvailability(hero, availability).expect(200);
  return hero;
}

export function assignHero(vendor: TestVendor, batch: Batch, hero: { id: string }): supertest.Test {
  return vendor.client
    .post(`/batches/${batch.id}/assign`)
    .send({ version: batch.version, heroId: hero.id });
}

export function cancelBatch(vendor: TestVendor, batch: Batch): supertest.Test {
  return vendor.client.post(`/batches/${batch.id}/cancel`).send({ version: batch.version });
}

/** Creates an assigned batch whose stops each expect 100, and the vendor and hero if not given. */
export async function createAssignment(
  server: TestServer,
  options: { vendor?: TestVendor; hero?: TestHero; stopCount?: number } = {},
): Promise<Assignment> {
  const vendor = options.vendor ?? (await createVendor(server));
  const hero = options.hero ?? (await createHero(server));
  const stops = Array.from({ length: options.stopCount ?? 2 }, () => buildStopInput());
  const submittedBatch = await createSubmittedBatch(vendor, { stops });
  const { body: batch } = await assignHero(vendor, submittedBatch, hero).expect(200);
  return { vendor, hero, batch, stops: await listStops(vendor, batch.id) };
}

export function acceptBatch(hero: TestHero, batch: { id: string }): supertest.Test {
  return hero.client.post(`/rider/batches/${batch.id}/accept`);
}

export function startStop(hero: TestHero, stop: { id: string }): supertest.Test {
  return hero.client.post(`/rider/stops/${stop.id}/start`);
}

export function deliverStop(
  hero: TestHero,
  stop: { id: string },
  { codCollected = 100 as number | string, photo = PHOTO } = {},
): supertest.Test {
  return hero.client
    .post(`/rider/stops/${stop.id}/deliver`)
    .field('codCollected', codCollected)
    .attach('photo', photo, 'proof.jpg');
}

export function failStop(hero: TestHero, stop: { id: string }, overrides = {}): supertest.Test {
  return hero.client
    .post(`/rider/stops/${stop.id}/fail`)
    .send({ failureReason: 'refused', ...overrides });
}
