/* eslint-disable @typescript-eslint/no-require-imports -- A mock factory cannot use imports. */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's testing library installs this mock as it is, so it is completed at its source.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const { useSharedValue: createSharedValue, ...mock } = jest.requireActual(
    'react-native-reanimated/mock'
  );
  return {
    __esModule: true,
    ...mock,
    useReducedMotion: () => false,
    // A real shared value keeps its identity across renders.
    useSharedValue: (value: unknown) => useState(() => createSharedValue(value))[0],
  };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  ...require('@/tests/support/bottomSheetMock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
// A build embeds the app configuration, from which expo-linking creates URLs.
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { expo: expoConfig } = require('@/app.json');
  const constants = { ...actual.default, expoConfig, executionEnvironment: 'bare' };
  return { ...actual, __esModule: true, default: constants };
});
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: jest.fn(() => null) }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

beforeEach(() => require('@react-native-async-storage/async-storage').clear());

// @native-html/render warns of renders within 60 ms of each other, as all are under fake timers.
const printWarning = console.warn;
console.warn = (...messages) => {
  if (!String(messages[0]).includes('causing costly tree rerenders')) printWarning(...messages);
};
