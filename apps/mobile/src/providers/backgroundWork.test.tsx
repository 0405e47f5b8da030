import { act, screen, waitFor } from '@testing-library/react-native';

import {
  launchNotifying,
  MONDAYS,
  mondaysAt,
  scheduledTimes,
  shownTitles,
  untilScheduled,
} from '@/features/notifications/testing/notifications';
import {
  killApp,
  launchApp,
  openScreen,
  passTime,
  press,
  runBackgroundTask,
  setAppState,
  setConnected,
  standIn,
  submitSignIn,
  wire,
} from '@/testing/app';
import { storedValues } from '@/testing/native/asyncStorage';
import { disarmNotifications, system } from '@/testing/native/notifications';
import { runTask } from '@/testing/native/tasks';

import { standardNight } from '../../../../testing/nights';

const MINUTE = 60_000;
const TUESDAYS = { ...MONDAYS, id: 'early', time: '05:00', days: [2], enabled: false };

async function switchOffline(time: string) {
  await openScreen('Schedules');
  await screen.findAllByText('Synced');
  wire.cut();
  await press(`${time} alarm`, 'switch');
  await screen.findAllByText('Waiting on this phone');
}

test('a night in the background sends an edit, and announces each piece of news once', async () => {
  const { token, serial } = await launchNotifying(MONDAYS, TUESDAYS);
  await press('Report ready', 'switch');
  await waitFor(() => expect(wire.callsTo('PUT /push-token')).not.toEqual([]));
  await switchOffline('05:00');
  await openScreen('Settings');
  await press('日本語', 'radio');
  act(() => setAppState('background'));
  await killApp();
  await standIn.setOnline(serial, false);
  await passTime(15 * MINUTE);
  await runBackgroundTask();
  expect(shownTitles()).toEqual(['予約の変更が送信されていません']);

  wire.mend();
  await runBackgroundTask();
  expect((await standIn.call(token, 'GET', '/account')).body.locale).toBe('ja');
  expect(shownTitles()).toEqual(['05:00のアラームがマットレスに届いていません']);
  expect((await scheduledTimes())[0]).toBe('01-12T05:00');
  const announced = system.shown.splice(0);
  await runBackgroundTask();
  expect(system.shown).toEqual([]);

  system.shown = announced;
  await standIn.setOnline(serial, true);
  await standIn.call(token, 'DELETE', '/schedules/wake');
  await standIn.upload(serial, standardNight());
  await runBackgroundTask();
  expect(await scheduledTimes()).toEqual(['01-12T05:00', '01-19T05:00', '01-26T05:00']);
  expect(system.shown.splice(0)).toMatchObject([
    { content: { title: '睡眠レポートができました', sound: false } },
  ]);
  await runBackgroundTask();
  expect(system.shown).toEqual([]);

  await standIn.call(token, 'DELETE', '/device');
  await runBackgroundTask();
  expect(system.scheduled).toEqual([]);
});

test('an alarm that is refused behind a locked screen is announced with a sound', async () => {
  const { token } = await launchNotifying(MONDAYS, TUESDAYS);
  await switchOffline('05:00');
  act(() => setAppState('background'));
  await standIn.call(token, 'DELETE', '/schedules/early');
  wire.mend();
  await runTask('periodic');
  expect(system.shown).toMatchObject([
    { content: { title: 'Your 05:00 alarm wasn’t saved', sound: true } },
  ]);
  await untilScheduled(mondaysAt('06:30'));
});

test('after a force stop, a cold start in flight mode shows the alarm and arms it again', async () => {
  await launchNotifying({ ...TUESDAYS, enabled: true });
  await killApp();
  disarmNotifications();
  wire.cut();
  setConnected(false);
  launchApp('/schedules');
  await screen.findByRole('switch', { name: '05:00 alarm', checked: true });
  await screen.findAllByText(/phone is offline/);
  await waitFor(() =>
    expect(system.scheduled.filter((each) => !system.disarmed.includes(each))).toHaveLength(3),
  );
  await killApp();
  await passTime(21 * 60 * MINUTE);
  expect(shownTitles()).toEqual(['Time to wake up']);
});

test('a call that hangs on Wi-Fi goes again on mobile data, and a restored outbox is not sent', async () => {
  const member = await launchNotifying(MONDAYS);
  const isOn = async () =>
    (await standIn.call(member.token, 'GET', '/schedules')).body.schedules[0].enabled;
  await openScreen('Schedules');
  wire.on('PUT /schedules/*', 'hang');
  await press('06:30 alarm', 'switch');
  await waitFor(() => expect(wire.callsTo('PUT /schedules/*')).toHaveLength(1));
  wire.mend();
  act(() => setConnected(true, 'cellular'));
  // Sooner than the call's own time limit.
  await waitFor(async () => expect(await isOn()).toBe(false), { timeout: 10_000 });

  await switchOffline('06:30');
  await killApp();
  storedValues.clear();
  wire.mend();
  launchApp();
  await submitSignIn(member);
  await openScreen('Schedules');
  expect(await screen.findByRole('switch', { name: '06:30 alarm' })).not.toBeChecked();
  expect(await isOn()).toBe(false);
});
