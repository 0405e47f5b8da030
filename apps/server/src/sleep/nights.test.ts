import { pointsPage, sessionList } from '@smart-mattress/contract';
import { DAY_MS, HOUR_MS } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { link, outcomeOf, type Caller } from '../testing/client';
import { night, recordingOf, tokyo } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const sessionsOf = async (member: Caller, epochs = 'none') =>
  (await member.read(`/sessions?from=2026-12-01&to=2027-01-31&epochs=${epochs}`)).sessions;
const NAP = night(tokyo('10T18:30'), { inBed: 90, asleep: 85, deep: 25, onset: 5 });
const NIGHT = night(tokyo('10T23:00'));

describe('a night', () => {
  it('uploaded three times, twice at once, is one session with one entry', async () => {
    const { member, mattress, device } = await server.addSleeper();
    await Promise.all([mattress.upload(NIGHT), mattress.upload(NIGHT)]);
    await mattress.upload(NIGHT);
    const sessions = await sessionsOf(member, 'full');
    expect(sessionList.parse({ sessions })).toEqual({ sessions });
    expect(sessions).toMatchObject([
      {
        deviceId: device.id,
        nightOf: '2027-01-10',
        outOfBedAt: '2027-01-10T22:00:00.000Z',
        inBedMin: 480,
        asleepMin: 432,
        deepMin: 108,
        onsetMin: 10,
        score: 95,
        points: 45,
      },
    ]);
    expect(sessions[0].epochs).toHaveLength(960);
    expect(sessions[0].epochs[20]).toEqual({
      t: '2027-01-10T14:10:00.000Z',
      stage: 'deep',
      movement: 3,
    });
    expect(await sessionsOf(member, 'packed')).toMatchObject([
      { stages: NIGHT.stages, movement: NIGHT.movement },
    ]);
    const points = await member.read('/points');
    expect(pointsPage.parse(points)).toEqual(points);
    expect(points).toMatchObject({
      balance: 45,
      entries: [{ sessionId: sessions[0].id, points: 45, replacedShorter: false }],
      next: null,
    });
  });

  it.each([
    ['an exact half, rounded up', night(NIGHT.inBedAt, { asleep: 408, deep: 102 }).stages, 93, 43],
    ['no sleep', 'a'.repeat(960), 0, 0],
    ['60 minutes', 'd'.repeat(120), 100, 50],
    ['59.5 minutes', 'd'.repeat(119), null, null],
  ])('is scored with %s', async (_, stages, score, points) => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(recordingOf(NIGHT.inBedAt, stages));
    expect(await sessionsOf(member)).toMatchObject([{ score, points }]);
    expect(await member.read('/points')).toMatchObject({
      balance: points ?? 0,
      entries: points === null ? [] : [{ points }],
    });
  });

  it('counts real minutes across a clock change, and carries both offsets', async () => {
    const { member, mattress } = await server.addSleeper('America/New_York');
    await mattress.upload(recordingOf('2026-10-31T23:00:00-04:00', 'l'.repeat(1080)));
    expect((await member.read('/sessions?from=2026-10-31&to=2026-10-31')).sessions).toMatchObject([
      {
        inBedMin: 540,
        outOfBedAt: '2026-11-01T12:00:00.000Z',
        utcOffsets: [{ minutes: -240 }, { from: '2026-11-01T06:00:00.000Z', minutes: -300 }],
      },
    ]);
  });

  it('that begins after midnight belongs to the day before', async () => {
    const { member, mattress } = await server.addSleeper();
    for (const start of ['05T00:30', '05T23:00']) await mattress.upload(night(tokyo(start)));
    expect((await member.read('/points')).entries).toMatchObject([
      { nightOf: '2027-01-05' },
      { nightOf: '2027-01-04' },
    ]);
  });

  it('leaves missed epochs out, and does not count them as sleep', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(
      recordingOf(NIGHT.inBedAt, 'l'.repeat(360) + '-'.repeat(80) + 'l'.repeat(520)),
    );
    const [session] = await sessionsOf(member, 'full');
    expect(session).toMatchObject({ inBedMin: 480, asleepMin: 440, missingMin: 40 });
    expect(session.epochs).toHaveLength(880);
  });

  it('keeps the zone that it was slept in, however late it arrives', async () => {
    const { member, mattress } = await server.addSleeper();
    server.clock.set(tokyo('12T09:00'));
    await member.ok('PATCH', '/device', { timeZone: 'America/Los_Angeles' });
    server.clock.set(tokyo('14T09:00'));
    for (const start of ['11T23:00', '13T16:00']) await mattress.upload(night(tokyo(start)));
    expect(await sessionsOf(member)).toMatchObject([
      { nightOf: '2027-01-11', timeZone: 'Asia/Tokyo' },
      { nightOf: '2027-01-12', timeZone: 'America/Los_Angeles' },
    ]);
  });
});

