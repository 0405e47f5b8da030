import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@smart-mattress/domain';
import { describe, expect, it, onTestFinished } from 'vitest';

import { backUp } from '../db/backup';
import { AT_REST, callerOf, link, outcomeOf, PASSWORD, type Caller } from '../testing/client';
import { inspect } from '../testing/database';
import { parked } from '../testing/polls';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { START, startTestServer } from '../testing/server';

const scratch = scratchFolder();
const NIGHT = night('2027-01-11T23:00:00+09:00');
const timesOf = async (member: Caller) =>
  (await member.read('/schedules')).schedules.map(({ id, time }) => `${id} ${time}`);

/** A backed-up sleeper with two alarms. Their controller has the first release's firmware. */
async function setUp(firstAlarm = {}) {
  const [file, copy] = [scratch(randomUUID()), scratch(randomUUID())];
  const live = await startTestServer({ database: file });
  onTestFinished(live.close);
  const { member, mattress } = await live.addSleeper();
  await member.ok('POST', '/schedules', alarm('06:00', { id: 'a', ...firstAlarm }));
  await member.ok('POST', '/schedules', alarm('10:00', { id: 'b' }));
  await mattress.catchUp();
  backUp(file, copy);
  live.clock.advance(MINUTE_MS);

  async function restore() {
    await mattress.catchUp();
    const nextDay = Date.parse(START) + DAY_MS;
    const server = await startTestServer({ database: copy, now: () => nextDay });
    onTestFinished(server.close);
    const controller = callerOf(server.url, mattress.token);
    const report = { firmware: '1.0.0', state: AT_REST, held: mattress.held };
    const sync = () => controller.ok('POST', '/controller/sync', report);
    return {
      server,
      phone: callerOf(server.url, member.token),
      sync,
      upload: () => controller.call('POST', '/controller/recordings', NIGHT),
      claim: (caller: Caller) => link(caller, { ...mattress, report: sync }),
    };
  }
  return { live, member, mattress, restore };
}

it('after any start, a night that names no plan waits only until its mattress has called', async () => {
  const { phone, sync, upload } = await (await setUp()).restore();
  expect(outcomeOf(await upload())).toBe('409 not_linked');
  await sync();
  expect((await upload()).body.outcome).toBe('stored');
  expect((await phone.read('/points')).balance).toBe(45);
});

