import { calculateHaversineKm } from '@domain/geo';

import { getCanonicalWord, isDistinctiveWord, splitWords } from './normalization';
import { calculateProminence, isMajorPlace } from './prominence';
import type { Place, PlaceEntry, PlaceIndex } from './types';
import { CONNECTOR_WORDS, isCommonWord, STOP_WORDS } from './vocabulary';

const MAX_RESULT_COUNT = 20;
const MAX_QUERY_WORD_COUNT = 8;
const MAX_WORD_LENGTH = 40;
const MAX_JOINED_WORD_COUNT = 3;
const MIN_INNER_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const NEIGHBOURHOOD_RADIUS_KM = 2;

const QUALITY = { exact: 1, prefix: 0.8, oneTypo: 0.65, twoTypos: 0.5, nearby: 0.45 };
const SCORE_WEIGHTS = { quality: 5, coverage: 3, sameStart: 0.5, sameName: 0.6 };

/** One query word, or adjacent words joined. `end` is exclusive. */
interface QueryTerm {
  start: number;
  end: number;
  text: string;
  /** The term before abbreviations are expanded: "st" may be the start of "stadium". */
  typedText: string;
}

/** For each entry, the quality with which it matches each query word; 0 is no match. */
type QualitiesByEntry = Map<PlaceEntry, number[]>;

function splitQuery(query: string): string[] {
  const words = splitWords(query);
  // A final word may be incomplete: "of" is the start of "Ofankor", and "at" of "Atomic".
  const isIgnored = (word: string, wordIndex: number): boolean =>
    (STOP_WORDS.has(word) && words.length > 1) ||
    (CONNECTOR_WORDS.has(word) && wordIndex < words.length - 1);
  return words
    .filter((word, wordIndex) => !isIgnored(word, wordIndex))
    .slice(0, MAX_QUERY_WORD_COUNT)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
}

function createQueryTerms(words: readonly string[]): QueryTerm[] {
  const terms: QueryTerm[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= Math.min(words.length, start + MAX_JOINED_WORD_COUNT); end++) {
      const termWords = words.slice(start, end);
      const text = termWords.map(getCanonicalWord).join('');
      terms.push({ start, end, text, typedText: termWords.join('') });
    }
  }
  return terms;
}

/** Levenshtein distance counts a swap of adjacent letters as two edits, but it is one typo. */
function createTranspositions(text: string): string[] {
  return Array.from(
    { length: text.length - 1 },
    (_, offset) =>
      `${text.slice(0, offset)}${text[offset + 1]}${text[offset]}${text.slice(offset + 2)}`,
  );
}

function findMajorEntriesByInitial(index: PlaceIndex, initial: string): PlaceEntry[] {
  return index.entries.filter((entry) => entry.keys[0]?.[0] === initial && isMajorPlace(entry));
}

function* findTermMatches(
  index: PlaceIndex,
  term: QueryTerm,
  isLastTerm: boolean,
): Generator<[entries: readonly PlaceEntry[], quality: number]> {
  const { entriesByTerm } = index;
  const { text, typedText } = term;
  yield [entriesByTerm.get(text) ?? [], QUALITY.exact];

  if (typedText.length === 1) {
    // One letter starts thousands of words, too many to rank on a keystroke.
    const isWholeQuery = isLastTerm && term.start === 0;
    if (isWholeQuery) yield [findMajorEntriesByInitial(index, typedText), QUALITY.prefix];
  } else if (isLastTerm || (typedText.length >= MIN_INNER_PREFIX_LENGTH && !isCommonWord(text))) {
    for (const entries of entriesByTerm.atPrefix(typedText).values()) {
      yield [entries, QUALITY.prefix];
    }
  }

  const wordCount = term.end - term.start;
  // "Community 8" is not a misspelling of "Community 9".
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO || wordCount > 2 || /\d/.test(text)) return;
  const maxDistance = wordCount === 1 && text.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  for (const [entries, distance] of entriesByTerm.fuzzyGet(text, maxDistance).values()) {
    if (distance > 0) yield [entries, distance === 1 ? QUALITY.oneTypo : QUALITY.twoTypos];
  }
  for (const transposition of createTranspositions(text)) {
    yield [entriesByTerm.get(transposition) ?? [], QUALITY.oneTypo];
  }
}

