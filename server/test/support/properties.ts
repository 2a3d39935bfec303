import fc from 'fast-check';
import { GHANA_BOUNDS, type Bounds } from '../../src/domain/geo.ts';

export const PROPERTY_OPTIONS = { seed: 20260611, numRuns: 500 };

const MICRODEGREES_PER_DEGREE = 1e6;

/** Uniform, unlike `fc.double`, which favours values near zero. */
function createDegreesArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({
      min: Math.ceil(min * MICRODEGREES_PER_DEGREE),
      max: Math.floor(max * MICRODEGREES_PER_DEGREE),
    })
    .map((microdegrees) => microdegrees / MICRODEGREES_PER_DEGREE);
}

export function createPointArbitrary(bounds: Bounds = GHANA_BOUNDS) {
  return fc.record({
    lat: createDegreesArbitrary(bounds.minLat, bounds.maxLat),
    lng: createDegreesArbitrary(bounds.minLng, bounds.maxLng),
  });
}