describe('after a restore, under the same link', () => {
  it('the held additions, edits, deletions, zone and away range stand', async () => {
    const { member, restore } = await setUp();
    const settings = { timeZone: 'Asia/Seoul', away: { from: '2027-02-01', to: '2027-02-03' } };
    await member.ok('PUT', '/schedules/a', alarm('09:00'));
    await member.ok('DELETE', '/schedules/b');
    await member.ok('POST', '/schedules', alarm('11:00', { id: 'c' }));
    await member.ok('PATCH', '/device', settings);
    const { phone, sync } = await restore();
    await sync();
    expect(await timesOf(phone)).toEqual(['a 09:00', 'c 11:00']);
    expect(await phone.read('/device')).toMatchObject(settings);
    // The backup's 06:00 was no longer asked for that morning.
    expect((await phone.read('/history')).runs).toEqual([]);

    await phone.ok('PUT', '/schedules/a', alarm('08:00', { revision: 2 }));
    expect((await sync()).plan.schedules[0]).toMatchObject({ time: '08:00' });
    expect((await phone.read('/schedules')).schedules[0].syncState).toBe('pending');
  });

  it('what the member changed before the mattress called is newer still', async () => {
    const { member, restore } = await setUp();
    await member.ok('PUT', '/schedules/a', alarm('09:00'));
    await member.ok('POST', '/schedules', alarm('11:00', { id: 'c' }));
    await member.ok('POST', '/schedules', alarm('12:00', { id: 'd' }));
    const { server, phone, sync } = await restore();
    await phone.ok('PUT', '/schedules/a', alarm('07:00'));
    await phone.ok('DELETE', '/schedules/b');
    await phone.ok('POST', '/schedules', alarm('11:00', { id: 'again' }));
    for (const round of [1, 2]) {
      await sync();
      expect(await timesOf(phone), `round ${round}`).toEqual(['a 07:00', 'again 11:00', 'd 12:00']);
    }
    const { timeline } = await server.backOffice.read(`/admin/members/${member.email}`);
    expect(timeline.filter(({ kind }) => kind === 'scheduleNotRecovered')).toMatchObject([
      { schedule: { id: 'c' } },
    ]);
  });

  it('a queued edit of a revision or an alarm that the backup lacks is taken', async () => {
    const { member, restore } = await setUp();
    await member.ok('PUT', '/schedules/a', alarm('09:00'));
    await member.ok('POST', '/schedules', alarm('11:00', { id: 'c' }));
    const { phone, sync } = await restore();
    const put = async (id: string, time: string, revision?: number) =>
      outcomeOf(await phone.call('PUT', `/schedules/${id}`, alarm(time, { revision })));
    expect([await put('a', '08:00', 2), await put('a', '07:00', 3)]).toEqual(['200', '200']);
    expect([await put('c', '12:00', 1), await put('c', '13:00', 2)]).toEqual(['200', '200']);
    expect([await put('a', '05:00', 3), await put('d', '05:00')]).toEqual([
      '409 stale_edit',
      '404 not_found',
    ]);
    // The next revision would not fit in the controller's report.
    expect(await put('a', '05:00', 2 ** 31 - 1)).toBe('409 stale_edit');
    await sync();
    expect(await timesOf(phone)).toEqual(['a 07:00', 'b 10:00', 'c 13:00']);
    expect(await put('a', '05:00', 9)).toBe('409 stale_edit');
  });

  it('an alarm that the backup lacks stays deleted, if that is done before the mattress calls', async () => {
    const { member, restore } = await setUp();
    await member.ok('POST', '/schedules', alarm('04:00', { id: 'c' }));
    const { phone, sync } = await restore();
    await phone.ok('DELETE', '/schedules/c');
    expect((await sync()).plan.schedules.map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('the backup’s names and dates outlast a later revision from firmware that drops them', async () => {
    const rota = { days: [], dates: ['2027-01-20'], label: 'Early', wakeWindowMin: 10 };
    const { member, mattress, restore } = await setUp(rota);
    await member.ok('PUT', '/schedules/a', alarm('05:00', rota));
    const { phone, sync } = await restore();
    for (const field of ['dates', 'label', 'wakeWindowMin', 'moves', 'activeFrom'])
      delete mattress.held.schedules[0][field];
    await sync();
    expect((await phone.read('/schedules')).schedules[0]).toMatchObject({ time: '05:00', ...rota });
  });

  it('a call that is open while the database goes back gets no older plan', async () => {
    const { live, member, mattress } = await setUp();
    const poll = await parked(() => mattress.report({}, 25));
    await inspect(live.database, async (db) => {
      await db.deleteFrom('schedules').where('id', '=', 'b').execute();
      await db.deleteFrom('planChanges').where('seq', '=', 2).execute();
    });
    await member.ok('POST', '/device/commands', { kind: 'stop' });
    expect(await poll.answer).toMatchObject({ plan: null, commands: [] });
  });
});

describe('after a restore that lost a change of link', () => {
  it('an unlink stands', async () => {
    const { member, restore } = await setUp();
    await member.ok('DELETE', '/device');
    const { phone, sync } = await restore();
    expect(await sync()).toMatchObject({ plan: null, pairingCode: expect.any(String) });
    expect(outcomeOf(await phone.call('GET', '/device'))).toBe('404 no_mattress');
  });

  async function sellAndRestore() {
    const { live, member, mattress, restore } = await setUp();
    const buyer = await live.addMember();
    await member.ok('DELETE', '/device');
    await link(buyer, mattress, 'Asia/Seoul');
    await buyer.ok('POST', '/schedules', alarm('07:00', { id: 'theirs' }));
    return { buyer, serial: mattress.serial, ...(await restore()) };
  }

  it('a buyer whose account is made again gets the plan, and the night that waited', async () => {
    const { server, buyer, phone, sync, upload, claim } = await sellAndRestore();
    expect(outcomeOf(await upload())).toBe('409 not_linked');
    await sync();
    expect(outcomeOf(await upload())).toBe('409 not_linked');
    const credentials = { email: buyer.email, password: PASSWORD };
    await server.backOffice.ok('PUT', `/admin/members/${buyer.email}`, credentials);
    const again = callerOf(
      server.url,
      (await server.stranger.ok('POST', '/auth/login', credentials)).token,
    );
    expect(await claim(again)).toMatchObject({ timeZone: 'Asia/Seoul' });
    expect(await timesOf(again)).toEqual(['theirs 07:00']);
    await upload();
    expect([(await again.read('/points')).balance, (await phone.read('/points')).balance]).toEqual([
      45, 0,
    ]);
  });

  it('anyone else starts empty, and stays linked', async () => {
    const { phone, sync, upload, claim } = await sellAndRestore();
    const { linkId } = await claim(phone);
    expect((await sync()).plan).toMatchObject({ linkId, schedules: [], timeZone: 'Asia/Tokyo' });
    expect(await phone.read('/schedules')).toMatchObject({ schedules: [], held: [] });
    expect((await upload()).body.outcome).toBe('ownerless');
  });

  it('the back office can silence a bed that nobody links again', async () => {
    const { server, serial, sync } = await sellAndRestore();
    await sync();
    await server.backOffice.ok('POST', `/admin/mattresses/${serial}/release`);
    expect((await sync()).plan).toMatchObject({ linkId: null, schedules: [] });
  });
});
