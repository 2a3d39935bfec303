export const VENDOR_TYPES = ['restaurant', 'grocery', 'pharmacy', 'ecommerce', 'other'] as const;
export type VendorType = (typeof VENDOR_TYPES)[number];

export const APPROVAL_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type ApprovalStatus = (typeof APPROVAL_STATUSES)[number];

export const BATCH_STATUSES = [
  'draft',
  'submitted',
  'assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

export const STOP_STATUSES = ['pending', 'in_transit', 'delivered', 'failed'] as const;
export type StopStatus = (typeof STOP_STATUSES)[number];

export const FAILURE_REASONS = [
  'recipient_absent',
  'wrong_address',
  'refused',
  'unreachable',
  'other',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export const HERO_AVAILABILITIES = ['available', 'busy', 'offline'] as const;
export type HeroAvailability = (typeof HERO_AVAILABILITIES)[number];

/** `assigned → assigned` is a reassignment. */
const NEXT_BATCH_STATUSES: Record<BatchStatus, readonly BatchStatus[]> = {
  draft: ['submitted', 'cancelled'],
  submitted: ['assigned', 'cancelled'],
  assigned: ['assigned', 'in_progress', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
};

const NEXT_STOP_STATUSES: Record<StopStatus, readonly StopStatus[]> = {
  pending: ['in_transit'],
  in_transit: ['delivered', 'failed'],
  delivered: [],
  failed: [],
};

export function canTransitionBatch(from: BatchStatus, to: BatchStatus): boolean {
  return NEXT_BATCH_STATUSES[from].includes(to);
}

export function canTransitionStop(from: StopStatus, to: StopStatus): boolean {
  return NEXT_STOP_STATUSES[from].includes(to);
}
