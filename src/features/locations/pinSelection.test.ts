import { TEXT_LIMITS } from '@domain/text';

import { createPickedLocation, mergeAddressText, selectPlace, selectPoint } from './pinSelection';

const point = { lat: 5.6, lng: -0.18 };
const pickLocation = (addressText, digitalAddress = null) =>
  createPickedLocation(selectPoint(point), addressText, digitalAddress);

describe('selectPlace', () => {
  it.each([
    [{ category: 'neighbourhood' }, true],
    [{ category: 'street' }, true],
    [{ category: 'mall', isBundled: true }, true],
    [{ category: 'mall' }, false],
  ])('for %j sets isApproximate to %s', (fields, expected) => {
    expect(selectPlace({ name: 'Osu', area: null, ...point, ...fields }).isApproximate).toBe(
      expected,
    );
  });
});

describe('createPickedLocation', () => {
  it('shortens a long address and keeps the whole digital address', () => {
    const { suggestedAddress } = pickLocation('a'.repeat(200), 'GA-183-8164');

    expect(suggestedAddress).toHaveLength(TEXT_LIMITS.addressText.max);
    expect(suggestedAddress).toMatch(/, GA-183-8164$/);
  });
});

describe('mergeAddressText', () => {
  it('fills a blank field with the suggestion', () => {
    expect(mergeAddressText(' ', pickLocation('Near Osu'))).toBe('Near Osu');
  });

  it("keeps the vendor's text", () => {
    expect(mergeAddressText('Blue gate', pickLocation('Near Osu'))).toBe('Blue gate');
  });

  it("adds the digital address to the vendor's text", () => {
    expect(mergeAddressText('Blue gate', pickLocation('Near Osu', 'GA-183-8164'))).toBe(
      'Blue gate, GA-183-8164',
    );
  });

  it('does not repeat a digital address that the text has in another spelling', () => {
    expect(mergeAddressText('ga 183 8164', pickLocation('Near Osu', 'GA-183-8164'))).toBe(
      'ga 183 8164',
    );
  });
});
