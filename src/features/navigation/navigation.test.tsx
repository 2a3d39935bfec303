import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiMock, respondWithProblem, withholdResponse } from '@test/apiMock';
import { buildVendor } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { flushRequests } from '@test/timers';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { api } from '@/store/api';

const PROBE = { url: '/probe', routes: { '(vendor)/probe': () => <Text>Vendor route</Text> } };

describe('the root navigator', () => {
  it('sends a signed-out visitor to Sign in', async () => {
    const app = await renderApp({ ...PROBE, isSignedIn: false });

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('sends an account without a profile to Profile Setup', async () => {
    const app = await renderApp({ ...PROBE, vendor: null });

    expect(app.getPathname()).toBe('/profile-setup');
  });

  it('keeps Profile Setup open when a refetch fails', async () => {
    const app = await renderApp({ ...PROBE, vendor: null });
    apiMock.onGet('/vendor').networkError();

    act(() => void app.store.dispatch(api.util.invalidateTags(['Vendor'])));
    await flushRequests();

    expect(screen.queryByText('Your profile didn’t load')).toBeNull();
  });

  it('returns to Sign in after a 401', async () => {
    apiMock.onGet('/vendor').reply(respondWithProblem(401, 'unauthorized'));

    const app = await renderApp(PROBE);

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('opens with the saved profile while the server has not answered', async () => {
    (await renderApp(PROBE)).unmount();
    apiMock.onGet('/vendor').reply(withholdResponse);

    await renderApp(PROBE);

    expect(screen.getByText('Vendor route')).toBeOnTheScreen();
  });

  it('offers a retry when there is no saved profile and the request fails', async () => {
    apiMock.onGet('/vendor').reply(respondWithProblem(503, 'database_unavailable'));
    await renderApp(PROBE);
    apiMock.onGet('/vendor').reply(200, buildVendor());

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Vendor route')).toBeOnTheScreen();
  });
});

describe('a damaged draft', () => {
  it('is reported, and the app still starts', async () => {
    await AsyncStorage.setItem(`soma:vendor:${buildVendor().id}:drafts:record:1`, '{"schemaV');

    await renderApp(PROBE);

    expect(await screen.findByText('A draft couldn’t be read')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function BrokenScreen() {
    throw new Error('broken');
  }

  it('shows the crash screen and is reported', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    const { services } = await renderApp({
      url: '/probe',
      routes: { '(vendor)/probe': BrokenScreen },
    });
    consoleError.mockRestore();

    expect(screen.getByText('Soma ran into a problem')).toBeOnTheScreen();
    expect(services.crashReporter.reportCrash).toHaveBeenCalledWith(new Error('broken'));
  });
});
