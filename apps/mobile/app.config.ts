import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

// Expo reads this file without the app's sources; palette.test.ts keeps these in step with them.
const PAGE = { light: '#F8F4EC', dark: '#1B1917' };
const ACCENT = '#9C4A2C';

const APP_ID = process.env.APP_ID ?? 'com.example.smartmattress';
const FONT = './assets/fonts/NotoSansJP-Bold.ttf';
const icon = (name: string): string => `./assets/icons/${name}.png`;

const config: ExpoConfig = {
  name: 'Smart Mattress',
  slug: 'smart-mattress',
  version: '0.1.0',
  scheme: 'smartmattress',
  icon: icon('app'),
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT,
  locales: {
    en: { ios: { CFBundleDisplayName: 'Smart Mattress' }, android: { app_name: 'Smart Mattress' } },
    ja: {
      ios: { CFBundleDisplayName: 'スマートマットレス' },
      android: { app_name: 'スマートマットレス' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Lets an alarm's notification through Sleep Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Databases that are found without async-storage are known by this to come from a backup.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('adaptive'),
      monochromeImage: icon('adaptive'),
      backgroundColor: ACCENT,
    },
    // Without these an alarm's notification may come an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: icon('favicon') },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    'expo-router',
    'expo-background-task',
    // iOS 27 ends an app at launch unless it has a scene manifest.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: icon('notification'), color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-font',
      {
        ios: { fonts: [FONT] },
        android: {
          fonts: [{ fontFamily: 'Noto Sans JP', fontDefinitions: [{ path: FONT, weight: 700 }] }],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: icon('splash-light'),
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { image: icon('splash-dark'), backgroundColor: PAGE.dark },
      },
    ],
  ],
};

// Notifications are local, yet their plugin always adds the push entitlement. A change registered
// before the plugins runs after them.
export default withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
