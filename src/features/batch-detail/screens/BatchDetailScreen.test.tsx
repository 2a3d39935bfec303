import {
  apiMock,
  countGetRequests,
  mockBatch,
  respondWithProblem,
  withholdResponse,
} from '@test/apiMock';
import { buildStopFields, OSU_PICKUP } from '@test/draftFixtures';
import { buildBatch, buildStop, buildVendor, TIMESTAMP } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { buildAssignedBatch } from '@test/trackingFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { draftActions, selectListedDrafts } from '@/store/slices/drafts';

const url = '/batches/batch-1';
const CANCEL_URL = `${url}/cancel`;
const DRAFT = buildBatch({ status: 'draft', submittedAt: null });
const CANCELLED_BATCH = buildBatch({ status: 'cancelled', version: 2, cancelledAt: TIMESTAMP });
const COMPLETED_BATCH = buildAssignedBatch({
  status: 'completed',
  note: 'Keep upright',
  stopCount: 2,
  deliveredCount: 1,
  failedCount: 1,
  startedAt: TIMESTAMP,
  completedAt: TIMESTAMP,
});
const FINISHED_STOPS = [
  buildStop({ status: 'delivered', codCollected: 80 }),
  buildStop({
    sequence: 2,
    recipientName: 'Efua Mensah',
    status: 'failed',
    failureReason: 'wrong_address',
  }),
];

function renderBatch(batch, stops = [buildStop()], options = {}) {
  mockBatch(batch, stops);
  return renderApp({ url, ...options });
}

function getNewDraft(store) {
  return selectListedDrafts(store.getState())[0];
}

// A new draft starts to sync in the background.
beforeEach(() => {
  apiMock.onPost('/batches').reply(withholdResponse);
});

describe('the summary', () => {
  it('shows what a delivered stop collected, and its shortfall', async () => {
    await renderBatch(COMPLETED_BATCH, FINISHED_STOPS);

    expect(screen.getAllByTestId('batch-stop')[0]).toHaveTextContent(
      /Collected GH₵80.00GH₵20.00 short/,
    );
  });

  it('shows a failed stop with its reason', async () => {
    await renderBatch(COMPLETED_BATCH, FINISHED_STOPS);

    expect(screen.getAllByTestId('batch-stop')[1]).toHaveTextContent(/Wrong addressFailed/);
  });

  it('counts how long the hero has not accepted', async () => {
    const assignedAt = new Date(Date.now() - 11.5 * 60_000).toISOString();
    await renderBatch(buildAssignedBatch({ assignedAt }));

    await advanceTime(60_000);

    expect(screen.getByText('Not accepted yet · waiting 12 minutes')).toBeOnTheScreen();
  });

  it('says that the hero has accepted', async () => {
    await renderBatch(buildAssignedBatch({ acceptedAt: TIMESTAMP }));

    expect(screen.getByTestId('hero-card')).toHaveTextContent(/Accepted · /);
  });

  it('calls the hero through the dialer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderBatch(buildAssignedBatch());

    await pressButton('Call Kofi Asante');

    expect(openUrl).toHaveBeenCalledWith('tel:+233240000102');
  });

  it('mounts only the visible rows of 3,000 stops', async () => {
    const stops = Array.from({ length: 3000 }, (_, index) => buildStop({ sequence: index + 1 }));
    apiMock.onGet(url).reply(200, buildBatch({ stopCount: stops.length }));
    apiMock.onGet(`${url}/stops`).reply(200, { items: stops, batchVersion: 1 });

    await renderApp({ url });

    expect(screen.getAllByTestId('batch-stop').length).toBeLessThan(50);
  });

  it('filters a long list by status', async () => {
    const pendingStops = Array.from({ length: 10 }, (_, index) =>
      buildStop({ sequence: index + 3 }),
    );
    await renderBatch(COMPLETED_BATCH, [...FINISHED_STOPS, ...pendingStops]);

    const [failedChip] = screen.getAllByRole('button', { name: 'Failed' });
    fireEvent.press(failedChip);

    expect(screen.getByTestId('batch-stop')).toHaveTextContent(/Efua Mensah/);
  });
});

describe('loading', () => {
  it('shows a skeleton', async () => {
    apiMock.onGet(/^\/batches\//).reply(withholdResponse);

    await renderApp({ url });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the batch and its stops on a retry', async () => {
    apiMock.onGet(url).reply(respondWithProblem(500, 'internal_error'));
    apiMock.onGet(`${url}/stops`).reply(respondWithProblem(500, 'internal_error'));
    await renderApp({ url });
    mockBatch(buildBatch(), [buildStop()]);

    await pressButton('Try again');

    expect(screen.getByText('Kofi Boateng')).toBeOnTheScreen();
  });

  it('does not show a saved batch that has been deleted', async () => {
    (await renderBatch(DRAFT)).unmount();
    apiMock.onGet(url).reply(respondWithProblem(404, 'not_found'));

    await renderApp({ url });

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  });

  it('opens a saved batch offline, with Reassign and Cancel disabled', async () => {
    (await renderBatch(buildAssignedBatch())).unmount();

    await renderApp({ url, isOnline: false });

    expect(screen.getByText('Kofi Boateng')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reassign' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Cancel batch' })).toBeDisabled();
  });
});

