import { screen } from '@testing-library/react-native';

import { launchSignedIn, openScreen, press, standIn, type } from '@/testing/app';

test('a new zone names the weekly alarm that it passed over', async () => {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '09:30', days: [1], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await launchSignedIn(member);
  await openScreen('Settings');
  await press(/^Time zone/);
  await type('City or country', 'Brisbane');
  await press(/Brisbane|UTC\+10/);
  await press('Save');
  await screen.findByText(/09:30 alarm of Mon 11 Jan is already past in this zone, and won’t run/);
  await press('Done');
  await screen.findByText('Australia/Brisbane');
});
