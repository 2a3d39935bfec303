import { buildBatch } from '@test/fixtures';

import { getBatchActions, getDisabledReason } from './batchActions';

it.each([
  ['draft', ['edit', 'repeat', 'cancel', 'delete']],
  ['submitted', ['assign', 'repeat', 'cancelAndCopy', 'cancel']],
  ['assigned', ['reassign', 'repeat', 'cancelAndCopy', 'cancel']],
  ['in_progress', ['repeat']],
  ['completed', ['repeat']],
  ['cancelled', ['repeat']],
])('offers exactly the actions of the status %s', (status, expectedActions) => {
  expect(getBatchActions(buildBatch({ status })).menu).toEqual(expectedActions);
});

it('offers a retry once a stop has failed', () => {
  const batch = buildBatch({ status: 'in_progress', failedCount: 1 });

  expect(getBatchActions(batch).menu).toContain('retryFailed');
});

it('lets a vendor who is not approved cancel', () => {
  const conditions = { isOnline: true, isApproved: false, hasStops: true };

  expect(getDisabledReason('cancel', conditions)).toBeNull();
});

it('allows a repeat offline', () => {
  const conditions = { isOnline: false, isApproved: true, hasStops: true };

  expect(getDisabledReason('repeat', conditions)).toBeNull();
});
