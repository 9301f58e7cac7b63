/** @type {import('knip').KnipConfig} */
module.exports = {
  entry: [
    'app/**/*.tsx',
    'dev/index*.tsx',
    'dev/*.config.js',
    'services/*.android.tsx',
    'scripts/*.mjs',
    'e2e/**/*.spec.ts',
    'tests/**/*.test.{ts,tsx}',
    'tests/support/*Mock.tsx',
  ],
  ignore: ['server/**'],
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['poetry'],
  // Expo and Jest install these presets themselves.
  ignoreUnresolved: ['babel-preset-expo', 'babel-jest'],
};
