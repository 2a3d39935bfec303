export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

export const GHANA_BOUNDS: Bounds = { minLat: 4.5, maxLat: 11.2, minLng: -3.3, maxLng: 1.2 };

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function calculateHaversineKm(from: Point, to: Point): number {
  const sinHalfLatDelta = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLngDelta = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLatDelta ** 2 + cosLatProduct * sinHalfLngDelta ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the smallest box that contains `points`, which must not be empty. */
export function calculateBounds(points: readonly Point[]): Bounds {
  const bounds = { minLat: Infinity, maxLat: -Infinity, minLng: Infinity, maxLng: -Infinity };
  for (const { lat, lng } of points) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.minLng = Math.min(bounds.minLng, lng);
    bounds.maxLng = Math.max(bounds.maxLng, lng);
  }
  return bounds;
}

export function isInsideBounds(point: Point, bounds: Bounds): boolean {
  return (
    point.lat >= bounds.minLat &&
    point.lat <= bounds.maxLat &&
    point.lng >= bounds.minLng &&
    point.lng <= bounds.maxLng
  );
}

export function isInsideGhana(point: Point): boolean {
  return isInsideBounds(point, GHANA_BOUNDS);
}
