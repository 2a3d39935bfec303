import type { StopList } from '@/store/api';

import { setApproval } from '../server/src/modules/vendors/service.ts';
import { expect, test } from './harness/index.ts';
import { createEmail } from './harness/VendorApi.ts';
import { fillProfile } from './support/account.ts';
import { fillField, pressButton, startCountingTaps } from './support/controls.ts';
import {
  addStop,
  chooseMenuAction,
  chooseStopLocation,
  dragStop,
  expectSyncState,
  fillStopForm,
  getEditor,
  getStopRows,
  HERO_PICKER_URL,
  listBatches,
  openBatchesTab,
  openDraft,
  POINT_5_KM_AWAY,
  startBatch,
  swipeStopLeft,
} from './support/editor.ts';
import { EAST_LEGON_POINT, pickLocation } from './support/map.ts';

test('acceptance check 2: a saved draft is in Batches with its 2 stops after a relaunch', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await startBatch(page);
  await pressButton(page, 'Add stop');
  await fillStopForm(page);
  await pressButton(page, 'Save, add another');
  await expect(page.getByRole('heading', { name: 'Stop 2' })).toBeVisible();
  await fillStopForm(page, { name: 'Kofi Boateng', phone: '0550000302', point: EAST_LEGON_POINT });
  await pressButton(page, 'Save stop');
  await pressButton(page, 'Save draft');
  await expect(getEditor(page)).toBeHidden();

  await page.reload();
  await openBatchesTab(page);

  const cards = page.getByTestId('batches').getByTestId('batch-card');
  await expect(cards).toHaveText([/Draft.*2 stops/]);
});

test('acceptance check 3: a stop 5 km away is 6.5 km and costs GH₵29.50', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await startBatch(page);
  await pressButton(page, 'Add stop');

  await fillStopForm(page, { point: POINT_5_KM_AWAY });

  await expect(page.getByTestId('stop-distance')).toContainText('6.5 km');
  await expect(page.getByTestId('stop-cost')).toContainText('GH₵29.50');
  await pressButton(page, 'Save stop');
  await expect(getStopRows(page)).toHaveText([/GH₵29\.50.*6\.5 km/]);
});

test('acceptance check 5: the phone number "02412345" is invalid', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await startBatch(page);
  await pressButton(page, 'Add stop');

  await fillField(page, 'Recipient phone', '02412345');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Invalid phone number')).toBeVisible();
});

test('acceptance check 6: a batch without stops cannot be submitted', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await openApp(vendor);
  await startBatch(page);

  await pressButton(page, 'Submit');

  await expect(page.getByText('Add at least one stop', { exact: true })).toBeVisible();
  expect(await listBatches(vendor)).toEqual([]);
});

test('a new vendor signs up, is approved and submits a batch', async ({ page, operator }) => {
  const email = createEmail();
  await page.goto('/sign-up');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse battery');
  await pressButton(page, 'Create account');
  await fillProfile(page);
  await pressButton(page, 'Save profile');
  await expect(page.getByRole('button', { name: 'New batch' })).toBeDisabled();
  await setApproval(operator, { email, approvalStatus: 'approved' });
  await startBatch(page);
  await addStop(page, { cod: '120' });

  await pressButton(page, 'Submit');

  await expect(page).toHaveURL(HERO_PICKER_URL);
  const { rows } = await operator.pool.query(
    `SELECT status, total_cost, total_cod FROM batches
     WHERE vendor_id = (SELECT id FROM accounts WHERE email = $1)`,
    [email],
  );
  expect(rows).toEqual([{ status: 'submitted', total_cost: 29.5, total_cod: 120 }]);
});

test('each field and "Save stop" stay visible in dark mode above a small phone’s keyboard', async ({
  page,
  createVendor,
  openApp,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(await createVendor());
  await startBatch(page);
  await pressButton(page, 'Add stop');
  // A browser shows no keyboard, so the window is what one leaves of a 360×640 screen.
  await page.setViewportSize({ width: 360, height: 380 });
  const fields = page.getByTestId('stop-form').getByRole('textbox');
  await expect(fields).toHaveCount(6);

  for (const field of await fields.all()) {
    await field.fill('1');

    await expect(field).toBeInViewport();
    await expect(field).toHaveCSS('color', 'rgb(241, 246, 243)');
    await expect(page.getByRole('button', { name: 'Save stop' })).toBeInViewport({ ratio: 1 });
  }
});

test('a returning recipient is added in 3 taps', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: 8 });
  await openApp(vendor);
  await startBatch(page);
  const getTapCount = await startCountingTaps(page);

  await pressButton(page, 'Add stop');
  await expect(page.getByLabel('Recipient phone')).toBeFocused();
  await page.keyboard.type('0304');
  await pressButton(page, /Yaw Darko/);
  await pressButton(page, 'Save stop');

  await expect(getStopRows(page)).toHaveText([/Yaw Darko.*Spintex Road.*No COD/]);
  expect(getTapCount()).toBe(3);
});

