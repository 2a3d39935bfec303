import { parseCodAmount, sumAmounts } from '@domain/money';

import type { CodStatus, RowErrorCode } from '@/store/slices/drafts/importRow';

import { findMarkedAmount } from './amounts';
import { truncateText } from './cleanText';
import { mentionsPayment } from './paymentPhrases';
import { AMOUNT_KINDS, filterTokens, hasToken, joinTokens } from './tokens';
import type { Token, TokenKind } from './types';
import { expectsAddressNumber, startsWithStreet } from './vocabulary';

export interface CodReading {
  codAmount: number;
  codStatus: CodStatus;
  unclearAmountText: string;
  error: RowErrorCode | null;
}

const TRAILING_NUMBER = /(?:^|[ ,]-?|(?<=[a-z]{3})[-:/])(\d+(?:[.,]\d+)*)\.?$/i;
const BRACKETED_NUMBER = /[([](\d+(?:\.\d\d)?)[)\]]/;
/** "Jollof 50" may state a price, whereas "size 42" and "before 12" do not. */
const POSSIBLE_PRICE =
  /(?<=[a-z])(?<!\b(?:size|x|no|by|at|before|after|till|until|around)) ([1-9]\d{1,3}(?:\.\d\d)?)$/i;
const FREE_TEXT_KINDS: TokenKind[] = ['address', 'item', 'instructions'];

function createReading(codStatus: CodStatus, codAmount = 0): CodReading {
  return { codAmount, codStatus, unclearAmountText: '', error: null };
}

function createError(error: RowErrorCode, unclearAmountText: string): CodReading {
  return { codAmount: 0, codStatus: 'missing', unclearAmountText, error };
}

function createAmbiguityError(tokens: readonly Token[]): CodReading {
  const evidence = filterTokens(tokens, ...AMOUNT_KINDS, 'fee', 'paid', 'unpaid', 'unclearPayment');
  return createError('amount_ambiguous', truncateText(joinTokens(evidence, ' / ')));
}

/** Returns the number that ends `addressPart`, unless a word such as "House" claims it. */
function findUnclaimedNumber(addressPart: string): string | null {
  const match = TRAILING_NUMBER.exec(addressPart);
  const number = match?.[1];
  if (!number) return null;
  const isClaimed = expectsAddressNumber(addressPart.slice(0, match.index)) && /^\d+$/.test(number);
  return isClaimed ? null : number;
}

function findPossiblePrice({ kind, text }: Token): string | undefined {
  const match =
    BRACKETED_NUMBER.exec(text) ?? (kind === 'address' ? null : POSSIBLE_PRICE.exec(text));
  return match?.[1];
}

/** With no amount in a field of its own, looks for one inside the other fields. */
function readMissingAmount(tokens: readonly Token[], isTableRow: boolean): CodReading {
  // In a chat, a delivery fee that is the only figure may be what the hero collects.
  const hasChatFee = !isTableRow && hasToken(tokens, 'fee');
  if (hasChatFee || hasToken(tokens, 'unclearPayment')) return createAmbiguityError(tokens);
  if (hasToken(tokens, 'unpaid')) return createError('amount_missing', '');
  if (hasToken(tokens, 'paid')) return createReading('paid');

  const freeTexts = filterTokens(tokens, ...FREE_TEXT_KINDS);
  const possibleAmount =
    findMarkedAmount(joinTokens(freeTexts, ' | ')) ??
    (isTableRow ? undefined : freeTexts.map(findPossiblePrice).find(Boolean));
  if (possibleAmount) return createError('amount_ambiguous', possibleAmount);

  const addressParts = filterTokens(tokens, 'address');
  const number = addressParts.map(({ text }) => findUnclaimedNumber(text)).find(Boolean);
  return number ? createError('amount_in_address', number) : createReading('missing');
}

