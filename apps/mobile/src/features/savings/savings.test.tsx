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
const streakIs = (nights: number) =>
  waitFor(() =>
    expect(screen.getByRole('button', { name: 'Earning streak' })).toHaveTextContent(
      new RegExp(`streak${nights} night`),
    ),
  );

async function signInWith(nights: ReturnType<typeof standardNight>[]) {
  const member = await standIn.addSleeper();
  for (const night of nights) await standIn.upload(member.serial, night);
  await launchSignedIn(member);
  return member;
}

async function openSavings(nights: ReturnType<typeof standardNight>[]) {
  const member = await signInWith(nights);
  await openScreen(TITLE);
  await screen.findByText(/^Updated today/);
  return member;
}

const standardNights = (...days: string[]) => days.map((day) => standardNight(evening(day)));

test('acceptance check 8: score and points, on Savings', async () => {
  await openSavings([standardNight()]);
  await balanceIs('45');
  expect(screen.getByText('Last night: 95 − 50 = +45')).toBeOnTheScreen();
  expect(await screen.findByTestId('entry-2027-01-10')).toHaveTextContent(/Score 95\+45/);
});

test('acceptance check 9: short session', async () => {
  const totals = { inBedMin: 45, asleepMin: 40, deepMin: 10, onsetMin: 5 };
  await openSavings([nightFromTotals(evening('10'), totals)]);
  await screen.findByText(/45\smin in bed was too short to score/);
  await screen.findByText('Earn points from your first scored night');
  expect(screen.queryByTestId(/^entry-/)).toBeNull();
  expect(savings().queryByText(/Score \d/)).toBeNull();
});

test('a late upload mends the streak, and empty nights end it with no upload', async () => {
  const { serial } = await openSavings(standardNights('07', '08', '10'));
  await streakIs(1);
  // Home and the report would have the night by now, so Savings must not wait for its own calls.
  wire.fate = ({ path }) => (['/points', '/savings'].includes(path) ? 'hang' : 'pass');
  await standIn.upload(serial, standardNight(evening('09')));
  await balanceIs('180');
  await streakIs(4);
  expect(screen.getByText('+45 new')).toBeOnTheScreen();

  wire.mend();
  await standIn.setNow('2027-01-13T13:00:00+09:00');
  await killApp();
  launchApp('/savings');
  await screen.findByText('Any night can start one');
  expect(screen.queryByText('+45 new')).toBeNull();
});

test('a night that Home and the report lack is not in the balance yet', async () => {
  const { serial } = await openSavings(standardNights('09'));
  await screen.findByText('Best night');
  wire.calls.length = 0;
  wire.fate = ({ path }) => (path === '/sessions/changes' ? 'hang' : 'pass');
  await standIn.upload(serial, standardNight());
  await waitFor(() => expect(wire.callsTo('/sessions/changes')).not.toHaveLength(0));
  await balanceIs('45');
});

test('offline and never opened, it shows everything and explains odd nights', async () => {
  await signInWith([
    nightFromTotals(evening('09'), { inBedMin: 480, asleepMin: 200, deepMin: 0, onsetMin: 70 }),
    nightFromTotals('2027-01-10T14:00:00+09:00', {
      inBedMin: 90,
      asleepMin: 85,
      deepMin: 25,
      onsetMin: 5,
    }),
    standardNight(),
  ]);
  await screen.findByText('+45 points saved');
  const { answers } = useAuth.getState().signedIn!;
  await waitFor(async () => expect(await answers.retrieveQuery('["sessions"]')).toBeNull());
  await killApp();
  wire.cut();
  launchApp('/savings');

  await balanceIs('45');
  await streakIs(1);
  expect(screen.getByText(/^Updated today at 09:0\d$/)).toBeOnTheScreen();
  expect(await screen.findByTestId('entry-2027-01-10')).toHaveTextContent(/in place of a shorter/);
  expect(await screen.findByTestId('entry-2027-01-09')).toHaveTextContent(
    /start above a score of 50/,
  );
});

test('a goal is checked, survives a failed save and is kept on the account', async () => {
  const { token } = await openSavings([standardNight()]);
  await press(/Set a goal/);
  await type('Points a month', '9,5');
  await press('Save');
  await screen.findByText(/whole number from 1 to 1,550/);

  wire.fate = ({ method }) => (method === 'PATCH' ? 503 : 'pass');
  await type('Points a month', '１，０００');
  await press('Save');
  await waitFor(() => expect(wire.calls.map(({ method }) => method)).toContain('PATCH'));
  await screen.findByText('45 of 1,000 points');
  wire.mend();
  await waitFor(async () =>
    expect((await standIn.call(token, 'GET', '/account')).body.monthlyGoal).toBe(1000),
  );
});
