import { calculateBounds, type Bounds, type Point } from '@domain/geo';

/** Near enough on both axes at Ghana's latitudes. */
const KM_PER_DEGREE = 111;

/** Returns the bounds of `points`, widened about their centre to at least `minSpanKm` each way. */
export function calculateMapBounds(points: readonly Point[], minSpanKm: number): Bounds {
  const { minLat, maxLat, minLng, maxLng } = calculateBounds(points);
  const minSpan = minSpanKm / KM_PER_DEGREE;
  const latMargin = Math.max(0, minSpan - (maxLat - minLat)) / 2;
  const lngMargin = Math.max(0, minSpan - (maxLng - minLng)) / 2;
  return {
    minLat: minLat - latMargin,
    maxLat: maxLat + latMargin,
    minLng: minLng - lngMargin,
    maxLng: maxLng + lngMargin,
  };
}
