import type { Point } from '@domain/geo';

import { isDistinctiveWord, isNumeric, tokenizeText } from './normalization';
import { isNeighbourhood } from './prominence';
import type { PlaceEntry, PlaceIndex } from './types';
import {
  CONNECTOR_WORDS,
  isCategoryWord,
  isCommonWord,
  QUALIFIER_WORDS,
  ROAD_WORDS,
} from './vocabulary';

export interface CityExtent extends Point {
  radiusKm: number;
}

/** Consecutive words of an address. `end` is exclusive. */
interface Phrase {
  start: number;
  end: number;
  words: string[];
  key: string;
}

/** A phrase that is the name of one or more places. */
export interface Mention extends Phrase {
  entries: PlaceEntry[];
  /** False when the phrase is misspelt, or may be only a part of a longer, unknown name. */
  isExact: boolean;
}

export interface AddressMentions {
  cities: CityExtent[];
  neighbourhoods: Mention[];
  /** Every other kind of place, streets included. */
  landmarks: Mention[];
  /** True when a distinctive word belongs to no mention. */
  hasUnknownWords: boolean;
}

interface AddressWord {
  text: string;
  /** Punctuation such as a comma starts a new segment. */
  segmentIndex: number;
}

const CITY_EXTENTS = new Map<string, CityExtent>([
  ['accra', { lat: 5.6, lng: -0.19, radiusKm: 45 }],
  ['tema', { lat: 5.67, lng: -0.01, radiusKm: 11 }],
  ['kumasi', { lat: 6.69, lng: -1.62, radiusKm: 30 }],
  ['takoradi', { lat: 4.91, lng: -1.76, radiusKm: 25 }],
  ['tamale', { lat: 9.4, lng: -0.84, radiusKm: 30 }],
  ['capecoast', { lat: 5.12, lng: -1.26, radiusKm: 20 }],
  ['koforidua', { lat: 6.09, lng: -0.26, radiusKm: 15 }],
  ['sunyani', { lat: 7.34, lng: -2.33, radiusKm: 15 }],
  ['obuasi', { lat: 6.2, lng: -1.67, radiusKm: 15 }],
  ['techiman', { lat: 7.59, lng: -1.94, radiusKm: 15 }],
  ['tarkwa', { lat: 5.3, lng: -1.99, radiusKm: 15 }],
  ['winneba', { lat: 5.35, lng: -0.62, radiusKm: 10 }],
  ['bolgatanga', { lat: 10.79, lng: -0.85, radiusKm: 15 }],
]);

const SEGMENT_SEPARATOR = /[,;:()|/\n]|\s[-–—]\s/;
const MAX_ADDRESS_WORD_COUNT = 60;
const MAX_PHRASE_WORD_COUNT = 8;
const MIN_JOINED_KEY_LENGTH = 5;
const MIN_MISSPELT_KEY_LENGTH = 6;

function splitAddress(addressText: string): AddressWord[] {
  return addressText
    .split(SEGMENT_SEPARATOR)
    .flatMap((segment, segmentIndex) =>
      tokenizeText(segment).map((text) => ({ text, segmentIndex })),
    )
    .slice(0, MAX_ADDRESS_WORD_COUNT);
}

/** Returns every phrase that may be a name, longest first. */
function createPhrases(address: readonly AddressWord[]): Phrase[] {
  const texts = address.map((word) => word.text);
  const phrases: Phrase[] = [];
  for (let start = 0; start < texts.length; start++) {
    for (let end = start + 1; end <= Math.min(texts.length, start + MAX_PHRASE_WORD_COUNT); end++) {
      const words = texts.slice(start, end);
      // Joining two numbers would turn "Community 2, 5 Main Street" into Community 25.
      if (words.length > 1 && words.slice(-2).every(isNumeric)) break;
      const key = words.join('');
      if (words.length === 1 || key.length >= MIN_JOINED_KEY_LENGTH) {
        phrases.push({ start, end, words, key });
      }
    }
  }
  return phrases.sort((first, second) => second.key.length - first.key.length);
}

function isOverlapping(first: Phrase, second: Phrase): boolean {
  return first.start < second.end && second.start < first.end;
}

function isInAnyPhrase(position: number, phrases: readonly Phrase[]): boolean {
  return phrases.some(({ start, end }) => position >= start && position < end);
}

/** Returns the word at `position` if it continues the segment of the word at `phrasePosition`. */
function getAdjacentWord(
  address: readonly AddressWord[],
  position: number,
  phrasePosition: number,
): string {
  const word = address[position];
  return word && word.segmentIndex === address[phrasePosition]?.segmentIndex ? word.text : '';
}

