import fc from 'fast-check';

import { pointArbitrary, createStopsArbitrary } from '@test/stopArbitraries';

import { calculatePathDistanceKm } from './calculatePathDistanceKm';
import { optimizeStopOrder } from './optimizeStopOrder';

const PICKUP = { lat: 5.55, lng: -0.2 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 15 };

function findShortestDistanceKm(start, stops) {
  if (stops.length === 0) return 0;
  return Math.min(
    ...stops.map((stop) => {
      const remainingStops = stops.filter((other) => other !== stop);
      return calculatePathDistanceKm(start, [stop]) + findShortestDistanceKm(stop, remainingStops);
    }),
  );
}

function assertForAnyBatch(maxStopCount, assertion) {
  return fc.assert(
    fc.asyncProperty(pointArbitrary, createStopsArbitrary(maxStopCount), assertion),
    PROPERTY_OPTIONS,
  );
}

describe('optimizeStopOrder', () => {
  it('orders stops along one road outward from the pickup', async () => {
    const stops = [5.58, 5.56, 5.59, 5.57].map((lat) => ({ lat, lng: -0.2 }));

    const orderedStops = await optimizeStopOrder(PICKUP, stops);

    expect(orderedStops.map(({ lat }) => lat)).toEqual([5.56, 5.57, 5.58, 5.59]);
  });

  it('keeps stops at one position together and in their order', async () => {
    const stops = [
      { id: 'far-1', lat: 5.7, lng: -0.2 },
      { id: 'near', lat: 5.6, lng: -0.2 },
      { id: 'far-2', lat: 5.7, lng: -0.2 },
    ];

    const orderedStops = await optimizeStopOrder(PICKUP, stops);

    expect(orderedStops.map(({ id }) => id)).toEqual(['near', 'far-1', 'far-2']);
  });

  it('returns no stops for an empty batch', async () => {
    expect(await optimizeStopOrder(PICKUP, [])).toEqual([]);
  });

  it('yields to the event loop before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await optimizeStopOrder(PICKUP, [{ lat: 5.6, lng: -0.1 }]);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('returns every stop exactly once', () =>
    assertForAnyBatch(40, async (pickup, stops) => {
      const orderedStops = await optimizeStopOrder(pickup, stops);

      expect(orderedStops.sort((a, b) => a.id - b.id)).toEqual(stops);
    }));

  it('does not modify its input', () =>
    assertForAnyBatch(10, async (pickup, stops) => {
      const originalStops = structuredClone(stops);

      await optimizeStopOrder(pickup, stops);

      expect(stops).toEqual(originalStops);
    }));

  it('never lengthens the path', () =>
    assertForAnyBatch(40, async (pickup, stops) => {
      const orderedStops = await optimizeStopOrder(pickup, stops);

      expect(calculatePathDistanceKm(pickup, orderedStops)).toBeLessThanOrEqual(
        calculatePathDistanceKm(pickup, stops),
      );
    }));

  it('gives the same order for the same input', () =>
    assertForAnyBatch(30, async (pickup, stops) => {
      expect(await optimizeStopOrder(pickup, stops)).toEqual(
        await optimizeStopOrder(pickup, stops),
      );
    }));

  it('leaves an optimized order unchanged', () =>
    assertForAnyBatch(30, async (pickup, stops) => {
      const orderedStops = await optimizeStopOrder(pickup, stops);

      expect(await optimizeStopOrder(pickup, orderedStops)).toEqual(orderedStops);
    }));

  it('is within 0.1% of an exhaustive search on small batches', () =>
    assertForAnyBatch(7, async (pickup, stops) => {
      const orderedStops = await optimizeStopOrder(pickup, stops);

      expect(calculatePathDistanceKm(pickup, orderedStops)).toBeLessThanOrEqual(
        findShortestDistanceKm(pickup, stops) * 1.001,
      );
    }));
});
