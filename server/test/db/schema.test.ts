import { readdir } from 'node:fs/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../src/db/databases.ts';
import { runMigrations } from '../../src/db/migrations.ts';
import { createTemporaryDatabase } from '../support/database.ts';
import { createSubmittedBatch, createVendor } from '../support/factories.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

describe('migrations', () => {
  it('are applied once when two instances migrate at the same time', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));
    const fileNames = await readdir(new URL('../../migrations', import.meta.url));

    const results = await Promise.all([runMigrations(databaseUrl), runMigrations(databaseUrl)]);

    expect(results.flat().map((name) => `${name}.sql`)).toEqual(fileNames);
  });
});

describe('constraints', () => {
  it.each([
    ['failed_stops_have_reason', `stops SET status = 'failed'`],
    ['delivered_stops_have_photo', `stops SET status = 'delivered', cod_collected = 0`],
    ['only_delivered_stops_collect_cash', 'stops SET cod_collected = 5'],
    ['stops_have_recipient', 'stops SET recipient_name = NULL'],
    ['stops_status_check', `stops SET status = 'lost'`],
    ['stops_cod_amount_check', 'stops SET cod_amount = 50000.01'],
    ['amount_check', 'stops SET cod_amount = -1'],
    ['phone_number_check', `stops SET recipient_phone = '0240000301'`],
    ['longitude_check', 'stops SET lng = 1.23'],
    ['assigned_batches_have_hero', `batches SET status = 'assigned'`],
    ['submitted_batches_have_stops', 'batches SET stop_count = 0'],
    ['batches_counters_fit_stop_count', 'batches SET delivered_count = 2'],
  ])('%s rejects UPDATE %s', async (constraint, update) => {
    await createSubmittedBatch(await createVendor(server));

    await expect(server.pool.query(`UPDATE ${update}`)).rejects.toMatchObject({ constraint });
  });
});
