import { screen, waitFor, within } from '@testing-library/react-native';

import { useAuth } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  standIn,
  type,
  wire,
} from '@/testing/app';

import { nightFromTotals, standardNight } from '../../../../../testing/nights';

const TITLE = 'Sleep savings';
const evening = (day: string) => `2027-01-${day}T23:00:00+09:00`;
const savings = () => within(screen.getByTestId('savings'));

const balanceIs = (text: string) =>
  waitFor(() => expect(screen.getByTestId('savings-balance')).toHaveTextContent(text));
const streakIs = (nights: number) => screen.findByText(`Earning streak: ${nights} nights`);
const wishIs = (text: RegExp) =>
  waitFor(() => expect(screen.getByTestId('wish')).toHaveTextContent(text));
const termsOf = async (token: string) => (await standIn.call(token, 'GET', '/savings')).body;
const POOR = { inBedMin: 480, asleepMin: 200, deepMin: 0, onsetMin: 70 };
const NAP = { inBedMin: 90, asleepMin: 85, deepMin: 25, onsetMin: 5 };

async function signInWith(nights: ReturnType<typeof standardNight>[]) {
  const member = await standIn.addSleeper();
  for (const night of nights) await standIn.upload(member.serial, night);
  await launchSignedIn(member);
  return member;
}

async function openSavings(nights: ReturnType<typeof standardNight>[]) {
  const member = await signInWith(nights);
  await openScreen(TITLE);
  await screen.findByTestId('savings-balance');
  return member;
}

const standardNights = (...days: string[]) => days.map((day) => standardNight(evening(day)));

test('acceptance check 8: score and points, on Savings', async () => {
  await openSavings([standardNight()]);
  await balanceIs('45');
  await screen.findByText('+45 last night');
  expect(await screen.findByTestId('entry-2027-01-10')).toHaveTextContent(/Score 95 · New\+45/);
  expect(
    screen.getByLabelText(/January 2027: The Paper Crane, with 1 of its 31 stars/),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('new-stars')).toBeOnTheScreen();
  await press('Each score point above 50 is saved');
  await screen.findByText('10–11 Jan: 95 − 50 = +45');
});

test('acceptance check 9: short session', async () => {
  const totals = { inBedMin: 45, asleepMin: 40, deepMin: 10, onsetMin: 5 };
  await openSavings([nightFromTotals(evening('10'), totals)]);
  await screen.findByText(/45\smin in bed was too short to score/);
  await screen.findByText('Earn points from your first scored night');
  expect(screen.queryByTestId(/^entry-/)).toBeNull();
  expect(savings().queryByText(/Score \d/)).toBeNull();
});

test('a late upload or “I was away” mends the streak, and empty nights end it', async () => {
  const { serial, token } = await openSavings(standardNights('04', '07', '08', '10'));
  // Home and the report would have the night by now, so Savings must not wait for its own calls.
  wire.on('/savings*', 'hang');
  await standIn.upload(serial, standardNight(evening('09')));
  await balanceIs('225');
  await streakIs(4);
  expect(screen.getByText('+90 new')).toBeOnTheScreen();
  await press('I was away: 5–7 Jan', 'checkbox');
  await streakIs(5);

  await killApp();
  wire.mend();
  await standIn.setNow('2027-01-13T13:00:00+09:00');
  launchApp('/records');
  await screen.findByText('Any night can start one');
  expect(screen.getByRole('button', { name: 'Longest streak' })).toHaveTextContent(/5 nights/);
  await waitFor(async () =>
    expect((await termsOf(token)).markedAway).toEqual([{ from: '2027-01-05', to: '2027-01-07' }]),
  );
});

test('a wish made offline is checked, kept, sent, filled, and celebrated once', async () => {
  const { serial, token } = await openSavings([standardNight()]);
  wire.cut();
  await press(/^Make a wish/);
  await type('A treat you will give yourself', '湯'.repeat(61));
  await press('Save');
  await screen.findByText(/up to 60 characters. This one has 61/);
  await screen.findByText(/whole number from 1 to 100,000/);
  await type('A treat you will give yourself', '　Hot\n spring ');
  await press(/a week/, 'radio');
  await screen.findByDisplayValue('300');
  await type('Points to save', '４０ポイント');
  await press('Close');
  await screen.findByText(/isn’t saved yet/);
  await press('Save');
  await wishIs(/^Hot spring0 \/ 40.*one more night/);

  await killApp();
  wire.mend();
  await standIn.setNow('2027-01-13T09:00:00+09:00');
  for (const night of standardNights('11', '12')) await standIn.upload(serial, night);
  launchApp('/savings');
  await screen.findByText('You reached your wish');
  await press(/^Make your next wish/);
  await type('A treat you will give yourself', 'Cake');
  await type('Points to save', '100');
  await press(/^Begin with the 45 points/, 'switch');
  await press('Save');
  await wishIs(/^Cake45 \/ 100/);
  await waitFor(async () =>
    expect((await termsOf(token)).wishes).toMatchObject([
      { name: 'Hot spring', from: '2027-01-11', reachedOn: '2027-01-11' },
      { name: 'Cake', from: '2027-01-12', saved: 45 },
    ]),
  );

  await press(/^Goal and records/);
  await screen.findByText('40 points · Reached 11 Jan');
  await press('Back');
  await wishIs(/^Cake/);
  expect(screen.queryByText('You reached your wish')).toBeNull();
  expect(screen.queryByTestId('new-stars')).toBeNull();
});

