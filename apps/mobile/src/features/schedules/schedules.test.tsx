import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { i18n } from '@/copy';
import { useAuth } from '@/store/auth';
import {
  killApp,
  launchApp,
  launchSignedIn,
  openScreen,
  phone,
  press,
  setConnected,
  standIn,
  submitSignIn,
  wire,
} from '@/testing/app';

import { readPlans } from './lib/readPlans';
import {
  addAlarm,
  breakWrites,
  deleteRow,
  gone,
  isWrite,
  nextAlarm,
  pick,
  pressAdd,
  row,
  shown,
  swipe,
} from './testing/screens';

let member;
const api = async (method, path, body?) =>
  (await standIn.call(member.token, method, path, body)).body;
const alarm = { type: 'alarm', days: [1, 2, 3, 4, 5], level: 1, enabled: true };
const add = (time, changes = {}) => api('POST', '/schedules', { ...alarm, time, ...changes });
const saved = async () => (await api('GET', '/schedules')).schedules;
const held = async () => (await standIn.mattress(member.serial)).plan.schedules;

beforeEach(async () => {
  member = await standIn.addSleeper();
});

async function openSchedules() {
  await launchSignedIn(member);
  await openScreen(i18n.t('schedules.title'));
  await shown(i18n.t('schedules.away.title'));
}

test('acceptance check 6: schedule while the device is offline', async () => {
  await standIn.setOnline(member.serial, false, { noticed: true });
  await openSchedules();
  await addAlarm('06:30');
  await shown(/^Saved. Set for tomorrow at 06:30.* The mattress doesn’t have this yet.$/);
  await row('06:30', 'Pending.*Weekdays.*back on Wi-Fi');
  await shown(/tomorrow at 06:30 hasn’t reached the mattress.*no alarm will ring/);
  await standIn.setOnline(member.serial, true);
  await row('06:30', 'Synced');
  expect(await held()).toMatchObject([{ time: '06:30', days: [1, 2, 3, 4, 5] }]);
});

test('acceptance check 7: sixth alarm refused', async () => {
  for (const hour of [1, 2, 3, 4]) await add(`0${hour}:00`);
  await openSchedules();
  // The fifth loses its answer, and its repeat must not count as a sixth.
  wire.fate = (call) =>
    isWrite(call) && wire.calls.filter(isWrite).length === 1 ? 'loseAnswer' : 'pass';
  await addAlarm('05:00');
  await row('05:00', 'Synced');
  await addAlarm('06:30');
  await shown(/^Not saved\. The limit is 5 alarms/);
  expect([wire.calls.filter(isWrite).length, (await saved()).length]).toEqual([2, 5]);
});

test('acceptance check 10: delete a schedule', async () => {
  await add('22:30', { type: 'heater' });
  await openSchedules();
  await row('22:30', 'Synced');
  await swipe({ translationX: -25, velocityX: -3000 });
  await swipe({ translationX: -200, state: State.CANCELLED });
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  await swipe({ translationX: -100 });
  await screen.findByRole('button', { name: 'Delete' });
  expect(wire.calls.filter(isWrite)).toEqual([]);
  await swipe({ translationX: -200 });
  await gone('22:30');
  await waitFor(async () => expect(await held()).toEqual([]));
});

test('a clash names the other item, and offers a time that works', async () => {
  await add('06:30');
  await add('06:30', { enabled: false, level: 3 });
  await openSchedules();
  fireEvent.press(await screen.findByRole('switch', { name: '06:30 alarm', checked: false }));
  await shown('The 06:30 alarm (Weekdays) already has this time.');
  await pressAdd();
  await press('Heater timer', 'radio');
  await pick('06:50');
  await shown('It would still be warming when the 06:30 alarm (Weekdays) rings.');
  await press('Use 07:01 instead');
  await shown('Set to warm 06:31–07:01, tomorrow.');
  await press('Save');
  await row('07:01', 'Synced');
});

