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
  `(?:(?<=\\d ?)[x×]|(?<=\\b(?:[2-9]|[1-9]\\d) [a-z ]{0,30})@)(?= ?${MARKED_AMOUNT})|` +
    `(?<=${MARKED_AMOUNT} ?)[x×] ?\\d{1,2}\\b`,
  'gi',
);
const MARKED_AMOUNT_PATTERN = new RegExp(MARKED_AMOUNT, 'i');

function createPhrasePattern(phrases: readonly string[]): RegExp {
  return new RegExp(`(?<![a-z])(?:${phrases.join('|')})(?![a-z])`, 'gi');
}

const UNCLEAR_PAYMENT = createPhrasePattern([
  '(?:part(?:ly|ially)?|half)[ -]pa(?:id|yment)',
  'paid (?:half|part|(?:for )?delivery)',
  'paid(?= \\S+ (?:out )?of )',
  'delivery(?: fee)? paid',
  '(?:plus |\\+ ?|excl(?:uding|\\.)? |without )delivery',
  '^ ?(?:plus |\\+ ?)\\d+(?: (?:for )?delivery|(?= ?(?:$|[,;|])))',
  'deposit|refund(?:ed)?|discount',
  'paid ?\\?',
  '^ ?each',
]);
const UNPAID = createPhrasePattern([
  "(?:not?|never|(?:has|have|is|did)n['’]?t)(?: yet| been| fully)* paid(?: yet)?",
  '(?:to be paid|will pay|pay(?:ment|s)?|paid|cash|momo) (?:on|upon) (?:delivery|arrival)',
  '(?:(?:will|to) pay|paying) (?:(?:with|by|in) )?cash|(?:will pay|payment pending)(?= ?(?:$|[,;|)]))',
  'will pay(?= when | once )',
  'unpaid|to be paid|yet to pay|(?<!no )cod|pod',
]);
const PAID = createPhrasePattern([
  '(?:(?:already|has|fully|momo|items?) |pre-?)?paid' +
    '(?: (?:(?:via|by|with|on|through) )?(?:momo|mobile money|card|bank|cash|online))?' +
    '(?: already| in full)?',
  'payment (?:made|received|done|confirmed)|settled',
  "(?:don['’]?t|do not) (?:collect|take)(?: any)? ?(?:money|cash|thing)",
  'no (?:cod|cash)|nothing to collect|(?<=^ ?|[,|–-] ?)(?:pd|free)(?= ?$)',
]);
/** Without "paid", "MoMo" does not say whether the money has arrived. */
const MOBILE_MONEY = /^ ?momo\b/gi;

const CANCELLED = createPhrasePattern(['(?<!not )(?:order )?cancell?ed', '(?<=^|[,|(-] ?)cancel']);

const PAYMENT_WORD =
  /\b(?:pay(?:s|ing|ment)?|money|momo|on credit|transferred)\b(?! (?:vendor|agent|shop|joint|kiosk|stand|num|no\b|name))/i;

export const BARE_NUMBER = new RegExp(`^-?${NUMBER}$|^\\d{1,2} \\d{3}(?:[.,]\\d\\d?)?$`);

export function findMarkedAmount(text: string): string | null {
  return MARKED_AMOUNT_PATTERN.exec(text)?.[0] ?? null;
}

/** True when text that `extractPayments` left over still says something about the payment. */
export function mentionsPayment(text: string): boolean {
  return PAYMENT_WORD.test(text);
}

/** Extracts amounts that a currency or a word marks, and words such as "paid". */
export function extractPayments(tokens: readonly Token[]): Token[] {
  const steps: [RegExp, TokenKind][] = [
    [UNIT_PRICE_SIGN, 'unclearPayment'],
    [DUE_AMOUNT, 'due'],
    [DELIVERY_FEE, 'fee'],
    [CUED_AMOUNT, 'amount'],
    [AMOUNT_AFTER_VERB, 'amount'],
    [INFORMAL_AMOUNT, 'amount'],
    [UNCLEAR_PAYMENT, 'unclearPayment'],
    [UNPAID, 'unpaid'],
    [PAID, 'paid'],
    [MOBILE_MONEY, 'unclearPayment'],
    [CANCELLED, 'cancelled'],
  ];
  return steps.reduce(
    (result, [pattern, kind]) =>
      extractTokens(result, pattern, (match) => [{ kind, text: match[1] ?? match[2] ?? match[0] }]),
    [...tokens],
  );
}
