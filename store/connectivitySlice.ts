import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.hasNetwork = payload;
    },
    reachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
});

export const { networkChanged, reachabilityChanged } = connectivitySlice.actions;
export const { selectIsOffline } = connectivitySlice.selectors;
