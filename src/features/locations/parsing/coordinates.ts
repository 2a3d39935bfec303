import { isInsideGhana, type Point } from '@domain/geo';

export interface PointSpan {
  point: Point;
  start: number;
  end: number;
}

const MINUS = '[-−–]';
const DEGREE_MARK = '[°º˚]';
const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const NUMBER_START = String.raw`(?<![\w.])`;
const NUMBER_END = String.raw`(?!\w|\.\d)`;
const SEPARATOR = String.raw`(?:\s{0,3}[,;/|]\s{0,3}|\s{1,3})`;
const LAT_LABEL = String.raw`lat(?:itude)?"?\s{0,3}[:=]?\s{0,3}`;
const LNG_LABEL = String.raw`"?(?:lng|lon|long|longitude)"?\s{0,3}[:=]?\s{0,3}`;

/** Degrees, with optional minutes and seconds: 5.6037, 5°36.22' or 5°36'13.3". */
const ANGLE =
  String.raw`${NUMBER}(?:\s?${DEGREE_MARK}` +
  String.raw`(?:\s?${NUMBER}\s?['′’](?:\s?${NUMBER}\s?(?:["″”]|['′’]{2})?)?)?)?`;
const SIGNED_ANGLE = String.raw`(?:(?:${MINUS}|\+) ?)?${ANGLE}`;
const TIGHTLY_SIGNED_ANGLE = String.raw`(?:${MINUS}|\+)?${ANGLE}`;
const SPACED_ANGLE = String.raw`\d{1,3} \d{1,2} ${NUMBER}`;

/** Pairs in which a hemisphere or a label says which angle is the latitude. */
const EXPLICIT_PAIR_SOURCES = [
  `(${SPACED_ANGLE} ?[NS])${SEPARATOR}(${SPACED_ANGLE} ?[EW])`,
  `(${ANGLE} ?[NS])${SEPARATOR}?(${ANGLE} ?[EW])`,
  `(${ANGLE} ?[EW])${SEPARATOR}?(${ANGLE} ?[NS])`,
  `([NS] ?${ANGLE})${SEPARATOR}([EW] ?${ANGLE})`,
  `(${LAT_LABEL}${SIGNED_ANGLE})${SEPARATOR}(${LNG_LABEL}${SIGNED_ANGLE})`,
  `(${LNG_LABEL}${SIGNED_ANGLE})${SEPARATOR}(${LAT_LABEL}${SIGNED_ANGLE})`,
];
const BARE_PAIR_SOURCES = [
  // A space may follow a minus sign only after a comma, because " - " also separates fields.
  `(${TIGHTLY_SIGNED_ANGLE}) ?, ?(${SIGNED_ANGLE})`,
  `(${TIGHTLY_SIGNED_ANGLE})(?:${SEPARATOR}|(?=${MINUS}))(${TIGHTLY_SIGNED_ANGLE})`,
  // Decimal commas. The fourth decimal tells the latitude from an amount such as 5,000.
  String.raw`(${MINUS}?\d{1,2},\d{4,})${SEPARATOR}(${MINUS}?\d{1,3},\d{3,})`,
];

const PAIR_FORMATS = [...EXPLICIT_PAIR_SOURCES, ...BARE_PAIR_SOURCES].map((source) => ({
  pattern: new RegExp(`${NUMBER_START}${source}${NUMBER_END}`, 'gi'),
  hasExplicitAxes: EXPLICIT_PAIR_SOURCES.includes(source),
}));

/** Three decimals or more, or minutes: amounts such as "5.50, 1.00" have neither. */
const PRECISE_ANGLE = new RegExp(String.raw`[.,]\d{3}|${DEGREE_MARK}\s?\d`);
const FRACTIONAL_ANGLE = new RegExp(String.raw`[.,]\d|${DEGREE_MARK}`);
const NEGATIVE_ANGLE = new RegExp(`${MINUS}|[SW]`, 'i');
const LONGITUDE_MARK = /^"?l[on]|^[EW]|[EW]$/i;

function parseAngle(text: string): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = (text.match(/\d+(?:[.,]\d+)?/g) ?? []).map(
    (part) => Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return NEGATIVE_ANGLE.test(text) && magnitude > 0 ? -magnitude : magnitude;
}

export function createValidPoint(lat: number, lng: number): Point | null {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function parsePair(first: string, second: string, hasExplicitAxes: boolean): Point | null {
  const firstAngle = parseAngle(first);
  const secondAngle = parseAngle(second);
  // Ghana's latitude and longitude ranges are disjoint, so a reversed pair is unambiguous.
  const isReversed = hasExplicitAxes
    ? LONGITUDE_MARK.test(first)
    : isInsideGhana({ lat: secondAngle, lng: firstAngle });
  return isReversed
    ? createValidPoint(secondAngle, firstAngle)
    : createValidPoint(firstAngle, secondAngle);
}

function isPlausiblePair(angles: string[], point: Point, isWholeText: boolean): boolean {
  if (angles.every((angle) => PRECISE_ANGLE.test(angle))) return true;
  if (!isInsideGhana(point)) {
    return isWholeText && angles.every((angle) => FRACTIONAL_ANGLE.test(angle));
  }
  // Longitude 0 runs through Tema, so "5.6698, 0" is a real position.
  if (angles.some((angle) => PRECISE_ANGLE.test(angle))) {
    return point.lng === 0 || angles.every((angle) => FRACTIONAL_ANGLE.test(angle));
  }
  return isWholeText && angles.some((angle) => FRACTIONAL_ANGLE.test(angle));
}

/** Finds the first latitude and longitude pair in `text`, in decimal or degree form. */
export function findCoordinates(text: string): PointSpan | null {
  for (const { pattern, hasExplicitAxes } of PAIR_FORMATS) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const [pairText, first = '', second = ''] = match;
      const point = parsePair(first, second, hasExplicitAxes);
      const isComplete = hasExplicitAxes || pairText === text.trim();
      if (point && isPlausiblePair([first, second], point, isComplete)) {
        return { point, start: match.index, end: match.index + pairText.length };
      }
      // The second number of a rejected pair may start the real one: "House 12, 5.6037, -0.187".
      pattern.lastIndex = match.index + first.length;
    }
  }
  return null;
}
