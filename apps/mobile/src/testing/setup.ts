import 'react-native-gesture-handler/jestSetup';
import './failOnWarnings';

import { setMaxListeners } from 'node:events';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { appStateChanges, phone } from './native/phone';

jest.mock('expo-file-system', () => require('./native/fileSystem'));
jest.mock('expo-sqlite', () => require('./native/sqlite'));
jest.mock('expo-secure-store', () => require('./native/secureStore'));
jest.mock('@react-native-async-storage/async-storage', () => require('./native/asyncStorage'));

// Expo's own web versions of these two native modules run on Node's WebCrypto.
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  __esModule: true,
  default: { randomUUID: () => require('node:crypto').randomUUID() },
}));
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const web = require('expo-crypto/build/aes/ExpoCryptoAES.web');
  const { SealedData } = web.default;
  const fromCombined = SealedData.fromCombined.bind(SealedData);
  SealedData.fromCombined = (combined: unknown, config: unknown) => {
    if (typeof combined === 'string') throw new Error('The Android module takes bytes only');
    return fromCombined(combined, config);
  };
  return web;
});

jest.mock('expo-localization', () => {
  const { phone: settings } = require('./native/phone');
  return {
    getLocales: () => [{ languageCode: settings.language }],
    getCalendars: () => [{ timeZone: settings.timeZone }],
  };
});

// On Android it fails at import without its native module. A test that picks has a mock of its own.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

jest.mock('expo-notifications', () => require('./native/notifications').expoNotifications);
jest.mock('expo-task-manager', () => require('./native/tasks').expoTaskManager);
jest.mock('expo-background-task', () => require('./native/tasks').expoBackgroundTask);

jest.mock('@react-native-community/netinfo', () => {
  const { connectionChanges, phone: settings } = require('./native/phone');
  return {
    configure: () => undefined,
    addEventListener(listener: (state: object) => void) {
      listener({ isConnected: settings.isConnected, type: settings.networkType });
      return connectionChanges.add(listener);
    },
  };
});

// A browser only logs a bad path. Android's parser throws, which ends the app.
jest.mock('react-native-svg', () => {
  const svg = jest.requireActual('react-native-svg');
  function Path(props: { d?: string }) {
    if (/^\s*[^Mm\s]|NaN|Infinity|undefined|null/.test(props.d ?? '')) {
      throw new Error(`Android cannot parse the path ${props.d}`);
    }
    return require('react').createElement(svg.Path, props);
  }
  return { ...svg, __esModule: true, Path };
});

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// expo-router's testing library installs this mock, which lacks a few exports.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  createAnimatedPropAdapter: (adapter: unknown) => adapter,
  defineAnimation: () => 0,
  useReducedMotion: () => false,
}));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(60),
  };
});

Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = ((type: string, listener: (state: string) => void) => ({
  remove: type === 'change' ? appStateChanges.add(listener) : () => undefined,
})) as any;

// A phone's signals take any number of listeners. Node 20's warn of a leak at the eleventh.
globalThis.AbortController = class extends AbortController {
  constructor() {
    super();
    setMaxListeners(0, this.signal);
  }
};

const realNow = Date.now;
Date.now = () => realNow() + phone.clockAheadMs;
// The preset's is a jest.fn, which would record a call for every component that React renders.
performance.now = realNow;

// React records a stack for each element that it creates, and Jest makes each 100 frames deep.
Error.stackTraceLimit = 15;

// The first wait for a screen also compiles it, beside the other stages of `npm test`.
configure({ asyncUtilTimeout: Number(process.env.WAIT_MS ?? 120_000) });

// The server's answers arrive when they arrive, not inside an act() that a test could wrap.
beforeEach(() => {
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
});
