import { buildBatch, TIMESTAMP } from '@test/fixtures';
import { buildAssignedBatch } from '@test/trackingFixtures';

import { buildTimeline } from './timeline';

it.each([
  [
    'a draft',
    buildBatch({ status: 'draft', submittedAt: null }),
    'draft:current submitted:upcoming assigned:upcoming in_progress:upcoming',
  ],
  [
    'a submitted batch',
    buildBatch(),
    'submitted:current assigned:upcoming in_progress:upcoming completed:upcoming',
  ],
  [
    'an accepted batch',
    buildAssignedBatch({ acceptedAt: TIMESTAMP }),
    'submitted:done accepted:current in_progress:upcoming completed:upcoming',
  ],
  [
    'a completed batch',
    buildAssignedBatch({ status: 'completed', startedAt: TIMESTAMP, completedAt: TIMESTAMP }),
    'submitted:done assigned:done in_progress:done completed:done',
  ],
  [
    'a cancelled batch',
    buildBatch({ status: 'cancelled', cancelledAt: TIMESTAMP }),
    'draft:done submitted:done cancelled:failed',
  ],
])('lists the steps of %s', (_description, batch, expectedSteps) => {
  const steps = buildTimeline(batch).map(({ name, state }) => `${name}:${state}`);

  expect(steps.join(' ')).toBe(expectedSteps);
});
