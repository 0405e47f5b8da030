import { randomUUID } from 'node:crypto';

import { scheduleList } from '@smart-mattress/contract';
import { describe, expect, it } from 'vitest';

import { link, outcomeOf, type Caller } from '../testing/client';
import { alarm, heater, WEEKDAYS } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const add = (member: Caller, item: object) => member.ok('POST', '/schedules', item);
const tryAdd = async (member: Caller, item: object) =>
  outcomeOf(await member.call('POST', '/schedules', item));
const saved = async (member: Caller) => (await member.read('/schedules')).schedules;

describe('sync state', () => {
  it('is pending until the controller reports holding that revision', async () => {
    const { member, mattress } = await server.addSleeper();
    const created = await member.call('POST', '/schedules', alarm('06:30', { days: WEEKDAYS }));
    expect(created).toMatchObject({ status: 201, body: { syncState: 'pending', revision: 1 } });
    await mattress.report();
    expect(await saved(member)).toMatchObject([{ syncState: 'pending' }]);
    await mattress.catchUp();
    const list = await member.read('/schedules');
    expect(scheduleList.parse(list)).toEqual(list);
    expect(list).toMatchObject({
      schedules: [{ time: '06:30', days: WEEKDAYS, syncState: 'synced' }],
      held: [{ id: created.body.id }],
      heldSettings: { timeZone: 'Asia/Tokyo', away: null },
    });
  });

  it('stays pending when the report of an older revision arrives', async () => {
    const { member, mattress } = await server.addSleeper();
    const { id } = await add(member, alarm('06:30'));
    mattress.held = (await mattress.report()).plan;
    await member.ok('PUT', `/schedules/${id}`, alarm('07:00'));
    await mattress.report();
    expect(await member.read('/schedules')).toMatchObject({
      schedules: [{ time: '07:00', syncState: 'pending' }],
      held: [{ time: '06:30' }],
    });
  });

  it('is error with the reason when the controller refuses, until a newer revision', async () => {
    const { member, mattress } = await server.addSleeper();
    const { id } = await add(member, alarm('06:30'));
    mattress.held = { ...(await mattress.report()).plan, schedules: [] };
    await mattress.report({ refused: [{ id, revision: 1, reason: 'storage full' }] });
    expect(await saved(member)).toMatchObject([{ syncState: 'error', syncError: 'storage full' }]);
    expect(await member.ok('PUT', `/schedules/${id}`, alarm('06:30'))).toMatchObject({
      syncState: 'pending',
      syncError: null,
    });
  });

  it.each([{ timeZone: 'Europe/Paris' }, { away: { from: '2027-02-01', to: '2027-02-05' } }])(
    'is pending again after %o',
    async (patch) => {
      const { member, mattress } = await server.addSleeper();
      await add(member, alarm('06:30'));
      await mattress.catchUp();
      await member.ok('PATCH', '/device', patch);
      expect(await saved(member)).toMatchObject([{ syncState: 'pending' }]);
      await mattress.catchUp();
      expect(await member.read('/schedules')).toMatchObject({
        schedules: [{ syncState: 'synced' }],
        heldSettings: patch,
      });
    },
  );

  it('shows a deleted alarm as held until the controller confirms', async () => {
    const { member, mattress } = await server.addSleeper();
    const { id } = await add(member, alarm('06:30'));
    await mattress.catchUp();
    await member.ok('DELETE', `/schedules/${id}`);
    expect(await member.read('/schedules')).toMatchObject({ schedules: [], held: [{ id }] });
    await mattress.catchUp();
    expect(await member.read('/schedules')).toMatchObject({ schedules: [], held: [] });
  });
});

describe('limits and clashes', () => {
  it('refuses a sixth of a type, counting disabled ones, but takes a repeat of the fifth', async () => {
    const { member } = await server.addSleeper();
    for (const hour of [1, 2, 3, 4]) await add(member, alarm(`0${hour}:00`, { enabled: false }));
    const fifth = alarm('05:00', { id: randomUUID() });
    expect([await tryAdd(member, fifth), await tryAdd(member, fifth)]).toEqual(['201', '200']);
    expect(await tryAdd(member, alarm('06:00'))).toBe('422 schedule_limit');
    const { id } = await add(member, heater('22:00'));
    expect(outcomeOf(await member.call('PUT', `/schedules/${id}`, alarm('22:00')))).toBe(
      '422 schedule_limit',
    );
    expect(await saved(member)).toHaveLength(6);
  });

  it.each([
    ['06:30', '201'],
    ['07:01', '201'],
    ['22:30', '201'],
    ['06:31', '422 heater_overlaps_alarm'],
    ['07:00', '422 heater_overlaps_alarm'],
  ])('answers a heater at %s beside a 06:30 alarm with %s', async (time, outcome) => {
    const { member } = await server.addSleeper();
    await add(member, alarm('06:30'));
    expect(await tryAdd(member, heater(time))).toBe(outcome);
  });

  it('sees a clash across the end of the week, in either order', async () => {
    const items = [alarm('23:50', { days: [6] }), heater('00:10', { days: [0] })];
    for (const [first, second] of [items, items.toReversed()]) {
      const { member } = await server.addSleeper();
      const { id } = await add(member, first);
      expect((await member.call('POST', '/schedules', second)).body).toEqual({
        code: 'heater_overlaps_alarm',
        message: expect.stringContaining(first.time),
        otherId: id,
      });
    }
    const { member } = await server.addSleeper();
    await add(member, alarm('23:50', { days: [0] }));
    expect(await tryAdd(member, items[1])).toBe('201');
  });

  it('checks a duplicate when it is enabled', async () => {
    const { member } = await server.addSleeper();
    await add(member, alarm('06:30', { days: [1, 2] }));
    const { id } = await add(member, alarm('06:30', { days: [2], enabled: false }));
    expect(
      outcomeOf(await member.call('PUT', `/schedules/${id}`, alarm('06:30', { days: [2] }))),
    ).toBe('422 schedule_duplicate');
  });
});

