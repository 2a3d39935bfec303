import { setApproval } from '../../server/src/modules/vendors/service.ts';
import { expect, test } from '../harness/index.ts';
import { fillField, pressButton } from '../support/controls.ts';
import {
  addStop,
  chooseMenuAction,
  expectSyncState,
  getStopRows,
  openDraft,
  startBatch,
} from '../support/editor.ts';

const LONG_NAME = 'Nana Akua Serwaa Oforiwaa Amanfo-Boateng Kusi-Appiah Darkwah';
const LONG_ADDRESS =
  'House 14, third turning after the old Presbyterian school, behind the blue water tank, Adjiringanor';

test('empty', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await startBatch(page);
  await capture('empty');

  await pressButton(page, 'Submit');
  await expect(page.getByText('Add at least one stop')).toBeVisible();
  await capture('empty-submit');
});

test('filled, with its sheets', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 5 });
  await openApp(vendor);
  await openDraft(page, draft);
  await expectSyncState(page, 'Saved');
  await capture('filled');

  await page.getByTestId('total-cost').click();
  await capture('cost-breakdown');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add a note for the hero');
  await fillField(page, 'Note for the hero', 'Collect at the side door. Keep the soup upright.');
  await capture('note');
  await pressButton(page, 'Done');

  await pressButton(page, 'Move or remove stop 3');
  await capture('stop-options');
  await pressButton(page, 'Move up');

  await pressButton(page, 'Best order');
  await expect(page.getByText('Prices stay the same')).toBeVisible();
  await capture('best-order');

  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Delete draft');
  await expect(page.getByText('Delete this draft?')).toBeVisible();
  await capture('delete');
});

test('long names and large amounts', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor({ pickupAddressText: LONG_ADDRESS });
  const stop = { recipientName: LONG_NAME, addressText: LONG_ADDRESS, codAmount: 50_000 };
  const stops = Array.from({ length: 60 }, (_, index) => ({
    ...stop,
    isLocationApproximate: index === 1,
  }));
  const draft = await vendor.createDraft({ stops, note: LONG_ADDRESS });
  await openApp(vendor);
  await openDraft(page, draft);
  await capture('long');

  await getStopRows(page).nth(1).click();
  await expect(page.getByTestId('stop-form')).toBeVisible();
  await capture('form-long');
});

test('offline, with unfinished work', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  await openApp(vendor);
  await openDraft(page, draft);
  await pressButton(page, 'Add stop');
  await fillField(page, 'Recipient name', 'Adwoa Frimpong');
  await pressButton(page, 'Back');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Submit without the rest?')).toBeVisible();
  await capture('submit-unfinished');

  await pressButton(page, 'Keep editing');
  await network.goOffline();
  await expectSyncState(page, 'On this phone');
  await capture('offline');

  await pressButton(page, /Unfinished stop/);
  await expect(page.getByText('This is as you left it.')).toBeVisible();
  await capture('form-restored');
});

test('changed price', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 5 });
  const tariff = { cityId: draft.cityId, baseFee: 12, perKmFee: 3, minFee: 15 };
  const problem = { status: 409, code: 'price_changed', totalCost: draft.totalCost + 10, tariff };
  await network.failRequests(/submit$/, problem);
  await openApp(vendor);
  await openDraft(page, draft);
  await pressButton(page, 'Submit');
  await expect(page.getByText('The price has changed')).toBeVisible();
  await capture('price-changed');
});

test('unknown submit outcome', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  await openApp(vendor);
  await openDraft(page, draft);
  await network.dropResponses(/submit$/);
  await network.failRequests(`GET /batches/${draft.id}`);
  await pressButton(page, 'Submit');
  await expect(page.getByText('Checking whether this batch went through')).toBeVisible();
  await capture('submit-pending');

  await network.restoreRequests();
  await expect(page.getByText('This batch was submitted')).toBeVisible({ timeout: 35_000 });
  await capture('gone-submitted');
});

