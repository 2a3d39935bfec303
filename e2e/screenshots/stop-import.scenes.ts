import writeXlsxFile from 'write-excel-file/node';

import { expect, test } from '../harness/index.ts';
import { fillField, pressButton } from '../support/controls.ts';
import { createChatLines, openListFile, pasteIntoNewBatch } from '../support/stopImport.ts';

const MIXED_LINES = [
  'Ama Owusu, 0240000301, Cantonments, near the post office, GH₵120',
  'Kwame Boateng, 0550000302, Accra Mall, paid',
  'Efua Mensah, 0240000303, Blue gate, https://maps.google.com/?q=5.6393,-0.1625, 3 jollof packs, 245.50',
  'Yaw Darko, 0240000304, Dzorwulu',
  'Nii Lamptey, 02400003, Dansoman, 40',
  'Adwoa Frimpong, 0550000307, Behind the big church, 30',
  'Ama Owusu, 0240000301, Cantonments, GH₵120',
];

test('review', async ({ page, createVendor, openApp, capture, network }) => {
  const vendor = await createVendor();
  await vendor.createSubmittedBatch({
    stops: [{ recipientPhone: '0240000301', addressText: 'Cantonments, near the post office' }],
  });
  await openApp(vendor);
  await pasteIntoNewBatch(page, MIXED_LINES);
  await expect(page.getByText('All 7')).toBeVisible();
  await capture('review');

  await pressButton(page, 'Review, Line 7');
  await capture('repeat-sheet');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'More options');
  await capture('menu');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Fix, Line 5');
  await capture('fix-sheet');
  await fillField(page, 'Recipient phone', '024');
  await capture('fix-sheet-end', page.getByLabel('Instructions'));
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await capture('discard-sheet');
  await pressButton(page, 'Discard changes');

  await network.goOffline();
  await pressButton(page, 'Ready 4');
  await capture('ready-offline');
});

test('problems', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, [
    'Kojo Addo 0200000306 Osu 120',
    'Esi Badu 0240000305 Lapaz 45',
    'Akua Tetteh, 0240000308, Lapaz, 1.200',
    'Yaw Darko, 0240000304, Accra Mall, Dansoman',
    'Abena Sarpong, 0240000309, https://maps.app.goo.gl/AbCd',
    'Kofi Osei, 0240000310, Adum, 6.6936, -1.6244',
    'Selorm Agbeko',
  ]);
  await expect(page.getByText('Ready 0')).toBeVisible();
  await capture('problems');

  await pressButton(page, 'Fix, Line 1');
  await capture('number-sheet');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Choose, Line 4');
  await capture('place-sheet');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Set pin, Line 5');
  await expect(page.getByTestId('location-picker')).toBeInViewport({ ratio: 1 });
  await capture('short-link');
});

test('cancelled order', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, [
    'Ama Owusu, 0240000301, Cantonments, GH₵120, cancelled',
    'Kwame Boateng, 0550000302, Accra Mall, 80gh, will pay later',
  ]);
  await expect(page.getByText('This order looks cancelled')).toBeVisible();
  await capture('cancelled-order');

  await pressButton(page, 'Fix, Line 1');
  await capture('cancelled-order-sheet');
});

test('long values', async ({ page, createVendor, openApp, capture }) => {
  const name = 'Nana Akosua Afriyie Frimpomaa Opoku-Agyemang Boateng-Mensah';
  const address = 'East Legon, behind the second filling station after the blue gate, top floor';
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, [
    `${name}, 0240000301, ${address}, GH₵50,000.00, please call twice before you come`,
    `${name}, 02400003011, ${address}, GH₵50,000.01`,
  ]);
  await expect(page.getByText('All 2')).toBeVisible();
  await capture('long-values');
});

test('empty filter', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, createChatLines(20));
  await pressButton(page, 'Needs a look 0');
  await capture('empty-filter');
});

test('text box and files', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, ['']);
  await expect(page.getByText('Nothing to paste yet')).toBeVisible();
  await capture('text-box');

  await openListFile(page, 'orders.csv', Buffer.alloc(6_000_000));
  await expect(page.getByText('That list is over 5 MB')).toBeVisible();
  await capture('too-large');

  const sheets = ['Monday', 'Tuesday'].map((sheet) => ({ sheet, data: [['Name']] }));
  await openListFile(page, 'orders.xlsx', await writeXlsxFile(sheets).toBuffer());
  await expect(page.getByText('Which sheet has the orders?')).toBeVisible();
  await capture('sheet-choice');
});

test('progress', async ({ page, createVendor, openApp, capture, network }) => {
  await network.holdRequests('GET /places');
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, createChatLines(20));
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await capture('progress');
});

test('error', async ({ page, createVendor, openApp, capture, network }) => {
  await network.failRequests('GET /zones');
  await openApp(await createVendor());
  await pasteIntoNewBatch(page, createChatLines(20));
  await expect(page.getByText('The delivery area didn’t load')).toBeVisible();
  await capture('error');
});

test('missing draft', async ({ page, createVendor, openApp, capture }) => {
  await openApp(await createVendor(), '/drafts/unknown/import');
  await expect(page.getByText('This draft is no longer here')).toBeVisible();
  await capture('missing-draft');
});
