const expoPreset = require('jest-expo/jest-preset');

// Packages that publish only ES modules or untranspiled source, in addition to Expo's list.
const TRANSPILED_PACKAGES = [
  '@gorhom',
  '@legendapp',
  '@notifee',
  'nativewind',
  'rn-emoji-keyboard',
];

const [expoIgnorePattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  clearMocks: true,
  globalSetup: '<rootDir>/test/setup/startServer.ts',
  globalTeardown: '<rootDir>/test/setup/stopServer.ts',
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/mocks/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: '<rootDir>/test/setup/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/storage.ts',
      '<rootDir>/test/setup/network.ts',
      '<rootDir>/test/setup/native.ts',
    ],
    transformIgnorePatterns: [
      expoIgnorePattern.replace('(?!(', `(?!(${TRANSPILED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/storage.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
