import {
  apiMock,
  countGetRequests,
  listGetRequests,
  mockBatch,
  respondWithProblem,
  withholdResponse,
} from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import { buildStopFields, OSU_PICKUP } from '@test/draftFixtures';
import { buildBatch, buildStop, buildVendor, PICKUP_POINT, STOP_POINT } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { advanceTime, flushRequests } from '@test/timers';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { api, type Batch } from '@/store/api';
import { draftActions } from '@/store/slices/drafts';
import type { AppStore } from '@/store/types';

const url = '/batches';
const OLDER_BATCH = buildBatch({
  id: 'batch-0',
  reference: 'B-260609-0001',
  createdAt: '2026-06-09T16:05:00.000Z',
});

function mockBatches(items: Batch[]) {
  apiMock.onGet('/batches').reply(200, { items, nextCursor: null });
}

function mockTwoPages(getSecondPage = () => [200, { items: [OLDER_BATCH], nextCursor: null }]) {
  const firstPage = { items: [buildBatch()], nextCursor: 'page-2' };
  apiMock
    .onGet('/batches')
    .reply(({ params }) => (params.cursor ? getSecondPage() : [200, firstPage]));
}

/** The cursor is the page's index. */
function mockEndlessPages() {
  apiMock.onGet('/batches').reply(({ params: { cursor = 0 } }) => {
    const items = Array.from({ length: 20 }, (_, index) =>
      buildBatch({ id: `${cursor}-${index}` }),
    );
    return [200, { items, nextCursor: cursor + 1 }];
  });
}

async function scrollList(y: number) {
  fireEvent.scroll(screen.getByTestId('batch-list'), {
    nativeEvent: { contentOffset: { x: 0, y } },
  });
  await flushRequests();
}

function getLastListParams() {
  return listGetRequests('/batches').at(-1)?.params;
}

/** The draft stays on the phone, because its save is never answered. */
async function addDraft(store: AppStore) {
  apiMock.onPost('/batches').reply(withholdResponse);
  const pickup = { ...OSU_PICKUP, ...PICKUP_POINT };
  const action = draftActions.createDraft({ pickup, stops: [buildStopFields(STOP_POINT)] });
  act(() => void store.dispatch(action));
  await flushRequests();
  return action.payload;
}

async function searchBatches(query: string) {
  await pressButton('Search batches');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(300);
  await flushRequests();
}

beforeEach(() => jest.setSystemTime(new Date('2026-06-11T09:30:00Z')));

describe('rows', () => {
  it('shows every field of a batch', async () => {
    const hero = { id: 'hero-1', fullName: 'Kofi Asante', heroCode: 'H-102', phone: '' };
    const counts = { stopCount: 5, deliveredCount: 2, failedCount: 1 };
    const amounts = { totalCod: 505.5, totalCost: 179 };
    mockBatches([buildBatch({ status: 'in_progress', hero, ...counts, ...amounts })]);

    await renderApp({ url });

    expect(screen.getByTestId('batch-card')).toHaveTextContent(
      /B-260611-0007.*In progress.*5 stops · Kofi Asante · 09:00.*COD GH₵505.50.*Cost GH₵179.00/,
    );
    expect(screen.getByLabelText('2 delivered, 1 failed')).toBeOnTheScreen();
  });

  it('opens Batch Detail from a batch', async () => {
    mockBatches([buildBatch()]);
    mockBatch(buildBatch(), [buildStop()]);
    const app = await renderApp({ url });

    await pressButton(/B-260611-0007/);

    expect(app.getPathname()).toBe('/batches/batch-1');
  });

  it('prices a draft of the phone', async () => {
    await addDraft((await renderApp({ url })).store);

    expect(screen.getByTestId('batch-card')).toHaveTextContent(/COD GH₵120.00.*Cost GH₵29.50/);
  });

  it('names the recipients of a draft of the phone', async () => {
    await addDraft((await renderApp({ url })).store);

    expect(screen.getByText(buildStopFields().recipientName)).toBeOnTheScreen();
  });

  it('opens the editor from a draft of the phone', async () => {
    const app = await renderApp({ url });
    const draft = await addDraft(app.store);

    await pressButton(/Saved on this phone/);

    expect(app.getPathname()).toBe(`/drafts/${draft.id}`);
  });
});

