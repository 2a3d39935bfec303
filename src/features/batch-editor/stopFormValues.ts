import { parseCodAmount } from '@domain/money';
import { normalizePhoneNumber } from '@domain/phone';
import { shallowEqual } from 'react-redux';

import type { Recipient } from '@/store/api';
import type { StopFields, StopFormValues } from '@/store/slices/drafts';
import { formatPhoneNumber } from '@/utils/format';

export const EMPTY_STOP_FORM: StopFormValues = {
  recipientName: '',
  recipientPhone: '',
  addressText: '',
  location: null,
  codAmountText: '',
  itemDescription: '',
  instructions: '',
};

export function convertStopToForm(stop: StopFields): StopFormValues {
  return {
    recipientName: stop.recipientName,
    recipientPhone: formatPhoneNumber(stop.recipientPhone),
    addressText: stop.addressText,
    location: { lat: stop.lat, lng: stop.lng, isApproximate: stop.isLocationApproximate },
    codAmountText: stop.codAmount === 0 ? '' : stop.codAmount.toFixed(2),
    itemDescription: stop.itemDescription,
    instructions: stop.instructions,
  };
}

/** `values` must have passed the form's validation. */
export function convertFormToStop(values: StopFormValues): StopFields {
  const { location, codAmountText } = values;
  const recipientPhone = normalizePhoneNumber(values.recipientPhone);
  const codAmount = codAmountText.trim() ? parseCodAmount(codAmountText) : 0;
  if (!location || recipientPhone === null || codAmount === null) {
    throw new Error('values must have a location, a valid recipientPhone and codAmountText.');
  }
  return {
    recipientName: values.recipientName.trim(),
    recipientPhone,
    addressText: values.addressText.trim(),
    lat: location.lat,
    lng: location.lng,
    isLocationApproximate: location.isApproximate,
    codAmount,
    itemDescription: values.itemDescription.trim(),
    instructions: values.instructions.trim(),
  };
}

/** The amount and the item belong to one order, so a past recipient never fills them. */
export function fillFormFromRecipient(
  values: StopFormValues,
  recipient: Recipient,
): StopFormValues {
  const { lat, lng, isLocationApproximate: isApproximate } = recipient;
  return {
    ...values,
    recipientName: recipient.recipientName,
    recipientPhone: formatPhoneNumber(recipient.recipientPhone),
    addressText: recipient.addressText,
    location: lat === null || lng === null ? null : { lat, lng, isApproximate },
    instructions: recipient.instructions ?? '',
  };
}

export function areFormsEqual(first: StopFormValues, second: StopFormValues): boolean {
  return (
    shallowEqual({ ...first, location: null }, { ...second, location: null }) &&
    shallowEqual(first.location, second.location)
  );
}
