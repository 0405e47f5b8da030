import { screen } from '@testing-library/react-native';

import { launchSignedIn, openScreen, standIn } from '@/testing/app';

const MONDAYS = { days: [1], level: 1, enabled: true };

test('the history follows a warm-up, and Home mentions an unanswered alarm once', async () => {
  const member = await standIn.addSleeper();
  const post = (path: string, body: object) => standIn.call(member.token, 'POST', path, body);
  await post('/schedules', { ...MONDAYS, type: 'alarm', time: '09:30' });
  await post('/schedules', { ...MONDAYS, type: 'heater', time: '22:30' });
  await standIn.setNow('2027-01-11T22:00:05+09:00');
  await launchSignedIn(member);
  await screen.findByText('Rang at 09:30. Not answered by 10:00.');

  await openScreen('Schedules');
  await screen.findByText('Rang at 09:30. Not answered by 10:00.');
  await screen.findByText('Warming since 22:00.');
  await post('/device/commands', { kind: 'setHeater', payload: { on: false } });
  await screen.findByText(/^Warmed from 22:00 to 22:0\d. Cut short from the app.$/);

  await openScreen('Home');
  expect(screen.queryByText(/Not answered/)).toBeNull();
});
