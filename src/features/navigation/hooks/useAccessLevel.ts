import { useState } from 'react';

import { toApiError, useGetVendorQuery } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectVendorId } from '@/store/slices/sessionSlice';

/** `unknown`: signed in, but the profile is neither saved on the phone nor loaded yet. */
export type AccessLevel = 'signed_out' | 'unknown' | 'profile_missing' | 'vendor';

export function useAccessLevel(): AccessLevel {
  const vendorId = useAppSelector(selectVendorId);
  const { currentData: vendor, error } = useGetVendorQuery(undefined, { skip: !vendorId });

  // Remembered, so that a refetch that fails does not close a half-filled Profile Setup.
  const [vendorIdWithoutProfile, setVendorIdWithoutProfile] = useState<string | null>(null);
  if (toApiError(error).code === 'profile_missing' && vendorIdWithoutProfile !== vendorId) {
    setVendorIdWithoutProfile(vendorId);
  }

  if (!vendorId) return 'signed_out';
  if (vendor) return 'vendor';
  return vendorIdWithoutProfile === vendorId ? 'profile_missing' : 'unknown';
}
