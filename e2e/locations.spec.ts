import { expect, test } from './harness/index.ts';
import {
  EAST_LEGON_POINT,
  getConfirmButton,
  getMapPixel,
  getPicker,
  getSearchBox,
  openStopPicker,
  tapMapAt,
} from './support/map.ts';

const TOGO_POINT = { lat: 6.1725, lng: 1.2314 };
const MADINA_POINT = { lat: 5.676, lng: -0.166 };
/** Shows about 20 km across. */
const CITY_PIXELS_PER_DEGREE = 2000;

test.describe('with a new vendor', () => {
  test.beforeEach(async ({ page, createVendor, openApp }) => {
    await openApp(await createVendor());
    await openStopPicker(page);
  });

  test('acceptance check 4: a pin in Togo disables Confirm and shows the outside-area message', async ({
    page,
  }) => {
    await tapMapAt(page, TOGO_POINT);

    await expect(getPicker(page).getByRole('alert')).toContainText('Outside the delivery area');
    await expect(getConfirmButton(page)).toBeDisabled();
  });

  test('a tap inside a zone shows the zone and the cost', async ({ page }) => {
    await tapMapAt(page, EAST_LEGON_POINT);

    await expect(getPicker(page).getByText('East Legon zone')).toBeVisible();
    await expect(getPicker(page).getByText('GH₵47.00')).toBeVisible();
    await expect(getConfirmButton(page)).toBeEnabled();
  });

  test('dragging the pin changes its zone', async ({ page }) => {
    await tapMapAt(page, EAST_LEGON_POINT, CITY_PIXELS_PER_DEGREE);
    const start = await getMapPixel(page, EAST_LEGON_POINT);
    const end = await getMapPixel(page, MADINA_POINT);

    await page.mouse.move(start.x, start.y - 20);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y - 20, { steps: 4 });
    await page.mouse.up();

    await expect(getPicker(page).getByText('Madina zone')).toBeVisible();
  });

  test('a pasted map link becomes the pin', async ({ page }) => {
    await getSearchBox(page).fill('https://maps.google.com/maps?q=5.6393%2C-0.1625&z=17&hl=en');

    await expect(getPicker(page).getByText('5.63930, -0.16250')).toBeVisible();
  });

  test('a search result can be confirmed offline', async ({ page, network }) => {
    await network.goOffline();

    await getSearchBox(page).fill('acra mall');
    await getPicker(page).getByText('Accra Mall', { exact: true }).click();
    await getConfirmButton(page).click();

    await expect(getPicker(page)).toBeHidden();
  });

  test("the location button drops the pin at the phone's position", async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: MADINA_POINT.lat, longitude: MADINA_POINT.lng });

    await getPicker(page).getByRole('button', { name: 'Use my current location' }).click();

    await expect(getPicker(page).getByText('5.67600, -0.16600')).toBeVisible();
  });
});

test('the search offers the address of a submitted stop', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({ stops: [{ addressText: 'Blue gate', ...EAST_LEGON_POINT }] });
  await openApp(vendor);
  await openStopPicker(page);

  await getSearchBox(page).click();
  await getPicker(page).getByText('Blue gate').click();

  await expect(getPicker(page).getByText('5.63930, -0.16250')).toBeVisible();
});
