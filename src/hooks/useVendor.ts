import { api, type Vendor } from '@/store/api';

/** The signed-in vendor. The root navigator keeps it fresh, and it is undefined only before setup. */
export function useVendor(): Vendor | undefined {
  return api.endpoints.getVendor.useQueryState(undefined, {
    selectFromResult: ({ currentData }) => ({ vendor: currentData }),
  }).vendor;
}
