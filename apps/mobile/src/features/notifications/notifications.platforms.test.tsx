import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { addAlarm, pick, pressAdd } from '@/features/schedules/testing/screens';
import { signOut, useAuth } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  setAppState,
  standIn,
  type,
  wire,
} from '@/testing/app';
import { system, tapNotification } from '@/testing/native/notifications';

import { standardNight } from '../../../../../testing/nights';
import {
  MONDAYS,
  mondaysAt,
  openSettings,
  scheduledTimes,
  untilScheduled,
} from './testing/notifications';

const toggle = (name: string) => screen.getByRole('switch', { name });
const untilMondaysAt = (time: string) => untilScheduled(mondaysAt(time));
const untilBodiesAre = (body: string) =>
  waitFor(() =>
    expect(system.scheduled.map(({ content }) => content.body)).toEqual(Array(3).fill(body)),
  );
const OFFER = 'Notify this phone too?';

test('the first alarm brings an offer, and Settings says when it would make no sound', async () => {
  system.channels.alarm = { name: 'Alarm', importance: 6 };
  await launchSignedIn(await standIn.addSleeper());
  await openScreen('Schedules');
  expect(screen.queryByText(OFFER)).toBeNull();
  await addAlarm('06:30');
  await screen.findByText(OFFER);
  expect(system.prompts).toBe(0);
  await press('Notify me');
  await waitFor(async () => expect(await scheduledTimes()).toContain('01-12T06:30'));
  expect(system.prompts).toBe(1);
  expect(screen.queryByText(OFFER)).toBeNull();

  const [{ content, trigger }] = system.scheduled;
  await openScreen('Settings');
  expect(toggle('Alarm')).toBeChecked();
  expect(screen.queryByText(/will make no sound/)).toBeNull();
  act(() => setAppState('background'));
  if (Platform.OS === 'android') {
    const channel = system.channels[trigger.channelId];
    expect(channel).toMatchObject({ audioAttributes: { usage: 4 }, enableVibrate: true });
    expect(system.channels.alarm).toBeUndefined();
    channel.importance = 2;
  } else {
    expect(content).toMatchObject({ sound: true, interruptionLevel: 'timeSensitive' });
    system.allowsSound = false;
  }
  act(() => setAppState('active'));
  await screen.findByText('Alarm notifications will make no sound');
});

test('a declined offer is not made again, and a refused channel does not stop the toggle', async () => {
  system.refusesChannels = true;
  await openSettings({
    ...MONDAYS,
    label: 'Flight',
    days: [],
    dates: ['2027-01-13', '2027-01-15'],
    moves: [{ date: '2027-01-13', to: '2027-01-13T04:50' }],
  });
  await openScreen('Schedules');
  const switchOffAndOn = async () => {
    for (const checked of [true, false]) {
      fireEvent.press(await screen.findByRole('switch', { name: /06:30|Flight/, checked }));
    }
    await screen.findByRole('switch', { name: /06:30|Flight/, checked: true });
  };
  await switchOffAndOn();
  await press('No thanks');
  await switchOffAndOn();
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(system).toMatchObject({ prompts: 0, scheduled: [] });

  await openScreen('Settings');
  await press('Alarm', 'switch');
  await untilScheduled(['01-13T04:50', '01-15T06:30']);
  expect(system.scheduled[0].content.title).toBe('Flight');
});

test('alarm notifications follow the schedule, held or not, until the mattress is unlinked', async () => {
  const { token, serial } = await openSettings(MONDAYS);
  expect(system).toMatchObject({ prompts: 0, scheduled: [] });
  await press('Alarm', 'switch');
  await untilMondaysAt('06:30');

  await standIn.setOnline(serial, false);
  await killApp();
  await standIn.call(token, 'PUT', '/schedules/wake', { ...MONDAYS, time: '07:00' });
  expect(system.scheduled).toHaveLength(3);
  launchApp('/schedules');
  await screen.findAllByText('07:00');
  await untilMondaysAt('07:00');
  await untilBodiesAre('Your mattress may not have this alarm, so it may not ring.');

  await standIn.setOnline(serial, true);
  await untilBodiesAre('Your mattress alarm is set for now.');
  await standIn.call(token, 'DELETE', '/device');
  await waitFor(() => expect(system.scheduled).toEqual([]));
});

test('they follow the language, and end with the toggle and with signing out', async () => {
  await openSettings(MONDAYS);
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
  await openSettings(MONDAYS);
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
  await openSettings(MONDAYS);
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
  await openSettings(MONDAYS);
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

test('a new report notifies, a tap opens it from anywhere, and signing out wipes the push token', async () => {
  const { serial } = await openSettings(MONDAYS);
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
  const [ready] = system.shown;
  const tap = () => act(() => tapNotification(ready));
  async function untilOnlyTheReportShows() {
    await waitFor(() => expect(screen).toHavePathnameWithParams('/report?night=2027-01-10'));
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(router.canDismiss()).toBe(false);
  }

  await press(/^Name/);
  await type('Name', 'Attic');
  tap();
  await screen.findByText('This isn’t saved yet.');
  expect(screen).toHavePathname('/settings');
  await press('Close without saving');
  await untilOnlyTheReportShows();

  await press(/adds up/);
  await screen.findByRole('button', { name: 'Close' });
  tap();
  await untilOnlyTheReportShows();

  await press('Open the menu');
  await screen.findByRole('link', { name: 'Settings' });
  tap();
  await waitFor(() => expect(screen.queryByRole('link', { name: 'Settings' })).toBeNull());

  await openScreen('Schedules');
  await pressAdd();
  await pick('05:15');
  tap();
  await press('Discard');
  await untilOnlyTheReportShows();

  await act(signOut);
  expect(await storedToken()).toBeNull();
  await waitFor(() => expect(system.shown).toEqual([]));
});
