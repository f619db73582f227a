import js from '@eslint/js';
import reactNativeCore from '@react-native/eslint-plugin';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const OPEN_TO_CLIENTS = [
  'theme',
  'utils',
  'assets',
  'functions/contract',
  'app.json',
];
const SCREEN_IMPORTS = ['components', 'hooks', 'store', 'services'];
const SHELL_IMPORTS = ['navigation', 'context', 'screens', ...SCREEN_IMPORTS];

// What each layer may import, besides itself and OPEN_TO_CLIENTS.
const CLIENT_LAYERS = {
  'index.js': ['App.js', 'runtime.js', 'adapters'],
  'runtime.js': ['store', 'repositories'],
  'App.js': SHELL_IMPORTS,
  navigation: SHELL_IMPORTS,
  screens: SCREEN_IMPORTS,
  components: [],
  hooks: ['context', 'store', 'services'],
  context: ['store', 'services'],
  store: ['services'],
  services: [],
  repositories: [],
  adapters: [],
  theme: [],
  utils: [],
  backoffice: ['components', 'reactNativeWeb.config.mjs'],
};

const IMPORT_MESSAGE =
  'docs/architecture.md lists what each directory may import.';

const createZone = (target, allowedPaths) => ({
  target,
  from: '.',
  except: [...new Set([target, 'node_modules', ...allowedPaths])],
  message: IMPORT_MESSAGE,
});

// A folder of services/ or components/ may import only from the rows above its own.
const FOLDER_ROWS = [
  ['common'],
  ['catalog', 'records'],
  ['passes'],
  ['perks', 'parks'],
  ['visits'],
  ['nights', 'payback', 'reminders'],
  ['backup', 'spreadsheets'],
];

const listFolderZones = layer =>
  FOLDER_ROWS.flatMap((folders, rowIndex) =>
    folders.map(folder => ({
      target: `${layer}/${folder}`,
      from: layer,
      except: [folder, ...FOLDER_ROWS.slice(0, rowIndex).flat()],
      message: IMPORT_MESSAGE,
    })),
  );

const zones = [
  ...['services', 'components'].flatMap(listFolderZones),
  ...Object.entries(CLIENT_LAYERS).map(([layer, allowedPaths]) =>
    createZone(layer, [...allowedPaths, ...OPEN_TO_CLIENTS]),
  ),
  createZone('functions', []),
  createZone('functions/contract', ['functions/node_modules']),
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
  message: 'Define colors in theme/.',
};

const CLOCK_READ = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Take the time as a parameter, from the clock adapter.',
};

const restrictPackages = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group }] }],
});

export default [
  {
    ignores: [
      '.dev/',
      '__tests__/fixtures/',
      'android/',
      'ios/',
      'build/',
      'functions/backoffice-dist/',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {
      '@react-native': reactNativeCore,
      import: importPlugin,
      'react-hooks': reactHooks,
      'react-native': reactNative,
    },
    languageOptions: { globals: globals['shared-node-browser'] },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.mjs', '.json'] } },
    },
    rules: {
      '@react-native/no-deep-imports': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', COLOR_LITERAL],
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  { files: ['theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: [
      '{components,hooks,screens,services,store,utils}/**',
      'functions/contract/**',
    ],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, CLOCK_READ] },
  },
  {
    files: ['services/**'],
    rules: restrictPackages('react', 'react-*', '@react-*', 'axios'),
  },
  {
    files: ['components/**'],
    rules: restrictPackages('react-redux', '@react-navigation/*', 'axios'),
  },
  { files: ['functions/contract/**'], rules: restrictPackages('firebase*') },
  {
    files: [
      '{__tests__,dev,functions}/**',
      '**/*.config.{js,mjs}',
      '.prettierrc.js',
    ],
    ignores: ['functions/contract/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{__tests__,backoffice,dev}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
];
