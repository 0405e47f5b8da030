import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { serverUrl } from '@/api/serverUrl';
import * as MotionCard from '@/features/control/ui/MotionCard/MotionCard';
import { useAuth } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  passTime,
  press,
  returnToApp,
  standIn,
  phone,
  setAppState,
  submitSignIn,
  type,
  wire,
} from '@/testing/app';
import { files, writeFile } from '@/testing/native/sqlite';

import { standardNight } from '../../../../../testing/nights';

const menu = () => screen.queryByRole('button', { name: 'Open the menu' });

async function link(serial: string, code: string) {
  await type('Serial number', serial);
  await type('Pairing code', code);
  await press('Link');
}

function storedNights() {
  return files.get('cache.db').exec('SELECT count(*) FROM nights')[0].values[0][0];
}

test('acceptance check 1: non-member sign-in', async () => {
  const member = await standIn.addMember({ membershipActive: false });
  launchApp('/schedules');
  await submitSignIn(member);
  await screen.findByText('Membership required');
  act(() => router.navigate('/settings'));
  await press('Recheck');
  await screen.findByText(/isn’t active yet/);
  expect(menu()).toBeNull();
  expect(screen.queryByText('Read saved reports')).toBeNull();

  await standIn.updateMember(member.email, { membershipActive: true });
  await press('Recheck');
  await screen.findByText('Link your mattress');
});

test('acceptance check 2: link the mattress', async () => {
  const member = await standIn.addMember();
  const { serial, pairingCode } = await standIn.addMattress();
  phone.timeZone = 'America/New_York';
  launchApp();
  await submitSignIn({ ...member, email: ` ${member.email.toUpperCase().replace('@', '＠')} ` });
  await link('ab12', '12');
  await screen.findByText('The serial number has 12 letters and digits.');
  await link(serial, pairingCode === '000000' ? '000001' : '000000');
  await screen.findByText(/pairing code don’t match/);

  const fullWidth = (text: string) =>
    text.replace(/\w/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));
  const typed = `${serial.slice(0, 4)}ー${serial.slice(4, 8)}　${serial.slice(8)}`.toLowerCase();
  await link(fullWidth(typed), fullWidth(pairingCode));
  await screen.findByText(/Mattress online/);
  await screen.findByText('Sleep on your mattress tonight to see your first report');
  const { body } = await standIn.call(member.token, 'GET', '/device');
  expect(body).toMatchObject({ serial, timeZone: 'America/New_York' });
});

test('acceptance check 3: serial owned elsewhere', async () => {
  const [owner, member] = [await standIn.addSleeper(), await standIn.addMember()];
  launchApp();
  await submitSignIn(member);
  await link(owner.serial, '123456');
  await screen.findByText(/already linked to another account/);
  expect((await standIn.call(member.token, 'GET', '/device')).body.code).toBe('no_mattress');
});

test('a wrong password is refused in the phone’s language, and a chosen one is kept', async () => {
  const member = await standIn.addSleeper({ locale: 'ja' });
  phone.language = 'ja';
  launchApp();
  await screen.findByText('会員アカウントでご利用ください。');
  await submitSignIn({ ...member, password: 'not it' });
  await screen.findByText(/メールアドレス.*パスワード/);
  await press('English', 'radio');
  await screen.findByText('Sign in with your membership account.');
  await submitSignIn(member);
  await waitFor(async () =>
    expect((await standIn.call(member.token, 'GET', '/account')).body.locale).toBe('en'),
  );
  await killApp();
  launchApp();
  await screen.findByText(/Mattress online/);
});

test('a lock-out says how long it lasts, and the password can be reset', async () => {
  const member = await standIn.addMember();
  for (let count = 0; count < 10; count++)
    await standIn.call(null, 'POST', '/auth/login', { email: member.email, password: 'not it' });
  launchApp();
  await submitSignIn(member);
  await screen.findByText(/try again in 15 minutes/);
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No browser'));
  await press('Reset your password', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://example.com/password');
  await screen.findByText(/Its address is https:\/\/example.com\/password/);
});

test('a lapse shuts the drawer on return, and still lets the member stop the alarms', async () => {
  const member = await standIn.addSleeper();
  const alarm = { type: 'alarm', time: '06:30', days: [1], level: 1, enabled: true };
  await standIn.call(member.token, 'POST', '/schedules', alarm);
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await waitFor(() => expect(storedNights()).toBe(1));

  act(() => setAppState('background'));
  await standIn.updateMember(member.email, { membershipActive: false });
  act(() => setAppState('active'));
  await screen.findByText('Membership required');
  expect(menu()).toBeNull();

  // A failed check keeps the last known flag.
  wire.cut();
  await press('Recheck');
  await screen.findByText(/can’t reach the server/);
  wire.mend();

  await press('Sign out');
  await screen.findByText(/reports saved on this phone will be removed/);
  await press('Cancel');

  await press('Unlink and stop alarms');
  await press('Unlink');
  await waitFor(async () =>
    expect((await standIn.mattress(member.serial)).plan?.schedules).toEqual([]),
  );
});

test('a 503 never signs out, and a 401 leads to Sign-in and leaves no night', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await waitFor(() => expect(storedNights()).toBe(1));
  wire.fate = () => 503;
  returnToApp();
  await screen.findByText('The server can’t be reached');
  expect(menu()).not.toBeNull();

  wire.mend();
  await standIn.updateMember(member.email, { password: 'a new long password' });
  await screen.findByText(/Please sign in again/);
  await waitFor(async () => expect(await AsyncStorage.getItem('credentials')).toBeNull());
  expect(storedNights()).toBe(0);
});

