import type { Place, PlaceEntry } from './types';

const CATEGORY_WEIGHTS = new Map([
  ['neighbourhood', 1.5],
  ['airport', 1.3],
  ['mall', 1.3],
  ['market', 1.2],
  ['university', 1.1],
  ['hospital', 1.1],
  ['landmark', 1],
  ['junction', 0.8],
  ['station', 0.8],
  ['bus_stop', 0.2],
  ['street', 0],
]);
const DEFAULT_CATEGORY_WEIGHT = 0.4;
const WELL_KNOWN_WEIGHT = 1;
const MIN_MAJOR_PROMINENCE = 1;

/** Returns how likely a vendor is to mean this entry and not another of the same name. */
export function calculateProminence({ place, isWellKnown }: PlaceEntry): number {
  const categoryWeight = CATEGORY_WEIGHTS.get(place.category) ?? DEFAULT_CATEGORY_WEIGHT;
  return categoryWeight + (isWellKnown ? WELL_KNOWN_WEIGHT : 0);
}

/** Returns true for a place that the whole city knows by name, unlike a shop or a side street. */
export function isMajorPlace(entry: PlaceEntry): boolean {
  return calculateProminence(entry) >= MIN_MAJOR_PROMINENCE;
}

export function sortByProminence(entries: readonly PlaceEntry[]): PlaceEntry[] {
  return [...entries].sort(
    (first, second) => calculateProminence(second) - calculateProminence(first),
  );
}

export function isNeighbourhood(place: Place): boolean {
  return place.category === 'neighbourhood';
}

/** Returns true when the coordinates are only one point of an extended place. */
export function isAreaOrStreet(place: Place): boolean {
  return isNeighbourhood(place) || place.category === 'street';
}
