import { act, screen } from '@testing-library/react-native';

import { draftActions } from '@/store/slices/drafts';
import { renderEditor } from '@test/batchEditor';
import { buildStopFields, buildStopFieldsList } from '@test/draftFixtures';
import { advanceTime } from '@test/timers';

import { StopSummary } from '../components/StopSummary';

// Every render of a row renders its summary, so the calls of this wrapper count row renders.
jest.mock('../components/StopSummary', () => ({
  StopSummary: jest.fn(jest.requireActual('../components/StopSummary').StopSummary),
}));

const STOP_COUNT = 1_000;
const SETTLE_TIME_MS = 3_000;

async function renderLargeDraft() {
  const MapView = jest.fn(() => null);
  const view = await renderEditor(
    { stops: buildStopFieldsList(STOP_COUNT) },
    { services: { MapView } },
  );
  await advanceTime(SETTLE_TIME_MS);
  return { ...view, MapView };
}

/** Raises the third stop's COD by 1, and waits until the edit has synced. */
async function editThirdStop({ store, draftId, getDraft }) {
  jest.clearAllMocks();
  const stopId = getDraft().stops[2].id;
  const fields = buildStopFields({ codAmount: 121 });
  act(() => store.dispatch(draftActions.saveStop({ draftId, stopId, fields })));
  await advanceTime(SETTLE_TIME_MS);
}

describe('with 1,000 stops', () => {
  it('mounts only the rows near the screen', async () => {
    await renderLargeDraft();

    expect(screen.getAllByTestId('stop-row').length).toBeLessThan(50);
  });

  it("re-renders only the edited stop's row, once", async () => {
    const view = await renderLargeDraft();

    await editThirdStop(view);

    expect(StopSummary.mock.calls.map(([{ index }]) => index)).toEqual([2]);
  });

  it('updates the totals without redrawing the map', async () => {
    const view = await renderLargeDraft();

    await editThirdStop(view);

    expect(screen.getByTestId('total-cod')).toHaveTextContent(/GH₵120,001\.00/);
    expect(view.MapView).not.toHaveBeenCalled();
  });
});
