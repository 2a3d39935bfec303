import { calculateHaversineKm } from '@domain/geo';

import { findMentions, type Mention } from './addressMentions';
import type { CityExtent } from './cityExtents';
import { tokenizeText } from './normalization';
import { isAreaOrStreet, isMajorPlace, isNeighbourhood, sortByProminence } from './prominence';
import type { AddressMatch, Place, PlaceEntry, PlaceIndex } from './types';

/** Places of one name that are further apart than this are different places. */
const MAX_NAME_SPREAD_KM = 2;
/** Places of one name that are this near to each other are one site, such as a mall and its stop. */
const MAX_SITE_SPREAD_KM = 0.4;
/** How far from a neighbourhood's centre a place may lie and still agree with it. */
const NEIGHBOURHOOD_RADIUS_KM = { majorPlace: 2.5, otherPlace: 1.5 };
const MAX_CANDIDATE_COUNT = 6;

/** The one place that a mention stands for. */
interface Resolution {
  entry: PlaceEntry;
  isApproximate: boolean;
}

function isWithinKm(entries: readonly PlaceEntry[], maxDistanceKm: number): boolean {
  return entries.every((first) =>
    entries.every((second) => calculateHaversineKm(first.place, second.place) <= maxDistanceKm),
  );
}

function isInNeighbourhood(entry: PlaceEntry, neighbourhood: Mention): boolean {
  const radiusKm = NEIGHBOURHOOD_RADIUS_KM[isMajorPlace(entry) ? 'majorPlace' : 'otherPlace'];
  return neighbourhood.entries.some(
    (center) =>
      isNeighbourhood(center.place) && calculateHaversineKm(center.place, entry.place) <= radiusKm,
  );
}

function filterEntries(
  mentions: readonly Mention[],
  isKept: (entry: PlaceEntry, mention: Mention) => boolean,
): Mention[] {
  return mentions
    .map((mention) => ({
      ...mention,
      entries: mention.entries.filter((entry) => isKept(entry, mention)),
    }))
    .filter((mention) => mention.entries.length > 0);
}

function filterByCities(mentions: readonly Mention[], cities: readonly CityExtent[]): Mention[] {
  return filterEntries(mentions, ({ place }) =>
    cities.every((city) => calculateHaversineKm(city, place) <= city.radiusKm),
  );
}

function resolveMention({ entries, isExact }: Mention): Resolution | null {
  if (!isExact || !isWithinKm(entries, MAX_NAME_SPREAD_KM)) return null;
  const sortedEntries = sortByProminence(entries);
  const entry = sortedEntries.find(({ place }) => isNeighbourhood(place)) ?? sortedEntries[0];
  if (!entry) return null;
  const isOneSite = entry.isWellKnown || isWithinKm(entries, MAX_SITE_SPREAD_KM);
  const isApproximate = isAreaOrStreet(entry.place) || entry.place.isBundled === true || !isOneSite;
  return { entry, isApproximate };
}

/** Returns the most precise resolution, or null when there is none or they contradict. */
function selectResolution(mentions: readonly Mention[]): Resolution | null {
  const resolutions = mentions.flatMap((mention) => resolveMention(mention) ?? []);
  const entries = resolutions.map(({ entry }) => entry);
  if (!isWithinKm(entries, MAX_NAME_SPREAD_KM)) return null;
  return resolutions.find(({ isApproximate }) => !isApproximate) ?? resolutions[0] ?? null;
}

function resolveWithoutNeighbourhood(
  landmarks: readonly Mention[],
  hasUnknownWords: boolean,
): Resolution | null {
  const isIdentifiable = ({ entries }: Mention): boolean => {
    if (entries.some((entry) => entry.isWellKnown)) return true;
    // A one-word name is too easily an ordinary word.
    if (entries.some(({ place }) => tokenizeText(place.name).length === 1)) return false;
    // An unknown word may be a neighbourhood that has its own shop or street of this name.
    return !hasUnknownWords || entries.some(isMajorPlace);
  };
  return selectResolution(landmarks.filter(isIdentifiable));
}

function resolveNeighbourhoods(neighbourhoods: readonly Mention[]): Resolution | null {
  // Each name narrows the others: "Zongo, Madina" is the Zongo that lies in Madina.
  const agreeing = filterEntries(neighbourhoods, (entry, mention) =>
    neighbourhoods.every((other) => other === mention || isInNeighbourhood(entry, other)),
  );
  return selectResolution(agreeing);
}

function resolveWithNeighbourhoods(
  neighbourhoods: readonly Mention[],
  landmarks: readonly Mention[],
): Resolution | null {
  const isInAllNeighbourhoods = (entry: PlaceEntry): boolean =>
    neighbourhoods.every((neighbourhood) => isInNeighbourhood(entry, neighbourhood));

  // A chain may have a branch that the index lacks. A major landmark has no other site.
  const isContradicted = landmarks.some(
    ({ entries, isExact }) =>
      isExact && entries.some(isMajorPlace) && !entries.some(isInAllNeighbourhoods),
  );
  if (isContradicted) return null;

  const landmark = selectResolution(filterEntries(landmarks, isInAllNeighbourhoods));
  const hasSeveralSites = landmark?.isApproximate && !landmark.entry.isWellKnown;
  if (landmark && (!hasSeveralSites || isAreaOrStreet(landmark.entry.place))) return landmark;
  return resolveNeighbourhoods(neighbourhoods);
}

/** Lists the best place of every mention before the second best of any. */
function listCandidates(mentions: readonly Mention[]): Place[] {
  const rankedPlaces = mentions
    .flatMap(({ entries }) => sortByProminence(entries).map(({ place }, rank) => ({ place, rank })))
    .sort((first, second) => first.rank - second.rank)
    .map(({ place }) => place);
  return [...new Set(rankedPlaces)].slice(0, MAX_CANDIDATE_COUNT);
}

/** Finds the place that an address names. docs/places.md lists the rules. */
export function matchAddress(index: PlaceIndex, addressText: string): AddressMatch {
  const mentions = findMentions(index, addressText);
  const neighbourhoods = filterByCities(mentions.neighbourhoods, mentions.cities);
  const landmarks = filterByCities(mentions.landmarks, mentions.cities);

  const resolution =
    neighbourhoods.length > 0
      ? resolveWithNeighbourhoods(neighbourhoods, landmarks)
      : resolveWithoutNeighbourhood(landmarks, mentions.hasUnknownWords);
  const isCityContradicted = neighbourhoods.length < mentions.neighbourhoods.length;
  if (resolution && !isCityContradicted) {
    const { entry, isApproximate } = resolution;
    return { kind: 'confident', place: entry.place, isApproximate };
  }

  const candidates = listCandidates([...neighbourhoods, ...landmarks]);
  return candidates.length > 0 ? { kind: 'ambiguous', candidates } : { kind: 'none' };
}
