import { CURRENCY_PATTERN } from '@domain/money';

import { containsPhone } from './phones';

const SYSTEM_MESSAGE =
  /^(?:<media omitted>|<attached: .*>|(?:image|video|audio|sticker|gif|document) omitted|(?:this message was|you) deleted(?: this message)?\.?|messages and calls are end-to-end .*|missed (?:voice|video) call|forwarded|live location shared)$/i;

/** A line is small talk or a title only when all of its words are among these. */
const NOISE_WORDS = new Set(
  `hi hello hey good morning afternoon evening boss dear team please pls ok okay alright noted sure
  thanks thank you very much welcome yes received new order orders delivery deliveries list
  dispatch drop drops offs stops batch customers details for the of here are is these below our my
  today todays tomorrow tomorrows s week weekend lunch monday tuesday wednesday thursday friday
  saturday sunday mon tue wed thu fri sat sun january february march april may june july august
  september october november december jan feb mar apr jun jul aug sep sept oct nov dec st nd rd th
  and item items`.split(/\s+/),
);
const GREETING_PREFIX = /^(?:(?:hi|hello|hey|good (?:morning|afternoon|evening))\b[ ,.!]*)+/i;
const TITLE = /^[a-z'’& ]{0,40}\b(?:orders|deliveries|delivery list)\b[^,]{0,25}$/i;
const DATE = /^\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}$/;
const TOTAL = new RegExp(
  `^(?:grand |sub ?-?)?(?:totals?|sum)(?: (?:amount|cod|cash|orders|sales|due|to collect))?(?:[\\d\\s.,:;=()|-]|${CURRENCY_PATTERN}|orders|stops)*$`,
  'i',
);

/** True for greetings, titles, dates and the chat app's own notices, which hold no stop. */
export function isNoiseLine(line: string): boolean {
  if (SYSTEM_MESSAGE.test(line) || DATE.test(line)) return true;
  if (containsPhone(line)) return false;
  const words = line.toLowerCase().match(/[a-z\u00c0-\u024f\u0250-\u02af]+/g);
  return words !== null && (words.every((word) => NOISE_WORDS.has(word)) || TITLE.test(line));
}

export function removeGreeting(line: string): string {
  return line.replace(GREETING_PREFIX, '');
}

export function isTotalLine(line: string): boolean {
  return !containsPhone(line) && TOTAL.test(line);
}
