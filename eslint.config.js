const reactNativeConfig = require('@react-native/eslint-config/flat');

const BROWSER_GLOBALS = [
  'window',
  'document',
  'localStorage',
  'location',
  'navigator',
  'crypto',
];
const MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
  { property: 'formatToParts' },
  { property: 'toSorted' },
];
const NUMBER_NAME = '/^(length|size|days|minutes)$|Count$/';

/** Imports run one way: screens → models → services → utils. Nothing in `src/` imports `dev/`. */
function restrictImports(directory, forbiddenPatterns) {
  return {
    files: [`${directory}/**/*.js`],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/**', ...forbiddenPatterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['artifacts/', 'server/', 'android/', 'ios/', '**/*.d.ts'] },
  ...reactNativeConfig,
  {
    rules: {
      // The project has no Flow types.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      // `observer(function Name() {})` repeats the name, so that stack traces show it.
      'no-shadow': 'off',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS lacks this Intl.NumberFormat option.',
        },
        {
          selector: `JSXExpressionContainer LogicalExpression[operator="&&"] > .left:matches([name=${NUMBER_NAME}], [property.name=${NUMBER_NAME}], LogicalExpression:matches([right.name=${NUMBER_NAME}], [right.property.name=${NUMBER_NAME}]))`,
          message:
            'A 0 outside <Text> is an error on a phone. Compare the number.',
        },
        {
          selector: 'Property[key.name="fontWeight"]',
          message:
            'Android loses a custom font that has a fontWeight. Use a family of `fonts`.',
        },
        {
          selector:
            'Property[key.name=/^(elevation|shadow(Color|Offset|Opacity|Radius))$/]',
          message: 'This shadow is drawn on one platform only. Use boxShadow.',
        },
        {
          selector: 'JSXOpeningElement[name.name="Modal"]',
          message:
            'A native modal covers toasts and blocks a second modal on iOS. Use BottomSheet.',
        },
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': [
        'error',
        { skip: ['AppText', 'FigureText'] },
      ],
      'react-native/no-unused-styles': 'error',
    },
  },
  restrictImports('src', []),
  restrictImports('src/screens', ['axios', '**/services/**']),
  restrictImports('src/components', [
    '**/screens/**',
    '**/models/**',
    '**/services/**',
    '**/useAppStore',
  ]),
  restrictImports('src/models', ['**/screens/**', '**/components', '**/hooks']),
  restrictImports('src/services', [
    '**/screens/**',
    '**/components',
    '**/models/**',
  ]),
  restrictImports('src/utils', [
    '**/screens/**',
    '**/components',
    '**/models/**',
    '**/services/**',
  ]),
  {
    files: ['dev/**', 'e2e/**', '**/*.test.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        AbortSignal: 'readonly',
        Blob: 'readonly',
        Buffer: 'readonly',
        location: 'readonly',
      },
    },
  },
  {
    files: ['dev/testing/**', 'jest.setup.js'],
    languageOptions: {
      globals: {
        jest: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
        expect: 'readonly',
      },
    },
  },
];
