import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', 'vitest.config.ts'];
const PHONE_FILES = ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_APIS = [
  ...['toSorted', 'formatToParts', 'forUpdate', 'modifyEnd'].map((property) => ({ property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{ios,android}']),
  javascript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  // A fake implements an asynchronous interface without waiting for anything.
  { files: ['dev/**/*.{ts,tsx}'], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/fakes/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
        'crypto',
        'Buffer',
        '__DEV__',
      ],
    },
  },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
);
