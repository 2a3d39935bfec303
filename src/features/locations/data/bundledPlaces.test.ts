import { createZoneLocator } from '@domain/zones';

import { createSampleZones } from '../../../../dev/server/sample-zones';
import { createPlaceIndex, searchPlaces } from '../search';
import { getBundledPlaces } from './bundledPlaces';

function createCityLocator(cityName) {
  const zones = createSampleZones()
    .features.filter(({ properties }) => properties.city === cityName)
    .map(({ properties, geometry }) => ({
      id: properties.name,
      polygon: geometry.coordinates[0].map(([lng, lat]) => ({ lat, lng })),
    }));
  return createZoneLocator(zones);
}

describe('getBundledPlaces', () => {
  it('has at least 200 places for Accra', () => {
    expect(getBundledPlaces('Accra').length).toBeGreaterThanOrEqual(200);
  });

  it('ignores the case of the city name', () => {
    expect(getBundledPlaces('KUMASI')).toContainEqual(expect.objectContaining({ name: 'Adum' }));
  });

  it('returns no places for a city without a list', () => {
    expect(getBundledPlaces('Tamale')).toEqual([]);
  });

  describe.each(['Accra', 'Kumasi'])('in %s', (cityName) => {
    const places = getBundledPlaces(cityName);

    it('has every place inside a sample zone', () => {
      const locateZone = createCityLocator(cityName);

      expect(places.filter((place) => !locateZone(place))).toEqual([]);
    });

    it('has every place as the first suggestion for its own name', () => {
      const index = createPlaceIndex(places);

      expect(places.filter((place) => searchPlaces(index, place.name)[0] !== place)).toEqual([]);
    });

    it('has each neighbourhood inside the sample zone of the same name', () => {
      const locateZone = createCityLocator(cityName);
      const zoneNames = createSampleZones().features.map(({ properties }) => properties.name);
      const namesakes = places.filter(({ name }) => zoneNames.includes(name));

      expect(namesakes.map((place) => locateZone(place).id)).toEqual(
        namesakes.map(({ name }) => name),
      );
    });
  });

  it.each([
    ['Oxford Street', 'Osu'],
    ['A&C Mall', 'East Legon'],
    ['Accra Mall', 'Airport'],
    ['Makola Market', 'Accra Central'],
    ['University of Ghana', 'Legon'],
    ['Kaneshie Market', 'Kaneshie'],
    ['Tema Community 1', 'Tema'],
  ])('has %s inside the sample zone %s', (placeName, zoneName) => {
    const place = getBundledPlaces('Accra').find(({ name }) => name === placeName);

    expect(createCityLocator('Accra')(place).id).toBe(zoneName);
  });
});
