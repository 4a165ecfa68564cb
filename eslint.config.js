const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of mobile/src, highest layer first. A directory imports only from its own layer and lower layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['contexts', 'stores'],
  ['rendering'],
  ['theme', 'i18n'],
  ['services'],
  ['db', 'api', 'pdf', 'platform'],
  ['domain'],
];

const toSourcePath = (directory) => `./mobile/src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'A layer imports only from lower layers; see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/src/api/schema.d.ts',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // TypeScript reports these, and the rules parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'mobile/test/**', 'dev/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['**/*.test.*', 'mobile/test/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: './mobile', from: './dev', message: 'The app imports nothing from dev/.' },
            {
              target: './mobile/pdf-worker',
              from: './mobile/src',
              except: ['./domain', './pdf/protocol.ts'],
              message: 'The PDF worker imports only its protocol and domain/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator'] },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
