import { expect, test } from '../harness/index.ts';
import { EAST_LEGON_POINT, getPicker, getSearchBox, openStopPicker } from '../support/map.ts';

const LONG_ADDRESS =
  'Third house after the Presbyterian Church of Ghana, Ascension Congregation, behind the yellow kiosk, North Legon';

test('pin', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await openStopPicker(page);
  await capture('no-pin');

  await getSearchBox(page).fill(`${EAST_LEGON_POINT.lat}, ${EAST_LEGON_POINT.lng}`);
  await expect(getPicker(page).getByText('East Legon zone')).toBeVisible();
  await capture('pin');

  await getSearchBox(page).fill('Dzorwulu');
  await getPicker(page).getByText('Dzorwulu', { exact: true }).last().click();
  await capture('approximate');

  await getSearchBox(page).fill('6.1725, 1.2314');
  await expect(getPicker(page).getByRole('alert')).toBeVisible();
  await capture('outside');
});

test('search', async ({ page, createVendor, openApp, capture, network }) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: [{}, {}, {}, { addressText: LONG_ADDRESS }] });
  await openApp(vendor);
  await openStopPicker(page);
  const queries = {
    'search-empty': '',
    'search-results': 'madina',
    'search-no-match': 'qqqxxzz',
    'short-link': 'https://maps.app.goo.gl/AbCdEf123',
    'digital-address': 'GA-183-8164',
  };
  for (const [name, query] of Object.entries(queries)) {
    await getSearchBox(page).fill(query);
    await capture(name);
  }

  await getSearchBox(page).fill('presbyterian');
  await getPicker(page).getByText(LONG_ADDRESS).click();
  await network.goOffline();
  await capture('long-address-offline');
});

test('location denied', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await openStopPicker(page);
  await getPicker(page).getByRole('button', { name: 'Use my current location' }).click();
  await expect(getPicker(page).getByText(/can’t see your location/)).toBeVisible();
  await capture('location-denied');
});

test('zones loading', async ({ page, createVendor, openApp, capture, network }) => {
  await network.holdRequests('GET /zones');
  await openApp(await createVendor(), '/profile/edit');
  await page.getByRole('button', { name: /Change$/ }).click();
  await expect(getPicker(page).getByRole('progressbar')).toBeVisible();
  await capture('loading');
});

test('zones failed', async ({ page, createVendor, openApp, capture, network }) => {
  await network.failRequests('GET /zones');
  await openApp(await createVendor(), '/profile/edit');
  await page.getByRole('button', { name: /Change$/ }).click();
  await expect(getPicker(page).getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});
