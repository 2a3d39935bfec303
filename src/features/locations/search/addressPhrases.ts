import { isNumeric, tokenizeText } from './normalization';

/** Consecutive words of an address. `end` is exclusive. */
export interface Phrase {
  start: number;
  end: number;
  words: string[];
  key: string;
}

export interface AddressWord {
  text: string;
  /** Punctuation such as a comma starts a new segment. */
  segmentIndex: number;
}

const SEGMENT_SEPARATOR = /[,;:()|/\n]|\s[-–—]\s/;
const MAX_ADDRESS_WORD_COUNT = 60;
const MAX_PHRASE_WORD_COUNT = 8;
const MIN_JOINED_KEY_LENGTH = 5;

export function splitAddress(addressText: string): AddressWord[] {
  return addressText
    .split(SEGMENT_SEPARATOR)
    .flatMap((segment, segmentIndex) =>
      tokenizeText(segment).map((text) => ({ text, segmentIndex })),
    )
    .slice(0, MAX_ADDRESS_WORD_COUNT);
}

/** Returns every phrase that may be a name, longest first. */
export function createPhrases(address: readonly AddressWord[]): Phrase[] {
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

export function isOverlapping(first: Phrase, second: Phrase): boolean {
  return first.start < second.end && second.start < first.end;
}

export function isInAnyPhrase(wordIndex: number, phrases: readonly Phrase[]): boolean {
  return phrases.some(({ start, end }) => wordIndex >= start && wordIndex < end);
}

/** Returns the word at `wordIndex` if it continues the segment of the word at `phraseWordIndex`. */
export function getAdjacentWord(
  address: readonly AddressWord[],
  wordIndex: number,
  phraseWordIndex: number,
): string {
  const word = address[wordIndex];
  return word && word.segmentIndex === address[phraseWordIndex]?.segmentIndex ? word.text : '';
}
