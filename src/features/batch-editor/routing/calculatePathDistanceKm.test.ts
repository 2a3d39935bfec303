import { calculatePathDistanceKm } from './calculatePathDistanceKm';

const PICKUP = { lat: 5.5, lng: 0 };

describe('calculatePathDistanceKm', () => {
  it('is 0 without stops', () => {
    expect(calculatePathDistanceKm(PICKUP, [])).toBe(0);
  });

  it('adds the legs in order, without a return to the pickup', () => {
    const stops = [
      { lat: 5.7, lng: 0 },
      { lat: 5.6, lng: 0 },
    ];

    expect(calculatePathDistanceKm(PICKUP, stops)).toBeCloseTo(33.36, 2);
  });
});