/** In "Ama, 024…, 25, Ring Road" the 25 may be the house. */
function mayBeHouseNumber(tokens: readonly Token[], number: Token): boolean {
  const next = tokens[tokens.indexOf(number) + 1];
  return number.kind === 'number' && next?.kind === 'address' && startsWithStreet(next.text);
}

/** The amount may begin with the address's last number: "Osu 120 GHS 2 packs", "Osu 1 200gh". */
function mayStartInAddress(tokens: readonly Token[], amount: Token): boolean {
  const previous = tokens[tokens.indexOf(amount) - 1];
  const mayContinueNumber = amount.kind === 'amount' && /^\D+ \d|^\d{3}(?!\d)/.test(amount.text);
  return (
    mayContinueNumber && previous?.kind === 'address' && findUnclaimedNumber(previous.text) !== null
  );
}

/** In a chat, "Total" may sum the whole list, so it must be the sum of the row's other figures. */
function isOwnTotal(tokens: readonly Token[], total: number): boolean {
  const prices = filterTokens(tokens, 'number', 'amount', 'fee').map(
    ({ text }) => parseCodAmount(text.slice(text.indexOf(':') + 1)) ?? 0,
  );
  return !hasToken(tokens, 'number', 'amount') || sumAmounts(prices) === total;
}

/** True when the layout of a chat leaves doubt about `amount`, which a table's columns would not. */
function isAmbiguousInChat(tokens: readonly Token[], token: Token, amount: number): boolean {
  if (token.kind === 'total') return !isOwnTotal(tokens, amount);
  if (token.kind === 'due' || hasToken(tokens, 'paid')) return false;
  return (
    hasToken(tokens, 'fee') || mayBeHouseNumber(tokens, token) || mayStartInAddress(tokens, token)
  );
}

function selectAmountTokens(tokens: readonly Token[]): Token[] {
  if (hasToken(tokens, 'due')) return filterTokens(tokens, 'due');
  if (hasToken(tokens, 'total')) return filterTokens(tokens, 'total');
  return filterTokens(tokens, 'number', 'amount');
}

function readAmount(tokens: readonly Token[], isTableRow: boolean): CodReading {
  const [token, ...competingTokens] = selectAmountTokens(tokens);
  if (!token) return readMissingAmount(tokens, isTableRow);
  if (competingTokens.length > 0) return createAmbiguityError(tokens);

  const amount = parseCodAmount(token.text);
  if (amount === null) return createError('amount_invalid', token.text);
  if (!isTableRow && isAmbiguousInChat(tokens, token, amount)) return createAmbiguityError(tokens);

  const isPaid = hasToken(tokens, 'paid');
  if (token.kind === 'due') {
    if (isPaid && amount === 0) return createReading('paid');
    // "Paid 100, balance 40" agrees. "COD 40, paid" does not.
    const isContradicted = isPaid && !hasToken(tokens, 'number', 'amount', 'total');
    return isContradicted ? createAmbiguityError(tokens) : createReading('stated', amount);
  }
  if (hasToken(tokens, 'unclearPayment') || (isPaid && hasToken(tokens, 'unpaid'))) {
    return createAmbiguityError(tokens);
  }
  return isPaid ? createReading('paid') : createReading('stated', amount);
}

/** Returns a remark such as "will pay later", which is no known payment phrase. */
function findPaymentRemark(tokens: readonly Token[]): Token | undefined {
  const isCollectionExplicit = hasToken(tokens, 'due', 'unpaid');
  if (isCollectionExplicit || !hasToken(tokens, ...AMOUNT_KINDS, 'paid')) return undefined;
  return filterTokens(tokens, ...FREE_TEXT_KINDS).find(({ text }) => mentionsPayment(text));
}

export function readCod(tokens: readonly Token[], isTableRow: boolean): CodReading {
  const remark = findPaymentRemark(tokens);
  if (remark) return createAmbiguityError([...tokens, { ...remark, kind: 'unclearPayment' }]);
  return readAmount(tokens, isTableRow);
}
