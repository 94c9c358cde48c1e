const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Packages that publish only ES modules or untranspiled source, in addition to the preset's own.
const TRANSPILED_PACKAGES = [
  '@backpackapp-io',
  '@shopify/flash-list',
  'gifted-charts-core',
  'ts-fsrs',
  'uuid',
];

const [presetPattern, ...otherPatterns] = transformIgnorePatterns;

const shared = {
  roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [
    presetPattern.replace('(?!(', `(?!(${TRANSPILED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  clearMocks: true,
};

const native = {
  ...shared,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
};

module.exports = {
  watchman: false,
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.node.test.ts'],
    },
    {
      ...native,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.ts?(x)', '!**/*.node.test.ts'],
    },
    {
      ...native,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.platform.test.ts?(x)'],
    },
  ],
};
