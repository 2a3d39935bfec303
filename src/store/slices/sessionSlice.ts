import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '@/services/types';

/**
 * `expired` is a 401, and `interrupted` a sign-in abandoned before the profile loaded. Both keep
 * the vendor's drafts on the phone. `signed_out` deletes them.
 */
export type SessionEndReason = 'expired' | 'interrupted' | 'signed_out';

export interface SessionState {
  /** False until the stored session and its data have been read at launch. */
  isRestored: boolean;
  credentials: Credentials | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { isRestored: false, credentials: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setCredentials: (_state, action: PayloadAction<Credentials | null>) => ({
      isRestored: true,
      credentials: action.payload,
      endReason: null,
    }),
    endSession: (_state, action: PayloadAction<SessionEndReason>) => ({
      isRestored: true,
      credentials: null,
      endReason: action.payload,
    }),
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectToken: (state) => state.credentials?.token ?? null,
    selectVendorId: (state) => state.credentials?.vendorId ?? null,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { setCredentials, endSession } = sessionSlice.actions;
export const { selectIsSessionRestored, selectToken, selectVendorId, selectSessionEndReason } =
  sessionSlice.selectors;
