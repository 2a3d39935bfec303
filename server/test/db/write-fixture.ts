import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { listMigrationNames } from '../../src/db/migrations.ts';
import { importPlaces } from '../../src/modules/places/service.ts';
import { LEGON_POINT, seedCities } from '../support/cities.ts';
import { createTemporaryDatabase } from '../support/database.ts';
import { buildBatchInput, createDraft, createVendor, PASSWORD } from '../support/factories.ts';
import { createHero, PHOTO } from '../support/heroes.ts';
import { createWorkedBatch } from '../support/reports.ts';
import { createTestServer, START_TIME, startTestServer } from '../support/test-server.ts';

// Usage: npm run write-fixture. Needs pg_dump. Writes a database at the newest migration, and the
// API's responses about it, to fixtures/.

const server = createTestServer();

/** Leaves erased rows, and a photo whose removal is still due. */
async function addDeletedAccount(hero): Promise<void> {
  const vendor = await createVendor(server);
  await createWorkedBatch(vendor, hero, [{ codCollected: 100 }]);
  server.mediaStore = { ...server.mediaStore, remove: () => Promise.reject(new Error('Refused')) };
  await vendor.client.post('/auth/delete-account').send({ password: PASSWORD }).expect(204);
}

async function fillDatabase() {
  await seedCities(server);
  await importPlaces(
    server,
    [{ name: 'Mall', category: 'shop', area: null, ...LEGON_POINT }],
    null,
  );
  const vendor = await createVendor(server);
  const hero = await createHero(server, { zoneNames: ['Legon'] });
  const { client, cityId } = vendor;
  const outcomes = [{ codCollected: 80 }, { failureReason: 'wrong_address' }, {}];
  const { batch, stops } = await createWorkedBatch(vendor, hero, outcomes);
  const draftInput = buildBatchInput();
  await client.post('/batches').set('Idempotency-Key', 'key-1').send(draftInput).expect(201);
  await client.delete(`/batches/${(await createDraft(vendor)).id}`).expect(204);
  await client.put('/vendor/photo').attach('photo', PHOTO, 'shop.jpg').expect(200);
  await client.post('/device-tokens').send({ token: 'push', platform: 'android' }).expect(204);
  await client.post('/auth/forgot').send({ email: vendor.email }).expect(204);
  await addDeletedAccount(hero);

  const date = START_TIME.slice(0, 10);
  const paths = [
    ...['/vendor', '/batches', '/recipients', '/heroes', '/dashboard'],
    ...[`/batches/${batch.id}/stops`, `/stops/${stops[0].id}`],
    ...[`/tariff?cityId=${cityId}`, `/places?cityId=${cityId}`],
    `/reports/cod?from=${date}&to=${date}`,
  ];
  const responses = {};
  for (const path of paths) responses[path] = (await client.get(path).expect(200)).body;
  const credentials = { email: vendor.email, password: PASSWORD };
  return { time: START_TIME, credentials, token: vendor.token, draftInput, responses };
}

async function dumpDatabase(): Promise<string> {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=100', server.databaseUrl];
  const { stdout } = await promisify(execFile)('pg_dump', options);
  // Drops comments and blank lines, psql's own commands, and settings that differ between versions.
  return stdout.replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

const stopServer = await startTestServer(server, await createTemporaryDatabase());
try {
  const name = (await listMigrationNames()).at(-1);
  const expectations = JSON.stringify(await fillDatabase(), null, 2);
  await writeFile(new URL(`fixtures/${name}.json`, import.meta.url), `${expectations}\n`);
  await writeFile(new URL(`fixtures/${name}.sql`, import.meta.url), await dumpDatabase());
} finally {
  await stopServer();
}
