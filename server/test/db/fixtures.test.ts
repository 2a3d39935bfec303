import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import pg from 'pg';
import { beforeAll, describe, expect, it } from 'vitest';
import { listMigrationNames } from '../../src/db/migrations.ts';
import { createTemporaryDatabase, readAllRows } from '../support/database.ts';
import { createClient, createSubmittedBatch } from '../support/factories.ts';
import { createTestServer, startTestServer, useTestServer } from '../support/test-server.ts';

const DIRECTORY_URL = new URL('fixtures/', import.meta.url);

const fixtureNames = (await readdir(DIRECTORY_URL))
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => basename(fileName, '.sql'));

const newServer = useTestServer();

/** Returns the database's URL, and the names of its tables that have no row. */
async function restoreFixture(name: string) {
  const databaseUrl = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL(`${name}.sql`, DIRECTORY_URL), 'utf8'));
  await client.query('RESET search_path');
  const tables = Object.entries(await readAllRows(client));
  await client.end();
  return { databaseUrl, emptyTables: tables.filter(([, rows]) => rows.length === 0) };
}

async function describeSchema({ pool }) {
  const { rows } = await pool.query(
    `SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable) AS line
     FROM information_schema.columns WHERE table_schema = 'public'
     UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
     ORDER BY line`,
  );
  return rows.map(({ line }) => line);
}

it('has a fixture of the newest migration, which `npm run write-fixture` creates', async () => {
  expect(fixtureNames).toContain((await listMigrationNames()).at(-1));
});

describe.each(fixtureNames)('the database of %s', async (name) => {
  const fixture = JSON.parse(await readFile(new URL(`${name}.json`, DIRECTORY_URL), 'utf8'));
  const server = createTestServer();
  let restored;
  let client;

  beforeAll(async () => {
    restored = await restoreFixture(name);
    const stopServer = await startTestServer(server, restored.databaseUrl);
    server.clock.set(fixture.time);
    client = createClient(server, fixture.token);
    return stopServer;
  });

  it('has rows in every table', () => {
    expect(restored.emptyTables).toEqual([]);
  });

  it('migrates to the columns and indexes of a new database', async () => {
    expect(await describeSchema(server)).toEqual(await describeSchema(newServer));
  });

  it.each(Object.keys(fixture.responses))('still answers %s as it did', async (path) => {
    expect((await client.get(path)).body).toMatchObject(fixture.responses[path]);
  });

  it('still accepts its password', async () => {
    expect((await server.client.post('/auth/login').send(fixture.credentials)).status).toBe(200);
  });

  it('still recognizes a resent write', async () => {
    const request = client.post('/batches').set('Idempotency-Key', 'key-1');

    expect((await request.send(fixture.draftInput)).status).toBe(201);
  });

  it('accepts a new batch', async () => {
    expect(await createSubmittedBatch({ client })).toMatchObject({ status: 'submitted' });
  });
});
