import {
  buildStopFields,
  buildStopFieldsList,
  HALF_TYPED_STOP,
  OSU_PICKUP,
} from '@test/draftFixtures';
import { createMemoryStorage, sumLengths } from '@test/memoryStorage';

import { draftActions, draftsSlice, EMPTY_DRAFTS_STATE } from '../slices/drafts/draftsSlice';
import { createDraftStorage } from './draftStorage';

async function saveDrafts(...stopCounts: number[]) {
  const storage = createMemoryStorage();
  const draftStorage = createDraftStorage(storage, 'vendor-1');
  let state = EMPTY_DRAFTS_STATE;
  async function applyAndSave(action) {
    state = draftsSlice.reducer(state, action);
    await draftStorage.save(state);
    return state;
  }
  for (const stopCount of stopCounts) {
    const stops = buildStopFieldsList(stopCount);
    await applyAndSave(draftActions.createDraft({ pickup: OSU_PICKUP, stops }));
  }
  const loadAgain = (vendorId = 'vendor-1') => createDraftStorage(storage, vendorId).load();
  const findKey = (text) => [...storage.entries].find((entry) => entry.join().includes(text))[0];
  return { storage, drafts: Object.values(state.byId), applyAndSave, loadAgain, findKey };
}

async function launchWithReadError(storage, unreadableKey) {
  const getItem = (key) =>
    key === unreadableKey ? Promise.reject(new Error('I/O error')) : storage.getItem(key);
  const draftStorage = createDraftStorage({ ...storage, getItem }, 'vendor-1');
  await draftStorage.save(await draftStorage.load());
}

describe('draft storage', () => {
  it('loads the drafts that were saved', async () => {
    const { drafts, loadAgain } = await saveDrafts(3, 250);

    expect(Object.values((await loadAgain()).byId)).toEqual(drafts);
  });

  it('loads an unfinished Stop Form', async () => {
    const { drafts, applyAndSave, loadAgain } = await saveDrafts(0);
    const draftId = drafts[0].id;

    await applyAndSave(
      draftActions.setStopForm({ draftId, formKey: 'new', values: HALF_TYPED_STOP }),
    );

    expect((await loadAgain()).stopFormsByDraftId[draftId]).toEqual({ new: HALF_TYPED_STOP });
  });

  it('does not load a blank draft', async () => {
    const { loadAgain } = await saveDrafts(0);

    expect((await loadAgain()).byId).toEqual({});
  });

  it('does not load the drafts of another vendor', async () => {
    const { loadAgain } = await saveDrafts(3);

    expect((await loadAgain('vendor-2')).byId).toEqual({});
  });

  it('keeps every entry of a 25,000-stop draft far below the 2 MB limit of Android', async () => {
    const { storage } = await saveDrafts(25_000);

    const entryLengths = [...storage.entries.values()].map((text) => text.length);

    expect(Math.max(...entryLengths)).toBeLessThan(100_000);
  });

  it.each([
    [
      'an edit',
      (draft) =>
        draftActions.saveStop({
          draftId: draft.id,
          stopId: draft.stops[900].id,
          fields: buildStopFields(),
        }),
    ],
    [
      'a removal',
      (draft) => draftActions.removeStops({ draftId: draft.id, stopIds: [draft.stops[0].id] }),
    ],
    [
      'a move',
      (draft) => draftActions.moveStop({ draftId: draft.id, fromIndex: 4_999, toIndex: 1 }),
    ],
  ])('writes under 5% of a 5,000-stop draft for %s', async (_name, createAction) => {
    const { storage, drafts, applyAndSave } = await saveDrafts(5_000);
    storage.writtenLength = 0;

    await applyAndSave(createAction(drafts[0]));

    expect(storage.writtenLength).toBeLessThan(sumLengths(storage.entries.values()) * 0.05);
  });

  it('leaves no entry of a removed draft', async () => {
    const { storage, drafts, applyAndSave } = await saveDrafts(250);

    await applyAndSave(draftActions.removeDraft({ draftId: drafts[0].id }));

    expect([...storage.entries.keys()]).toEqual(['soma:vendor:vendor-1:drafts:notices']);
  });

  it('loads the previous state when a save stops after its chunks', async () => {
    const { storage, drafts, applyAndSave, loadAgain } = await saveDrafts(3);
    const { multiSet } = storage;
    storage.multiSet = jest
      .fn()
      .mockImplementationOnce(multiSet)
      .mockRejectedValue(new Error('killed'));
    const addStop = draftActions.saveStop({ draftId: drafts[0].id, fields: buildStopFields() });

    await expect(applyAndSave(addStop)).rejects.toThrow('killed');

    expect(await loadAgain()).toMatchObject({ byId: { [drafts[0].id]: drafts[0] }, notices: [] });
  });
});

describe('damaged draft storage', () => {
  it('keeps the other drafts when a record is damaged', async () => {
    const { storage, drafts, loadAgain, findKey } = await saveDrafts(1, 2);
    storage.entries.set(findKey(`record:${drafts[0].id}`), '{"schemaVersion":1,"val');

    expect(Object.values((await loadAgain()).byId)).toEqual([drafts[1]]);
  });

  it('keeps the other drafts when a record has the wrong shape', async () => {
    const { storage, drafts, loadAgain, findKey } = await saveDrafts(1, 2);
    storage.entries.set(findKey(`record:${drafts[0].id}`), '{"schemaVersion":1,"value":{}}');

    expect(Object.values((await loadAgain()).byId)).toEqual([drafts[1]]);
  });

  it('adds a notice', async () => {
    const { storage, drafts, loadAgain, findKey } = await saveDrafts(1);
    storage.entries.set(findKey(`record:${drafts[0].id}`), '');

    expect((await loadAgain()).notices).toMatchObject([{ kind: 'damaged' }]);
  });

  it('keeps the readable stops as a new batch when a chunk is damaged', async () => {
    const { storage, drafts, loadAgain, findKey } = await saveDrafts(150);
    storage.entries.set(findKey('Recipient 150'), 'damaged');

    const [recovered] = Object.values((await loadAgain()).byId);

    expect(recovered.stops).toHaveLength(100);
    expect(recovered.batchId).not.toBe(drafts[0].batchId);
  });

  it('deletes nothing of a draft whose read failed once', async () => {
    const { storage, drafts, loadAgain, findKey } = await saveDrafts(150);

    await launchWithReadError(storage, findKey('Recipient 150'));

    expect(Object.values((await loadAgain()).byId)).toEqual(drafts);
  });

  it('keeps an unfinished Stop Form whose read failed once', async () => {
    const { storage, drafts, applyAndSave, loadAgain, findKey } = await saveDrafts(1);
    const draftId = drafts[0].id;
    await applyAndSave(
      draftActions.setStopForm({ draftId, formKey: 'new', values: HALF_TYPED_STOP }),
    );

    await launchWithReadError(storage, findKey('forms:'));

    expect((await loadAgain()).stopFormsByDraftId[draftId]).toEqual({ new: HALF_TYPED_STOP });
  });

  it('does not bring back a deleted draft when a chunk is damaged', async () => {
    const { storage, drafts, applyAndSave, loadAgain, findKey } = await saveDrafts(150);
    await applyAndSave(draftActions.deleteDraft({ draftId: drafts[0].id }));
    storage.entries.set(findKey('Recipient 150'), 'damaged');

    expect(Object.values((await loadAgain()).byId)).toMatchObject([{ isDeleted: true }]);
  });
});
