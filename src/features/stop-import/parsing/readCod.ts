import { parseCodAmount } from '@domain/money';

import type { CodStatus, RowErrorCode } from '@/store/slices/drafts/importRow';

import { findMarkedAmount } from './payments';
import { filterTokens, hasToken, joinTokens } from './tokens';
import type { Token } from './types';
import { expectsAddressNumber, startsWithStreet } from './vocabulary';

export interface CodReading {
  codAmount: number;
  codStatus: CodStatus;
  unclearAmountText: string;
  error: RowErrorCode | null;
}

const TRAILING_NUMBER = /(?:^|[ ,]|(?<=[a-z]{3})-)(\d+(?:[.,]\d+)*)\.?$/i;

function createReading(codStatus: CodStatus, codAmount = 0): CodReading {
  return { codAmount, codStatus, unclearAmountText: '', error: null };
}

function createError(error: RowErrorCode, unclearAmountText: string): CodReading {
  return { codAmount: 0, codStatus: 'missing', unclearAmountText, error };
}

/** Returns the number that ends `addressPart`, unless a word such as "House" claims it. */
function findUnclaimedNumber(addressPart: string): string | null {
  const match = TRAILING_NUMBER.exec(addressPart);
  const number = match?.[1];
  if (!number) return null;
  const isClaimed = expectsAddressNumber(addressPart.slice(0, match.index)) && /^\d+$/.test(number);
  return isClaimed ? null : number;
}

/** With no amount in a field of its own, looks for one inside the other fields. */
function readMissingAmount(tokens: readonly Token[], isTableRow: boolean): CodReading {
  if (hasToken(tokens, 'partPaid', 'unpaid')) return createError('amount_missing', '');
  if (hasToken(tokens, 'paid')) return createReading('paid');

  const freeText = joinTokens(filterTokens(tokens, 'address', 'item', 'instructions'), ' | ');
  const markedAmount = findMarkedAmount(freeText);
  if (markedAmount) return createError('amount_ambiguous', markedAmount);

  const addressParts = isTableRow ? [] : filterTokens(tokens, 'address');
  const number = addressParts.map(({ text }) => findUnclaimedNumber(text)).find(Boolean);
  return number ? createError('amount_in_address', number) : createReading('missing');
}

/** In "Ama, 024…, 25, Ring Road" the 25 may be the house. */
function mayBeHouseNumber(tokens: readonly Token[], number: Token): boolean {
  const next = tokens[tokens.indexOf(number) + 1];
  return number.kind === 'number' && next?.kind === 'address' && startsWithStreet(next.text);
}

export function readCod(tokens: readonly Token[], isTableRow: boolean): CodReading {
  const amounts = filterTokens(tokens, 'number', 'amount', 'total', 'due');
  const candidates =
    [filterTokens(amounts, 'due'), filterTokens(amounts, 'total')].find(
      (group) => group.length > 0,
    ) ?? amounts;
  const [candidate] = candidates;
  if (!candidate) return readMissingAmount(tokens, isTableRow);

  const amount = parseCodAmount(candidate.text);
  if (candidates.length === 1 && amount === null)
    return createError('amount_invalid', candidate.text);

  const isPaid = hasToken(tokens, 'paid');
  const isDue = candidate.kind === 'due';
  const isAmbiguous =
    candidates.length > 1 ||
    (!isTableRow && mayBeHouseNumber(tokens, candidate)) ||
    (isPaid && hasToken(tokens, 'unpaid')) ||
    (isPaid && isDue && amounts.length === 1 && amount !== 0) ||
    (!isDue && hasToken(tokens, 'partPaid')) ||
    (!isPaid && !isTableRow && candidate.kind === 'amount' && hasToken(tokens, 'fee'));
  if (isAmbiguous || amount === null) {
    const evidence = filterTokens(
      tokens,
      'number',
      'amount',
      'total',
      'due',
      'fee',
      'paid',
      'unpaid',
      'partPaid',
    );
    return createError('amount_ambiguous', joinTokens(evidence, ' / '));
  }
  return isPaid && (!isDue || amount === 0)
    ? createReading('paid')
    : createReading('stated', amount);
}
