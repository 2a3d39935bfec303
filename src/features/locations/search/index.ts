export { findNearestPlace, formatPlaceAddress } from './findNearestPlace';
export { matchAddress } from './matchAddress';
export { createPlaceIndex, createPlaceIndexAsync } from './placeIndex';
export { searchPlaces } from './searchPlaces';
export type { AddressMatch, Place, PlaceIndex } from './types';
