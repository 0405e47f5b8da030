import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  standIn,
  wire,
} from '@/testing/app';

import { standardNight } from '../../../../../testing/nights';

const READING = {
  inBedAt: '2027-01-10T22:00:00+09:00',
  stages: 'a'.repeat(120),
  movement: Array(120).fill(30),
};

const balanceOf = async ({ token }: { token: string }) =>
  (await standIn.call(token, 'GET', '/points')).body.balance;

async function pickStart(time: string) {
  const picker = await waitFor(() => screen.UNSAFE_getAllByProps({ mode: 'time' })[0]!);
  fireEvent(picker, 'valueChange', {}, new Date(`2001-01-15T${time}Z`));
  await press('Done');
}

test("an hour's reading is trimmed offline, outlasts a restart, is sent, and is undone offline", async () => {
  const member = await standIn.addSleeper();
  for (const recording of [READING, standardNight()])
    await standIn.upload(member.serial, recording);
  await launchSignedIn(member);
  await openScreen('Sleep report');
  await screen.findByRole('img', { name: /graphs, 22:00–07:00/ });
  wire.cut();

  await press('Correct this sleep');
  await press('From 22:00');
  await pickStart('21:00');
  await screen.findByText('Any time from 22:00 to 06:59 can be chosen.');
  await pickStart('23:00');
  await screen.findByText('70 → 95');
  await screen.findByText('20 → 45');
  await press('Save');
  await screen.findByRole('img', { name: /graphs, 23:00–07:00/ });
  await screen.findByText('Saved on this phone, and not yet sent');

  await killApp();
  launchApp('/report');
  await screen.findByRole('link', { name: /\+45 points saved/ });
  expect(await balanceOf(member)).toBe(20);

  await killApp();
  wire.mend();
  launchApp('/report');
  await screen.findByText('You corrected this. The mattress recorded 22:00–07:00.');
  await waitFor(() => expect(screen.queryByText(/not yet sent/)).toBeNull());
  expect(await balanceOf(member)).toBe(45);

  wire.cut();
  await press('Undo the correction');
  await screen.findByRole('img', { name: /graphs, 22:00–07:00/ });
  await screen.findByRole('link', { name: /\+20 points saved/ });
});

test("a night while away is asked about, and another phone's answer arrives", async () => {
  await standIn.setNow('2027-01-09T09:00:00+09:00');
  const member = await standIn.addSleeper();
  const away = { from: '2027-01-09', to: '2027-01-11' };
  await standIn.call(member.token, 'PATCH', '/device', { away });
  await standIn.setNow('2027-01-11T09:00:00+09:00');
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await screen.findByText('Was this you?');
  expect(screen.queryByText(/You slept/)).toBeNull();

  await press('No, take it out');
  await waitFor(async () => expect(await balanceOf(member)).toBe(0));
  await openScreen('Sleep report');
  await screen.findByText('You said that this wasn’t you, so it counts nowhere.');

  const [{ url }] = wire.callsTo('PUT /sessions/*/correction');
  await standIn.call(member.token, 'PUT', url, { excluded: false });
  await screen.findByRole('link', { name: /\+45 points saved/ });
  expect(screen.queryByText('Was this you?')).toBeNull();
});
