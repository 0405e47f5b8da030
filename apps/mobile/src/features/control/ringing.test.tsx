import { act, screen, waitFor } from '@testing-library/react-native';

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

const ALARM = { type: 'alarm', time: '09:30', days: [1], level: 1, enabled: true };
const stateOf = async (serial: string) => (await standIn.mattress(serial)).state;

async function launchWithAlarm() {
  const member = await standIn.addSleeper();
  await standIn.call(member.token, 'POST', '/schedules', ALARM);
  await launchSignedIn(member);
  return member;
}

test('a lost Snooze can be sent again, and stays in view when the mattress goes offline', async () => {
  const { serial } = await launchWithAlarm();
  await standIn.setNow('2027-01-11T09:30:01+09:00');
  wire.on('POST /device/commands', 'drop');
  await press('Snooze 9 min');
  await screen.findByRole('button', { name: 'Hide this screen' });
  wire.mend();
  await press('Snooze 9 min');
  await screen.findByText('Snoozed until 09:39');

  await standIn.setOnline(serial, false, { noticed: true });
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await screen.findByText(/can’t be stopped from here/);
  expect(screen.getByText('Snoozed until 09:39')).toBeOnTheScreen();
  await standIn.setOnline(serial, true);
  await press('Stop the alarm');
  await waitFor(() => expect(screen.queryByText(/^Snoozed until/)).toBeNull());
  expect((await stateOf(serial)).alarm).toBeNull();
});

test('the editor tries a strength on the mattress', async () => {
  await launchWithAlarm();
  await openScreen('Schedules');
  await press(/^Add an alarm/);
  await press(/^Name, strength and more/);
  await press('Strength: higher');
  await press(/^Try it on the mattress/);
  await screen.findByText('Running on the mattress');
  expect(wire.callsTo('POST /device/commands')).toMatchObject([
    { body: { payload: { level: 3 } } },
  ]);
});

test('a lapsed member can stop the alarm and switch the heater off', async () => {
  const { serial, token, email } = await launchWithAlarm();
  await standIn.call(token, 'POST', '/device/commands', {
    kind: 'setHeater',
    payload: { on: true },
  });
  await killApp();
  await standIn.updateMember(email, { membershipActive: false });
  await standIn.setNow('2027-01-11T09:30:01+09:00');
  launchApp();
  await press('Stop the alarm');
  await waitFor(async () => expect((await stateOf(serial)).ringing).toBe(false));
  await screen.findByText('Membership required');
  await press('Switch the heater off');
  await waitFor(async () => expect((await stateOf(serial)).heaterOn).toBe(false));
});
