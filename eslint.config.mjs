import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import ts from 'typescript-eslint';

const wall = (regex, message) => ({ regex, message });
const folder = names => `^\\.{1,2}/(\\.\\./)*(${names})/`;

const NATIVE_ONLY = [
  '@dr\\.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-(biometrics|blob-util|image-picker|keyboard-controller|keychain|nitro-.*|pdf|quick-.*|share|vision-camera)',
].join('|');

const tooling = wall(folder('dev|test'), 'Nothing shipped imports dev/ or test/.');
const server = wall(folder('functions'), 'Only the contract joins this code to the server.');
const app = wall(folder('src'), 'Only the contract joins this code to the app.');
const react = wall('^react', 'domain/ holds pure rules.');
const firebase = wall('^@?firebase', 'Reach Firebase through the backend that is handed in.');
const adapters = wall(folder('(src/)?native'), 'Use the device that is handed in.');
const nativeOnly = wall(`^(${NATIVE_ONLY})($|/)`, 'Native-only libraries belong in src/native/.');

const walled = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

/** Each root's folders, lowest first. A folder imports only from those before it. */
const LAYERS = {
  domain: [
    'text',
    'time',
    'money',
    'core',
    'calendar',
    'people',
    'signIn',
    'settings',
    'recovery',
    'notices',
    'accounts',
    'transactions',
    'insights',
    'fees',
    'statements',
    'payments',
    'cheques',
    'branches',
    'perks',
    'terms',
    'products',
    'applications',
    'stops',
    'cases',
    'closing',
    'support',
    'customers',
    'instructions',
    'home',
    'staff',
  ],
  'functions/src': [
    'core',
    'calendar',
    'prices',
    'people',
    'access',
    'texts',
    'notices',
    'signIn',
    'settings',
    'recovery',
    'accounts',
    'ledger',
    'transactions',
    'insights',
    'fees',
    'statements',
    'payments',
    'cheques',
    'branches',
    'perks',
    'terms',
    'products',
    'applications',
    'loans',
    'accountStatus',
    'support',
    'stops',
    'cases',
    'closing',
    'customers',
    'instructions',
    'home',
    'staff',
    'migrations',
  ],
};

/** A folder that is not in `LAYERS` may import no other. The files at a root may import them all. */
const downwardsOnly = Object.entries(LAYERS).flatMap(([root, layers]) =>
  readdirSync(`${import.meta.dirname}/${root}`, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => ({
      target: `${root}/${name}`,
      from: root,
      except: layers.includes(name) ? layers.slice(0, layers.indexOf(name) + 1) : [name],
      message: 'Folders import downwards only: see LAYERS in eslint.config.mjs.',
    })),
);

const EXTENSIONS = ['.ts', '.tsx', '.js'];

export default ts.config(
  { ignores: ['.local/', 'android/', 'ios/', '**/lib/'] },
  js.configs.recommended,
  ts.configs.strict,
  reactHooks.configs['recommended-latest'],
  {
    plugins: { 'import-sort': importSort, 'import-x': importX },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      eqeqeq: 'error',
      'import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
      'import-x/no-duplicates': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**', 'domain/**', 'functions/**'],
    rules: {
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: downwardsOnly }],
    },
  },
  walled(['index.js'], tooling, server),
  walled(['domain/**'], tooling, server, app, react, firebase),
  walled(['functions/**'], tooling, app),
  walled(['App.tsx', 'src/**'], tooling, server, firebase, adapters, nativeOnly),
  walled(['src/services/firebase*.ts'], tooling, server, adapters, nativeOnly),
  walled(['src/native/**'], tooling, server),
);
