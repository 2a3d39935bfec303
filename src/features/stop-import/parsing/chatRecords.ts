import { applyAreaHeadings } from './areaHeadings';
import { readChatLines, type ChatLine } from './chatLines';
import { AMOUNT_KINDS, filterTokens, hasToken } from './tokens';
import type { StopRecord, Token, TokenKind } from './types';
import { getAddressScore, isAddressDetail } from './vocabulary';

/** Lines that belong to one stop. */
type Group = [ChatLine, ...ChatLine[]];

/** Keeps grouping linear in text that never starts another stop. */
const MAX_GROUP_LINE_COUNT = 30;
const IDENTITY_KINDS: TokenKind[] = ['text', 'name', 'address'];

function getTokens(lines: readonly ChatLine[]): Token[] {
  return lines.flatMap((line) => line.tokens);
}

function hasPhone(line: ChatLine): boolean {
  return hasToken(line.tokens, 'phone');
}

function hasAmount(line: ChatLine): boolean {
  return hasToken(line.tokens, ...AMOUNT_KINDS, 'paid');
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

/** Between two amounts, a name and an address are a stop even when a phone number is missing. */
function countLinesSinceAmount(group: Group, line: ChatLine): number {
  if (!hasAmount(line) || hasToken(line.tokens, ...IDENTITY_KINDS)) return 0;
  const laterLines = group.slice(group.findIndex(hasAmount) + 1);
  const isStop =
    laterLines.length < group.length && countIdentityFields(getTokens(laterLines)) >= 2;
  return isStop ? laterLines.length : 0;
}

function startsNextStop(group: Group, line: ChatLine): boolean {
  const tokens = getTokens(group);
  const isIdentified = countIdentityFields(tokens) >= 2;
  if (group.length >= MAX_GROUP_LINE_COUNT) return true;
  if (hasToken(line.tokens, 'name') && hasToken(tokens, 'name')) return true;
  if (hasPhone(line) && hasToken(tokens, 'phone')) {
    const followsNumber = group
      .slice(-1)
      .some((previous) => hasPhone(previous) && !(isIdentified && isOrderLine(previous)));
    const isSecondNumber = followsNumber && !hasToken(line.tokens, ...IDENTITY_KINDS);
    return !isSecondNumber;
  }
  if (isDetailLine(line)) return countLinesSinceAmount(group, line) > 0;
  const isSecondPerson = line.tokens.some(isPerson) && tokens.some(isPerson);
  if (isIdentified && isSecondPerson) return true;
  if (hasPhone(line)) {
    return isOrderLine(line) && countIdentityFields(tokens) + countIdentityFields(line.tokens) > 2;
  }
  return group.some(isOrderLine) && (isIdentified || isSecondPerson);
}

/**
 * In blocks without empty lines, only a second name or phone number reveals the next stop. That
 * stop has as many lines before this field as `group` has, and they are at the end of `group`.
 */
function countLinesOfNextStop(group: Group, line: ChatLine): number {
  if (isDetailLine(line)) return countLinesSinceAmount(group, line);
  const repeatedKind = hasToken(line.tokens, 'name') ? 'name' : 'phone';
  if (repeatedKind === 'phone' && (!hasPhone(line) || line.tokens.some(isPerson))) return 0;
  const fieldIndex = group.findIndex(({ tokens }) => hasToken(tokens, repeatedKind));
  const lineCount = Math.min(fieldIndex, group.length - fieldIndex - 1);
  const firstLine = lineCount > 0 ? group[group.length - lineCount] : undefined;
  return firstLine?.tokens[0]?.kind === group[0].tokens[0]?.kind ? lineCount : 0;
}

function* splitParagraphs(lines: Iterable<ChatLine>): Generator<Group> {
  let group: Group | null = null;
  for (const line of lines) {
    // A total under one-line orders sums the list, not the last stop.
    if (line.isTotal && (!group || group.some(isOrderLine))) continue;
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

  const tokens = getTokens(group);
  const nextTokens = getTokens(next);
  if (nextLine.boundary === 'listItem' && hasToken(nextTokens, 'text', 'name')) return false;
  if (next.every(isDetailLine)) return true;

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
  for (const next of splitParagraphs(applyAreaHeadings(readChatLines(lines)))) {
    if (group && next.every((line) => line.isTotal)) {
      // A total that stands apart sums the list, unless the last stop has no amount: then it may
      // be that stop's, and the vendor decides.
      const hasPayment = group.some(hasAmount);
      const unclearPayment: Token = { kind: 'unclearPayment', text: next[0].text };
      if (!hasPayment) group.push({ ...next[0], tokens: [unclearPayment] });
    } else if (group && completesGroup(group, next)) {
      group.push(...next);
    } else {
      if (group) yield createRecord(group);
      group = next;
    }
  }
  if (group) yield createRecord(group);
}
