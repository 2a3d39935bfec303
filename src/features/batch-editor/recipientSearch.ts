import { removePhoneSeparators } from '@domain/phone';

import type { Recipient } from '@/store/api';
import { matchesWordPrefixes, splitWords } from '@/utils/words';

const MAX_SUGGESTION_COUNT = 3;

const COUNTRY_CODE = '+233';
const DIALLING_PREFIX = /^(?:\+2330?|0)/;
/** Fewer digits from the middle or the end of a number match too many recipients. */
const MIN_FRAGMENT_LENGTH = 3;

export interface RecipientEntry {
  recipient: Recipient;
  nationalNumber: string;
  nameWords: string[];
}

/** `recipients` are most recent first, and every search keeps that order. */
export function createRecipientIndex(recipients: readonly Recipient[]): RecipientEntry[] {
  return recipients.map((recipient) => ({
    recipient,
    nationalNumber: recipient.recipientPhone.slice(COUNTRY_CODE.length),
    nameWords: splitWords(recipient.recipientName),
  }));
}

function selectSuggestions(
  index: readonly RecipientEntry[],
  isMatch: (entry: RecipientEntry) => boolean,
): Recipient[] {
  return index
    .filter(isMatch)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ recipient }) => recipient);
}

/** Matches the start of a number typed with 0 or +233, and otherwise any part of it. */
export function searchRecipientsByPhone(
  index: readonly RecipientEntry[],
  query: string,
): Recipient[] {
  const digits = removePhoneSeparators(query);
  const nationalDigits = digits.replace(DIALLING_PREFIX, '');
  const prefixMatches = selectSuggestions(
    index,
    ({ nationalNumber }) =>
      nationalNumber.startsWith(nationalDigits) || COUNTRY_CODE.startsWith(digits),
  );
  if (prefixMatches.length > 0 || digits.length < MIN_FRAGMENT_LENGTH) return prefixMatches;
  return selectSuggestions(index, ({ recipient }) => recipient.recipientPhone.includes(digits));
}

/** Each word of `query` must start a word of the name, in any order, ignoring case and accents. */
export function searchRecipientsByName(
  index: readonly RecipientEntry[],
  query: string,
): Recipient[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  return selectSuggestions(index, ({ nameWords }) => matchesWordPrefixes(nameWords, queryWords));
}

/** Returns the most recent recipients whose number is not in `excludedPhones`. */
export function listRecentRecipients(
  index: readonly RecipientEntry[],
  excludedPhones: ReadonlySet<string>,
): Recipient[] {
  return selectSuggestions(index, ({ recipient }) => !excludedPhones.has(recipient.recipientPhone));
}
