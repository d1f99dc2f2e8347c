import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const inSrc = folders => folders.map(folder => `src/${folder}`);

// These run in plain Node as well as on the phone, and are handed their device adapters.
const LOGIC = inSrc([
  'actions',
  'api',
  'authentication',
  'database',
  'reducers',
  'selectors',
  'sync',
  'till',
]);
const INTERFACE = inSrc([
  'device',
  'globalStyles',
  'hooks',
  'localization',
  'navigation',
  'pages',
  'parts',
  'widgets',
]);

const ONE_WAY_IMPORTS = [
  {
    target: 'domain',
    from: ['src', 'server', 'web'],
    message: 'The rules depend on neither side.',
  },
  { target: 'server', from: ['src', 'web'], message: 'The server and the app share only domain/.' },
  { target: 'src', from: ['server', 'web'], message: 'The server and the app share only domain/.' },
  { target: ['domain', 'server', 'src', 'web'], from: ['bench', 'scripts', 'tests'] },
  {
    target: 'server/storage/migrations',
    from: '.',
    except: ['server/storage/migrations', 'node_modules'],
    message: 'A migration must do the same for ever, so it keeps its own copy of any rule.',
  },
  { target: LOGIC, from: INTERFACE, message: 'Logic is handed what it needs by the store.' },
  {
    target: inSrc(['device', 'widgets']),
    from: [...LOGIC, ...inSrc(['navigation', 'pages', 'parts'])],
    message: 'Widgets know nothing about shops.',
  },
  { target: 'src/parts', from: 'src/pages', message: 'A shared part belongs to no page.' },
];

const NOT_IN_HERMES = 'Hermes, which runs the phone app, lacks it.';
const GLOBALS_NOT_IN_HERMES = ['structuredClone', 'TextDecoder'];
const METHODS_NOT_IN_HERMES = ['toSorted', 'groupBy', 'fromAsync'];

const forbidPackages = (group, message) => ['error', { patterns: [{ group, message }] }];

export default [
  { ignores: ['android/', 'coverage/', 'data/', 'dist/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    settings: { 'import/ignore': ['node_modules', '\\.json$'], react: { version: 'detect' } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: ONE_WAY_IMPORTS }],
      // The plugin cannot follow a package's `exports`; the bundlers and tests check those.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useShop$' }],
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    ignores: ['domain/**', 'src/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: ['domain/**', 'server/**'],
    // An installed server has no devDependencies.
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['domain/**', 'src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_NOT_IN_HERMES.map(name => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...METHODS_NOT_IN_HERMES, ...GLOBALS_NOT_IN_HERMES].map(property => ({
          property,
          message: NOT_IN_HERMES,
        })),
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': forbidPackages(['node:*', 'react*'], 'The rules are pure.') },
  },
  {
    files: LOGIC.map(folder => `${folder}/**`),
    rules: {
      'no-restricted-imports': forbidPackages(
        ['react-native', '@react-native*', '@react-navigation/*'],
        'This code also runs in plain Node.'
      ),
    },
  },
  {
    files: ['src/**'],
    languageOptions: { globals: globals['react-native'] },
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: "[name='blurOnSubmit']",
          message: 'The browser build ignores it: use submitBehavior.',
        },
        {
          selector: "ImportSpecifier[imported.name='TextInput']",
          message: 'Use TextField or BareInput, which keep what a scanner types whole.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/^ +$/], JSXExpressionContainer[expression.value=" "])',
          message: 'On a phone, even a space must be inside a text.',
        },
      ],
    },
  },
  {
    files: [
      'src/device/*.web.js',
      'src/device/browserCamera/**',
      'web/**',
      'bench/browser/**',
      'tests/browser/**',
      'tests/support/browser/**',
    ],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
];
