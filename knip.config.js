/** @type {import('knip').KnipConfig} */
module.exports = {
  entry: [
    'app/**/*.tsx',
    'dev/index*.tsx',
    'dev/*.config.js',
    'services/*.android.tsx',
    'plugins/*.js',
    'scripts/*.mjs',
    'e2e/**/*.spec.ts',
    'tests/**/*.test.{ts,tsx}',
    'tests/support/*Mock.tsx',
  ],
  ignore: ['server/**'],
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['poetry'],
  ignoreDependencies: [
    // app.config.js names this plugin only when the Firebase files are given.
    'expo-build-properties',
    // knip expects it unless updates are disabled, but without the package there are none.
    'expo-updates',
  ],
  // Expo and Jest install these presets themselves.
  ignoreUnresolved: ['babel-preset-expo', 'babel-jest'],
};
