import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { killApp, launchApp, launchWithoutScreen, passTime, standIn, wire } from '@/testing/app';
import { buttonsOf, pressNotificationButton, system } from '@/testing/native/notifications';
import { runTask } from '@/testing/native/tasks';

import { launchNotifying, shownTitles, untilScheduled } from './testing/notifications';

const once = (time: string) => ({ type: 'alarm', time, days: [], level: 1, enabled: true });
const commands = () => wire.callsTo('POST /device/commands').map(({ body }) => body.payload);

async function sleepUntil(time: string) {
  await killApp();
  await passTime(Date.parse(`2027-01-11T${time}:15+09:00`) - Date.parse(await standIn.now()));
}

/** The app is not running. iOS opens it, and Android starts its script for a task. */
async function pressFromCold(request, title: RegExp) {
  const response = pressNotificationButton(request, title);
  if (Platform.OS === 'ios') return void launchApp();
  launchWithoutScreen();
  await runTask('notification', response);
}

test('Snooze and then Stop reach the mattress once each, from a cold start', async () => {
  const { token } = await launchNotifying(once('09:30'));
  await sleepUntil('09:30');
  expect(buttonsOf(system.shown[0]).map(({ options }) => options)).toEqual(
    Array(2).fill({ opensAppToForeground: Platform.OS === 'ios' }),
  );
  await pressFromCold(system.shown[0], /^Snooze 9\smin$/);
  await waitFor(() =>
    expect(system.scheduled).toMatchObject([
      { content: { body: 'Your mattress alarm is set for now.' } },
    ]),
  );
  await untilScheduled(['01-11T09:39']);
  expect(system.shown).toEqual([]);

  await sleepUntil('09:40');
  await pressFromCold(system.shown[0], /^Stop/);
  await waitFor(async () =>
    expect((await standIn.call(token, 'GET', '/history')).body.runs).toMatchObject([
      { outcome: 'stopped', snoozes: 1 },
    ]),
  );
  expect(commands()).toEqual([{ snoozeMin: 9 }, {}]);
  await waitFor(() => expect(system).toMatchObject({ shown: [], scheduled: [], lastTap: null }));
});

test('an old Stop leaves a later alarm ringing, and a lost Snooze still notifies again', async () => {
  const { token } = await launchNotifying(once('09:30'), once('10:30'));
  await sleepUntil('10:30');
  const [earlier, later] = system.shown;
  await pressFromCold(earlier, /^Stop/);
  await waitFor(() => expect(system.shown.at(-1).content.body).toMatch(/for an earlier alarm/));
  expect(commands()).toEqual([]);
  expect((await standIn.call(token, 'GET', '/device')).body.ringing).toBe(true);

  await killApp();
  wire.cut();
  await pressFromCold(later, /^Snooze/);
  await waitFor(() => expect(shownTitles()).toEqual(['The mattress’s alarm couldn’t be snoozed']));
  await untilScheduled(['01-11T10:39']);

  await standIn.call(token, 'POST', '/device/commands', { kind: 'stop' });
  await killApp();
  wire.mend();
  launchApp();
  await untilScheduled([]);
});
