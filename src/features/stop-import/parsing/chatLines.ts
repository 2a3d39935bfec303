import { collapseWhitespace, MAX_LINE_LENGTH, trimPunctuation, truncateText } from './cleanText';
import { isDeliveryFeeLine, isNoiseLine, isTotalLine, removeGreeting } from './noise';
import { containsPhone } from './phones';
import { isDanglingLabel, tokenizeLine } from './tokenizeLine';
import type { Token } from './types';

/** What precedes a line. A 'listItem' also separates it more firmly than an empty line does. */
export type LineBoundary = 'none' | 'paragraph' | 'listItem';

export interface ChatLine {
  lineNumber: number;
  text: string;
  tokens: Token[];
  sender: string;
  boundary: LineBoundary;
  isTotal: boolean;
}

const DATE = '\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?';
const TIME = '\\d{1,2}[:.]\\d\\d(?::\\d\\d)?(?: ?[ap]\\.? ?m\\.?)?';
const TIMESTAMP = `(?:${DATE},? (?:at )?${TIME}|${TIME}(?:, ${DATE})?)`;
const MESSAGE_HEADER = new RegExp(
  `^(?:\\[${TIMESTAMP}\\]|${DATE},? ${TIME} -) (?:([^:]{1,60}):(?: |$))?`,
  'i',
);
const COLUMN_GAP = /\t|(?<=[^\s:]) {3,}(?=[^\s:=-])/g;
const EDITED_MARK = /<this message was edited>$/i;

const LIST_NUMBER =
  /^(?:\d{1,4}(?:\.(?!\d)|\.(?=0\d{9})|\)|:(?!\d)| ?[-–](?= |[a-z]))|\(\d{1,4}\)|#\d{1,4}\b|(?:\d\u20e3)+|🔟|(?:order|stop|delivery|customer|drop) ?(?:no\.? ?|#)?\d{1,4}(?:[.:)]| -|$))[ .:-]*/i;
const BULLET = /^(?:[•·>~*]+|[-–—]+(?!\d{1,5}$)) ?/;
const HORIZONTAL_RULE = /^[-–—_=*.~•]{3,}$/;
/** WhatsApp's strikethrough, around most of a line. */
const STRUCK_THROUGH = /^.{0,6}~[^~]{10,}~$/;
const TEXT_FORMATTING = /\*|```|~$|(?<=^.{0,6})~(?=.*~$)|(?<![^ ])_|_(?![^ :,])/g;
/** Symbols, dingbats and, by their surrogate pairs, the emoji planes. */
const EMOJI = /(?:[\u2190-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff])+/g;
const EMOJI_LABELS: [RegExp, string][] = [
  [/(?:📍|🏠|📌)(?![a-z ]{0,20}:(?!\/))/gi, ' Address: '],
  [/(?:📦|🛍|🛒)(?![a-z ]{0,20}:)/gi, ' Item: '],
  [/📝(?![a-z ]{0,20}:)/gi, ' Note: '],
];

function replaceEmoji(text: string): string {
  // An emoji that starts a whole order is its bullet, not a label.
  const withoutBullet = containsPhone(text)
    ? text.replace(new RegExp(`^${EMOJI.source}`), '')
    : text;
  const labelled = EMOJI_LABELS.reduce(
    (result, [pattern, label]) => result.replace(pattern, label),
    withoutBullet,
  );
  return collapseWhitespace(labelled.replace(EMOJI, ' | ')).replace(/^[| ]+/, '');
}

function readLineMarks(text: string): Token[] {
  if (STRUCK_THROUGH.test(text)) return [{ kind: 'cancelled', text }];
  // A cross may negate "Paid" as well as the whole order.
  return text.includes('❌') ? [{ kind: 'unclearPayment', text: '❌' }] : [];
}

function cleanLine(rawLine: string): string {
  return collapseWhitespace(truncateText(rawLine).replace(COLUMN_GAP, ' | '));
}

/** `nextItemNumber` lets "2 Ama…" count as numbered without a dot, where it follows item 1. */
function removeListNumber(text: string, nextItemNumber: number): string {
  const bareNumber = `${nextItemNumber} `;
  const isNumbered = text.startsWith(bareNumber) && containsPhone(text);
  return isNumbered ? text.slice(bareNumber.length) : text.replace(LIST_NUMBER, '');
}

/** Yields the lines that hold a part of a stop, without timestamps, list markers and formatting. */
export function* readChatLines(lines: readonly string[]): Generator<ChatLine> {
  let sender = '';
  let boundary: LineBoundary = 'paragraph';
  let danglingLabel = '';
  let nextItemNumber = 1;

  for (const [index, rawLine] of lines.entries()) {
    let text = cleanLine(rawLine);
    const header = MESSAGE_HEADER.exec(text);
    if (header) {
      sender = trimPunctuation((header[1] ?? '').replace(EMOJI, '').replace(/^~/, ''));
      text = text.slice(header[0].length).replace(EDITED_MARK, '');
    }
    const isBlank = text === '' || HORIZONTAL_RULE.test(text);
    if (header || isBlank) {
      danglingLabel = '';
      if (boundary === 'none') boundary = 'paragraph';
    }
    if (isBlank) continue;

    const withoutBullet = text.replace(TEXT_FORMATTING, '').trim().replace(BULLET, '');
    // "Delivery 2" heads the second order, whereas "Delivery 30" inside an order is a fee.
    const isFee: boolean =
      boundary === 'none' && isDeliveryFeeLine(text) && !text.endsWith(` ${nextItemNumber}`);
    const withoutNumber = isFee ? text : removeListNumber(withoutBullet, nextItemNumber);
    const content = removeGreeting(replaceEmoji(withoutNumber));
    const isLabelValue = danglingLabel !== '' && !content.includes(':') && !containsPhone(content);
    // "Items:" labels every entry of the list under it, but only in the middle of an order.
    const isListedValue = isLabelValue && boundary === 'none' && withoutNumber !== text;
    if (withoutNumber !== withoutBullet && !isListedValue) {
      boundary = 'listItem';
      nextItemNumber += 1;
    }
    // "Order:" is a title above an order, and a label inside one.
    const isNoise = isNoiseLine(content);
    if (isDanglingLabel(content) && !(isNoise && boundary !== 'none')) {
      danglingLabel = content;
      continue;
    }
    if (isNoise) continue;

    const tokens: Token[] =
      rawLine.trim().length > MAX_LINE_LENGTH
        ? [{ kind: 'text', text }]
        : tokenizeLine(isLabelValue ? `${danglingLabel} ${content}` : content);
    if (!isListedValue) danglingLabel = '';
    if (tokens.length === 0) continue;
    tokens.push(...readLineMarks(text));

    yield { lineNumber: index + 1, text, tokens, sender, boundary, isTotal: isTotalLine(content) };
    boundary = 'none';
  }
}
