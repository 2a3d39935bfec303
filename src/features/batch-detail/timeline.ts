import type { BatchStatus } from '@domain/statuses';

import type { Batch } from '@/store/api';

export interface TimelineStep {
  name: BatchStatus | 'accepted';
  timestamp: string | null;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

function getDeliverySteps(batch: Batch): Omit<TimelineStep, 'state'>[] {
  const isAwaitingStart = batch.status === 'assigned' && batch.acceptedAt !== null;
  return [
    { name: 'submitted', timestamp: batch.submittedAt },
    isAwaitingStart
      ? { name: 'accepted', timestamp: batch.acceptedAt }
      : { name: 'assigned', timestamp: batch.assignedAt },
    { name: 'in_progress', timestamp: batch.startedAt },
    { name: 'completed', timestamp: batch.completedAt },
  ];
}

export function buildTimeline(batch: Batch): TimelineStep[] {
  const steps = getDeliverySteps(batch);
  const draftStep = { name: 'draft', timestamp: batch.createdAt } as const;

  if (batch.status === 'cancelled') {
    const reachedSteps = [draftStep, ...steps.filter(({ timestamp }) => timestamp !== null)];
    return [
      ...reachedSteps.map((step) => ({ ...step, state: 'done' as const })),
      { name: 'cancelled', timestamp: batch.cancelledAt, state: 'failed' },
    ];
  }

  const shownSteps = batch.status === 'draft' ? [draftStep, ...steps.slice(0, -1)] : steps;
  const currentStep = shownSteps.filter(({ timestamp }) => timestamp !== null).pop();
  return shownSteps.map((step) => {
    if (step === currentStep && step.name !== 'completed') return { ...step, state: 'current' };
    return { ...step, state: step.timestamp === null ? 'upcoming' : 'done' };
  });
}
