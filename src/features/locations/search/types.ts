import type SearchableMap from 'minisearch/SearchableMap';

import type { Point } from '@domain/geo';

export interface Place extends Point {
  name: string;
  category: string;
  area: string | null;
  /** True when the coordinates come from the bundled list, which is accurate to about 1 km. */
  isBundled?: boolean;
}

export interface PlaceEntry {
  place: Place;
  /** The keys (see `createNameKey`) of the place's name and of its aliases. */
  keys: string[];
  /** True when the place is in the bundled list or has aliases. */
  isWellKnown: boolean;
}

export interface PlaceIndex {
  entries: PlaceEntry[];
  entriesByKey: Map<string, PlaceEntry[]>;
  /** Terms are the words of each name, each pair of adjacent words joined, and the name's key. */
  entriesByTerm: SearchableMap<PlaceEntry[]>;
  neighbourhoodsByKey: SearchableMap<PlaceEntry[]>;
}

export type AddressMatch =
  | { kind: 'confident'; place: Place; isApproximate: boolean }
  | { kind: 'ambiguous'; candidates: Place[] }
  | { kind: 'none' };
