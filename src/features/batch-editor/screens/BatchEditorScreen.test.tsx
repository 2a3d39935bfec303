import AsyncStorage from '@react-native-async-storage/async-storage';
import { pressButton } from '@test/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { draftActions } from '@/store/slices/drafts';
import { apiMock, respondWithProblem, withholdResponse } from '@test/apiMock';
import { setIsOnline } from '@test/appContext';
import {
  buildNamedStops,
  buildUnresolvedRow,
  getRecipientNames,
  renderEditor,
} from '@test/batchEditor';
import { buildStopFields, buildStopFieldsList } from '@test/draftFixtures';
import { buildVendor, OUTSIDE_POINT, STOP_POINT } from '@test/fixtures';
import { tapMapAt } from '@test/locationPicker';
import { renderApp } from '@test/renderApp';
import { advanceTime, flushRequests } from '@test/timers';

const SYNC_DELAY_MS = 1_500;

function runRowAction(index, actionName) {
  const row = screen.getAllByTestId('stop-row')[index];
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('costs', () => {
  it("shows each stop's distance, cost and COD", async () => {
    await renderEditor({ stops: buildNamedStops('Ama') });

    expect(screen.getByTestId('stop-row')).toHaveTextContent(
      /Ama.*GH₵29\.50.*6\.5 km.*COD GH₵120\.00/,
    );
  });

  it('totals the cost and the COD', async () => {
    await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });

    expect(screen.getByTestId('total-cost')).toHaveTextContent(/2 stopsGH₵59\.00/);
    expect(screen.getByTestId('total-cod')).toHaveTextContent(/GH₵240\.00/);
  });

  it('says how many stops collect no cash', async () => {
    await renderEditor({ stops: [buildStopFields(), buildStopFields({ codAmount: 0 })] });

    expect(screen.getByText('1 stop collects no cash')).toBeOnTheScreen();
  });

  it('explains the tariff', async () => {
    await renderEditor({ stops: buildNamedStops('Ama') });

    await pressButton(/Delivery cost/);

    expect(await screen.findByText('GH₵3.00')).toBeOnTheScreen();
  });

  it('says that a failed stop still costs its fee', async () => {
    await renderEditor({ stops: buildNamedStops('Ama') });

    await pressButton(/Delivery cost/);

    expect(await screen.findByText(/A failed stop still costs its fee/)).toBeOnTheScreen();
  });

  it('reprices the stops when the pickup moves', async () => {
    await renderEditor({ stops: buildNamedStops('Ama') });

    await pressButton(/Pickup/);
    await screen.findByTestId('picker-map');
    tapMapAt(STOP_POINT);
    await pressButton('Confirm');

    expect(screen.getByTestId('total-cost')).toHaveTextContent(/GH₵15\.00/);
  });

  it('offers a retry when the tariff does not load', async () => {
    apiMock.onGet('/tariff').reply(respondWithProblem(500, 'internal_error'));
    await renderEditor({ stops: buildNamedStops('Ama') });
    apiMock.resetHandlers();

    await pressButton('Try again');

    expect(screen.getByTestId('total-cost')).toHaveTextContent(/GH₵29\.50/);
  });
});

