export { LocationPicker } from './components/LocationPicker';
export { usePlaceIndex } from './hooks/usePlaceIndex';
export { isApproximatePlace, mergeAddressText, type PickedLocation } from './pinSelection';
/** @public */
export { findLocationInText, parseLocationText, type ParsedLocation } from './parsing';
/** @public */
export {
  createPlaceIndex,
  findNearestPlace,
  formatPlaceAddress,
  matchAddress,
  searchPlaces,
  type AddressMatch,
  type Place,
  type PlaceIndex,
} from './search';
