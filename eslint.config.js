const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A directory of `src/` may import only from the directories after it. */
const LAYERS = [
  'navigation',
  'features',
  'components',
  'ui',
  'services',
  'sync',
  'print',
  'store',
  'domain',
  'platform',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UNTYPED_FILES = [...TEST_FILES, 'test/!(fakes)/**', '**/*.js'];

const NATIVE_PACKAGES = {
  regex:
    '^(expo($|-|/)|@react-native-community/|react-native-(pdf|blob-util|image-crop-picker|screens))',
  message: 'Native packages are used only in src/platform/ios; depend on PlatformServices.',
};
const REACT_PACKAGES = {
  regex: '^(react|@react-navigation)',
  message: 'This layer must not depend on React.',
};
const IOS_ADAPTERS = {
  regex: '(^|/)ios(/|$)',
  message: 'Only entry points import src/platform/ios.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|scripts)/|^node:',
  message: 'src must not import development code.',
};
const BARREL_IMPORTS = {
  regex: '^(lucide-react-native|date-fns)$',
  allowTypeImports: true,
  message: 'Import one icon or function by its path; Metro bundles every export of the index.',
};
const SIBLING_FEATURES = {
  regex: '^\\.\\./(?!\\.\\./)',
  message: 'A feature must not import another feature.',
};
const RAW_CONTROLS = {
  name: 'react-native',
  importNames: [
    'Alert',
    'Button',
    'Linking',
    'Platform',
    'Pressable',
    'Share',
    'Switch',
    'Text',
    'TextInput',
    'TouchableOpacity',
  ],
  message: 'Use the src/ui component, which requires a label, or PlatformServices.',
};

function createLayerConfig(layer, index) {
  const upperLayers = ['App', 'AppRoot', ...LAYERS.slice(0, index)];
  const forbiddenLayers =
    layer === 'ui' ? LAYERS.filter((name) => !['ui', 'platform'].includes(name)) : upperLayers;
  const isBelowReact = index > LAYERS.indexOf('ui') && layer !== 'platform';
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
      message: `src/${layer} must not import that layer.`,
    },
    NATIVE_PACKAGES,
    IOS_ADAPTERS,
    DEVELOPMENT_CODE,
    BARREL_IMPORTS,
    ...(isBelowReact ? [REACT_PACKAGES] : []),
    ...(layer === 'features' ? [SIBLING_FEATURES] : []),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: [...TEST_FILES, 'src/platform/ios/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns, paths: layer === 'ui' ? [] : [RAW_CONTROLS] }],
    },
  };
}

const HERMES_MESSAGE = 'Hermes on iOS lacks this API or implements it incorrectly.';

module.exports = defineConfig(
  { ignores: ['.cache', '**/.expo', 'dist', 'ios', 'dev/device/ios'] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An adapter or fake implements an asynchronous interface with synchronous calls.
      '@typescript-eslint/require-await': 'off',
    },
  },
  LAYERS.map(createLayerConfig),
  {
    files: ['src/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NATIVE_PACKAGES, IOS_ADAPTERS, DEVELOPMENT_CODE, BARREL_IMPORTS] },
      ],
    },
  },
  {
    files: ['src/platform/ios/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEVELOPMENT_CODE,
            {
              regex: `^(\\.\\./){2,}(${LAYERS.join('|')})(/|$)`,
              message: 'src/platform must not import that layer.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Temporal', message: HERMES_MESSAGE },
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Development behavior belongs in a dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='TZDate']",
          message: 'TZDate depends on the device zone at a transition; use resolveInstant.',
        },
      ],
    },
  },
  { files: UNTYPED_FILES, extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node, sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
