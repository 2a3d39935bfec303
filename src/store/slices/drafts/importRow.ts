import type { Point } from '@domain/geo';

/** 'missing' and 'paid' both collect nothing, but the vendor must be able to tell them apart. */
export type CodStatus = 'stated' | 'paid' | 'missing';

export type RowErrorCode =
  | 'order_cancelled'
  | 'extra_cells'
  | 'phone_missing'
  | 'phone_invalid'
  | 'phone_rounded'
  | 'phone_multiple'
  | 'name_missing'
  | 'name_too_long'
  | 'address_missing'
  | 'address_too_long'
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'amount_in_address'
  | 'amount_missing'
  | 'item_too_long'
  | 'instructions_too_long';

/** What a list says about one stop. Absent text is ''. */
export interface ImportRowFields {
  /** The first line of the row in its list, from 1. */
  lineNumber: number;
  recipientName: string;
  /** Normalized when valid, otherwise as written. */
  recipientPhone: string;
  addressText: string;
  codAmount: number;
  codStatus: CodStatus;
  /** The amount as written when it has an error, otherwise ''. */
  unclearAmountText: string;
  itemDescription: string;
  instructions: string;
  /** Map links and coordinates. */
  locationText: string;
  /** The row as written when it has `validationErrors`, otherwise ''. */
  sourceText: string;
  validationErrors: RowErrorCode[];
}

export interface ImportPin extends Point {
  source: 'link' | 'coordinates' | 'recipient' | 'place' | 'vendor';
  place: { name: string; isNeighbourhood: boolean } | null;
  isApproximate: boolean;
}

export type MissingPinReason =
  'place_not_found' | 'place_ambiguous' | 'link_without_coordinates' | 'digital_address';

/** A pasted row under review. */
export interface ImportRow extends ImportRowFields {
  id: string;
  /** Counts the lists under review from 1, since each has its own line numbers. */
  listNumber: number;
  pin: ImportPin | MissingPinReason;
  /** Set when the vendor keeps a row that repeats another row or stop. */
  isRepeatAccepted: boolean;
}
