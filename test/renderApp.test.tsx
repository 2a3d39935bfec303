import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useTheme } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { toApiError, useListBatchesQuery } from '@/store/api';

import { apiMock, respondWithProblem, withholdResponse } from './apiMock';
import { setIsOnline } from './appContext';
import { buildBatch } from './fixtures';
import { renderApp } from './renderApp';
import { renderComponent } from './renderComponent';
import { advanceTime } from './timers';

function Probe() {
  const { data, error } = useListBatchesQuery({});
  const isOnline = useIsOnline();
  const { colorScheme } = useTheme();
  return (
    <>
      <Text>{error ? toApiError(error).code : `batches: ${data?.items.length}`}</Text>
      <Text>{isOnline ? 'online' : 'offline'}</Text>
      <Text>{colorScheme}</Text>
    </>
  );
}

describe('the screen test harness', () => {
  it('opens a route that requires a vendor, with its data loaded', async () => {
    await renderApp({ url: '/probe', routes: { '(vendor)/probe': Probe } });

    expect(screen.getByText('batches: 0')).toBeOnTheScreen();
  });

  it("prefers a test's response to the default", async () => {
    apiMock.onGet('/batches').reply(200, { items: [buildBatch()], nextCursor: null });

    await renderComponent(<Probe />);

    expect(screen.getByText('batches: 1')).toBeOnTheScreen();
  });

  it('delivers a problem response', async () => {
    apiMock.onGet('/batches').reply(respondWithProblem(500, 'internal_error'));

    await renderComponent(<Probe />);

    expect(screen.getByText('internal_error')).toBeOnTheScreen();
  });

  it('lets a withheld response time out', async () => {
    apiMock.onGet('/batches').reply(withholdResponse);
    await renderComponent(<Probe />);

    await advanceTime(15_000);

    expect(screen.getByText('timeout')).toBeOnTheScreen();
  });

  it('fails requests while offline', async () => {
    await renderComponent(<Probe />, { isOnline: false });

    expect(screen.getByText('network_error')).toBeOnTheScreen();
  });

  it('reports a lost connection to the app', async () => {
    await renderComponent(<Probe />);

    await setIsOnline(false);

    expect(screen.getByText('offline')).toBeOnTheScreen();
  });

  it('applies the colour scheme', async () => {
    await renderComponent(<Probe />, { colorScheme: 'dark' });

    expect(screen.getByText('dark')).toBeOnTheScreen();
  });
});
