import { getBundledPlaces } from './data';
import { createPlaceIndex } from './search';
import {
  indexRecentAddresses,
  parseQuery,
  suggestPlaces,
  suggestRecentAddresses,
} from './suggestions';

const point = { lat: 5.6, lng: -0.18 };
const buildAddress = (addressText, recipientName = 'Ama Owusu') => ({
  ...point,
  addressText,
  recipientName,
  isApproximate: false,
});
const suggestTexts = (addresses, searchText) =>
  suggestRecentAddresses(indexRecentAddresses(addresses), searchText).map(
    (address) => address.addressText,
  );

describe('parseQuery', () => {
  it('separates a digital address from the text to search for', () => {
    expect(parseQuery('GA-183-8164 Accra Mall', point)).toEqual({
      locationText: 'GA-183-8164',
      location: { kind: 'digital_address', code: 'GA-183-8164' },
      searchText: 'Accra Mall',
    });
  });
});

describe('suggestPlaces', () => {
  it('ranks the landmark in an address above its neighbourhood', () => {
    const index = createPlaceIndex(getBundledPlaces('Accra'));

    expect(suggestPlaces(index, 'East Legon, blue gate by A&C Mall')[0].name).toBe('A&C Mall');
  });

  it('finds the place that a whole address mentions', () => {
    const place = { name: 'Dzorwulu', category: 'neighbourhood', area: null, ...point };

    const places = suggestPlaces(createPlaceIndex([place]), 'yellow kiosk behind Dzorwulu, gate 4');

    expect(places).toEqual([place]);
  });
});

describe('suggestRecentAddresses', () => {
  const addresses = [buildAddress('Kwabɛnya, blue gate'), buildAddress('Osu', 'Kofi Boateng')];

  it('lists the five newest addresses for an empty query', () => {
    const texts = ['A', 'B', 'C', 'D', 'E', 'F'];

    expect(
      suggestTexts(
        texts.map((text) => buildAddress(text)),
        '',
      ),
    ).toEqual(texts.slice(0, 5));
  });

  it('matches word prefixes in any order and without special letters', () => {
    expect(suggestTexts(addresses, 'blu kwaben')).toEqual(['Kwabɛnya, blue gate']);
  });

  it("matches the recipient's name", () => {
    expect(suggestTexts(addresses, 'kofi')).toEqual(['Osu']);
  });

  it('lists an address that two recipients share once', () => {
    expect(suggestTexts([buildAddress('Osu'), buildAddress('Osu', 'Esi')], '')).toEqual(['Osu']);
  });
});
