import { fireEvent, waitFor } from '@testing-library/react-native';

import { launchSignedIn, openScreen, phone, press, standIn } from '@/testing/app';

import { pick, row, shown } from './testing/screens';

test('a phone in Los Angeles sets mattress time, however often the picker is confirmed', async () => {
  phone.timeZone = 'America/Los_Angeles';
  const member = await standIn.addSleeper();
  const held = async () => (await standIn.mattress(member.serial)).plan.schedules;
  await launchSignedIn(member);
  await openScreen('Schedules');
  await press('Add');
  await pick('06:30');
  await press('Save');
  fireEvent.press(await row('06:30', 'Synced'));
  for (let times = 0; times < 5; times++) await pick();
  await press('Save');
  await waitFor(async () => expect(await held()).toMatchObject([{ time: '06:30', revision: 2 }]));
  await shown(/^Times are mattress time \(Asia\/Tokyo\), where it is now 09:0/);
  await standIn.setNow('2027-01-12T07:00:00+09:00');
  expect((await standIn.mattress(member.serial)).log).toMatchObject([
    { kind: 'rang', at: '2027-01-11T21:30:00.000Z' },
  ]);
});
