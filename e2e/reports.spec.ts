import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { expect, test } from './harness/index.ts';
import { pressButton } from './support/controls.ts';
import { finishStops, getAccraMidnight, getBatchCards, submitBatchAt } from './support/history.ts';
import { Rider } from './support/rider.ts';

/** The preview downloads the file that a phone shares. */
async function exportCsv(page: Page): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  return readFile(await (await download).path());
}

function parseCsv(bytes: Buffer): Record<string, string>[] {
  const options = { header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(bytes.toString(), options).data;
}

test('collecting 80 of 100 agrees on the Dashboard, Batch Detail, the statement and the export', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: [{ codAmount: 100 }] });
  await finishStops(vendor, await Rider.create(operator), batch, [80]);

  await openApp(vendor);
  await expect(page.getByTestId('cod-collected')).toHaveText('GH₵80.00');
  await expect(page.getByTestId('cash-card')).toContainText('of GH₵100.00 expected');

  await getBatchCards(page, 'dashboard').click();
  await expect(page.getByTestId('batch-cod-expected')).toContainText('GH₵100.00');
  await expect(page.getByTestId('batch-cod-collected')).toContainText('GH₵80.00');
  await expect(page.getByTestId('batch-stop')).toContainText('GH₵20.00 short');
  await page.goBack();

  await page.getByTestId('cash-card').click();
  const summary = page.getByTestId('statement-summary');
  await expect(summary.getByLabel('Expected: GH₵100.00')).toBeVisible();
  await expect(summary.getByLabel('Paid short: −GH₵20.00')).toBeVisible();
  await expect(summary.getByLabel('Collected: GH₵80.00')).toBeVisible();

  expect(parseCsv(await exportCsv(page))).toMatchObject([
    { 'COD expected (GH₵)': '100', 'COD collected (GH₵)': '80', 'Short (GH₵)': '20' },
  ]);
});

test('a short payment leads to its stop', async ({ page, createVendor, operator, openApp }) => {
  const vendor = await createVendor();
  const stops = [{ codAmount: 50 }, { recipientName: 'Esi Quaye', codAmount: 100 }];
  const batch = await vendor.createSubmittedBatch({ stops });
  await finishStops(vendor, await Rider.create(operator), batch, [50, 80]);
  await openApp(vendor, '/reports/cash');

  await page.getByTestId('payment-difference').click();

  await expect(page.getByTestId('stop-detail')).toContainText('Esi Quaye');
  await expect(page.getByTestId('stop-cod-collected')).toContainText('GH₵80.00');
});

test('the exported file keeps its byte order mark and Ghanaian letters', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: [{ recipientName: 'Ɔbenewaa Sɛkyi' }] });
  await openApp(vendor, '/reports/cash');

  const bytes = await exportCsv(page);

  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parseCsv(bytes)).toMatchObject([{ Recipient: 'Ɔbenewaa Sɛkyi' }]);
});

test('the statement explains cash collected today on yesterday’s batch', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await submitBatchAt(operator, vendor, getAccraMidnight(0, -1000));
  await finishStops(vendor, await Rider.create(operator), batch, [120]);

  await openApp(vendor, '/reports/cash');

  await expect(page.getByText('The Dashboard shows GH₵0.00')).toContainText(
    'includes GH₵120.00 collected on earlier batches',
  );
});

for (const [timezoneId, phoneTime, expectedDate] of [
  ['America/Los_Angeles', '2026-03-01T00:00:00Z', '2026-03-01'],
  ['Asia/Tokyo', '2026-02-28T23:59:59Z', '2026-02-28'],
] as const) {
  test.describe(`with the phone in ${timezoneId} at ${phoneTime}`, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ page, createVendor, openApp }) => {
      await page.clock.setFixedTime(phoneTime);
      await openApp(await createVendor(), '/reports/cash?range=yesterday');
    });

    test('"This month" ends on the date in Accra', async ({ page }) => {
      const monthStart = expectedDate.replace(/\d\d$/, '01');
      const request = page.waitForRequest(`**/reports/cod?from=${monthStart}&to=${expectedDate}`);

      await pressButton(page, 'This month');

      expect((await (await request).response())?.status()).toBe(200);
    });

    test('the calendar ends on the date in Accra', async ({ page }) => {
      await pressButton(page, 'Choose dates');
      const request = page.waitForRequest(`**/reports/cod?from=${expectedDate}&to=${expectedDate}`);

      await page
        .getByRole('button', { name: /^\w{3} \d+ \w{3}$/, disabled: false })
        .last()
        .click();
      await page.getByRole('button', { name: /^Show / }).click();

      expect((await (await request).response())?.status()).toBe(200);
    });
  });
}
