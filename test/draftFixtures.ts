import type { StopFields, StopFormValues } from '@/store/slices/drafts';

export const OSU_PICKUP = { lat: 5.5602, lng: -0.1823, addressText: 'Osu' };

export const OUTSIDE_ZONES = { lat: 9.4, lng: -0.85 };

export function buildStopFields(overrides: Partial<StopFields> = {}): StopFields {
  return {
    recipientName: 'Ama Owusu',
    recipientPhone: '+233240000301',
    addressText: 'Cantonments',
    lat: 5.578,
    lng: -0.173,
    codAmount: 120,
    itemDescription: '',
    instructions: '',
    isLocationApproximate: false,
    ...overrides,
  };
}

export function buildStopFieldsList(stopCount: number): StopFields[] {
  return Array.from({ length: stopCount }, (_, index) =>
    buildStopFields({ recipientName: `Recipient ${index + 1}` }),
  );
}

export const HALF_TYPED_STOP: StopFormValues = {
  recipientName: 'Kwa',
  recipientPhone: '055 00',
  addressText: '',
  location: null,
  codAmountText: '',
  itemDescription: '',
  instructions: '',
};
