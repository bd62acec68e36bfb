const PLATFORM_INDEPENDENT_TESTS = '<rootDir>/test/(services|theme|utils)/';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};

module.exports = {
  // With a cold cache, the first screen test of a worker transforms the whole app.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo/ios' },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testPathIgnorePatterns: [PLATFORM_INDEPENDENT_TESTS],
    },
  ],
};