describe.each(['in order', 'reversed'])('recordings uploaded %s', (order) => {
  async function uploadAll(recordings: object[]) {
    const { member, mattress } = await server.addSleeper();
    for (const recording of order === 'reversed' ? recordings.toReversed() : recordings)
      await mattress.upload(recording);
    return { sessions: await sessionsOf(member), ...(await member.read('/points')) };
  }

  it('join across a short gap', async () => {
    expect(
      await uploadAll([
        recordingOf(tokyo('10T23:00'), 'l'.repeat(360)),
        recordingOf(tokyo('11T02:10'), 'l'.repeat(580)),
      ]),
    ).toMatchObject({
      sessions: [{ inBedMin: 480, asleepMin: 470 }],
      entries: [{ nightOf: '2027-01-10' }],
    });
  });

  it('score the night and not the nap', async () => {
    expect(await uploadAll([NAP, NIGHT])).toMatchObject({
      sessions: [{ score: null }, { score: 95 }],
      balance: 45,
      entries: [{ points: 45, replacedShorter: true }],
    });
  });

  it('keep the longest of one start', async () => {
    expect(await uploadAll([recordingOf(NIGHT.inBedAt, 'd'.repeat(200)), NIGHT])).toMatchObject({
      sessions: [{ inBedMin: 480 }],
      balance: 45,
    });
  });
});

describe('ownership', () => {
  it('goes by who had the mattress when the recording began', async () => {
    const { member: first, mattress } = await server.addSleeper();
    const second = await server.addMember();
    server.clock.set(tokyo('13T12:00'));
    await first.ok('DELETE', '/device');
    server.clock.set(tokyo('15T12:00'));
    await link(second, mattress);
    server.clock.set(tokyo('17T12:00'));
    const outcomes = [];
    for (const day of ['05', '12', '14', '16'])
      outcomes.push((await mattress.upload(night(tokyo(`${day}T23:00`)))).outcome);
    expect(outcomes).toEqual(['ownerless', 'stored', 'ownerless', 'stored']);
    expect(await sessionsOf(first)).toMatchObject([{ nightOf: '2027-01-12' }]);
    expect(await sessionsOf(second)).toMatchObject([{ nightOf: '2027-01-16' }]);
    expect((await first.read('/points')).balance).toBe(45);
  });

  it('is refused before the first link', async () => {
    const mattress = await server.addMattress();
    expect(outcomeOf(await mattress.call('POST', '/controller/recordings', NIGHT))).toBe(
      '409 not_linked',
    );
  });

  it('goes on while the membership has lapsed', async () => {
    const { member, mattress } = await server.addSleeper();
    const setActive = (membershipActive: boolean) =>
      server.backOffice.ok('PUT', `/admin/members/${member.email}`, { membershipActive });
    await setActive(false);
    await mattress.upload(NIGHT);
    await setActive(true);
    expect((await member.read('/points')).balance).toBe(45);
  });
});

