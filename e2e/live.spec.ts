import { closeBatch } from '../server/src/modules/rider/operator-service.ts';
import { setApproval } from '../server/src/modules/vendors/service.ts';
import { LISTENER_APPLICATION_NAME } from '../server/src/realtime/listener.ts';
import { expect, test } from './harness/index.ts';
import { Rider } from './support/rider.ts';
import {
  createAssignedBatch,
  getHeroRow,
  getStopRow,
  openWithSocket,
  setAppVisibility,
} from './support/tracking.ts';

// One test cuts the server's LISTEN connection, which would cost the others their events.
test.describe.configure({ mode: 'default' });

test('acceptance check 8: a hero turns busy in the open picker within 5 seconds', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch();
  const rider = await Rider.findSample(operator, 'H-102');
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}/heroes`));
  await page.getByPlaceholder('Name, code or phone').fill('H-102');
  await expect(getHeroRow(page, 'H-102')).toContainText('Available');

  try {
    await rider.setAvailability('busy');

    await expect(getHeroRow(page, 'H-102')).toContainText('Busy', { timeout: 5000 });
  } finally {
    await rider.setAvailability('available');
  }
});

test('acceptance check 9: a refused stop shows as failed, in a batch in progress', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}`));

  await rider.startStop(getStopId(1));
  await rider.failStop(getStopId(1), 'refused');

  await expect(getStopRow(page, 1)).toContainText('Failed');
  await expect(getStopRow(page, 1)).toContainText('Refused the parcel');
  await expect(page.getByTestId('batch-status')).toContainText('In progress');
});

test('one stop’s update downloads no stop list', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider, { stops: 2000 });
  let downloadCount = 0;
  page.on('request', (request) => {
    if (request.url().endsWith('/stops')) downloadCount += 1;
  });
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}`));

  await rider.acceptBatch(batch.id);
  await rider.startStop(getStopId(1));
  await rider.deliverStop(getStopId(1), 120);

  await expect(getStopRow(page, 1)).toContainText('Collected GH₵120.00');
  await expect(page.getByText('1 of 2,000 finished')).toBeVisible();
  expect(downloadCount).toBe(1);
});

test('a stop that fails while the app is in the background shows on return', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  const socketOpening = page.waitForEvent('websocket');
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}`));
  const socketClosing = (await socketOpening).waitForEvent('close');
  await setAppVisibility(page, 'hidden');
  await socketClosing;

  await rider.startStop(getStopId(1));
  await rider.failStop(getStopId(1), 'unreachable');
  await setAppVisibility(page, 'visible');

  await expect(getStopRow(page, 1)).toContainText('Couldn’t be reached');
});

test('a failed stop shows a message that opens its batch', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await openWithSocket(page, () => openApp(vendor, '/profile'));

  await rider.startStop(getStopId(1));
  await rider.failStop(getStopId(1), 'refused');
  await page.getByRole('status').getByRole('button', { name: 'View' }).click();

  await expect(page.getByRole('heading', { name: batch.reference })).toBeVisible();
});

test('a push message opens its batch', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch();
  const registration = page.waitForResponse('**/device-tokens');
  await openApp(vendor, '/profile');
  expect((await registration).status()).toBe(204);

  const message = { title: 'No hero yet', body: 'Assign one to start.', batchId: batch.id };
  await page.evaluate(`sendTestPush(${JSON.stringify(message)})`);
  await page.getByRole('status').getByRole('button', { name: 'View' }).click();

  await expect(page.getByRole('heading', { name: batch.reference })).toBeVisible();
});

test('the stops of a batch that an operator closes show as failed', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await rider.startStop(getStopId(1));
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}`));

  await closeBatch(operator, batch.reference, 'The motorbike broke down');

  await expect(getStopRow(page, 3)).toContainText('The motorbike broke down');
});

test('an approval reaches the open app', async ({ page, createVendor, openApp, operator }) => {
  const vendor = await createVendor({ approvalStatus: 'pending' });
  await openWithSocket(page, () => openApp(vendor, '/'));
  const newBatchButton = page.getByRole('button', { name: 'New batch' });
  await expect(newBatchButton).toBeDisabled();

  await setApproval(operator, { email: vendor.email, approvalStatus: 'approved' });

  await expect(newBatchButton).toBeEnabled();
});

test('ending the session on the server signs the open app out', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await openWithSocket(page, () => openApp(vendor, '/profile'));

  await vendor.request('POST', '/auth/logout');

  await expect(page).toHaveURL(/sign-in/);
});

test('the app shows the true state after the server’s LISTEN connection is cut', async ({
  page,
  createVendor,
  openApp,
  operator,
}) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator);
  const { batch, getStopId } = await createAssignedBatch(vendor, rider);
  await openWithSocket(page, () => openApp(vendor, `/batches/${batch.id}`));

  const { rowCount } = await operator.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE application_name = $1 AND datname = current_database()`,
    [LISTENER_APPLICATION_NAME],
  );
  await rider.startStop(getStopId(1));
  await rider.failStop(getStopId(1), 'recipient_absent');

  expect(rowCount).toBe(1);
  await expect(getStopRow(page, 1)).toContainText('Recipient wasn’t there', { timeout: 15_000 });
});
