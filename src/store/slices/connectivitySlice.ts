import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectivityState {
  hasNetwork: boolean;
  /** False while `/health` gets no response, as on a mobile network with no data left. */
  isServerReachable: boolean;
  /** Counts requests that got no response. Each one prompts a reachability check. */
  networkErrorCount: number;
  /** Counts the app's returns to the foreground. */
  foregroundCount: number;
}

const initialState: ConnectivityState = {
  hasNetwork: true,
  isServerReachable: true,
  networkErrorCount: 0,
  foregroundCount: 0,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    setHasNetwork(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    recordNetworkError(state) {
      state.networkErrorCount += 1;
    },
    recordForeground(state) {
      state.foregroundCount += 1;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.hasNetwork && state.isServerReachable,
  },
});

export const { setHasNetwork, setServerReachable, recordNetworkError, recordForeground } =
  connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
