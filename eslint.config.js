const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'widgets', 'components', 'hooks', 'state', 'services', 'utils', 'constants', 'locales'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'Imports point down the layers; see docs/architecture.md.',
}));
const releaseZone = { target: ['./src', './index.ts', './watch'], from: ['./dev', './test', './e2e'] };

module.exports = defineConfig([
  {
    ignores: [
      'server',
      '**/dist',
      '**/.expo',
      'android',
      'ios',
      'watch/android',
      'src/services/api/generated',
      'test-results',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'no-restricted-imports': ['error', { name: 'zod', message: 'Import zod/v3, which the API client bundles.' }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/**', 'test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // The watch has its own package.json, so @/ would count as an external package.
  { files: ['watch/**', 'dev/watch/**'], settings: { 'import/internal-regex': '^@/' } },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
