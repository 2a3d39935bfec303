import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPool } from '../../src/db/pool.ts';
import { createVendor } from '../support/factories.ts';
import { createHero } from '../support/heroes.ts';
import {
  createWorkedBatch,
  getDashboard,
  getExportRows,
  getStatement,
} from '../support/reports.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

afterAll(() => void vi.unstubAllEnvs());

/** Puts both Node and the database's sessions in `timeZone`. */
async function setServerTimeZone(timeZone: string) {
  vi.stubEnv('TZ', timeZone);
  const url = new URL(server.databaseUrl);
  url.searchParams.set('options', `-c timezone=${timeZone}`);
  await server.pool.end();
  server.pool = createPool(url.href, server.logger);
}

describe.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'midnight at the end of June, on a server in %s',
  (timeZone) => {
    let vendor;

    beforeEach(async () => {
      await setServerTimeZone(timeZone);
      vendor = await createVendor(server);
      const hero = await createHero(server);
      server.clock.set('2026-06-30T23:59:59.999Z');
      await createWorkedBatch(vendor, hero, [{ codCollected: 30 }]);
      server.clock.set('2026-07-01T00:00:00.000Z');
      await createWorkedBatch(vendor, hero, [{ codCollected: 1 }]);
    });

    it.each([
      ['yesterday', 30],
      ['today', 1],
    ])('bounds the period %s', async (period, expected) => {
      expect((await getDashboard(vendor, period)).codCollected).toBe(expected);
    });

    it('bounds the month', async () => {
      expect((await getDashboard(vendor, 'all')).monthBatchCount).toBe(1);
    });

    it('bounds the days of the chart', async () => {
      expect((await getDashboard(vendor)).dailyStopCounts.slice(-2)).toMatchObject([
        { date: '2026-06-30', deliveredCount: 1 },
        { date: '2026-07-01', deliveredCount: 1 },
      ]);
    });

    it('bounds the statement', async () => {
      expect((await getStatement(vendor, '2026-06-30')).totals.codCollected).toBe(30);
    });

    it('bounds the export, which shows Accra time', async () => {
      expect(await getExportRows(vendor, '2026-07-01')).toMatchObject([
        { Finished: '2026-07-01 00:00' },
      ]);
    });
  },
);