test('what the mattress refuses shows its reason, warns on Home, and can be retried', async () => {
  await standIn.refuse(member.serial, 'Motor fault');
  await add('06:30');
  await launchSignedIn(member);
  await shown('The mattress didn’t accept the 06:30 alarm: Motor fault');
  await shown(/no alarm will ring/);
  await press('Look it over');
  await row('06:30', 'Error');
  await standIn.refuse(member.serial, null);
  await press('Try again');
  await row('06:30', 'Synced');
});

test('an offline mattress is said to ring what it holds, until it confirms', async () => {
  await add('06:30');
  await standIn.setOnline(member.serial, false, { noticed: true });
  await launchSignedIn(member);
  await shown(/rings only if it has power/);
  await press(/^Next alarm/);
  await pick('07:00');
  await press('Save');
  await shown(/at 07:00 hasn’t reached the mattress. It will still ring tomorrow at 06:30/);
  await nextAlarm(/07:00.*Pending/);
  await press(/^Next alarm/);
  await press('Delete');
  await shown('It will still ring tomorrow at 06:30. It rings only if it has power.');
  await api('PATCH', '/device', { timeZone: 'Europe/London' });
  await shown(/still ring today at 21:30. It still keeps Asia\/Tokyo time/);
  await standIn.setOnline(member.serial, true);
  await gone(/still ring/);
});

test('the history tells of a missed alarm, and a past one-off can be set again', async () => {
  await add('06:30', { days: [] });
  await standIn.setNow('2027-01-12T09:00:00+09:00', { powerCut: true });
  await openSchedules();
  await shown('Didn’t ring: the mattress had no power.');
  fireEvent.press(await screen.findByRole('switch', { name: '06:30 alarm', checked: false }));
  await row('06:30', 'Synced.*Once, tomorrow');
  expect(await held()).toMatchObject([{ onceOn: '2027-01-13', enabled: true }]);
});

test('a one-off that has rung is switched on by new days, and Save says when it rings', async () => {
  await add('06:30', { days: [] });
  await standIn.setNow('2027-01-12T09:00:00+09:00');
  await openSchedules();
  fireEvent.press(await row('06:30'));
  await press('Weekly', 'radio');
  await press('Weekends');
  await press('Save');
  await shown('Saved. Set for Saturday at 06:30.');
  await waitFor(async () => expect(await held()).toMatchObject([{ days: [0, 6], enabled: true }]));
});

test('木 is Thursday in English too', async () => {
  phone.language = 'ja';
  await api('PATCH', '/account', { locale: 'ja' });
  await openSchedules();
  await press('追加');
  await press('土日');
  for (const day of ['土曜日', '日曜日', '木曜日']) await press(day, 'checkbox');
  await press('保存');
  await row('07:00', '反映済み.*木曜日');
  await openScreen('設定');
  await press('English', 'radio');
  await openScreen('Schedules');
  await row('07:00', 'Thursday');
  expect(await saved()).toMatchObject([{ days: [4] }]);
});

test('a change from another phone while the editor is open is a conflict', async () => {
  const { id } = await add('06:30');
  await openSchedules();
  for (const [choice, mine, theirs, result] of [
    ['Keep theirs', '07:00', '08:00', '08:00'],
    ['Keep mine', '09:00', '10:00', '09:00'],
  ]) {
    fireEvent.press(await row((await saved())[0].time, 'Synced'));
    await pick(mine);
    await api('PUT', `/schedules/${id}`, { ...alarm, time: theirs });
    await screen.findAllByText(theirs, { includeHiddenElements: true });
    await press('Save');
    await shown('Another phone changed this first.');
    await shown(new RegExp(`^It is now set to: ${theirs} alarm`));
    await press(choice);
    await row(result, 'Synced');
    expect(await held()).toMatchObject([{ time: result }]);
  }
});

test('a save whose request hangs is sent once after the app is killed', async () => {
  await openSchedules();
  breakWrites('hang');
  await addAlarm('06:30');
  await row('06:30', 'Waiting on this phone');
  expect(screen.queryByText(/^Next alarm in|Rings/)).toBeNull();
  await killApp();
  wire.mend();
  launchApp();
  await nextAlarm(/06:30.*Synced/);
  expect(await saved()).toHaveLength(1);
});

