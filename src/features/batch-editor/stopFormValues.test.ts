import { buildStopFields } from '@test/draftFixtures';

import {
  areFormsEqual,
  convertFormToStop,
  convertStopToForm,
  EMPTY_STOP_FORM,
  fillFormFromRecipient,
} from './stopFormValues';

const VALID_FORM = convertStopToForm(buildStopFields());

describe('convertFormToStop', () => {
  it.each([0, 0.1, 19.99, 50_000])('restores a stop that collects %d', (codAmount) => {
    const stop = buildStopFields({ codAmount, isLocationApproximate: true });

    expect(convertFormToStop(convertStopToForm(stop))).toEqual(stop);
  });

  it('normalizes the phone number', () => {
    const stop = convertFormToStop({ ...VALID_FORM, recipientPhone: '(055) 123-4567' });

    expect(stop.recipientPhone).toBe('+233551234567');
  });

  it('trims text', () => {
    expect(convertFormToStop({ ...VALID_FORM, recipientName: ' Ama ' }).recipientName).toBe('Ama');
  });

  it('throws on an invalid amount instead of saving 0', () => {
    expect(() => convertFormToStop({ ...VALID_FORM, codAmountText: '1.200' })).toThrow(
      'codAmountText',
    );
  });
});

describe('fillFormFromRecipient', () => {
  const recipient = { ...buildStopFields({ codAmount: 75 }), instructions: null };

  it('keeps the amount and the item that were typed', () => {
    const typed = { codAmountText: '12', itemDescription: 'Waakye' };

    expect(fillFormFromRecipient({ ...EMPTY_STOP_FORM, ...typed }, recipient)).toMatchObject(typed);
  });

  it('clears the pin when the recipient has none', () => {
    const values = fillFormFromRecipient(VALID_FORM, { ...recipient, lat: null, lng: null });

    expect(values.location).toBeNull();
  });
});

describe('areFormsEqual', () => {
  it('compares the location by value', () => {
    expect(areFormsEqual(VALID_FORM, convertStopToForm(buildStopFields()))).toBe(true);
  });

  it('detects a moved pin', () => {
    expect(areFormsEqual(VALID_FORM, convertStopToForm(buildStopFields({ lng: 0 })))).toBe(false);
  });
});
