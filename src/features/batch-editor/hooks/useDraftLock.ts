import { useVendor } from '@/hooks/useVendor';
import type { Draft } from '@/store/slices/drafts';

export type DraftLock = 'submitPending' | 'notApproved';

/** Returns the reason why `draft` must not be edited, or null. */
export function useDraftLock(draft: Draft): DraftLock | null {
  const vendor = useVendor();
  if (draft.pendingSubmit) return 'submitPending';
  return vendor?.approvalStatus === 'approved' ? null : 'notApproved';
}
