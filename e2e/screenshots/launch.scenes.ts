import { expect, test } from '../harness/index.ts';

test('loading and error', async ({ page, createVendor, openApp, network, capture }) => {
  await network.holdRequests('GET /vendor');
  await openApp(await createVendor());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('loading');

  await network.failRequests('GET /vendor');
  await page.reload();
  await expect(page.getByText('Your profile didn’t load')).toBeVisible();
  await capture('error');
});

test('expired session', async ({ page, createVendor, openApp, network, capture }) => {
  await network.failRequests('GET /vendor', { status: 401, code: 'unauthorized' });
  await openApp(await createVendor());
  await expect(page.getByText('You were signed out')).toBeVisible();
  await capture('session-expired');
});

test('crash', async ({ page, createVendor, openApp, network, pageErrors, capture }) => {
  // A successful response without the figures makes the Dashboard throw while it renders.
  await network.failRequests('GET /dashboard', { status: 200, code: 'malformed' });
  await openApp(await createVendor());
  await expect(page.getByText('Soma ran into a problem')).toBeVisible();
  await capture('crash');

  // The preview's crash reporter logs the error that this scene caused.
  pageErrors.length = 0;
});