test('another phone’s wish shows on Home, follows this phone’s nights, and can be deleted', async () => {
  const { serial, token } = await signInWith(standardNights('09'));
  // The server's wish is reached by a night that Home and the report do not have yet.
  wire.on('/sessions/changes', 'hang');
  await standIn.upload(serial, standardNight());
  await standIn.call(token, 'PUT', '/savings/wishes/tea', {
    name: 'Tea',
    points: 90,
    from: '2027-01-01',
  });
  await waitFor(() =>
    expect(screen.getByTestId('savings-summary')).toHaveTextContent(/45 points.*Tea45 \/ 90/),
  );
  await press(/^Sleep savings/);
  await wishIs(/^Tea45 \/ 90/);
  await balanceIs('45');
  await press(/^Tea/);
  await press('Delete this wish');
  await waitFor(async () => expect((await termsOf(token)).wishes).toEqual([]));
  await press('Undo');
  await wishIs(/^Tea45 \/ 90/);
});

test('the records list the newest five wishes, and the earlier ones on request', async () => {
  const { token } = await signInWith(standardNights('03', '04', '05', '06', '07', '08'));
  for (const day of [3, 4, 5, 6, 7, 8]) {
    const wish = { name: `Wish ${day}`, points: 45, from: `2027-01-0${day}` };
    await standIn.call(token, 'PUT', `/savings/wishes/wish${day}`, wish);
  }
  await press(/^Sleep savings/);
  await press(/^Goal and records/);
  await screen.findByRole('button', { name: /^Wish 8/ });
  expect(screen.getByText('Wish 4')).toBeVisible();
  expect(screen.queryByText('Wish 3')).toBeNull();
  await press('Show earlier');
  await screen.findByText('Wish 3');
});

test('offline and never opened, it names naps, corrections and provisional points', async () => {
  await standIn.setNow('2027-01-11T21:00:00+09:00');
  const member = await standIn.addSleeper();
  const naps = ['10T14:00', '11T14:00', '11T18:30'].map((at) =>
    nightFromTotals(`2027-01-${at}:00+09:00`, NAP),
  );
  for (const night of [...standardNights('07', '08', '10'), ...naps])
    await standIn.upload(member.serial, night);
  const call = (method: string, path: string, body?: object) =>
    standIn.call(member.token, method, path, body);
  const [trimmed, excluded] = (await call('GET', '/points')).body.entries.reverse();
  await call('PUT', `/sessions/${trimmed.sessionId}/correction`, { to: '2027-01-08T06:59+09:00' });
  await call('PUT', `/sessions/${excluded.sessionId}/correction`, { excluded: true });
  await call('PUT', '/savings/wishes/tea', { name: 'Tea', points: 50, from: '2027-01-10' });
  await launchSignedIn(member);
  const { answers } = useAuth.getState().signedIn!;
  await waitFor(async () => expect(await answers.retrieveQuery('["sessions"]')).toBeNull());
  await waitFor(async () =>
    expect(await answers.retrieveQuery('["savings","terms"]')).toBeDefined(),
  );
  await killApp();
  wire.cut();
  launchApp('/savings');

  await balanceIs('184');
  await wishIs(/45 \/ 50/);
  await screen.findByText(/^Includes 47 provisional points/);
  await screen.findByText('3 stars · 137 points');
  await screen.findByText(/^Updated today at 21:0\d$/);
  const lines = {
    'entry-2027-01-11': /Nap · Score 97 · Provisional/,
    'entry-2027-01-10': /in place of a shorter/,
    'entry-2027-01-09': /Nap · Score 97\+47/,
    'empty-2027-01-08': /No score · Corrected/,
    'entry-2027-01-07': /Score 95 · Corrected/,
  };
  for (const [id, text] of Object.entries(lines))
    expect(await screen.findByTestId(id)).toHaveTextContent(text);
});

test('a first night of 0 gets its own words, and a goal that fits February', async () => {
  await standIn.setNow('2027-02-03T09:00:00+09:00');
  const { token } = await openSavings([nightFromTotals('2027-02-02T23:00:00+09:00', POOR)]);
  await screen.findByText(/^Your sky has begun/);
  await screen.findByText('1 star · 0 points');
  expect(screen.queryByText('Earn points from your first scored night')).toBeNull();
  expect(await screen.findByTestId('entry-2027-02-02')).toHaveTextContent(/Score 21 · New0/);

  await press(/^Goal and records/);
  await press(/Set a goal/);
  await type('Points a month', '1,550');
  await press('Save');
  await screen.findByText(/1 to 1,400, the most that February 2027 can earn/);

  wire.on('PATCH /account', 503);
  await type('Points a month', '１，０００');
  await press('Save');
  await waitFor(() => expect(wire.callsTo('PATCH /account')).not.toHaveLength(0));
  await screen.findByText('0 of 1,000 points');
  wire.mend();
  await waitFor(async () =>
    expect((await standIn.call(token, 'GET', '/account')).body.monthlyGoal).toBe(1000),
  );
});
