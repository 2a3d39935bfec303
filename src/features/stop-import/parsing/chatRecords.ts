import { readChatLines, type ChatLine } from './chatLines';
import { filterTokens, hasToken } from './tokens';
import type { StopRecord, Token, TokenKind } from './types';
import { getAddressScore, isAddressDetail } from './vocabulary';

/** Lines that belong to one stop. */
type Group = [ChatLine, ...ChatLine[]];

/** Keeps grouping linear in text that never starts another stop. */
const MAX_GROUP_LINE_COUNT = 30;
const IDENTITY_KINDS: TokenKind[] = ['text', 'name', 'address'];
const AMOUNT_KINDS: TokenKind[] = ['number', 'amount', 'total', 'due'];

function getTokens(lines: readonly ChatLine[]): Token[] {
  return lines.flatMap((line) => line.tokens);
}

function hasPhone(line: ChatLine): boolean {
  return hasToken(line.tokens, 'phone');
}

function isPerson(token: Token): boolean {
  return token.kind === 'name' || (token.kind === 'text' && getAddressScore(token.text) < 0);
}

/** Counts the name and the address, however many parts the address has. */
function countIdentityFields(tokens: readonly Token[]): number {
  const fields = filterTokens(tokens, ...IDENTITY_KINDS);
  const addressPartCount = fields.filter(
    ({ kind, text }) => kind === 'address' || (kind === 'text' && getAddressScore(text) > 0),
  ).length;
  return fields.length - addressPartCount + Math.min(addressPartCount, 1);
}

/** True for a line that reads like a whole order, or one that lacks a field. */
function isOrderLine({ tokens }: ChatLine): boolean {
  const fieldCount =
    countIdentityFields(tokens) +
    Number(hasToken(tokens, 'phone')) +
    Number(hasToken(tokens, ...AMOUNT_KINDS, 'paid'));
  return hasToken(tokens, 'text', 'name') && fieldCount >= 2;
}

/** True for a line that cannot begin a stop: a link, an amount, an item, "near the mall". */
function isDetailLine(line: ChatLine): boolean {
  const [first] = filterTokens(line.tokens, 'text', 'name');
  return !hasPhone(line) && (!first || (first.kind === 'text' && isAddressDetail(first.text)));
}

function startsNextStop(group: Group, line: ChatLine): boolean {
  const tokens = getTokens(group);
  const isIdentified = countIdentityFields(tokens) >= 2;
  if (group.length >= MAX_GROUP_LINE_COUNT) return true;
  if (hasToken(line.tokens, 'name') && hasToken(tokens, 'name')) return true;
  if (hasPhone(line) && hasToken(tokens, 'phone')) {
    const isSecondNumber = !isOrderLine(line) && group.slice(-1).some(hasPhone) && !isIdentified;
    return !isSecondNumber;
  }
  if (isDetailLine(line)) return false;
  if (isIdentified && line.tokens.some(isPerson) && tokens.some(isPerson)) return true;
  if (hasPhone(line))
    return isOrderLine(line) && countIdentityFields(tokens) + countIdentityFields(line.tokens) > 2;
  return (
    group.some(isOrderLine) &&
    (isIdentified || (line.tokens.some(isPerson) && tokens.some(isPerson)))
  );
}

/**
 * In blocks without empty lines, only a second phone number reveals the next stop. That stop then
 * has as many lines before its number as `group` has, and they are at the end of `group`.
 */
function countLinesOfNextStop(group: Group, line: ChatLine): number {
  const phoneIndex = group.findIndex(hasPhone);
  if (phoneIndex <= 0 || !hasPhone(line) || line.tokens.some(isPerson)) return 0;
  const lineCount = Math.min(phoneIndex, group.length - phoneIndex - 1);
  const firstLine = lineCount > 0 ? group[group.length - lineCount] : undefined;
  return firstLine?.tokens[0]?.kind === group[0].tokens[0]?.kind ? lineCount : 0;
}

function* splitParagraphs(lines: Iterable<ChatLine>): Generator<Group> {
  let group: Group | null = null;
  for (const line of lines) {
    // A total that stands apart, or under one-line orders, sums the list and not the last stop.
    const isListTotal =
      line.isTotal && (line.boundary !== 'none' || !group || group.some(isOrderLine));
    if (isListTotal) continue;
    if (!group) {
      group = [line];
    } else if (line.boundary !== 'none') {
      yield group;
      group = [line];
    } else if (startsNextStop(group, line)) {
      const [first = line, ...others]: ChatLine[] = [
        ...group.splice(group.length - countLinesOfNextStop(group, line)),
        line,
      ];
      yield group;
      group = [first, ...others];
    } else {
      group.push(line);
    }
  }
  if (group) yield group;
}

/** True when `next` is another paragraph or message of the order in `group`. */
function completesGroup(group: Group, next: Group): boolean {
  const [nextLine] = next;
  if (nextLine.boundary === 'none' || nextLine.sender !== group[0].sender) return false;
  if (group.length + next.length > MAX_GROUP_LINE_COUNT) return false;
  if (next.every(isDetailLine)) return true;

  const tokens = getTokens(group);
  const nextTokens = getTokens(next);
  if (nextLine.boundary === 'listItem' && hasToken(nextTokens, 'text', 'name')) return false;
  const isRepeated = (...kinds: TokenKind[]): boolean =>
    hasToken(tokens, ...kinds) && hasToken(nextTokens, ...kinds);
  if (isRepeated('phone') || isRepeated(...AMOUNT_KINDS)) return false;
  if (tokens.some(isPerson) && nextTokens.some(isPerson)) return false;
  return countIdentityFields([...tokens, ...nextTokens]) <= 2;
}

function createRecord(group: Group): StopRecord {
  return {
    lineNumber: group[0].lineNumber,
    sourceText: group.map((line) => line.text).join('\n'),
    tokens: getTokens(group),
    sender: group[0].sender,
    isTableRow: false,
    hasExtraCells: false,
  };
}

export function* readChatRecords(lines: readonly string[]): Generator<StopRecord> {
  let group: Group | null = null;
  for (const next of splitParagraphs(readChatLines(lines))) {
    if (group && completesGroup(group, next)) {
      group.push(...next);
    } else {
      if (group) yield createRecord(group);
      group = next;
    }
  }
  if (group) yield createRecord(group);
}
