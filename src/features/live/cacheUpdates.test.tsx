import {
  apiMock,
  countGetRequests,
  holdResponse,
  mockBatch,
  respondWithProblem,
} from '@test/apiMock';
import { buildBatch, buildStop, buildVendor } from '@test/fixtures';
import { emitEvents } from '@test/liveEvents';
import { renderApp } from '@test/renderApp';
import { buildDashboard } from '@test/reportFixtures';
import { advanceTime, flushRequests } from '@test/timers';
import { buildAssignedBatch, buildBatchEvent, buildStopEvent } from '@test/trackingFixtures';
import { act, screen } from '@testing-library/react-native';

import { INVALIDATION_INTERVAL_MS } from '@/store/live/throttledInvalidator';
import { draftActions, selectDraft } from '@/store/slices/drafts';
import { openServerDraft } from '@/store/sync';
import { SYNC_DEBOUNCE_MS } from '@/store/sync/backgroundSync';

const BATCH_URL = '/batches/batch-1';
const STOPS_URL = `${BATCH_URL}/stops`;
const STARTED_STOP = buildStop({ status: 'in_transit' });
const FAILED_STOP = buildStop({ status: 'failed', failureReason: 'wrong_address' });
const STARTED_BATCH = buildAssignedBatch({ status: 'in_progress', version: 3, stopCount: 2 });
const BATCH_WITH_FAILURE = { ...STARTED_BATCH, version: 4, failedCount: 1 };
const START_EVENTS = [buildStopEvent(STARTED_STOP, STARTED_BATCH), buildBatchEvent(STARTED_BATCH)];
const FAILURE_EVENTS = [
  buildStopEvent(FAILED_STOP, BATCH_WITH_FAILURE),
  buildBatchEvent(BATCH_WITH_FAILURE),
];

function renderAssignedBatch() {
  mockBatch(buildAssignedBatch(), [buildStop()]);
  return renderApp({ url: BATCH_URL });
}

async function openSocket(services) {
  act(() => services.sockets[0].emitOpen());
  await flushRequests();
}

describe('Batch Detail', () => {
  it('takes a stop’s change without a request', async () => {
    const { services } = await renderAssignedBatch();

    await emitEvents(services, ...START_EVENTS);

    expect(screen.getByTestId('batch-stop')).toHaveTextContent(/In transit/);
    expect([BATCH_URL, STOPS_URL].map(countGetRequests)).toEqual([1, 1]);
  });

  it('applies events to responses that were in flight', async () => {
    const releaseBatch = holdResponse(BATCH_URL, buildAssignedBatch());
    const releaseStops = holdResponse(STOPS_URL, { items: [buildStop()], batchVersion: 2 });
    const { services } = await renderApp({ url: BATCH_URL });

    await emitEvents(services, ...START_EVENTS);
    await releaseBatch();
    await releaseStops();

    expect(screen.getByTestId('batch-status')).toHaveTextContent(/In progress/);
    expect(screen.getByTestId('batch-stop')).toHaveTextContent(/In transit/);
    expect(countGetRequests(STOPS_URL)).toBe(1);
  });

  it('refetches the stops at a version gap', async () => {
    const { services } = await renderAssignedBatch();
    mockBatch(BATCH_WITH_FAILURE, [FAILED_STOP]);

    await emitEvents(services, ...FAILURE_EVENTS);

    expect(screen.getByTestId('batch-stop')).toHaveTextContent(/Failed/);
  });

  it('does not repeat a failing refetch of the stops', async () => {
    const { services } = await renderAssignedBatch();
    apiMock.onGet(STOPS_URL).reply(respondWithProblem(500, 'internal_error'));

    await emitEvents(services, ...FAILURE_EVENTS);
    await flushRequests();

    expect(countGetRequests(STOPS_URL)).toBe(2);
  });

  it('shows a change made between the first fetch and the first open', async () => {
    const { services } = await renderAssignedBatch();
    mockBatch(STARTED_BATCH, [STARTED_STOP]);

    await openSocket(services);

    expect(screen.getByTestId('batch-stop')).toHaveTextContent(/In transit/);
  });

  it('keeps the stops on an open when the batch has not changed', async () => {
    const { services } = await renderAssignedBatch();

    await openSocket(services);

    expect([BATCH_URL, STOPS_URL].map(countGetRequests)).toEqual([2, 1]);
  });
});

