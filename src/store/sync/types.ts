import type { ApiError, Batch } from '../api';

export type SyncOutcome =
  /** The server has every edit, or the draft is gone. */
  | { status: 'synced' }
  /** `remainderDraftId` is the new draft that holds unresolved rows or an unfinished stop. */
  | { status: 'submitted'; batch: Batch; remainderDraftId: string | null }
  /** Nothing was submitted. The cached tariff now gives `totalCost`. */
  | { status: 'price_changed'; totalCost: number }
  /** Another phone changed the batch. A `DraftNotice` says how. */
  | { status: 'conflict' }
  /** The server refused the draft, and `Draft.rejection` says why. */
  | { status: 'rejected'; error: ApiError }
  /** The request can be tried again. */
  | { status: 'failed'; error: ApiError };

/** Null when a write is settled and the draft's next one, if any, can follow. */
export type WriteOutcome = SyncOutcome | null;
