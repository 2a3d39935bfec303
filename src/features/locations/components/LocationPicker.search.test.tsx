import { pressButton } from '@test/interactions';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';

import { apiMock } from '@test/apiMock';
import { buildRecipient, STOP_POINT } from '@test/fixtures';
import { renderPicker, tapMapAt } from '@test/locationPicker';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const MAP_LINK = 'https://maps.google.com/maps?q=5.6393%2C-0.1625&z=17&hl=en';
const recipient = buildRecipient();

const getSearchBox = () => screen.getByPlaceholderText('Search or paste a map link');
const openSearch = () => fireEvent(getSearchBox(), 'focus');
const setQuery = (text) => fireEvent.changeText(getSearchBox(), text);
const pressHardwareBack = () => fireEvent(screen.getByTestId('location-picker'), 'requestClose');

describe('places', () => {
  it("confirms a neighbourhood's centre as approximate", async () => {
    const { onConfirm } = await renderPicker();
    setQuery('dzorwulu');
    await pressButton('Dzorwulu');

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0]).toMatchObject({
      suggestedAddress: 'Dzorwulu',
      isApproximate: true,
    });
  });

  it('chooses the first suggestion with the search key', async () => {
    await renderPicker();
    setQuery('accra mall');

    fireEvent(getSearchBox(), 'submitEditing');

    expect(screen.getByRole('heading', { name: 'Accra Mall' })).toBeOnTheScreen();
  });

  it('opens with the results for initialQuery', async () => {
    await renderPicker({ initialQuery: 'accra mall' });

    expect(screen.getByText('Accra Mall')).toBeOnTheScreen();
  });

  it("credits the city's place list", async () => {
    apiMock.onGet('/places').reply(200, { items: [], attribution: '© OpenStreetMap contributors' });

    await renderPicker({ initialQuery: 'osu' });

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('says when no place matches', async () => {
    await renderPicker();

    setQuery('qqqxxzz');

    expect(screen.getByText('No place found')).toBeOnTheScreen();
  });
});

describe('recent addresses', () => {
  it("confirms a past recipient's pin and address", async () => {
    apiMock.onGet('/recipients').reply(200, { items: [recipient] });
    const { onConfirm } = await renderPicker();
    openSearch();
    await pressButton(/Blue gate, Lagos Avenue/);

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0]).toMatchObject({
      ...STOP_POINT,
      suggestedAddress: 'Blue gate, Lagos Avenue',
    });
  });

  it('leaves out a pin that failed as a wrong address', async () => {
    apiMock.onGet('/recipients').reply(200, { items: [{ ...recipient, lat: null, lng: null }] });
    await renderPicker();

    openSearch();

    expect(screen.queryByText('Blue gate, Lagos Avenue')).toBeNull();
  });
});

describe('pasted locations', () => {
  it('drops the pin at a pasted link', async () => {
    await renderPicker();

    setQuery(MAP_LINK);

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
    expect(screen.getByText('5.63930, -0.16250')).toBeOnTheScreen();
  });

  it('drops the pin at the link in the clipboard', async () => {
    Clipboard.getStringAsync.mockResolvedValue(MAP_LINK);
    await renderPicker();
    openSearch();

    await pressButton(/Paste a location/);

    expect(screen.getByText('5.63930, -0.16250')).toBeOnTheScreen();
  });

  it('says when the clipboard is empty', async () => {
    Clipboard.getStringAsync.mockResolvedValue('');
    await renderPicker();
    openSearch();

    await pressButton(/Paste a location/);

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
  });

  it('waits for a tap while coordinates are being typed', async () => {
    await renderPicker();
    const text = '5.6393, -0.1625';

    for (let length = 1; length <= text.length; length += 1) setQuery(text.slice(0, length));

    expect(screen.getByRole('button', { name: /Drop the pin here/ })).toBeOnTheScreen();
  });

  it('says that a short link has no coordinates', async () => {
    await renderPicker();

    setQuery('https://maps.app.goo.gl/AbCdEf123');

    expect(screen.getByText('This link has no coordinates')).toBeOnTheScreen();
  });

  it('opens a short link in another app on request', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderPicker();
    setQuery('Blue gate maps.app.goo.gl/AbCdEf123');

    await pressButton(/Open the link/);

    expect(openUrl).toHaveBeenCalledWith('https://maps.app.goo.gl/AbCdEf123');
  });

  it('drops the pin when coordinates are pasted over a longer link', async () => {
    await renderPicker();
    setQuery('https://maps.app.goo.gl/AbCdEf123');

    setQuery('5.6393, -0.1625');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  });

  it('keeps a GhanaPostGPS code in the address of the pin that follows', async () => {
    const { onConfirm } = await renderPicker();
    setQuery('GA-183-8164');
    await pressButton('Choose on map');
    tapMapAt(STOP_POINT);

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0].suggestedAddress).toMatch(/^Near .+, GA-183-8164$/);
  });

  it('forgets a GhanaPostGPS code that the vendor erases', async () => {
    const { onConfirm } = await renderPicker({ value: STOP_POINT });
    const code = 'GA-183-8164';
    for (let length = code.length; length >= 0; length -= 1) setQuery(code.slice(0, length));
    await pressButton('Choose on map');

    await pressButton('Confirm');

    expect(onConfirm.mock.lastCall[0].digitalAddress).toBeNull();
  });
});

describe('the hardware back button', () => {
  it('closes the search before the picker', async () => {
    const { onClose } = await renderPicker();
    openSearch();

    pressHardwareBack();

    expect(screen.queryByText('Paste a location')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes the picker when the search is closed', async () => {
    const { onClose } = await renderPicker();

    pressHardwareBack();

    expect(onClose).toHaveBeenCalled();
  });
});
