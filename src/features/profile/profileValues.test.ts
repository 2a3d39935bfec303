import { buildVendor } from '@test/fixtures';

import {
  EMPTY_PROFILE_VALUES,
  requiresReview,
  toProfileValues,
  toVendorInput,
} from './profileValues';

const vendor = buildVendor();
const values = toProfileValues(vendor);

describe('toVendorInput', () => {
  it('reproduces an unedited vendor', () => {
    expect(vendor).toMatchObject(toVendorInput(values));
  });

  it('normalizes the phone number', () => {
    const input = toVendorInput({ ...values, contactPhone: '024 000 0200' });

    expect(input.contactPhone).toBe('+233240000200');
  });

  it('sends a blank address as null', () => {
    expect(toVendorInput({ ...values, pickupAddressText: ' ' }).pickupAddressText).toBeNull();
  });

  it('keeps longitude 0, which runs through Tema', () => {
    expect(toVendorInput({ ...values, pickup: { lat: 5.64, lng: 0 } }).pickupLng).toBe(0);
  });

  it('rejects incomplete values', () => {
    expect(() => toVendorInput(EMPTY_PROFILE_VALUES)).toThrow('vendorType');
  });
});

describe('requiresReview', () => {
  it.each([{ businessName: 'Osu Grill' }, { cityId: 'city-kumasi' }])('is true for %j', (edit) => {
    expect(requiresReview(vendor, toVendorInput({ ...values, ...edit }))).toBe(true);
  });

  it.each([{ contactName: 'Ama Owusu' }, { businessName: ` ${vendor.businessName} ` }])(
    'is false for %j',
    (edit) => {
      expect(requiresReview(vendor, toVendorInput({ ...values, ...edit }))).toBe(false);
    },
  );

  it('is false for a suspended vendor', () => {
    const input = toVendorInput({ ...values, businessName: 'Osu Grill' });

    expect(requiresReview({ ...vendor, approvalStatus: 'suspended' }, input)).toBe(false);
  });
});
