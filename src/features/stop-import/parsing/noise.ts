import { CURRENCY_PATTERN } from '@domain/money';

import { classifyLabel } from './labels';
import { containsPhone } from './phones';

const SYSTEM_MESSAGE =
  /^(?:<media omitted>|<attached: .*>|(?:image|video|audio|sticker|gif|document) omitted|(?:this message was|you) deleted(?: this message)?\.?|messages and calls are end-to-end .*|missed (?:voice|video) call|forwarded|live location shared)$/i;

/** A line is small talk or a title only when all of its words are among these. */
const NOISE_WORDS = new Set(
  `hi hello hey good morning afternoon evening boss dear team please pls ok okay alright noted sure
  thanks thank you very much welcome yes received new order orders delivery deliveries list
  dispatch drop drops offs stops batch customers details for the of here are is these below our my
  today todays tomorrow tomorrows s week weekend lunch and item items st nd rd th
  that thats all now more coming`.split(/\s+/),
);
const CALENDAR_WORD =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)$/;
const QUESTION = /^(?:how|what|when|where|which|is|are|do|does)\b[^\d,]*\?$/i;
const GREETING_PREFIX = /^(?:(?:hi|hello|hey|good (?:morning|afternoon|evening))\b[ ,.!]*)+/i;
const TITLE = /^[a-z'’& ]{0,40}\b(?:orders|deliveries|delivery list)\b[^,]{0,25}$/i;
const DATE = /^\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}$/;
const TOTAL = new RegExp(
  `^(?:grand |sub ?-?)?(?:totals?|sum)(?: (?:amount|cod|cash|orders|sales|due|to collect))?(?:[\\d\\s.,:;=()|-]|${CURRENCY_PATTERN}|orders|stops)*$`,
  'i',
);

function hasOnlyNoiseWords(line: string): boolean {
  const words = line.toLowerCase().match(/[a-z\u00c0-\u02af]+/g) ?? [];
  // "April" or "Sunday" alone is somebody's name.
  const isName = words.every((word) => CALENDAR_WORD.test(word)) && !/\d/.test(line);
  return (
    words.length > 0 &&
    !isName &&
    words.every((word) => NOISE_WORDS.has(word) || CALENDAR_WORD.test(word))
  );
}

function isColumnHeading(line: string): boolean {
  const labels = line.split(/[|/–—-]/);
  return labels.length >= 3 && labels.every((label) => classifyLabel(label) !== null);
}

export function isDeliveryFeeLine(line: string): boolean {
  return /^delivery[ :=-]{1,3}\d{1,3}(?:\.\d\d)?$/i.test(line);
}

/** True for greetings, titles, dates and the chat app's own notices, which hold no stop. */
export function isNoiseLine(line: string): boolean {
  if (SYSTEM_MESSAGE.test(line) || DATE.test(line)) return true;
  if (containsPhone(line) || isDeliveryFeeLine(line)) return false;
  return (
    hasOnlyNoiseWords(line) || TITLE.test(line) || QUESTION.test(line) || isColumnHeading(line)
  );
}

export function removeGreeting(line: string): string {
  return line.replace(GREETING_PREFIX, '');
}

export function isTotalLine(line: string): boolean {
  return !containsPhone(line) && TOTAL.test(line);
}
