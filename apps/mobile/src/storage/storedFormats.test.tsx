// A release that changes what the phone stores keeps a new fixture beside the old ones:
//   KEEP_FORMAT=2 npm run test:screens -- --selectProjects ios --testPathPattern storedFormats
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { useAuth } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  standIn,
  wire,
} from '@/testing/app';
import { keychain } from '@/testing/native/phone';
import { files, writeFile } from '@/testing/native/sqlite';

import { standardNight } from '../../../../testing/nights';

const KEPT = join(__dirname, '../testing/formats');

/** A phone with a night, a synced alarm and an unsent edit of that alarm. */
async function livedInPhone() {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '06:30', days: [1, 2], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await screen.findByText('+45 points saved');
  await openScreen('Schedules');
  await screen.findAllByText('Synced');
  await waitFor(() => expect(useAuth.getState().signedIn!.queries.isFetching()).toBe(0));
  wire.cut();
  await press(/06:30/, 'switch');
  await screen.findAllByText('Waiting on this phone');
  await killApp();
  return {
    now: await standIn.now(),
    keychain: [...keychain],
    values: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    files: [...files].map(([name, file]) => [name, Buffer.from(file.export()).toString('base64')]),
  };
}

async function expectToOpen(kept: any) {
  const preferences = JSON.parse(kept.values.preferences);
  preferences.state.clockSkew = Date.parse(kept.now) - Date.now();
  await AsyncStorage.multiSet(
    Object.entries({ ...kept.values, preferences: JSON.stringify(preferences) }),
  );
  for (const [name, key] of kept.keychain) keychain.set(name, key);
  for (const [name, bytes] of kept.files) await writeFile(name, Buffer.from(bytes, 'base64'));

  wire.cut();
  launchApp();
  await screen.findByText('+45 points saved');
  await openScreen('Schedules');
  expect(await screen.findByRole('switch', { name: /06:30/ })).not.toBeChecked();
  await screen.findAllByText('Waiting on this phone');
  await waitFor(() => expect(wire.callsTo('PUT /schedules/*').at(-1)?.body.enabled).toBe(false));
  await openScreen('Sleep report');
  await screen.findByRole('button', { name: 'How 95 adds up' });
}

test('what the phone stores today opens whole with no network', async () => {
  const kept = await livedInPhone();
  await expectToOpen(kept);
  const format = process.env.KEEP_FORMAT;
  if (format) writeFileSync(join(KEPT, `format-${format}.json.gz`), gzipSync(JSON.stringify(kept)));
});

for (const name of readdirSync(KEPT)) {
  test(`the kept ${name} opens whole with no network`, () =>
    expectToOpen(JSON.parse(String(gunzipSync(readFileSync(join(KEPT, name)))))));
}
