import fc from 'fast-check';

import type { Point } from '@domain/geo';

/** Points in Accra on a 1 km grid, so that repeated and collinear points are frequent. */
export const pointArbitrary: fc.Arbitrary<Point> = fc.record({
  lat: fc.integer({ min: 555, max: 572 }).map((value) => value / 100),
  lng: fc.integer({ min: -28, max: 2 }).map((value) => value / 100),
});

/** Lists of stops, each with its index as `id`. */
export function createStopsArbitrary(maxLength: number): fc.Arbitrary<(Point & { id: number })[]> {
  return fc
    .array(pointArbitrary, { maxLength, size: 'max' })
    .map((points) => points.map((point, id) => ({ ...point, id })));
}
