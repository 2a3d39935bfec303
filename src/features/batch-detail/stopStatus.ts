import type { BatchStatus, StopStatus } from '@domain/statuses';

import type { Tone } from '@/design-system';

export const STOP_TONES: Record<StopStatus, Tone> = {
  pending: 'neutral',
  in_transit: 'info',
  delivered: 'success',
  failed: 'danger',
};

/** False for a draft or a cancelled batch, whose stops are not awaiting delivery. */
export function areStopsTracked(batchStatus: BatchStatus): boolean {
  return batchStatus !== 'draft' && batchStatus !== 'cancelled';
}
