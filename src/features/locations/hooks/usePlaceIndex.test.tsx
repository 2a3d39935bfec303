import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { apiMock, listGetRequests, respondWithProblem } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { CITY, STOP_POINT } from '@test/fixtures';
import { renderComponent } from '@test/renderComponent';

import { searchPlaces } from '../search';
import { usePlaceIndex } from './usePlaceIndex';

const place = { name: 'Adjoa Bakery', category: 'restaurant', area: null, ...STOP_POINT };

function FirstResult() {
  const { index } = usePlaceIndex(CITY.id);
  return <Text>{searchPlaces(index, 'Adjoa Bakery')[0]?.name}</Text>;
}

const mockPlaceList = () =>
  apiMock.onGet('/places').reply(200, { items: [place], attribution: null }, { etag: '"1"' });

it('shares one download between its users', async () => {
  mockPlaceList();

  await renderComponent(
    <>
      <FirstResult />
      <FirstResult />
    </>,
  );

  expect(screen.getAllByText('Adjoa Bakery')).toHaveLength(2);
  expect(listGetRequests('/places')).toHaveLength(1);
});

it('uses the saved list when the server answers its ETag with 304', async () => {
  mockPlaceList();
  const { services, unmount } = await renderComponent(<FirstResult />);
  unmount();
  apiMock.onGet('/places').reply(304);

  await renderComponent(<FirstResult />, { services: { files: services.files } });

  expect(listGetRequests('/places').at(-1).headers['If-None-Match']).toBe('"1"');
  expect(screen.getByText('Adjoa Bakery')).toBeOnTheScreen();
});

it('downloads again when the phone reconnects after a failure', async () => {
  apiMock.onGet('/places').reply(respondWithProblem(503, 'database_unavailable'));
  await renderComponent(<FirstResult />);
  await setIsOnline(false);
  mockPlaceList();

  await setIsOnline(true);

  expect(screen.getByText('Adjoa Bakery')).toBeOnTheScreen();
});
