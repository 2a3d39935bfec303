import type { Point } from '@domain/geo';

import { matchesWordPrefixes } from '@/utils/words';

import { findLocationInText, type ParsedLocation } from './parsing';
import {
  selectPlace,
  selectPoint,
  selectRecentAddress,
  type PinSelection,
  type RecentAddress,
} from './pinSelection';
import { matchAddress, searchPlaces, type Place, type PlaceIndex } from './search';
import { splitWords } from './search/normalization';

export interface Suggestions {
  location: ParsedLocation | null;
  /** The part of the query that `location` was read from. */
  locationText: string;
  recentAddresses: RecentAddress[];
  places: Place[];
  /** False while the query is empty. */
  hasQuery: boolean;
}

export interface ParsedQuery {
  location: ParsedLocation | null;
  locationText: string;
  /** The query without its link, coordinates or code. */
  searchText: string;
}

const MAX_RECENT_ADDRESS_COUNT = 5;
/** Leaves room for places above the keyboard. */
const MAX_MATCHING_ADDRESS_COUNT = 2;

export function parseQuery(query: string, cityCenter: Point): ParsedQuery {
  const match = findLocationInText(query, cityCenter);
  if (!match) return { location: null, locationText: '', searchText: query.trim() };
  const searchText = `${query.slice(0, match.start)} ${query.slice(match.end)}`.trim();
  return {
    location: match.location,
    locationText: query.slice(match.start, match.end),
    searchText,
  };
}

/** Also offers the place that a whole address points to, as in "Osu, blue gate by Papaye". */
export function suggestPlaces(index: PlaceIndex, searchText: string): Place[] {
  const places = searchPlaces(index, searchText);
  const match = matchAddress(index, searchText);
  if (match.kind === 'confident' && !places.includes(match.place)) return [match.place, ...places];
  return match.kind === 'ambiguous' && places.length === 0 ? match.candidates : places;
}

export interface SearchableAddress {
  address: RecentAddress;
  words: string[];
}

/** Keeps the first of equal addresses. `addresses` are newest first. */
export function indexRecentAddresses(addresses: readonly RecentAddress[]): SearchableAddress[] {
  const addressesByKey = new Map<string, SearchableAddress>();
  for (const address of addresses) {
    const key = `${address.addressText}|${address.lat}|${address.lng}`;
    if (addressesByKey.has(key)) continue;
    const words = splitWords(`${address.addressText} ${address.recipientName}`);
    addressesByKey.set(key, { address, words });
  }
  return [...addressesByKey.values()];
}

/** Each word of `searchText` must start a word of the address or of its recipient's name. */
export function suggestRecentAddresses(
  addresses: readonly SearchableAddress[],
  searchText: string,
): RecentAddress[] {
  const prefixes = splitWords(searchText);
  return addresses
    .filter(({ words }) => matchesWordPrefixes(words, prefixes))
    .slice(0, prefixes.length > 0 ? MAX_MATCHING_ADDRESS_COUNT : MAX_RECENT_ADDRESS_COUNT)
    .map(({ address }) => address);
}

/** What the keyboard's search key chooses: the top row of the list. */
export function selectFirstSuggestion(suggestions: Suggestions): PinSelection | null {
  const {
    location,
    recentAddresses: [address],
    places: [place],
    hasQuery,
  } = suggestions;
  if (!hasQuery) return null;
  if (location) return location.kind === 'coordinates' ? selectPoint(location) : null;
  if (address) return selectRecentAddress(address);
  return place ? selectPlace(place) : null;
}
