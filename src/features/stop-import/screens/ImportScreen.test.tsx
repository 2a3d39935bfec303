import { apiMock, respondWithProblem, withholdResponse } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildBatch, PICKUP_POINT, STOP_POINT } from '@test/fixtures';
import { fillField } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';

import { draftActions, selectDraft } from '@/store/slices/drafts';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const AMA_LINE = `Ama Owusu, 0240000301, Blue gate, https://maps.google.com/?q=${STOP_POINT.lat},${STOP_POINT.lng}, GH₵120`;
const KOFI_LINE = 'Kofi Addo, 0550000302, Dzorwulu, paid';
const SHORT_PHONE_LINE = 'Nii Lamptey, 02400003, Dzorwulu, 40';
const UNKNOWN_PLACE_LINE = 'Adwoa Frimpong, 0550000307, Xyzzy';

async function waitForSheets() {
  // A sheet waits this long for the one before it to close on iOS.
  await advanceTime(500);
  await advanceTime(500);
}

async function pressAndWait(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForSheets();
}

/** Opens the screen as "Paste a list" does, with `lines` on the clipboard. */
async function pasteList(...lines) {
  Clipboard.getStringAsync.mockResolvedValue(lines.join('\n'));
  apiMock.onPost('/batches').reply(201, buildBatch({ status: 'draft' }));
  const app = await renderApp({ url: '/profile' });
  const action = draftActions.createDraft({ pickup: { ...PICKUP_POINT, addressText: '' } });
  const draftId = action.payload.id;
  act(() => {
    app.store.dispatch(action);
    router.push(`/drafts/${draftId}/import?source=clipboard`);
  });
  await waitForSheets();
  return { ...app, draftId, getDraft: () => selectDraft(app.store.getState(), draftId) };
}

function mockFile(services, text, byteCount = text.length) {
  const readBytes = async () => new TextEncoder().encode(text);
  services.files.pickDocument.mockResolvedValue({ name: 'orders.csv', byteCount, readBytes });
}

