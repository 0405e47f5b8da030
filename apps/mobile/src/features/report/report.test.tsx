import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { signOut } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  setAppState,
  standIn,
  wire,
} from '@/testing/app';
import { textFiles } from '@/testing/native/fileSystem';

import { nightFromTotals, standardNight } from '../../../../../testing/nights';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GRAPHS = { name: /^Stage and movement graphs/ };
const image = (name: string | RegExp) => screen.findByRole('img', { name });
const epochCalls = () => wire.calls.filter(({ path }) => path === '/sessions').length;

async function openReportWith(...nights: ReturnType<typeof standardNight>[]) {
  const member = await standIn.addSleeper();
  for (const night of nights) await standIn.upload(member.serial, night);
  await launchSignedIn(member);
  await openScreen('Sleep report');
  return member;
}

test('acceptance check 8: score and points', async () => {
  await openReportWith(standardNight());
  await screen.findByRole('tab', { name: '10 Jan, Sun: 95 out of 100, Very good' });
  await image('Sleep score 95 out of 100');
  await screen.findByRole('link', { name: /\+45 points saved/ });
  await image(/23:00–07:00\. Deep sleep 1\sh 48\smin, light sleep 5\sh 24\smin, awake 48\smin/);

  await press('Next stage');
  await press('Next stage');
  await screen.findByText('23:10 · Light sleep · movement 5');
  await screen.findByText(/^Healthy 7–.9 h/);
  await press('How 95 adds up');
  await screen.findByText('432 min asleep ÷ 480 min in bed × 50 = 45.0');
});

test('the strip marks a short night with a word, and not by colour alone', async () => {
  const totals = { inBedMin: 320, asleepMin: 288, deepMin: 72, onsetMin: 10 };
  await openReportWith(nightFromTotals('2027-01-09T23:00:00+09:00', totals), standardNight());
  expect(await screen.findByRole('tab', { name: /^9 Jan/ })).toHaveTextContent('Sat95Short');
  expect(screen.getByRole('tab', { name: /^10 Jan/ })).toHaveTextContent('Sun95');
});

test('acceptance check 9: short session, in the report', async () => {
  const totals = { inBedMin: 45, asleepMin: 40, deepMin: 10, onsetMin: 5 };
  await openReportWith(nightFromTotals('2027-01-10T23:00:00+09:00', totals));
  await screen.findByText(/^Under 1\sh in bed, so it has no score and earns no points/);
  await image('No sleep score');
  expect(screen.queryByText(/points? saved/)).toBeNull();
});

test('the first night appears while the report is open, and is shared as CSV', async () => {
  const member = await openReportWith();
  await screen.findByText('Sleep on your mattress tonight to see your first report');
  await standIn.upload(member.serial, standardNight());
  await screen.findByRole('img', GRAPHS);

  await press('Export all nights as CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const text = textFiles.get((shareAsync as jest.Mock).mock.calls[0][0]);
  expect(text).toContain(
    '\r\n2027-01-10,432,,Sleep,2027-01-10 23:00,2027-01-11 07:00,Asia/Tokyo,95,45,480,',
  );

  await signOut();
  expect(textFiles.size).toBe(0);
});

test('offline, saved nights open whole, and an old one gets its graphs once back online', async () => {
  await openReportWith(
    standardNight(),
    standardNight('2027-01-09T23:00:00+09:00'),
    standardNight('2026-11-10T22:00:00+09:00'),
  );
  await screen.findByRole('img', GRAPHS);
  await killApp();
  wire.cut();
  launchApp('/report');
  await screen.findByRole('img', GRAPHS);

  act(() => router.navigate('/report?night=2026-11-10'));
  await screen.findByText('This night’s graphs will appear when the connection is back.');
  await screen.findByText('10–11 Nov 2026');
  wire.mend();
  act(() => setAppState('background'));
  act(() => setAppState('active'));
  await image(/graphs, 22:00–06:00/);
});

test('a lapsed member reads saved reports with no call for them and no link out', async () => {
  const member = await openReportWith(
    standardNight('2027-01-08T23:00:00+09:00'),
    standardNight('2027-01-07T23:00:00+09:00'),
    standardNight('2026-12-20T23:00:00+09:00'),
  );
  await screen.findByText('Open 8–9 Jan');
  expect(screen.queryByText(/Wi-Fi/)).toBeNull();
  act(() => setAppState('background'));
  await standIn.updateMember(member.email, { membershipActive: false });
  act(() => setAppState('active'));
  await press('Read saved reports');
  const before = epochCalls();
  await screen.findByRole('img', GRAPHS);
  expect(screen.queryByRole('link')).toBeNull();
  expect(screen.queryByText(/coach|Correct/)).toBeNull();

  await press('Month', 'tab');
  await press('Previous month');
  fireEvent.press(await screen.findByText('Sun 20 Dec'));
  await screen.findByText('This night’s graphs aren’t saved on this phone.');
  expect(epochCalls()).toBe(before);
});

test('a nap stands beside last night, and the goal, the rating and the place are kept', async () => {
  await standIn.setNow('2027-01-11T16:00:00+09:00');
  const nap = { inBedMin: 90, asleepMin: 84, deepMin: 25, onsetMin: 5 };
  const member = await openReportWith(
    standardNight('2026-11-25T23:00:00+09:00'),
    ...['04', '05', '06', '07', '08', '09', '10'].map((day) =>
      standardNight(`2027-01-${day}T23:00:00+09:00`),
    ),
    nightFromTotals('2027-01-11T14:00:00+09:00', nap),
  );
  const read = async (path: string) => (await standIn.call(member.token, 'GET', path)).body;
  await screen.findByRole('heading', { name: /^8\sh 36\smin asleep/ });
  await press('Nap · 1 h 24 min', 'tab');
  await image(/graphs, 14:00–15:30/);
  await press('4 · Rested', 'radio');

  await press('Week', 'tab');
  await screen.findByText('Goal met, with a steady rising time');
  await screen.findByText(/around 23:00.*of 07:00 on 7 of 7 days/);
  await screen.findByText('On waking you felt 4.0 out of 5 on average.');
  await press(/^Sleep goal/);
  for (let step = 0; step < 2; step++) await press('Sleep goal: higher');
  await press('Save');
  await screen.findByText(/7\sh 24\smin on average. Over 7 nights, that is 42\smin short/);
  await waitFor(async () => expect((await read('/account')).sleepGoalMin).toBe(450));
  expect((await read('/sessions/changes')).nights.at(-1).rating).toBe(4);

  await press('Month', 'tab');
  await press('Previous month');
  await press('Previous month');
  await press(/^Wed 25 Nov/);
  await screen.findByText('25–26 Nov 2026');
  await press('Back');
  await screen.findByText('November 2026');
  await press('Week', 'tab');
  await screen.findByText('23–29 Nov 2026');
});

test('on Home an evening nap is a nap with provisional points, and never last night', async () => {
  await standIn.setNow('2027-01-12T07:00:00+09:00');
  const member = await standIn.addSleeper();
  const nap = { inBedMin: 90, asleepMin: 85, deepMin: 25, onsetMin: 5 };
  await standIn.upload(member.serial, standardNight());
  await standIn.upload(member.serial, nightFromTotals('2027-01-11T18:30:00+09:00', nap));
  await launchSignedIn(member);
  await screen.findByText('47 points for now');
  expect(screen.queryByText(/Last night|You slept/)).toBeNull();
  await press('Nap · 1 h 25 min');
  await screen.findByText(/^This night isn’t over yet/);
});
