import { decode, expand } from 'pluscodes';

import type { Point } from '@domain/geo';

import type { PointSpan } from './coordinates';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const PLUS_CODE = new RegExp(
  String.raw`(?<![\w+])((?:${DIGIT}{2}){2,4}\+${DIGIT}{2})(${DIGIT}{0,3})(?![\w+])`,
  'i',
);

/** Finds the first Plus Code in `text`. A short code resolves to the cell nearest `cityCenter`. */
export function findPlusCode(text: string, cityCenter: Point): PointSpan | null {
  const match = PLUS_CODE.exec(text);
  // Digits alone are more likely a sum, such as "2450+25".
  if (!match || !/[a-z]/i.test(match[0])) return null;

  const [codeText, pairDigits = '', gridDigits = ''] = match;
  // `expand` accepts exactly two digits after the plus sign.
  const fullCode = expand(pairDigits.toUpperCase(), {
    latitude: cityCenter.lat,
    longitude: cityCenter.lng,
  });
  const cell = fullCode && decode(fullCode + gridDigits.toUpperCase());
  if (!cell || Math.abs(cell.latitude) > 90 || Math.abs(cell.longitude) > 180) return null;
  return {
    point: { lat: cell.latitude, lng: cell.longitude },
    start: match.index,
    end: match.index + codeText.length,
  };
}
