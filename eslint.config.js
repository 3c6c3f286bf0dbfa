const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const TESTS = ['**/*.test.*', 'test/**', 'e2e/**'];
const PRODUCT = [
  '{app,components,lib,modules}/**/*.{ts,tsx}',
  '{index,root}.tsx',
  'phone-services.ts',
];

const OFFLINE = 'Doorbook makes no network request.';
const NOT_ON_HERMES = 'Hermes lacks this, though Node and browsers have it.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

/** Each layer imports only from those after it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'components',
  'lib/hooks',
  'lib/stores',
  'lib/db',
  'lib/rules',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results', 'lib/db/migrations']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The compiler checks these already, and they parse every dependency to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.lint.json' } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCT,
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE })),
        { name: 'crypto', message: NOT_ON_HERMES },
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: OFFLINE }],
      'no-restricted-properties': [
        'error',
        ...[
          ...NETWORK_GLOBALS,
          'sendBeacon',
          'downloadFileAsync',
          'createDownloadTask',
          'createUploadTask',
          'upload',
        ].map((property) => ({ property, message: OFFLINE })),
        ...[
          'toSorted',
          'formatToParts',
          'supportedValuesOf',
          'DisplayNames',
          'RelativeTimeFormat',
          'ListFormat',
        ].map((property) => ({ property, message: NOT_ON_HERMES })),
        ...['Object', 'Map'].map((object) => ({
          object,
          property: 'groupBy',
          message: NOT_ON_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/PushToken/]', message: OFFLINE },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((target, index) => ({
            target,
            from: LAYERS.slice(0, index + 1),
          })),
        },
      ],
    },
  },
]);
