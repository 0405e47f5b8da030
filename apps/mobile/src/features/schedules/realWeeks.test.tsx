import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, openScreen, press, standIn, wire } from '@/testing/app';

import {
  addAlarm,
  deleteRow,
  gone,
  isWrite,
  nextAlarm,
  pick,
  pressAdd,
  row,
  shown,
} from './testing/screens';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WORKDAY = { type: 'alarm', days: [1, 2, 3, 4, 5], level: 1, enabled: true };

let member;
const call = (method, path, body?) => standIn.call(member.token, method, path, body);
const add = (time, changes = {}) => call('POST', '/schedules', { ...WORKDAY, time, ...changes });
const setNow = (dayAndTime) => standIn.setNow(`2027-01-${dayAndTime}:00+09:00`);
const heldPlan = async () => (await standIn.mattress(member.serial)).plan;
const expectHeld = (...schedules) =>
  waitFor(async () => expect((await heldPlan()).schedules).toMatchObject(schedules));

beforeEach(async () => {
  member = await standIn.addSleeper();
  await setNow('11T21:00');
});

test('three taps from Home ring an hour earlier once, in one edit that can be undone', async () => {
  await add('06:30', { label: 'Work' });
  await launchSignedIn(member);
  await shown('Work · tomorrow');
  await press('Change once');
  await press('60 minutes earlier');
  await shown('Back to 06:30 from Wednesday.');
  await press('Ring tomorrow at 05:30');
  await shown('Moved from 06:30');
  await expectHeld({ time: '06:30', moves: [{ date: '2027-01-12', to: '2027-01-12T05:30' }] });
  expect(wire.calls.filter(isWrite)).toHaveLength(1);
  await press('Undo');
  await nextAlarm(/06:30.*Synced/, /^Work/);

  await standIn.setOnline(member.serial, false, { noticed: true });
  await shown(/rings only if it has power/);
  await press('Change once');
  await press('Skip tomorrow');
  await shown('Set to skip tomorrow at 06:30. The mattress doesn’t have this yet.');
  await shown(/It will still ring tomorrow at 06:30/);
  expect(screen.queryByText('No alarm tomorrow at 06:30')).toBeNull();
  await standIn.setOnline(member.serial, true);
  await shown('No alarm tomorrow at 06:30');
});

test('the editor offers a new time for once only, and moves the warm-up in its way', async () => {
  await add('06:30');
  await add('06:30', { type: 'heater' });
  await launchSignedIn(member);
  await press(/^Next alarm/);
  await pick('06:15');
  await shown('This changes it every time (Weekdays).');
  await press('Change only tomorrow');
  await shown('The 06:30 warm-up is in the way, so it moves to 06:15.');
  await press('Move the alarm and the warm-up');
  const moved = { time: '06:30', moves: [{ to: '2027-01-12T06:15' }] };
  await expectHeld(moved, moved);
  await nextAlarm(/06:15.*Synced/);
  await press('Undo');
  await expectHeld({ moves: [] }, { moves: [] });
});

test('home late, three taps move tonight’s warm-up past midnight', async () => {
  await add('23:30', { type: 'heater', days: EVERY_DAY });
  await setNow('11T22:50');
  await launchSignedIn(member);
  await press('Change tonight');
  await press('In 90 min', 'radio');
  await press('Warm by 00:20');
  await expectHeld({ moves: [{ date: '2027-01-11', to: '2027-01-12T00:20' }] });
  await setNow('12T01:00');
  expect((await standIn.mattress(member.serial)).log).toMatchObject([
    { kind: 'warmed', at: '2027-01-11T15:20:00.000Z' },
  ]);
});

test('Home says why a morning is silent, and one tap lifts each reason', async () => {
  await standIn.setNow('2027-02-10T21:00:00+09:00');
  await add('06:30', { skipHolidays: true });
  await call('PATCH', '/device', { away: { from: '2027-02-09', to: '2027-02-20' } });
  await launchSignedIn(member);
  await shown('It’s within your away dates.');
  await press('End away dates');
  await shown('It’s a public holiday.');
  await press('Restore');
  await nextAlarm(/tomorrow.*06:30.*Synced/);
  await expectHeld({ skipHolidays: true, keptHolidays: ['2027-02-11'] });

  await openScreen('Schedules');
  await press('06:30 alarm', 'switch');
  await press('Only next time');
  await expectHeld({ enabled: true, skipDates: ['2027-02-11'] });
  await press('Thu 11 Feb, Holiday, Alarm 06:30 (skipped)');
  await press('Restore: 06:30 alarm');
  await expectHeld({ skipDates: [] });
});

test('a rota takes a tap a day, says when it runs out, and grows from the calendar', async () => {
  await launchSignedIn(member);
  await openScreen('Schedules');
  await pressAdd();
  await pick('04:45');
  await press('Dates', 'radio');
  await press('Save');
  await shown('Not saved. Please pick at least one date.');
  for (const day of ['Wed 13 Jan', 'Fri 15 Jan']) await press(day, 'checkbox');
  await press(/^Name, strength and more/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Early shift ');
  await press('20', 'radio');
  await press('Save');
  await row('04:45', 'Synced.*Early shift · 2 dates, until 15 Jan · Medium · 20 min window');
  await shown('Your dated alarms run out after Fri 15 Jan.');
  await press('Mon 25 Jan');
  await press('Early shift · 04:45');
  await gone(/run out/);
  await expectHeld({ dates: ['2027-01-13', '2027-01-15', '2027-01-25'], wakeWindowMin: 20 });
});

test('one Undo brings back two deleted alarms, each as it ran', async () => {
  const { id } = (await add('06:30')).body;
  await add('08:00');
  await expectHeld({ time: '06:30' }, { time: '08:00' });
  await standIn.refuse(member.serial, 'Motor fault');
  await call('PUT', `/schedules/${id}`, { ...WORKDAY, time: '06:45' });
  await launchSignedIn(member);
  await openScreen('Schedules');
  await row('06:45', 'Error');
  await standIn.refuse(member.serial, null);
  for (const time of ['06:45', '08:00']) await deleteRow(time);
  await shown('2 schedules were deleted.');
  await press('Undo');
  await row('06:30', 'Synced');

  await pressAdd();
  await pick('06:30');
  await press('Every day');
  await press('Add these days to it');
  await expectHeld({ time: '06:30', days: EVERY_DAY }, { time: '08:00' });
});

test('a mattress whose firmware drops dates is said not to ring for them', async () => {
  await add('06:30', { days: [], dates: ['2027-01-12'] });
  await expectHeld({ time: '06:30' });
  const { state, plan } = await standIn.mattress(member.serial);
  await standIn.setOnline(member.serial, false);
  const held = { ...plan, schedules: [{ ...plan.schedules[0], dates: undefined }] };
  await standIn.call(member.secret, 'POST', '/controller/sync', { firmware: '1.0.0', state, held });
  await launchSignedIn(member);
  await nextAlarm(/06:30.*Mattress needs an update/);
  await shown(/no alarm will ring/);
});

test('an alarm saved just after its time rings tomorrow, also once deleted and brought back', async () => {
  await standIn.setNow('2027-01-12T04:58:05+09:00');
  await launchSignedIn(member);
  await openScreen('Schedules');
  await addAlarm('04:58');
  await shown(/^Saved. Set for tomorrow at 04:58/);
  await deleteRow('04:58', 'Synced');
  await press('Undo');
  await row('04:58', 'Synced');
  expect((await standIn.mattress(member.serial)).log).toEqual([]);
});
