import { randomUUID } from 'node:crypto';

import type { ServiceContext } from '../server/src/dependencies.ts';
import { insertCity, upsertZone } from '../server/src/modules/cities/queries.ts';
import { setTariff } from '../server/src/modules/cities/service.ts';
import { expect, test } from './harness/index.ts';
import { signIn } from './support/account.ts';
import { fillField, pressButton } from './support/controls.ts';
import {
  addStop,
  expectSyncState,
  getEditor,
  getStopRows,
  HERO_PICKER_URL,
  listBatches,
  openDraft,
  startBatch,
} from './support/editor.ts';

const FEES = { baseFee: 10, perKmFee: 3, minFee: 15 };
const CITY_CENTER = { lat: 9.4, lng: -0.85 };

/** Tests that run in parallel share Accra, so one that changes a tariff needs a city of its own. */
async function createCity(operator: ServiceContext) {
  const city = await insertCity(operator.pool, `Tamale ${randomUUID().slice(0, 8)}`, CITY_CENTER);
  const polygon = [
    { lat: 9.3, lng: -1 },
    { lat: 9.3, lng: -0.7 },
    { lat: 9.5, lng: -0.7 },
    { lat: 9.5, lng: -1 },
  ];
  await upsertZone(operator.pool, { cityId: city.id, name: 'Central', polygon });
  await setTariff(operator, city.name, FEES);
  return city;
}

test('a tariff change before Submit is confirmed by the vendor', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const city = await createCity(operator);
  const pickup = { pickupLat: CITY_CENTER.lat, pickupLng: CITY_CENTER.lng };
  const vendor = await createVendor({ cityId: city.id, ...pickup });
  await openApp(vendor);
  await startBatch(page);
  await addStop(page, { point: { lat: 9.444966, lng: CITY_CENTER.lng } });
  await expect(page.getByTestId('total-cost')).toContainText('GH₵29.50');
  await expectSyncState(page, 'Saved');
  await setTariff(operator, city.name, { ...FEES, baseFee: 12 });

  await pressButton(page, 'Submit');

  await expect(page.getByText('The price has changed')).toBeVisible();
  expect(await listBatches(vendor)).toMatchObject([{ status: 'draft' }]);
  await pressButton(page, 'Submit for GH₵31.50');
  await expect(page).toHaveURL(HERO_PICKER_URL);
  expect(await listBatches(vendor)).toMatchObject([{ status: 'submitted', totalCost: 31.5 }]);
});

test('a lost response to create gives one batch and no conflict', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  await network.dropResponses('POST /batches');
  await openApp(vendor);
  await startBatch(page);
  await addStop(page);
  await expect.poll(() => listBatches(vendor)).toHaveLength(1);

  await page.reload();
  await network.restoreRequests();

  await expectSyncState(page, 'Saved');
  await expect(page.getByText(/another phone/)).toBeHidden();
  expect(await listBatches(vendor)).toMatchObject([{ stopCount: 1 }]);
});

test('a lost response to save gives one batch and no conflict', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 1 });
  await network.dropResponses(`PUT /batches/${draft.id}`);
  await openApp(vendor);
  await openDraft(page, draft);
  await addStop(page);
  await expect.poll(() => listBatches(vendor)).toMatchObject([{ stopCount: 2 }]);

  await page.reload();
  await network.restoreRequests();

  await expectSyncState(page, 'Saved');
  await expect(page.getByText(/another phone/)).toBeHidden();
  expect(await listBatches(vendor)).toMatchObject([{ version: draft.version + 1 }]);
});

test('a lost response to submit gives one batch and no conflict', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft();
  await openApp(vendor);
  await openDraft(page, draft);
  await network.dropResponses(`POST /batches/${draft.id}/submit`);
  await network.failRequests(`GET /batches/${draft.id}`);
  await pressButton(page, 'Submit');
  await expect(page.getByText('Checking whether this batch went through')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Submit', exact: true })).toBeDisabled();
  await network.restoreRequests();

  await expect(page.getByText('This batch was submitted')).toBeVisible();
  await expect(page.getByText(/another phone/)).toBeHidden();
  expect(await listBatches(vendor)).toMatchObject([{ id: draft.id, status: 'submitted' }]);
});

test('a half-typed stop 9 comes back as typed after a relaunch', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 8 });
  await openApp(vendor);
  await openDraft(page, draft);
  await pressButton(page, 'Add stop');
  await fillField(page, 'Recipient phone', '055 00');
  await fillField(page, 'Recipient name', 'Kwa');
  await fillField(page, 'Cash to collect', '12.');

  await page.goto('/');
  await openDraft(page, draft);
  await pressButton(page, /Unfinished stop/);

  await expect(page.getByRole('heading', { name: 'Stop 9' })).toBeVisible();
  await expect(page.getByLabel('Recipient phone')).toHaveValue('055 00');
  await expect(page.getByLabel('Recipient name')).toHaveValue('Kwa');
  await expect(page.getByLabel('Cash to collect')).toHaveValue('12.');
});

test('an unsynced draft survives a 401 and syncs after the next sign-in', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  await openApp(vendor);
  await startBatch(page);
  await network.failRequests('POST /batches', { status: 401, code: 'unauthorized' });
  await addStop(page);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await network.restoreRequests();

  await signIn(page, vendor.email, vendor.password);

  await expect(page.getByTestId('batch-card').filter({ hasText: '1 stop' })).toBeVisible();
  await expect.poll(() => listBatches(vendor)).toMatchObject([{ status: 'draft', stopCount: 1 }]);
});

test('a batch is built and priced after an offline launch, and submitted once online', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: [{ recipientName: 'Efua Mensah' }] });
  await openApp(vendor);
  await startBatch(page);
  await expect(page.getByTestId('total-cost')).toContainText('GH₵0.00');
  await pressButton(page, 'Back');
  await network.goOffline();
  await page.reload();

  await startBatch(page);
  await addStop(page, { phone: '055 000 0302', cod: '40' });
  await pressButton(page, 'Add stop');
  await pressButton(page, /Efua Mensah/);
  await pressButton(page, 'Save stop');

  await expect(getStopRows(page)).toHaveText([/GH₵29\.50/, /GH₵45\.50/]);
  await expect(page.getByTestId('total-cost')).toContainText('GH₵75.00');
  await expect(getEditor(page).getByText('You’re offline. Drafts are saved')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit', exact: true })).toBeDisabled();
  await network.goOnline();
  await pressButton(page, 'Submit');
  await expect(page).toHaveURL(HERO_PICKER_URL);
  expect((await listBatches(vendor))[0]).toMatchObject({ status: 'submitted', totalCost: 75 });
});
