import js from '@eslint/js';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import testingLibrary from 'eslint-plugin-testing-library';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/__tests__/**', '**/test/**', 'e2e/**'];

const notShipped = { regex: '(^|/)(dev|test)/', message: 'Shipped code cannot use dev/ or test/.' };
const anotherApp = {
  regex: '^@rigseat/(mobile|server|web)|/(mobile|server|web)/src/',
  message: 'Apps share code through @rigseat/domain.',
};
const outsideDomain = {
  regex: String.raw`^(?!zod$|luxon$|\.)`,
  message: 'The domain imports only zod and luxon.',
};

const asksWhereItRuns = [
  "Identifier[name='__DEV__']",
  "MemberExpression[object.name='process'][property.name='env']",
  "MemberExpression[object.type='MetaProperty'][property.name='env']",
  "BinaryExpression[left.property.name='OS'][right.value='web']",
].map((selector) => ({ selector, message: 'An entry point hands the difference in.' }));

const readsTheClock = [
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name=/^Date(Time)?$/][callee.property.name='now']",
].map((selector) => ({ selector, message: 'The time is a parameter.' }));

const knowsExpress = {
  selector: "ImportDeclaration[source.value='express']",
  message: 'In a feature, only routes.ts knows Express.',
};
const holdsSql = [
  "ImportDeclaration[source.value='kysely']",
  'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom|query)$/]',
].map((selector) => ({ selector, message: 'In a feature, only query files hold SQL.' }));

const features = 'apps/server/src/features';

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/coverage',
    'test-results',
    'apps/mobile/android',
    'apps/mobile/ios',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { perfectionist, unicorn },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-imports': [
        'error',
        {
          internalPattern: ['^@/', '^@rigseat/'],
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index'], 'unknown'],
        },
      ],
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-named-exports': 'error',
      'perfectionist/sort-named-imports': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-useless-promise-resolve-reject': 'error',
      'unicorn/no-useless-spread': 'error',
      'unicorn/numeric-separators-style': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-number-properties': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
  },
  {
    files: ['apps/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [notShipped, anotherApp] }],
      'no-restricted-syntax': ['error', ...asksWhereItRuns],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['packages/domain/src/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: [notShipped, anotherApp, outsideDomain] }],
      'no-restricted-syntax': ['error', ...asksWhereItRuns, ...readsTheClock],
    },
  },
  {
    files: [`${features}/**/*.ts`],
    ignores: tests,
    rules: { 'no-restricted-syntax': ['error', ...asksWhereItRuns, ...holdsSql, knowsExpress] },
  },
  {
    files: [`${features}/*/routes.ts`],
    rules: { 'no-restricted-syntax': ['error', ...asksWhereItRuns, ...holdsSql] },
  },
  {
    files: [`${features}/*/{queries,*Queries}.ts`],
    rules: { 'no-restricted-syntax': ['error', ...asksWhereItRuns, knowsExpress] },
  },
  {
    files: ['apps/server/src/{main,createDepartment}.ts'],
    rules: { 'no-console': 'off', 'no-restricted-syntax': 'off' },
  },
  { files: ['apps/{mobile,web}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['apps/mobile/test/**/*.{ts,tsx}'], extends: [testingLibrary.configs['flat/react']] },
);
