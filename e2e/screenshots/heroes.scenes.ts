import { expect, test } from '../harness/index.ts';
import { pressButton } from '../support/controls.ts';
import { Rider } from '../support/rider.ts';
import { createAssignedBatch, getHeroRow } from '../support/tracking.ts';

const SEARCH_PLACEHOLDER = 'Name, code or phone';

test('picker', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: 5 });
  await openApp(vendor, `/batches/${batch.id}/heroes?submitted=1`);
  await expect(getHeroRow(page, 'H-102')).toBeVisible();
  await capture('picker');

  await pressButton(page, 'Assign Kofi Asante');
  await capture('confirm');
  await pressButton(page, 'Choose another');

  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill('205');
  await pressButton(page, 'Assign Esi Quaye');
  await network.failRequests(/assign$/);
  await pressButton(page, 'Assign anyway');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('confirm-busy-error');
  await pressButton(page, 'Choose another');

  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill('nobody');
  await capture('no-match');

  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill('se');
  await page.getByRole('button', { name: 'My city' }).click();
  await expect(getHeroRow(page, 'H-311')).toBeVisible();
  await capture('other-cities');

  await page.getByRole('button', { name: 'Zone', exact: true }).click();
  await capture('zones');
  await page.getByRole('radio', { name: 'Any zone' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill('');
  await network.goOffline();
  await expect(page.getByText('Connect to the internet to assign a hero.')).toBeVisible();
  await capture('offline');

  await page.reload();
  await expect(page.getByText('Heroes show when you’re online')).toBeVisible();
  await capture('offline-empty');
});

test('reassignment with long names', async ({ page, createVendor, openApp, operator, capture }) => {
  const vendor = await createVendor();
  const fullName = 'Nana Kwabena Oduro-Frimpong Boakye-Yiadom Acheampong Junior';
  const zoneNames = ['East Legon', 'Cantonments', 'Airport', 'Madina', 'Spintex', 'Dansoman'];
  await Rider.create(operator, { fullName, zoneNames });
  const currentRider = await Rider.create(operator, { fullName: 'Kwabena Mensah' });
  const { batch } = await createAssignedBatch(vendor, currentRider, { stops: 1200 });
  await openApp(vendor, `/batches/${batch.id}/heroes`);
  await page.getByPlaceholder(SEARCH_PLACEHOLDER).fill('kwabena');
  await expect(page.getByText(fullName)).toBeVisible();
  await capture('reassign-long');

  await pressButton(page, `Assign ${fullName}`);
  await capture('reassign-confirm-long');
});

test('loading and errors', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch();
  await network.holdRequests('GET /heroes');
  await openApp(vendor, `/batches/${batch.id}/heroes?submitted=1`);
  await expect(page.getByPlaceholder(SEARCH_PLACEHOLDER)).toBeVisible();
  await capture('loading');

  await network.failRequests('GET /heroes');
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await capture('error');

  await network.returnEmptyList('GET /heroes');
  await page.reload();
  await expect(page.getByText('No heroes in Accra yet')).toBeVisible();
  await capture('no-heroes');

  await vendor.request('POST', `/batches/${batch.id}/cancel`, { version: batch.version });
  await expect(page.getByText('This batch can’t be assigned')).toBeVisible();
  await capture('closed');
});
