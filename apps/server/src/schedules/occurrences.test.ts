import { DAY_MS } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import type { Caller } from '../testing/client';
import { alarm, heater, WEEKDAYS } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const add = (member: Caller, item: object) => member.ok('POST', '/schedules', item);
const upcoming = async (member: Caller, from: string, to: string) =>
  (await member.read(`/schedules/upcoming?${new URLSearchParams({ from, to })}`)).occurrences;
const setTimes = async (member: Caller, from: string, to: string) =>
  (await upcoming(member, from, to)).map(({ at }) => at);

describe('a schedule with no days', () => {
  it('is fixed to the next such time, and reads as disabled afterwards', async () => {
    const { member } = await server.addSleeper();
    expect(await add(member, alarm('06:30', { days: [] }))).toMatchObject({
      onceOn: '2027-01-12',
      enabled: true,
    });
    await expect(add(member, alarm('06:30', { days: [2] }))).rejects.toThrow('schedule_duplicate');
    server.clock.advance(DAY_MS);
    expect((await member.read('/schedules')).schedules).toMatchObject([{ enabled: false }]);
    await add(member, alarm('06:30', { days: [2] }));
  });

  it('that has rung does not ring again in a zone further west', async () => {
    const { member } = await server.addSleeper();
    await add(member, alarm('09:30', { days: [] }));
    server.clock.set('2027-01-11T10:00:00+09:00');
    await member.ok('PATCH', '/device', { timeZone: 'Europe/London' });
    expect(await upcoming(member, '2027-01-11T01:00:00Z', '2027-02-11T00:00:00Z')).toEqual([]);
  });

  it('that is waiting still rings in a zone where its time has passed, unless skipped', async () => {
    const { member } = await server.addSleeper('Europe/London');
    await add(member, alarm('06:30', { days: [] }));
    await add(member, alarm('07:30', { days: [], skipDates: ['2027-01-11'] }));
    await member.ok('PATCH', '/device', { timeZone: 'Asia/Tokyo' });
    expect(await setTimes(member, '2027-01-11T00:00:00Z', '2027-02-11T00:00:00Z')).toEqual([
      '2027-01-11T21:30:00.000Z',
    ]);
  });

  it('never moves to another day when it arrives late', async () => {
    const { member } = await server.addSleeper();
    await add(member, alarm('06:30', { days: [], onceOn: '2027-01-11' }));
    expect(await upcoming(member, '2027-01-11T00:00:00Z', '2027-02-11T00:00:00Z')).toEqual([]);
  });
});

describe('upcoming', () => {
  it('rings a repeated wall time once', async () => {
    const { member } = await server.addSleeper('America/New_York');
    for (const time of ['06:30', '01:30']) await add(member, alarm(time));
    expect(await setTimes(member, '2027-11-07T04:00:00Z', '2027-11-08T04:00:00Z')).toEqual([
      '2027-11-07T05:30:00.000Z',
      '2027-11-07T11:30:00.000Z',
    ]);
  });

  it.each([
    [alarm('06:30'), '10:30', '10:30'],
    [alarm('02:30'), '07:00', '07:00'],
    [heater('03:40'), '07:10', '07:40'],
    [heater('03:10'), '06:40', '07:10'],
  ])('places %j on the day that New York skips an hour', async (item, startsAt, at) => {
    const { member } = await server.addSleeper('America/New_York');
    await add(member, item);
    expect(await upcoming(member, '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z')).toMatchObject([
      { startsAt: `2027-03-14T${startsAt}:00.000Z`, at: `2027-03-14T${at}:00.000Z` },
    ]);
  });

  it("goes by the set time's day, in the mattress's zone", async () => {
    const { member } = await server.addSleeper();
    await add(member, heater('00:10', { days: [1] }));
    await add(member, alarm('06:30', { days: [2] }));
    expect(
      await upcoming(member, '2027-01-09T00:00:00-08:00', '2027-01-15T00:00:00-08:00'),
    ).toMatchObject([
      { type: 'heater', startsAt: '2027-01-10T14:40:00.000Z', at: '2027-01-10T15:10:00.000Z' },
      { type: 'alarm', at: '2027-01-11T21:30:00.000Z' },
    ]);
  });

  it('leaves out holidays, skipped dates and the away range', async () => {
    const { member } = await server.addSleeper();
    await add(
      member,
      alarm('06:30', { days: WEEKDAYS, skipHolidays: true, skipDates: ['2027-01-13'] }),
    );
    await member.ok('PATCH', '/device', { away: { from: '2027-01-14', to: '2027-01-18' } });
    expect(
      await setTimes(member, '2027-01-08T07:00:00+09:00', '2027-01-20T00:00:00+09:00'),
    ).toEqual(
      ['12', '14', '19'].map((day) => new Date(`2027-01-${day}T06:30+09:00`).toISOString()),
    );
  });

  it('refuses a range that is backwards or over 400 days', async () => {
    const { member } = await server.addSleeper();
    for (const to of ['2026-12-31T00:00:00Z', '2028-02-06T00:00:00Z']) {
      await expect(upcoming(member, '2027-01-01T00:00:00Z', to)).rejects.toThrow(/400.*"to: /);
    }
    expect(await upcoming(member, '2027-01-01T00:00:00Z', '2028-02-05T00:00:00Z')).toEqual([]);
  });
});

describe('history', () => {
  it('leaves out a miss that is still to come, as told by a controller with a wrong clock', async () => {
    const { member, mattress } = await server.addSleeper();
    await add(member, alarm('09:20', { id: 'wake' }));
    await add(member, heater('09:20', { id: 'warm' }));
    const at = '2027-01-11T09:20:00+09:00';
    await mattress.report({
      events: ['wake', 'warm'].map((id) => ({ id, scheduleId: id, kind: 'missed', at })),
    });
    expect((await member.read('/schedules/history')).events).toMatchObject([{ id: 'warm' }]);
  });

  it('leaves out an alarm that rang far too early, but not one that was minutes early', async () => {
    const { member, mattress } = await server.addSleeper();
    await add(member, alarm('09:03', { id: 'soon' }));
    await add(member, alarm('17:00', { id: 'later' }));
    await mattress.report({
      events: Object.entries({ soon: '09:03', later: '17:00' }).map(([id, time]) => ({
        id,
        scheduleId: id,
        kind: 'rang',
        at: `2027-01-11T${time}:00+09:00`,
      })),
    });
    expect((await member.read('/schedules/history')).events).toMatchObject([{ id: 'soon' }]);
  });

  it('keeps each event once, newest first, with the type of a deleted schedule', async () => {
    const { member, mattress } = await server.addSleeper();
    await add(member, alarm('06:30', { id: 'wake' }));
    await add(member, heater('22:30', { id: 'warm' }));
    await member.ok('DELETE', '/schedules/warm');
    const missed = { id: 'e1', scheduleId: 'warm', kind: 'missed', at: '2027-01-10T13:30:00.000Z' };
    const rang = { id: 'e2', scheduleId: 'wake', kind: 'rang', at: '2027-01-10T21:30:00.000Z' };
    await mattress.report({
      events: [missed, missed, { ...rang, id: 'e3', scheduleId: 'unknown' }],
    });
    await mattress.report({ events: [missed, rang] });
    expect((await member.read('/schedules/history')).events).toEqual([
      { ...rang, type: 'alarm' },
      { ...missed, type: 'heater' },
    ]);
  });
});
