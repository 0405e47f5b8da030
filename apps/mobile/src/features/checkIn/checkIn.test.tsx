import { screen, waitFor } from '@testing-library/react-native';

import { killApp, launchApp, launchSignedIn, passTime, press, standIn, wire } from '@/testing/app';

import { standardNight } from '../../../../../testing/nights';

const QUESTION = 'How did you feel on waking?';
const RESTED = '4 · Rested';

async function addSleeperAt(time: string) {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '06:30', days: [2], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await standIn.setNow(`2027-01-12T${time}+09:00`);
  return member;
}

async function relaunch() {
  await killApp();
  launchApp();
  await screen.findByText(/Mattress (online|status)/);
}

test('acceptance check 11: skippable check-in', async () => {
  await launchSignedIn(await addSleeperAt('07:10'));
  await screen.findByText(QUESTION);
  await press('Skip');
  await passTime(500);
  expect(screen.queryByText(QUESTION)).toBeNull();
  await relaunch();
  await screen.findByText(/to see your first report/);
  expect(screen.queryByText(QUESTION)).toBeNull();

  await standIn.setNow('2027-01-13T04:05+09:00');
  await screen.findByText(/seen 04:05/);
  expect(screen.queryByText(QUESTION)).toBeNull();
  await standIn.setNow('2027-01-13T07:00+09:00');
  await screen.findByRole('button', { name: RESTED });
});

test('waits for the alarm and for getting up, and a double tap offline sends one rating later', async () => {
  const member = await addSleeperAt('06:30:01');
  await standIn.moveSleeper(member.serial, 'lieDown');
  await launchSignedIn(member);
  await press('Stop the alarm');
  await screen.findByText('You seem to be in bed');
  expect(screen.queryByText(QUESTION)).toBeNull();
  await standIn.moveSleeper(member.serial, 'getUp');
  await standIn.setNow('2027-01-12T06:35+09:00');
  await screen.findByText(QUESTION);

  wire.cut();
  await press(RESTED);
  await press(RESTED);
  await passTime(500);
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  await relaunch();
  await screen.findByText('The server can’t be reached');
  wire.calls.length = 0;
  wire.mend();
  await waitFor(async () => {
    const { body } = await standIn.call(member.token, 'GET', '/sessions/changes');
    expect(body.nights).toMatchObject([{ nightOf: '2027-01-11', rating: 4 }]);
  });
  expect(wire.callsTo('POST /checkins')).toHaveLength(1);
});

test('is a card once the sheet is closed, and goes when another phone answers', async () => {
  const member = await addSleeperAt('07:10');
  await standIn.upload(member.serial, standardNight('2027-01-11T23:00:00+09:00'));
  await launchSignedIn(member);
  await screen.findByRole('button', { name: RESTED });
  await press('Close');
  await screen.findByRole('radio', { name: RESTED });

  await standIn.call(member.token, 'POST', '/checkins', { date: '2027-01-12', rating: 4 });
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
});

test('an answer given offline leaves the rating that another phone has sent meanwhile', async () => {
  const member = await addSleeperAt('07:10');
  await launchSignedIn(member);
  await screen.findByText(QUESTION);
  wire.cut();
  await press(RESTED);
  await screen.findByText('The server can’t be reached');
  await standIn.call(member.token, 'POST', '/checkins', { date: '2027-01-12', rating: 2 });

  wire.calls.length = 0;
  wire.mend();
  await waitFor(() => expect(wire.callsTo('POST /checkins')).toHaveLength(1));
  const { body: sent } = wire.callsTo('POST /checkins')[0]!;
  expect((await standIn.call(member.token, 'POST', '/checkins', sent)).body.rating).toBe(2);
});

test('is not asked again on a second phone, and later in the day is never a sheet', async () => {
  const member = await addSleeperAt('07:10');
  await standIn.call(member.token, 'POST', '/checkins', { date: '2027-01-12', rating: 4 });
  await launchSignedIn(member);
  await screen.findByText(/to see your first report/);
  expect(screen.queryByText(QUESTION)).toBeNull();

  await standIn.setNow('2027-01-13T15:00+09:00');
  await press('2 · A little tired', 'radio');
  await waitFor(() => expect(wire.callsTo('POST /checkins')).toHaveLength(1));
});

test('is a card when a sheet was left open overnight, since iOS would present no second one', async () => {
  await launchSignedIn(await addSleeperAt('00:10'));
  await press(/^Change once/);
  await passTime(7 * 3_600_000);
  await screen.findByText(QUESTION);
  expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(1);
});
