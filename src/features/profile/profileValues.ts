import type { Point } from '@domain/geo';
import { normalizePhoneNumber } from '@domain/phone';
import type { VendorType } from '@domain/statuses';

import type { Vendor, VendorInput } from '@/store/api';
import { formatInternationalPhoneNumber } from '@/utils/format';

export interface ProfileValues {
  businessName: string;
  vendorType: VendorType | null;
  contactName: string;
  contactPhone: string;
  cityId: string | null;
  pickup: Point | null;
  pickupAddressText: string;
}

export const EMPTY_PROFILE_VALUES: ProfileValues = {
  businessName: '',
  vendorType: null,
  contactName: '',
  contactPhone: '',
  cityId: null,
  pickup: null,
  pickupAddressText: '',
};

export function toProfileValues(vendor: Vendor): ProfileValues {
  return {
    businessName: vendor.businessName,
    vendorType: vendor.vendorType,
    contactName: vendor.contactName,
    contactPhone: formatInternationalPhoneNumber(vendor.contactPhone),
    cityId: vendor.cityId,
    pickup: { lat: vendor.pickupLat, lng: vendor.pickupLng },
    pickupAddressText: vendor.pickupAddressText ?? '',
  };
}

/** Throws unless `values` has passed the form's validation. */
export function toVendorInput(values: ProfileValues): VendorInput {
  const { vendorType, cityId, pickup } = values;
  const contactPhone = normalizePhoneNumber(values.contactPhone);
  if (!vendorType || !cityId || !pickup || !contactPhone) {
    throw new Error('values needs vendorType, cityId, pickup and a valid contactPhone.');
  }
  return {
    businessName: values.businessName.trim(),
    vendorType,
    contactName: values.contactName.trim(),
    contactPhone,
    cityId,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    pickupAddressText: values.pickupAddressText.trim() || null,
  };
}

/** True when `input` has a name or city that needs approval. No edit lifts a suspension. */
export function requiresReview(vendor: Vendor, input: VendorInput): boolean {
  const hasIdentityChanged =
    input.businessName !== vendor.businessName || input.cityId !== vendor.cityId;
  return vendor.approvalStatus !== 'suspended' && hasIdentityChanged;
}
