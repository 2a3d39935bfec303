import { parseCodAmount } from '@domain/money';

import { trimPunctuation } from './cleanText';
import type { LabelKind } from './labels';
import { extractPhones } from './phones';
import { extractLocations, tokenizeText } from './tokenizeText';
import { filterTokens, hasToken } from './tokens';
import type { Token, TokenKind } from './types';

const EMPTY_VALUE = /^(?:[-–—]*|n\/?a|nil|none|null|(?:gh[₵¢sc]|[₵¢]) ?-)$/i;
/** Shopify exports it under the heading "Name". */
const ORDER_NUMBER = /^#\d+$/;
const FOREIGN_CURRENCY = /[$£€]|\b(?:usd|gbp|eur|ngn|cfa|dollars?)\b/i;
const YES = /^(?:y|yes|true|done|✓|✔|✅)$/i;
const NO = /^(?:n|no|not yet|pending|false)$/i;

function tokenizeAroundLocations(text: string, kind: TokenKind): Token[] {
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
  const amount = parseCodAmount(text);
  if (amount === null) return tokenizePaymentValue(text);
  return [{ kind: amount === 0 ? 'unpaid' : 'unclearPayment', text }];
}

function tokenizePaymentValue(text: string): Token[] {
  if (YES.test(text)) return [{ kind: 'paid', text }];
  if (NO.test(text) || /^(?:cash|on delivery)$/i.test(text)) return [{ kind: 'unpaid', text }];
  const tokens = tokenizeStatus(text);
  // A method such as "MTN MoMo" or "Card" does not say whether the money has arrived.
  return tokens.length > 0 ? tokens : [{ kind: 'unclearPayment', text }];
}

function tokenizeStatus(text: string): Token[] {
  return filterTokens(
    tokenizeText(text),
    'number',
    'amount',
    'due',
    'paid',
    'unpaid',
    'unclearPayment',
    'cancelled',
  );
}

/** A note that only says "paid" marks the row paid. One that says more needs the vendor. */
function tokenizeNote(text: string): Token[] {
  const tokens = tokenizeText(text);
  if (tokens.length === 1 && hasToken(tokens, 'paid')) return tokens;
  const note = [
    ...tokenizeAroundLocations(text, 'instructions'),
    ...filterTokens(tokens, 'cancelled'),
  ];
  return hasToken(tokens, 'paid', 'unclearPayment', 'due')
    ? [...note, { kind: 'unclearPayment', text }]
    : note;
}

/** Reads `text` as the whole value of a column or a label of the given kind. */
export function tokenizeValue(labelKind: LabelKind, label: string, text: string): Token[] {
  if (EMPTY_VALUE.test(text)) return [];
  switch (labelKind) {
    case 'name':
      return ORDER_NUMBER.test(text) ? [] : [{ kind: labelKind, text }];
    case 'quantity':
      return [{ kind: labelKind, text }];
    case 'phone':
      return tokenizePhoneValue(text);
    case 'address':
    case 'location':
      return tokenizeAroundLocations(text, 'address');
    case 'houseNumber':
      return [{ kind: 'address', text: /^\S*\d/.test(text) ? `${label} ${text}` : text }];
    case 'latitude':
    case 'longitude':
      return [{ kind: 'location', text: text.replace(',', '.') }];
    case 'amount':
    case 'total':
    case 'due':
      if (FOREIGN_CURRENCY.test(label)) return [{ kind: labelKind, text: `${label} ${text}` }];
      return tokenizeAmountValue(text, labelKind);
    case 'paid':
      return tokenizePaidValue(text);
    case 'paymentStatus':
      // A plain "Status" may be the order's, such as "Done" or "Packed".
      return /pay|financial/i.test(label) ? tokenizePaymentValue(text) : tokenizeStatus(text);
    case 'fee':
      return [{ kind: 'fee', text: `${label}: ${text}` }];
    case 'item':
      return tokenizeAroundLocations(text, labelKind);
    case 'instructions':
      return tokenizeNote(text);
    case 'otherParty':
    case 'ignored':
      return [];
  }
}
