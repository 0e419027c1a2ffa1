import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const SHIPPED_PATHS = ['index.js', 'App.js', 'i18n.js', 'src', 'rules/src', 'server/src'];

// Imports run one way: screens → hooks → services → rules.
const IMPORT_ZONES = [
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'bench', 'server/test', 'rules/test'] },
  { target: 'rules/src', from: ['src', 'server'] },
  { target: 'server/src', from: 'src' },
  { target: 'src', from: 'server' },
  {
    target: ['src/services', 'src/helpers', 'src/core'],
    from: ['src/screens', 'src/navigation', 'src/components', 'src/hooks', 'src/context'],
  },
  {
    target: ['src/hooks', 'src/context'],
    from: ['src/screens', 'src/navigation', 'src/components'],
  },
  { target: 'src/components', from: ['src/screens', 'src/navigation', 'src/services'] },
  { target: 'src/screens', from: ['src/navigation', 'src/services'] },
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'rules/test/**', '*.config.*'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/app/**'],
    languageOptions: { globals: globals.jest },
  },
]);
