import type { PayloadAction } from '@reduxjs/toolkit';

import { createId } from '@/utils/createId';

import { UNSYNCED_FIELDS } from './draft';
import type { DraftAction } from './editReducers';
import type {
  Draft,
  DraftContent,
  DraftNotice,
  DraftRejection,
  DraftsState,
  PendingSave,
  StopForms,
} from './types';

/** What the sync and persistence modules record. Screens dispatch none of these. */
export const syncReducers = {
  restoreDrafts: (_state: DraftsState, { payload }: PayloadAction<DraftsState>): DraftsState =>
    payload,

  setStorageError(state: DraftsState, { payload }: PayloadAction<boolean>): void {
    state.hasStorageError = payload;
  },

  addDraft(
    state: DraftsState,
    { payload }: PayloadAction<{ draft: Draft; stopForms?: StopForms }>,
  ): void {
    state.byId[payload.draft.id] = payload.draft;
    if (payload.stopForms) state.stopFormsByDraftId[payload.draft.id] = payload.stopForms;
  },

  removeDraft(state: DraftsState, { payload }: DraftAction): void {
    delete state.byId[payload.draftId];
    delete state.stopFormsByDraftId[payload.draftId];
  },

  addDraftNotice(state: DraftsState, { payload }: PayloadAction<DraftNotice>): void {
    state.notices.push(payload);
  },

  queueSave(state: DraftsState, { payload }: DraftAction<{ save: PendingSave }>): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.pendingSave = payload.save;
  },

  confirmSave(
    state: DraftsState,
    { payload }: DraftAction<{ version: number; reference: string }>,
  ): void {
    const draft = state.byId[payload.draftId];
    if (!draft?.pendingSave) return;
    draft.syncedRevision = draft.pendingSave.revision;
    draft.serverVersion = payload.version;
    draft.reference = payload.reference;
    draft.pendingSave = null;
    draft.rejection = null;
  },

  dropPendingSave(state: DraftsState, { payload }: DraftAction): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.pendingSave = null;
  },

  setRejection(state: DraftsState, { payload }: DraftAction<{ rejection: DraftRejection }>): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.rejection = payload.rejection;
  },

  setPendingSubmit(
    state: DraftsState,
    { payload }: DraftAction<{ pendingSubmit: Draft['pendingSubmit'] }>,
  ): void {
    const draft = state.byId[payload.draftId];
    if (draft) draft.pendingSubmit = payload.pendingSubmit;
  },

  /** Takes over the content that another phone saved. */
  replaceContent(
    state: DraftsState,
    { payload }: DraftAction<{ content: DraftContent; version: number }>,
  ): void {
    const draft = state.byId[payload.draftId];
    if (!draft) return;
    Object.assign(draft, payload.content);
    draft.serverVersion = payload.version;
    draft.pendingSave = null;
    draft.rejection = null;
  },

  /** Turns a draft into a new batch. Its local ids stay, so that open screens keep working. */
  detachFromBatch: {
    prepare: (draft: Draft) => ({
      payload: {
        draftId: draft.id,
        batchId: createId(),
        stops: draft.stops.map((stop) => ({ ...stop, serverId: createId() })),
      },
    }),
    reducer(state: DraftsState, { payload }: DraftAction<Pick<Draft, 'batchId' | 'stops'>>): void {
      const draft = state.byId[payload.draftId];
      if (!draft) return;
      Object.assign(draft, UNSYNCED_FIELDS, { batchId: payload.batchId, stops: payload.stops });
    },
  },
};
