import { act, screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, press, setConnected, standIn, wire } from '@/testing/app';

async function openControl() {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  await press('Control');
  return member;
}

const heater = () => screen.getByRole('switch', { name: 'Heater' });
const stateOf = async (serial: string) => (await standIn.mattress(serial)).state;

test('acceptance check 4: control acknowledged', async () => {
  const { serial } = await openControl();
  for (const intensity of [2, 3]) {
    await press('Intensity: higher');
    await waitFor(async () => expect(await stateOf(serial)).toMatchObject({ intensity }));
  }
  await screen.findByRole('radio', { name: 'Relax', disabled: false });
  await standIn.setAck(serial, 1500);
  await press('Relax', 'radio');
  await screen.findByLabelText('Waiting for the mattress');
  expect(screen.getByRole('radio', { name: 'Stretch' })).toBeDisabled();
  await screen.findByText('Relax 3');
  expect(screen.getByText(/Ends by itself at 09:3\d/)).toBeOnTheScreen();

  await press('Stop the motion');
  await screen.findByText('Stopped');
});

test('acceptance check 5: control timeout', async () => {
  const { serial } = await openControl();
  await standIn.setAck(serial, 'never');
  await press('Heater', 'switch');
  await screen.findByLabelText('Waiting for the mattress');
  await screen.findByText('The mattress didn’t respond');
  await waitFor(() => expect(heater()).not.toBeChecked());
  expect(screen.getByText('Off')).toBeOnTheScreen();

  await standIn.setAck(serial, 0);
  expect(await stateOf(serial)).toMatchObject({ heaterOn: false });
});

test('the heater keeps its level through off and on', async () => {
  await openControl();
  await press('Heater', 'switch');
  for (const level of [1, 2]) {
    await screen.findByText(`On, level ${level}`);
    await press('Level: higher');
  }
  await screen.findByText('On, level 3');
  await press('Heater', 'switch');
  await screen.findByText('Off');
  await press('Heater', 'switch');
  await screen.findByText('On, level 3');
});

test('the controls are disabled, with the reason, when either end is offline', async () => {
  const { serial } = await openControl();
  await standIn.setOnline(serial, false, { noticed: true });
  await screen.findByText(/The mattress is offline, so/);
  expect(heater()).toBeDisabled();
  await standIn.setOnline(serial, true);
  await waitFor(() => expect(heater()).toBeEnabled());

  wire.cut();
  act(() => setConnected(false));
  await screen.findByText(/when this phone is online again/);
  expect(heater()).toBeDisabled();
});

test('a ringing alarm is snoozed and stopped from Home', async () => {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '09:30', days: [1], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await launchSignedIn(member);
  await standIn.setNow('2027-01-11T09:30:01+09:00');
  await press('Snooze for 9 min');
  await screen.findByText('Snoozed until 09:39');
  await press('Stop the alarm');
  await waitFor(() => expect(screen.queryByText(/Snoozed/)).toBeNull());
  expect(await stateOf(member.serial)).toMatchObject({ ringing: false, snoozedUntil: null });
});
