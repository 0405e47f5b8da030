// Generates both native projects in a scratch folder, which needs no platform SDK, and checks that
// they ask for what the app uses, and no more: npx tsx scripts/check-phone-build.ts
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const MODULES = join(ROOT, 'node_modules');

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? '');

function run(project: string, tool: string, ...args: string[]): string {
  return execFileSync(join(MODULES, '.bin', tool), args, {
    cwd: project,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function prebuild(project: string): void {
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(join(ROOT, 'apps/mobile', name), join(project, name), { recursive: true });
  }
  symlinkSync(MODULES, join(project, 'node_modules'));
  run(project, 'expo', 'prebuild', '--no-install', '--platform', 'all');
}

/** Gradle merges these into the app's own manifest. */
function libraryManifests(project: string): string[] {
  const linked = (command: string): string =>
    run(project, 'expo-modules-autolinking', command, '--platform', 'android', '--json');
  return matches(linked('resolve') + linked('react-native-config'), /"sourceDir":\s*"([^"]+)"/g)
    .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => read(file));
}

function checkAndroid(project: string): void {
  const main = join(project, 'android/app/src/main');
  const manifest = read(main, 'AndroidManifest.xml');
  const merged = [manifest, ...libraryManifests(project)].join('');
  const asked = matches(merged, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const blocked = matches(manifest, /android:name="([^"]+)"[^>]*tools:node="remove"/g);

  assert.deepEqual(
    [...new Set(asked)].filter((name) => !blocked.includes(name)).sort(),
    ANDROID_PERMISSIONS,
  );
  assert.ok(manifest.includes('android:allowBackup="false"'), 'Android backup is on.');
  assert.ok(!merged.includes('usesCleartextTraffic="true"'), 'An Android release allows HTTP.');
  assert.match(read(main, 'res/values-b+ja/strings.xml'), /app_name/);
}

function checkIos(project: string): void {
  const target = join(project, 'ios/SmartMattress');
  const info = read(target, 'Info.plist');
  const keysOf = (plist: string): string[] => matches(plist, /<key>(.+?)<\/key>/g);

  assert.deepEqual(keysOf(read(target, 'SmartMattress.entitlements')), [
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  assert.deepEqual(
    keysOf(info).filter((key) => key.endsWith('UsageDescription')),
    // The development client's, to find a bundler. A build phase strips it from releases.
    ['NSLocalNetworkUsageDescription'],
  );
  assert.match(read(`${target}.xcodeproj`, 'project.pbxproj'), /Strip Local Network Keys/);
  assert.ok(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/.test(info), 'iOS allows HTTP.');
  assert.match(read(target, 'Supporting/ja.lproj/InfoPlist.strings'), /CFBundleDisplayName/);
  assert.match(info, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
}

function checkIosLaunch(project: string): void {
  const info = read(project, 'ios/SmartMattress/Info.plist');
  const delegate = read(project, 'ios/SmartMattress/AppDelegate.swift');
  const listOf = (key: string): string[] =>
    matches(info.split(`<key>${key}</key>`)[1]?.split('</array>')[0] ?? '', /<string>(.+?)</g);

  assert.match(info, /UIApplicationSceneManifest[^]+EXExpoAppSceneDelegate/);
  // The scene delegate stops the app without the first, and starts React Native itself.
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  // Expo adds `fetch` to every app that has expo-task-manager.
  assert.deepEqual(listOf('UIBackgroundModes'), ['fetch', 'processing']);
  assert.deepEqual(listOf('BGTaskSchedulerPermittedIdentifiers'), [
    'com.expo.modules.backgroundtask.processing',
  ]);
}

function checkNodeRange(): void {
  const rangeOf = (folder: string): string => JSON.parse(read(folder, 'package.json')).engines.node;
  assert.equal(rangeOf(ROOT), rangeOf(join(MODULES, 'react-native')));
}

const scratch = mkdtempSync(join(tmpdir(), 'phone-build-'));
try {
  prebuild(scratch);
  checkAndroid(scratch);
  checkIos(scratch);
  checkIosLaunch(scratch);
  checkNodeRange();
  console.log('The Android and iOS projects ask for what the app uses, and no more.');
} finally {
  rmSync(scratch, { recursive: true });
}
