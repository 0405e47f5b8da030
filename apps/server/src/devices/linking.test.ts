import { device } from '@smart-mattress/contract';
import { describe, expect, it } from 'vitest';

import { callerOf, link, outcomeOf, type Caller } from '../testing/client';
import { inspect } from '../testing/database';
import { alarm, night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';

const server = shareTestServer({ sqliteFile: scratchFolder()('linking.db') });
const claim = async (member: Caller, serial: string, pairingCode: string) =>
  outcomeOf(await member.call('POST', '/devices/claim', { serial, pairingCode }));
const fullWidth = (text: string) =>
  text.replace(/\w/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

async function newMattress(serial?: string) {
  const mattress = await server.addMattress(serial);
  return { ...mattress, code: (await mattress.report()).pairingCode };
}

describe('claiming', () => {
  it('takes the serial and code as a Japanese keyboard types them', async () => {
    const [member, { code }] = [await server.addMember(), await newMattress('AB1234CD5678')];
    const typed = {
      serial: 'ａｂ１２ー３４ＣＤ　５６７８',
      pairingCode: fullWidth(code),
      timeZone: 'asia/tokyo',
    };
    const linked = await member.ok('POST', '/devices/claim', typed);
    expect(device.parse(linked)).toEqual(linked);
    expect(linked).toMatchObject({
      serial: 'AB1234CD5678',
      ownerId: member.id,
      online: true,
      timeZone: 'Asia/Tokyo',
      utcOffsets: [{ minutes: 540 }],
    });
    expect(await member.ok('POST', '/devices/claim', typed)).toEqual(linked);
  });

  it('tells each refusal apart, and links nothing', async () => {
    const [owner, member, free] = [
      await server.addSleeper(),
      await server.addMember(),
      await newMattress(),
    ];
    const wrong = free.code === '000000' ? '000001' : '000000';
    expect(await claim(member, free.serial, wrong)).toBe('422 wrong_code');
    expect(await claim(member, 'NOSUCHSERIAL', wrong)).toBe('422 wrong_code');
    expect(await claim(member, owner.mattress.serial, wrong)).toBe('409 already_linked');
    expect(await claim(owner.member, free.serial, free.code)).toBe('409 has_mattress');
    expect(outcomeOf(await member.call('GET', '/device'))).toBe('404 no_mattress');
  });

  it('in a race gives a mattress one owner, and an owner one mattress', async () => {
    const [a, b, c] = await Promise.all([1, 2, 3].map(() => server.addMember()));
    const [x, y, z] = await Promise.all([1, 2, 3].map(() => newMattress()));
    expect(
      (await Promise.all([a, b].map((member) => claim(member, x.serial, x.code)))).sort(),
    ).toEqual(['200', '409 already_linked']);
    expect(
      (await Promise.all([y, z].map(({ serial, code }) => claim(c, serial, code)))).sort(),
    ).toEqual(['200', '409 has_mattress']);
  });

  it.each(['Mars/Olympus', '+09:00', '2027-01-01T00:00[Asia/Tokyo]'])(
    'refuses the zone %s',
    async (timeZone) => {
      await expect(
        link(await server.addMember(), await server.addMattress(), timeZone),
      ).rejects.toThrow(/400.*timeZone: /);
    },
  );
});

describe('unlinking', () => {
  it("leaves the history with the account, and none of it to the mattress's next owner", async () => {
    const { member: first, mattress } = await server.addSleeper();
    await first.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
    await first.ok('PATCH', '/device', {
      name: 'Our bed',
      away: { from: '2027-02-01', to: '2027-02-03' },
    });
    await mattress.catchUp();
    await mattress.upload(night('2027-01-10T23:00:00+09:00'));
    await first.ok('DELETE', '/device');

    const next = await server.addMember();
    expect(await link(next, mattress)).toMatchObject({ name: 'マットレス', away: null });
    const events = [{ id: 'e', scheduleId: 'wake', kind: 'rang', at: '2027-01-10T21:30:00Z' }];
    expect((await mattress.report({ events })).plan).toMatchObject({ schedules: [], away: null });
    expect(await next.read('/schedules')).toEqual({ schedules: [], held: [], heldSettings: null });
    expect(await next.read('/schedules/history')).toEqual({ events: [] });
    const nights = '/sessions?from=2027-01-01&to=2027-01-31';
    expect(await next.read(nights)).toEqual({ sessions: [] });
    expect((await first.read(nights)).sessions).toHaveLength(1);
    expect((await first.read('/points')).balance).toBe(45);
  });

  it('keeps a change that was queued for the old link from the new one', async () => {
    const { member, mattress, device: old } = await server.addSleeper();
    await member.ok('DELETE', '/device');
    const current = await link(member, mattress);
    const rename = async ({ linkId }) =>
      outcomeOf(await member.call('PATCH', '/device', { name: 'Ours', linkId }));
    expect(await rename(old)).toBe('404 no_mattress');
    expect(await rename(current)).toBe('200');
  });

  it('can be done by the back office, again and again', async () => {
    const { member, mattress } = await server.addSleeper();
    const release = () =>
      server.backOffice.ok('POST', `/admin/mattresses/${mattress.serial}/release`);
    await release();
    await release();
    expect(outcomeOf(await member.call('GET', '/device'))).toBe('404 no_mattress');
    expect((await mattress.report()).pairingCode).toMatch(/^\d{6}$/);
  });
});

describe('the registry', () => {
  it("replaces a mattress's secret only when asked to", async () => {
    const mattress = await server.addMattress();
    const { serial } = mattress;
    expect(outcomeOf(await server.backOffice.call('POST', '/admin/mattresses', { serial }))).toBe(
      '409 already_registered',
    );
    await mattress.report();
    const { secret } = await server.backOffice.ok('POST', `/admin/mattresses/${serial}/secret`);
    await expect(mattress.report()).rejects.toThrow('401');
    expect(outcomeOf(await callerOf(server.url, secret).call('POST', '/controller/sync', {}))).toBe(
      '400 invalid_request',
    );
  });
});

describe('what is kept with its dates', () => {
  it('is the elapsed part of each away range', async () => {
    const { member } = await server.addSleeper();
    const setAway = (from: string, to: string) =>
      member.ok('PATCH', '/device', { away: { from, to } });
    await setAway('2027-01-12', '2027-01-20');
    server.clock.set('2027-01-15T18:00:00+09:00');
    await setAway('2027-02-01', '2027-02-05');
    await setAway('2027-03-01', '2027-03-05');
    const ranges = await inspect(server.database, (db) =>
      db
        .selectFrom('awayRanges')
        .select(['fromDate', 'toDate'])
        .where('ownerId', '=', member.id)
        .orderBy('fromDate')
        .execute(),
    );
    expect(ranges.map(Object.values)).toEqual([
      ['2027-01-12', '2027-01-15'],
      ['2027-03-01', '2027-03-05'],
    ]);
  });

  it("is each month's goal, by the mattress's calendar", async () => {
    const { member } = await server.addSleeper();
    for (const monthlyGoal of [500, 600]) await member.ok('PATCH', '/account', { monthlyGoal });
    server.clock.set('2027-02-01T00:30:00+09:00');
    expect((await member.read('/account')).monthlyGoal).toBe(600);
    expect(await member.ok('PATCH', '/account', { monthlyGoal: null })).toMatchObject({
      monthlyGoal: null,
    });
    const goals = await inspect(server.database, (db) =>
      db
        .selectFrom('monthlyGoals')
        .select(['month', 'points'])
        .where('ownerId', '=', member.id)
        .orderBy('month')
        .execute(),
    );
    expect(goals.map(Object.values)).toEqual([
      ['2027-01', 600],
      ['2027-02', null],
    ]);
  });
});
