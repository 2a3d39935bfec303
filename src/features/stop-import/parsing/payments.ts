import { CURRENCY_PATTERN } from '@domain/money';

import { extractTokens } from './tokens';
import type { Token, TokenKind } from './types';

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
  'c\\.?o\\.?d\\.?|cash on delivery|(?:to )?collect|balance|bal\\.?|to pay|owing|owes';
const DUE_AMOUNT = new RegExp(
  `\\b(?:${DUE_WORDS})(?: is| of)?[ :-]{0,3}(${ANY_AMOUNT})|(${MARKED_AMOUNT}) \\(?(?:${DUE_WORDS})(?![a-z])`,
  'gi',
);
const CUED_AMOUNT = new RegExp(
  `\\b(?:amount|amt|price|cash|will pay)(?: is)? (${ANY_AMOUNT})|${MARKED_AMOUNT}|` +
    `(?<![^ ,])(${NUMBER})(?: (?:cash|only)\\b|(?= momo\\b))`,
  'gi',
);
/** "2k" and "fifty cedis" are amounts that `parseCodAmount` refuses, so the vendor types them. */
const INFORMAL_AMOUNT = /(?<![^ ,])\d+(?:\.\d+)?k\b|\b[a-z]+ cedis\b/gi;
const MARKED_AMOUNT_PATTERN = new RegExp(MARKED_AMOUNT, 'i');

function createPhrasePattern(phrases: readonly string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${phrases.join('|')})(?![a-z])`, 'gi');
}

const UNCLEAR_PAYMENT = createPhrasePattern([
  '(?:part(?:ly|ially)?|half)[ -]pa(?:id|yment)',
  'paid (?:half|part|(?:for )?delivery)',
  'paid(?= \\S+ (?:out )?of )',
  'delivery(?: fee)? paid',
  '(?:plus |\\+ ?)delivery',
  'deposit',
  '^ ?each',
]);
const UNPAID = createPhrasePattern([
  "(?:not?|never|(?:has|have|is|did)n['’]?t)(?: yet| been| fully)* paid(?: yet)?",
  '(?:to be paid|will pay|pay(?:ment|s)?|paid|cash) (?:on|upon) (?:delivery|arrival)',
  'unpaid|to be paid|yet to pay|(?<!no )cod',
]);
const PAID = createPhrasePattern([
  '(?:(?:already|has|fully|momo) |pre-?)?paid' +
    '(?: (?:(?:via|by|with|on|through) )?(?:momo|mobile money|card|bank|cash|online))?' +
    '(?: already| in full)?',
  'no (?:cod|cash)|nothing to collect',
]);
/** Without "paid", "MoMo" does not say whether the money has arrived. */
const MOBILE_MONEY = /^ ?momo\b/gi;

export const BARE_NUMBER = new RegExp(`^-?${NUMBER}$|^\\d{1,2} \\d{3}(?:[.,]\\d\\d?)?$`);

export function findMarkedAmount(text: string): string | null {
  return MARKED_AMOUNT_PATTERN.exec(text)?.[0] ?? null;
}

/** Extracts amounts that a currency or a word marks, and words such as "paid". */
export function extractPayments(tokens: readonly Token[]): Token[] {
  const steps: [RegExp, TokenKind][] = [
    [DUE_AMOUNT, 'due'],
    [CUED_AMOUNT, 'amount'],
    [INFORMAL_AMOUNT, 'amount'],
    [UNCLEAR_PAYMENT, 'unclearPayment'],
    [UNPAID, 'unpaid'],
    [PAID, 'paid'],
    [MOBILE_MONEY, 'unclearPayment'],
  ];
  return steps.reduce(
    (result, [pattern, kind]) =>
      extractTokens(result, pattern, (match) => [{ kind, text: match[1] ?? match[2] ?? match[0] }]),
    [...tokens],
  );
}
