import { expect, test } from './harness/index.ts';
import { pressButton } from './support/controls.ts';
import { Rider } from './support/rider.ts';
import {
  chooseMenuAction,
  createAssignedBatch,
  getHeroRow,
  getStopRow,
} from './support/tracking.ts';

test('acceptance check 7: searching "205" lists only the busy hero H-205', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch();
  await openApp(vendor, `/batches/${batch.id}/heroes`);
  await expect(getHeroRow(page, 'H-102')).toBeVisible();

  await page.getByPlaceholder('Name, code or phone').fill('205');

  await expect(page.getByTestId('hero-row')).toHaveCount(1);
  await expect(getHeroRow(page, 'H-205')).toContainText('Busy');
});

test('acceptance check 12: offline, a batch opens with Reassign and Cancel disabled', async ({
  page,
  createVendor,
  openApp,
  operator,
  network,
}) => {
  const vendor = await createVendor();
  const { batch } = await createAssignedBatch(vendor, await Rider.create(operator));
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();

  await network.goOffline();
  await page.reload();

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(getStopRow(page, 1)).toContainText('Ama Owusu');
  await expect(page.getByRole('button', { name: 'Reassign' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Cancel batch' })).toBeDisabled();
});

test('acceptance check 12: offline, a batch without a hero has Assign and Cancel disabled', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch();
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();

  await network.goOffline();

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assign a hero' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Cancel batch' })).toBeDisabled();
});

test('an assignment whose response is lost still leads to the assigned batch', async ({
  page,
  createVendor,
  openApp,
  operator,
  network,
}) => {
  const vendor = await createVendor();
  const { hero } = await Rider.create(operator);
  const batch = await vendor.createSubmittedBatch();
  await network.dropResponses(`POST /batches/${batch.id}/assign`);
  await openApp(vendor, `/batches/${batch.id}/heroes?submitted=1`);

  await page.getByPlaceholder('Name, code or phone').fill(hero.heroCode);
  await pressButton(page, `Assign ${hero.fullName}`);
  await pressButton(page, 'Yes, assign');

  await expect(page.getByTestId('hero-card')).toContainText(hero.heroCode);
});

test('reassigning returns to the batch with its new hero', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const { batch } = await createAssignedBatch(vendor, await Rider.create(operator));
  const { hero } = await Rider.create(operator, { availability: 'busy' });
  await openApp(vendor, `/batches/${batch.id}`);

  await pressButton(page, 'Reassign');
  await page.getByPlaceholder('Name, code or phone').fill(hero.heroCode);
  await pressButton(page, `Assign ${hero.fullName}`);
  await pressButton(page, 'Assign anyway');

  await expect(page.getByTestId('hero-card')).toContainText(hero.heroCode);
  await expect(page.getByTestId('batch-detail')).toHaveCount(1);
});

test('a cancel that loses to the rider’s start reloads the batch', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await openApp(vendor, `/batches/${batch.id}`);
  await pressButton(page, 'Cancel batch');

  await rider.startStop(getStopId(1));
  await pressButton(page, 'Yes, cancel it');

  await expect(page.getByText('Batch changed by rider, reloaded')).toBeVisible();
  await expect(page.getByTestId('batch-status')).toContainText('In progress');
});

test('"Cancel and edit a copy" cancels the batch and opens its stops', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: 3 });
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();

  await chooseMenuAction(page, 'Cancel and edit a copy');
  await pressButton(page, 'Cancel and edit');

  await expect(page.getByTestId('stop-row')).toHaveCount(3);
  expect(await vendor.request('GET', `/batches/${batch.id}`)).toMatchObject({
    status: 'cancelled',
  });
});

test('a repeated batch can be submitted and left for later', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: 2 });
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();

  await chooseMenuAction(page, 'Repeat batch');
  await pressButton(page, 'Keep COD amounts');
  await expect(page.getByTestId('total-cod')).toContainText('GH₵205.50');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Later');

  await expect(page.getByTestId('batch-status').last()).toContainText('Submitted');
  await expect(page).not.toHaveURL(new RegExp(batch.id));
});

test('a draft that only the server has opens in the editor', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft({ stops: 2 });
  await openApp(vendor, `/batches/${draft.id}`);

  await pressButton(page, 'Edit draft');

  await expect(page.getByTestId('stop-row')).toHaveCount(2);
});

test('a delivered stop shows its proof photo full screen, where a double tap zooms', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await rider.startStop(getStopId(1));
  await rider.deliverStop(getStopId(1), 100);
  await openApp(vendor, `/batches/${batch.id}`);

  await getStopRow(page, 1).click();
  await pressButton(page, 'Proof of delivery photo');
  const viewer = page.getByTestId('photo-viewer');
  await viewer.dblclick({ delay: 30 });

  const getPhotoWidth = async () => (await viewer.getByRole('img').boundingBox())?.width;
  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * (page.viewportSize()?.width ?? 0));
});
