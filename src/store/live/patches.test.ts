import { buildBatch, buildStop, buildStopDetail } from '@test/fixtures';
import { buildAssignedBatch, buildBatchEvent, buildStopEvent } from '@test/trackingFixtures';

import { patchBatch, patchStopDetail, patchStopList } from './patches';

function buildRiderEvents(version, stopFields) {
  const batch = buildAssignedBatch({ version, status: 'in_progress' });
  return [buildStopEvent(buildStop(stopFields), batch), buildBatchEvent(batch)];
}

const START_EVENTS = buildRiderEvents(3, { status: 'in_transit' });
const FAILURE_EVENTS = buildRiderEvents(4, { status: 'failed', failureReason: 'refused' });

describe('patchBatch', () => {
  it('takes the fields of a newer event', () => {
    const batch = buildBatch();

    patchBatch(batch, buildBatchEvent(buildAssignedBatch()));

    expect(batch).toEqual(buildAssignedBatch());
  });

  it('ignores an older event', () => {
    const batch = buildAssignedBatch();

    patchBatch(batch, buildBatchEvent(buildBatch()));

    expect(batch.status).toBe('assigned');
  });

  it('leaves a draft at the version of its note and pickup', () => {
    const draft = buildBatch({ status: 'draft' });

    patchBatch(draft, buildBatchEvent({ ...draft, version: 2 }, true));

    expect(draft.version).toBe(1);
  });
});

describe('patchStopList', () => {
  const buildStopList = (batchVersion) => ({ items: [buildStop()], batchVersion });

  it('applies consecutive changes', () => {
    const stopList = buildStopList(2);

    patchStopList(stopList, [...START_EVENTS, ...FAILURE_EVENTS]);

    expect(stopList).toMatchObject({ batchVersion: 4, items: [{ failureReason: 'refused' }] });
  });

  it('takes the version of a write that changed no stop', () => {
    const stopList = buildStopList(1);

    patchStopList(stopList, [buildBatchEvent(buildAssignedBatch())]);

    expect(stopList.batchVersion).toBe(2);
  });

  it('keeps its version at a gap', () => {
    const stopList = buildStopList(2);

    patchStopList(stopList, FAILURE_EVENTS);

    expect(stopList.batchVersion).toBe(2);
  });

  it('keeps its version after a write that requires a refetch', () => {
    const stopList = buildStopList(1);

    patchStopList(stopList, [buildBatchEvent(buildAssignedBatch(), true)]);

    expect(stopList.batchVersion).toBe(1);
  });

  it('ignores changes that it already has', () => {
    const stopList = { items: [buildStop({ status: 'failed' })], batchVersion: 4 };

    patchStopList(stopList, START_EVENTS);

    expect(stopList.items[0].status).toBe('failed');
  });
});

describe('patchStopDetail', () => {
  it('adds each change to the history once', () => {
    const stop = buildStopDetail(buildStop(), buildAssignedBatch());

    patchStopDetail(stop, START_EVENTS);
    patchStopDetail(stop, [...START_EVENTS, ...FAILURE_EVENTS]);

    const statuses = stop.statusHistory.map(({ status }) => status);
    expect(statuses).toEqual(['pending', 'in_transit', 'failed']);
  });

  it('takes only the batch’s version and status from another stop’s change', () => {
    const stop = buildStopDetail(buildStop({ sequence: 2 }), buildAssignedBatch());

    patchStopDetail(stop, START_EVENTS);

    expect(stop).toMatchObject({ status: 'pending', batchVersion: 3, batchStatus: 'in_progress' });
  });
});
