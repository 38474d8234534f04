const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship ES modules, besides those that jest-expo already transforms. */
const ES_MODULE_PACKAGES = ['@shopify/react-native-skia', 'uuid'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/../test/native/setup.js',
    ],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