test('COD of 0.10, 0.20 and 19.99 totals 20.29 everywhere', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await openApp(vendor);
  await startBatch(page);

  for (const cod of ['0.10', '0.20', '19.99']) await addStop(page, { cod });

  await expect(page.getByTestId('total-cod')).toContainText('GH₵20.29');
  await pressButton(page, 'Submit');
  await expect(page).toHaveURL(HERO_PICKER_URL);
  const [batch] = await listBatches(vendor);
  expect(batch?.totalCod).toBe(20.29);
  await page.goto('/batches');
  await expect(page.getByTestId('batches').getByTestId('batch-card')).toContainText('GH₵20.29');
  await page.goto(`/batches/${batch?.id}`);
  await expect(page.getByTestId('batch-detail')).toContainText('GH₵20.29');
});

test("moving a stop's pin changes its distance, zone and cost, and the total", async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await startBatch(page);
  await addStop(page);
  await getStopRows(page).click();
  await expect(page.getByTestId('stop-location')).toContainText('Airport zone');

  await chooseStopLocation(page, EAST_LEGON_POINT);

  await expect(page.getByTestId('stop-location')).toContainText('East Legon zone');
  await pressButton(page, 'Save stop');
  await expect(getStopRows(page)).toHaveText([/GH₵47\.00.*12\.4 km/]);
  await expect(page.getByTestId('total-cost')).toContainText('GH₵47.00');
});

test('moving the pickup reprices the batch, on the server too', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await openApp(vendor);
  await startBatch(page);
  await addStop(page);

  await pressButton(page, /^Pickup/);
  await pickLocation(page, { lat: 5.582979, lng: -0.182 });

  await expect(getStopRows(page)).toHaveText([/GH₵18\.00.*2\.6 km/]);
  await expect(page.getByTestId('total-cost')).toContainText('GH₵18.00');
  await expect.poll(() => listBatches(vendor)).toMatchObject([{ totalCost: 18 }]);
});

test('a swipe removes a stop, and Undo restores it', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  await openApp(vendor);
  await openDraft(page, draft);

  await swipeStopLeft(page, 1);

  await expect(getStopRows(page)).toHaveText([/Ama/, /Efua/]);
  await pressButton(page, 'Undo');
  await expect(getStopRows(page)).toHaveText([/Ama/, /Kofi/, /Efua/]);
});

test('stop 12 dragged to position 2 stays there after a relaunch', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const stops = Array.from({ length: 12 }, (_, index) => ({ recipientName: `No. ${index + 1}` }));
  const draft = await vendor.createDraft({ stops });
  const expectedNames = [1, 12, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((number) => `No. ${number}`);
  await page.setViewportSize({ width: 390, height: 1400 });
  await openApp(vendor);
  await openDraft(page, draft);

  await dragStop(page, 11, 1);
  await expect(getStopRows(page).nth(1)).toContainText('No. 12');
  await pressButton(page, 'Save draft');
  await expect(getEditor(page)).toBeHidden();
  await page.reload();
  await openDraft(page, draft);

  await expect(getStopRows(page)).toContainText(expectedNames);
  await expectSyncState(page, 'Saved');
  const { items } = await vendor.request<StopList>('GET', `/batches/${draft.id}/stops`);
  expect(items.map(({ recipientName }) => recipientName)).toEqual(expectedNames);
});

test('Best order keeps the price', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 8 });
  await openApp(vendor);
  await openDraft(page, draft);

  await pressButton(page, 'Best order');

  await expect(page.getByText(/Route is [\d.]+ km shorter/)).toBeVisible();
  await expect
    .poll(() => listBatches(vendor))
    .toMatchObject([{ version: draft.version + 1, totalCost: draft.totalCost }]);
});

test('Split by area saves 25 stops as 3 drafts', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 25 });
  await openApp(vendor);
  await openDraft(page, draft);
  await chooseMenuAction(page, /Split by area/);
  await pressButton(page, 'More drafts');

  await pressButton(page, 'Split into 3 drafts');

  const listStopCounts = async () => (await listBatches(vendor)).map((batch) => batch.stopCount);
  await expect.poll(async () => (await listStopCounts()).sort()).toEqual([8, 8, 9]);
});

test('a draft of 1,000 stops mounts few rows, and can be edited and submitted', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: Array(1_000).fill({ codAmount: 1 }) });
  await openApp(vendor);
  await openDraft(page, draft);

  await getStopRows(page).first().click();
  await fillField(page, 'Cash to collect', '2');
  await pressButton(page, 'Save stop');

  await expect(page.getByTestId('total-cod')).toContainText('GH₵1,001.00');
  expect(await getStopRows(page).count()).toBeLessThan(100);
  await pressButton(page, 'Submit');
  await expect(page).toHaveURL(HERO_PICKER_URL);
});
