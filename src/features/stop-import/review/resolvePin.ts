import type { Point } from '@domain/geo';

import type { AddressMatch, ParsedLocation, Place } from '@/features/locations';
import type { ImportPin, ImportRow, ImportRowFields } from '@/store/slices/drafts/importRow';

import { agreesWithPastAddress } from './addressAgreement';

/** A recipient's last submitted stop. */
export interface PastStop extends Point {
  recipientPhone: string;
  addressText: string;
  isLocationApproximate: boolean;
}

export interface PinSources {
  findLocation: (text: string) => { location: ParsedLocation; start: number; end: number } | null;
  matchAddress: (addressText: string) => AddressMatch;
  pastStopsByPhone: ReadonlyMap<string, PastStop>;
}

export function createPin(
  { lat, lng }: Point,
  source: ImportPin['source'],
  isApproximate: boolean,
  matchedPlace?: Place,
): ImportPin {
  const place = matchedPlace
    ? { name: matchedPlace.name, isNeighbourhood: matchedPlace.category === 'neighbourhood' }
    : null;
  return { lat, lng, source, isApproximate, place };
}

/** Tries the row's own location, then the recipient's last stop, then a confident place match. */
export function resolvePin(row: ImportRowFields, sources: PinSources): ImportRow['pin'] {
  const text = `${row.locationText} | ${row.addressText}`;
  const span = sources.findLocation(text);
  if (span?.location.kind === 'coordinates') {
    const isLink = /\/|geo:/i.test(text.slice(span.start, span.end));
    return createPin(span.location, isLink ? 'link' : 'coordinates', false);
  }

  const pastStop = sources.pastStopsByPhone.get(row.recipientPhone);
  if (pastStop && agreesWithPastAddress(row.addressText, pastStop.addressText)) {
    return createPin(pastStop, 'recipient', pastStop.isLocationApproximate);
  }

  const match = sources.matchAddress(row.addressText);
  if (match.kind === 'confident')
    return createPin(match.place, 'place', match.isApproximate, match.place);
  if (match.kind === 'ambiguous') return 'place_ambiguous';
  return span?.location.kind ?? 'place_not_found';
}
