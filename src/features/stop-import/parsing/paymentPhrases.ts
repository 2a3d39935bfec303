import { extractMatches } from './tokens';
import type { Token } from './types';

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

/** True when text that `extractPaymentPhrases` left over still says something about the payment. */
export function mentionsPayment(text: string): boolean {
  return PAYMENT_WORD.test(text);
}

/** Extracts words such as "paid". Some refer to the amount before them, so amounts go first. */
export function extractPaymentPhrases(tokens: readonly Token[]): Token[] {
  return extractMatches(tokens, [
    [UNCLEAR_PAYMENT, 'unclearPayment'],
    [UNPAID, 'unpaid'],
    [PAID, 'paid'],
    [MOBILE_MONEY, 'unclearPayment'],
    [CANCELLED, 'cancelled'],
  ]);
}
