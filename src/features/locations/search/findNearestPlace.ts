import { calculateHaversineKm, type Point } from '@domain/geo';

import { tokenizeText } from './normalization';
import { isNeighbourhood } from './prominence';
import type { Place, PlaceIndex } from './types';

export interface NearestPlace {
  place: Place;
  distanceKm: number;
}

const MAX_DISTANCE_KM = 2;
/** Exceeds `MAX_DISTANCE_KM` on both axes everywhere in Ghana. */
const MAX_OFFSET_DEGREES = 0.02;

/** Returns the known place nearest to `point`, or null when none is within 2 km. */
export function findNearestPlace(index: PlaceIndex, point: Point): NearestPlace | null {
  let nearest: NearestPlace | null = null;
  for (const { place } of index.entries) {
    if (Math.abs(place.lat - point.lat) > MAX_OFFSET_DEGREES) continue;
    if (Math.abs(place.lng - point.lng) > MAX_OFFSET_DEGREES) continue;
    const distanceKm = calculateHaversineKm(point, place);
    if (distanceKm < (nearest?.distanceKm ?? MAX_DISTANCE_KM)) nearest = { place, distanceKm };
  }
  return nearest;
}

/** Returns the name, followed by the area when that adds information: "Papaye, Osu". */
export function formatPlaceAddress(place: Place): string {
  // A neighbourhood's area is an administrative district, which addresses do not use.
  if (!place.area || isNeighbourhood(place)) return place.name;
  const nameWords = tokenizeText(place.name);
  const isAreaInName = tokenizeText(place.area).every((word) => nameWords.includes(word));
  return isAreaInName ? place.name : `${place.name}, ${place.area}`;
}
