import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', 'data', 'apps/mobile/build', 'apps/mobile/android', 'apps/mobile/ios']),
  { files: ['apps/mobile/**/*.{js,ts,tsx}'], extends: [reactNative] },
  {
    files: ['apps/mobile/**/*.js'],
    languageOptions: { parserOptions: { requireConfigFile: false } },
  },
  { ignores: ['apps/mobile/**'], extends: [js.configs.recommended, typescript.configs.strict] },
  { ignores: ['apps/mobile/**'], languageOptions: { globals: globals.node } },
  {
    files: ['{packages,apps}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-void': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
);
