import fc from 'fast-check';

import { getBundledPlaces } from '../data';
import { createPlaceIndex } from './placeIndex';
import { searchPlaces } from './searchPlaces';

const accraIndex = createPlaceIndex(getBundledPlaces('Accra'));

function createPlace(name, category, lat = 5.6) {
  return { name, category, area: null, lat, lng: -0.2 };
}

describe('searchPlaces', () => {
  it.each([
    ['a prefix', 'danso', 'Dansoman'],
    ['the first letter of a second word', 'north k', 'North Kaneshie'],
    ['a prefix that is also a stop word', 'of', 'Ofankor'],
    ['another word order', 'legon east', 'East Legon'],
    ['joined words', 'eastlegon', 'East Legon'],
    ['a split word', 'la paz', 'Lapaz'],
    ['a missing letter', 'cantoments', 'Cantonments'],
    ['a wrong letter', 'kaneshee market', 'Kaneshie Market'],
    ['swapped letters', 'madnia', 'Madina'],
    ['a missing accent', 'movenpick ambassador', 'Mövenpick Ambassador Hotel'],
    ['an added accent', 'Osú', 'Osu'],
    ['the letter ɔ', 'Dzɔrwulu', 'Dzorwulu'],
    ['the letter Ɛ', 'TƐSANƆ', 'Tesano'],
    ['3 typed for ɛ', 't3shie', 'Teshie'],
    ['an abbreviation', 'oxford st', 'Oxford Street'],
    ['a number word', 'comm one', 'Tema Community 1'],
    ['a connector word', 'opposite accra mall', 'Accra Mall'],
    ['an unknown extra word', 'makola zzyzx', 'Makola Market'],
  ])('forgives %s', (_, query, expectedName) => {
    expect(searchPlaces(accraIndex, query)[0].name).toBe(expectedName);
  });

  it.each([
    ['KNUST', 'Kwame Nkrumah University of Science and Technology'],
    ['Circle', 'Kwame Nkrumah Circle'],
    ['37', '37 Military Hospital'],
    ['C25', 'Community 25'],
  ])('finds a server place by the short name %s', (query, name) => {
    const index = createPlaceIndex([
      createPlace(`${query} Pharmacy`, 'pharmacy'),
      createPlace(name, 'landmark'),
    ]);

    expect(searchPlaces(index, query)[0].name).toBe(name);
  });

  it.each(['neighbourhood', 'landmark'])('ranks a %s above a street of its name', (category) => {
    const index = createPlaceIndex([
      createPlace('Kanda', 'street'),
      createPlace('Kanda', category),
    ]);

    expect(searchPlaces(index, 'kanda').map((place) => place.category)).toEqual([
      category,
      'street',
    ]);
  });

  it('ranks an exact name above a similar one', () => {
    const index = createPlaceIndex([createPlace('Lima', 'market'), createPlace('Nima', 'market')]);

    expect(searchPlaces(index, 'nima')[0].name).toBe('Nima');
  });

  it('finds the branch in the neighbourhood that the query names', () => {
    const osuBranch = createPlace('KFC', 'restaurant', 5.56);
    const index = createPlaceIndex([
      createPlace('KFC', 'restaurant', 5.7),
      osuBranch,
      createPlace('Osu', 'neighbourhood', 5.555),
    ]);

    expect(searchPlaces(index, 'kfc osu')).toEqual([osuBranch]);
  });

  it('does not treat another number as a typo', () => {
    const names = searchPlaces(accraIndex, 'community 8').map(({ name }) => name);

    expect(names).toEqual(['Tema Community 8']);
  });

  it('returns at most 20 places', () => {
    expect(searchPlaces(accraIndex, 'a')).toHaveLength(20);
  });

  it.each(['', '  ', '?!', 'zzyzx'])('returns nothing for "%s"', (query) => {
    expect(searchPlaces(accraIndex, query)).toEqual([]);
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (query) => {
        expect(() => searchPlaces(accraIndex, query)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
