import { pressButton } from '@test/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { draftActions, NEW_STOP_FORM_KEY, selectListedDrafts } from '@/store/slices/drafts';
import { apiMock, respondWithProblem, withholdResponse } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import {
  BATCH_URL,
  buildNamedStops,
  buildUnresolvedRow,
  getRecipientNames,
  renderEditor,
  SUBMIT_URL,
} from '@test/batchEditor';
import { buildStopFields, HALF_TYPED_STOP } from '@test/draftFixtures';
import { buildBatch, OUTSIDE_POINT, TARIFF } from '@test/fixtures';
import { advanceTime, flushRequests } from '@test/timers';

const stops = buildNamedStops('Ama');

function getSubmittedTotals() {
  return apiMock.history.post
    .filter(({ url }) => SUBMIT_URL.test(url))
    .map(({ data }) => JSON.parse(data).expectedTotalCost);
}

function acceptSubmit() {
  apiMock.onPost(SUBMIT_URL).reply(200, buildBatch());
}

describe('Submit', () => {
  it('sends the total on screen without a question', async () => {
    acceptSubmit();
    await renderEditor({ stops });

    await pressButton('Submit');

    expect(getSubmittedTotals()).toEqual([29.5]);
  });

  it('opens the Hero Picker', async () => {
    acceptSubmit();
    const { getPathnameWithParams } = await renderEditor({ stops });

    await pressButton('Submit');

    expect(getPathnameWithParams()).toBe('/batches/batch-1/heroes?submitted=1');
  });

  it('gives haptic feedback', async () => {
    acceptSubmit();
    await renderEditor({ stops });

    await pressButton('Submit');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  it('sends one request on a double tap', async () => {
    acceptSubmit();
    await renderEditor({ stops });
    const button = screen.getByRole('button', { name: 'Submit' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushRequests();

    expect(getSubmittedTotals()).toHaveLength(1);
  });

  it('is blocked without a stop', async () => {
    await renderEditor();

    await pressButton('Submit');

    expect(screen.getByText('Add at least one stop')).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(0);
  });

  it('is blocked by a stop outside the zones, which it names', async () => {
    await renderEditor({ stops: [...stops, buildStopFields(OUTSIDE_POINT)] });

    await pressButton('Submit');

    expect(screen.getByText(/^Stop 2 is outside the delivery area/)).toBeOnTheScreen();
    expect(getSubmittedTotals()).toEqual([]);
  });

  it('is disabled offline, with the reason', async () => {
    await renderEditor({ stops });

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to submit.')).toBeOnTheScreen();
  });

  it('is disabled until the tariff is known', async () => {
    apiMock.onGet('/tariff').reply(withholdResponse);

    await renderEditor({ stops });

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('locks the editor while it runs', async () => {
    apiMock.onPost(SUBMIT_URL).reply(withholdResponse);
    await renderEditor({ stops });

    await pressButton('Submit');

    expect(screen.getByRole('button', { name: 'Add stop' })).toBeDisabled();
    expect(screen.getByTestId('stop-row')).toBeDisabled();
  });

  it('withdraws Undo while it runs', async () => {
    apiMock.onPost(SUBMIT_URL).reply(withholdResponse);
    await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });
    await pressButton('Move or remove stop 2');
    await pressButton('Remove stop');

    await pressButton('Submit');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('ignores a drop that ends while it runs', async () => {
    apiMock.onPost(SUBMIT_URL).reply(withholdResponse);
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });
    fireEvent(screen.getByTestId('stop-list'), 'dragEnd', { from: 1, to: 0 });

    await pressButton('Submit');
    await advanceTime(1_000);

    expect(getRecipientNames(getDraft())).toEqual(['Ama', 'Kofi']);
  });

  it('shows a failure and unlocks the editor', async () => {
    apiMock.onPost(SUBMIT_URL).reply(respondWithProblem(503, 'database_unavailable'));
    await renderEditor({ stops });

    await pressButton('Submit');

    expect(screen.getByText(/Soma is unavailable for a moment/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });

  it('does not navigate when the vendor has left the editor', async () => {
    const delayMs = 5_000;
    apiMock
      .onPost(SUBMIT_URL)
      .reply(() => new Promise((resolve) => setTimeout(resolve, delayMs, [200, buildBatch()])));
    const { getPathname } = await renderEditor({ stops });
    await pressButton('Submit');
    await pressButton('Back');

    await advanceTime(delayMs);

    expect(getPathname()).toBe('/');
  });
});

describe('unfinished work', () => {
  it('is mentioned before anything is sent', async () => {
    const { store, draftId } = await renderEditor({ stops, importRows: [buildUnresolvedRow()] });
    const form = { draftId, formKey: NEW_STOP_FORM_KEY, values: HALF_TYPED_STOP };
    act(() => store.dispatch(draftActions.setStopForm(form)));

    await pressButton('Submit');

    expect(await screen.findByText('1 pasted row moves to a new draft')).toBeOnTheScreen();
    expect(screen.getByText('The unfinished stop moves to a new draft')).toBeOnTheScreen();
    expect(getSubmittedTotals()).toEqual([]);
  });

  it('moves to a new draft when the vendor confirms', async () => {
    acceptSubmit();
    const importRows = [buildUnresolvedRow()];
    const { store } = await renderEditor({ stops, importRows });
    await pressButton('Submit');

    await pressButton('Submit for GH₵29.50');

    expect(selectListedDrafts(store.getState())).toMatchObject([{ stops: [], importRows }]);
  });
});

describe('a changed price', () => {
  beforeEach(() => {
    const tariff = { ...TARIFF, baseFee: 12 };
    apiMock
      .onPost(SUBMIT_URL)
      .replyOnce(respondWithProblem(409, 'price_changed', { totalCost: 31.5, tariff }));
    acceptSubmit();
  });

  it('is submitted once the vendor accepts it', async () => {
    await renderEditor({ stops });
    await pressButton('Submit');

    await pressButton('Submit for GH₵31.50');

    expect(getSubmittedTotals()).toEqual([29.5, 31.5]);
  });

  it('shows in the editor when the vendor keeps the draft', async () => {
    await renderEditor({ stops });
    await pressButton('Submit');

    await pressButton('Keep as draft');

    expect(screen.getByTestId('total-cost')).toHaveTextContent(/GH₵31\.50/);
    expect(getSubmittedTotals()).toEqual([29.5]);
  });
});

describe('an unknown outcome', () => {
  async function submitWithoutAnswer() {
    apiMock.onPost(SUBMIT_URL).networkError();
    const view = await renderEditor({ stops });
    apiMock.onGet(BATCH_URL).networkError();
    await pressButton('Submit');
    return view;
  }

  it('keeps the editor locked', async () => {
    await submitWithoutAnswer();

    expect(screen.getByText('Checking whether this batch went through')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add stop' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('leads to the Hero Picker when the submit went through', async () => {
    const { batchId, getPathname } = await submitWithoutAnswer();
    apiMock.onGet(BATCH_URL).reply(200, buildBatch({ id: batchId, version: 2 }));
    await pressButton('Check now');

    await pressButton('Choose a hero');

    expect(getPathname()).toBe(`/batches/${batchId}/heroes`);
  });

  it('unlocks the editor when the submit did not go through', async () => {
    const { batchId } = await submitWithoutAnswer();
    const batch = buildBatch({ id: batchId, status: 'draft', submittedAt: null });
    apiMock.onGet(BATCH_URL).reply(200, batch);

    await pressButton('Check now');

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });
});
