import type { Point } from '@domain/geo';
import { TEXT_LIMITS } from '@domain/text';

import { formatPlaceAddress, type Place } from './search';
import { splitWords } from './search/normalization';
import { isAreaOrStreet } from './search/prominence';

export interface PinLabels {
  title: string;
  addressText: string;
}

export interface PinSelection {
  point: Point;
  /** Null for a pin that was dropped by hand or pasted, which takes the nearest place's name. */
  labels: PinLabels | null;
  /** The pin is only a point of a neighbourhood or a street, or a bundled place's rough position. */
  isApproximate: boolean;
}

export interface PickedLocation extends Point {
  /** Fits an address field, and includes `digitalAddress`. */
  suggestedAddress: string;
  isApproximate: boolean;
  /** A GhanaPostGPS code that the vendor entered in the search box. */
  digitalAddress: string | null;
}

export interface RecentAddress extends Point {
  recipientName: string;
  addressText: string;
  isApproximate: boolean;
}

/** 6 decimals are about 0.1 m. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function selectPoint({ lat, lng }: Point, isApproximate = false): PinSelection {
  const point = { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
  return { point, labels: null, isApproximate };
}

export function isApproximatePlace(place: Place): boolean {
  return isAreaOrStreet(place) || place.isBundled === true;
}

export function selectPlace(place: Place): PinSelection {
  return {
    ...selectPoint(place, isApproximatePlace(place)),
    labels: { title: place.name, addressText: formatPlaceAddress(place) },
  };
}

export function selectRecentAddress(address: RecentAddress): PinSelection {
  return {
    ...selectPoint(address, address.isApproximate),
    labels: { title: address.addressText, addressText: address.addressText },
  };
}

function joinWords(text: string): string {
  return splitWords(text).join('');
}

/** Adds `digitalAddress` unless `addressText` has it already, in any spelling. */
function appendDigitalAddress(addressText: string, digitalAddress: string | null): string {
  if (!digitalAddress || joinWords(addressText).includes(joinWords(digitalAddress))) {
    return addressText;
  }
  return `${addressText.trim()}, ${digitalAddress}`;
}

export function createPickedLocation(
  selection: PinSelection,
  addressText: string,
  digitalAddress: string | null,
): PickedLocation {
  const suffixLength = appendDigitalAddress('', digitalAddress).length;
  const shortenedText = Array.from(addressText)
    .slice(0, TEXT_LIMITS.addressText.max - suffixLength)
    .join('');
  return {
    ...selection.point,
    suggestedAddress: appendDigitalAddress(shortenedText, digitalAddress),
    isApproximate: selection.isApproximate,
    digitalAddress,
  };
}

/** Returns an address field's text after a pick. What the vendor typed is never replaced. */
export function mergeAddressText(currentText: string, location: PickedLocation): string {
  return currentText.trim()
    ? appendDigitalAddress(currentText, location.digitalAddress)
    : location.suggestedAddress;
}
