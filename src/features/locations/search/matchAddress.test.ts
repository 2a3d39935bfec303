import fc from 'fast-check';

import { matchAddress } from './matchAddress';
import { createPlaceIndex } from './placeIndex';

function createPlace(name, category, lat, lng) {
  return { name, category, area: null, lat, lng };
}

const OSU = createPlace('Osu', 'neighbourhood', 5.556, -0.181);
const MADINA = createPlace('Madina', 'neighbourhood', 5.678, -0.166);
const LEGON = createPlace('Legon', 'neighbourhood', 5.65, -0.186);
const EAST_LEGON = createPlace('East Legon', 'neighbourhood', 5.637, -0.16);
const MADINA_ZONGO = createPlace('Zongo', 'neighbourhood', 5.68, -0.172);
const TEMA_ZONGO = createPlace('Zongo', 'neighbourhood', 5.69, -0.02);
const COMMUNITY_2 = createPlace('Community 2', 'neighbourhood', 5.633, -0.01);
const ACCRA_MALL = createPlace('Accra Mall', 'mall', 5.622, -0.173);
const MILITARY_HOSPITAL = createPlace('37 Military Hospital', 'hospital', 5.588, -0.184);
const LAGOS_AVENUE = createPlace('Lagos Avenue', 'street', 5.636, -0.164);
const OSU_SHELL = createPlace('Shell', 'fuel', 5.56, -0.182);
const MADINA_SHELL = createPlace('Shell', 'fuel', 5.675, -0.168);
const GRACE_PHARMACY = createPlace('Grace Pharmacy', 'pharmacy', 5.558, -0.18);

const index = createPlaceIndex([
  ...[OSU, MADINA, LEGON, EAST_LEGON, MADINA_ZONGO, TEMA_ZONGO, COMMUNITY_2],
  ...[ACCRA_MALL, MILITARY_HOSPITAL, LAGOS_AVENUE, OSU_SHELL, MADINA_SHELL, GRACE_PHARMACY],
  createPlace('Community 25', 'neighbourhood', 5.73, 0.025),
  createPlace('Accra New Town', 'neighbourhood', 5.585, -0.211),
  createPlace('Tema', 'neighbourhood', 5.67, -0.017),
  createPlace('Post Office', 'public_service', 5.557, -0.183),
  createPlace('Big Church', 'worship', 5.6, -0.25),
  createPlace('Mercy', 'restaurant', 5.6, -0.26),
  createPlace('Melcom', 'supermarket', 5.67, -0.166),
  createPlace('Melcom', 'supermarket', 5.684, -0.166),
]);

function createExactMatch(place) {
  return { kind: 'confident', place, isApproximate: false };
}

function createApproximateMatch(place) {
  return { kind: 'confident', place, isApproximate: true };
}

