import { calculateHaversineKm, type Point } from '@domain/geo';

/** Returns the straight-line length of the path from `pickup` through `stops`, with no return. */
export function calculatePathDistanceKm(pickup: Point, stops: readonly Point[]): number {
  return stops.reduce(
    (distanceKm, stop, index) =>
      distanceKm + calculateHaversineKm(stops[index - 1] ?? pickup, stop),
    0,
  );
}
