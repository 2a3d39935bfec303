import { normalizePhoneNumber, removePhoneSeparators } from '@domain/phone';

import { extractTokens } from './tokens';
import type { Token } from './types';

/**
 * The ways in which people group the 9 digits after the prefix. Accepting any grouping would read
 * a short number and the amount after it, "02400003 50", as a valid number.
 */
const DIGIT_GROUPINGS = ['9', '234', '333', '27', '36', '243', '54', '12222', '2322'];
const NATIONAL_NUMBER = DIGIT_GROUPINGS.map((grouping) =>
  Array.from(grouping, (digitCount) => `\\d{${digitCount}}`).join('\\)?[ .-]'),
).join('|');
/** A leading letter O is a mistyped zero. */
const PREFIX = '(?:\\(?(?:\\+ ?|00)?233\\)?[ .-]?(?:\\(0\\) ?|0)?|\\(?0|\\b[Oo])';
const NOT_INSIDE_NUMBER = '(?<![\\d+]|\\d\\.)';

const COMPLETE_PHONE = new RegExp(
  `${NOT_INSIDE_NUMBER}${PREFIX}(?:${NATIONAL_NUMBER})(?!\\d)`,
  'g',
);
const DAMAGED_PHONE = new RegExp(
  `${NOT_INSIDE_NUMBER}(?:\\d[.,]\\d+E\\+?\\d+|\\+?\\d{7,}(?:\\.0\\b)?|` +
    '\\+\\d{1,3}(?:[ -]\\d{2,9}){1,4}|0[2-5]\\d{1,2}(?:[ -]\\d{2,7}){2}|0[2-5]\\d{1,2}[ -]\\d{4,8})',
  'gi',
);
const PHONE_CUE =
  /(?:^|[ ,])(?:call(?: me| her| him)?(?: on)?|(?:her|his) (?:number|contact) is|tel|phone|contact|whatsapp|or|and|&)\.? ?$/i;
const SCIENTIFIC_NOTATION = /^(\d)[.,](\d+)E\+?(\d+)$/i;

export function extractPhones(tokens: readonly Token[]): Token[] {
  const createTokens = ([text]: RegExpExecArray): Token[] => [{ kind: 'phone', text }];
  const withComplete = extractTokens(tokens, COMPLETE_PHONE, createTokens);
  return extractTokens(withComplete, DAMAGED_PHONE, createTokens).map((token, index, all) =>
    token.kind === 'text' && all[index + 1]?.kind === 'phone'
      ? { kind: 'text', text: token.text.replace(PHONE_CUE, '') }
      : token,
  );
}

export function containsPhone(text: string): boolean {
  return text.search(COMPLETE_PHONE) >= 0 || text.search(DAMAGED_PHONE) >= 0;
}

function expandScientificNotation(text: string): string {
  const [, units = '', decimals = '', exponent] = SCIENTIFIC_NOTATION.exec(text) ?? [];
  return decimals.length === Number(exponent) ? units + decimals : text;
}

/** True when a spreadsheet has rounded the last digits away: 2.3324E+11, or 233240000000. */
export function isRoundedPhone(text: string): boolean {
  return SCIENTIFIC_NOTATION.test(expandScientificNotation(text)) || /^233\d{3}0{6}$/.test(text);
}

/** Normalizes `text` after restoring the "0" or "+" that a spreadsheet removes from a number. */
export function restorePhoneNumber(text: string): string | null {
  if (isRoundedPhone(text)) return null;
  const digits = removePhoneSeparators(
    expandScientificNotation(text).replace(/\.0$/, '').replace(/^o/i, '0'),
  );
  // 9 digits that start with the country code are more likely cut short than missing their 0.
  if (/^(?:00)?233/.test(digits)) return normalizePhoneNumber(digits.replace(/^(?:00)?/, '+'));
  return normalizePhoneNumber(/^[1-9]\d{8}$/.test(digits) ? `0${digits}` : digits);
}
