import { expect, test, VendorApi } from '../harness/index.ts';
import { choosePhoto, fillProfile, requestAccountDeletion } from '../support/account.ts';
import { fillField, pressButton } from '../support/controls.ts';

test('setup', async ({ page, openApp, capture }) => {
  await openApp(await VendorApi.signUp(), '/profile-setup');
  await expect(page.getByLabel('Business name')).toBeVisible();
  await capture('setup');

  await pressButton(page, 'Save profile');
  await expect(page.getByText('Choose your city.')).toBeVisible();
  await capture('setup-invalid');

  await fillProfile(page);
  await capture('setup-filled', page.getByRole('button', { name: /Delete account/ }));

  await pressButton(page, /Delete account/);
  await expect(page.getByLabel('Your password', { exact: true })).toBeVisible();
  await capture('setup-deletion');
});

test('setup without cities', async ({ page, openApp, network, capture }) => {
  await network.holdRequests('GET /cities');
  await openApp(await VendorApi.signUp(), '/profile-setup');
  await expect(page.getByRole('heading', { name: 'Your business' })).toBeVisible();
  await capture('setup-loading');

  await network.failRequests('GET /cities');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('setup-error');

  await network.returnEmptyList('GET /cities');
  await page.reload();
  await expect(page.getByText('Soma isn’t in any city yet')).toBeVisible();
  await capture('setup-no-cities');
});

for (const approvalStatus of ['approved', 'pending', 'rejected', 'suspended'] as const) {
  test(`profile ${approvalStatus}`, async ({ page, createVendor, openApp, capture }) => {
    const rejectionNote =
      approvalStatus === 'rejected' ? 'We couldn’t reach you on this phone number.' : undefined;
    await openApp(await createVendor({ approvalStatus, rejectionNote }), '/profile');
    await expect(page.getByText('Restaurant · Accra')).toBeVisible();
    await capture(approvalStatus);
  });
}

test('profile with long names', async ({ page, createVendor, openApp, network, capture }) => {
  const vendor = await createVendor({
    businessName: 'Nana Akua Ɔwusuaa & Daughters Wholesale Provisions and Cold Store Enterprise',
    contactName: 'Nana Akua Ɔwusuaa Frimpomaa Agyeman-Badu Boateng Mensah-Bonsu',
    vendorType: 'ecommerce',
  });
  await openApp(vendor, '/profile');
  await expect(page.getByText('E-commerce · Accra')).toBeVisible();
  await network.goOffline();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await capture('long-names-offline');
  await capture('end', page.getByRole('button', { name: 'Sign out' }));

  await pressButton(page, 'Sign out');
  await capture('sign-out');
});

test('edit offline', async ({ page, createVendor, openApp, network, capture }) => {
  await openApp(await createVendor(), '/profile/edit');
  await fillField(page, 'Business name', 'Osu Grill');
  await network.goOffline();
  await expect(page.getByText('Connect to the internet to save.')).toBeVisible();
  await capture('edit-offline', page.getByLabel('Pickup address or landmark'));
});

test('edit', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor(), '/profile');
  await pressButton(page, 'Edit');
  await fillField(page, 'Business name', 'Osu Grill');
  await capture('edit');

  await pressButton(page, 'Back');
  await capture('edit-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save changes');
  await capture('edit-review');

  await pressButton(page, 'Save and send for review');
  await expect(page.getByText('Profile saved and sent for review')).toBeVisible();
  await capture('edit-saved');
});

for (const [name, title] of [
  ['appearance', 'Appearance'],
  ['privacy', 'Account and privacy'],
  ['about', 'About Soma'],
] as const) {
  test(name, async ({ page, createVendor, openApp, capture }) => {
    await openApp(await createVendor(), `/account/${name}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await capture(name);
  });
}

test('photo', async ({ page, createVendor, openApp, network, capture }) => {
  await openApp(await createVendor(), '/profile/photo');
  await expect(page.getByRole('button', { name: 'Choose a photo' })).toBeVisible();
  await capture('photo-empty');

  await choosePhoto(page);
  await expect(page.getByAltText('Your shopfront')).toBeVisible();
  await capture('photo');

  await pressButton(page, 'Remove photo');
  await capture('photo-remove');

  await network.failRequests('GET /vendor/photo');
  await page.reload();
  await expect(page.getByText('The photo didn’t load')).toBeVisible();
  await capture('photo-failed');
});

test('deletion', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch();
  await openApp(vendor, '/account/delete');
  await requestAccountDeletion(page, vendor.password);
  await capture('deletion-confirm');

  await pressButton(page, 'Delete for good');
  await expect(page.getByRole('button', { name: 'View batches' })).toBeVisible();
  await capture('deletion-refused');
});

test('sign out with an unsynced draft', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await pressButton(page, 'New batch');
  await pressButton(page, 'Add stop');
  await fillField(page, 'Recipient name', 'Efua Mensah');
  await page.goto('/profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('1 draft is only on this phone')).toBeVisible();
  await capture('sign-out-unsynced');
});
