const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

/** Imports point one way: navigation → features → shared → domain, and functions → domain. */
const importZones = [
  {
    target: ['./index.ts', './src', './domain', './functions'],
    from: ['./dev', './tests', './benchmarks'],
  },
  { target: './domain', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
  { target: ['./src/shared', './src/adapters'], from: ['./src/features', './src/navigation'] },
  { target: './src/features', from: './src/navigation' },
  {
    target: ['./src/shared', './src/features', './src/navigation'],
    from: './src/adapters',
    except: ['./types.ts'],
  },
  ...readdirSync('src/features').map((feature) => ({
    target: [`./src/features/!(${feature})/**`, './src/navigation/**'],
    from: `./src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const barrelImports = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/onest',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel adds the whole package to the bundle.',
}));

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: 600 },
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,domain,functions,tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An adapter implements an asynchronous interface even where its own call is synchronous.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**', 'domain/**', 'functions/src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    files: ['src/features/**', 'src/navigation/**'],
    ignores: [...TEST_FILES, '**/api/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [{ regex: '^firebase', message: 'Only api/ calls the backend.' }],
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [{ regex: '^(react|expo|firebase)', message: 'domain/ is pure.' }],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/shared/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour of the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Use a text variant of the theme.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Jest's matchers and Firestore's document data are typed `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
      // Playwright reads a fixture's dependencies from its destructuring pattern.
      'no-empty-pattern': 'off',
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
);