describe('the stop list', () => {
  it('invites the first stop when it is empty', async () => {
    await renderEditor();

    expect(screen.getByText('No stops yet')).toBeOnTheScreen();
  });

  it('removes a swiped stop', async () => {
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });

    fireEvent(screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0], 'swipeableWillOpen');

    expect(getRecipientNames(getDraft())).toEqual(['Kofi']);
  });

  it('restores a removed stop to its position on Undo', async () => {
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi', 'Efua') });
    runRowAction(1, 'remove');
    expect(getRecipientNames(getDraft())).toEqual(['Ama', 'Efua']);

    await pressButton('Undo');

    expect(getRecipientNames(getDraft())).toEqual(['Ama', 'Kofi', 'Efua']);
  });

  it('moves a dragged stop', async () => {
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi', 'Efua') });
    const drop = { from: 2, to: 0 };

    fireEvent(screen.getByTestId('stop-list'), 'dragEnd', drop);
    await flushRequests();
    fireEvent(screen.getByTestId('stop-list'), 'reorder', drop);

    expect(getRecipientNames(getDraft())).toEqual(['Efua', 'Ama', 'Kofi']);
  });

  it('gives haptic feedback when a stop moves', async () => {
    await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });

    runRowAction(0, 'down');

    expect(Haptics.impactAsync).toHaveBeenCalled();
  });

  it('moves a stop by a screen reader action', async () => {
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi', 'Efua') });

    runRowAction(0, 'down');

    expect(getRecipientNames(getDraft())).toEqual(['Kofi', 'Ama', 'Efua']);
  });

  it('moves a stop to the bottom of a long list by a screen reader action', async () => {
    const stops = buildNamedStops('Ama', 'Kofi', 'Efua', 'Yaw', 'Esi');
    const { getDraft } = await renderEditor({ stops });

    runRowAction(0, 'bottom');

    expect(getRecipientNames(getDraft())).toEqual(['Kofi', 'Efua', 'Yaw', 'Esi', 'Ama']);
  });

  it("moves a stop from its handle's menu", async () => {
    const { getDraft } = await renderEditor({ stops: buildNamedStops('Ama', 'Kofi', 'Efua') });

    await pressButton('Move or remove stop 1');
    await pressButton('Move to the bottom');

    expect(getRecipientNames(getDraft())).toEqual(['Kofi', 'Efua', 'Ama']);
  });

  it('marks an approximate pin', async () => {
    await renderEditor({ stops: [buildStopFields({ isLocationApproximate: true })] });

    expect(screen.getByTestId('stop-row')).toHaveTextContent(/Approximate pin/);
  });

  it('marks a stop outside the zones', async () => {
    await renderEditor({ stops: [buildStopFields(OUTSIDE_POINT)] });

    expect(screen.getByTestId('stop-row')).toHaveTextContent(/Outside the delivery area/);
  });

  it('marks a pickup outside the zones', async () => {
    await renderEditor({ pickup: { ...OUTSIDE_POINT, addressText: 'Lomé' } });

    expect(screen.getByRole('button', { name: /Lomé/ })).toHaveTextContent(/Outside the delivery/);
  });

  it('does not warn at 50 stops', async () => {
    await renderEditor({ stops: buildStopFieldsList(50) });

    expect(screen.queryByText('More than 50 stops')).toBeNull();
  });

  it('warns above 50 stops', async () => {
    await renderEditor({ stops: buildStopFieldsList(51) });

    expect(screen.getByText('More than 50 stops')).toBeOnTheScreen();
  });

  it('allows Submit above 50 stops', async () => {
    await renderEditor({ stops: buildStopFieldsList(51) });

    expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
  });
});

describe('pasted lists', () => {
  it('opens the import on the clipboard', async () => {
    const { draftId, getPathnameWithParams } = await renderEditor();

    await pressButton('Paste a list');

    expect(getPathnameWithParams()).toBe(`/drafts/${draftId}/import?source=clipboard`);
  });

  it('leads back to unresolved rows', async () => {
    const view = await renderEditor({ importRows: [buildUnresolvedRow()] });

    await pressButton(/1 pasted row not added yet/);

    expect(view.getPathnameWithParams()).toBe(`/drafts/${view.draftId}/import`);
  });
});

