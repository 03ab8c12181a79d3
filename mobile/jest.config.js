const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.tsx'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry|react-error-boundary|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The presets mock XMLHttpRequest, so requests reach the test server through Node's HTTP client.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/startBackend.js',
  globalTeardown: '<rootDir>/test/support/stopBackend.js',
  // TanStack Query's garbage-collection timers would keep the process alive for minutes.
  forceExit: true,
  maxWorkers: 2,
  testTimeout: 120_000,
  verbose: true,
};
