import {
  createPhrases,
  getAdjacentWord,
  isInAnyPhrase,
  isOverlapping,
  splitAddress,
  type AddressWord,
  type Phrase,
} from './addressPhrases';
import { CITY_EXTENTS, type CityExtent } from './cityExtents';
import { isDistinctiveWord, isNumeric } from './normalization';
import { isNeighbourhood } from './prominence';
import type { PlaceEntry, PlaceIndex } from './types';
import {
  CONNECTOR_WORDS,
  isCategoryWord,
  isCommonWord,
  QUALIFIER_WORDS,
  ROAD_WORDS,
} from './vocabulary';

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

const MIN_MISSPELT_KEY_LENGTH = 6;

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
  const getUnusedWord = (wordIndex: number, phraseWordIndex: number): string =>
    isInAnyPhrase(wordIndex, phrases) ? '' : getAdjacentWord(address, wordIndex, phraseWordIndex);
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
      ({ text }, wordIndex) => isDistinctiveWord(text) && !isInAnyPhrase(wordIndex, usedPhrases),
    ),
  };
}
