import fc from 'fast-check';

import { pointArbitrary, createStopsArbitrary } from '@test/stopArbitraries';

import { splitStopsByArea } from './splitStopsByArea';

const PICKUP = { lat: 5.55, lng: -0.2 };
const AREA_CENTERS = {
  tema: { lat: 5.66, lng: 0 },
  osu: { lat: 5.556, lng: -0.18 },
  madina: { lat: 5.68, lng: -0.166 },
};

function createInterleavedStops() {
  return [0, 0.002, 0.004].flatMap((offset) =>
    Object.entries(AREA_CENTERS).map(([area, { lat, lng }]) => ({ area, lat: lat + offset, lng })),
  );
}

function assertForAnySplit(assertion) {
  const groupCountArbitrary = fc.integer({ min: 1, max: 12 });
  fc.assert(fc.property(pointArbitrary, createStopsArbitrary(80), groupCountArbitrary, assertion), {
    seed: 1,
  });
}

describe('splitStopsByArea', () => {
  it('puts the stops of one area in one group', () => {
    const groups = splitStopsByArea(PICKUP, createInterleavedStops(), 3);

    expect(groups.map((group) => new Set(group.map(({ area }) => area)).size)).toEqual([1, 1, 1]);
  });

  it('lists the group nearest the pickup first', () => {
    const groups = splitStopsByArea(PICKUP, createInterleavedStops(), 3);

    expect(groups.map(([stop]) => stop.area)).toEqual(['osu', 'madina', 'tema']);
  });

  it.each([0, 1.5, NaN])('rejects a groupCount of %d', (groupCount) => {
    expect(() => splitStopsByArea(PICKUP, [], groupCount)).toThrow(RangeError);
  });

  it('puts every stop in exactly one group', () =>
    assertForAnySplit((pickup, stops, groupCount) => {
      const groupedStops = splitStopsByArea(pickup, stops, groupCount).flat();

      expect(groupedStops.sort((a, b) => a.id - b.id)).toEqual(stops);
    }));

  it('returns groupCount groups, or one per stop when there are fewer stops', () =>
    assertForAnySplit((pickup, stops, groupCount) => {
      expect(splitStopsByArea(pickup, stops, groupCount)).toHaveLength(
        Math.min(groupCount, stops.length),
      );
    }));

  it('returns groups whose sizes differ by at most 1', () =>
    assertForAnySplit((pickup, stops, groupCount) => {
      const sizes = splitStopsByArea(pickup, stops, groupCount).map((group) => group.length);

      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    }));

  it('keeps the current order within a group', () =>
    assertForAnySplit((pickup, stops, groupCount) => {
      for (const group of splitStopsByArea(pickup, stops, groupCount)) {
        expect(group).toEqual([...group].sort((a, b) => a.id - b.id));
      }
    }));

  it('gives the same groups for the same input', () =>
    assertForAnySplit((pickup, stops, groupCount) => {
      expect(splitStopsByArea(pickup, stops, groupCount)).toEqual(
        splitStopsByArea(pickup, stops, groupCount),
      );
    }));
});