describe('the sync state', () => {
  it('is "Saved" once the server has the draft', async () => {
    await renderEditor({ stops: buildNamedStops('Ama') });

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is "Saving…" while a save is unanswered', async () => {
    apiMock.onPost('/batches').reply(withholdResponse);

    await renderEditor({ stops: buildNamedStops('Ama') });

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  it('becomes "On this phone" when the server keeps failing', async () => {
    apiMock.onPost('/batches').reply(respondWithProblem(500, 'internal_error'));
    await renderEditor({ stops: buildNamedStops('Ama') });

    await advanceTime(16_000);

    expect(screen.getByText('On this phone')).toBeOnTheScreen();
  });

  it('is "On this phone" after an offline edit', async () => {
    await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });
    await setIsOnline(false);

    runRowAction(0, 'down');

    expect(screen.getByText('On this phone')).toBeOnTheScreen();
  });

  it('is "Not synced" after a refusal, with the stop marked', async () => {
    const errors = [{ path: 'stops.1.addressText', code: 'invalid_characters' }];
    apiMock.onPost('/batches').reply(respondWithProblem(400, 'validation_failed', { errors }));

    await renderEditor({ stops: buildNamedStops('Ama', 'Kofi') });

    expect(screen.getByText('Not synced')).toBeOnTheScreen();
    expect(screen.getAllByTestId('stop-row')[1]).toHaveTextContent(/Not accepted/);
    expect(screen.getByRole('button', { name: 'Fix stop 2' })).toBeOnTheScreen();
  });

  it('is "Not saved" when neither the phone nor the server has the draft', async () => {
    apiMock.onPost('/batches').reply(withholdResponse);
    const rejectWrite = () => Promise.reject(new Error('database or disk is full'));
    const keyValueStorage = { ...AsyncStorage, setItem: rejectWrite, multiSet: rejectWrite };

    await renderEditor({ stops: buildNamedStops('Ama') }, { services: { keyValueStorage } });

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByText('This phone isn’t saving your changes')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('discards a blank draft', async () => {
    const { getDraft } = await renderEditor();

    await pressButton('Back');

    expect(getDraft()).toBeUndefined();
  });

  it('keeps a draft that has only a note', async () => {
    const { getDraft } = await renderEditor();
    await pressButton('Add a note for the hero');
    fireEvent.changeText(await screen.findByLabelText('Note for the hero'), 'Side door');
    await pressButton('Done');

    await pressButton('Back');

    expect(getDraft()?.note).toBe('Side door');
  });

  it('leaves the editor on "Save draft"', async () => {
    const { getPathname } = await renderEditor();

    await pressButton('Save draft');

    expect(getPathname()).toBe('/');
  });

  it('syncs even an empty draft on "Save draft"', async () => {
    const { getDraft } = await renderEditor();

    await pressButton('Save draft');

    expect(getDraft()?.serverVersion).toBe(1);
  });

  it('deletes the draft after a confirmation', async () => {
    const { getDraft, getPathname } = await renderEditor({ stops: buildNamedStops('Ama') });
    await pressButton('More options');
    await pressButton('Delete draft');
    await screen.findByText('Delete this draft?');

    await pressButton('Yes, delete it');
    await advanceTime(SYNC_DELAY_MS);

    expect(getDraft()).toBeUndefined();
    expect(getPathname()).toBe('/');
    expect(apiMock.history.delete).toHaveLength(1);
  });
});

describe('a vendor who is not approved', () => {
  const vendor = buildVendor({ approvalStatus: 'pending' });

  it.each(['Add stop', 'Paste a list', 'Submit', /Ama/])('cannot use %s', async (name) => {
    await renderEditor({ stops: buildNamedStops('Ama') }, { vendor });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('can still delete the draft', async () => {
    await renderEditor({ stops: buildNamedStops('Ama') }, { vendor });

    await pressButton('More options');

    expect(await screen.findByRole('button', { name: 'Delete draft' })).toBeEnabled();
  });
});

describe('a draft that is gone', () => {
  it('says so when its link is opened', async () => {
    await renderApp({ url: '/drafts/unknown' });

    expect(screen.getByText('This draft is no longer here')).toBeOnTheScreen();
  });

  it('leads to the Batches tab', async () => {
    const { getPathname } = await renderApp({ url: '/drafts/unknown' });

    await pressButton('Go to Batches');

    expect(getPathname()).toBe('/batches');
  });

  it('says so when it goes while the editor is open', async () => {
    const { store, draftId } = await renderEditor({ stops: buildNamedStops('Ama') });

    act(() => store.dispatch(draftActions.removeDraft({ draftId })));

    expect(screen.getByText('This draft is no longer here')).toBeOnTheScreen();
  });
});

it("loads the city's places when it opens", async () => {
  await renderEditor();

  expect(apiMock.history.get.map(({ url }) => url)).toContain('/places');
});