describe('lists and metrics', () => {
  function mockLists(batch) {
    apiMock.onGet('/batches').reply(200, { items: [batch], nextCursor: null });
    apiMock.onGet('/dashboard').reply(200, buildDashboard({ recentBatches: [batch] }));
  }

  it.each(['/', '/batches'])('keep an event over an older response at %s', async (url) => {
    mockLists(buildAssignedBatch());
    const { services } = await renderApp({ url });

    await emitEvents(services, ...START_EVENTS);
    await advanceTime(INVALIDATION_INTERVAL_MS);

    expect(screen.getByTestId('batch-card')).toHaveTextContent(/In progress/);
  });

  it('are refetched once for a burst of events', async () => {
    const { services } = await renderApp({ url: '/' });

    await emitEvents(services, ...START_EVENTS, ...FAILURE_EVENTS);
    await advanceTime(2 * INVALIDATION_INTERVAL_MS);

    expect(countGetRequests('/dashboard')).toBe(2);
  });

  it('are refetched at most once per interval', async () => {
    const { services } = await renderApp({ url: '/' });
    await emitEvents(services, ...START_EVENTS);
    await advanceTime(1000);

    await emitEvents(services, ...FAILURE_EVENTS);
    await advanceTime(1000);
    const earlyRequestCount = countGetRequests('/dashboard');
    await advanceTime(INVALIDATION_INTERVAL_MS);

    expect([earlyRequestCount, countGetRequests('/dashboard')]).toEqual([2, 3]);
  });

  it('drop a deleted draft', async () => {
    mockLists(buildBatch({ status: 'draft', submittedAt: null }));
    const { services } = await renderApp({ url: '/batches' });
    holdResponse('/batches', {});

    await emitEvents(services, { type: 'batch.deleted', batchId: 'batch-1' });

    expect(screen.queryByTestId('batch-card')).toBeNull();
  });
});

describe('recipients', () => {
  it('are refetched after a wrong address', async () => {
    const { services } = await renderApp({ url: '/profile' });

    await emitEvents(services, ...FAILURE_EVENTS);
    await advanceTime(1000);

    expect(countGetRequests('/recipients')).toBe(2);
  });

  it('are refetched after a failure whose event was missed', async () => {
    const { services } = await renderAssignedBatch();
    mockBatch(BATCH_WITH_FAILURE, [FAILED_STOP]);

    await openSocket(services);
    await advanceTime(1000);

    expect(countGetRequests('/recipients')).toBe(2);
  });
});

describe('a local draft', () => {
  const SERVER_DRAFT = buildBatch({ status: 'draft', submittedAt: null });
  const EDITED_DRAFT = { ...SERVER_DRAFT, version: 2, note: 'Ring twice' };

  async function renderWithDraft() {
    mockBatch(SERVER_DRAFT, [buildStop()]);
    const app = await renderApp({ url: '/batches' });
    // Every local draft is refreshed once after launch.
    await advanceTime(SYNC_DEBOUNCE_MS);
    const draftId = await act(() => app.store.dispatch(openServerDraft(SERVER_DRAFT)));
    return { ...app, draftId, getDraft: () => selectDraft(app.store.getState(), draftId) };
  }

  it('takes over another phone’s edit', async () => {
    const { services, getDraft } = await renderWithDraft();
    mockBatch(EDITED_DRAFT, [buildStop()]);

    await emitEvents(services, buildBatchEvent(EDITED_DRAFT, true));

    expect(getDraft().note).toBe('Ring twice');
  });

  it('is removed when another phone deletes it', async () => {
    const { services, getDraft } = await renderWithDraft();
    apiMock.onGet(BATCH_URL).reply(respondWithProblem(404, 'not_found'));

    await emitEvents(services, { type: 'batch.deleted', batchId: SERVER_DRAFT.id });

    expect(getDraft()).toBeUndefined();
  });

  it('causes no refetch with its own save, whose event precedes the response', async () => {
    const { services, store, draftId, getDraft } = await renderWithDraft();
    apiMock.resetHistory();
    apiMock.onPut(BATCH_URL).reply(() => {
      services.sockets[0].emitMessage(buildBatchEvent(EDITED_DRAFT, true));
      return [200, EDITED_DRAFT];
    });

    act(() => void store.dispatch(draftActions.setNote({ draftId, note: 'Ring twice' })));
    await advanceTime(2 * INVALIDATION_INTERVAL_MS);

    expect(getDraft().serverVersion).toBe(2);
    expect(apiMock.history.get).toEqual([]);
  });
});

it('shows an approval before the vendor is refetched', async () => {
  const vendor = buildVendor({ approvalStatus: 'pending' });
  const { services } = await renderApp({ url: '/profile', vendor });
  holdResponse('/vendor', vendor);

  await emitEvents(services, {
    type: 'vendor.updated',
    approvalStatus: 'approved',
    rejectionNote: null,
    cityId: vendor.cityId,
  });

  expect(screen.getByText('Approved')).toBeOnTheScreen();
});