describe('cancelling', () => {
  async function cancelBatch() {
    await pressButton('Cancel batch');
    await pressButton('Yes, cancel it');
  }

  it('shows the cancelled batch', async () => {
    await renderBatch(buildBatch());
    apiMock.onPost(CANCEL_URL).reply(200, CANCELLED_BATCH);

    await cancelBatch();

    expect(screen.getByTestId('batch-status')).toHaveTextContent(/Cancelled/);
  });

  it('does not download the stops again', async () => {
    await renderBatch(buildBatch());
    apiMock.onPost(CANCEL_URL).reply(200, CANCELLED_BATCH);

    await cancelBatch();

    expect(countGetRequests(`${url}/stops`)).toBe(1);
  });

  it('reloads a batch that the rider has started', async () => {
    await renderBatch(buildAssignedBatch());
    apiMock.onPost(CANCEL_URL).reply(respondWithProblem(409, 'batch_changed'));
    mockBatch(buildAssignedBatch({ status: 'in_progress', version: 3 }), [buildStop()]);

    await cancelBatch();

    expect(screen.getByText('Batch changed by rider, reloaded')).toBeOnTheScreen();
    expect(screen.getByTestId('batch-status')).toHaveTextContent(/In progress/);
  });

  it('opens a copy after "Cancel and edit a copy"', async () => {
    const { store, getPathname } = await renderBatch(buildBatch());
    apiMock.onPost(CANCEL_URL).reply(200, CANCELLED_BATCH);

    await pressButton('More options');
    await pressButton(/Cancel and edit a copy/);
    await pressButton('Cancel and edit');

    expect(getPathname()).toBe(`/drafts/${getNewDraft(store).id}`);
  });

  it('makes no copy when the cancel fails', async () => {
    const { store } = await renderBatch(buildBatch());
    apiMock.onPost(CANCEL_URL).reply(respondWithProblem(503, 'database_unavailable'));

    await pressButton('More options');
    await pressButton(/Cancel and edit a copy/);
    await pressButton('Cancel and edit');

    expect(screen.getByText(/Soma is unavailable/)).toBeOnTheScreen();
    expect(getNewDraft(store)).toBeUndefined();
  });
});

describe('copying', () => {
  it.each([
    ['Keep COD amounts', 100],
    ['Clear COD amounts', 0],
  ])('repeats every stop and the note after "%s"', async (label, codAmount) => {
    const { store } = await renderBatch(COMPLETED_BATCH, FINISHED_STOPS);

    await pressButton('Repeat batch');
    await pressButton(label);

    expect(getNewDraft(store)).toMatchObject({
      note: 'Keep upright',
      stops: [{ codAmount }, { codAmount }],
    });
  });

  it('names a wrong address before it is copied', async () => {
    await renderBatch(COMPLETED_BATCH, FINISHED_STOPS);

    await pressButton('Repeat batch');

    expect(await screen.findByText(/wrong address for Efua Mensah/)).toBeOnTheScreen();
  });

  it('retries only the failed stops, with a wrong pin marked as approximate', async () => {
    const { store } = await renderBatch(COMPLETED_BATCH, FINISHED_STOPS);

    await pressButton('Retry failed stops');
    await pressButton('Create draft');

    expect(getNewDraft(store).stops).toMatchObject([
      { recipientName: 'Efua Mensah', codAmount: 100, isLocationApproximate: true },
    ]);
  });

  it('warns before it retries a recipient of a batch submitted after the failure', async () => {
    const stop = buildStop({ status: 'failed', failureReason: 'refused' });
    const lastUsedAt = new Date(Date.parse(stop.statusUpdatedAt) + 1000).toISOString();
    apiMock.onGet('/recipients').reply(200, { items: [{ ...stop, lastUsedAt }] });
    await renderBatch(COMPLETED_BATCH, [stop]);

    await pressButton('Retry failed stops');

    expect(await screen.findByText(/Kofi Boateng is already in/)).toBeOnTheScreen();
  });

  it('offers to retry only the failed stops that no draft has', async () => {
    const failure = { status: 'failed', failureReason: 'refused' };
    const { store } = await renderBatch(COMPLETED_BATCH, [
      buildStop({ ...failure, recipientPhone: '+233240000401' }),
      buildStop({ ...failure, sequence: 2, recipientPhone: '+233240000402' }),
    ]);
    const stops = [buildStopFields({ recipientPhone: '+233240000401' })];
    act(() => void store.dispatch(draftActions.createDraft({ pickup: OSU_PICKUP, stops })));
    await advanceTime(1);

    await pressButton('Retry failed stops');
    await pressButton('Retry only the other stop');

    expect(getNewDraft(store).stops).toMatchObject([{ recipientPhone: '+233240000402' }]);
  });

  it('is disabled for a vendor who is not approved', async () => {
    await renderBatch(CANCELLED_BATCH, [buildStop()], {
      vendor: buildVendor({ approvalStatus: 'pending' }),
    });

    expect(screen.getByRole('button', { name: 'Repeat batch' })).toBeDisabled();
    expect(screen.getByText('Your business must be approved first.')).toBeOnTheScreen();
  });
});

describe('a draft that only the server has', () => {
  it('opens in the editor', async () => {
    const { store, getPathname } = await renderBatch(DRAFT);

    await pressButton('Edit draft');

    expect(getNewDraft(store).batchId).toBe(DRAFT.id);
    expect(getPathname()).toBe(`/drafts/${getNewDraft(store).id}`);
  });

  it('is deleted after a confirmation', async () => {
    await renderBatch(DRAFT);
    apiMock.onDelete(url).reply(204, '');

    await pressButton('Delete draft');
    await pressButton('Yes, delete it');

    expect(screen.getByText('Draft deleted')).toBeOnTheScreen();
  });

  it('does not blame a rider for a conflict', async () => {
    await renderBatch(DRAFT);
    apiMock.onDelete(url).reply(respondWithProblem(409, 'batch_changed'));

    await pressButton('Delete draft');
    await pressButton('Yes, delete it');

    expect(screen.getByText(/changed on another phone/)).toBeOnTheScreen();
  });
});
