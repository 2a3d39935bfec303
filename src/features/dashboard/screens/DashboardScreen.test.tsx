import { apiMock, mockBatch, respondWithProblem, withholdResponse } from '@test/apiMock';
import { buildStopFields, OSU_PICKUP } from '@test/draftFixtures';
import { buildBatch, buildStop, buildVendor } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildCashStatement, buildDashboard } from '@test/reportFixtures';
import { advanceTime, flushRequests } from '@test/timers';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Dashboard } from '@/store/api';
import { draftActions } from '@/store/slices/drafts';

const NOW = '2026-06-11T09:30:00Z';
const NEXT_MORNING = '2026-06-12T07:00:00Z';

const FIGURES: Partial<Dashboard> = {
  date: '2026-06-11',
  monthBatchCount: 27,
  deliveredCount: 24,
  failedCount: 1,
  successRate: 0.96,
  codExpected: 2865.5,
  codCollected: 1840,
  deliveryCost: 1027,
};

function mockDashboard(overrides: Partial<Dashboard> = {}, period = 'today') {
  const dashboard = buildDashboard({ ...FIGURES, ...overrides });
  apiMock.onGet('/dashboard', { params: { period } }).reply(200, dashboard);
}

async function selectPeriod(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushRequests();
}

async function relaunchOffline(app: { unmount: () => void }, time: string) {
  app.unmount();
  jest.setSystemTime(new Date(time));
  await renderApp({ isOnline: false });
}

beforeEach(() => jest.setSystemTime(new Date(NOW)));

describe('figures', () => {
  it('shows the six metrics', async () => {
    mockDashboard();

    await renderApp();

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵1,840.00');
    expect(screen.getByTestId('delivery-cost')).toHaveTextContent(/GH₵1,027.00$/);
    expect(screen.getByTestId('month-batch-count')).toHaveTextContent(/27$/);
    expect(screen.getByTestId('delivered-count')).toHaveTextContent('24');
    expect(screen.getByTestId('failed-count')).toHaveTextContent('1');
    expect(screen.getByTestId('success-rate')).toHaveTextContent('96%');
  });

  it('shows the figures of the chosen period', async () => {
    mockDashboard();
    mockDashboard({ codCollected: 55 }, 'yesterday');
    await renderApp();

    await selectPeriod('Yesterday');

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵55.00');
  });

  it('hides the previous period’s figures while the next ones load', async () => {
    mockDashboard();
    apiMock.onGet('/dashboard', { params: { period: 'yesterday' } }).reply(withholdResponse);
    await renderApp();

    await selectPeriod('Yesterday');

    expect(screen.queryByTestId('cod-collected')).not.toBeOnTheScreen();
  });

  it('loads the figures on a retry after an error', async () => {
    apiMock.onGet('/dashboard').replyOnce(respondWithProblem(500, 'internal_error'));
    mockDashboard();
    await renderApp();

    await pressButton('Try again');

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵1,840.00');
  });

  it('opens the statement of the chosen period from the COD card', async () => {
    apiMock.onGet('/reports/cod').reply(200, buildCashStatement());
    await renderApp();
    await selectPeriod('Yesterday');

    await pressButton(/COD collected/);

    expect(screen.getByRole('button', { name: 'Yesterday' })).toBeSelected();
  });
});

describe('saved figures', () => {
  it('shows figures saved earlier on the same day', async () => {
    mockDashboard();

    await relaunchOffline(await renderApp(), '2026-06-11T23:59:00Z');

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵1,840.00');
  });

  it('does not show an earlier day’s figures as today’s', async () => {
    mockDashboard();

    await relaunchOffline(await renderApp(), NEXT_MORNING);

    expect(screen.queryByTestId('cod-collected')).not.toBeOnTheScreen();
    expect(screen.getByText('Your figures didn’t load')).toBeOnTheScreen();
  });

  it('keeps only the unfinished batches of an earlier day', async () => {
    const completedBatch = buildBatch({ id: 'batch-2', status: 'completed' });
    mockDashboard({ recentBatches: [buildBatch({ status: 'assigned' }), completedBatch] });

    await relaunchOffline(await renderApp(), NEXT_MORNING);

    expect(screen.getByTestId('batch-card')).toHaveTextContent(/Assigned/);
  });

  it('dates all-time figures of an earlier day', async () => {
    mockDashboard({}, 'all');
    const app = await renderApp();
    await selectPeriod('All Time');
    await relaunchOffline(app, NEXT_MORNING);

    await selectPeriod('All Time');

    expect(screen.getByText('These figures are from 11 Jun.')).toBeOnTheScreen();
  });

  it('shows a new response when the phone’s date is wrong', async () => {
    jest.setSystemTime(new Date('2030-01-01T12:00:00Z'));
    mockDashboard();

    await renderApp();

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵1,840.00');
  });

  it('loads the new day’s figures at midnight', async () => {
    jest.setSystemTime(new Date('2026-06-11T23:59:50Z'));
    mockDashboard();
    await renderApp();
    mockDashboard({ date: '2026-06-12', codCollected: 0 });

    await advanceTime(10_000);
    await flushRequests();

    expect(screen.getByTestId('cod-collected')).toHaveTextContent('GH₵0.00');
  });
});

