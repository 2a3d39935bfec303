import type { Bounds, Point } from '@domain/geo';

import type { MapPadding } from '@/services/map';

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection, which in Ghana is within 2% of Web Mercator. */
export interface Viewport extends Size {
  center: Point;
  pixelsPerDegree: number;
}

const MIN_PIXELS_PER_DEGREE = 40;
const MAX_PIXELS_PER_DEGREE = 400_000;

function clampScale(pixelsPerDegree: number): number {
  return Math.max(MIN_PIXELS_PER_DEGREE, Math.min(MAX_PIXELS_PER_DEGREE, pixelsPerDegree));
}

export function projectPoint(viewport: Viewport, point: Point): Pixel {
  return {
    x: viewport.width / 2 + (point.lng - viewport.center.lng) * viewport.pixelsPerDegree,
    y: viewport.height / 2 - (point.lat - viewport.center.lat) * viewport.pixelsPerDegree,
  };
}

export function unprojectPixel(viewport: Viewport, pixel: Pixel): Point {
  return {
    lat: viewport.center.lat - (pixel.y - viewport.height / 2) / viewport.pixelsPerDegree,
    lng: viewport.center.lng + (pixel.x - viewport.width / 2) / viewport.pixelsPerDegree,
  };
}

export function getVisibleBounds(viewport: Viewport): Bounds {
  const northWest = unprojectPixel(viewport, { x: 0, y: 0 });
  const southEast = unprojectPixel(viewport, { x: viewport.width, y: viewport.height });
  return {
    minLat: southEast.lat,
    maxLat: northWest.lat,
    minLng: northWest.lng,
    maxLng: southEast.lng,
  };
}

/** Pans `viewport` so that `point` is drawn at `pixel`. */
export function alignViewport(viewport: Viewport, point: Point, pixel: Pixel): Viewport {
  const mirroredPixel = { x: viewport.width - pixel.x, y: viewport.height - pixel.y };
  return { ...viewport, center: unprojectPixel({ ...viewport, center: point }, mirroredPixel) };
}

/** Scales `viewport` by `factor`, keeping the point under `pixel` there. */
export function zoomViewport(viewport: Viewport, factor: number, pixel: Pixel): Viewport {
  const pixelsPerDegree = clampScale(viewport.pixelsPerDegree * factor);
  return alignViewport({ ...viewport, pixelsPerDegree }, unprojectPixel(viewport, pixel), pixel);
}

export function fitViewport(bounds: Bounds, size: Size, padding: MapPadding): Viewport {
  const innerWidth = size.width - padding.left - padding.right;
  const innerHeight = size.height - padding.top - padding.bottom;
  const pixelsPerDegree = clampScale(
    Math.min(
      innerWidth / (bounds.maxLng - bounds.minLng),
      innerHeight / (bounds.maxLat - bounds.minLat),
    ),
  );
  const center = {
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lng: (bounds.minLng + bounds.maxLng) / 2,
  };
  const innerCenter = { x: padding.left + innerWidth / 2, y: padding.top + innerHeight / 2 };
  return alignViewport({ ...size, center, pixelsPerDegree }, center, innerCenter);
}

/** Returns the `d` attribute of an SVG path with one subpath for each of `lines`. */
export function createPathData(viewport: Viewport, lines: readonly (readonly Point[])[]): string {
  const formatVertex = (point: Point): string => {
    const { x, y } = projectPoint(viewport, point);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return lines.map((line) => `M${line.map(formatVertex).join('L')}`).join('');
}
