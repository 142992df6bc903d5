import { readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Top to bottom. A layer imports only from itself and the layers below it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'src/components',
  'src/hooks',
  'src/contexts',
  'src/stores',
  'src/services',
  'src/data',
  'src/adapters',
  'src/types',
  'src/domain',
  'src/constants',
];
const ADAPTER_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf('app'), LAYERS.indexOf('src/adapters'));
const SHARED_AREAS = ['common', 'charts'];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports run downward only.',
}));
const areaZones = readdirSync(new URL('src/components', import.meta.url)).map((area) => ({
  target: `src/components/${area}`,
  from: 'src/components',
  except: area === 'common' ? [area] : [...new Set([area, ...SHARED_AREAS])],
  message: 'Areas do not import each other. Compose them in app/.',
}));
const zones = [
  ...layerZones,
  ...areaZones,
  {
    target: ADAPTER_FREE_LAYERS,
    from: 'src/adapters',
    message: 'Only entry points import adapters.',
  },
  { target: ['index.ts', 'functions'], from: ['dev', 'test'] },
  { target: 'functions', from: ['app', 'src'], message: 'functions/ deploys by itself.' },
];

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.local/',
      'functions/lib/',
      'android/',
      'ios/',
      'test-results/',
    ],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src,functions/src}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(firebase|@react-native-(async-storage|community)/|expo-(?!font|linear-gradient|status-bar))',
              message: 'Only src/adapters calls Firebase and device services.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo|firebase|zustand)', message: 'The domain layer is pure.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
      ],
    },
  },
  {
    files: ['test/**', '**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright fixtures call a function named `use`.
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
);
