import { calculateBounds, isInsideBounds, isInsideGhana, type Point } from './geo.ts';

export interface ZoneShape {
  id: string;
  /** The outer ring. Its last vertex may repeat its first. */
  polygon: readonly Point[];
}

export type ZoneLocator<Zone extends ZoneShape> = (point: Point) => Zone | null;

/** About 0.1 mm. It absorbs floating-point error, which would open gaps along shared borders. */
const BORDER_TOLERANCE_DEGREES = 1e-9;

function isOnSegment(point: Point, start: Point, end: Point): boolean {
  const latSpan = end.lat - start.lat;
  const lngSpan = end.lng - start.lng;
  const latOffset = point.lat - start.lat;
  const lngOffset = point.lng - start.lng;
  const squaredLength = latSpan * latSpan + lngSpan * lngSpan;
  const projection =
    squaredLength === 0 ? 0 : (latOffset * latSpan + lngOffset * lngSpan) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  const latError = latOffset - fraction * latSpan;
  const lngError = lngOffset - fraction * lngSpan;
  return latError * latError + lngError * lngError <= BORDER_TOLERANCE_DEGREES ** 2;
}

function isEdgeEastOfPoint(point: Point, start: Point, end: Point): boolean {
  if (start.lat > point.lat === end.lat > point.lat) return false;
  const fraction = (point.lat - start.lat) / (end.lat - start.lat);
  return point.lng < start.lng + fraction * (end.lng - start.lng);
}

/** Ray casting. A point on the border counts as inside. */
export function isInsidePolygon(point: Point, polygon: readonly Point[]): boolean {
  let start = polygon[polygon.length - 1];
  if (!start) return false;
  let isInside = false;
  for (const end of polygon) {
    if (isOnSegment(point, start, end)) return true;
    if (isEdgeEastOfPoint(point, start, end)) isInside = !isInside;
    start = end;
  }
  return isInside;
}

/**
 * Returns a function that finds the zone of a point, or null outside Ghana or outside every zone.
 * On a shared border or in an overlap the lowest `id` wins, whatever the order of `zones`.
 */
export function createZoneLocator<Zone extends ZoneShape>(
  zones: readonly Zone[],
): ZoneLocator<Zone> {
  const candidates = [...zones]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map((zone) => ({ zone, bounds: calculateBounds(zone.polygon) }));

  return (point) => {
    if (!isInsideGhana(point)) return null;
    const match = candidates.find(
      ({ zone, bounds }) => isInsideBounds(point, bounds) && isInsidePolygon(point, zone.polygon),
    );
    return match?.zone ?? null;
  };
}
