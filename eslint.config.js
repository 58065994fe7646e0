const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// Directories of src/, highest first. A layer may import its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['actions', 'sync'],
  ['db', 'api'],
  ['services'],
  ['domain'],
];

function forbidImports(target, sources) {
  return sources.map((source) => ({
    target: `./src/${target}`,
    from: `./src/${source}`,
    except: target === 'screens' && source === 'navigation' ? ['./types.ts'] : [],
  }));
}

const importZones = [
  ...LAYERS.flatMap((row, index) =>
    row.flatMap((layer) => forbidImports(layer, [...LAYERS.slice(0, index).flat(), 'device'])),
  ),
  ...LAYERS.slice(3)
    .flat()
    .flatMap((layer) => forbidImports(layer, ['components', 'theme'])),
  ...forbidImports('screens', ['actions', 'sync', 'db', 'api']),
  ...forbidImports('components', [...LAYERS.slice(0, 5).flat(), 'device']),
  { target: ['./src', './server/src', './index.ts'], from: ['./dev', './test', './bench'] },
  { target: ['./contract', './content', './server/src'], from: './src' },
  { target: ['./contract', './content', './src'], from: './server' },
  { target: './contract', from: './content' },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', '**/test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@penside/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{src,contract,content}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Hermes has no global crypto.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'with'].map((property) => ({
          property,
          message: 'Change-by-copy array methods have crashed Hermes release builds.',
        })),
        ...['withTransactionAsync', 'withExclusiveTransactionAsync'].map((property) => ({
          property,
          message: 'Use Database.runTransaction, which holds the mutex and enforces foreign keys.',
        })),
        { property: 'localeCompare', message: 'Slow on Hermes. Compare sort keys.' },
      ],
    },
  },
]);