describe('review', () => {
  it("shows a row's price, COD and the source of its pin", async () => {
    await pasteList(AMA_LINE);

    expect(screen.getByTestId('review-row')).toHaveTextContent(
      /GH₵29\.50.*COD GH₵120\.00.*Pin from map link/,
    );
  });

  it('tells a missing amount from one marked paid', async () => {
    await pasteList(KOFI_LINE, 'Esi Badu, 0240000305, Dzorwulu');

    const [paidRow, missingRow] = screen.getAllByTestId('review-row');
    expect(paidRow).toHaveTextContent(/Marked paid/);
    expect(missingRow).toHaveTextContent(/No amount given/);
  });

  it('counts both a missing amount and a paid one as no cash', async () => {
    await pasteList(KOFI_LINE, 'Esi Badu, 0240000305, Dzorwulu');

    expect(screen.getByText('2 stops collect no cash.')).toBeOnTheScreen();
  });

  it("marks a neighbourhood's centre as approximate", async () => {
    await pasteList(KOFI_LINE);

    expect(screen.getByText('Approximate pin: centre of Dzorwulu')).toBeOnTheScreen();
  });

  it("uses a returning recipient's last pin", async () => {
    const recipient = { recipientPhone: '+233550000302', addressText: 'Dzorwulu, blue gate' };
    apiMock
      .onGet('/recipients')
      .reply(200, { items: [{ ...recipient, ...STOP_POINT, isLocationApproximate: false }] });

    await pasteList(KOFI_LINE);

    expect(screen.getByText('Pin from last delivery')).toBeOnTheScreen();
  });

  it('filters the rows that need a look', async () => {
    await pasteList(AMA_LINE, SHORT_PHONE_LINE);

    await pressAndWait('Needs a look 1');

    expect(screen.getByTestId('review-row')).toHaveTextContent(
      /Line 2 · Nii Lamptey.*This phone number is 2 digits short/,
    );
  });

  it('adds the ready rows as stops and keeps the others with the draft', async () => {
    const { getDraft } = await pasteList(AMA_LINE, SHORT_PHONE_LINE, KOFI_LINE);

    await pressAndWait('Add 2 stops');

    expect(getDraft()).toMatchObject({
      stops: [
        { recipientName: 'Ama Owusu', codAmount: 120, isLocationApproximate: false },
        { recipientName: 'Kofi Addo', codAmount: 0, isLocationApproximate: true },
      ],
      importRows: [{ recipientName: 'Nii Lamptey' }],
    });
  });

  it('says why nothing can be added when no row is ready', async () => {
    await pasteList(SHORT_PHONE_LINE);

    expect(screen.getByRole('button', { name: 'Add stops' })).toBeDisabled();
    expect(screen.getByText(/Fix a row to add it/)).toBeOnTheScreen();
  });

  it('adds another list while offline', async () => {
    await pasteList(AMA_LINE);
    await setIsOnline(false);
    Clipboard.getStringAsync.mockResolvedValue(KOFI_LINE);

    await pressAndWait('Paste another');

    expect(screen.getByRole('button', { name: 'Add 2 stops' })).toBeEnabled();
  });

  it('shows the rows again after a relaunch', async () => {
    const { draftId, unmount } = await pasteList(SHORT_PHONE_LINE);
    unmount();

    await renderApp({ url: `/drafts/${draftId}/import` });
    await waitForSheets();

    expect(screen.getByText('Line 1 · Nii Lamptey')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of a long list', async () => {
    await pasteList(
      ...Array.from({ length: 300 }, (_, index) => `Ama, 0${240000000 + index}, Osu`),
    );

    expect(screen.getByText('All 300')).toBeOnTheScreen();
    expect(screen.getAllByTestId('review-row').length).toBeLessThan(40);
  });
});

describe('fixing a row', () => {
  it('makes a row ready once its phone number is corrected', async () => {
    await pasteList(SHORT_PHONE_LINE);
    await pressAndWait('Fix, Line 1');

    await fillField('Recipient phone', '024 000 0304');
    await pressAndWait('Save');

    expect(screen.getByText('Ready 1')).toBeOnTheScreen();
  });

  it('does not save an unclear amount as no cash', async () => {
    await pasteList('Esi Badu, 0240000305, Dzorwulu, 1.200');
    await pressAndWait('Fix, Line 1');

    await pressAndWait('Save');

    expect(screen.getByText(/Enter the amount, or 0/)).toBeOnTheScreen();
    expect(screen.getByText('Ready 0')).toBeOnTheScreen();
  });

  it('keeps what was typed while the pin is set on the map', async () => {
    const { getDraft } = await pasteList('Nii Lamptey, 02400003, Xyzzy');
    await pressAndWait('Fix, Line 1');
    await fillField('Recipient phone', '024 000 0304');

    await pressAndWait(/Choose on map/);
    fireEvent.changeText(
      screen.getByPlaceholderText('Search or paste a map link'),
      '5.6393, -0.1625',
    );
    await pressAndWait('Confirm');
    await pressAndWait('Save');

    expect(getDraft().importRows).toMatchObject([
      { recipientPhone: '+233240000304', pin: { lat: 5.6393 } },
    ]);
  });

  it('asks before discarding an edit', async () => {
    await pasteList(SHORT_PHONE_LINE);
    await pressAndWait('Fix, Line 1');
    await fillField('Recipient phone', '024 000 030');

    await pressAndWait('Dismiss');
    await pressAndWait('Keep editing');

    expect(screen.getByLabelText('Recipient phone')).toHaveDisplayValue('024 000 030');
  });

  it('sets the pin of an unknown place on the map', async () => {
    await pasteList(UNKNOWN_PLACE_LINE);
    await pressAndWait('Set pin, Line 1');

    fireEvent.changeText(
      screen.getByPlaceholderText('Search or paste a map link'),
      '5.6393, -0.1625',
    );
    await pressAndWait('Confirm');

    expect(screen.getByText('Pin set by you')).toBeOnTheScreen();
  });

  it('offers the places that share a name', async () => {
    const place = { name: 'Grace Chapel', category: 'worship' };
    const items = [
      { ...place, area: 'Osu', ...PICKUP_POINT },
      { ...place, area: 'Airport', ...STOP_POINT },
    ];
    apiMock.onGet('/places').reply(200, { items, attribution: null });
    const { getDraft } = await pasteList('Yaw Darko, 0240000304, Grace Chapel');
    await pressAndWait('Choose, Line 1');

    await pressAndWait(/Grace Chapel, Airport/);

    expect(getDraft().importRows[0].pin).toMatchObject(STOP_POINT);
  });

  it('takes the number that ends each address as its amount, when told to', async () => {
    const { getDraft } = await pasteList('Kojo 0200000306 Osu 120', 'Esi 0240000305 Dzorwulu 45');
    await pressAndWait('Fix, Line 1');

    await pressAndWait(/Yes, in all 2 rows/);

    expect(getDraft().importRows).toMatchObject([
      { addressText: 'Osu', codAmount: 120 },
      { addressText: 'Dzorwulu', codAmount: 45 },
    ]);
  });

  it('keeps a repeat on request', async () => {
    await pasteList(AMA_LINE, AMA_LINE);
    await pressAndWait('Review, Line 2');

    await pressAndWait('Keep both');

    expect(screen.getByText('Ready 2')).toBeOnTheScreen();
  });

  it('removes every repeat of a list that was pasted twice', async () => {
    const { getDraft } = await pasteList(AMA_LINE, KOFI_LINE);
    await pressAndWait('Paste another');
    await pressAndWait('Review, List 2, line 1');

    await pressAndWait('Remove all 2 repeats');

    expect(getDraft().importRows.map(({ listNumber }) => listNumber)).toEqual([1, 1]);
  });

  it('restores a removed row with Undo', async () => {
    await pasteList(AMA_LINE, SHORT_PHONE_LINE);
    await pressAndWait('Fix, Line 2');
    await pressAndWait('Remove row');

    await pressAndWait('Undo');

    expect(screen.getByText('All 2')).toBeOnTheScreen();
  });
});

describe('without a list on the clipboard', () => {
  it('offers a text box', async () => {
    await pasteList('');
    expect(screen.getByText('Nothing to paste yet')).toBeOnTheScreen();

    await fillField('Your orders', KOFI_LINE);
    await pressAndWait('Check list');

    expect(screen.getByText('Ready 1')).toBeOnTheScreen();
  });

  it('makes no rows of unrelated text', async () => {
    const { getDraft } = await pasteList('See you at the wedding');

    expect(screen.getByText('We found no orders in that')).toBeOnTheScreen();
    expect(getDraft().importRows).toEqual([]);
  });

  it('asks before leaving with typed text', async () => {
    await pasteList('');
    await fillField('Your orders', KOFI_LINE);

    await pressAndWait('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reviews the rows of a CSV file', async () => {
    const { services } = await pasteList('');
    mockFile(services, 'Name,Phone,Location\nKofi Addo,550000302,Dzorwulu');

    await pressAndWait('Open a file');

    expect(screen.getByText('Ready 1')).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB', async () => {
    const { services } = await pasteList('');
    mockFile(services, '', 6_000_000);

    await pressAndWait('Open a file');

    expect(screen.getByText('That list is over 5 MB')).toBeOnTheScreen();
  });
});

describe('while the service area loads', () => {
  it('adds no rows once the import is cancelled', async () => {
    apiMock.onGet('/places').reply(withholdResponse);
    const { getDraft } = await pasteList(KOFI_LINE);

    await pressAndWait('Cancel');
    await advanceTime(20_000);

    expect(getDraft().importRows).toEqual([]);
  });

  it('imports the list once a retry has loaded the zones', async () => {
    apiMock.onGet('/zones').reply(respondWithProblem(500, 'internal_error'));
    await pasteList(KOFI_LINE);
    apiMock.resetHandlers();

    await pressAndWait('Try again');

    expect(screen.getByText('Ready 1')).toBeOnTheScreen();
  });
});

it('says so when the draft no longer exists', async () => {
  await renderApp({ url: '/drafts/unknown/import' });

  expect(screen.getByText('This draft is no longer here')).toBeOnTheScreen();
});
