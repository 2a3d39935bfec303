import type { Point } from '@domain/geo';

import { calculateSquaredDistance, projectPoint, type PlanarPoint } from './planarGeometry';

const MAX_REFINEMENT_PASS_COUNT = 5;
const NEAREST_GROUP_COUNT = 8;
const CUT_DIRECTIONS: PlanarPoint[] = Array.from({ length: 8 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 4),
  y: Math.sin((index * Math.PI) / 4),
}));

interface StopPoint extends PlanarPoint {
  stopIndex: number;
}

type Group = StopPoint[];

function calculateCentroid(group: Group): PlanarPoint {
  return {
    x: group.reduce((sum, { x }) => sum + x, 0) / group.length,
    y: group.reduce((sum, { y }) => sum + y, 0) / group.length,
  };
}

/** The sum of squared distances from each point to its group's centroid. */
function calculateSpread(groups: readonly Group[]): number {
  let spread = 0;
  for (const group of groups) {
    const centroid = calculateCentroid(group);
    for (const point of group) spread += calculateSquaredDistance(point, centroid);
  }
  return spread;
}

/** Separates the `firstSize` points that come first along `direction` from the others. */
function cutGroup(group: Group, direction: PlanarPoint, firstSize: number): [Group, Group] {
  const sortedPoints = [...group].sort(
    (a, b) => (a.x - b.x) * direction.x + (a.y - b.y) * direction.y || a.stopIndex - b.stopIndex,
  );
  return [sortedPoints.slice(0, firstSize), sortedPoints.slice(firstSize)];
}

function bisectRecursively(group: Group, groupCount: number): Group[] {
  if (groupCount === 1) return [group];
  const firstGroupCount = Math.floor(groupCount / 2);
  const firstSize = Math.round((group.length * firstGroupCount) / groupCount);
  const { parts } = CUT_DIRECTIONS.map((direction) => cutGroup(group, direction, firstSize))
    .map((cutParts) => ({ parts: cutParts, spread: calculateSpread(cutParts) }))
    .reduce((best, cut) => (cut.spread < best.spread ? cut : best));
  return [
    ...bisectRecursively(parts[0], firstGroupCount),
    ...bisectRecursively(parts[1], groupCount - firstGroupCount),
  ];
}

/** Redraws the border of two groups, which may exchange sizes. Null when that is no tighter. */
function recutPair(first: Group, second: Group): [Group, Group] | null {
  const from = calculateCentroid(first);
  const to = calculateCentroid(second);
  const direction = { x: to.x - from.x, y: to.y - from.y };
  const currentSpread = calculateSpread([first, second]);
  for (const firstSize of new Set([first.length, second.length])) {
    const parts = cutGroup([...first, ...second], direction, firstSize);
    if (calculateSpread(parts) < currentSpread * (1 - 1e-9)) return parts;
  }
  return null;
}

/** Returns the indexes of `centroids`, nearest to `origin` first. */
function sortIndexesByDistance(centroids: readonly PlanarPoint[], origin: PlanarPoint): number[] {
  return centroids
    .map((centroid, index) => ({ index, distance: calculateSquaredDistance(centroid, origin) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ index }) => index);
}

/** Recuts each group with its nearest groups, in place. Returns true when any group changed. */
function refineGroups(groups: Group[]): boolean {
  const centroids = groups.map(calculateCentroid);
  let isChanged = false;
  centroids.forEach((centroid, index) => {
    const nearestIndexes = sortIndexesByDistance(centroids, centroid).slice(0, NEAREST_GROUP_COUNT);
    for (const otherIndex of nearestIndexes.filter((nearestIndex) => nearestIndex > index)) {
      const parts = recutPair(groups[index] ?? [], groups[otherIndex] ?? []);
      if (!parts) continue;
      [groups[index], groups[otherIndex]] = parts;
      isChanged = true;
    }
  });
  return isChanged;
}

/**
 * Splits `stops` into `groupCount` groups of nearby stops whose sizes differ by at most 1, or into
 * fewer when there are fewer stops. The group nearest `pickup` is first, and each keeps its stops'
 * current order.
 */
export function splitStopsByArea<Stop extends Point>(
  pickup: Point,
  stops: readonly Stop[],
  groupCount: number,
): Stop[][] {
  if (!Number.isInteger(groupCount) || groupCount < 1) {
    throw new RangeError(`groupCount must be a positive integer, received ${groupCount}`);
  }
  if (stops.length === 0) return [];

  const points = stops.map((stop, stopIndex) => ({ ...projectPoint(stop, pickup), stopIndex }));
  const groups = bisectRecursively(points, Math.min(groupCount, stops.length));
  for (let pass = 0; pass < MAX_REFINEMENT_PASS_COUNT; pass++) {
    if (!refineGroups(groups)) break;
  }

  const pickupPoint = projectPoint(pickup, pickup);
  return sortIndexesByDistance(groups.map(calculateCentroid), pickupPoint).map((groupIndex) => {
    const stopIndexes = new Set(groups[groupIndex]?.map(({ stopIndex }) => stopIndex));
    return stops.filter((_, stopIndex) => stopIndexes.has(stopIndex));
  });
}
