import type { Vendor } from '@/store/api';

import { expect, test } from './harness/index.ts';
import { fillField, pressButton } from './support/account.ts';
import { pickLocation } from './support/map.ts';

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
  await pickLocation(page, { lat: 5.6393, lng: -0.1625 });

  await pressButton(page, 'Save changes');

  await expect(page.getByText('Profile saved.')).toBeVisible();
  expect(await vendor.request<Vendor>('GET', '/vendor')).toMatchObject({
    pickupLat: 5.6393,
    approvalStatus: 'approved',
  });
});
