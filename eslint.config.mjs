import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'tools'];
const FOUNDATION_DIRECTORIES = ['src/api', 'src/store', 'src/platform', 'src/ui'];

/** Files in `target` must not import files in `from`. docs/architecture.md explains the layers. */
const IMPORT_ZONES = [
  { target: ['index.js', 'src', 'core', 'server'], from: TOOLING_DIRECTORIES },
  { target: ['core', 'server'], from: 'src' },
  { target: ['core', 'src'], from: 'server' },
  { target: ['src/features', ...FOUNDATION_DIRECTORIES], from: 'src/app' },
  { target: FOUNDATION_DIRECTORIES, from: 'src/features' },
  {
    target: ['src/app', 'src/features', 'src/api', 'src/store', 'src/ui', 'src/platform/*.{ts,tsx}'],
    from: 'src/platform/native',
  },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '.cache', '**/generated']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Numeric kernels index typed arrays within bounds that the compiler cannot prove.
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  { files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*'] }],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'fetch', 'window', 'document'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        'Buffer',
        'process',
        'window',
        'document',
        'localStorage',
        '__DEV__',
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: { 'import-x/no-restricted-paths': 'off' },
  },
);
