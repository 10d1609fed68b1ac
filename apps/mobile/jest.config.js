// Expo would replace Node's fetch with its own, which needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// No screen may depend on the device's time zone.
process.env.TZ = 'America/Los_Angeles';

const packagesToTransform = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'arktype',
  '@ark',
  'arkregex',
  '@lingui',
  '@messageformat',
  'lucide-react-native',
  'ofetch',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  // Without `engine`, Babel would also compile the classes and async functions that Hermes runs natively.
  const transformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${packagesToTransform.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // renderRouter fakes timers for the first render. Passing a fake handle to the real clearImmediate hangs Node.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'setTimeout', 'clearTimeout'] },
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/{acceptance,adapters}/*.test.{ts,tsx}']),
  ],
  globalSetup: '<rootDir>/test/support/start-servers.ts',
  globalTeardown: '<rootDir>/test/support/stop-servers.ts',
  // Each worker has its own server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 120_000,
};
