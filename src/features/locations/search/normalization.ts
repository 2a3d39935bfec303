import { splitWords } from '@/utils/words';

import { CANONICAL_WORDS, isCommonWord, STOP_WORDS } from './vocabulary';

export { splitWords };

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Returns the words of `text` without stop words, and with abbreviations expanded. */
export function tokenizeText(text: string): string[] {
  return splitWords(text)
    .filter((word) => !STOP_WORDS.has(word))
    .map(getCanonicalWord);
}

/** Returns a key that is equal for names that differ only in spacing, accents or abbreviations. */
export function createNameKey(name: string): string {
  return tokenizeText(name).join('');
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}

export function isDistinctiveWord(word: string): boolean {
  return !isCommonWord(word) && !isNumeric(word);
}
