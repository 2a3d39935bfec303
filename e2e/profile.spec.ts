import type { Vendor } from '@/store/api';

import { expect, test } from './harness/index.ts';
import { choosePhoto, requestAccountDeletion, signIn } from './support/account.ts';
import { fillField, pressButton } from './support/controls.ts';
import { EAST_LEGON_POINT, pickLocation } from './support/map.ts';

test('a confirmed name change returns the vendor to pending', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor(), '/profile');
  await pressButton(page, 'Edit');
  await fillField(page, 'Business name', 'Osu Grill');

  await pressButton(page, 'Save changes');
  await pressButton(page, 'Save and send for review');

  await expect(page.getByText('Awaiting approval').filter({ visible: true })).toBeVisible();
});

test('moving the pickup keeps the approval', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  await openApp(vendor, '/profile');
  await pressButton(page, /Pickup location/);
  await pickLocation(page, EAST_LEGON_POINT);

  await pressButton(page, 'Save changes');

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await vendor.request<Vendor>('GET', '/vendor')).toMatchObject({
    pickupLat: 5.6393,
    approvalStatus: 'approved',
  });
});

test('an uploaded shopfront photo is shown', async ({ page, createVendor, openApp }) => {
  await openApp(await createVendor(), '/profile/photo');

  await choosePhoto(page);

  await expect(page.getByAltText('Your shopfront')).toHaveJSProperty('naturalWidth', 1024);
});

test('a deleted account cannot sign in', async ({ page, createVendor, openApp }) => {
  const vendor = await createVendor();
  await openApp(vendor, '/account/delete');

  await requestAccountDeletion(page, vendor.password);
  await pressButton(page, 'Delete for good');
  await signIn(page, vendor.email, vendor.password);

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
