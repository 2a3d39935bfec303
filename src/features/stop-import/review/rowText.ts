import { removePhoneSeparators } from '@domain/phone';
import type { TFunction } from 'i18next';

import type { ImportPin, ImportRow } from '@/store/slices/drafts/importRow';
import { formatAmount, formatPhoneNumber, joinDetails } from '@/utils/format';

import type { ProblemCode, ReviewedRow } from './reviewRows';

type Translate = TFunction<'stopImport'>;

const LOCAL_PHONE_DIGIT_COUNT = 10;

export function formatLine(t: Translate, { listNumber, lineNumber }: ImportRow): string {
  return t(listNumber > 1 ? 'row.listLine' : 'row.line', { listNumber, lineNumber });
}

export function formatRowTitle(t: Translate, row: ImportRow): string {
  return joinDetails([formatLine(t, row), row.recipientName]);
}

export function formatContact(row: Pick<ImportRow, 'recipientPhone' | 'addressText'>): string {
  return joinDetails([formatPhoneNumber(row.recipientPhone), row.addressText]);
}

export function formatCod(t: Translate, row: Pick<ImportRow, 'codStatus' | 'codAmount'>): string {
  if (row.codStatus !== 'stated') return t(`row.${row.codStatus}`);
  return row.codAmount > 0 ? t('row.cod', { amount: formatAmount(row.codAmount) }) : t('row.noCod');
}

export function describePin(t: Translate, { source, place, isApproximate }: ImportPin): string {
  const placeName = place?.name ?? '';
  if (!isApproximate) return t(place ? 'pin.place' : `pin.${source}`, { placeName });
  if (place)
    return t(place.isNeighbourhood ? 'pin.neighbourhood' : 'pin.approximatePlace', { placeName });
  return t(source === 'recipient' ? 'pin.approximateRecipient' : 'pin.approximate');
}

function describeInvalidPhone(t: Translate, phoneText: string): string {
  const digits = removePhoneSeparators(phoneText).replace(/^(?:\+|00)?2330?/, '0');
  const surplus = /^0\d+$/.test(digits) ? digits.length - LOCAL_PHONE_DIGIT_COUNT : 0;
  if (surplus === 0) return t('problem.phone_invalid');
  return t(surplus < 0 ? 'problem.phoneShort' : 'problem.phoneLong', { count: Math.abs(surplus) });
}

export function describeProblem(
  t: Translate,
  { row, repeatSource }: ReviewedRow,
  problem: ProblemCode,
): string {
  if (problem === 'phone_invalid') return describeInvalidPhone(t, row.recipientPhone);
  if (problem !== 'repeat') return t(`problem.${problem}`, { amountText: row.unclearAmountText });
  if (repeatSource?.kind === 'stop')
    return t('problem.repeatInBatch', { stopNumber: repeatSource.stopNumber });
  const { listNumber, lineNumber } = repeatSource?.row ?? row;
  return t(listNumber === row.listNumber ? 'problem.repeat' : 'problem.repeatInList', {
    listNumber,
    lineNumber,
  });
}
