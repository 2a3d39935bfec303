import { parseCodAmount } from '@domain/money';
import { normalizePhoneNumber } from '@domain/phone';
import { getTextLengthError, TEXT_LIMITS } from '@domain/text';

import type { ImportPin, ImportRow, RowErrorCode } from '@/store/slices/drafts/importRow';
import type { StopFields } from '@/store/slices/drafts/types';
import { formatPhoneNumber } from '@/utils/format';

import { trimPunctuation } from '../parsing/cleanText';
import { resolvePin, type PinSources } from './resolvePin';
import { getPin } from './reviewRows';

export interface RowFormValues {
  recipientName: string;
  recipientPhone: string;
  addressText: string;
  codAmountText: string;
  itemDescription: string;
  instructions: string;
}

export function getRowFormValues(row: ImportRow): RowFormValues {
  return {
    recipientName: row.recipientName,
    recipientPhone: formatPhoneNumber(row.recipientPhone),
    addressText: row.addressText,
    codAmountText: row.codStatus === 'stated' ? row.codAmount.toFixed(2) : '',
    itemDescription: row.itemDescription,
    instructions: row.instructions,
  };
}

function removeError(row: ImportRow, code: RowErrorCode): ImportRow {
  const validationErrors = row.validationErrors.filter((error) => error !== code);
  return {
    ...row,
    validationErrors,
    sourceText: validationErrors.length > 0 ? row.sourceText : '',
  };
}

/** A pin that the vendor placed stays. Any other follows the phone number and the address. */
function refreshPin(row: ImportRow, sources: PinSources): ImportRow {
  return getPin(row)?.source === 'vendor' ? row : { ...row, pin: resolvePin(row, sources) };
}

/** Clears the row's errors, so the result is saved only once `values` pass the form's rules. */
export function applyRowForm(
  row: ImportRow,
  values: RowFormValues,
  sources: PinSources,
): ImportRow {
  const codAmount = parseCodAmount(values.codAmountText);
  const statusWithoutAmount = row.codStatus === 'paid' ? 'paid' : 'missing';
  const editedRow: ImportRow = {
    ...row,
    recipientName: values.recipientName.trim(),
    recipientPhone: normalizePhoneNumber(values.recipientPhone) ?? row.recipientPhone,
    addressText: values.addressText.trim(),
    codAmount: codAmount ?? 0,
    codStatus: codAmount === null ? statusWithoutAmount : 'stated',
    unclearAmountText: '',
    itemDescription: values.itemDescription.trim(),
    instructions: values.instructions.trim(),
    sourceText: '',
    validationErrors: [],
  };
  return refreshPin(editedRow, sources);
}

/** Settles 'amount_in_address' as an amount. A number that is not a valid amount stays unsettled. */
export function moveNumberToAmount(row: ImportRow, sources: PinSources): ImportRow {
  const numberText = row.unclearAmountText;
  const codAmount = parseCodAmount(numberText);
  const index = row.addressText.lastIndexOf(numberText);
  if (codAmount === null || index < 0) return row;
  const addressText = trimPunctuation(
    trimPunctuation(row.addressText.slice(0, index)) +
      row.addressText.slice(index + numberText.length),
  );
  const editedRow: ImportRow = {
    ...row,
    addressText,
    codAmount,
    codStatus: 'stated',
    unclearAmountText: '',
  };
  if (addressText === '') editedRow.validationErrors = [...row.validationErrors, 'address_missing'];
  return refreshPin(removeError(editedRow, 'amount_in_address'), sources);
}

/** Settles 'amount_in_address' as a part of the address. */
export function keepNumberInAddress(row: ImportRow): ImportRow {
  return removeError({ ...row, unclearAmountText: '' }, 'amount_in_address');
}

/** A link that gave no pin is passed on, since the hero's phone can open it. */
function getInstructions(row: ImportRow, pin: ImportPin): string {
  const isUnusedLink =
    /^https?:/i.test(row.locationText) &&
    pin.source !== 'link' &&
    !row.addressText.includes(row.locationText);
  const withLink = `${row.instructions} ${row.locationText}`.trim();
  return isUnusedLink && !getTextLengthError(withLink, TEXT_LIMITS.instructions)
    ? withLink
    : row.instructions;
}

export function convertToStop(row: ImportRow, pin: ImportPin): StopFields {
  return {
    recipientName: row.recipientName,
    recipientPhone: row.recipientPhone,
    addressText: row.addressText,
    lat: pin.lat,
    lng: pin.lng,
    isLocationApproximate: pin.isApproximate,
    codAmount: row.codAmount,
    itemDescription: row.itemDescription,
    instructions: getInstructions(row, pin),
  };
}
