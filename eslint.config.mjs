import js from '@eslint/js';
import checkFile from 'eslint-plugin-check-file';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { missingGlobals, missingProperties } from './tools/hermes-rules.mjs';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  { ignores: ['dist', '.expo', 'android', 'ios'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'check-file': checkFile },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Routes are named after their paths, and device fakes after their packages.
    ignores: ['src/app/**', 'test/device/**'],
    rules: {
      'check-file/filename-naming-convention': [
        'error',
        { '**/*': 'KEBAB_CASE' },
        { ignoreMiddleExtensions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    // The simulator's core runs on a phone too, as the demo.
    files: ['src/**', 'simulator/**'],
    ignores: [...tests, '**/*.web.*', 'simulator/cli*', 'simulator/listeners/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': ['error', ...missingProperties],
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // A log line could hold a password or a voucher code.
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...missingProperties,
        { object: 'Math', property: 'random', message: 'Codes are money: use @/platform/random.' },
      ],
    },
  },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
