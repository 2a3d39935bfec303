import { CURRENCY_PATTERN } from '@domain/money';

import { extractMatches } from './tokens';
import type { Token } from './types';

const NUMBER = '\\d+(?:[.,]\\d+)*';
const CURRENCY = `(?:${CURRENCY_PATTERN}|\\$|usd)`;
/** "50k" is captured whole, so that it is refused instead of read as 50. */
const PREFIXED_AMOUNT = `(?<![a-z])${CURRENCY}\\.? ?-?(?:\\d{1,2} \\d{3}(?:[.,]\\d\\d?)?(?![a-z\\d])|${NUMBER})(?:k\\b|${CURRENCY}(?![a-z]))?`;
/** Between two numbers, "cedis" and an attached "gh" belong to the first: "120 cedis 2 packs". */
const CURRENCY_SUFFIX = `(?: ?(?:ghana )?cedis?\\b|${CURRENCY}(?![a-z\\d₵¢])| ${CURRENCY}(?![a-z]| ?[₵¢]|\\.? ?\\d))`;
const SUFFIXED_AMOUNT = `(?<![a-z\\d]|\\d[.,])${NUMBER}${CURRENCY_SUFFIX}`;
const MARKED_AMOUNT = `(?:${PREFIXED_AMOUNT}|${SUFFIXED_AMOUNT})`;
const ANY_AMOUNT = `(?:${MARKED_AMOUNT}|${NUMBER}(?![a-z\\d]))`;

const DUE_WORDS =
  'c\\.?o\\.?d\\.?|cash on delivery|(?:to )?collect|balance|bal\\.?|to pay|owing|owes|' +
  'left with|remaining|outstanding';
const DUE_AMOUNT = new RegExp(
  `\\b(?:${DUE_WORDS})(?: is| of)?[ :-]{0,3}(${ANY_AMOUNT})|(${MARKED_AMOUNT}) \\(?(?:${DUE_WORDS})(?![a-z])`,
  'gi',
);
const CUED_AMOUNT = new RegExp(
  `\\b(?:amount|amt|price|cash|will pay)(?: is)? (${ANY_AMOUNT})|${MARKED_AMOUNT}|` +
    `(?<![^ ,])(${NUMBER})(?: (?:cash|only)\\b|(?= momo\\b)|(?<=\\.\\d\\d)p\\b)`,
  'gi',
);
/** "Take 50 from her" is an amount, but "take 2 packs" is not. */
const AMOUNT_AFTER_VERB = new RegExp(
  `\\b(?:(?:s?he )?(?:is )?pay(?:s|ing)?|take|charge) (${NUMBER})(?: from (?:her|him|them)\\b|(?= ?(?:$|[,;|)])))`,
  'gi',
);
/** "2k" and "fifty cedis" are amounts that `parseCodAmount` refuses, so the vendor types them. */
const INFORMAL_AMOUNT = /(?<![^ ,])\d+(?:\.\d+)?k\b|\b[a-z]+ cedis\b/gi;
/** "Delivery: 30" is a fee, but "pay on delivery 120" and "free delivery 120gh" are not. */
const DELIVERY_FEE = new RegExp(
  `(?<!(?:on|free) )\\bdelivery(?: fee| charge)?(?: is)?[ :=-]{1,3}(${ANY_AMOUNT})(?= ?(?:$|[,;|)]))`,
  'gi',
);
/** In "2 x 45gh" and "3 packs @ 45gh" the amount may be the price of one. */
const UNIT_PRICE_SIGN = new RegExp(
  [
    // Each sign precedes its lookbehind, which would otherwise run at every character.
    `[x×](?<=\\d ?.)(?= ?${MARKED_AMOUNT})`,
    `@(?<=\\b(?:[2-9]|[1-9]\\d) [a-z ]{0,30}.)(?= ?${MARKED_AMOUNT})`,
    `[x×](?<=${MARKED_AMOUNT} ?.) ?\\d{1,2}\\b`,
  ].join('|'),
  'gi',
);
const MARKED_AMOUNT_PATTERN = new RegExp(MARKED_AMOUNT, 'i');

export const BARE_NUMBER = new RegExp(`^-?${NUMBER}$|^\\d{1,2} \\d{3}(?:[.,]\\d\\d?)?$`);

export function findMarkedAmount(text: string): string | null {
  return MARKED_AMOUNT_PATTERN.exec(text)?.[0] ?? null;
}

/** Extracts the amounts that a currency or a word marks. */
export function extractAmounts(tokens: readonly Token[]): Token[] {
  return extractMatches(tokens, [
    [UNIT_PRICE_SIGN, 'unclearPayment'],
    [DUE_AMOUNT, 'due'],
    [DELIVERY_FEE, 'fee'],
    [CUED_AMOUNT, 'amount'],
    [AMOUNT_AFTER_VERB, 'amount'],
    [INFORMAL_AMOUNT, 'amount'],
  ]);
}
