import { combineSlices } from '@reduxjs/toolkit';

import { api } from './api';
import { connectivitySlice } from './slices/connectivitySlice';
import { draftsSlice } from './slices/drafts/draftsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';

export const rootReducer = combineSlices(
  api,
  connectivitySlice,
  draftsSlice,
  preferencesSlice,
  sessionSlice,
);
