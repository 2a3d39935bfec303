import { parseCodAmount } from '@domain/money';

import { trimPunctuation } from './cleanText';
import type { LabelKind } from './labels';
import { extractPhones } from './phones';
import { extractLocations, tokenizeText } from './tokenizeText';
import { filterTokens, hasToken } from './tokens';
import type { Token, TokenKind } from './types';

const EMPTY_VALUE = /^(?:[-–—]*|n\/?a|nil|none|null|(?:gh[₵¢sc]|[₵¢]) ?-)$/i;
const YES = /^(?:y|yes|true|done|✓|✔|✅)$/i;
const NO = /^(?:n|no|not yet|false)$/i;

function keepLocations(text: string, kind: TokenKind): Token[] {
  return extractLocations(text)
    .map((token) => (token.kind === 'text' ? { kind, text: trimPunctuation(token.text) } : token))
    .filter((token) => token.text !== '');
}

function tokenizePhoneValue(text: string): Token[] {
  const phones = filterTokens(extractPhones([{ kind: 'text', text }]), 'phone');
  const isSingleNumber = phones.length <= 1 && /^[\d +().-]+$/.test(text);
  return phones.length === 0 || isSingleNumber ? [{ kind: 'phone', text }] : phones;
}

function tokenizeAmountValue(text: string, kind: TokenKind): Token[] {
  if (parseCodAmount(text) !== null) return [{ kind, text }];
  if (/^free$/i.test(text)) return [{ kind: 'paid', text }];
  if (kind === 'due' && NO.test(text)) return [{ kind: 'paid', text }];
  if (kind === 'due' && YES.test(text)) return [{ kind: 'unpaid', text }];
  const tokens = tokenizeText(text);
  // Words that were not understood may change the amount, as in "120 + delivery".
  if (!/^[^-(]/.test(text) || hasToken(tokens, 'text', 'item', 'phone') || tokens.length === 0) {
    return [{ kind, text }];
  }
  return tokens.map((token) =>
    hasToken([token], 'number', 'amount') ? { ...token, kind } : token,
  );
}

function tokenizePaidValue(text: string): Token[] {
  if (YES.test(text)) return [{ kind: 'paid', text }];
  const amount = parseCodAmount(text);
  if (NO.test(text) || amount === 0) return [{ kind: 'unpaid', text }];
  return amount === null ? tokenizePaymentStatus(text) : [{ kind: 'unclearPayment', text }];
}

function tokenizePaymentStatus(text: string): Token[] {
  if (/^cash$/i.test(text)) return [{ kind: 'unpaid', text }];
  // "MoMo" does not say whether the money has arrived.
  if (/^(?:momo|mobile money|card|bank(?: transfer)?)$/i.test(text)) {
    return [{ kind: 'unclearPayment', text }];
  }
  return filterTokens(
    tokenizeText(text),
    'number',
    'amount',
    'due',
    'paid',
    'unpaid',
    'unclearPayment',
  );
}

/** A note that only says "paid" marks the row paid. One that says more needs the vendor. */
function tokenizeNote(text: string): Token[] {
  const tokens = tokenizeText(text);
  if (tokens.length === 1 && hasToken(tokens, 'paid')) return tokens;
  const note = keepLocations(text, 'instructions');
  return hasToken(tokens, 'paid', 'unclearPayment', 'due')
    ? [...note, { kind: 'unclearPayment', text }]
    : note;
}

/** Reads `text` as the whole value of a column or a label of the given kind. */
export function tokenizeValue(labelKind: LabelKind, label: string, text: string): Token[] {
  if (EMPTY_VALUE.test(text)) return [];
  switch (labelKind) {
    case 'name':
    case 'quantity':
      return [{ kind: labelKind, text }];
    case 'phone':
      return tokenizePhoneValue(text);
    case 'address':
    case 'location':
      return keepLocations(text, 'address');
    case 'houseNumber':
      return [{ kind: 'address', text: /^\S*\d/.test(text) ? `${label} ${text}` : text }];
    case 'latitude':
    case 'longitude':
      return [{ kind: 'location', text: text.replace(',', '.') }];
    case 'amount':
    case 'total':
    case 'due':
      return tokenizeAmountValue(text, labelKind);
    case 'paid':
      return tokenizePaidValue(text);
    case 'paymentStatus':
      return tokenizePaymentStatus(text);
    case 'fee':
      return [{ kind: 'fee', text: `${label}: ${text}` }];
    case 'item':
      return keepLocations(text, labelKind);
    case 'instructions':
      return tokenizeNote(text);
    case 'ignored':
      return [];
  }
}
