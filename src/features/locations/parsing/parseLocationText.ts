import type { Point } from '@domain/geo';

import { findCoordinates } from './coordinates';
import { findMapLinks, maskLinks } from './mapLinks';
import { findPlusCode } from './plusCodes';
import type { LocationSpan, ParsedLocation } from './types';

/** A region letter and a district character, an area number, and a 4-digit address. */
const DIGITAL_ADDRESS_FORMATS = [
  /(?<![\w-])([A-Z][A-Z\d]) ?[-–] ?(\d{3,5}) ?[-–] ?(\d{4})(?![\w-])/i,
  // Without dashes the shape is weaker evidence, so the first letter must be a region's.
  /(?<![\w-])(?!gh|at|no|to)([ABCEGNOSTUVWX][A-Z])[ -]?([0-9]{3,4})[ -]?(\d{4})(?![\w-]| \d{3})/i,
];

function findDigitalAddress(text: string): LocationSpan | null {
  for (const format of DIGITAL_ADDRESS_FORMATS) {
    const match = format.exec(text);
    if (!match) continue;
    const code = match.slice(1).join('-').toUpperCase();
    const end = match.index + match[0].length;
    return { location: { kind: 'digital_address', code }, start: match.index, end };
  }
  return null;
}

/**
 * Finds a location inside a longer text. Coordinates take precedence over a link without any,
 * which takes precedence over a digital address.
 */
export function findLocationInText(text: string, cityCenter: Point): LocationSpan | null {
  // Chat apps add invisible direction marks. A space in their place keeps the offsets.
  const visibleText = text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ' ');
  const links = findMapLinks(visibleText, cityCenter);
  const linkWithPoint = links.find(({ location }) => location.kind === 'coordinates');
  if (linkWithPoint) return linkWithPoint;

  const plainText = maskLinks(visibleText);
  const span = findCoordinates(plainText) ?? findPlusCode(plainText, cityCenter);
  if (span) {
    return { location: { kind: 'coordinates', ...span.point }, start: span.start, end: span.end };
  }
  return links[0] ?? findDigitalAddress(plainText);
}

/** Reads pasted coordinates, a map link, a Plus Code or a digital address; null for other text. */
export function parseLocationText(text: string, cityCenter: Point): ParsedLocation | null {
  return findLocationInText(text, cityCenter)?.location ?? null;
}
