import { expect, test } from './harness/index.ts';
import { pressButton } from './support/controls.ts';
import {
  getAccraMidnight,
  getBatchCards,
  searchBatches,
  submitBatchAt,
} from './support/history.ts';

const HOUR_MS = 3_600_000;

test('acceptance check 11: the Yesterday filter lists only yesterday’s batches', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const yesterdayBatch = await submitBatchAt(operator, vendor, getAccraMidnight(-1, 12 * HOUR_MS));
  await vendor.createSubmittedBatch();
  await openApp(vendor, '/batches');
  await expect(getBatchCards(page, 'batches')).toHaveCount(2);

  await pressButton(page, 'Yesterday');

  await expect(getBatchCards(page, 'batches')).toHaveText([new RegExp(yesterdayBatch.reference)]);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('batches on either side of midnight are listed under their Accra day', async ({
      page,
      createVendor,
      operator,
      openApp,
    }) => {
      const vendor = await createVendor();
      await submitBatchAt(operator, vendor, getAccraMidnight(-1, -1000));
      await submitBatchAt(operator, vendor, getAccraMidnight(-1));
      await submitBatchAt(operator, vendor, getAccraMidnight(0, -1000));
      await submitBatchAt(operator, vendor, getAccraMidnight(0));
      await openApp(vendor, '/batches');
      const cards = getBatchCards(page, 'batches');

      await pressButton(page, 'Today');
      await expect(cards).toHaveText([/No hero yet · 00:00/]);

      await pressButton(page, 'Yesterday');
      await expect(cards).toHaveText([/Yesterday, 23:59/, /Yesterday, 00:00/]);
    });

    test('a draft made offline moves from Today to Yesterday at midnight in Accra', async ({
      page,
      createVendor,
      openApp,
      network,
    }) => {
      await page.clock.install({ time: getAccraMidnight(1, -10 * 60_000) });
      await openApp(await createVendor(), '/batches');
      await expect(page.getByText('No batches yet')).toBeVisible();
      await network.goOffline();
      await page.getByRole('button', { name: 'Create a batch' }).click();
      await page.getByRole('button', { name: 'Save draft' }).click();
      const cards = getBatchCards(page, 'batches');
      await pressButton(page, 'Today');
      await expect(cards).toHaveCount(1);

      await page.clock.fastForward('10:00');

      await expect(cards).toHaveCount(0);
      await pressButton(page, 'Yesterday');
      await expect(cards).toHaveText([/Saved on this phone · Yesterday, 23:5\d/]);
    });
  });
}

test('a search finds a batch by a recipient’s phone number', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: [{ recipientPhone: '0551234567' }] });
  await vendor.createSubmittedBatch();
  await openApp(vendor, '/batches');

  await searchBatches(page, '+233 55 123');

  await expect(getBatchCards(page, 'batches')).toHaveText([new RegExp(batch.reference)]);
});

test('scrolling loads pages until the oldest batch', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const oldestBatch = await submitBatchAt(operator, vendor, getAccraMidnight(-2));
  for (let minute = 0; minute < 70; minute += 1) {
    await submitBatchAt(operator, vendor, getAccraMidnight(-1, minute * 60_000));
  }
  await openApp(vendor, '/batches');
  await page.getByTestId('batch-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(oldestBatch.reference)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
});

test('a draft made offline is listed once after it syncs', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  await openApp(await createVendor(), '/batches');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await network.goOffline();
  await page.getByRole('button', { name: 'Create a batch' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();
  const cards = getBatchCards(page, 'batches');
  await expect(cards).toHaveText([/Saved on this phone/]);

  await network.goOnline();
  await expect(cards).toHaveText([/^B-\d{6}-\d{4}/]);
  // A sync does not refetch the list. A new filter's response holds the server's copy.
  const draftList = page.waitForResponse('**/batches?*status=draft');
  await pressButton(page, 'Draft');
  expect((await (await draftList).json()).items).toHaveLength(1);

  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(cards).toHaveCount(1);
});
