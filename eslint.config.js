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
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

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
