import { DAY_MS, toIso } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { outcomeOf } from '../testing/client';
import { settledComments, WAIT_OPTIONS } from '../testing/comments';
import { inspect } from '../testing/database';
import { night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';

const server = shareTestServer({ sqliteFile: scratchFolder()('comments.db') });
const LAST_NIGHT = Date.parse('2027-01-10T23:00:00+09:00');

describe('comments', () => {
  it('gives one for a night uploaded three times, two at once', async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('PATCH', '/account', { locale: 'en' });
    await Promise.all([mattress.upload(night(LAST_NIGHT)), mattress.upload(night(LAST_NIGHT))]);
    const first = await settledComments(member);
    server.clock.advance(1000);
    await mattress.upload(night(LAST_NIGHT));

    expect((await member.read('/comments')).comments).toEqual(first);
    const [{ sessionId }] = (await member.read('/points')).entries;
    expect(first).toMatchObject([
      { sessionId, nightOf: '2027-01-10', tone: 'praise', source: 'rules', locale: 'en' },
    ]);
    expect(first[0].text).toMatch(/95.*7 h 12 min|7 h 12 min.*95/);
  });

  it('writes in the language of the account, and advises after a short night that scores well', async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('PATCH', '/account', { locale: 'ja' });
    await mattress.upload(night(LAST_NIGHT, { inBed: 369, asleep: 359, deep: 100 }));
    const [comment] = await settledComments(member);
    expect(comment).toMatchObject({ locale: 'ja', tone: 'advice' });
    expect(comment.summary).toContain('5時間59分');
  });

  it('has none for a session that is not scored', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(night(LAST_NIGHT, { inBed: 45, asleep: 30, deep: 5 }));
    expect(await member.call('GET', '/comments')).toMatchObject({
      status: 200,
      body: { comments: [] },
    });
  });

  it('answers 202, with the older ones, until the session closes', async () => {
    const { member, mattress } = await server.addSleeper();
    server.clock.set('2027-01-11T03:10:00+09:00');
    await mattress.upload(night(LAST_NIGHT, { inBed: 240, asleep: 220, deep: 60 }));
    // Jobs are taken in order of falling due, so this one's comment shows that the worker has looked.
    await mattress.upload(night(LAST_NIGHT - DAY_MS));
    await expect
      .poll(async () => (await member.read('/comments')).comments, { timeout: 20_000 })
      .toHaveLength(1);
    const [{ sessionId }] = (await member.read('/points')).entries;
    expect(await member.call('GET', '/comments')).toMatchObject({
      status: 202,
      body: {
        pendingSessionIds: [sessionId],
        pendingNights: ['2027-01-10'],
        comments: [{ nightOf: '2027-01-09' }],
      },
    });

    server.clock.set('2027-01-11T04:00:00+09:00');
    expect(await settledComments(member)).toHaveLength(2);
  });

  it('writes a new one for a session that grows', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(night(LAST_NIGHT, { inBed: 300, asleep: 280, deep: 80 }));
    const [before] = await settledComments(member);
    await mattress.upload(night(LAST_NIGHT));
    const after = await settledComments(member);
    expect(before.tone).toBe('advice');
    expect(after).toMatchObject([{ sessionId: before.sessionId, tone: 'praise' }]);
    expect(after[0].id).not.toBe(before.id);
  });

  it('moves from a nap to the night that replaces it, and counts naps in the sleep', async () => {
    const { member, mattress } = await server.addSleeper();
    const nap = (time: string) =>
      night(`2027-01-${time}:00+09:00`, { inBed: 70, asleep: 60, deep: 20 });
    server.clock.set('2027-01-11T18:00:00+09:00');
    await mattress.upload(nap('10T18:00'));
    const [ofNap] = await settledComments(member);
    await mattress.upload(night(LAST_NIGHT));
    const comments = await settledComments(member);
    const [{ sessionId }] = (await member.read('/points')).entries;
    expect(comments).toMatchObject([{ sessionId }]);
    expect(sessionId).not.toBe(ofNap.sessionId);

    await mattress.upload(nap('11T14:00'));
    expect(await settledComments(member)).toMatchObject([
      { sessionId, text: expect.stringContaining('9時間12分') },
    ]);
  });

  it('compares with the usual, and reads the check-in of that morning', async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('PATCH', '/account', { locale: 'en' });
    for (let back = 7; back > 1; back--) await mattress.upload(night(LAST_NIGHT - back * DAY_MS));
    await member.ok('POST', '/checkins', { date: '2027-01-11', rating: 1 });
    await mattress.upload(night(LAST_NIGHT, { inBed: 540, asleep: 512, deep: 110 }));
    const [comment] = await settledComments(member);
    expect(comment.summary).toContain('1 h 20 min');
    expect(comment.text).toContain('1 out of 5');
  });

  it('follows the language of the account, and tells its phones', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(night(LAST_NIGHT));
    const [japanese] = await settledComments(member);
    const { cursor } = await member.read('/changes');
    await member.ok('PATCH', '/account', { locale: 'en' });
    expect((await member.read(`/changes?cursor=${cursor}`)).topics).toContain('comments');
    expect((await member.read('/comments')).comments).toMatchObject([
      { id: japanese.id, locale: 'en', text: expect.stringContaining('7 h 12 min') },
    ]);
  });

  it('takes back a best score when a better, earlier night arrives, until that is taken out', async () => {
    const { member, mattress } = await server.addSleeper();
    await member.ok('PATCH', '/account', { locale: 'en' });
    for (let back = 11; back > 1; back--)
      await mattress.upload(night(LAST_NIGHT - back * DAY_MS, { asleep: 410, deep: 60 }));
    await mattress.upload(night(LAST_NIGHT));
    const [before] = await settledComments(member);
    expect(before.summary).toContain('last 11 scores');

    await mattress.upload(night(LAST_NIGHT - DAY_MS, { asleep: 468, deep: 120 }));
    expect((await member.read('/comments')).comments[0].text).not.toContain('scores');
    const readStored = () =>
      inspect(server.database, (db) =>
        db.selectFrom('comments').select('text').where('ownerId', '=', member.id).execute(),
      );
    await expect.poll(readStored, WAIT_OPTIONS).not.toContainEqual({ text: before.text });
    const [, { sessionId }] = await settledComments(member);
    await member.ok('PUT', `/sessions/${sessionId}/correction`, { excluded: true });
    expect((await member.read('/comments')).comments[0]).toEqual(before);
  });

  it('follows a rating that comes later, and a change of it', async () => {
    const { member, mattress } = await server.addSleeper();
    await mattress.upload(night(LAST_NIGHT));
    await settledComments(member);
    for (const rating of [1, 5]) {
      await member.ok('POST', '/checkins', { date: '2027-01-11', rating });
      const { status, body } = await member.call('GET', '/comments');
      expect([status, body.comments[0].text.match(/5段階の\d/g)]).toEqual([
        200,
        [`5段階の${rating}`],
      ]);
    }
  });

  it('reads the same in whatever order the nights and ratings arrive', async () => {
    const steps = Array.from({ length: 24 }, (_, index) => {
      const inBedAt = LAST_NIGHT - (23 - index) * DAY_MS;
      const asleep = 300 + ((index * 37) % 150);
      return {
        recording: night(inBedAt, { asleep, deep: index }),
        inBedAt,
        rating: 1 + (index % 3),
      };
    });
    async function readAfter(order: typeof steps) {
      const { member, mattress } = await server.addSleeper();
      for (const { recording, inBedAt, rating } of order) {
        await mattress.upload(recording);
        await member.ok('POST', '/checkins', {
          date: toIso(inBedAt + DAY_MS).slice(0, 10),
          rating,
        });
      }
      return (await settledComments(member)).map(({ text }) => text);
    }
    const inOrder = await readAfter(steps);
    expect(inOrder.join()).toContain('医師');
    expect(await readAfter(steps.map((_, index) => steps[(index * 7) % 24]))).toEqual(inOrder);
  });

  it('pages newest first, from the start or from a night, for the owner alone', async () => {
    const { member, mattress } = await server.addSleeper();
    for (const back of [2, 0, 3, 1]) await mattress.upload(night(LAST_NIGHT - back * DAY_MS));
    await settledComments(member);
    const days = async (query: string) => {
      const { comments, next } = await member.read(`/comments?${query}`);
      return [comments.map(({ nightOf }) => nightOf.slice(8)).join(), next];
    };
    expect(await days('limit=2')).toEqual(['10,09', '2027-01-09']);
    expect(await days('limit=2&cursor=2027-01-09')).toEqual(['08,07', null]);
    expect(await days('limit=1&until=2027-01-08')).toEqual(['08', '2027-01-08']);
    expect(outcomeOf(await member.call('GET', '/comments?cursor=x'))).toBe('400 invalid_request');
    expect((await (await server.addMember()).read('/comments')).comments).toEqual([]);
  });
});

it('keeps one check-in for each date, rated 1 to 5', async () => {
  const member = await server.addMember();
  const rate = (rating: number) => member.call('POST', '/checkins', { date: '2027-01-11', rating });
  const first = (await rate(2)).body;
  expect(first).toMatchObject({ ownerId: member.id, date: '2027-01-11', rating: 2 });
  expect((await rate(4)).body).toEqual({ ...first, rating: 4 });
  for (const rating of [0, 6, 2.5])
    expect(outcomeOf(await rate(rating))).toBe('400 invalid_request');
});
