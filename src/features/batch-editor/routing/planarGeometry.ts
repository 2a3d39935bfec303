import type { Point } from '@domain/geo';

export interface PlanarPoint {
  x: number;
  y: number;
}

/** Equirectangular projection around `origin`, in degrees. Within a city it errs by under 0.1%. */
export function projectPoint(point: Point, origin: Point): PlanarPoint {
  return {
    x: (point.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180),
    y: point.lat - origin.lat,
  };
}

export function calculateSquaredDistance(from: PlanarPoint, to: PlanarPoint): number {
  const xOffset = from.x - to.x;
  const yOffset = from.y - to.y;
  return xOffset * xOffset + yOffset * yOffset;
}
