import type { ImportRowFields } from '@/store/slices/drafts/importRow';

export type ParsedStopRow = ImportRowFields;

export type TokenKind =
  /** Unlabelled words: a name, or a part of an address. */
  | 'text'
  | 'name'
  | 'address'
  | 'item'
  | 'quantity'
  | 'instructions'
  /** Looks like a phone number, valid or not. */
  | 'phone'
  /** A map link or coordinates. */
  | 'location'
  /** Digits in a field of their own, without a currency or a label. */
  | 'number'
  | 'amount'
  /** An amount that is labelled as the total, and so outranks a price. */
  | 'total'
  /** An amount that is labelled as still to collect, and so outranks a total. */
  | 'due'
  /** A delivery fee, which the recipient may or may not owe on top of the amount. */
  | 'fee'
  | 'paid'
  | 'unpaid'
  /** Words such as "deposit" or "+ delivery", after which the amount to collect is unknown. */
  | 'unclearPayment'
  /** The word "cancelled", or text that is struck through. */
  | 'cancelled';

export interface Token {
  kind: TokenKind;
  text: string;
}

/** The lines or cells of one stop, before its tokens are assigned to fields. */
export interface StopRecord {
  lineNumber: number;
  sourceText: string;
  tokens: Token[];
  /** The name or phone number in the header of a copied chat message, or ''. */
  sender: string;
  isTableRow: boolean;
  /** True when a table row has more cells than its header, so that values may have shifted. */
  hasExtraCells: boolean;
}
