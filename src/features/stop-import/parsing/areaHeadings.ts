import type { ChatLine } from './chatLines';
import { filterTokens, hasToken } from './tokens';
import { containsAreaName, getAddressScore, isAddressDetail } from './vocabulary';

/** A whole city is a title, and locates no order. */
const CITY_NAME = /^(?:accra|kumasi)$/i;

function isRecipientLine({ tokens }: ChatLine): boolean {
  const hasName = filterTokens(tokens, 'text').some(({ text }) => getAddressScore(text) <= 0);
  return hasName && hasToken(tokens, 'phone');
}

/** Returns the text of a line that holds nothing but one name or one area, otherwise null. */
function getLoneText({ tokens: [token, ...otherTokens] }: ChatLine): string | null {
  const isLone = token?.kind === 'text' && otherTokens.length === 0;
  return isLone && !isAddressDetail(token.text) ? token.text : null;
}

function addArea(line: ChatLine, area: string): ChatLine {
  const hasOwnArea = line.tokens.some(({ text }) => containsAreaName(text));
  if (hasOwnArea || !isRecipientLine(line)) return line;
  return { ...line, tokens: [...line.tokens, { kind: 'address', text: area }] };
}

function* pairWithNext<Item>(items: Iterable<Item>): Generator<[Item, Item | undefined]> {
  let previous: Item | undefined;
  for (const item of items) {
    if (previous) yield [previous, item];
    previous = item;
  }
  if (previous) yield [previous, undefined];
}

/** In a list grouped under headings such as "MADINA", moves each heading into its orders. */
export function* applyAreaHeadings(lines: Iterable<ChatLine>): Generator<ChatLine> {
  let area: string | null = null;
  let isBelowHeading = false;

  for (const [line, nextLine] of pairWithNext(lines)) {
    const text = getLoneText(line);
    const isAboveOrder =
      nextLine !== undefined && nextLine.boundary !== 'paragraph' && isRecipientLine(nextLine);
    const mayBeHeading =
      text !== null && isAboveOrder && (line.boundary !== 'none' || area !== null);
    if (mayBeHeading && containsAreaName(text)) {
      area = CITY_NAME.test(text) ? null : text;
      isBelowHeading = true;
      continue;
    }
    if (text || line.boundary === 'paragraph') area = null;
    // An unknown heading must not become the address of the order above it.
    const boundary = mayBeHeading || isBelowHeading ? 'listItem' : line.boundary;
    yield { ...(area ? addArea(line, area) : line), boundary };
    isBelowHeading = false;
  }
}