describe('approval', () => {
  it('opens a new draft for an approved vendor', async () => {
    const app = await renderApp();

    await pressButton('New batch');

    expect(app.getPathname()).toMatch(/^\/drafts\//);
  });

  it.each([
    ['pending', 'Awaiting approval'],
    ['rejected', 'We couldn’t approve your business yet'],
    ['suspended', /Your account is suspended/],
  ] as const)('disables "New batch" under the banner of a %s vendor', async (status, banner) => {
    await renderApp({ vendor: buildVendor({ approvalStatus: status }) });

    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New batch' })).toBeDisabled();
  });

  it('shows a rejected vendor the rejection note', async () => {
    const vendor = buildVendor({ approvalStatus: 'rejected', rejectionNote: 'Wrong number.' });
    await renderApp({ vendor });

    expect(screen.getByText('Wrong number.')).toBeOnTheScreen();
  });

  it('leads from the rejection note to the profile form', async () => {
    const vendor = buildVendor({ approvalStatus: 'rejected', rejectionNote: 'Wrong number.' });
    const app = await renderApp({ vendor });

    await pressButton('Update profile');

    expect(app.getPathname()).toBe('/profile/edit');
  });
});

describe('recent batches', () => {
  it('opens Batch Detail from a row', async () => {
    mockDashboard({ recentBatches: [buildBatch()] });
    mockBatch(buildBatch(), [buildStop()]);
    const app = await renderApp();

    await pressButton(/B-260611-0007/);

    expect(app.getPathname()).toBe('/batches/batch-1');
  });

  it('takes a change of the drafts only once it is focused again', async () => {
    const app = await renderApp({ routes: { '(vendor)/probe': () => null } });
    act(() => router.push('/probe'));

    act(() => {
      app.store.dispatch(
        draftActions.createDraft({ pickup: OSU_PICKUP, stops: [buildStopFields()] }),
      );
    });
    expect(screen.queryByText(/Saved on this phone/, { includeHiddenElements: true })).toBeNull();
    act(() => router.back());

    expect(screen.getByText(/1 stop · Saved on this phone/)).toBeOnTheScreen();
  });

  it('lists a draft of the phone without a network', async () => {
    const app = await renderApp();
    apiMock.onAny().networkError();

    act(() => {
      app.store.dispatch(
        draftActions.createDraft({ pickup: OSU_PICKUP, stops: [buildStopFields()] }),
      );
    });

    expect(await screen.findByText(/1 stop · Saved on this phone/)).toBeOnTheScreen();
  });

  it('shows unfinished batches beyond the first ten on request', async () => {
    const recentBatches = Array.from({ length: 12 }, (_, index) => buildBatch({ id: `${index}` }));
    mockDashboard({ recentBatches });
    await renderApp();

    await pressButton('Show 2 more');

    expect(screen.getAllByTestId('batch-card')).toHaveLength(12);
  });

  it('says "No batches yet" to a vendor without any', async () => {
    await renderApp();

    expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  });

  it('says "No batches today" to a vendor with older ones', async () => {
    apiMock.onGet('/batches').reply(200, { items: [buildBatch()], nextCursor: null });

    await renderApp();

    expect(screen.getByText('No batches today')).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  const dailyStopCounts = [
    { date: '2026-06-10', deliveredCount: 12, failedCount: 2 },
    { date: '2026-06-11', deliveredCount: 24, failedCount: 1 },
  ];

  it('shows the total of the chart’s days', async () => {
    mockDashboard({ dailyStopCounts });

    await renderApp();

    expect(screen.getByTestId('chart-figures')).toHaveTextContent(/36 delivered.*3 failed/);
  });

  it('shows the figures of a tapped day', async () => {
    mockDashboard({ dailyStopCounts });
    await renderApp();

    await pressButton('Wed 10 Jun: 12 delivered, 2 failed');

    expect(screen.getByTestId('chart-figures')).toHaveTextContent(/^Wed 10 Jun.*12 delivered/);
  });

  it('steps from the total to the latest day', async () => {
    mockDashboard({ dailyStopCounts });
    await renderApp();

    await pressButton('Previous day');

    expect(screen.getByTestId('chart-figures')).toHaveTextContent(/^Thu 11 Jun.*24 delivered/);
  });

  it('lists the period’s failure reasons with their counts', async () => {
    mockDashboard({ failureReasons: [{ reason: 'wrong_address', count: 3 }] });

    await renderApp();

    const reasons = within(screen.getByTestId('failure-reasons'));
    expect(reasons.getByText('Wrong address')).toBeOnTheScreen();
    expect(reasons.getByText('3 stops')).toBeOnTheScreen();
  });
});
