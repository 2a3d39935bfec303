export { LocationPicker } from './components/LocationPicker';
export { usePlaceIndex } from './hooks/usePlaceIndex';
export { findLocationInText, parseLocationText, type ParsedLocation } from './parsing';
export { isApproximatePlace, mergeAddressText, type PickedLocation } from './pinSelection';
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