function raiseQualities(qualities: number[], term: QueryTerm, quality: number): void {
  for (let wordIndex = term.start; wordIndex < term.end; wordIndex++) {
    qualities[wordIndex] = Math.max(qualities[wordIndex] ?? 0, quality);
  }
}

function matchNames(index: PlaceIndex, terms: QueryTerm[], wordCount: number): QualitiesByEntry {
  const qualitiesByEntry: QualitiesByEntry = new Map();
  for (const term of terms) {
    for (const [entries, quality] of findTermMatches(index, term, term.end === wordCount)) {
      for (const entry of entries) {
        const qualities = qualitiesByEntry.get(entry) ?? new Array<number>(wordCount).fill(0);
        raiseQualities(qualities, term, quality);
        qualitiesByEntry.set(entry, qualities);
      }
    }
  }
  return qualitiesByEntry;
}

/** Lets "kfc osu" match a place named "KFC" that lies in Osu. */
function matchNeighbourhoods(
  index: PlaceIndex,
  terms: QueryTerm[],
  qualitiesByEntry: QualitiesByEntry,
): void {
  for (const term of terms) {
    for (const neighbourhood of index.neighbourhoodsByKey.get(term.text) ?? []) {
      qualitiesByEntry.forEach((qualities, { place }) => {
        const isMatchedByOtherWords = qualities
          .slice(term.start, term.end)
          .every((quality) => quality === 0);
        if (!isMatchedByOtherWords) return;
        const distanceRatio =
          calculateHaversineKm(place, neighbourhood.place) / NEIGHBOURHOOD_RADIUS_KM;
        if (distanceRatio > 1) return;
        raiseQualities(qualities, term, QUALITY.nearby * (1 - distanceRatio / 2));
      });
    }
  }
}

function calculateScore(entry: PlaceEntry, qualities: number[], words: string[]): number {
  let qualitySum = 0;
  let matchedText = '';
  qualities.forEach((quality, wordIndex) => {
    qualitySum += quality;
    if (quality > QUALITY.nearby) matchedText += words[wordIndex];
  });

  let nameScore = 0;
  for (const key of entry.keys) {
    const coverage =
      Math.min(key.length, matchedText.length) / Math.max(key.length, matchedText.length);
    const startScore = key.startsWith(matchedText) ? SCORE_WEIGHTS.sameStart : 0;
    // An alias of a similar length but other letters must not count as covered.
    const isRelevant = key === entry.keys[0] || key[0] === matchedText[0];
    if (isRelevant) nameScore = Math.max(nameScore, SCORE_WEIGHTS.coverage * coverage + startScore);
  }
  if (entry.keys.includes(matchedText)) nameScore += SCORE_WEIGHTS.sameName;
  const meanQuality = qualitySum / qualities.length;
  return SCORE_WEIGHTS.quality * meanQuality + nameScore + calculateProminence(entry);
}

/** Keeps the entries that match every word, or else those that match a distinctive word. */
function selectMatches(
  qualitiesByEntry: QualitiesByEntry,
  words: string[],
): [PlaceEntry, number[]][] {
  const matches = [...qualitiesByEntry];
  const completeMatches = matches.filter(([, qualities]) => !qualities.includes(0));
  if (completeMatches.length > 0) return completeMatches;

  const isDistinctive = words.map(isDistinctiveWord);
  return matches.filter(([, qualities]) =>
    qualities.some((quality, wordIndex) => isDistinctive[wordIndex] && quality >= QUALITY.oneTypo),
  );
}

/** Returns up to 20 suggestions for `query`, best first. docs/places.md describes the ranking. */
export function searchPlaces(index: PlaceIndex, query: string): Place[] {
  const typedWords = splitQuery(query);
  const words = typedWords.map(getCanonicalWord);
  const terms = createQueryTerms(typedWords);
  const qualitiesByEntry = matchNames(index, terms, words.length);
  if (words.length > 1) matchNeighbourhoods(index, terms, qualitiesByEntry);

  return selectMatches(qualitiesByEntry, words)
    .map(([entry, qualities]) => ({ entry, score: calculateScore(entry, qualities, words) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry }) => entry.place);
}
