import type { ApprovalStatus } from '../../server/src/domain/statuses.ts';
import type { VendorInput } from '../../server/src/modules/vendors/schemas.ts';

export const SAMPLE_PASSWORD = 'soma-sample';

export interface SampleVendor {
  email: string;
  cityName: string;
  approvalStatus: ApprovalStatus;
  note?: string;
  profile: Omit<VendorInput, 'cityId'>;
}

export const SAMPLE_VENDORS: readonly SampleVendor[] = [
  {
    email: 'approved@example.com',
    cityName: 'Accra',
    approvalStatus: 'approved',
    profile: {
      businessName: 'Akosua’s Kitchen',
      vendorType: 'restaurant',
      contactName: 'Akosua Mensah',
      contactPhone: '+233240000101',
      pickupLat: 5.5602,
      pickupLng: -0.1823,
      pickupAddressText: 'Oxford Street, Osu',
    },
  },
  {
    email: 'pending@example.com',
    cityName: 'Accra',
    approvalStatus: 'pending',
    profile: {
      businessName: 'Madina Fresh Basket',
      vendorType: 'grocery',
      contactName: 'Ibrahim Salifu',
      contactPhone: '+233240000102',
      pickupLat: 5.6766,
      pickupLng: -0.1665,
      pickupAddressText: 'Madina Market',
    },
  },
  {
    email: 'rejected@example.com',
    cityName: 'Kumasi',
    approvalStatus: 'rejected',
    note: 'We could not reach you on this number. Please check it and save your profile again.',
    profile: {
      businessName: 'Adum Care Pharmacy',
      vendorType: 'pharmacy',
      contactName: 'Yaw Boateng',
      contactPhone: '+233240000103',
      pickupLat: 6.6913,
      pickupLng: -1.6236,
      pickupAddressText: 'Prempeh II Street, Adum',
    },
  },
  {
    email: 'suspended@example.com',
    cityName: 'Accra',
    approvalStatus: 'suspended',
    note: 'Last month’s delivery fees are unpaid. Please contact us to settle them.',
    profile: {
      businessName: 'Efua Styles',
      vendorType: 'ecommerce',
      contactName: 'Efua Quansah',
      contactPhone: '+233240000104',
      pickupLat: 5.6365,
      pickupLng: -0.1616,
      pickupAddressText: 'Lagos Avenue, East Legon',
    },
  },
];