test('refused', async ({ page, createVendor, openApp, network, capture }) => {
  await openApp(await createVendor());
  const errors = [{ path: 'stops.0.addressText', code: 'invalid_characters' }];
  const problem = { status: 400, code: 'validation_failed', errors };
  await network.failRequests('POST /batches', problem);
  await startBatch(page);
  await addStop(page);
  await expectSyncState(page, 'Not synced');
  await capture('refused');
});

test('prices loading, then failed', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  await network.holdRequests('GET /tariff');
  await openApp(vendor);
  await openDraft(page, draft);
  await capture('prices-loading');

  await network.failRequests('GET /tariff');
  await page.reload();
  await expect(page.getByText('Prices didn’t load')).toBeVisible();
  await capture('prices-failed');
});

test('unapproved vendor', async ({ page, createVendor, openApp, operator, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  await openApp(vendor);
  await openDraft(page, draft);
  await setApproval(operator, { email: vendor.email, approvalStatus: 'pending' });
  await page.reload();
  await expect(page.getByText('This draft is on hold')).toBeVisible();
  await capture('unapproved');
});

test('outside the zones', async ({ page, createVendor, openApp, operator, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 3 });
  const { id: cityId, centerLat, centerLng } = await vendor.getCity('Kumasi');
  await vendor.saveProfile({ cityId, pickupLat: centerLat, pickupLng: centerLng });
  await setApproval(operator, { email: vendor.email, approvalStatus: 'approved' });
  await openApp(vendor);
  await openDraft(page, draft);
  await pressButton(page, 'Submit');
  await expect(page.getByText('The pickup is outside the delivery area')).toBeVisible();
  await capture('outside-area');

  await pressButton(page, 'Fix stop 1');
  await expect(page.getByText('Soma doesn’t deliver here')).toBeVisible();
  await capture('form-outside-area');
});

test('full storage', async ({ page, createVendor, openApp, network, capture }) => {
  await openApp(await createVendor());
  await startBatch(page);
  await network.holdRequests('POST /batches');
  await page.evaluate(`void (Storage.prototype.setItem = () => { throw new Error('Quota'); })`);
  await addStop(page);
  await expectSyncState(page, 'Not saved');
  await capture('storage-error');
});

test('gone', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor(), '/drafts/unknown');
  await expect(page.getByText('This draft is no longer here')).toBeVisible();
  await capture('gone');
});

test('too few stops to split', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await startBatch(page);
  await addStop(page);
  await expectSyncState(page, 'Saved');
  await pressButton(page, 'More options');
  await capture('menu-one-stop');

  await page.goto(`${new URL(page.url()).pathname}/split`);
  await expect(page.getByText('Not enough stops')).toBeVisible();
  await capture('too-few-stops');
});

test('stop form', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: 4 });
  await openApp(vendor);
  await startBatch(page);
  await pressButton(page, 'Add stop');
  await expect(page.getByText('Recent recipients')).toBeVisible();
  await capture('form-empty');

  await fillField(page, 'Recipient phone', '02412345');
  await fillField(page, 'Cash to collect', '60000');
  await pressButton(page, 'Save stop');
  await expect(page.getByText('Invalid phone number')).toBeVisible();
  await capture('form-errors');

  await fillField(page, 'Recipient phone', '0301');
  await pressButton(page, /Ama Owusu/);
  await fillField(page, 'Cash to collect', '245.50');
  await fillField(page, 'Item', '3 jollof packs');
  await capture('form-filled', page.getByLabel('Recipient phone'));
  await capture('form-end', page.getByLabel('Instructions'));
});

test('split and move', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  const stops = Array.from({ length: 25 }, (_, index) => ({
    lat: 5.63 + Math.sin(index * 2.4) * Math.sqrt(index + 1) * 0.01,
    lng: -0.19 + Math.cos(index * 2.4) * Math.sqrt(index + 1) * 0.016,
  }));
  const draft = await vendor.createDraft({ stops });
  await openApp(vendor);
  await openDraft(page, draft);
  await chooseMenuAction(page, /Split by area/);
  await pressButton(page, 'More drafts');
  await expect(page.getByTestId('split-group')).toHaveCount(3);
  await capture('split');

  await pressButton(page, 'Back');
  await chooseMenuAction(page, /Move stops to a new draft/);
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(3).click();
  await capture('move');
});
