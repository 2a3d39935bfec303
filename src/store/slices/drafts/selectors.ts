import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { hasLocalOnlyWork, hasUnsyncedContent, isBlankDraft } from './draft';
import {
  NEW_STOP_FORM_KEY,
  type Draft,
  type DraftNotice,
  type DraftsState,
  type StopForms,
} from './types';

interface State {
  drafts: DraftsState;
}

const NO_STOP_FORMS: StopForms = {};

/** A deleted draft stays in the state until the server has deleted it too. */
export function selectDraftIncludingDeleted(state: State, draftId: string): Draft | undefined {
  return state.drafts.byId[draftId];
}

/** Returns undefined once the draft is deleted or submitted. */
export function selectDraft(state: State, draftId: string): Draft | undefined {
  const draft = selectDraftIncludingDeleted(state, draftId);
  return draft?.isDeleted ? undefined : draft;
}

export function selectDraftByBatchId(state: State, batchId: string): Draft | undefined {
  return Object.values(state.drafts.byId).find((draft) => draft.batchId === batchId);
}

export function selectStopForms(state: State, draftId: string): StopForms {
  return state.drafts.stopFormsByDraftId[draftId] ?? NO_STOP_FORMS;
}

/** The ids of the stops that have a half-typed edit. */
export function selectEditedStopIds(state: State, draftId: string): string[] {
  return Object.keys(selectStopForms(state, draftId)).filter((key) => key !== NEW_STOP_FORM_KEY);
}

/** The drafts to show in lists, newest first. */
export const selectListedDrafts = createSelector(
  [(state: State) => state.drafts.byId, (state: State) => state.drafts.stopFormsByDraftId],
  (draftsById, stopFormsByDraftId) =>
    Object.values(draftsById)
      .filter((draft) => !draft.isDeleted && !isBlankDraft(draft, stopFormsByDraftId[draft.id]))
      .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
  // Typing in a Stop Form must not re-render the lists behind it.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Batches that a draft on this phone stands for, deleted ones included. Lists hide their rows. */
export const selectLocalBatchIds = createSelector(
  [(state: State) => state.drafts.byId],
  (draftsById) => new Set(Object.values(draftsById).map(({ batchId }) => batchId)),
);

/** How many drafts would lose work if the phone's data were deleted. */
export function selectUnsyncedDraftCount(state: State): number {
  return selectListedDrafts(state).filter(
    (draft) =>
      hasUnsyncedContent(draft) || hasLocalOnlyWork(draft, selectStopForms(state, draft.id)),
  ).length;
}

export function selectDraftNotices(state: State): DraftNotice[] {
  return state.drafts.notices;
}

export function selectHasStorageError(state: State): boolean {
  return state.drafts.hasStorageError;
}
