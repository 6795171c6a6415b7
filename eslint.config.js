const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Lets each folder import only those after it. */
const oneWay = (root, folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `${root}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));
// prettier-ignore
const zones = [
  ...oneWay('./src', ['app', 'components', 'hooks', 'jobs', 'stores', 'forms', 'platform', 'converter', 'theme', 'utils']),
  ...oneWay('./src/converter', [
    'index.ts', 'device-check', 'batch', 'converter.ts', 'preview', 'run', 'measure', 'fit', 'ffmpeg', 'plan', 'probe',
    'codecs', 'metadata', 'engine', 'containers', 'model',
  ]),
  { target: './src/!(converter)/**', from: './src/converter', except: ['./index.ts'] },
];

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
const notInHermes = (entry) => ({ ...entry, message: NOT_IN_HERMES });
const MISSING_GLOBALS = [
  ...['WebAssembly', 'Worker', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'Iterator'],
  ...['Buffer', 'crypto', 'CompressionStream', 'DecompressionStream', 'DOMParser'],
].map((name) => notInHermes({ name }));
const MISSING_PROPERTIES = [
  ...['toSorted', 'throwIfAborted', 'groupBy', 'fromAsync'].map((property) => ({ property })),
  { object: 'signal', property: 'reason' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map(notInHermes);
const MISSING_SYNTAX = [
  "NewExpression[callee.name='TextDecoder'][arguments.length>0]:not([arguments.0.value='utf-8'])",
  "CallExpression[callee.property.name='abort'][arguments.length>0]",
].map((selector) => notInHermes({ selector }));

const NOT_ON_PHONES = ['src/platform/{web,node}/**', '**/*.web.*'];
const OTHER_ENGINES = ['node:*', 'mediabunny', '@ffmpeg/*', '**/web/*', '**/node', '**/node/*', '**/*.web'];
const TESTS = ['**/*.test.*', 'test-support/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'public/ffmpeg', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
  expo,
  { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['public/**'], languageOptions: { globals: { ...globals.worker, ...globals.serviceworker } } },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...NOT_ON_PHONES],
    rules: {
      'no-restricted-imports': ['error', { patterns: OTHER_ENGINES }],
      'no-restricted-globals': ['error', ...MISSING_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ...MISSING_SYNTAX],
    },
  },
  {
    files: ['src/converter/**/*.ts'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', ...OTHER_ENGINES] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', ...MISSING_GLOBALS],
    },
  },
  {
    // Platform twins are found by suffix, as Metro finds them.
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.js', '.json', '.d.ts'] },
      },
    },
  },
]);
