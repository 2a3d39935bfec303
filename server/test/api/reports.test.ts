import { beforeEach, describe, expect, it } from 'vitest';
import { EXPORT_PAGE_LENGTH } from '../../src/modules/reports/service.ts';
import {
  buildStopInput,
  createDraft,
  createSubmittedBatch,
  createVendor,
} from '../support/factories.ts';
import { cancelBatch, createHero } from '../support/heroes.ts';
import { createWorkedBatch, finishStop, getExportRows, getStatement } from '../support/reports.ts';
import { useTestServer } from '../support/test-server.ts';

const TODAY = '2026-06-11';
const TOMORROW = '2026-06-12';

const server = useTestServer();
let vendor;
let hero;

beforeEach(async () => {
  vendor = await createVendor(server);
  hero = await createHero(server);
});

describe('GET /reports/cod', () => {
  it('splits the expected cash into its parts', async () => {
    await createWorkedBatch(vendor, hero, [
      { codCollected: 80 },
      { codAmount: 19.99, codCollected: 20 },
      { codAmount: 0.1, failureReason: 'refused' },
      { codAmount: 0.2 },
    ]);

    expect((await getStatement(vendor, TODAY)).totals).toMatchObject({
      codExpected: 120.29,
      codCollected: 100,
      codOutstanding: 0.2,
      codFailed: 0.1,
      codShort: 20,
      codOver: 0.01,
    });
  });

  it('has one row per hero, and a last one for batches without a hero', async () => {
    const otherHero = await createHero(server);
    await createSubmittedBatch(vendor);
    await createWorkedBatch(vendor, hero, [{ codCollected: 40 }]);
    await createWorkedBatch(vendor, otherHero, [{ codCollected: 100 }]);

    expect((await getStatement(vendor, TODAY)).heroes).toMatchObject([
      { heroId: otherHero.id, totals: { codCollected: 100 } },
      { heroId: hero.id, totals: { codCollected: 40 } },
      { heroId: null, totals: { codOutstanding: 100 } },
    ]);
  });

  it('lists only the payments that differ', async () => {
    const { stops } = await createWorkedBatch(vendor, hero, [
      { codCollected: 100 },
      { codCollected: 80 },
    ]);

    expect((await getStatement(vendor, TODAY)).differences).toMatchObject([
      { stopId: stops[1].id, codAmount: 100, codCollected: 80 },
    ]);
  });

  it('moves an open stop to the present day', async () => {
    await createSubmittedBatch(vendor);
    server.clock.set(`${TOMORROW}T08:00:00Z`);

    expect((await getStatement(vendor, TODAY)).totals.openCount).toBe(0);
    expect((await getStatement(vendor, TOMORROW)).totals.openCount).toBe(1);
  });

  it.each([
    [TODAY, { codCollected: 100, codFromEarlierBatches: 0, codCollectedLater: 100 }],
    [TOMORROW, { codCollected: 0, codFromEarlierBatches: 100, codCollectedLater: 0 }],
  ])(
    'explains how %s differs from the Dashboard after an overnight delivery',
    async (date, expected) => {
      const { stops } = await createWorkedBatch(vendor, hero, [{}]);
      server.clock.set(`${TOMORROW}T08:00:00Z`);
      await finishStop(hero, stops[0], { codCollected: 100 });

      expect((await getStatement(vendor, date)).dashboard).toEqual(expected);
    },
  );

  it('leaves out drafts, cancelled batches and other vendors', async () => {
    await createDraft(vendor);
    await cancelBatch(vendor, await createSubmittedBatch(vendor)).expect(200);
    await createSubmittedBatch(await createVendor(server));

    expect(await getStatement(vendor, TODAY)).toMatchObject({
      totals: { codExpected: 0 },
      heroes: [],
    });
  });

  it.each([
    [{ from: TOMORROW, to: TODAY }, 'to'],
    [{ from: '2026-02-30', to: TODAY }, 'from'],
    [{ from: '0000-01-01', to: TODAY }, 'from'],
    [{ from: TODAY }, 'to'],
  ])('rejects the range %j', async (query, path) => {
    const response = await vendor.client.get('/reports/cod').query(query).expect(400);

    expect(response.body.errors[0].path).toBe(path);
  });
});

describe('GET /reports/stops.csv', () => {
  it('is a UTF-8 attachment that starts with a byte order mark', async () => {
    const response = await vendor.client
      .get('/reports/stops.csv')
      .query({ from: TODAY, to: TODAY });

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.headers['content-disposition']).toContain(
      `soma-stops-${TODAY}-to-${TODAY}.csv`,
    );
    expect(response.text).toMatch(/^\uFEFF"Batch",/);
  });

  it('shows a short payment', async () => {
    await createWorkedBatch(vendor, hero, [{ codCollected: 80 }]);

    expect(await getExportRows(vendor, TODAY)).toMatchObject([
      {
        'COD expected (GH₵)': '100',
        'COD collected (GH₵)': '80',
        'Short (GH₵)': '20',
        'Over (GH₵)': '0',
      },
    ]);
  });

  it('keeps Ghanaian letters, quotes, line breaks and the leading zero of a phone number', async () => {
    const addressText = 'Ɔkɔmfo "Big" House; 2nd gate,\nOsu';
    await createWorkedBatch(vendor, hero, [{ recipientName: 'Akosua Mɛnsa', addressText }]);

    expect(await getExportRows(vendor, TODAY)).toMatchObject([
      { Recipient: 'Akosua Mɛnsa', Address: addressText, Phone: '024 000 0301' },
    ]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'keeps the name %s as text',
    async (recipientName) => {
      await createWorkedBatch(vendor, hero, [{ recipientName }]);

      expect(await getExportRows(vendor, TODAY)).toMatchObject([
        { Recipient: `'${recipientName}` },
      ]);
    },
  );

  it('has every stop once when batches of the same millisecond span several pages', async () => {
    const stopCount = EXPORT_PAGE_LENGTH * 0.75;
    for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
      await createSubmittedBatch(vendor, {
        stops: Array.from({ length: stopCount }, () => buildStopInput()),
      });
    }

    const stopNames = (await getExportRows(vendor, TODAY)).map((row) => `${row.Batch} ${row.Stop}`);

    expect([stopNames.length, new Set(stopNames).size]).toEqual([stopCount * 4, stopCount * 4]);
  });
});
