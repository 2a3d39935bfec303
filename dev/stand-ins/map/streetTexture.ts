import type { Point } from '@domain/geo';

import { TOWNS } from './geography';
import { getVisibleBounds, type Viewport } from './viewport';

// These streets are generated and match no real ones. They give the preview the texture of a city.

const BLOCK_DEGREES = 0.0016;
/** The largest distance by which `getJunction` displaces a grid vertex. */
const MAX_DISPLACEMENT_DEGREES = 0.012;
const MIN_SPACING_PIXELS = 9;
const TOWN_RADIUS_DEGREES = 0.26;

export interface StreetClass {
  /** Streets of this class run along every nth grid line. */
  blockCount: number;
  /** The share of segments that exist at a town's centre. */
  density: number;
  widthDegrees: number;
}

export const STREET_CLASSES: readonly StreetClass[] = [
  { blockCount: 1, density: 0.66, widthDegrees: 0.00009 },
  { blockCount: 4, density: 0.74, widthDegrees: 0.00017 },
  { blockCount: 12, density: 0.85, widthDegrees: 0.00026 },
];

/** Returns a value in [0, 1) that depends only on the arguments. */
function hashCell(row: number, column: number, seed: number): number {
  const value = Math.sin(row * 127.1 + column * 311.7 + seed * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Bends the grid with slow waves, so that each district has its own orientation. */
function getJunction(row: number, column: number): Point {
  const latWave = 4.5 * Math.sin(column / 13 + row / 29) + 1.1 * Math.sin(column / 4.3 - row / 9);
  const lngWave = 4.5 * Math.sin(column / 31 - row / 12) + 1.1 * Math.sin(row / 3.9 + column / 8);
  return {
    lat: (row + latWave + hashCell(row, column, 1) * 0.4) * BLOCK_DEGREES,
    lng: (column + lngWave + hashCell(row, column, 2) * 0.4) * BLOCK_DEGREES,
  };
}

function getUrbanFactor({ lat, lng }: Point): number {
  const distance = Math.min(...TOWNS.map((town) => Math.hypot(town.lat - lat, town.lng - lng)));
  return Math.max(0.1, 1 - (distance / TOWN_RADIUS_DEGREES) ** 2);
}

/** Returns the visible streets of `streetClass`, or none when they are too dense to tell apart. */
export function generateStreets(viewport: Viewport, streetClass: StreetClass): Point[][] {
  const { blockCount, density } = streetClass;
  const spacingDegrees = blockCount * BLOCK_DEGREES;
  if (spacingDegrees * viewport.pixelsPerDegree < MIN_SPACING_PIXELS) return [];

  const bounds = getVisibleBounds(viewport);
  const getGridLine = (degrees: number): number =>
    Math.floor(degrees / spacingDegrees) * blockCount;
  const firstRow = getGridLine(bounds.minLat - MAX_DISPLACEMENT_DEGREES);
  const lastRow = getGridLine(bounds.maxLat + MAX_DISPLACEMENT_DEGREES);
  const firstColumn = getGridLine(bounds.minLng - MAX_DISPLACEMENT_DEGREES);
  const lastColumn = getGridLine(bounds.maxLng + MAX_DISPLACEMENT_DEGREES);
  const offsets = Array.from({ length: blockCount + 1 }, (_, offset) => offset);

  const streets: Point[][] = [];
  for (let row = firstRow; row <= lastRow; row += blockCount) {
    for (let column = firstColumn; column <= lastColumn; column += blockCount) {
      const probability = density * getUrbanFactor(getJunction(row, column));
      if (hashCell(row, column, blockCount + 3) < probability) {
        streets.push(offsets.map((offset) => getJunction(row, column + offset)));
      }
      if (hashCell(row, column, blockCount + 4) < probability) {
        streets.push(offsets.map((offset) => getJunction(row + offset, column)));
      }
    }
  }
  return streets;
}
