import { DAY_MS } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { AT_REST, callerOf, PASSWORD, type Caller } from '../testing/client';
import { settledComments } from '../testing/comments';
import { inspect } from '../testing/database';
import { night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { shareTestServer } from '../testing/server';

const server = shareTestServer({ sqliteFile: scratchFolder()('notifications.db') });
const LAST_NIGHT = Date.parse('2027-01-10T23:00:00+09:00');
const READY = [{ kind: 'reportReady', nightOf: '2027-01-10' }];

const register = (phone: Caller) =>
  phone.ok('PUT', '/push-token', { token: 'abc', platform: 'ios' });
const collect = async (phone: Caller) =>
  (await phone.ok('POST', '/notifications/collect')).messages;

async function addListener() {
  const { member, mattress } = await server.addSleeper();
  expect(await register(member)).toEqual({ ownerId: member.id, token: 'abc', platform: 'ios' });
  async function sleep(...recordings: object[]) {
    for (const recording of recordings) await mattress.upload(recording);
    await settledComments(member);
  }
  return { member, mattress, sleep };
}

it('tells each registered phone once per night, though the session grows', async () => {
  const { member, sleep } = await addListener();
  const { token } = await server.stranger.ok('POST', '/auth/login', {
    email: member.email,
    password: PASSWORD,
  });
  const second = callerOf(server.url, token);
  await register(second);
  const stranger = await addListener();
  const { cursor } = await member.read('/changes');

  await sleep(night(LAST_NIGHT));
  expect((await member.read(`/changes?cursor=${cursor}`)).topics).toContain('notifications');
  expect((await Promise.all([collect(member), collect(member)])).flat()).toEqual(READY);
  await register(second);
  expect(await collect(second)).toEqual(READY);
  expect(await collect(stranger.member)).toEqual([]);

  await sleep(night(LAST_NIGHT, { inBed: 540 }));
  expect(await collect(member)).toEqual([]);
});

it('waits until the session closes', async () => {
  const { member, mattress, sleep } = await addListener();
  server.clock.set('2027-01-11T03:10:00+09:00');
  await mattress.upload(night(LAST_NIGHT, { inBed: 240, asleep: 220, deep: 60 }));
  expect(await collect(member)).toEqual([]);
  server.clock.set('2027-01-11T04:00:00+09:00');
  await sleep();
  expect(await collect(member)).toEqual(READY);
});

it('does not wake someone who went back to bed, and tells them once they are up', async () => {
  const { member, mattress, sleep } = await addListener();
  server.clock.set('2027-01-11T02:45:00+09:00');
  await mattress.upload(night(LAST_NIGHT, { inBed: 150, asleep: 140, deep: 60 }));
  await mattress.report({ state: { ...AT_REST, occupied: true } });
  await sleep();
  expect(await collect(member)).toEqual([]);

  server.clock.set('2027-01-11T07:00:00+09:00');
  await mattress.report({ state: { ...AT_REST, occupied: false } });
  const { cursor } = await member.read('/changes');
  await sleep(night('2027-01-11T02:40:00+09:00', { inBed: 260, asleep: 245, deep: 45 }));
  expect((await member.read(`/changes?cursor=${cursor}`)).topics).toContain('notifications');
  expect(await collect(member)).toEqual(READY);
});

it('says nothing of old nights, nor a day late', async () => {
  const { member, sleep } = await addListener();
  await sleep(night(LAST_NIGHT - DAY_MS), night(LAST_NIGHT - 2 * DAY_MS));
  expect(await collect(member)).toEqual([]);
  await sleep(night(LAST_NIGHT));
  server.clock.advance(DAY_MS);
  expect(await collect(member)).toEqual([]);
});

it.each([
  ['DELETE', '/push-token'],
  ['POST', '/auth/logout'],
])('forgets the push token on %s %s', async (method, path) => {
  const { member } = await addListener();
  const stored = () =>
    inspect(server.database, (db) =>
      db.selectFrom('pushTokens').selectAll().where('ownerId', '=', member.id).execute(),
    );
  expect(await stored()).toHaveLength(1);
  await member.ok(method, path);
  expect(await stored()).toEqual([]);
});
