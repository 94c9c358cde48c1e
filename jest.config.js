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
  transformIgnorePatterns: [
    presetPattern.replace('(?!(', `(?!(${TRANSPILED_PACKAGES.join('|')}|`),
    ...otherPatterns,
  ],
  clearMocks: true,
};

function createNativeProject(platform, testMatch) {
  // The same Babel options as the bundler's, so tests run the React Compiler's output.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  };
}

module.exports = {
  watchman: false,
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.node.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createNativeProject('ios', ['**/*.test.ts?(x)', '!**/*.node.test.ts']),
    createNativeProject('android', ['**/*.platform.test.ts?(x)']),
  ],
};
