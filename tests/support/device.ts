import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };
/** Covers an animation frame and the renders that follow it. */
export const FRAME_DURATION_MS = 50;
/** Covers a failed query's automatic retry. */
export const QUERY_RETRY_DURATION_MS = 2000;

export type WindowSize = { width: number; height: number; fontScale?: number };

export function setWindowSize(size: WindowSize): void {
  const dimensions = { scale: 2, fontScale: 1, ...size };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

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

/** The test file must call `jest.mock('expo-localization')`. */
export function setDeviceLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);
}
