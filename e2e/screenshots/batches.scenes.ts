import { expect, test } from '../harness/index.ts';
import { pressButton } from '../support/controls.ts';
import {
  addSampleHistory,
  createLargeBatch,
  getBatchCards,
  searchBatches,
} from '../support/history.ts';

test('filled', async ({ page, createVendor, operator, openApp, capture }) => {
  test.slow();
  const vendor = await createVendor();
  await addSampleHistory(operator, vendor);
  await openApp(vendor, '/batches');
  await expect(getBatchCards(page, 'batches').first()).toBeVisible();
  await capture('list');

  await pressButton(page, 'Yesterday');
  await pressButton(page, 'Assigned');
  await expect(page.getByText('No batches with this status')).toBeVisible();
  await capture('empty-filter');

  await pressButton(page, 'Show all batches');
  await searchBatches(page, 'Zzyzx');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('empty-search');

  await page.getByRole('searchbox').fill('ama');
  await expect(getBatchCards(page, 'batches').first()).toBeVisible();
  await capture('search');
});

test('empty, and a draft made offline', async ({
  page,
  createVendor,
  openApp,
  network,
  capture,
}) => {
  await openApp(await createVendor(), '/batches');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await network.goOffline();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await capture('empty-offline');

  await page.getByRole('button', { name: 'Create a batch' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  await pressButton(page, 'Today');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('phone-draft');
});

test('empty, unapproved', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor({ approvalStatus: 'pending' }), '/batches');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await capture('empty-unapproved');
});

test('loading and error', async ({ page, createVendor, openApp, network, capture }) => {
  await network.holdRequests('GET /batches');
  await openApp(await createVendor(), '/batches');
  await expect(page.getByRole('button', { name: 'New batch' })).toBeVisible();
  await capture('loading');

  await network.failRequests('GET /batches');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});

test('long names and large amounts', async ({ page, createVendor, operator, openApp, capture }) => {
  const vendor = await createVendor();
  await createLargeBatch(operator, vendor);
  await openApp(vendor, '/batches');
  await expect(getBatchCards(page, 'batches')).toBeVisible();
  await capture('large');
});

test('a failed next page', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  await Promise.all(Array.from({ length: 35 }, () => vendor.createSubmittedBatch({ stops: 1 })));
  await openApp(vendor, '/batches');
  await getBatchCards(page, 'batches').first().hover();
  await network.failRequests('GET /batches');

  const failureNotice = page.getByText('Older batches didn’t load.');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(failureNotice).toBeInViewport({ timeout: 500 });
  }).toPass();
  await capture('next-page-failed', failureNotice);
});
