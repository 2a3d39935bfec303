import type { Batch } from '@/store/api';

import { expect, test, type VendorApi } from '../harness/index.ts';
import { buildStopInputs } from '../harness/sampleStops.ts';
import { addStop, expectSyncState, openDraft } from '../support/editor.ts';

/** What another phone does to the draft, by the kind of notice that it causes. */
const REMOTE_CHANGES: Record<string, (vendor: VendorApi, draft: Batch) => Promise<unknown>> = {
  changed: (vendor, { id, version, pickupLat, pickupLng }) =>
    vendor.request('PUT', `/batches/${id}`, {
      version,
      pickupLat,
      pickupLng,
      stops: buildStopInputs([{}]),
    }),
  submitted: (vendor, { id, version, totalCost }) =>
    vendor.request('POST', `/batches/${id}/submit`, { version, expectedTotalCost: totalCost }),
  cancelled: (vendor, { id, version }) =>
    vendor.request('POST', `/batches/${id}/cancel`, { version }),
  deleted: (vendor, { id }) => vendor.request('DELETE', `/batches/${id}`),
};

for (const [kind, changeDraft] of Object.entries(REMOTE_CHANGES)) {
  test(`${kind} on another phone`, async ({ page, createVendor, openApp, network, capture }) => {
    const vendor = await createVendor();
    const draft = await vendor.createDraft();
    await openApp(vendor);
    await openDraft(page, draft);
    await expect(page.getByRole('button', { name: 'Submit', exact: true })).toBeEnabled();
    await network.goOffline();
    await addStop(page, { name: 'Adwoa Frimpong', phone: '055 000 0307' });
    await expectSyncState(page, 'On this phone');
    await changeDraft(vendor, draft);

    await network.goOnline();
    await expect(page.getByRole('heading', { name: /on another phone$/ })).toBeVisible();
    await capture(kind);
  });
}

test('damaged storage', async ({ page, createVendor, openApp, capture }) => {
  const vendor = await createVendor();
  const recordKey = `soma:vendor:${vendor.session.vendorId}:drafts:record:damaged`;
  await page.addInitScript((key) => localStorage.setItem(key, '{'), recordKey);
  await openApp(vendor);
  await expect(page.getByText('A draft couldn’t be read')).toBeVisible();
  await capture('damaged');
});
