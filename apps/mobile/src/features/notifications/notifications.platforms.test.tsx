import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { signOut, useAuth } from '@/store/auth';
import { serverNow } from '@/store/serverClock';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  setAppState,
  standIn,
  wire,
} from '@/testing/app';
import { system, tapNotification } from '@/testing/native/notifications';

import { standardNight } from '../../../../../testing/nights';

const MONDAYS = { id: 'wake', type: 'alarm', time: '06:30', days: [1], level: 2, enabled: true };
const toggle = (name: string) => screen.getByRole('switch', { name });

async function openSettings() {
  const member = await standIn.addSleeper();
  await standIn.call(member.token, 'POST', '/schedules', MONDAYS);
  await launchSignedIn(member);
  await openScreen('Settings');
  return member;
}

/** In Tokyo, to the minute, by the server's clock, from which the phone's is far off. */
function scheduledTimes() {
  const toTokyo = serverNow() - Date.now() + 9 * 3_600_000 + 30_000;
  return system.scheduled.map(({ trigger }) =>
    new Date(trigger.date! + toTokyo).toISOString().slice(5, 16),
  );
}

const untilMondaysAt = (time: string) =>
  waitFor(() =>
    expect(scheduledTimes()).toEqual(['01-18', '01-25', '02-01'].map((date) => `${date}T${time}`)),
  );

test('alarm notifications follow what the mattress holds, once each, until it is unlinked', async () => {
  const { token, serial } = await openSettings();
  expect(system).toMatchObject({ prompts: 0, scheduled: [] });
  await press('Alarm', 'switch');
  await untilMondaysAt('06:30');

  await standIn.setOnline(serial, false);
  await killApp();
  await standIn.call(token, 'PUT', '/schedules/wake', { ...MONDAYS, time: '07:00' });
  expect(system.scheduled).toHaveLength(3);
  launchApp('/schedules');
  await screen.findAllByText('07:00');
  // Neither the alarm that was withdrawn, nor the one that the mattress does not have yet.
  await waitFor(() => expect(system.scheduled).toEqual([]));

  await standIn.setOnline(serial, true);
  await untilMondaysAt('07:00');
  await standIn.call(token, 'DELETE', '/device');
  await waitFor(() => expect(system.scheduled).toEqual([]));
});

test('they follow the language, and end with the toggle and with signing out', async () => {
  await openSettings();
  await press('Alarm', 'switch');
  await untilMondaysAt('06:30');
  await press('Alarm', 'switch');
  await waitFor(() => expect(system.scheduled).toEqual([]));
  await press('Alarm', 'switch');
  await press('日本語', 'radio');
  await waitFor(() =>
    expect(system.scheduled.map(({ content }) => content.title)).toEqual(
      Array(3).fill('起きる時間です'),
    ),
  );
  await act(signOut);
  await waitFor(() => expect(system.scheduled).toEqual([]));
});

test('leaving the app with an edit unsent brings a reminder, which sending it takes back', async () => {
  await openSettings();
  await press('Report ready', 'switch');
  await openScreen('Schedules');
  await screen.findByRole('switch', { name: '06:30 alarm' });
  wire.cut();
  await press('06:30 alarm', 'switch');
  await screen.findAllByText('Waiting on this phone');
  act(() => setAppState('background'));
  await waitFor(() =>
    expect(system.scheduled).toMatchObject([
      { content: { title: 'Your schedule change hasn’t been sent' } },
    ]),
  );
  // Whether it has come by now or not.
  system.shown = [...system.scheduled];
  wire.mend();
  await waitFor(() => expect(system).toMatchObject({ scheduled: [], shown: [] }));
});

test('an alarm keeps its notifications until the edit that ends it has left the phone', async () => {
  await openSettings();
  await openScreen('Schedules');
  await screen.findByText('Synced');
  wire.cut();
  await press('06:30 alarm', 'switch');
  await screen.findAllByText('Waiting on this phone');
  await openScreen('Settings');
  await press('Alarm', 'switch');
  await untilMondaysAt('06:30');
  wire.mend();
  await waitFor(() => expect(system.scheduled).toEqual([]));
});

test('when denied they stay off, and Settings says how to allow them', async () => {
  system.answer = 'denied';
  const openSystemSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openSettings();
  await press('Alarm', 'switch');
  await press('Open the phone’s settings');
  expect(openSystemSettings).toHaveBeenCalled();
  expect(toggle('Alarm')).not.toBeChecked();
  expect(system.scheduled).toEqual([]);

  act(() => setAppState('background'));
  system.permission = 'granted';
  act(() => setAppState('active'));
  await untilMondaysAt('06:30');
  expect(toggle('Alarm')).toBeChecked();
  expect(screen.queryByText('Open the phone’s settings')).toBeNull();
});

test('a new report notifies, a tap opens it, and signing out wipes the push token', async () => {
  const { serial } = await openSettings();
  const { accountId, queries } = useAuth.getState().signedIn!;
  const storedToken = async () =>
    JSON.parse((await AsyncStorage.getItem('preferences'))!).state.pushToken;
  await press('Report ready', 'switch');
  await waitFor(() =>
    expect(queries.getQueryState(['local', 'pushRegistration', true])?.status).toBe('success'),
  );
  expect(await storedToken()).toEqual({
    ownerId: accountId,
    token: expect.any(String),
    platform: Platform.OS,
  });

  await standIn.upload(serial, standardNight());
  await waitFor(() =>
    expect(system.shown).toMatchObject([{ content: { title: 'Your sleep report is ready' } }]),
  );
  act(() => tapNotification(system.shown[0]));
  await waitFor(() => expect(screen).toHavePathnameWithParams('/report?night=2027-01-10'));

  await act(signOut);
  expect(await storedToken()).toBeNull();
  await waitFor(() => expect(system.shown).toEqual([]));
});
