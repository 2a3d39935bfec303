import type { Point } from '@domain/geo';

import { createValidPoint, findCoordinates } from './coordinates';
import { findPlusCode } from './plusCodes';
import type { LocationSpan } from './types';

const MAP_HOSTS = [
  String.raw`maps\.google\.[a-z.]+`,
  String.raw`google\.[a-z.]+/maps`,
  String.raw`(?:maps\.app\.)?goo\.gl`,
  String.raw`g\.co/kgs`,
  String.raw`g\.page`,
  String.raw`share\.google`,
  String.raw`maps\.apple(?:\.com)?`,
  String.raw`(?:ul\.)?waze\.com`,
  String.raw`(?:openstreetmap|osm)\.org`,
  String.raw`bing\.com/maps`,
  String.raw`plus\.codes`,
].join('|');

/** A comma or semicolon is part of a link only before a coordinate, a zoom level or a parameter. */
const LINK_PART = [
  String.raw`[^\s<>|,;]`,
  String.raw`,(?=[+%]|-?\d\.\d|-?\d+\.\d{3}|[\d.]+[a-z]\b|0\b)`,
  String.raw`,(?<=[=@:]\d{1,2}\.\d{1,15},) (?=-?\d\.\d)`,
  String.raw`,(?=[^\s|;]{1,120}&[a-z]+=)`,
  ';(?=[a-z]+=)',
].join('|');

const LINK = new RegExp(
  String.raw`(?<![\w.])(?:https?://|geo:(?=[-\d])|(?:www\.)?(?:${MAP_HOSTS})(?=[/?]))(?:${LINK_PART})+`,
  'gi',
);
const MAP_LINK = new RegExp(
  String.raw`^(?:geo:|(?:https?://)?(?:www\.)?(?:${MAP_HOSTS})(?![\w.-]))`,
  'i',
);
const LINK_SHORTENER = /^https?:\/\/(?:bit\.ly|tinyurl\.com|t\.co)\//i;
const SENTENCE_PUNCTUATION = '.,;:!?)]"\'*';

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;

/** A link can hold several positions. These patterns capture the pin, most specific first. */
const PIN_PATTERNS = [
  // The last pair is the selected place; earlier ones are places viewed before it.
  new RegExp(`^.*!3d(${DECIMAL})!4d(${DECIMAL})`),
  new RegExp(`[?&]mlat=(${DECIMAL})&mlon=(${DECIMAL})`),
];
/** These capture text that may be the pin's coordinates or Plus Code. */
const PIN_TEXT_PATTERNS = [
  /[?&](?:destination|daddr|to)=([^&#]+)/i,
  /[?&]coordinate=([^&#]+)/i,
  /[?&](?:q|query)=([^&#]+)/i,
  /\/maps\/(?:place|search)\/([^/?@]+)/i,
  /\/maps\/dir\/(?:[^/@]*\/)+?([^/?@]+)\/?(?:$|[@?]|data=)/i,
  /plus\.codes\/([^/?]+)/i,
];
/** Google's directions data lists each waypoint as longitude, then latitude. */
const LAST_WAYPOINT = new RegExp(`^.*!2m2!1d(${DECIMAL})!2d(${DECIMAL})(?!.*!2m2)`);
const CENTER_PATTERNS = [
  new RegExp(`^geo:(${DECIMAL}),(${DECIMAL})`, 'i'),
  new RegExp(`[?&](?:ll|center|cp)=(${DECIMAL})[,~][+ ]?(${DECIMAL})`, 'i'),
  new RegExp(`@(${DECIMAL}),(${DECIMAL})`),
  new RegExp(`#map=\\d+/(${DECIMAL})/(${DECIMAL})`),
];
/** The centre of a route's map is halfway along the route, not at its destination. */
const DIRECTIONS_LINK = /\/maps\/dir\/|[?&](?:destination|daddr)=/i;

/** A list of search results is centred on wherever the sender was looking. */
const SEARCH_LINK = /\/maps\/search\/[^/?@]/i;

/** Unlike a single `decodeURIComponent` call, this tolerates a link that was cut short. */
function decodeLink(link: string): string {
  return link.replace(/(?:%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

function findCapturedPoint(link: string, patterns: readonly RegExp[]): Point | null {
  for (const pattern of patterns) {
    const match = pattern.exec(link);
    const point = match && createValidPoint(Number(match[1]), Number(match[2]));
    // "geo:0,0" is the placeholder of a link that holds only a query.
    if (point && (point.lat !== 0 || point.lng !== 0)) return point;
  }
  return null;
}

function findPinInText(link: string, cityCenter: Point): Point | null {
  for (const pattern of PIN_TEXT_PATTERNS) {
    const text = pattern.exec(link)?.[1];
    if (!text) continue;
    // A plus sign is a space in a URL, except in the middle of a Plus Code.
    const span =
      findCoordinates(text.replace(/\+/g, ' ').replace(/^loc:|^ll\./i, '')) ??
      findPlusCode(text.replace(/^([^+]*\+[^+]*)\+/, '$1 '), cityCenter);
    if (span) return span.point;
  }
  return null;
}

function findLinkPoint(link: string, cityCenter: Point): Point | null {
  const pin = findCapturedPoint(link, PIN_PATTERNS) ?? findPinInText(link, cityCenter);
  if (pin) return pin;
  if (SEARCH_LINK.test(link)) return null;
  if (!DIRECTIONS_LINK.test(link)) return findCapturedPoint(link, CENTER_PATTERNS);
  const waypoint = LAST_WAYPOINT.exec(link);
  return waypoint && createValidPoint(Number(waypoint[2]), Number(waypoint[1]));
}

function trimSentencePunctuation(link: string): string {
  let end = link.length;
  const hasLabel = link.includes('(');
  while (SENTENCE_PUNCTUATION.includes(link[end - 1] ?? ' ')) {
    if (hasLabel && link[end - 1] === ')') break;
    end--;
  }
  return link.slice(0, end);
}

/** Finds every map link in `text`. It never fetches one. */
export function findMapLinks(text: string, cityCenter: Point): LocationSpan[] {
  return [...text.matchAll(LINK)].flatMap((match) => {
    const link = trimSentencePunctuation(match[0]);
    if (!MAP_LINK.test(link) && !LINK_SHORTENER.test(link)) return [];
    const point = findLinkPoint(decodeLink(link), cityCenter);
    return {
      location: point ? { kind: 'coordinates', ...point } : { kind: 'link_without_coordinates' },
      start: match.index,
      end: match.index + link.length,
    };
  });
}

/** Replaces each link with spaces, so that its numbers are not read as text and offsets hold. */
export function maskLinks(text: string): string {
  return text.replace(LINK, (link) => ' '.repeat(link.length));
}
