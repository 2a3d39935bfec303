import { apiMock } from '@test/apiMock';
import { renderComponent } from '@test/renderComponent';
import { advanceTime } from '@test/timers';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { useListCitiesQuery } from './api';

function Probe() {
  const { data } = useListCitiesQuery();
  return <Text>{`${useIsOnline() ? 'online' : 'offline'}, ${data ? 'loaded' : 'empty'}`}</Text>;
}

describe('on a network that does not reach the server', () => {
  beforeEach(() => {
    apiMock.onGet('/cities').networkError();
  });

  it('stays online when /health answers', async () => {
    await renderComponent(<Probe />);

    expect(screen.getByText('online, empty')).toBeOnTheScreen();
  });

  it('goes offline when /health fails too', async () => {
    apiMock.onGet('/health').networkError();

    await renderComponent(<Probe />);

    expect(screen.getByText('offline, empty')).toBeOnTheScreen();
  });

  it('comes back online and refetches once the server answers', async () => {
    apiMock.onGet('/health').networkError();
    await renderComponent(<Probe />);
    apiMock.onGet('/health').reply(200, {});
    apiMock.onGet('/cities').reply(200, { items: [] });

    await advanceTime(1_000);

    expect(await screen.findByText('online, loaded')).toBeOnTheScreen();
  });
});
