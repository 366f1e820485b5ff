import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const PRODUCTION_FILES = ['index.js', 'registerApp.js', 'app/**/*.js', 'src/**/*.js', 'functions/**/*.js'];
const PHONE_FILES = ['app/**/*.js', 'src/**/*.js', 'functions/domain/**/*.js'];
const SHARED_DIRECTORIES = ['components', 'constants', 'contexts', 'hooks', 'services', 'utils'].map(
  (directoryName) => `./src/${directoryName}`,
);

const importZones = [
  {
    target: ['./index.js', './registerApp.js', './app', './src', './functions'],
    from: ['./dev', './test', './bench'],
    message: 'Production code must work with dev/, test/ and bench/ deleted.',
  },
  {
    target: ['./app', './src/features', ...SHARED_DIRECTORIES],
    from: './src/adapters',
    message: 'Only an entry point imports adapters. Call useServices().',
  },
  {
    target: ['./functions/features', './functions/runtime', './functions/parsers'],
    from: './functions/adapters',
    message: 'Only an entry point imports adapters. Read the service from the handler context.',
  },
  { target: SHARED_DIRECTORIES, from: './src/features', message: 'Shared code must not import a feature.' },
  { target: ['./app', './src'], from: './functions', except: ['./domain'] },
  { target: './functions/domain', from: './functions', except: ['./domain'] },
  { target: './functions', from: ['./app', './src'] },
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'supportedValuesOf'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'assets/generated/', 'android/', 'ios/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // The plugin's resolver ignores the "exports" field of packages, so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
    },
  },
  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...propertiesMissingInHermes.map((entry) => ({ ...entry, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', 'date-fns-tz', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import a subpath. Metro bundles the whole index module.',
        })),
        { name: '@expo/vector-icons/MaterialCommunityIcons', message: 'Use Icon, which bundles only the used glyphs.' },
      ],
    },
  },
  {
    files: ['src/**/*.test.js', 'test/{acceptance,app}/**/*.js', 'test/support/app/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
]);
