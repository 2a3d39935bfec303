import type { Page } from '@playwright/test';

import { expect, test } from '../harness/index.ts';
import { pressButton } from '../support/controls.ts';
import {
  addSampleHistory,
  createLargeBatch,
  finishStops,
  getAccraMidnight,
  scrollToTop,
  submitBatchAt,
} from '../support/history.ts';
import { Rider } from '../support/rider.ts';

async function scrollToDifferences(page: Page): Promise<void> {
  const heading = page.getByRole('heading', { name: 'Short and over payments' });
  await expect(async () => {
    await page.getByTestId('statement-list').hover();
    await page.mouse.wheel(0, 400);
    await expect(heading).toBeInViewport({ timeout: 500 });
  }).toPass();
  await scrollToTop(heading);
}

test('filled', async ({ page, createVendor, operator, openApp, network, capture }) => {
  test.slow();
  const vendor = await createVendor();
  await addSampleHistory(operator, vendor);
  await openApp(vendor, '/reports/cash?range=week');
  await expect(page.getByTestId('statement-summary')).toBeVisible();
  await capture('statement');

  await scrollToTop(page.getByRole('heading', { name: 'By hero' }));
  await capture('heroes');

  await scrollToDifferences(page);
  await network.goOffline();
  await expect(page.getByText('Connect to the internet to export.')).toBeVisible();
  await capture('differences-offline');
});

test('date picker', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor(), '/reports/cash');
  await pressButton(page, 'Choose dates');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /^\w{3} 9 / }).click();
  await page.getByRole('button', { name: /^\w{3} 18 / }).click();
  await capture('date-picker');
});

test('differs from the Dashboard', async ({ page, createVendor, operator, openApp, capture }) => {
  const vendor = await createVendor();
  const batch = await submitBatchAt(operator, vendor, getAccraMidnight(0, -3_600_000));
  await finishStops(vendor, await Rider.create(operator), batch, [120]);
  await openApp(vendor, '/reports/cash');
  await expect(page.getByText('The Dashboard shows')).toBeVisible();
  await capture('dashboard-difference');
});

test('loading, error and empty', async ({ page, createVendor, openApp, network, capture }) => {
  await network.holdRequests('GET /reports/cod');
  await openApp(await createVendor(), '/reports/cash');
  await expect(page.getByRole('heading', { name: 'Cash statement' })).toBeVisible();
  await capture('loading');

  await network.failRequests('GET /reports/cod');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await network.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No stops for')).toBeVisible();
  await capture('empty');
});

test('long names and large amounts', async ({ page, createVendor, operator, openApp, capture }) => {
  const vendor = await createVendor();
  await createLargeBatch(operator, vendor);
  await openApp(vendor, '/reports/cash');
  await expect(page.getByTestId('statement-summary')).toBeVisible();
  await capture('large');

  await scrollToDifferences(page);
  await capture('large-heroes');
});
