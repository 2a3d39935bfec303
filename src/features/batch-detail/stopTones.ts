import type { StopStatus } from '@domain/statuses';

import type { Tone } from '@/design-system';

export const STOP_TONES: Record<StopStatus, Tone> = {
  pending: 'neutral',
  in_transit: 'info',
  delivered: 'success',
  failed: 'danger',
};
