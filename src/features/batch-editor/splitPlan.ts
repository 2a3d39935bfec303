import type { Point } from '@domain/geo';

export const MIN_GROUP_COUNT = 2;

const MAX_GROUP_COUNT = 50;
const MAX_SUGGESTED_GROUP_COUNT = 8;
/** About what one motorbike carries. */
const SUGGESTED_GROUP_SIZE = 12;

export function getMaxGroupCount(stopCount: number): number {
  return Math.min(stopCount, MAX_GROUP_COUNT);
}

export function suggestGroupCount(stopCount: number): number {
  const groupCount = Math.round(stopCount / SUGGESTED_GROUP_SIZE);
  return Math.max(MIN_GROUP_COUNT, Math.min(MAX_SUGGESTED_GROUP_COUNT, groupCount));
}

/** Returns the names of the zones that contain `stops`, the one with the most stops first. */
export function listZoneNames(
  stops: readonly Point[],
  locateZone: (point: Point) => { name: string } | null,
): string[] {
  const stopCounts = new Map<string, number>();
  for (const stop of stops) {
    const name = locateZone(stop)?.name;
    if (name) stopCounts.set(name, (stopCounts.get(name) ?? 0) + 1);
  }
  return [...stopCounts].sort((first, second) => second[1] - first[1]).map(([name]) => name);
}
