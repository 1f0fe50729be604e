const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from itself and from the layers listed for it.
const APP_BASE = ['constants', 'utils', 'league'];
const DEPENDENCIES_BY_LAYER = {
  app: ['components', 'hooks', 'context', 'firebase', ...APP_BASE],
  components: ['hooks', 'context', 'firebase', ...APP_BASE],
  hooks: ['context', 'firebase', ...APP_BASE],
  context: ['hooks', 'firebase', ...APP_BASE],
  services: ['firebase', 'league'],
  utils: ['constants', 'league'],
  constants: [],
  firebase: ['league'],
  functions: ['league'],
  league: [],
  scripts: [],
};
const DIRECTORIES = [...Object.keys(DEPENDENCIES_BY_LAYER), 'dev', 'tests', 'bench'];

const importZones = Object.entries(DEPENDENCIES_BY_LAYER).map(([layer, dependencies]) => ({
  target: `./${layer}`,
  from: DIRECTORIES.filter((name) => name !== layer && !dependencies.includes(name)).map(
    (name) => `./${name}`,
  ),
}));

const APP_FILES = '{app,components,constants,context,hooks,services,utils}/**';

const restrictPackages = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'android',
    'ios',
    'test-results',
    '**/.expo',
    'dev/.runtime',
    'dev/.data',
  ]),
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: ['./index.js', './registerApp.jsx'], from: './dev' }] },
      ],
    },
  },
  {
    files: [APP_FILES],
    rules: restrictPackages('^firebase(/|$)', 'Only firebase/ imports the Firebase SDK.'),
  },
  {
    files: [APP_FILES, 'firebase/**'],
    rules: { 'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS] },
  },
  {
    files: ['league/**'],
    rules: {
      ...restrictPackages(
        '^(react|expo|firebase|node:)',
        'league/ is pure: no React, Firebase or Node.',
      ),
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
      ],
    },
  },
  {
    files: ['{functions,scripts,dev,tests,bench}/**', '*.config.js'],
    languageOptions: { globals: globals.node, parserOptions: { ecmaVersion: 'latest' } },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['tests/app/**'], languageOptions: { globals: globals.jest } },
]);
