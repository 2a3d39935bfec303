import { useVendor } from './useVendor';

/** Only an approved vendor may create, edit, submit or assign a batch. */
export function useIsApproved(): boolean {
  return useVendor()?.approvalStatus === 'approved';
}
