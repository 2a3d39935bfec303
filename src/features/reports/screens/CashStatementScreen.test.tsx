import {
  apiMock,
  listGetRequests,
  mockBatch,
  respondWithProblem,
  withholdResponse,
} from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildBatch, buildStop } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildCashStatement, buildCashTotals, buildPaymentDifference } from '@test/reportFixtures';
import { advanceTime } from '@test/timers';
import { screen, within } from '@testing-library/react-native';

import type { CashStatement } from '@/store/api';

const url = '/reports/cash';
const CSV_BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x41);

const TOTALS = buildCashTotals({
  deliveredCount: 4,
  failedCount: 1,
  openCount: 2,
  codExpected: 1000,
  codOutstanding: 300,
  codFailed: 150.5,
  codShort: 20,
  codOver: 0.25,
  codCollected: 529.75,
  deliveryCost: 179,
});

function mockStatement(overrides: Partial<CashStatement> = {}) {
  const heroes = [{ heroId: 'hero-1', heroName: 'Kofi Asante', heroCode: 'H-102', totals: TOTALS }];
  const statement = buildCashStatement({ totals: TOTALS, heroes, ...overrides });
  apiMock.onGet('/reports/cod').reply(200, statement);
}

beforeEach(() => {
  jest.setSystemTime(new Date('2026-06-11T09:30:00Z'));
  mockStatement();
});

describe('figures', () => {
  it('leads from the expected cash to the collected cash', async () => {
    await renderApp({ url });

    const lines = within(screen.getByTestId('statement-summary')).getAllByLabelText(/GH₵/);
    expect(lines.map(({ props }) => props['aria-label'])).toEqual([
      'Expected: GH₵1,000.00',
      'Still out: −GH₵300.00',
      'Failed stops: −GH₵150.50',
      'Paid short: −GH₵20.00',
      'Paid over: +GH₵0.25',
      'Collected: GH₵529.75',
      'Delivery cost: GH₵179.00',
    ]);
  });

  it('shows the same parts for each hero', async () => {
    await renderApp({ url });

    expect(screen.getByTestId('hero-cash')).toHaveTextContent(
      /Kofi Asante.*H-102.*4 delivered · 1 failed · 2 to go.*Still out−GH₵300.00/,
    );
  });

  it('lists the stops of unassigned batches under "No hero yet"', async () => {
    mockStatement({ heroes: [{ heroId: null, heroName: null, heroCode: null, totals: TOTALS }] });

    await renderApp({ url });

    expect(screen.getByTestId('hero-cash')).toHaveTextContent(/No hero yet/);
  });

  it.each([
    [80, 'GH₵20.00 short'],
    [100.1, 'GH₵0.10 over'],
  ])('shows %s collected of 100 as "%s", with its hero', async (codCollected, label) => {
    mockStatement({ differences: [buildPaymentDifference({ codCollected })] });

    await renderApp({ url });

    expect(screen.getByTestId('payment-difference')).toHaveTextContent(
      new RegExp(`${label}.*Kofi Asante`),
    );
  });

  it('opens the stop of a difference', async () => {
    mockStatement({ differences: [buildPaymentDifference()] });
    mockBatch(buildBatch(), [buildStop()]);
    const app = await renderApp({ url });

    await pressButton(/Ama Owusu/);

    expect(app.getPathname()).toBe('/stops/stop-1');
  });
});

describe('comparison with the Dashboard', () => {
  const dashboard = { codCollected: 459.75, codFromEarlierBatches: 100, codCollectedLater: 30 };

  it('names both causes of a difference', async () => {
    mockStatement({ dashboard });

    await renderApp({ url: `${url}?range=yesterday` });

    expect(screen.getByText(/The Dashboard shows GH₵459.75/)).toHaveTextContent(
      /includes GH₵100.00 .* leaves out GH₵30.00/,
    );
  });

  it('is omitted when the amounts agree', async () => {
    await renderApp({ url });

    expect(screen.queryByText(/The Dashboard shows/)).not.toBeOnTheScreen();
  });

  it('is omitted for a range that the Dashboard does not have', async () => {
    mockStatement({ dashboard });

    await renderApp({ url: `${url}?range=week` });

    expect(screen.queryByText(/The Dashboard shows/)).not.toBeOnTheScreen();
  });
});

