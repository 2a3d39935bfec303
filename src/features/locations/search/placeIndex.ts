import SearchableMap from 'minisearch/SearchableMap';

import { yieldToUi } from '@/utils/yieldToUi';
import { calculateHaversineKm } from '@domain/geo';

import { getAliases } from './aliases';
import { createNameKey, tokenizeText } from './normalization';
import { isAreaOrStreet, isNeighbourhood, sortByProminence } from './prominence';
import type { Place, PlaceEntry, PlaceIndex } from './types';

/** The accuracy of the bundled list. */
const DUPLICATE_RADIUS_KM = 1;
const PLACES_PER_CHUNK = 250;

function createEmptyIndex(): PlaceIndex {
  return {
    entries: [],
    entriesByKey: new Map(),
    entriesByTerm: new SearchableMap(),
    neighbourhoodsByKey: new SearchableMap(),
  };
}

function appendEntry(entries: PlaceEntry[], entry: PlaceEntry): void {
  if (entries[entries.length - 1] !== entry) entries.push(entry);
}

function addName(index: PlaceIndex, entry: PlaceEntry, words: readonly string[]): void {
  const key = words.join('');
  if (key === '' || entry.keys.includes(key)) return;
  entry.keys.push(key);
  index.entriesByKey.set(key, [...(index.entriesByKey.get(key) ?? []), entry]);
  if (isNeighbourhood(entry.place)) {
    index.neighbourhoodsByKey.fetch(key, () => []).push(entry);
  }

  const joinedPairs = words.slice(1).map((word, wordIndex) => `${words[wordIndex]}${word}`);
  for (const term of new Set([...words, ...joinedPairs, key])) {
    appendEntry(
      index.entriesByTerm.fetch(term, () => []),
      entry,
    );
  }
}

function isSamePlace(bundledPlace: Place, place: Place): boolean {
  // Sources disagree on whether a point is a junction, a station or a bus stop.
  const isSameKind =
    bundledPlace.category === place.category ||
    (!isAreaOrStreet(bundledPlace) && !isAreaOrStreet(place));
  return isSameKind && calculateHaversineKm(bundledPlace, place) <= DUPLICATE_RADIUS_KM;
}

function findDuplicate(
  index: PlaceIndex,
  bundledPlace: Place,
  names: readonly string[],
): PlaceEntry | undefined {
  const duplicates = names
    .flatMap((name) => index.entriesByKey.get(createNameKey(name)) ?? [])
    .filter(({ place }) => !place.isBundled && isSamePlace(bundledPlace, place));
  return sortByProminence(duplicates)[0];
}

function addPlace(index: PlaceIndex, place: Place): void {
  const words = tokenizeText(place.name);
  // A hotel or a bus stop named "La" does not share the neighbourhood's aliases.
  const aliases = words.length > 1 || isNeighbourhood(place) ? getAliases(words.join('')) : [];
  const duplicate = place.isBundled && findDuplicate(index, place, [place.name, ...aliases]);
  const entry = duplicate || { place, keys: [], isWellKnown: aliases.length > 0 };

  if (duplicate) {
    // The server's coordinates are the more accurate, and the bundled name is the more familiar.
    entry.place = { ...duplicate.place, name: place.name, category: place.category };
  } else {
    index.entries.push(entry);
  }
  if (place.isBundled) entry.isWellKnown = true;
  for (const nameWords of [words, ...aliases.map(tokenizeText)]) addName(index, entry, nameWords);
}

/** A bundled place merges into its duplicate, which must therefore be indexed first. */
function moveBundledPlacesLast(places: readonly Place[]): Place[] {
  return [
    ...places.filter((place) => !place.isBundled),
    ...places.filter((place) => place.isBundled),
  ];
}

/** Indexes the bundled and the server's places, in any order, and merges their duplicates. */
export function createPlaceIndex(places: readonly Place[]): PlaceIndex {
  const index = createEmptyIndex();
  for (const place of moveBundledPlacesLast(places)) addPlace(index, place);
  return index;
}

/** Builds the same index as `createPlaceIndex`, and yields to the UI between chunks. */
export async function createPlaceIndexAsync(places: readonly Place[]): Promise<PlaceIndex> {
  const index = createEmptyIndex();
  for (const [placeCount, place] of moveBundledPlacesLast(places).entries()) {
    if (placeCount > 0 && placeCount % PLACES_PER_CHUNK === 0) await yieldToUi();
    addPlace(index, place);
  }
  return index;
}
