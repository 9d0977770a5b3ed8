const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_LAYERS = ['hooks', 'screens', 'navigation'];
const ALL_LAYERS = [
  ...UI_LAYERS,
  'components',
  'context',
  'store',
  'domain',
  'schemas',
  'services',
  'utils',
];
const UI_IMPORTS = ALL_LAYERS.filter((layer) => layer !== 'services');

const ALLOWED_IMPORTS = {
  utils: [],
  schemas: [],
  services: ['utils'],
  context: ['utils'],
  domain: ['schemas', 'utils'],
  store: ['domain', 'schemas', 'utils'],
  components: ['context', 'domain', 'utils'],
  hooks: UI_IMPORTS,
  screens: UI_IMPORTS,
  navigation: UI_IMPORTS,
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';
const HERMES_RESTRICTIONS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const SIGN_DISPLAY_RESTRICTION = {
  selector: 'Property[key.name="signDisplay"]',
  message: HERMES_MESSAGE,
};

const PURITY_MESSAGE = 'Domain functions are pure: pass the value as a parameter.';

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './tests', './benchmarks'] }] },
      ],
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
      'no-restricted-syntax': ['error', SIGN_DISPLAY_RESTRICTION],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react|@reduxjs|redux|uuid)|/styles$' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_RESTRICTIONS,
        { object: 'Date', property: 'now', message: PURITY_MESSAGE },
        { object: 'Math', property: 'random', message: PURITY_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        SIGN_DISPLAY_RESTRICTION,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: PURITY_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['tests/**', 'benchmarks/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['scripts/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
]);
