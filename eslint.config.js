const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Each layer may import only those after it.
const LAYERS = ['app', 'components', 'hooks', 'stores', 'platform', 'converter'];
const layerZones = [...LAYERS, 'theme', 'utils']
  .map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index).map((above) => `./src/${above}`),
  }))
  .filter(({ from }) => from.length > 0);

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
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
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': ['error', { name: 'WebAssembly', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { property: 'throwIfAborted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
      ],
    },
  },
  {
    files: ['src/converter/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'node:*'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'Buffer', 'WebAssembly'],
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