describe('changes', () => {
  it('bring nights that arrive after newer ones, a page at a time', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(NIGHT);
    const first = await member.read('/sessions/changes');
    expect(first).toMatchObject({
      nights: [{ nightOf: '2027-01-10', sessions: [{ score: 95 }] }],
      more: false,
      fromStart: true,
    });
    for (const day of ['07', '05', '06']) await mattress.upload(night(tokyo(`${day}T23:00`)));
    await mattress.upload(NIGHT);
    const second = await member.read(`/sessions/changes?cursor=${first.cursor}&limit=2`);
    expect(second).toMatchObject({
      nights: [{ nightOf: '2027-01-07' }, { nightOf: '2027-01-05' }],
      more: true,
      fromStart: false,
    });
    const third = await member.read(`/sessions/changes?cursor=${second.cursor}`);
    expect(third).toMatchObject({ nights: [{ nightOf: '2027-01-06' }], more: false });
    expect(await member.read(`/sessions/changes?cursor=${third.cursor}`)).toMatchObject({
      nights: [],
      cursor: third.cursor,
    });
    expect((await member.read('/points')).balance).toBe(45 + 135);
  });

  it('carry a balance that equals the points of the nights given, also during uploads', async () => {
    const { member, mattress } = await server.addSleeper();
    const days = ['01', '02', '03', '04', '05', '06', '07', '08', '09'];
    const uploads = Promise.all(days.map((day) => mattress.upload(night(tokyo(`${day}T23:00`)))));
    for (let count = 0; count < days.length;) {
      const { nights, balance } = await member.read('/sessions/changes');
      count = nights.length;
      expect(balance).toBe(count * 45);
    }
    await uploads;
  });

  it('bring a night empty when its session joined the night before', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(recordingOf(tokyo('10T17:40'), 'l'.repeat(200)));
    const { cursor } = await member.read('/sessions/changes');
    await mattress.upload(recordingOf(tokyo('10T15:30'), 'l'.repeat(240)));
    expect((await member.read(`/sessions/changes?cursor=${cursor}`)).nights).toMatchObject([
      { nightOf: '2027-01-10', sessions: [] },
      { nightOf: '2027-01-09', sessions: [{ inBedMin: 230 }] },
    ]);
    expect((await member.read('/points')).entries).toMatchObject([{ nightOf: '2027-01-09' }]);
  });

  it("bring a morning's rating with its night, also before the night has come", async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('POST', '/checkins', { date: '2027-01-11', rating: 2 });
    const first = await member.read('/sessions/changes');
    expect(first.nights).toEqual([{ nightOf: '2027-01-10', sessions: [], rating: 2 }]);
    for (const start of ['09T23:00', '10T23:00']) await mattress.upload(night(tokyo(start)));
    await member.ok('POST', '/checkins', { date: '2027-01-11', rating: 4 });
    const late = { date: '2027-01-11', rating: 1, ifUnrated: true };
    expect(await member.ok('POST', '/checkins', late)).toMatchObject({ rating: 4 });
    expect(await member.read(`/sessions/changes?cursor=${first.cursor}`)).toMatchObject({
      nights: [{ rating: null }, { rating: 4, sessions: [{ score: 95 }] }],
      balance: 90,
    });
  });

  describe('after a restore from a backup that lacks the last night seen', () => {
    async function changesAfter(...uploads) {
      const [live, restored] = [await server.addSleeper(), await server.addSleeper()];
      for (const { mattress } of [live, restored]) await mattress.upload(night(tokyo('08T23:00')));
      await live.mattress.upload(night(tokyo('09T23:00')));
      const { cursor } = await live.member.read('/sessions/changes');
      server.clock.advance(1000);
      for (const upload of uploads) await restored.mattress.upload(upload);
      const { nights, fromStart } = await restored.member.read(
        `/sessions/changes?cursor=${cursor}`,
      );
      return { days: nights.map(({ nightOf }) => nightOf.slice(-2)), fromStart };
    }

    it('start over, also when another night has come since', async () => {
      expect(await changesAfter()).toEqual({ days: ['08'], fromStart: true });
      expect(await changesAfter(NIGHT)).toEqual({ days: ['08', '10'], fromStart: true });
    });

    it('bring that night if it has come anew', async () => {
      expect((await changesAfter(night(tokyo('09T22:00')))).days).toEqual(['09']);
    });
  });

  it('start over for a cursor that names no night', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(NIGHT);
    expect(await member.read('/sessions/changes?cursor=1')).toEqual(
      await member.read('/sessions/changes'),
    );
  });
});

describe('points', () => {
  it('come in pages that each carry the whole balance', async () => {
    const { member, mattress } = await server.addSleeper();
    for (const day of ['05', '06', '07']) await mattress.upload(night(tokyo(`${day}T23:00`)));
    const first = await member.read('/points?limit=2');
    expect(first).toMatchObject({
      balance: 135,
      entries: [{ nightOf: '2027-01-07' }, { nightOf: '2027-01-06' }],
    });
    expect(await member.read(`/points?limit=2&cursor=${first.next}`)).toMatchObject({
      balance: 135,
      entries: [{ nightOf: '2027-01-05' }],
      next: null,
    });
  });
});

describe('limits', () => {
  it('allow an end five minutes ahead, and no later', async () => {
    const { mattress } = await server.addSleeper();
    const upload = (epochs: number) =>
      mattress.call(
        'POST',
        '/controller/recordings',
        recordingOf(server.clock.now() - HOUR_MS, 'l'.repeat(epochs)),
      );
    expect([(await upload(131)).status, (await upload(130)).status]).toEqual([400, 200]);
  });

  it.each([
    ['full', 62],
    ['packed', 366],
    ['none', 7320],
  ])('allow epochs=%s over %i days, and no more', async (epochs, days) => {
    const member = await server.addMember();
    const ask = async (span: number) => {
      const to = new Date(Date.UTC(2010, 0) + span * DAY_MS).toISOString().slice(0, 10);
      return (await member.call('GET', `/sessions?from=2010-01-01&to=${to}&epochs=${epochs}`))
        .status;
    };
    expect([await ask(days), await ask(days + 1), await ask(-1)]).toEqual([200, 400, 400]);
  });
});
