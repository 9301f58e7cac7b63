import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Runs the timers that are due within `durationMs`, and the promises that they settle. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Reports a change of the network to NetInfo's listeners. */
export async function emitNetworkChange(isConnected: boolean): Promise<void> {
  await act(async () => {
    for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
      listener({ isConnected } as NetInfoState);
    }
  });
  await advanceTime();
}

export async function emitAppStateChange(status: AppStateStatus): Promise<void> {
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener(status);
    }
  });
  await advanceTime();
}
