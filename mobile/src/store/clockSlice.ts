import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createStore';

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is the server's time minus the device's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetRestored(state, { payload: offsetMs }: PayloadAction<number>) {
      state.offsetMs = offsetMs;
    },
    serverTimeReceived(state, { payload }: PayloadAction<{ serverNowMs: number; deviceNowMs: number }>) {
      state.offsetMs = payload.serverNowMs - payload.deviceNowMs;
    },
  },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
});

export const { clockOffsetRestored, serverTimeReceived } = clockSlice.actions;
export const { selectClockOffsetMs } = clockSlice.selectors;

export const getServerNowMs = (): AppThunk<number> => (_, getState) =>
  Date.now() + selectClockOffsetMs(getState());

export const synchronizeClock =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { callFunction }) => {
    const result = await callFunction('getServerTime', {});
    // Measured against the response's arrival, not the round trip's midpoint, which a cold start would skew.
    if (result.kind === 'ok')
      dispatch(serverTimeReceived({ serverNowMs: result.nowMs, deviceNowMs: Date.now() }));
  };
