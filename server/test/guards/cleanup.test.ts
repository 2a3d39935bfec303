import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { SESSION_IDLE_TIMEOUT_DAYS } from '../../src/modules/auth/service.ts';
import {
  IDEMPOTENCY_KEY_LIFETIME_DAYS,
  removeExpiredData,
  startCleanupJob,
} from '../../src/modules/cleanup/service.ts';
import { createPool } from '../../src/db/pool.ts';
import { storePhoto } from '../../src/media/photos.ts';
import { MILLISECONDS_PER_DAY } from '../../src/time/clock.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { readAllRows } from '../support/database.ts';
import { buildBatchInput, createVendor, PASSWORD } from '../support/factories.ts';
import { createAssignment, deliverStop, PHOTO, startStop } from '../support/heroes.ts';
import { WAIT_OPTIONS } from '../support/processes.ts';
import { useTestServer } from '../support/test-server.ts';

const MINUTE_MS = 60_000;
const SESSION_LIFETIME_MS = SESSION_IDLE_TIMEOUT_DAYS * MILLISECONDS_PER_DAY;

const server = useTestServer();
let vendor;

beforeEach(async () => {
  // The rate limiter reads the system's time.
  server.clock.set(new Date());
  vendor = await createVendor(server);
  await server.client.post('/auth/forgot').send({ email: vendor.email }).expect(204);
  await vendor.client.post('/batches').set('Idempotency-Key', 'key-1').send(buildBatchInput());
});

async function countRows(table) {
  return (await readAllRows(server.pool))[table].length;
}

describe.each([
  ['sessions', SESSION_LIFETIME_MS],
  ['password_resets', 15 * MINUTE_MS],
  ['rate_limits', 60 * MINUTE_MS],
  ['idempotency_keys', IDEMPOTENCY_KEY_LIFETIME_DAYS * MILLISECONDS_PER_DAY],
])('the rows of %s', (table, lifetimeMs) => {
  it('stay until they expire', async () => {
    server.clock.advance(lifetimeMs - 1);

    await removeExpiredData(server);

    expect(await countRows(table)).toBeGreaterThan(0);
  });

  it('are removed afterwards, also by two instances at once', async () => {
    server.clock.advance(lifetimeMs + MINUTE_MS);

    await Promise.all([removeExpiredData(server), removeExpiredData(server)]);

    expect(await countRows(table)).toBe(0);
  });
});

describe('the cleanup', () => {
  it('keeps an idempotency key for longer than its session', async () => {
    server.clock.advance(SESSION_LIFETIME_MS + MILLISECONDS_PER_DAY);

    await removeExpiredData(server);

    expect(await countRows('idempotency_keys')).toBe(1);
  });

  it("removes a deleted account's photo that could not be removed at once", async () => {
    const { mediaStore } = server;
    const { body } = await vendor.client.put('/vendor/photo').attach('photo', PHOTO, 'shop.jpg');
    server.mediaStore = { ...mediaStore, remove: () => Promise.reject(new Error('I/O error')) };
    await vendor.client.post('/auth/delete-account').send({ password: PASSWORD }).expect(204);
    server.mediaStore = mediaStore;

    await removeExpiredData(server);

    expect(await mediaStore.read(body.photoKey)).toBeNull();
  });

  it('removes an upload whose transaction never committed', async () => {
    const photoKey = await storePhoto(server, PHOTO);
    server.clock.advance(MILLISECONDS_PER_DAY);

    await removeExpiredData(server);

    expect(await server.mediaStore.read(photoKey)).toBeNull();
  });

  it('keeps an upload whose transaction may still commit', async () => {
    const photoKey = await storePhoto(server, PHOTO);

    await removeExpiredData(server);

    expect(await server.mediaStore.read(photoKey)).not.toBeNull();
  });

  it('keeps the photos that are in use', async () => {
    const { hero, stops } = await createAssignment(server, { vendor });
    await startStop(hero, stops[0]).expect(200);
    await deliverStop(hero, stops[0]).expect(200);
    await vendor.client.put('/vendor/photo').attach('photo', PHOTO, 'shop.jpg').expect(200);
    server.clock.advance(30 * MILLISECONDS_PER_DAY);

    await removeExpiredData(server);

    expect((await vendor.client.get(`/stops/${stops[0].id}/proof`)).status).toBe(200);
    expect((await vendor.client.get('/vendor/photo')).status).toBe(200);
  });

  it('runs again after a failure', async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const pool = createPool(proxy.databaseUrl, server.logger);
    server.clock.advance(SESSION_LIFETIME_MS);
    proxy.isRefusing = true;
    const job = startCleanupJob({ ...server, pool }, 50);
    onTestFinished(() => job.stop().then(() => pool.end()));
    await expect.poll(() => proxy.refusalCount, WAIT_OPTIONS).toBeGreaterThan(0);

    proxy.isRefusing = false;

    await expect.poll(() => countRows('sessions'), WAIT_OPTIONS).toBe(0);
  });
});
