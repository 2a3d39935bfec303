import { pressButton } from '@test/interactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { draftActions, selectListedDrafts } from '@/store/slices/drafts';
import { getRecipientNames, renderEditor } from '@test/batchEditor';
import { buildStopFields } from '@test/draftFixtures';
import { PICKUP_POINT } from '@test/fixtures';
import { flushRequests } from '@test/timers';

/** Each step of 0.01 degrees north of the pickup is 1.11 km. A stop is named after its steps. */
function buildStopsAtSteps(...stepCounts) {
  return stepCounts.map((stepCount) =>
    buildStopFields({
      recipientName: `Step ${stepCount}`,
      lat: PICKUP_POINT.lat + stepCount * 0.01,
      lng: PICKUP_POINT.lng,
    }),
  );
}

describe('Best order', () => {
  it('reorders the stops and shows the distance saved', async () => {
    const { getDraft } = await renderEditor({ stops: buildStopsAtSteps(3, 1, 2) });

    await pressButton('Best order');

    expect(await screen.findByText('Route is 4.3 km shorter. Prices stay the same.')).toBeVisible();
    expect(getRecipientNames(getDraft())).toEqual(['Step 1', 'Step 2', 'Step 3']);
  });

  it('restores the previous order on Undo', async () => {
    const { getDraft } = await renderEditor({ stops: buildStopsAtSteps(3, 1, 2) });
    await pressButton('Best order');

    await pressButton('Undo');

    expect(getRecipientNames(getDraft())).toEqual(['Step 3', 'Step 1', 'Step 2']);
  });

  it('says so when no order is shorter', async () => {
    await renderEditor({ stops: buildStopsAtSteps(1, 2) });

    await pressButton('Best order');

    expect(await screen.findByText(/already the shortest order/)).toBeOnTheScreen();
  });

  it('does not overwrite a move that the vendor makes meanwhile', async () => {
    const { store, draftId, getDraft } = await renderEditor({ stops: buildStopsAtSteps(3, 1, 2) });
    fireEvent.press(screen.getByRole('button', { name: 'Best order' }));

    act(() => store.dispatch(draftActions.moveStop({ draftId, fromIndex: 2, toIndex: 0 })));
    await flushRequests();

    expect(getRecipientNames(getDraft())).toEqual(['Step 2', 'Step 3', 'Step 1']);
  });
});

describe('Split by area', () => {
  async function openSplit(stops) {
    const view = await renderEditor({ stops });
    await pressButton('More options');
    await pressButton(/Split by area/);
    return view;
  }

  it('previews the groups without changing the draft', async () => {
    const { getDraft } = await openSplit(buildStopsAtSteps(1, 10, 2, 11));

    expect(screen.getAllByTestId('split-group')[1]).toHaveTextContent(/2 stops.*East Legon/);
    expect(getDraft()?.stops).toHaveLength(4);
  });

  it('keeps the nearest group and moves the other to a new draft', async () => {
    const { store } = await openSplit(buildStopsAtSteps(1, 10, 2, 11));

    await pressButton('Split into 2 drafts');

    expect(selectListedDrafts(store.getState()).map(getRecipientNames)).toEqual([
      ['Step 10', 'Step 11'],
      ['Step 1', 'Step 2'],
    ]);
  });

  it('offers no more drafts than there are stops', async () => {
    await openSplit(buildStopsAtSteps(1, 5, 9));

    await pressButton('More drafts');

    expect(screen.getAllByTestId('split-group')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'More drafts' })).toBeDisabled();
  });

  it('explains itself when a link opens it with one stop', async () => {
    const { draftId } = await renderEditor({ stops: buildStopsAtSteps(1) });

    act(() => router.push(`/drafts/${draftId}/split`));

    expect(screen.getByText('Not enough stops')).toBeOnTheScreen();
  });

  it('is disabled with one stop', async () => {
    await renderEditor({ stops: buildStopsAtSteps(1) });

    await pressButton('More options');

    expect(await screen.findByRole('button', { name: /Split by area/ })).toBeDisabled();
  });
});

describe('Move stops', () => {
  async function selectStops(...names) {
    const view = await renderEditor({ stops: buildStopsAtSteps(1, 2, 3) });
    await pressButton('More options');
    await pressButton(/Move stops to a new draft/);
    for (const name of names) fireEvent.press(screen.getByRole('checkbox', { name }));
    return view;
  }

  it('moves the selected stops to a new draft, in their order', async () => {
    const { store } = await selectStops(/Step 3/, /Step 1/);

    await pressButton('Move 2 stops to a new draft');

    expect(selectListedDrafts(store.getState()).map(getRecipientNames)).toEqual([
      ['Step 1', 'Step 3'],
      ['Step 2'],
    ]);
  });

  it('offers to open the new draft', async () => {
    await selectStops(/Step 3/);
    await pressButton('Move 1 stop to a new draft');

    await pressButton('Open');

    expect(screen.getByTestId('stop-row')).toHaveTextContent(/Step 3/);
  });

  it('requires one stop to stay', async () => {
    await selectStops(/Step 1/, /Step 2/, /Step 3/);

    expect(screen.getByRole('button', { name: /Move 3 stops/ })).toBeDisabled();
    expect(screen.getByText('Leave at least one stop in this draft.')).toBeOnTheScreen();
  });
});
