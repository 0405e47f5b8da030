import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  press,
  standIn,
  wire,
} from '@/testing/app';

import { nightFromTotals, standardNight } from '../../../../../testing/nights';

const ON_ITS_WAY = 'Your comment is on its way';

async function commentsOf(token: string) {
  return waitFor(async () => {
    const { status, body } = await standIn.call(token, 'GET', '/comments');
    expect(status).toBe(200);
    return body.comments as { nightOf: string; text: string; summary: string }[];
  });
}

test('Home has the newest comment, in the language chosen, and it leads to its full text', async () => {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  await openScreen('Coach comments');
  await screen.findByText('No comments yet');

  await standIn.upload(member.serial, standardNight('2027-01-09T23:00:00+09:00'));
  await screen.findByText((await commentsOf(member.token))[0].text);
  await openScreen('Home');

  await standIn.upload(member.serial, standardNight());
  const [comment] = await commentsOf(member.token);
  fireEvent.press(await screen.findByText(comment.summary));
  expect(await screen.findByText(comment.text)).toBeOnTheScreen();

  await openScreen('Settings');
  await press('日本語', 'radio');
  act(() => router.navigate('/'));
  await waitFor(async () => {
    const [{ summary }] = await commentsOf(member.token);
    expect(screen.getByText(summary)).toHaveTextContent(/。$/);
  });
});

test('a comment is on its way, above the older ones, until the session closes', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight('2027-01-09T23:00:00+09:00'));
  const [older] = await commentsOf(member.token);
  await standIn.setNow('2027-01-11T12:20:00+09:00');
  const totals = { inBedMin: 490, asleepMin: 400, deepMin: 60, onsetMin: 30 };
  await standIn.upload(member.serial, nightFromTotals('2027-01-11T04:00:00+09:00', totals));
  await launchSignedIn(member);
  fireEvent.press(await screen.findByText(ON_ITS_WAY));
  await screen.findByText(older.text);
  expect(screen.getByText(ON_ITS_WAY)).toBeOnTheScreen();

  await standIn.setNow('2027-01-11T13:11:00+09:00');
  await screen.findByText((await commentsOf(member.token))[0].text);
  await waitFor(() => expect(screen.queryByText(ON_ITS_WAY)).toBeNull());
});

test('a link leads to an old night’s comment, also offline after a restart', async () => {
  const member = await standIn.addSleeper();
  await standIn.addNights(member.serial, 45);
  const comments = await commentsOf(member.token);
  const old = comments[40];
  await launchSignedIn(member);
  await screen.findByText('From your coach');
  act(() => router.navigate(`/coach?night=${old.nightOf}`));
  await screen.findByText(old.text);

  await killApp();
  wire.cut();
  launchApp(`/coach?night=${old.nightOf}`);
  await screen.findByText(old.text);
  await press('Show the newest comments');
  expect(await screen.findByText(comments[0].text)).toBeOnTheScreen();
});

test('a link to a night with no comment says so, and a mistyped one is ignored', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  const [comment] = await commentsOf(member.token);
  await launchSignedIn(member);
  act(() => router.navigate('/coach?night=2027-01-05'));
  await screen.findByText(/There is no comment here for 5–6\sJan/);
  act(() => router.navigate('/coach?night=2027-13-45'));
  expect(await screen.findByText(comment.text)).toBeOnTheScreen();
});
