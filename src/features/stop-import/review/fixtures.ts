import type { ImportRow } from '@/store/slices/drafts/importRow';

import { parseStopList } from '../parsing/parseStopList';
import { resolvePin, type PinSources } from './resolvePin';

export const OSU = { name: 'Osu', category: 'neighbourhood', area: null, lat: 5.556, lng: -0.182 };

/** Knows no locations, no recipients, and one place: the address "Osu". */
export const PIN_SOURCES: PinSources = {
  findLocation: () => null,
  matchAddress: (addressText) =>
    addressText.startsWith('Osu')
      ? { kind: 'confident', place: OSU, isApproximate: true }
      : { kind: 'none' },
  pastStopsByPhone: new Map(),
};

export function buildImportRows(...lines: string[]): ImportRow[] {
  return parseStopList(lines.join('\n')).map((fields) => ({
    ...fields,
    id: `row-${fields.lineNumber}`,
    listNumber: 1,
    pin: resolvePin(fields, PIN_SOURCES),
    isRepeatAccepted: false,
  }));
}
