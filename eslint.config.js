const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run down this list, never up.
const layers = [
  ['navigation'],
  ['screens'],
  ['widget'],
  ['components'],
  ['hooks', 'context'],
  ['services'],
  ['storage'],
  ['ledger'],
  ['styles', 'locales'],
].map((layer) => layer.map((folder) => `./src/${folder}`));

const tests = ['**/*.test.*', '**/testing/**'];
const missingOnHermes = ['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'];
const slowOnHermes = ['localeCompare', 'toLocaleString', 'toLocaleDateString'];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results', '**/.cache'] },
  expo,
  // The benchmark's own packages are installed only when it runs.
  {
    files: ['bench/**'],
    settings: { 'import/ignore': ['@actual-app'] },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@actual-app/api$', '^esbuild$'] }] },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: layers.slice(1).map((target, at) => ({ target, from: layers.slice(0, at + 1).flat() })) },
      ],
      'no-restricted-properties': [
        'error',
        ...missingOnHermes.map((property) => ({ property, message: 'Hermes does not have it.' })),
        ...slowOnHermes.map((property) => ({ property, message: 'Slow on Hermes: use a cached Intl object.' })),
      ],
    },
  },
  {
    files: ['src/ledger/**', 'src/storage/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The core knows nothing of React or Expo.' }] },
      ],
    },
  },
]);
