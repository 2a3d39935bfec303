import { findNearestPlace, formatPlaceAddress } from './findNearestPlace';
import { createPlaceIndex } from './placeIndex';

const PAPAYE = { name: 'Papaye', category: 'restaurant', area: 'Osu', lat: 5.56, lng: -0.18 };
const OSU = { name: 'Osu', category: 'neighbourhood', area: 'Klottey', lat: 5.55, lng: -0.18 };

describe('findNearestPlace', () => {
  const index = createPlaceIndex([OSU, PAPAYE]);

  it('returns the nearest place and its distance', () => {
    expect(findNearestPlace(index, { lat: 5.561, lng: -0.18 })).toEqual({
      place: PAPAYE,
      distanceKm: expect.closeTo(0.111, 3),
    });
  });

  it('returns null when no place is within 2 km', () => {
    expect(findNearestPlace(index, { lat: 5.579, lng: -0.18 })).toBeNull();
  });
});

describe('formatPlaceAddress', () => {
  it('appends the area', () => {
    expect(formatPlaceAddress(PAPAYE)).toBe('Papaye, Osu');
  });

  it('omits an area that the name contains', () => {
    expect(formatPlaceAddress({ ...PAPAYE, name: 'Osu Castle' })).toBe('Osu Castle');
  });

  it('keeps an area that is only a part of a word in the name', () => {
    expect(formatPlaceAddress({ ...PAPAYE, name: 'Palace Bar', area: 'La' })).toBe(
      'Palace Bar, La',
    );
  });

  it('omits the district of a neighbourhood', () => {
    expect(formatPlaceAddress(OSU)).toBe('Osu');
  });
});
