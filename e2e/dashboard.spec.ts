import { expect, test } from './harness/index.ts';
import { finishStops, getAccraMidnight, getBatchCards, submitBatchAt } from './support/history.ts';
import { Rider } from './support/rider.ts';

test('acceptance check 10: a finished batch is completed, and its COD is collected', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({
    stops: [{ codAmount: 100 }, { codAmount: 0 }],
  });
  await finishStops(vendor, await Rider.create(operator), batch, [100, 0]);

  await openApp(vendor);

  await expect(getBatchCards(page, 'dashboard')).toContainText('Completed');
  await expect(page.getByTestId('cod-collected')).toHaveText('GH₵100.00');
});

test('the figures follow the hero without a refresh', async ({
  page,
  createVendor,
  operator,
  openApp,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: [{ codAmount: 100 }, {}] });
  await openApp(vendor);
  await expect(page.getByTestId('success-rate')).toHaveText('–');

  await finishStops(vendor, await Rider.create(operator), batch, [100, 'refused']);

  await expect(page.getByTestId('success-rate')).toHaveText('50%');
  await expect(page.getByTestId('cod-collected')).toHaveText('GH₵100.00');
  await expect(page.getByTestId('failure-reasons')).toContainText('Refused the parcel');
});

test('a relaunch shows a filled Dashboard while every request is held', async ({
  page,
  createVendor,
  operator,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  const batch = await vendor.createSubmittedBatch({ stops: [{ codAmount: 100 }] });
  await finishStops(vendor, await Rider.create(operator), batch, [100]);
  await openApp(vendor);
  await expect(page.getByTestId('cod-collected')).toHaveText('GH₵100.00');

  await network.holdRequests(/./);
  await page.reload();

  await expect(page.getByRole('heading', { name: "Akosua's Kitchen" })).toBeVisible();
  await expect(page.getByTestId('cod-collected')).toHaveText('GH₵100.00');
  await expect(getBatchCards(page, 'dashboard')).toContainText(batch.reference);
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
  test.describe(`with the phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the periods divide at midnight in Accra', async ({
      page,
      createVendor,
      operator,
      openApp,
    }) => {
      const vendor = await createVendor();
      await submitBatchAt(operator, vendor, getAccraMidnight(0, -1000), [{ codAmount: 23 }]);
      await submitBatchAt(operator, vendor, getAccraMidnight(0), [{ codAmount: 100 }]);
      await openApp(vendor);
      await expect(page.getByTestId('cash-card')).toContainText('of GH₵100.00 expected');

      await page.getByRole('tab', { name: 'Yesterday' }).click();

      await expect(page.getByTestId('cash-card')).toContainText('of GH₵23.00 expected');
    });

    test('the month starts at midnight in Accra', async ({
      page,
      createVendor,
      operator,
      openApp,
    }) => {
      const vendor = await createVendor();
      const daysToMonthStart = 1 - new Date().getUTCDate();
      await submitBatchAt(operator, vendor, getAccraMidnight(daysToMonthStart, -1000));
      await submitBatchAt(operator, vendor, getAccraMidnight(daysToMonthStart));

      await openApp(vendor);

      await expect(page.getByTestId('month-batch-count')).toHaveText('Batches this month1');
    });
  });
}
