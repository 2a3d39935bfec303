import {
  hasLocalOnlyWork,
  hasUnsyncedContent,
  isBlankDraft,
  type Draft,
  type StopForms,
} from '@/store/slices/drafts';

import { getCurrentRejection } from './draftProblems';

export type SyncState = 'saved' | 'saving' | 'local' | 'rejected' | 'storageError';

interface SyncConditions {
  stopForms: StopForms;
  /** False offline, and when a save has gone unanswered for long. */
  canSync: boolean;
  hasStorageError: boolean;
}

/** Returns null for a blank draft, which has nothing to save. */
export function getSyncState(
  draft: Draft,
  { stopForms, canSync, hasStorageError }: SyncConditions,
): SyncState | null {
  if (isBlankDraft(draft, stopForms)) return null;
  const isUnsynced = hasUnsyncedContent(draft);
  if (!isUnsynced && !hasLocalOnlyWork(draft, stopForms)) {
    return getCurrentRejection(draft) ? 'rejected' : 'saved';
  }
  if (hasStorageError) return 'storageError';
  if (getCurrentRejection(draft)) return 'rejected';
  return isUnsynced && canSync ? 'saving' : 'local';
}
