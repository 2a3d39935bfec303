import { createSlice } from '@reduxjs/toolkit';

import { endSession } from '../sessionSlice';
import { editReducers } from './editReducers';
import { syncReducers } from './syncReducers';
import type { DraftsState } from './types';

export const EMPTY_DRAFTS_STATE: DraftsState = {
  byId: {},
  stopFormsByDraftId: {},
  notices: [],
  hasStorageError: false,
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: EMPTY_DRAFTS_STATE,
  reducers: { ...editReducers, ...syncReducers },
  extraReducers: (builder) => builder.addCase(endSession, () => EMPTY_DRAFTS_STATE),
});

export const draftActions = draftsSlice.actions;
