import { getBundledPlaces } from '../data';
import { createPlaceIndex, createPlaceIndexAsync } from './placeIndex';
import { searchPlaces } from './searchPlaces';

const SERVER_MALL = { name: 'Accra mall', category: 'mall', area: 'Tesa', lat: 5.621, lng: -0.174 };
const BUNDLED_MALL = {
  ...SERVER_MALL,
  name: 'Accra Mall',
  area: null,
  lat: 5.625,
  isBundled: true,
};

describe('createPlaceIndex', () => {
  it.each([
    ['first', [BUNDLED_MALL, SERVER_MALL]],
    ['last', [SERVER_MALL, BUNDLED_MALL]],
  ])('merges a bundled place listed %s into the server’s coordinates', (_, places) => {
    expect(searchPlaces(createPlaceIndex(places), 'accra mall')).toEqual([
      { ...SERVER_MALL, name: 'Accra Mall' },
    ]);
  });

  it('merges a bundled place with a server place that has its alias', () => {
    const bundledPlace = { ...BUNDLED_MALL, name: 'Asawase', category: 'neighbourhood' };
    const serverPlace = { ...SERVER_MALL, name: 'Asawasi', category: 'neighbourhood' };

    expect(searchPlaces(createPlaceIndex([bundledPlace, serverPlace]), 'asawas')).toHaveLength(1);
  });

  it('keeps places of one name that are over 1 km apart', () => {
    const index = createPlaceIndex([BUNDLED_MALL, { ...SERVER_MALL, lat: 5.65 }]);

    expect(searchPlaces(index, 'accra mall')).toHaveLength(2);
  });

  it('keeps a street and a landmark of one name', () => {
    const index = createPlaceIndex([BUNDLED_MALL, { ...SERVER_MALL, category: 'street' }]);

    expect(searchPlaces(index, 'accra mall')).toHaveLength(2);
  });
});

describe('createPlaceIndexAsync', () => {
  const places = [...getBundledPlaces('Accra'), ...getBundledPlaces('Kumasi')];

  it('indexes the same entries as createPlaceIndex', async () => {
    const index = await createPlaceIndexAsync(places);

    expect(index.entries).toEqual(createPlaceIndex(places).entries);
  });

  it('yields to the event loop before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await createPlaceIndexAsync(places);

    expect(onTimeout).toHaveBeenCalled();
  });
});
