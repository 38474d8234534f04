import { builtinModules } from 'node:module';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const FRONTEND_IMPORTS = ['@sureline/frontend', '**/frontend/**'];
const BACKEND_IMPORTS = ['@sureline/backend', '**/backend/**'];
const DEV_IMPORTS = ['@sureline/dev', '**/dev/**', '**/test/**'];
const PLATFORM_IMPORTS = ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', 'node:*'];

/** Builds a config block that forbids `patterns` and `paths` in a workspace's shipped source. */
function restrictImports(workspace, patterns, paths = []) {
  return {
    files: [`${workspace}/**/*.js`],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/dist-native/', '**/.expo/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{backend,bench,test,dev/server}/**', '**/*.{mjs,test.js,config.js}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{frontend,dev,test}/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        cancelAnimationFrame: 'readonly',
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        require: 'readonly',
      },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react-hooks/exhaustive-deps': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    files: ['**/*.web.js', '{test,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['frontend/**/*.test.js', 'test/native/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['frontend/src/**/*.js'],
    ignores: ['frontend/src/styles/**', '**/*.test.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*\\))$/]',
          message: 'Import colours from src/styles.',
        },
      ],
    },
  },
  restrictImports(
    'core',
    [...PLATFORM_IMPORTS, ...FRONTEND_IMPORTS, ...BACKEND_IMPORTS, ...DEV_IMPORTS],
    builtinModules,
  ),
  restrictImports('frontend', [...BACKEND_IMPORTS, ...DEV_IMPORTS]),
  restrictImports('backend', [...FRONTEND_IMPORTS, ...DEV_IMPORTS]),
];
