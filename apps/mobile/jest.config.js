const { availableParallelism } = require('node:os');
const { dirname } = require('node:path');

const transformer = (platform) => ['<rootDir>/src/testing/jest/transformer.js', { platform }];

const project = (platform, files) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: dirname(require.resolve('./package.json')),
  roots: ['<rootDir>/src'],
  testMatch: [`**/${files}`],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^axios$': require.resolve('axios'),
  },
  transform: { '\\.[jt]sx?$': transformer(platform), '\\.[cm]js$': transformer(platform) },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|@tanstack|standard-navigation|d3-dsv|p-limit|yocto-queue))',
    '/node_modules/(expo-router/build|react-native-reanimated/plugin|@react-native/babel-preset)/',
    '/testing/jest/',
  ],
  globalSetup: '<rootDir>/src/testing/jest/startStandInHost.js',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // Timers run by themselves, since the server is real. They are Jest's so that a test can skip a
  // wait, and so that a killed app's can be cleared.
  fakeTimers: {
    advanceTimers: 4,
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  },
});

module.exports = {
  projects: [project('ios', '*.test.tsx'), project('android', '*.platforms.test.tsx')],
  // Room for several of the long first waits that src/testing/setup.ts allows.
  testTimeout: 400_000,
  // Every core, since half of a screen test is waiting, but not more than a laptop's memory holds.
  maxWorkers: Math.min(availableParallelism(), 6),
};
