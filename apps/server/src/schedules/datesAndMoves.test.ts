import { shiftDate } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { outcomeOf, type Caller } from '../testing/client';
import { alarm, heater, WEEKDAYS } from '../testing/samples';
import { shareTestServer } from '../testing/server';

// Each test starts on Monday 11 January 2027 at 09:00 in Tokyo.
const server = shareTestServer();
const add = (member: Caller, item: object) => member.ok('POST', '/schedules', item);
const saved = async (member: Caller) => (await member.read('/schedules')).schedules;
const inTokyo = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}+09:00`).toISOString();
const datesFrom = (first: string, length: number) =>
  Array.from({ length }, (_, day) => shiftDate(first, day));

async function runsUntil(member: Caller, end: string) {
  const query = new URLSearchParams({ from: inTokyo('11T00:00'), to: inTokyo(end) });
  return (await member.read(`/schedules/upcoming?${query}`)).occurrences.map(({ at }) => at);
}

const ROTA = {
  days: [],
  label: '早番',
  dates: ['2027-01-12', '2027-01-15'],
  moves: [{ date: '2027-01-12', to: '2027-01-13T00:20' }],
  wakeWindowMin: 20,
};

describe('a dated schedule', () => {
  it('runs on its dates, where they are moved to, and then reads as off', async () => {
    const { member } = await server.addSleeper();
    const rota = alarm('06:30', { ...ROTA, onceOn: '2027-01-14' });
    expect(await add(member, rota)).toMatchObject({ ...ROTA, onceOn: null });
    expect(await runsUntil(member, '31T00:00')).toEqual(['13T00:20', '15T06:30'].map(inTokyo));

    server.clock.set('2027-01-20T09:00:00+09:00');
    const [{ id, enabled }] = await saved(member);
    expect(enabled).toBe(false);
    expect(await member.ok('PUT', `/schedules/${id}`, rota)).toMatchObject({
      enabled: false,
      dates: ['2027-01-15'],
      moves: [],
      onceOn: null,
    });
  });

  it('keeps what a PUT leaves out, and loses what a PUT empties', async () => {
    const { member } = await server.addSleeper();
    const path = `/schedules/${(await add(member, alarm('06:30', ROTA))).id}`;
    expect(await member.ok('PUT', path, alarm('07:00', { days: [] }))).toMatchObject(ROTA);
    expect((await member.call('PUT', path, alarm('07:00'))).body.message).toMatch(/^dates: /);
    expect(await member.ok('PUT', path, heater('07:00', { dates: [], label: ' ' }))).toMatchObject({
      dates: [],
      label: null,
      moves: ROTA.moves,
      wakeWindowMin: 0,
    });
  });

  it('is not synced by firmware that drops its fields, and gives that no date to ring on', async () => {
    const { member, mattress } = await server.addSleeper();
    await add(member, alarm('06:30', ROTA));
    await add(member, alarm('07:00', { label: 'Work' }));
    const { plan } = await mattress.report();
    const known = 'id revision type time days level enabled onceOn skipDates skipHolidays';
    mattress.held = {
      ...plan,
      schedules: JSON.parse(JSON.stringify(plan.schedules, known.split(' '))),
    };
    expect((await mattress.report()).plan).toBeNull();
    expect(await member.read('/schedules')).toMatchObject({
      schedules: [{ syncState: 'pending' }, { syncState: 'synced' }],
      held: [{ days: [], dates: [], onceOn: null }, { time: '07:00' }],
    });
    mattress.held = plan;
    await mattress.report();
    expect(await saved(member)).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
  });
});

it('takes each field up to its limit, and names the field past it', async () => {
  const { member } = await server.addSleeper();
  const moveTo = (to: string, date = '2027-01-12') => ({ date, to });
  const manyMoves = (count: number) =>
    datesFrom('2027-01-12', count).map((date) => moveTo(`${date}T05:00`, date));
  const dates = datesFrom('2027-01-12', 400);
  await add(
    member,
    alarm('06:30', { days: [], dates, moves: manyMoves(100), label: '😴'.repeat(30) }),
  );
  for (const [field, changes] of [
    ['dates', { days: [], dates: datesFrom('2027-01-12', 401) }],
    ['dates', { days: [], dates: ['2027-02-30'] }],
    ['dates', { dates: ['2027-01-12'] }],
    ['label', { label: 'x'.repeat(31) }],
    ['moves', { moves: manyMoves(101) }],
    ['moves', { moves: [moveTo('2027-01-14T00:00')] }],
    ['moves', { moves: [moveTo('2027-01-10T23:59')] }],
    ['moves', { moves: [moveTo('2027-01-12T05:30:00Z')] }],
    ['moves', { moves: [moveTo('2027-01-12T05:30'), moveTo('2027-01-12T05:45')] }],
    ['wakeWindowMin', { wakeWindowMin: 15 }],
    ['wakeWindowMin', { wakeWindowMin: 10, type: 'heater' }],
  ] as const) {
    const { status, body } = await member.call('POST', '/schedules', alarm('08:00', changes));
    expect([status, body.message]).toEqual([400, expect.stringMatching(`^${field}`)]);
  }
});

describe('clashes', () => {
  it('do not arise between one-offs a week apart, or with an alarm that has rung', async () => {
    const { member } = await server.addSleeper();
    await add(member, alarm('05:00', { days: [], onceOn: '2027-01-15' }));
    await add(member, alarm('05:00', { days: [], onceOn: '2027-01-22' }));
    await add(member, alarm('07:00'));
    server.clock.set('2027-01-12T07:05:00+09:00');
    expect(await add(member, heater('07:25', { days: [] }))).toMatchObject({
      onceOn: '2027-01-12',
    });
  });

  it('refuse the undoing of a move whose time has been taken', async () => {
    const { member } = await server.addSleeper();
    const { id } = await add(member, alarm('06:30', { days: WEEKDAYS, moves: ROTA.moves }));
    const oneOff = await add(member, alarm('06:30', { days: [] }));
    const undo = alarm('06:30', { days: WEEKDAYS, moves: [] });
    expect((await member.call('PUT', `/schedules/${id}`, undo)).body).toMatchObject({
      code: 'schedule_duplicate',
      otherId: oneOff.id,
    });
  });
});

it('gives a spent one-off’s place to a new one-off, and to nothing else', async () => {
  const { member } = await server.addSleeper();
  await add(member, heater('22:30'));
  for (const time of ['13:00', '10:00', '11:00', '12:00'])
    await add(member, heater(time, { days: [] }));
  const tryAdd = async (days: number[]) =>
    outcomeOf(await member.call('POST', '/schedules', heater('20:00', { days })));
  expect(await tryAdd([])).toBe('422 schedule_limit');
  server.clock.set('2027-01-11T14:00:00+09:00');
  expect([await tryAdd(WEEKDAYS), await tryAdd([])]).toEqual(['422 schedule_limit', '201']);
  expect((await saved(member)).map(({ time }) => time).join()).toBe(
    '11:00,12:00,13:00,20:00,22:30',
  );
});

it.each([
  ['heater_overlaps_alarm', [alarm('06:30', { days: [] }), heater('06:45', { days: [2] })]],
  ['zone_drops_run', [alarm('06:30', { days: [], dates: ['2027-01-18'] })]],
])('refuses a zone that would drop a run with %s, and changes nothing', async (code, items) => {
  const { member } = await server.addSleeper();
  server.clock.set('2027-01-18T06:00:00+09:00');
  for (const item of items) await add(member, item);
  const before = await saved(member);
  expect(await member.call('PATCH', '/device', { timeZone: 'Australia/Brisbane' })).toMatchObject({
    status: 422,
    body: { code, otherId: before.at(-1).id },
  });
  expect((await member.read('/device')).timeZone).toBe('Asia/Tokyo');
  expect(await saved(member)).toEqual(before);
});

it('tells the controller when an edit was made, which may be before it was sent', async () => {
  const { member, mattress } = await server.addSleeper();
  const path = `/schedules/${(await add(member, alarm('06:30'))).id}`;
  server.clock.set('2027-01-12T06:10:00+09:00');
  async function activeFromAfter(edit: object) {
    await member.ok('PUT', path, edit);
    return (await mattress.report()).plan.schedules[0].activeFrom;
  }
  const sentLate = await activeFromAfter(alarm('05:30', { editedAt: inTokyo('11T23:00') }));
  expect(sentLate < inTokyo('12T05:30')).toBe(true);
  expect(await activeFromAfter(alarm('05:30', { label: 'Work' }))).toBe(sentLate);
  expect(await activeFromAfter(alarm('06:05', { editedAt: inTokyo('20T00:00') }))).toBe(
    inTokyo('12T06:10'),
  );
});
