function defineProject(platform, testPattern) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: [testPattern],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['./jest.setup.js'],
    transform: { '^.+\\.(js|ts|tsx)$': './dev/testing/babelTransformer.js' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|victory|mobx|iconsax|uuid|standard-navigation))',
    ],
  };
}

// Every test runs as iOS. A `*.platforms.test.js` file runs as Android too.
module.exports = {
  projects: [
    defineProject('ios', '**/*.test.js'),
    defineProject('android', '**/*.platforms.test.js'),
  ],
  testTimeout: 60000,
};
