import type { BatchStatus } from '@domain/statuses';

import type { Batch } from '@/store/api';

export type BatchAction =
  'assign' | 'reassign' | 'edit' | 'delete' | 'cancel' | 'cancelAndCopy' | 'repeat' | 'retryFailed';

export type DisabledReason = 'offline' | 'notApproved' | 'stopsMissing';

export interface ActionConditions {
  isOnline: boolean;
  isApproved: boolean;
  hasStops: boolean;
}

/** `bar` is shown at the bottom of the screen, with the main action last. */
export interface BatchActions {
  bar: BatchAction[];
  menu: BatchAction[];
}

const ACTIONS_BY_STATUS: Record<BatchStatus, BatchActions> = {
  draft: { bar: ['delete', 'edit'], menu: ['edit', 'repeat', 'cancel', 'delete'] },
  submitted: { bar: ['cancel', 'assign'], menu: ['assign', 'repeat', 'cancelAndCopy', 'cancel'] },
  assigned: {
    bar: ['cancel', 'reassign'],
    menu: ['reassign', 'repeat', 'cancelAndCopy', 'cancel'],
  },
  in_progress: { bar: [], menu: ['retryFailed', 'repeat'] },
  completed: { bar: ['repeat', 'retryFailed'], menu: ['retryFailed', 'repeat'] },
  cancelled: { bar: ['repeat'], menu: ['repeat'] },
};

const REQUIREMENTS: Record<BatchAction, readonly (keyof ActionConditions)[]> = {
  assign: ['isOnline', 'isApproved'],
  reassign: ['isOnline', 'isApproved'],
  edit: ['isOnline', 'isApproved'],
  delete: ['isOnline'],
  cancel: ['isOnline'],
  cancelAndCopy: ['isOnline', 'isApproved', 'hasStops'],
  repeat: ['isApproved', 'hasStops'],
  retryFailed: ['isApproved', 'hasStops'],
};

const DISABLED_REASONS: Record<keyof ActionConditions, DisabledReason> = {
  isOnline: 'offline',
  isApproved: 'notApproved',
  hasStops: 'stopsMissing',
};

export function getBatchActions({ status, stopCount, failedCount }: Batch): BatchActions {
  function isApplicable(action: BatchAction): boolean {
    if (action === 'retryFailed') return failedCount > 0;
    return action !== 'repeat' || stopCount > 0;
  }
  const { bar, menu } = ACTIONS_BY_STATUS[status];
  return { bar: bar.filter(isApplicable), menu: menu.filter(isApplicable) };
}

export function getDisabledReason(
  action: BatchAction,
  conditions: ActionConditions,
): DisabledReason | null {
  const unmetCondition = REQUIREMENTS[action].find((condition) => !conditions[condition]);
  return unmetCondition ? DISABLED_REASONS[unmetCondition] : null;
}
