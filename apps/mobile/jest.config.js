const { dirname } = require('node:path');

const REAL = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Through the React Compiler, as in the app. */
const babel = (platform) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
];

const project = (platform, files) => ({
  testMatch: [`**/${files}`],
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: dirname(require.resolve('./package.json')),
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The source, which Metro takes too: the compiled copy's callbacks are not made worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^axios$': require.resolve('axios'),
  },
  transform: { '\\.[jt]sx?$': babel(platform), '\\.mjs$': babel(platform) },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|standard-navigation|d3-dsv|p-limit|yocto-queue))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // renderRouter turns fake timers on, and these tests talk to a real server in real time.
  fakeTimers: { doNotFake: REAL },
});

module.exports = {
  projects: [project('ios', '*.test.tsx'), project('android', '*.platforms.test.tsx')],
  testTimeout: 90_000,
  maxWorkers: 2,
};
