const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'sync', 'services'];
const SHIPPED_FILES = ['index.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const shippedCodeZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './e2e', './scripts'],
  message: 'Shipped code imports no dev or test code.',
};

const alertImport = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use a dialog or toast from components/ui.',
};

const reactImports = {
  regex: '^(react|react-native|react-i18next|zustand|@tanstack/react-query)$',
  message: 'sync and services are plain TypeScript without React.',
};

module.exports = defineConfig([
  globalIgnores([
    'dev/dist/',
    '{.cache,android,dist,ios,playwright-report,screenshots,server,test-results}/',
    '**/.expo/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    // These rules parse every imported module to repeat checks that TypeScript makes.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, shippedCodeZone] },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Inject development behaviour from the dev entry.' },
      ],
      'no-restricted-imports': ['error', { paths: [alertImport] }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'A double tap pushes twice. Use navigate.' },
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use [...items].sort().' },
        {
          object: 'Intl',
          property: 'Segmenter',
          message: 'Hermes lacks it. Use unicode-segmenter.',
        },
      ],
    },
  },
  {
    files: ['src/{sync,services}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [reactImports] }] },
  },
  {
    // jest.mock() factories are hoisted above imports, so they load modules with require().
    files: ['test/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixture API has a `use` callback and requires a destructured first parameter.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