test('a delete made offline and on another phone leaves nothing behind', async () => {
  const { id } = await add('06:30');
  await launchSignedIn(member);
  await shown('06:30');
  wire.cut();
  act(() => setConnected(false));
  await openScreen('Schedules');
  await deleteRow('06:30');
  await shown(/^Your changes are saved here/);
  await api('DELETE', `/schedules/${id}`);
  wire.mend();
  act(() => setConnected(true));
  await gone('This phone is offline');
  await gone(/still ring/);
  await openScreen('Settings');
  await press('Sign out');
  await screen.findByLabelText('Email');
});

test('ten 503s lose nothing, and netinfo saying offline stops nothing', async () => {
  phone.isConnected = false;
  await openSchedules();
  wire.fate = (call) => (isWrite(call) && wire.calls.filter(isWrite).length <= 10 ? 503 : 'pass');
  await addAlarm('06:30');
  // Any answer cuts a wait short, so send news; the ten waits together would take a minute.
  await waitFor(async () => {
    await api('PATCH', '/device', { name: `Bed ${wire.calls.length}` });
    expect(wire.calls.filter(isWrite).length).toBeGreaterThan(10);
  });
  await row('06:30', 'Synced');
  await gone('This phone is offline');
  expect(await saved()).toHaveLength(1);
});

test('two edits outlive an expired token, and each is sent once', async () => {
  await openSchedules();
  breakWrites('hang');
  await addAlarm('06:30');
  await row('06:30');
  await addAlarm('08:00');
  await row('08:00');
  await standIn.updateMember(member.email, { password: 'another long night' });
  wire.mend();
  act(() => setConnected(false));
  await shown(/^Please sign in again/);
  const expired = new Set(wire.calls.map(({ token }) => token));
  await submitSignIn({ ...member, password: 'another long night' });
  await openScreen('Schedules');
  await row('06:30', 'Synced');
  await row('08:00', 'Synced');
  expect(wire.calls.filter((call) => isWrite(call) && !expired.has(call.token))).toHaveLength(2);
});

test('an edit that is sent before the list has been read does not pass for the list', async () => {
  await openSchedules();
  await addAlarm('06:30');
  await row('06:30', 'Synced');
  breakWrites('hang');
  await addAlarm('08:00');
  await row('08:00');
  await standIn.updateMember(member.email, { password: 'another long night' });
  await shown(/^Please sign in again/);
  wire.mend();
  const answerReads = wire.hold('GET /schedules');
  await submitSignIn({ ...member, password: 'another long night' });
  await waitFor(() =>
    expect(useAuth.getState().signedIn!.outbox.read('scheduleEdits')).toEqual([]),
  );
  expect(readPlans(useAuth.getState().signedIn!)).toBeNull();
  answerReads('pass');
  wire.mend();
  await openScreen('Schedules');
  await row('06:30', 'Synced');
  await row('08:00', 'Synced');
});

test('an edit queued at sign-out is neither shown to nor sent as the next account', async () => {
  const next = await standIn.addSleeper();
  await openSchedules();
  breakWrites('hang');
  await addAlarm('06:30');
  await row('06:30');
  await openScreen('Settings');
  await press('Sign out');
  await press('Sign out anyway');
  wire.mend();
  await submitSignIn(next);
  await openScreen('Schedules');
  await addAlarm('08:00');
  await row('08:00', 'Synced');
  expect(screen.queryByText('06:30')).toBeNull();
  expect(await saved()).toEqual([]);
  member = next;
  expect(await saved()).toMatchObject([{ time: '08:00' }]);
});

test('signing out goes ahead once the edit that it warned of has been sent', async () => {
  await openSchedules();
  breakWrites(503);
  await addAlarm('06:30');
  await row('06:30');
  await openScreen('Settings');
  await press('Sign out');
  await shown('Sign out anyway');
  wire.mend();
  await screen.findByLabelText('Email');
  expect(await saved()).toMatchObject([{ time: '06:30' }]);
});
