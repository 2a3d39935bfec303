export { LocationPicker } from './components/LocationPicker';
export { usePlaceIndex } from './hooks/usePlaceIndex';
export { findLocationInText, type ParsedLocation } from './parsing';
export { isApproximatePlace, mergeAddressText, type PickedLocation } from './pinSelection';
export { formatPlaceAddress, matchAddress, type AddressMatch, type Place } from './search';
