import { expect, test } from '../harness/index.ts';
import { addSampleHistory, createLargeBatch, scrollToTop } from '../support/history.ts';

test('filled', async ({ page, createVendor, operator, openApp, network, capture }) => {
  test.slow();
  const vendor = await createVendor();
  await addSampleHistory(operator, vendor);
  await openApp(vendor);
  await expect(page.getByTestId('cod-collected')).toBeVisible();
  await capture('today');

  await page.getByRole('tab', { name: 'All Time' }).click();
  await page
    .getByRole('button', { name: /delivered, \d+ failed$/ })
    .last()
    .waitFor();
  await scrollToTop(page.getByTestId('daily-stop-chart'));
  await capture('statistics');

  await page.getByRole('button', { name: 'Previous day' }).click({ clickCount: 3 });
  await capture('statistics-day');
  await capture('failure-reasons', page.getByRole('heading', { name: 'Why stops failed' }));

  await network.failRequests('GET /dashboard');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('refresh-failed');

  await network.goOffline();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await capture('offline');
});

for (const approvalStatus of ['approved', 'pending', 'rejected', 'suspended'] as const) {
  test(`new vendor, ${approvalStatus}`, async ({ page, createVendor, openApp, capture }) => {
    const rejectionNote =
      approvalStatus === 'rejected' ? 'We couldn’t reach you on this phone number.' : undefined;
    await openApp(await createVendor({ approvalStatus, rejectionNote }));
    await expect(page.getByText('No batches yet')).toBeAttached();
    await capture(approvalStatus);
  });
}

test('loading and error', async ({ page, createVendor, openApp, network, capture }) => {
  await network.holdRequests('GET /dashboard');
  await openApp(await createVendor());
  await expect(page.getByRole('button', { name: 'New batch' })).toBeVisible();
  await capture('loading');

  await network.failRequests('GET /dashboard');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});

test('long names and large amounts', async ({ page, createVendor, operator, openApp, capture }) => {
  const vendor = await createVendor({
    businessName: 'Auntie Akosua’s Original Waakye, Kenkey and Fresh Tilapia Spot',
  });
  await createLargeBatch(operator, vendor);
  await openApp(vendor);
  await expect(page.getByTestId('cod-collected')).toBeVisible();
  await capture('large');
});
