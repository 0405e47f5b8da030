import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { row } from '@/features/schedules/testing/screens';
import { launchSignedIn, openScreen, press, standIn, submitSignIn, wire } from '@/testing/app';

const alarmToggle = () => screen.findByRole('switch', { name: 'Alarm' });

test('the next account gets neither the toast nor the notification choices of the last', async () => {
  const [first, second] = [await standIn.addSleeper(), await standIn.addSleeper()];
  const alarm = { type: 'alarm', time: '06:30', days: [3], level: 1, enabled: true };
  await standIn.call(first.token, 'POST', '/schedules', alarm);
  await launchSignedIn(first);
  await openScreen('Settings');
  await press('Alarm', 'switch');
  await waitFor(async () => expect(await alarmToggle()).toBeChecked());
  await openScreen('Schedules');
  fireEvent(await row('06:30'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText('Undo');
  await openScreen('Settings');
  await press('Sign out');
  await screen.findByLabelText('Email');
  await waitFor(() => expect(screen.queryByText('Undo')).toBeNull(), { timeout: 1000 });

  await submitSignIn(second);
  await openScreen('Settings');
  await screen.findByText(second.serial);
  expect(await alarmToggle()).not.toBeChecked();
  await press('Report ready', 'switch');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Report ready' })).toBeChecked());
  expect(await alarmToggle()).not.toBeChecked();
});

test('signing out warns of a check-in that has not been sent', async () => {
  const member = await standIn.addSleeper();
  await standIn.setNow('2027-01-12T09:00+09:00');
  await launchSignedIn(member);
  await screen.findByText('How did you feel on waking?');
  wire.cut();
  await press('4 · Rested');
  await openScreen('Settings');
  await screen.findAllByText(/saved here but not sent yet/);
  await press('Sign out');
  await screen.findByText(/^1 change has not been sent yet and will be lost/);
});
