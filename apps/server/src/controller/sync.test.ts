import { syncAnswer } from '@smart-mattress/contract';
import { describe, expect, it } from 'vitest';

import { AT_REST, link } from '../testing/client';
import { parked } from '../testing/polls';
import { alarm } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();

describe('POST /controller/sync', () => {
  it('gives an ownerless mattress its pairing code, and wakes it when it is linked', async () => {
    const [member, mattress] = [await server.addMember(), await server.addMattress()];
    expect(await mattress.report()).toMatchObject({
      pairingCode: expect.stringMatching(/^\d{6}$/),
      plan: { linkId: null, schedules: [] },
    });
    await mattress.catchUp();
    const poll = await parked(() => mattress.report({}, 25));
    const { linkId } = await link(member, mattress, 'America/New_York');
    const answer = await poll.answer;
    expect(syncAnswer.parse(answer)).toEqual(answer);
    expect(answer).toMatchObject({
      pairingCode: null,
      plan: { linkId, timeZone: 'America/New_York' },
    });
  });

  it.each<[string, string, object | undefined, object]>([
    ['POST', '/schedules', alarm('06:30'), { schedules: [{ time: '06:30', revision: 1 }] }],
    [
      'PATCH',
      '/device',
      { away: { from: '2027-02-01', to: '2027-02-03' } },
      { away: { to: '2027-02-03' } },
    ],
    ['DELETE', '/device', undefined, { linkId: null }],
  ])('wakes with a new plan on %s %s', async (method, path, body, plan) => {
    const { member, mattress } = await server.addSleeper();
    const poll = await parked(() => mattress.report({}, 25));
    await member.ok(method, path, body);
    expect((await poll.answer).plan).toMatchObject(plan);
  });

  it('sends no plan while the held one is current, and a new one each month', async () => {
    const { mattress } = await server.addSleeper();
    server.clock.set('2027-01-31T23:59:59Z');
    expect((await mattress.report({}, 0.05)).plan).toBeNull();
    // Over 400 days after the last day on which this plan is current.
    expect(mattress.held.holidays).toEqual(expect.arrayContaining(['2027-01-11', '2028-03-20']));
    server.clock.advance(1000);
    expect((await mattress.report()).plan.holidays).toContain('2028-04-29');
  });

  it('takes the ids, times and reasons that firmware writes, since a 400 withholds the plan', async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('POST', '/schedules', alarm('06:30', { id: 'a' }));
    await mattress.catchUp();
    const times = ['2027-01-11T06:30+09:00', '2027-01-11T06:30:00+0900', '2027-01-10 21:30:00Z'];
    await mattress.report({
      events: times.map((at) => ({ id: `a@${at}`, scheduleId: 'a', kind: 'rang', at })),
      refused: [{ id: 'a', revision: 1, reason: `Motor fault\n${'x'.repeat(300)}` }],
    });
    expect((await member.read('/schedules/history')).events).toMatchObject(
      times.map(() => ({ at: '2027-01-10T21:30:00.000Z' })),
    );
    expect((await member.read('/schedules')).schedules).toMatchObject([
      { syncError: `Motor fault ${'x'.repeat(188)}` },
    ]);
  });

  it('counts a mere heartbeat as the later call too', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.report({ seq: 8 });
    await mattress.report({ seq: 7, state: { ...AT_REST, ringing: true } });
    expect((await member.read('/device')).ringing).toBe(false);
  });

  it('ignores the state and plan of a call that a later one overtook', async () => {
    const { member, mattress } = await server.addSleeper();
    const stale = mattress.held;
    await member.ok('POST', '/schedules', alarm('06:30'));
    await mattress.catchUp();
    await mattress.report({
      seq: 8,
      state: { ...AT_REST, heaterLevel: 3, snoozedUntil: '2027-01-11T09:09:00+09:00' },
    });
    await mattress.report({ seq: 7, held: stale });
    expect(await member.read('/device')).toMatchObject({
      heaterLevel: 3,
      snoozedUntil: '2027-01-11T00:09:00.000Z',
    });
    expect((await member.read('/schedules')).schedules).toMatchObject([{ syncState: 'synced' }]);
  });

  it('takes later calls after a seq from a clock that was far ahead', async () => {
    const { member, mattress } = await server.addSleeper();
    const now = server.clock.now();
    const farAhead = Date.parse('2031-01-01');
    await mattress.report({ seq: farAhead });
    expect((await mattress.report({ seq: farAhead - 1 })).overtakenBy).toBe(farAhead);
    await mattress.report({ seq: now, state: { ...AT_REST, ringing: true } });
    expect((await mattress.report({ seq: now - 1 })).overtakenBy).toBe(now);
    expect((await member.read('/device')).ringing).toBe(true);
  });

  it('gives the plan again to new firmware', async () => {
    const { mattress } = await server.addSleeper();
    expect((await mattress.report({ firmware: '2.0.0' })).plan).not.toBeNull();
  });

  it('shows occupancy only while online, and an alarm only to its own owner', async () => {
    const { member, mattress } = await server.addSleeper();
    const at = '2027-01-11T00:00:00.000Z';
    const underWay = { scheduleId: 'a', label: 'Clinic', at, strength: 1, triesFrom: at };
    await mattress.report({ state: { ...AT_REST, occupied: true, alarm: underWay } });
    expect(await member.read('/device')).toMatchObject({ occupied: true, alarm: underWay });
    server.clock.advance(46_000);
    expect(await member.read('/device')).toMatchObject({ occupied: null, alarm: underWay });

    await member.ok('DELETE', '/device');
    const { pairingCode } = await mattress.report({ state: { ...AT_REST, alarm: underWay } });
    const claim = { serial: mattress.serial, pairingCode };
    expect((await (await server.addMember()).ok('POST', '/devices/claim', claim)).alarm).toBeNull();
  });
});
