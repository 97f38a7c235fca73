import reactNativeConfig from '@react-native/eslint-config/flat';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '(^@sayline/|\\.\\./)(dev|e2e|benchmarks)(/|$)',
  message: 'Production code does not import dev/, e2e/ or benchmarks/.',
};
const APP_IMPORTS = {
  regex: '(^@sayline/|\\.\\./)app(/|$)',
  message: 'Only dev/, e2e/ and benchmarks/ import app/.',
};
const SERVER_IMPORTS = {
  regex: '(^@sayline/|\\.\\./)server(/|$)',
  message: 'Only dev/, e2e/ and benchmarks/ import server/.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^(\\.|@sayline/app).*/native(/|$)',
  message: 'Only an entry point imports the native adapters. Use AppServices.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on the phone.' };

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// Node and Chromium have all of these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes lacks this API, or implements only part of it.';
const HERMES_MISSING_GLOBALS = [
  ...['Buffer', 'crypto', 'EventSource', 'ReadableStream', 'structuredClone'],
  ...['TextDecoder', 'URL', 'URLSearchParams'],
];
const HERMES_MISSING_STATIC_MEMBERS = {
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers'],
};
const HERMES_MISSING_METHODS = ['toSorted', 'isWellFormed', 'toWellFormed', 'throwIfAborted'];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(HERMES_MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message: HERMES_MESSAGE })),
    ),
    ...HERMES_MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'The app has no browser-only branch. Hand in a stand-in from dev/.',
    },
  ],
};

export default [
  {
    ignores: [
      ...['**/dist/', '**/build/', '**/.data/', '**/test-results/', '**/playwright-report/'],
      ...['app/android/', 'app/ios/', 'screenshots/'],
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // Audio headers are bit fields.
      'no-bitwise': 'off',
      // Marks a promise that is deliberately not awaited.
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['{app,contracts}/**/*.{ts,tsx}'], ignores: TEST_FILES, rules: hermesRules },
  restrictImports(['contracts/**'], [DEV_IMPORTS, APP_IMPORTS, SERVER_IMPORTS, NODE_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, APP_IMPORTS]),
  restrictImports(
    ['app/index.js', 'app/src/native/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, NODE_IMPORTS],
  ),
  restrictImports(
    ['app/App.tsx', 'app/src/**'],
    [DEV_IMPORTS, SERVER_IMPORTS, NODE_IMPORTS, NATIVE_ADAPTER_IMPORTS],
    ['app/src/native/**'],
  ),
  restrictImports(['{dev,e2e,benchmarks}/**'], [NATIVE_ADAPTER_IMPORTS], ['dev/phone/**']),
];
