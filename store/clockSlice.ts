import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type ClockState = {
  /** Server time minus the device clock. Persisted, to estimate server time at an offline start. */
  deviceOffsetMs: number;
  /** Server time minus `performance.now()`, which a change of the device clock does not move. */
  monotonicOffsetMs: number;
};

export function createClockState(serverTimeMs: number): ClockState {
  return {
    deviceOffsetMs: serverTimeMs - Date.now(),
    monotonicOffsetMs: serverTimeMs - performance.now(),
  };
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => createClockState(Date.now()),
  reducers: {
    serverTimeSet: {
      prepare: (serverTimeMs: number) => ({ payload: createClockState(serverTimeMs) }),
      reducer: (_, { payload }: PayloadAction<ClockState>) => payload,
    },
  },
});

export const { serverTimeSet } = clockSlice.actions;

export function getServerTime({ clock }: { clock: ClockState }): number {
  return Math.round(performance.now() + clock.monotonicOffsetMs);
}

/**
 * `performance.now()` stops while the device sleeps, so only the device clock knows how long the
 * app was in the background. The result never precedes the monotonic estimate.
 */
export function getServerTimeAfterSleep(state: { clock: ClockState }): number {
  return Math.max(getServerTime(state), Date.now() + state.clock.deviceOffsetMs);
}