describe('dates', () => {
  it('requests the dates of a preset', async () => {
    await renderApp({ url });

    await pressButton('Last 7 days');

    expect(listGetRequests('/reports/cod').at(-1)?.params).toEqual({
      from: '2026-06-05',
      to: '2026-06-11',
    });
  });

  it('requests two chosen days in date order, across months', async () => {
    await renderApp({ url });
    await pressButton('Choose dates');

    await pressButton('Tue 2 Jun');
    await pressButton('Previous month');
    await pressButton('Thu 28 May');
    await pressButton('Show 28 May – 2 Jun');

    expect(listGetRequests('/reports/cod').at(-1)?.params).toEqual({
      from: '2026-05-28',
      to: '2026-06-02',
    });
  });

  it('disables the days after today', async () => {
    await renderApp({ url });

    await pressButton('Choose dates');

    expect(await screen.findByRole('button', { name: 'Thu 11 Jun' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Fri 12 Jun' })).toBeDisabled();
  });
});

describe('states', () => {
  it('shows a skeleton instead of the previous dates’ figures', async () => {
    await renderApp({ url });
    apiMock.onGet('/reports/cod').reply(withholdResponse);

    await pressButton('Yesterday');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByTestId('statement-summary')).not.toBeOnTheScreen();
  });

  it('names the dates that have no stops', async () => {
    apiMock.onGet('/reports/cod').reply(200, buildCashStatement());

    await renderApp({ url });

    expect(screen.getByText('No stops for Thu 11 Jun')).toBeOnTheScreen();
  });

  it('loads the statement on a retry after an error', async () => {
    apiMock.onGet('/reports/cod').reply(respondWithProblem(500, 'internal_error'));
    await renderApp({ url });
    mockStatement();

    await pressButton('Try again');

    expect(screen.getByTestId('statement-summary')).toBeOnTheScreen();
  });
});

describe('export', () => {
  beforeEach(() => apiMock.onGet('/reports/stops.csv').reply(() => [200, CSV_BYTES.buffer]));

  it('shares the server’s bytes for the dates on screen', async () => {
    const { services } = await renderApp({ url: `${url}?range=month` });

    await pressButton('Export CSV');

    expect(listGetRequests('/reports/stops.csv').at(-1)).toMatchObject({
      params: { from: '2026-06-01', to: '2026-06-11' },
      responseType: 'arraybuffer',
    });
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'soma-stops-2026-06-01-to-2026-06-11.csv',
      mimeType: 'text/csv',
      bytes: CSV_BYTES,
    });
  });

  it('leaves the file out of the store', async () => {
    const { store } = await renderApp({ url });

    await pressButton('Export CSV');

    expect(JSON.stringify(store.getState().api)).not.toContain('downloadStopsCsv');
  });

  it('signs out on a 401', async () => {
    apiMock.onGet('/reports/stops.csv').reply(401, new ArrayBuffer(0));
    const app = await renderApp({ url });

    await pressButton('Export CSV');

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('reports a failed download', async () => {
    apiMock.onGet('/reports/stops.csv').timeout();
    const { services } = await renderApp({ url });

    await pressButton('Export CSV');

    expect(screen.getByText(/We can’t reach Soma/)).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('reports a file that could not be shared', async () => {
    const { services } = await renderApp({ url });
    jest.mocked(services.sharing.shareFile).mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export CSV');

    expect(screen.getByText(/The file couldn’t be shared/)).toBeOnTheScreen();
  });

  it('opens no share sheet after the vendor has left', async () => {
    apiMock.onGet('/reports/stops.csv').reply(async () => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return [200, CSV_BYTES.buffer];
    });
    const { services } = await renderApp({ url });
    await pressButton('Export CSV');

    await pressButton('Back');
    await advanceTime(2000);

    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('is disabled offline, with the reason', async () => {
    await renderApp({ url });

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to export.')).toBeOnTheScreen();
  });
});
