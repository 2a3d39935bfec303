import { expect, test } from '../harness/index.ts';
import { pressButton } from '../support/controls.ts';
import { Rider } from '../support/rider.ts';
import { chooseMenuAction, createAssignedBatch, getStopRow } from '../support/tracking.ts';

const HERO = { fullName: 'Kojo Antwi', heroCode: 'H-777' };
const LONG_NAME = 'Maame Akosua Serwaa Oduro-Frimpong Boakye-Yiadom Acheampong';

test('lifecycle', async ({ page, createVendor, openApp, operator, network, capture }) => {
  test.slow();
  const vendor = await createVendor();
  const rider = await Rider.create(operator, HERO);
  const stops = [
    { itemDescription: '2 jollof packs', instructions: 'Call at the gate' },
    {},
    {},
    {},
    {},
  ];
  const { batch, getStopId } = await createAssignedBatch(vendor, rider, {
    stops,
    note: 'Keep the soup upright.',
  });
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();
  await capture('assigned');

  await rider.acceptBatch(batch.id);
  await expect(page.getByText('Accepted · ')).toBeVisible();
  await capture('accepted');

  await rider.startStop(getStopId(1));
  await rider.deliverStop(getStopId(1), 120);
  await rider.startStop(getStopId(2));
  await rider.failStop(getStopId(2), 'wrong_address', 'The pin is an empty plot.');
  await expect(page.getByRole('status')).toBeVisible();
  await capture('failure-message');

  await rider.startStop(getStopId(3));
  await rider.deliverStop(getStopId(3), 0);
  await rider.startStop(getStopId(4));
  await page.reload();
  await expect(getStopRow(page, 4)).toContainText('In transit');
  await capture('in-progress');
  await capture('in-progress-end', page.getByText('Keep the soup upright.'));

  await page.goto(`/stops/${getStopId(4)}`);
  await expect(page.getByRole('button', { name: 'Message recipient' })).toBeVisible();
  await capture('stop-in-transit');

  await page.goto(`/stops/${getStopId(2)}`);
  await expect(page.getByText('The pin is an empty plot.')).toBeVisible();
  await capture('stop-failed');

  await network.failRequests(/proof$/);
  await page.goto(`/stops/${getStopId(1)}`);
  await expect(page.getByText('The photo didn’t load')).toBeVisible();
  await capture('stop-photo-error');

  await network.restoreRequests();
  await pressButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Proof of delivery photo' })).toBeVisible();
  await capture('stop-delivered');

  await pressButton(page, 'Proof of delivery photo');
  await capture('stop-photo');

  await rider.deliverStop(getStopId(4), 220);
  await rider.startStop(getStopId(5));
  await rider.failStop(getStopId(5), 'refused');
  await page.goto(`/batches/${batch.id}`);
  await expect(getStopRow(page, 5)).toContainText('Failed');
  await capture('completed');

  await pressButton(page, 'Retry failed stops');
  await capture('retry-sheet');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Repeat batch');
  await capture('repeat-sheet');
});

test('submitted and cancelled', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: 4 });
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();
  await capture('submitted');

  await network.goOffline();
  await expect(page.getByText('Connect to the internet to change this batch.')).toBeVisible();
  await capture('offline');
  await network.goOnline();

  await pressButton(page, 'More options');
  await capture('menu');
  await page.getByRole('button', { name: 'Cancel and edit a copy' }).click();
  await capture('cancel-and-copy-sheet');
  await pressButton(page, 'Keep batch');

  await chooseMenuAction(page, 'Cancel batch');
  await capture('cancel-sheet');
  await pressButton(page, 'Yes, cancel it');
  await expect(page.getByTestId('batch-status')).toContainText('Cancelled');
  await capture('cancelled');
});

test('draft', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  const draft = await vendor.createDraft();
  await openApp(vendor, `/batches/${draft.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();
  await capture('draft');

  await pressButton(page, 'Delete draft');
  await capture('delete-sheet');

  await vendor.request('DELETE', `/batches/${draft.id}`);
  await expect(page.getByText('This is no longer here')).toBeVisible();
  await capture('deleted');
});

test('long names and large amounts', async ({ page, createVendor, openApp, operator, capture }) => {
  const vendor = await createVendor();
  const rider = await Rider.create(operator, { fullName: LONG_NAME });
  const stops = Array(2000).fill({ recipientName: LONG_NAME, codAmount: 50_000 });
  const { batch, getStopId } = await createAssignedBatch(vendor, rider, { stops });
  await operator.pool.query(
    "UPDATE batches SET assigned_at = assigned_at - interval '25 minutes' WHERE id = $1",
    [batch.id],
  );
  await openApp(vendor, `/batches/${batch.id}`);
  await expect(getStopRow(page, 1)).toBeVisible();
  await capture('long-overdue');

  await rider.startStop(getStopId(1));
  await rider.deliverStop(getStopId(1), 38_000);
  await expect(getStopRow(page, 1)).toContainText('Delivered');
  await capture('long-stops', getStopRow(page, 1));

  await getStopRow(page, 1).click();
  await expect(page.getByRole('button', { name: 'Proof of delivery photo' })).toBeVisible();
  await capture('long-stop');
});

test('loading and errors', async ({ page, createVendor, openApp, operator, network, capture }) => {
  const vendor = await createVendor();
  const { batch, getStopId } = await createAssignedBatch(vendor, await Rider.create(operator));
  await network.holdRequests(/^GET \/(batches|stops)\//);
  await openApp(vendor, `/stops/${getStopId(1)}`);
  await expect(page.getByTestId('stop-detail')).toBeVisible();
  await capture('stop-loading');

  await page.goto(`/batches/${batch.id}`);
  await expect(page.getByTestId('batch-detail')).toBeVisible();
  await capture('loading');

  await network.failRequests(/^GET \/batches\//);
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await capture('error');

  await network.restoreRequests();
  await network.failRequests(/stops$/);
  await page.reload();
  await expect(page.getByRole('heading', { name: batch.reference })).toBeVisible();
  await capture('stops-error', page.getByRole('button', { name: 'Try again' }));

  await network.restoreRequests();
  await network.goOffline();
  await page.goto(`/stops/${getStopId(1)}`);
  await expect(page.getByText('Not saved on this phone')).toBeVisible();
  await capture('stop-offline');
});
