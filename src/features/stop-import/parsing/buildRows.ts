import { getTextLengthError, TEXT_LIMITS } from '@domain/text';

import type { RowErrorCode } from '@/store/slices/drafts/importRow';

import { assignIdentity, scoreTextIndexes } from './assignIdentity';
import { truncateText } from './cleanText';
import { containsPhone, isRoundedPhone, restorePhoneNumber } from './phones';
import { readCod } from './readCod';
import { filterTokens, hasToken, joinTokens } from './tokens';
import type { ParsedStopRow, StopRecord, Token, TokenKind } from './types';

function joinField(tokens: readonly Token[], kind: TokenKind, separator = ', '): string {
  return truncateText(joinTokens(filterTokens(tokens, kind), separator));
}

function getPhoneError(phoneText: string): RowErrorCode | null {
  if (phoneText === '') return 'phone_missing';
  if (isRoundedPhone(phoneText)) return 'phone_rounded';
  return restorePhoneNumber(phoneText) ? null : 'phone_invalid';
}

/** Phones with other fields between them suggest that two orders were run together. */
function hasSeparatedPhones({ tokens, isTableRow }: StopRecord): boolean {
  const kinds = tokens.map((token) => token.kind);
  const span = kinds.slice(kinds.indexOf('phone'), kinds.lastIndexOf('phone') + 1);
  return !isTableRow && span.some((kind) => kind === 'text' || kind === 'name');
}

function getTextErrors(row: ParsedStopRow): (RowErrorCode | null)[] {
  const getError = (
    field: keyof typeof TEXT_LIMITS & keyof ParsedStopRow,
    tooShort: RowErrorCode | null,
    tooLong: RowErrorCode,
  ): RowErrorCode | null => {
    const lengthError = getTextLengthError(row[field], TEXT_LIMITS[field]);
    return lengthError && (lengthError === 'too_short' ? tooShort : tooLong);
  };
  return [
    getError('recipientName', 'name_missing', 'name_too_long'),
    getError('addressText', 'address_missing', 'address_too_long'),
    getError('itemDescription', null, 'item_too_long'),
    getError('instructions', null, 'instructions_too_long'),
  ];
}

function buildRow(record: StopRecord, sender: string, scoresByTextIndex: number[]): ParsedStopRow {
  const senderPhone = containsPhone(sender) ? sender : '';
  const senderName = senderPhone ? '' : sender;
  const tokens = assignIdentity(record.tokens, scoresByTextIndex, senderName !== '');
  const [phone, ...otherPhones] = filterTokens(tokens, 'phone');
  const phoneText = phone?.text ?? senderPhone;
  const { error: codError, ...cod } = readCod(tokens, record.isTableRow);
  const quantity = joinField(tokens, 'quantity');
  const item = joinField(tokens, 'item');
  const locationText = joinField(tokens, 'location');

  const row: ParsedStopRow = {
    lineNumber: record.lineNumber,
    recipientName: joinField(tokens, 'name', ' ') || senderName,
    recipientPhone: restorePhoneNumber(phoneText) ?? phoneText,
    // A shared location is an address too, and the hero can open it.
    addressText:
      joinField(tokens, 'address') || truncateText(locationText, TEXT_LIMITS.addressText.max),
    ...cod,
    itemDescription: quantity && item ? `${quantity} × ${item}` : item,
    instructions: truncateText(
      joinTokens([...filterTokens(tokens, 'instructions'), ...otherPhones], ', '),
    ),
    locationText,
    sourceText: '',
    validationErrors: [],
  };
  const validationErrors = [
    hasToken(tokens, 'cancelled') ? ('order_cancelled' as const) : null,
    record.hasExtraCells ? ('extra_cells' as const) : null,
    hasSeparatedPhones(record) ? ('phone_multiple' as const) : getPhoneError(phoneText),
    codError,
    ...getTextErrors(row),
  ].filter((error) => error !== null);
  return validationErrors.length === 0
    ? row
    : { ...row, validationErrors, sourceText: truncateText(record.sourceText) };
}

/** Returns a function that turns one of `records` into a row, informed by the whole list. */
export function createRowBuilder(
  records: readonly StopRecord[],
): (record: StopRecord) => ParsedStopRow {
  const scoresByTextIndex = scoreTextIndexes(records);
  const recordCountsBySender = new Map<string, number>();
  for (const { sender } of records) {
    recordCountsBySender.set(sender, (recordCountsBySender.get(sender) ?? 0) + 1);
  }
  return (record) => {
    // Someone who sends several orders is passing them on, and is not their recipient.
    const isSenderRecipient = recordCountsBySender.get(record.sender) === 1;
    return buildRow(record, isSenderRecipient ? record.sender : '', scoresByTextIndex);
  };
}
