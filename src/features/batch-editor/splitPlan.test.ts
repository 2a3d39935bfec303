import { createZoneLocator } from '@domain/zones';
import { OUTSIDE_POINT, PICKUP_POINT, STOP_POINT, ZONES } from '@test/fixtures';

import { listZoneNames, suggestGroupCount } from './splitPlan';

describe('suggestGroupCount', () => {
  it.each([
    [2, 2],
    [25, 2],
    [60, 5],
    [1000, 8],
  ])('suggests for %d stops %d groups', (stopCount, expected) => {
    expect(suggestGroupCount(stopCount)).toBe(expected);
  });
});

describe('listZoneNames', () => {
  it('lists the zone with the most stops first', () => {
    const stops = [PICKUP_POINT, STOP_POINT, OUTSIDE_POINT, STOP_POINT];

    expect(listZoneNames(stops, createZoneLocator(ZONES))).toEqual(['East Legon', 'Osu']);
  });
});
