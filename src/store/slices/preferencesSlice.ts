import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '@/design-system';

export interface Preferences {
  appearance: Appearance;
}

const initialState: Preferences = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    restorePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
  },
});

export const { setAppearance, restorePreferences } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