describe('racing saves', () => {
  const race = async (count: number, send: (index: number) => Promise<string>) =>
    (await Promise.all(Array.from({ length: count }, (_, index) => send(index)))).sort();

  it('store five of twelve alarms', async () => {
    const { member } = await server.addSleeper();
    const outcomes = await race(12, (index) => tryAdd(member, alarm(`${10 + index}:00`)));
    expect(outcomes).toEqual([...Array(5).fill('201'), ...Array(7).fill('422 schedule_limit')]);
    expect(await saved(member)).toHaveLength(5);
  });

  it('store one of the same id, and one of the same time', async () => {
    const { member } = await server.addSleeper();
    expect(await race(3, () => tryAdd(member, alarm('06:30', { id: 'a' })))).toEqual([
      '200',
      '200',
      '201',
    ]);
    expect(await race(2, () => tryAdd(member, alarm('07:30')))).toEqual([
      '201',
      '422 schedule_duplicate',
    ]);
  });

  it('let one of two edits of a revision win', async () => {
    const { member } = await server.addSleeper();
    const { id } = await add(member, alarm('06:30'));
    const edit = async (index: number) =>
      outcomeOf(
        await member.call('PUT', `/schedules/${id}`, alarm(`07:0${index}`, { revision: 1 })),
      );
    expect(await race(2, edit)).toEqual(['200', '409 stale_edit']);
  });
});

describe('repeated and late edits', () => {
  it('take a repeated editId, also after later edits, and change nothing', async () => {
    const { member } = await server.addSleeper();
    const path = `/schedules/${(await add(member, alarm('06:30'))).id}`;
    const first = alarm('07:00', { revision: 1, editId: 'first' });
    await member.ok('PUT', path, first);
    await member.ok('PUT', path, alarm('08:00', { revision: 2, editId: 'second' }));
    expect(await member.ok('PUT', path, first)).toMatchObject({ time: '08:00', revision: 3 });
  });

  it('do not take a PUT for a repeat of the POST with its editId', async () => {
    const { member } = await server.addSleeper();
    const edit = alarm('06:30', { editId: 'edit' });
    const { id } = await add(member, edit);
    expect(await member.ok('PUT', `/schedules/${id}`, edit)).toMatchObject({ revision: 2 });
  });

  it('do not remember the editId of a refused edit', async () => {
    const { member } = await server.addSleeper();
    const other = await add(member, alarm('07:00'));
    const path = `/schedules/${(await add(member, alarm('06:30'))).id}`;
    const edit = alarm('07:00', { editId: 'edit' });
    expect((await member.call('PUT', path, edit)).status).toBe(422);
    await member.ok('DELETE', `/schedules/${other.id}`);
    expect(await member.ok('PUT', path, edit)).toMatchObject({ time: '07:00', revision: 2 });
  });

  it('never revive a deleted id, even one deleted before it was created', async () => {
    const { member } = await server.addSleeper();
    await add(member, alarm('06:30', { id: 'old' }));
    for (const id of ['old', 'old', 'unborn']) {
      expect((await member.call('DELETE', `/schedules/${id}`)).status).toBe(204);
      expect(await tryAdd(member, alarm('06:30', { id }))).toBe('410 deleted');
      expect(outcomeOf(await member.call('PUT', `/schedules/${id}`, alarm('06:30')))).toBe(
        '410 deleted',
      );
    }
  });

  it('do not reach a later link', async () => {
    const { member, mattress, device } = await server.addSleeper();
    await member.ok('DELETE', '/device');
    const { linkId } = await link(member, mattress);
    expect(await tryAdd(member, alarm('06:30', { linkId: device.linkId }))).toBe('404 no_mattress');
    expect(await tryAdd(member, alarm('06:30', { linkId }))).toBe('201');
  });

  it("do not touch another member's schedule of the same id", async () => {
    const [owner, other] = [await server.addSleeper(), await server.addSleeper()];
    const mine = await add(owner.member, alarm('06:30', { id: 'same' }));
    expect(outcomeOf(await other.member.call('PUT', '/schedules/same', alarm('07:00')))).toBe(
      '404 not_found',
    );
    expect(await tryAdd(other.member, alarm('07:00', { id: 'same' }))).toBe('201');
    await other.member.ok('DELETE', '/schedules/same');
    expect(await saved(owner.member)).toEqual([mine]);
  });
});