it('creates one draft on a double tap of "New batch"', async () => {
  mockBatches([buildBatch()]);
  const { store } = await renderApp({ url });
  const button = screen.getByRole('button', { name: 'New batch' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushRequests();

  expect(Object.keys(store.getState().drafts.byId)).toHaveLength(1);
});

describe('filters', () => {
  it('requests the chosen date, status and search together', async () => {
    await renderApp({ url });

    await pressButton('Yesterday');
    await pressButton('Completed');
    await searchBatches(' Ama ');

    expect(getLastListParams()).toEqual({ period: 'yesterday', status: 'completed', q: 'Ama' });
  });

  it('finds a draft of the phone by its recipient', async () => {
    await addDraft((await renderApp({ url })).store);

    await searchBatches('024 000 0301');

    expect(screen.getByText(/Saved on this phone/)).toBeOnTheScreen();
  });

  it('lists every batch again when the search is closed', async () => {
    await addDraft((await renderApp({ url })).store);
    await searchBatches('Kwame');
    expect(screen.getByText('Nothing matches “Kwame”')).toBeOnTheScreen();

    await pressButton('Close search');

    expect(await screen.findByTestId('batch-card')).toBeOnTheScreen();
  });

  it('does not list an earlier day’s saved batches under Today', async () => {
    mockBatches([buildBatch()]);
    const app = await renderApp({ url });
    await pressButton('Today');
    app.unmount();
    jest.setSystemTime(new Date('2026-06-12T00:00:00Z'));
    await renderApp({ url, isOnline: false });
    expect(screen.getByTestId('batch-card')).toBeOnTheScreen();

    await pressButton('Today');

    expect(screen.queryByTestId('batch-card')).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('filters the saved batches when a filter cannot be loaded', async () => {
    mockBatches([buildBatch(), OLDER_BATCH]);
    await renderApp({ url });
    await setIsOnline(false);

    await pressButton('Today');

    expect(screen.getByTestId('batch-card')).toHaveTextContent(/B-260611-0007/);
    expect(screen.getByText(/only what’s saved on this phone/)).toBeOnTheScreen();
  });

  it('reports an error, not an empty result, when no saved batch matches', async () => {
    mockBatches([buildBatch()]);
    await renderApp({ url });
    await setIsOnline(false);

    await searchBatches('Kofi');

    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('refetches only two pages once the vendor is back at the top', async () => {
    mockEndlessPages();
    const { store } = await renderApp({ url });
    for (const offset of [2000, 4000, 6000]) await scrollList(offset);
    expect(getLastListParams().cursor).toBeGreaterThan(1);
    await scrollList(0);
    apiMock.resetHistory();

    act(() => void store.dispatch(api.util.invalidateTags(['BatchList'])));
    await flushRequests();

    expect(countGetRequests('/batches')).toBe(2);
  });

  it('loads the next page at the end of the list', async () => {
    mockTwoPages();

    await renderApp({ url });

    expect(await screen.findByText('B-260609-0001')).toBeOnTheScreen();
  });

  it('loads the next page of a saved list once its refetch ends', async () => {
    mockTwoPages(respondWithProblem(500, 'internal_error'));
    (await renderApp({ url })).unmount();
    apiMock.reset();
    apiMock.onGet('/batches').replyOnce(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return [200, { items: [buildBatch()], nextCursor: 'page-2' }];
    });
    mockTwoPages();

    await renderApp({ url });

    expect(await screen.findByText('B-260609-0001')).toBeOnTheScreen();
  });

  it('retries a page that failed', async () => {
    mockTwoPages(respondWithProblem(500, 'internal_error'));
    await renderApp({ url });
    await screen.findByText('Older batches didn’t load.');
    mockTwoPages();

    await pressButton('Try again');

    expect(screen.getByText('B-260609-0001')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('shows a skeleton while the first page loads', async () => {
    apiMock.onGet('/batches').reply(withholdResponse);

    await renderApp({ url });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says "No batches yet" to a vendor without any', async () => {
    await renderApp({ url });

    expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  });

  it('creates the first batch from the empty list', async () => {
    const app = await renderApp({ url });

    await pressButton('Create a batch');

    expect(app.getPathname()).toMatch(/^\/drafts\//);
  });

  it('tells an unapproved vendor why no batch can be created', async () => {
    await renderApp({ url, vendor: buildVendor({ approvalStatus: 'pending' }) });

    expect(screen.getByRole('button', { name: 'Create a batch' })).toBeDisabled();
    expect(screen.getByText('You can create batches once you’re approved.')).toBeOnTheScreen();
  });

  it('names the filter that has no batches', async () => {
    await renderApp({ url });
    await pressButton('Yesterday');

    expect(screen.getByText('No batches yesterday')).toBeOnTheScreen();
  });

  it('offers all batches when a filter is empty', async () => {
    await renderApp({ url });
    await pressButton('Yesterday');

    await pressButton('Show all batches');

    expect(screen.getByRole('button', { name: 'All Time' })).toBeSelected();
  });

  it('loads the list on a retry after an error', async () => {
    apiMock.onGet('/batches').replyOnce(respondWithProblem(500, 'internal_error'));
    mockBatches([buildBatch()]);
    await renderApp({ url });

    await pressButton('Try again');

    expect(screen.getByTestId('batch-card')).toBeOnTheScreen();
  });

  it('keeps the rows under a notice when a refetch fails', async () => {
    mockBatches([buildBatch()]);
    const { store } = await renderApp({ url });
    apiMock.onGet('/batches').reply(respondWithProblem(500, 'internal_error'));

    act(() => void store.dispatch(api.util.invalidateTags(['BatchList'])));

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByTestId('batch-card')).toBeOnTheScreen();
  });
});
