const expoPreset = require('jest-expo/jest-preset');

/** Packages that ship ES modules or Flow, as name prefixes. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/server/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@domain/(.*)$': '<rootDir>/server/src/domain/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The React Native build of axios needs a working XMLHttpRequest, which Jest lacks.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  globals: { __DEV__: true },
  setupFiles: ['<rootDir>/test/setup/sharedModules.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/setup/sharedModules.ts', '<rootDir>/test/setup/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.ts'],
  };
}

module.exports = {
  // The first render of a test file loads every route, which takes minutes with a cold Babel cache.
  testTimeout: 240_000,
  maxWorkers: process.env.CI ? '100%' : '50%',
  projects: [
    { ...nodeOptions, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/test/sync/**'] },
    {
      ...nodeOptions,
      displayName: 'sync',
      testMatch: ['**/test/sync/*.test.ts'],
      globalSetup: '<rootDir>/test/sync/support/startServer.ts',
      globalTeardown: '<rootDir>/test/sync/support/stopServer.ts',
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
