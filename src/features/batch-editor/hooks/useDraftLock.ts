import { useIsApproved } from '@/hooks/useIsApproved';
import type { Draft } from '@/store/slices/drafts';

export type DraftLock = 'submitPending' | 'notApproved';

/** Returns the reason why `draft` must not be edited, or null. */
export function useDraftLock(draft: Draft): DraftLock | null {
  const isApproved = useIsApproved();
  if (draft.pendingSubmit) return 'submitPending';
  return isApproved ? null : 'notApproved';
}
