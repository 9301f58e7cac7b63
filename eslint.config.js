const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'providers', 'store', 'api', 'lib'];
const NATIVE_DIRECTORIES = ['services', 'widgets'];
const SOURCE_DIRECTORIES = [...LAYERS, ...NATIVE_DIRECTORIES, 'locales', 'types'];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index), ...NATIVE_DIRECTORIES],
}));
const nativeZone = { target: NATIVE_DIRECTORIES, from: LAYERS.slice(0, -1) };
// `types` aliases the generated schema in `api`.
const typesZone = { target: 'types', from: [...LAYERS.slice(0, -2), ...NATIVE_DIRECTORIES] };
const devZone = { target: [...SOURCE_DIRECTORIES, 'index.ts', 'registerApp.tsx'], from: 'dev' };

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const PHYSICAL_CLASS_PATTERN =
  '/(^|\\s)-?(m[lr]|p[lr]|left|right|border-[lr]|rounded-[lr])(-|\\s|$)/';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    'dev/public',
    'server',
    'ios',
    'android',
    'api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, nativeZone, typesZone, devZone] },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from this pattern, so it is required when empty too.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['tests/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'it', message: 'Declare tests with `test`.' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SOURCE_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'DisplayNames', message: HERMES_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] Literal[value=${PHYSICAL_CLASS_PATTERN}]`,
          message: 'Use start and end classes, which mirror in right-to-left layouts.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import the single module: the package index adds everything to the bundle.',
        })),
      ],
    },
  },
]);
