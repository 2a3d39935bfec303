import type { PayloadAction } from '@reduxjs/toolkit';

import { createId } from '@/utils/createId';

import { buildDraft, buildStop, type NewDraft } from './draft';
import type { ImportRow } from './importRow';
import {
  NEW_STOP_FORM_KEY,
  type Draft,
  type DraftsState,
  type DraftStop,
  type Pickup,
  type StopFields,
  type StopFormValues,
} from './types';

export type DraftAction<Payload = object> = PayloadAction<{ draftId: string } & Payload>;

/** Applies `edit` to the content that is synced. A draft that no longer exists is ignored. */
function editContent(state: DraftsState, draftId: string, edit: (draft: Draft) => void): void {
  const draft = state.byId[draftId];
  if (!draft) return;
  edit(draft);
  draft.revision += 1;
}

function putStopForm(
  state: DraftsState,
  draftId: string,
  formKey: string,
  values: StopFormValues,
): void {
  if (!state.byId[draftId]) return;
  const stopForms = (state.stopFormsByDraftId[draftId] ??= {});
  stopForms[formKey] = values;
}

function removeStopForm(state: DraftsState, draftId: string, formKey: string): void {
  delete state.stopFormsByDraftId[draftId]?.[formKey];
}

/** The vendor's edits. Ids are generated in `prepare`, so that the reducers stay pure. */
export const editReducers = {
  /** The new draft is the action's payload. */
  createDraft: {
    prepare: (newDraft: NewDraft) => ({ payload: buildDraft(newDraft) }),
    reducer(state: DraftsState, { payload }: PayloadAction<Draft>): void {
      state.byId[payload.id] = payload;
    },
  },

  setPickup(state: DraftsState, { payload }: DraftAction<{ pickup: Pickup }>): void {
    editContent(state, payload.draftId, (draft) => {
      draft.pickup = payload.pickup;
    });
  },

  setNote(state: DraftsState, { payload }: DraftAction<{ note: string }>): void {
    editContent(state, payload.draftId, (draft) => {
      draft.note = payload.note;
    });
  },

  /** Saves a Stop Form, and clears it in the same step. Without `stopId` the stop is appended. */
  saveStop: {
    prepare: (input: { draftId: string; stopId?: string; fields: StopFields }) => ({
      payload: { ...input, newStop: buildStop(input.fields) },
    }),
    reducer(
      state: DraftsState,
      { payload }: DraftAction<{ stopId?: string; fields: StopFields; newStop: DraftStop }>,
    ): void {
      editContent(state, payload.draftId, (draft) => {
        const stop = draft.stops.find(({ id }) => id === payload.stopId);
        if (stop) Object.assign(stop, payload.fields);
        else draft.stops.push(payload.newStop);
      });
      removeStopForm(state, payload.draftId, payload.stopId ?? NEW_STOP_FORM_KEY);
    },
  },

  removeStops(state: DraftsState, { payload }: DraftAction<{ stopIds: string[] }>): void {
    const stopIds = new Set(payload.stopIds);
    editContent(state, payload.draftId, (draft) => {
      draft.stops = draft.stops.filter(({ id }) => !stopIds.has(id));
    });
    for (const stopId of stopIds) removeStopForm(state, payload.draftId, stopId);
  },

  /** Undoes a removal. The old `serverId` may belong to another batch by now, so it is replaced. */
  restoreStop: {
    prepare: (input: { draftId: string; stop: DraftStop; index: number }) => ({
      payload: { ...input, stop: { ...input.stop, serverId: createId() } },
    }),
    reducer(
      state: DraftsState,
      { payload }: DraftAction<{ stop: DraftStop; index: number }>,
    ): void {
      editContent(state, payload.draftId, (draft) => {
        if (draft.stops.some(({ id }) => id === payload.stop.id)) return;
        draft.stops.splice(payload.index, 0, payload.stop);
      });
    },
  },

  moveStop(
    state: DraftsState,
    { payload }: DraftAction<{ fromIndex: number; toIndex: number }>,
  ): void {
    editContent(state, payload.draftId, (draft) => {
      draft.stops.splice(payload.toIndex, 0, ...draft.stops.splice(payload.fromIndex, 1));
    });
  },

  /** Stops that `stopIds` does not name keep their order, after the others. */
  reorderStops(state: DraftsState, { payload }: DraftAction<{ stopIds: string[] }>): void {
    const indexById = new Map(payload.stopIds.map((id, index) => [id, index]));
    const getIndex = (stop: DraftStop): number => indexById.get(stop.id) ?? indexById.size;
    editContent(state, payload.draftId, (draft) => {
      draft.stops = [...draft.stops].sort((first, second) => getIndex(first) - getIndex(second));
    });
  },

  /** Makes one draft per group, and moves the groups' stops and their unfinished forms there. */
  moveStopsToNewDrafts: {
    prepare: ({
      source,
      groups,
    }: {
      source: Draft;
      groups: readonly (readonly DraftStop[])[];
    }) => ({
      payload: {
        draftId: source.id,
        stopIds: groups.flat().map(({ id }) => id),
        newDrafts: groups.map((stops) =>
          buildDraft({ pickup: source.pickup, note: source.note, stops }),
        ),
      },
    }),
    reducer(
      state: DraftsState,
      action: DraftAction<{ stopIds: string[]; newDrafts: Draft[] }>,
    ): void {
      const { draftId, stopIds, newDrafts } = action.payload;
      const sourceForms = state.stopFormsByDraftId[draftId] ?? {};
      const movedForms = stopIds.map((stopId) => sourceForms[stopId]);
      for (const draft of newDrafts) {
        state.byId[draft.id] = draft;
        // `stopIds` and the new drafts' stops are in the same order.
        movedForms.splice(0, draft.stops.length).forEach((values, index) => {
          const formKey = draft.stops[index]?.id;
          if (values && formKey) putStopForm(state, draft.id, formKey, values);
        });
      }
      editReducers.removeStops(state, action);
    },
  },

  setStopForm(
    state: DraftsState,
    { payload }: DraftAction<{ formKey: string; values: StopFormValues }>,
  ): void {
    putStopForm(state, payload.draftId, payload.formKey, payload.values);
  },

  discardStopForm(state: DraftsState, { payload }: DraftAction<{ formKey: string }>): void {
    removeStopForm(state, payload.draftId, payload.formKey);
  },

  /** Replaces the rows that have the same `id`, and appends the others. */
  upsertImportRows(state: DraftsState, { payload }: DraftAction<{ rows: ImportRow[] }>): void {
    const draft = state.byId[payload.draftId];
    if (!draft) return;
    const rowsById = new Map([...draft.importRows, ...payload.rows].map((row) => [row.id, row]));
    draft.importRows = [...rowsById.values()];
  },

  removeImportRows(state: DraftsState, { payload }: DraftAction<{ rowIds: string[] }>): void {
    const draft = state.byId[payload.draftId];
    if (!draft) return;
    const rowIds = new Set(payload.rowIds);
    draft.importRows = draft.importRows.filter(({ id }) => !rowIds.has(id));
  },

  /** Appends `stops`, and removes the rows that they came from in the same step. */
  addImportedStops: {
    prepare: (input: { draftId: string; rowIds: string[]; stops: StopFields[] }) => ({
      payload: { ...input, stops: input.stops.map(buildStop) },
    }),
    reducer(
      state: DraftsState,
      action: DraftAction<{ rowIds: string[]; stops: DraftStop[] }>,
    ): void {
      editContent(state, action.payload.draftId, (draft) => {
        draft.stops = draft.stops.concat(action.payload.stops);
      });
      editReducers.removeImportRows(state, action);
    },
  },

  /** "Save draft": keeps the draft even if it is empty. */
  keepDraft(state: DraftsState, { payload }: DraftAction): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.isSavedByVendor = true;
  },

  deleteDraft(state: DraftsState, { payload }: DraftAction): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.isDeleted = true;
  },

  dismissDraftNotice(state: DraftsState, { payload: noticeId }: PayloadAction<string>): void {
    state.notices = state.notices.filter(({ id }) => id !== noticeId);
  },
};
