import { act, screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, openScreen, passTime, press, standIn, type } from '@/testing/app';
import { system, tapNotification } from '@/testing/native/notifications';

const ALARM = { type: 'alarm', time: '09:30', days: [1], level: 1, enabled: true };

test('an early ring covers an open sheet, a notification leads to Stop, and none follows', async () => {
  const { serial, token, ...member } = await standIn.addSleeper();
  await standIn.call(token, 'POST', '/schedules', { ...ALARM, label: 'Work', wakeWindowMin: 20 });
  await launchSignedIn({ ...member, token });
  await openScreen('Settings');
  await press('Alarm', 'switch');
  await waitFor(() => expect(system.scheduled).toHaveLength(3));
  const [todays] = system.scheduled;
  expect(todays.content.title).toBe('Work');
  await press(/^Name/);
  await type('Name', 'Attic');

  await standIn.moveSleeper(serial, 'lieDown');
  await standIn.setNow('2027-01-11T09:20+09:00');
  await standIn.moveSleeper(serial, 'stir');
  await screen.findByText('You were stirring, so it rang early.');
  expect(screen.getByText(/^Work.*set for 09:30$/)).toBeOnTheScreen();

  await passTime(6 * 60_000);
  await waitFor(() => expect(screen.queryByText('Your alarm is ringing')).toBeNull());
  act(() => tapNotification(todays));
  await screen.findByRole('button', { name: 'Snooze 9 min' });
  const isDueSoon = ({ trigger }) => trigger.date - Date.now() < 3_600_000;
  await waitFor(() => expect(system.scheduled.filter(isDueSoon)).toHaveLength(1));
  await press('Stop the alarm');
  await waitFor(() => expect(system.scheduled.filter(isDueSoon)).toEqual([]));

  await press('Save');
  await screen.findByText('Attic');
  await openScreen('Schedules');
  await screen.findByRole('heading', { name: /^Next alarm.*18\sJan/ });
});
