const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@native-html',
  '@maplibre',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'stringify-entities',
  'character-entities',
  'ramda',
];

function createProject(platform, testDirectories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.ts?(x)`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dev/dist'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    clearMocks: true,
  };
}

module.exports = {
  // Screens and native services run under both presets; the rest has no platform code.
  projects: [createProject('ios', ['*']), createProject('android', ['screens', 'services'])],
  // The default leaves a core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  // The first render of a run transforms the whole app.
  testTimeout: 300_000,
};
