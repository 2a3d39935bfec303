import { apiMock } from '@test/apiMock';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

jest.mock('@/config', () => ({
  config: {
    version: '1.2.3',
    privacyPolicyUrl: 'https://example.com/privacy',
    supportEmail: 'help@example.com',
    supportPhone: '+233 24 000 0000',
  },
}));

const url = '/account/about';

it('shows the configured version', async () => {
  await renderApp({ url });

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

it('credits the source of the city’s places', async () => {
  apiMock.onGet('/places').reply(200, { items: [], attribution: '© OpenStreetMap contributors' });

  await renderApp({ url });

  expect(await screen.findByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it.each([
  ['Email us', 'mailto:help@example.com'],
  ['Call us', 'tel:+233240000000'],
  ['Privacy policy', 'https://example.com/privacy'],
])('"%s" opens %s', async (label, link) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ url });

  fireEvent.press(screen.getByText(label));

  expect(openUrl).toHaveBeenCalledWith(link);
});

it('says when no app can open a link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderApp({ url });

  fireEvent.press(screen.getByText('Email us'));

  expect(await screen.findByText('No app on this phone can open that.')).toBeOnTheScreen();
});
