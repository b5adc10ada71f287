import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

/** A folder's source may not import the named folders, nor anything in `others`. */
const mayNotImport = (folder, folders, others = []) => ({
  files: [`${folder}/**`],
  ignores: [...TESTS, '**/*.config.{js,ts}'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
            message: 'Imports run mobile → core, and server → collector → catalog → core.',
          },
          ...others,
        ],
      },
    ],
  },
});
const noNode = { regex: '^node:', message: 'This code runs on the phone.' };

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'mobile/android/', 'mobile/ios/', 'mobile/expo-env.d.ts']),
  {
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, typescript.configs.strict],
  },
  {
    files: ['mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile` } } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['scripts/*.js'], rules: { 'no-undef': 'off' } }, // tsc checks these names
  mayNotImport('core', ['catalog', 'collector', 'server', 'mobile'], [noNode]),
  mayNotImport('catalog', ['core', 'collector', 'server', 'mobile']),
  mayNotImport('collector', ['core', 'server', 'mobile']),
  mayNotImport('server', ['core', 'mobile']),
  mayNotImport('mobile', ['core', 'catalog', 'collector', 'server'], [noNode]),
);
