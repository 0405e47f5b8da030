import { toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { AT_REST, link, outcomeOf, type Caller } from '../testing/client';
import { alarm, heater } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const jan = (dayAndTime: string) =>
  toIso(Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}+09:00`));
const setTime = (dayAndTime: string) => server.clock.set(jan(dayAndTime));
const inTokyo = (at: string) =>
  toIso(Date.parse(at) + 540 * 60_000)
    .slice(8, 16)
    .replace('T', ' ');

async function readLines(member: Caller) {
  const { runs } = await member.read('/history');
  return runs.map(({ at, outcome }: any) => `${inTokyo(at)} ${outcome}`);
}

async function addSleeperHolding(schedule: object) {
  const sleeper = await server.addSleeper();
  await sleeper.member.ok('POST', '/schedules', { ...schedule, id: 'a' });
  await sleeper.mattress.catchUp();
  return sleeper;
}

function eventAt(dayAndTime: string, kind: string, detail: object = {}) {
  return { id: `${kind} ${dayAndTime}`, scheduleId: 'a', kind, at: jan(dayAndTime), ...detail };
}

describe('GET /history', () => {
  it('shows a warm-up under way, as begun while offline, and then cut short', async () => {
    const { member, mattress } = await addSleeperHolding(heater('22:30'));
    const event = eventAt('11 22:30', 'warmed', { type: 'heater', startedAt: jan('11 22:00') });
    setTime('11 22:00');
    await mattress.report({ seq: 1, state: { ...AT_REST, heaterOn: true }, events: [event] });
    expect(await readLines(member)).toEqual(['11 22:30 underWay']);
    setTime('11 22:05');
    expect(await readLines(member)).toEqual(['11 22:30 started']);

    const ended = { ...event, ending: 'stopped', endedAt: jan('11 22:05') };
    await mattress.report({ seq: 3, events: [event, ended] });
    await mattress.report({ seq: 2, events: [event] });
    expect((await member.read('/history')).runs).toMatchObject([
      { outcome: 'stopped', startedAt: jan('11 22:00'), endedAt: jan('11 22:05'), wasAsked: true },
    ]);
  });

  it('says that an alarm never reached the mattress, until it rings late', async () => {
    const { member, mattress } = await addSleeperHolding(alarm('06:30'));
    setTime('11 23:00');
    await member.ok('PUT', '/schedules/a', alarm('05:30', { label: 'Flight' }));
    setTime('12 06:10');
    await mattress.catchUp();
    expect(await readLines(member)).toEqual(['12 05:30 notReceived']);

    const late = { type: 'alarm', startedAt: jan('12 06:10'), cause: 'lateArrival' };
    const state = { ...AT_REST, ringing: true };
    await mattress.report({ state, events: [eventAt('12 05:30', 'rang', late)] });
    expect((await member.read('/history')).runs).toMatchObject([
      { ...late, label: 'Flight', outcome: 'underWay' },
    ]);
  });

  it('keeps each day’s line through edits, a refusal, days away, a delete and a new link', async () => {
    const { member, mattress } = await addSleeperHolding(alarm('06:30'));
    setTime('13 12:00');
    await mattress.report({ events: [eventAt('13 06:30', 'missed')] });
    await member.ok('PUT', '/schedules/a', alarm('07:00'));
    setTime('14 12:00');
    await mattress.report({ refused: [{ id: 'a', revision: 2, reason: 'Motor fault' }] });
    setTime('15 09:00');
    await member.ok('PATCH', '/device', { away: { from: '2027-01-15', to: '2027-01-20' } });
    setTime('17 09:00');
    await member.ok('PATCH', '/device', { away: null });
    expect((await mattress.report()).plan.settingsSavedAt).toBe(jan('17 09:00'));
    await mattress.catchUp();
    setTime('18 09:00');
    await member.ok('DELETE', '/schedules/a');
    await member.ok('POST', '/schedules', alarm('08:00'));
    setTime('19 09:00');
    await member.ok('DELETE', '/device');
    setTime('25 09:00');
    await link(member, mattress);
    expect(await readLines(member)).toEqual([
      '19 08:00 notReceived',
      '18 07:00 unreported',
      '15 07:00 refused',
      '14 07:00 notReceived',
      '13 06:30 noPower',
      '12 06:30 unreported',
    ]);
    expect(await readLines(await server.addMember())).toEqual([]);
  });

  it('has no line for a run that was saved after its time, or skipped', async () => {
    const { member } = await addSleeperHolding(alarm('08:59', { skipDates: ['2027-01-12'] }));
    setTime('13 08:58');
    expect(await readLines(member)).toEqual([]);
  });

  it('gives one line for the bare events of firmware that reports no endings', async () => {
    const { member, mattress } = await addSleeperHolding(alarm('06:30', { wakeWindowMin: 30 }));
    setTime('13 06:05');
    const events = [
      eventAt('12 06:30', 'rang'),
      eventAt('12 06:30', 'missed'),
      eventAt('13 06:30', 'rang'),
    ];
    await mattress.report({ state: { ...AT_REST, ringing: true }, events });
    expect(await readLines(member)).toEqual(['13 06:30 underWay', '12 06:30 started']);
  });

  it('keeps a ring that a slow server takes to be in the future', async () => {
    const { member, mattress } = await addSleeperHolding(alarm('06:30'));
    setTime('12 06:10');
    const detail = { type: 'alarm', startedAt: jan('12 06:30'), ending: 'gotUp' };
    await mattress.report({ events: [eventAt('12 06:30', 'rang', detail)] });
    setTime('12 07:00');
    expect(await readLines(member)).toEqual(['12 06:30 gotUp']);
  });

  it('covers 30 days unless asked for more, and refuses over 400', async () => {
    const { member } = await addSleeperHolding(alarm('06:30'));
    server.clock.set('2027-03-12T09:00:00+09:00');
    expect(await readLines(member)).toHaveLength(30);
    expect((await member.read('/history?from=2027-01-01T00:00:00Z')).runs).toHaveLength(60);
    const answer = await member.call('GET', '/history?from=2025-01-01T00:00:00Z');
    expect([outcomeOf(answer), answer.body.message]).toEqual([
      '400 invalid_request',
      expect.stringMatching(/^from: /),
    ]);
  });
});