describe('matchAddress', () => {
  it.each(['Accra Mall', 'opp. ACCRA MALL main gate', 'accramall', 'Accra Mall, Accra, Ghana'])(
    'matches the landmark in "%s"',
    (addressText) => {
      expect(matchAddress(index, addressText)).toEqual(createExactMatch(ACCRA_MALL));
    },
  );

  it('marks a neighbourhood’s centre as approximate', () => {
    expect(matchAddress(index, 'Hse 12, blue gate, Osu')).toEqual(createApproximateMatch(OSU));
  });

  it('marks a street as approximate', () => {
    expect(matchAddress(index, '14 Lagos Ave, East Legon')).toEqual(
      createApproximateMatch(LAGOS_AVENUE),
    );
  });

  it('marks a landmark with bundled coordinates as approximate', () => {
    const bundledMall = { ...ACCRA_MALL, isBundled: true };

    expect(matchAddress(createPlaceIndex([bundledMall]), 'Accra Mall')).toEqual(
      createApproximateMatch(bundledMall),
    );
  });

  it('prefers the longest name', () => {
    expect(matchAddress(index, 'East Legon')).toEqual(createApproximateMatch(EAST_LEGON));
  });

  it('prefers a landmark to the neighbourhood that contains it', () => {
    expect(matchAddress(index, 'Osu near Grace Pharmacy')).toEqual(
      createExactMatch(GRACE_PHARMACY),
    );
  });

  it('offers the places of a name that is found over 2 km apart', () => {
    expect(matchAddress(index, 'Zongo')).toEqual({
      kind: 'ambiguous',
      candidates: [MADINA_ZONGO, TEMA_ZONGO],
    });
  });

  it.each([
    ['Shell, Madina', MADINA_SHELL],
    ['Osu Shell filling station', OSU_SHELL],
    ['Zongo, Madina', MADINA_ZONGO],
    ['Zongo, Tema', TEMA_ZONGO],
  ])('lets the named area select the place in "%s"', (addressText, place) => {
    expect(matchAddress(index, addressText)).toMatchObject({ kind: 'confident', place });
  });

  it('uses the neighbourhood when it has several branches of the shop', () => {
    expect(matchAddress(index, 'Melcom, Madina')).toEqual(createApproximateMatch(MADINA));
  });

  it('uses the neighbourhood when the only known shop of that name is elsewhere', () => {
    expect(matchAddress(index, 'Grace Pharmacy, Madina')).toEqual(createApproximateMatch(MADINA));
  });

  it('offers both when a major landmark contradicts the neighbourhood', () => {
    expect(matchAddress(index, 'Accra Mall, Osu')).toEqual({
      kind: 'ambiguous',
      candidates: [OSU, ACCRA_MALL],
    });
  });

  it('offers both when two neighbourhoods contradict', () => {
    expect(matchAddress(index, 'Osu or Madina')).toEqual({
      kind: 'ambiguous',
      candidates: [OSU, MADINA],
    });
  });

  it('does not choose a numbered community that follows an unknown name', () => {
    expect(matchAddress(index, 'Lakeside Community 2').kind).toBe('ambiguous');
  });

  it('does not match a neighbourhood when the address names a distant city', () => {
    expect(matchAddress(index, 'Sunyani Zongo')).toEqual({ kind: 'none' });
  });

  it('offers a misspelt neighbourhood without choosing it', () => {
    expect(matchAddress(index, 'Est Legon')).toEqual({
      kind: 'ambiguous',
      candidates: [EAST_LEGON],
    });
  });

  it.each([
    ['a road named after a neighbourhood', 'Madina Road'],
    ['an unknown neighbourhood that extends a known name', 'East Legon Hills'],
    ['an unknown neighbourhood that ends in a generic name', 'Klagon New Town'],
    ['an unknown shop that extends a known name', 'Amazing Grace Pharmacy'],
    ['a shop in an unknown neighbourhood', 'Grace Pharmacy, Klagon'],
    ['a shop with a one-word name', 'Mercy'],
  ])('is not confident of %s', (_, addressText) => {
    expect(matchAddress(index, addressText).kind).toBe('ambiguous');
  });

  it.each(['the big church', 'post office', 'Accra', 'Tema', 'Osu, Kumasi', 'my office', ''])(
    'finds nothing in "%s"',
    (addressText) => {
      expect(matchAddress(index, addressText)).toEqual({ kind: 'none' });
    },
  );

  it('reads 37 on its own as the hospital', () => {
    expect(matchAddress(index, 'near 37')).toEqual(createExactMatch(MILITARY_HOSPITAL));
  });

  it('does not read a house number as the hospital', () => {
    expect(matchAddress(index, 'House 37')).toEqual({ kind: 'none' });
  });

  it('does not join a community’s number with a house number', () => {
    expect(matchAddress(index, 'Tema Comm. 2, 5 Harbour Lane')).toEqual(
      createApproximateMatch(COMMUNITY_2),
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', size: 'medium' }), (addressText) => {
        expect(() => matchAddress(index, addressText)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