test('a change feed that fails shows the banner, though other routes answer', async () => {
  await launchSignedIn(await standIn.addSleeper());
  wire.fate = ({ path }) => (path === '/changes' ? 'serverFault' : 'pass');
  returnToApp();
  await screen.findByText('The server can’t be reached');
  wire.mend();
  await screen.findByText(/Mattress online/);
});

test('signing out with a fetch in flight leaves nothing for the next account', async () => {
  const [first, second] = [await standIn.addSleeper(), await standIn.addSleeper()];
  await standIn.upload(first.serial, standardNight());
  await launchSignedIn(first);
  await waitFor(() => expect(storedNights()).toBe(1));
  const { token } = wire.calls.findLast((call) => call.token)!;
  await openScreen('Settings');
  wire.fate = ({ path }) => (path === '/sessions/changes' ? 'hang' : 'pass');
  returnToApp();
  await press('Sign out');
  await screen.findByLabelText('Email');
  await waitFor(async () =>
    expect((await standIn.call(token!, 'GET', '/account')).status).toBe(401),
  );

  wire.mend();
  wire.calls.length = 0;
  await submitSignIn(second);
  await openScreen('Settings');
  await screen.findByText(second.serial);
  expect(screen.queryByText(first.email)).toBeNull();
  expect(storedNights()).toBe(0);
  expect(wire.calls.filter((call) => call.token === token)).toEqual([]);
});

test('Settings renames, rezones and unlinks the mattress, warning when it is offline', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await openScreen('Settings');
  await press(/^Name/);
  await type('Name', '  寝室\t<b> ');
  await press('Save');
  await waitFor(async () =>
    expect((await standIn.call(member.token, 'GET', '/device')).body.name).toBe('寝室 <b>'),
  );
  await screen.findByText('寝室 <b>');

  await press(/^Time zone/);
  await type('City or country', 'Olympus');
  await screen.findByText(/No zone matches/);
  await type('City or country', 'ｎｅｗ york');
  await press('Eastern Time · UTC−5');
  await press('Save');
  await screen.findByText('America/New_York');

  await standIn.setOnline(member.serial, false, { noticed: true });
  await press('Unlink the mattress');
  await screen.findByText(/will still ring until it reconnects/);
  await press('Unlink');
  await screen.findByText('Link your mattress');
  await screen.findByText('Read past reports');
});

test('a damaged cache is rebuilt, and the outbox is kept', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await killApp();
  const { id } = (await standIn.call(member.token, 'GET', '/account')).body;
  const unsent = JSON.stringify([{ date: '2027-01-10', rating: 4 }]);
  files.get('outbox.db').run(`REPLACE INTO queues VALUES (?, 'checkIns', ?)`, [id, unsent]);
  await writeFile('cache.db', new Uint8Array(8192).fill(7));

  wire.cut();
  launchApp();
  await screen.findByText('The app will open as soon as it can connect.');
  expect(files.get('outbox.db').exec('SELECT items FROM queues')[0].values).toContainEqual([
    unsent,
  ]);
  wire.mend();
  await screen.findByText(/Mattress online/);
  await waitFor(() => expect(storedNights()).toBe(1));
});

test('the app follows no change in the background, and catches up on return', async () => {
  const member = await standIn.addSleeper();
  await launchSignedIn(member);
  await waitFor(() => expect(useAuth.getState().signedIn!.queries.isFetching()).toBe(0));
  act(() => setAppState('background'));
  await standIn.upload(member.serial, standardNight());
  await standIn.call(member.token, 'PATCH', '/device', { name: 'Guest room' });
  expect(storedNights()).toBe(0);
  act(() => setAppState('active'));
  await waitFor(() => expect(storedNights()).toBe(1));
});

test('a slow server shows the banner, and what was cached stays', async () => {
  const member = await standIn.addSleeper();
  await standIn.upload(member.serial, standardNight());
  await launchSignedIn(member);
  await screen.findByText('+45 points saved');
  wire.fate = () => 'hang';
  wire.calls.length = 0;
  returnToApp();
  await waitFor(() => expect(wire.calls).not.toEqual([]));
  await passTime(4000);
  await screen.findByText('The connection is slow');
  expect(screen.getByText('+45 points saved')).toBeOnTheScreen();
});

test('a crash in one screen leaves the menu, and a way to try again', async () => {
  await launchSignedIn(await standIn.addSleeper());
  const errors = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(MotionCard, 'MotionCard').mockImplementation(() => {
    throw new Error('A fault in one screen');
  });
  await press('Control');
  await screen.findByText('This screen ran into a problem');
  expect(menu()).not.toBeNull();
  broken.mockRestore();
  errors.mockRestore();
  await press('Try again');
  await screen.findByText('Stopped');
});

test('a release build refuses a plain-HTTP server', async () => {
  const build = jest.replaceProperty(globalThis as any, '__DEV__', false);
  expect(serverUrl()).toBeNull();
  process.env.EXPO_PUBLIC_SERVER_URL = ' https://mattress.example.com/ ';
  expect(serverUrl()).toBe('https://mattress.example.com');
  build.restore();

  process.env.EXPO_PUBLIC_SERVER_URL = '';
  launchApp();
  await screen.findByText(/no secure server address/);
});
