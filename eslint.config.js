const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'utils'];

const layerZones = LAYERS.slice(1).map((layer) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, LAYERS.indexOf(layer)).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

const releaseZone = {
  target: ['./src', './index.js'],
  from: ['./dev', './e2e', './test'],
  message: 'Release code must not import development or test code.',
};

const domGlobals = [
  'alert',
  'confirm',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'prompt',
  'sessionStorage',
  'window',
  // Without these entries, an undeclared variable of the same name passes no-undef.
  'close',
  'event',
  'length',
  'name',
  'open',
  'screen',
  'status',
  'top',
].map((name) => ({ name, message: 'React Native has no DOM.' }));

const MISSING_IN_HERMES = 'Hermes does not implement it.';
const TIME_ZONE_MESSAGE = 'Named time zones are unreliable in Hermes; use branch-local times.';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '{,dev/}{android,ios}/',
    'coverage/',
    'playwright-report/',
    'server/',
    'src/services/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // axios documents axios.create(), although it also has a named export `create`.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [releaseZone, ...layerZones] },
      ],
      'no-restricted-globals': [
        'error',
        ...domGlobals,
        { name: 'crypto', message: `${MISSING_IN_HERMES} Use expo-crypto.` },
      ],
      'no-restricted-imports': ['error', { name: '@date-fns/tz', message: TIME_ZONE_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'PluralRules', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_IN_HERMES },
        { property: 'formatToParts', message: 'It is unreliable in Hermes.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            '[callee.property.name=/^(DateTimeFormat|toLocale(Date|Time)?String)$/] > ObjectExpression > Property[key.name="timeZone"][value.value!="UTC"]',
          message: TIME_ZONE_MESSAGE,
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'dev/scripts/**/*.{js,mjs}', 'e2e/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**/*.js'],
    // The rule mistakes the `use` callback of a Playwright fixture for the React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