function findExactEntries(
  index: PlaceIndex,
  phrase: Phrase,
  address: readonly AddressWord[],
): PlaceEntry[] {
  const entries = index.entriesByKey.get(phrase.key) ?? [];
  if (entries.length === 0) return entries;
  if (isNumeric(phrase.key)) {
    // "37" is the hospital in "near 37", and a house number in "37 Lagos Avenue".
    const isAlone = address.every(({ text }) => text === phrase.key || CONNECTOR_WORDS.has(text));
    return isAlone ? entries.filter((entry) => entry.isWellKnown) : [];
  }
  const isGeneric = !phrase.words.some(isDistinctiveWord);
  return isGeneric && !entries.some((entry) => entry.isWellKnown) ? [] : entries;
}

function findMisspeltNeighbourhoods(index: PlaceIndex, { key, words }: Phrase): PlaceEntry[] {
  if (words.length > 2 || key.length < MIN_MISSPELT_KEY_LENGTH || words.some(isNumeric)) return [];
  if (words.every((word) => isCommonWord(word) || index.entriesByKey.has(word))) return [];
  // A neighbourhood beside a one-letter word is not a misspelling: "Block C Madina".
  if (words.some((word) => word.length === 1)) return [];
  return [...index.neighbourhoodsByKey.fuzzyGet(key, 1).values()].flatMap(([entries]) => entries);
}

function isNeighbourhoodMention(mention: Mention): boolean {
  return mention.entries.some((entry) => isNeighbourhood(entry.place));
}

function isWholeName(mention: Mention, address: AddressWord[], phrases: Phrase[]): boolean {
  const getUnusedWord = (position: number, phrasePosition: number): string =>
    isInAnyPhrase(position, phrases) ? '' : getAdjacentWord(address, position, phrasePosition);
  const previousWord = getUnusedWord(mention.start - 1, mention.start);
  const nextWord = getUnusedWord(mention.end, mention.end - 1);

  // "Kasoa Road" leads to Kasoa and need not be in it.
  if (ROAD_WORDS.has(nextWord)) return false;
  if (QUALIFIER_WORDS.has(previousWord) || QUALIFIER_WORDS.has(nextWord)) return false;
  // "Lakeside Community 8" is not Tema's Community 8.
  const isNumberedName = mention.words[0] === 'community';
  if (isNumberedName && previousWord !== '' && isDistinctiveWord(previousWord)) return false;
  // Any word may adjoin "Madina", but "Klagon New Town" is not the place called New Town.
  if (isNeighbourhoodMention(mention) && !mention.words.every(isCommonWord)) return true;

  const isDelimiter = (word: string): boolean =>
    word.length <= 1 || isNumeric(word) || CONNECTOR_WORDS.has(word);
  // "Accra Mall main gate" is at the mall, but "Grace Clinic" is not at a shop named "Grace".
  const isDescription = mention.entries.some(({ place, isWellKnown }) =>
    isWellKnown || mention.words.length > 1
      ? isCommonWord(nextWord)
      : isCategoryWord(nextWord, place.category),
  );
  return isDelimiter(previousWord) && (isDelimiter(nextWord) || isDescription);
}

/** Finds the cities and known places that `addressText` names. Longer names take precedence. */
export function findMentions(index: PlaceIndex, addressText: string): AddressMentions {
  const address = splitAddress(addressText);
  const usedPhrases: Phrase[] = [];
  const cities: CityExtent[] = [];
  const mentions: Mention[] = [];

  for (const phrase of createPhrases(address)) {
    if (usedPhrases.some((usedPhrase) => isOverlapping(usedPhrase, phrase))) continue;

    const city = CITY_EXTENTS.get(phrase.key);
    if (city) {
      const nextWord = getAdjacentWord(address, phrase.end, phrase.end - 1);
      if (!ROAD_WORDS.has(nextWord)) cities.push(city);
      usedPhrases.push(phrase);
      continue;
    }

    const exactEntries = findExactEntries(index, phrase, address);
    const isExact = exactEntries.length > 0;
    const entries = isExact ? exactEntries : findMisspeltNeighbourhoods(index, phrase);
    if (entries.length === 0) continue;
    mentions.push({ ...phrase, entries, isExact });
    usedPhrases.push(phrase);
  }

  for (const mention of mentions) mention.isExact &&= isWholeName(mention, address, usedPhrases);
  mentions.sort((first, second) => first.start - second.start);
  return {
    cities,
    neighbourhoods: mentions.filter(isNeighbourhoodMention),
    landmarks: mentions.filter((mention) => !isNeighbourhoodMention(mention)),
    hasUnknownWords: address.some(
      ({ text }, position) => isDistinctiveWord(text) && !isInAnyPhrase(position, usedPhrases),
    ),
  };
}
