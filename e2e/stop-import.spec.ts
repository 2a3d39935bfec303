import writeXlsxFile from 'write-excel-file/node';

import { expect, test } from './harness/index.ts';
import { fillField, pressButton, startCountingTaps } from './support/controls.ts';
import { listBatches } from './support/editor.ts';
import { createChatLines, openListFile, pasteIntoNewBatch } from './support/stopImport.ts';

test('a 20-stop list goes from the clipboard to a submitted batch in at most 6 taps', async ({
  page,
  createVendor,
  openApp,
}) => {
  const vendor = await createVendor();
  await openApp(vendor);
  const getTapCount = await startCountingTaps(page);

  await pasteIntoNewBatch(page, createChatLines(20));
  await pressButton(page, 'Add 20 stops');
  await pressButton(page, 'Submit');

  await expect
    .poll(() => listBatches(vendor))
    .toMatchObject([{ status: 'submitted', stopCount: 20, totalCod: 750 }]);
  expect(getTapCount()).toBe(4);
});

test('a list pasted offline survives a relaunch and is submitted after reconnecting', async ({
  page,
  createVendor,
  openApp,
  network,
}) => {
  const vendor = await createVendor();
  const savedResponses = ['/cities', '/zones', '/tariff'].map((path) =>
    page.waitForResponse((response) => new URL(response.url()).pathname === path),
  );
  await openApp(vendor);
  await Promise.all(savedResponses.map(async (response) => (await response).finished()));
  await network.goOffline();

  await pasteIntoNewBatch(page, createChatLines(5));
  await pressButton(page, 'Add 5 stops');
  await expect(page.getByRole('button', { name: 'Submit', exact: true })).toBeDisabled();
  await page.reload();
  await expect(page.getByText('Delivery cost · 5 stops')).toBeVisible();
  expect(await listBatches(vendor)).toEqual([]);
  await network.goOnline();
  await pressButton(page, 'Submit');

  await expect
    .poll(() => listBatches(vendor))
    .toMatchObject([{ status: 'submitted', stopCount: 5, totalCod: 200 }]);
});

test('an unresolved row stays with the draft and is fixed after a relaunch', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, [...createChatLines(2), 'Nii Lamptey, 02400003, Dansoman, 40']);
  await pressButton(page, 'Add 2 stops');
  await expect(page.getByText('1 pasted row not added yet')).toBeVisible();
  await page.reload();

  await pressButton(page, /1 pasted row not added yet/);
  await pressButton(page, 'Fix, Line 3');
  await fillField(page, 'Recipient phone', '024 000 0399');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add 1 stop');

  await expect(page.getByText('Delivery cost · 3 stops')).toBeVisible();
});

test('Submit mentions the rows that were not added', async ({ page, createVendor, openApp }) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, [...createChatLines(2), 'Nii Lamptey, 02400003, Dansoman, 40']);
  await pressButton(page, 'Add 2 stops');

  await pressButton(page, 'Submit');

  await expect(page.getByText('1 pasted row moves to a new draft')).toBeVisible();
});

test('pasting a list again flags the rows that are already in the batch', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, createChatLines(3));
  await pressButton(page, 'Add 3 stops');

  await pressButton(page, 'Paste a list');

  await expect(page.getByText(/Already in this batch as stop/)).toHaveCount(3);
});

test('reloading the review does not paste the list again', async ({
  page,
  createVendor,
  openApp,
}) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, createChatLines(3));
  await expect(page.getByText('All 3')).toBeVisible();

  await page.reload();

  await expect(page).not.toHaveURL(/source=/);
  await expect(page.getByText('All 3')).toBeVisible();
});

test('the chosen sheet of a 5,000-row workbook is reviewed', async ({
  page,
  createVendor,
  openApp,
}) => {
  const header = ['Customer', 'Mobile No.', 'Location', 'Amount (GHS)'];
  const rows = Array.from({ length: 5000 }, (_, index) => [
    'Ama Owusu',
    240_000_000 + index,
    'Osu',
    5,
  ]);
  const workbook = await writeXlsxFile([
    { sheet: 'Monday', data: [header] },
    { sheet: 'Tuesday', data: [header, ...rows] },
  ]).toBuffer();
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, ['']);

  await openListFile(page, 'orders.xlsx', workbook);
  await pressButton(page, 'Tuesday');

  await expect(page.getByRole('button', { name: 'Add 5,000 stops' })).toBeEnabled({
    timeout: 20_000,
  });
  expect(await page.getByTestId('review-row').count()).toBeLessThan(50);
});
