const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import itself and the layers listed after it.
const APP_LAYERS = [
  ['app/app'],
  ['app/src/screens'],
  ['app/src/features'],
  ['app/src/components'],
  ['app/src/hooks', 'app/src/providers'],
  ['app/src/services'],
  ['app/src/stores', 'app/src/lib'],
  ['app/src/models'],
];

const LAYER_ZONES = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see APP_LAYERS in eslint.config.js.',
}));

const DEVICE_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-picker/*',
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-router',
    '!expo-status-bar',
    'react-native-passkeys',
    'react-native-view-shot',
    'react-native-webview',
  ],
  allowTypeImports: true,
  message: 'Only src/native imports a device package; call it through an adapter.',
};

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB to the bundle.',
};

const RESTRICTED_SYNTAX = [
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message: 'NativeWind drops a function style on iOS and Android; use an active: class.',
  },
  {
    selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
    message: 'Colours belong in config/designTokens.json.',
  },
  {
    selector: 'BinaryExpression > Literal[value="web"], Property[key.name="web"]',
    message: 'The app has no browser code path; hand a stand-in in from dev/.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|RelativeTimeFormat|ListFormat|Segmenter|Locale)$/], MemberExpression[property.name=/^(formatToParts|toSorted)$/], Property[key.name="notation"]',
    message: 'Hermes does not implement this API on every platform.',
  },
];

module.exports = defineConfig([
  globalIgnores(['api', '.local', '**/.expo', '**/.venv', 'app/src/generated']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/tests/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: ['app/tests/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...LAYER_ZONES,
            { target: 'app', from: ['dev', 'e2e'], message: 'Product code never imports dev/.' },
            {
              target: [...APP_LAYERS.flat(), 'app/src/registerApp.tsx'],
              from: 'app/src/native',
              message: 'Only the production entry imports src/native.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/{app,src}/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['.*[lL]abel', '.*[tT]itle', 'placeholder', 'message'] },
          callees: { exclude: ['t', '.*(format|get|render)[A-Z].*'] },
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto'],
      'no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns: [DEVICE_PACKAGES] }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    // Playwright requires a fixture to destructure its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['app/src/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_BARREL] }] },
  },
]);
