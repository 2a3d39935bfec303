import {
  buildStopFields,
  buildStopFieldsList,
  HALF_TYPED_STOP,
  OSU_PICKUP,
} from '@test/draftFixtures';

import { draftActions, draftsSlice, EMPTY_DRAFTS_STATE } from './draftsSlice';

const createAction = draftActions.createDraft({
  pickup: OSU_PICKUP,
  stops: buildStopFieldsList(3),
});
const { id: draftId, stops } = createAction.payload;

function applyActions(...actions) {
  return [createAction, ...actions].reduce(draftsSlice.reducer, EMPTY_DRAFTS_STATE);
}

const listStopIds = (state) => state.byId[draftId].stops.map(({ id }) => id);

describe('the drafts slice', () => {
  it('keeps the identity of the stops that an edit does not touch', () => {
    const state = applyActions(
      draftActions.saveStop({ draftId, stopId: stops[1].id, fields: buildStopFields() }),
    );

    expect(state.byId[draftId].stops.map((stop, index) => stop === stops[index])).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('clears a Stop Form when its stop is saved', () => {
    const state = applyActions(
      draftActions.setStopForm({ draftId, formKey: 'new', values: HALF_TYPED_STOP }),
      draftActions.saveStop({ draftId, fields: buildStopFields() }),
    );

    expect(state.stopFormsByDraftId[draftId]).toEqual({});
  });

  it('restores a removed stop once, at its index', () => {
    const restoreAction = draftActions.restoreStop({ draftId, stop: stops[1], index: 1 });

    const state = applyActions(
      draftActions.removeStops({ draftId, stopIds: [stops[1].id] }),
      restoreAction,
      restoreAction,
    );

    expect(listStopIds(state)).toEqual(stops.map(({ id }) => id));
  });

  it('keeps a stop that a new order does not name', () => {
    const state = applyActions(
      draftActions.reorderStops({ draftId, stopIds: [stops[2].id, stops[1].id] }),
    );

    expect(listStopIds(state)).toEqual([stops[2].id, stops[1].id, stops[0].id]);
  });

  it('moves an unfinished form with its stop to a new draft', () => {
    const moveAction = draftActions.moveStopsToNewDrafts({
      source: createAction.payload,
      groups: [[stops[0]], [stops[2]]],
    });
    const [, newDraft] = moveAction.payload.newDrafts;

    const state = applyActions(
      draftActions.setStopForm({ draftId, formKey: stops[2].id, values: HALF_TYPED_STOP }),
      moveAction,
    );

    expect(state.stopFormsByDraftId).toEqual({
      [draftId]: {},
      [newDraft.id]: { [newDraft.stops[0].id]: HALF_TYPED_STOP },
    });
  });
});
