import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isConnected = isConnected;
    },
    serverReachabilityChanged(state, { payload: isServerReachable }: PayloadAction<boolean>) {
      state.isServerReachable = isServerReachable;
    },
  },
  selectors: {
    /** A connected phone that cannot reach the server counts as offline. */
    selectIsOffline: (state) => !state.isConnected || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
