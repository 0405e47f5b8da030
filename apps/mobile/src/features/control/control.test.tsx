import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  launchSignedIn,
  passTime,
  press,
  returnToApp,
  setConnected,
  standIn,
  wire,
} from '@/testing/app';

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
  await passTime(10_000);
  await screen.findByText('The mattress didn’t respond');
  await waitFor(() => expect(heater()).not.toBeChecked());
  expect(screen.getByText('Off')).toBeOnTheScreen();

  await standIn.setAck(serial, 0);
  expect(await stateOf(serial)).toMatchObject({ heaterOn: false });
});

test('the heater keeps its level, and heat and motion end on time on an offline mattress', async () => {
  const { serial } = await openControl();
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

  await press('Relax', 'radio');
  await screen.findByText('Relax 1');
  await standIn.setOnline(serial, false);
  await standIn.setNow('2027-01-11T09:40+09:00');
  returnToApp();
  await screen.findByText('Stopped');
  expect(screen.getByText('On, level 3')).toBeOnTheScreen();
  await standIn.setNow('2027-01-11T11:10+09:00');
  returnToApp();
  await screen.findByText('Off');
});

test('the controls are disabled, with the reason, when either end is offline', async () => {
  const { serial } = await openControl();
  await standIn.setOnline(serial, false, { noticed: true });
  returnToApp();
  await screen.findByText(/The mattress is offline, so/);
  expect(heater()).toBeDisabled();
  await standIn.setOnline(serial, true);
  await waitFor(() => expect(heater()).toBeEnabled());

  wire.cut();
  act(() => setConnected(false));
  await screen.findByText(/when this phone is online again/);
  expect(heater()).toBeDisabled();
});

test('a double tap that stops the motion leaves a snoozed alarm alone', async () => {
  const { serial, token } = await openControl();
  const alarm = { type: 'alarm', time: '09:30', days: [1], level: 1, enabled: true };
  await standIn.call(token, 'POST', '/schedules', alarm);
  await standIn.setNow('2027-01-11T09:30:01+09:00');
  await press('Snooze 9 min');
  await screen.findByText('Snoozed until 09:39');
  await press('Stretch', 'radio');
  await screen.findByText('Stretch 1');
  await standIn.setAck(serial, 1000);
  await press('Stop the motion');
  await screen.findByLabelText('Waiting for the mattress');
  fireEvent.press(screen.getByRole('button', { name: 'Stop the motion' }));
  await screen.findByText('Stopped');
  await waitFor(() => expect(screen.queryByLabelText(/^Waiting for/)).not.toBeOnTheScreen());
  expect((await stateOf(serial)).snoozedUntil).not.toBeNull();
});
