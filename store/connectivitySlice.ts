import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true, hasPullFailed: false },
  reducers: {
    networkChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNetwork = payload;
    },
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerReachable = payload;
    },
    pullSucceeded: (state) => {
      state.hasPullFailed = false;
    },
    pullFailed: (state) => {
      state.hasPullFailed = true;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged, pullFailed, pullSucceeded, reachabilityChanged } =
  connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
