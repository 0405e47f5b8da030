import { averageNights, findLastNight, groupIntoNights } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { settledComments } from '../testing/comments';
import { night, recordingOf, tokyo } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const NIGHT = night(tokyo('09T23:00'));

async function sleep(...recordings: object[]) {
  const { member, mattress, device } = await server.addSleeper();
  await member.ok('PATCH', '/account', { locale: 'en' });
  for (const recording of recordings) await mattress.upload(recording);
  const { sessions } = await member.read('/sessions?from=2027-01-01&to=2027-01-31&epochs=none');
  return { member, device, sessions, nights: groupIntoNights(sessions) };
}

it('makes one night of two sleeps with 70 minutes up between them', async () => {
  const { member, sessions } = await sleep(
    night(tokyo('09T22:30'), { inBed: 180, asleep: 170, deep: 60 }),
    night(tokyo('10T02:40'), { inBed: 260, asleep: 245, deep: 45 }),
  );
  expect(sessions).toMatchObject([{ inBedMin: 510, asleepMin: 415 }]);
  expect((await settledComments(member))[0].text).toContain('6 h 55 min');
});

it('makes one day sleep of two pieces with 70 minutes up between them, in either order', async () => {
  const pieces = [
    night(tokyo('10T09:30'), { inBed: 150, asleep: 140, deep: 40 }),
    night(tokyo('10T13:10'), { inBed: 140, asleep: 130, deep: 25 }),
  ];
  server.clock.set(tokyo('10T17:30'));
  for (const uploads of [pieces, pieces.toReversed()]) {
    const { member, nights, device } = await sleep(...uploads);
    expect(findLastNight(nights, server.clock.now(), device.utcOffsets).latest).toMatchObject({
      nightOf: '2027-01-09',
      main: { inBedMin: 360, asleepMin: 270 },
      naps: [],
    });
    expect((await settledComments(member))[0].text).not.toMatch(/\bnap/);
  }
});

it('scores the sleep, and not a longer sleepless afternoon', async () => {
  const { sessions } = await sleep(
    recordingOf(tokyo('09T12:30'), 'a'.repeat(960)),
    night(tokyo('09T23:30'), { inBed: 420, asleep: 390 }),
  );
  expect(sessions[1]).toMatchObject({ nightOf: '2027-01-09', asleepMin: 390, score: 96 });
});

it('gives two day sleeps on either side of noon a night each', async () => {
  const { sessions } = await sleep(
    night(tokyo('07T12:10'), { inBed: 360, asleep: 324 }),
    night(tokyo('08T11:30'), { inBed: 400, asleep: 360 }),
  );
  expect(sessions).toMatchObject([
    { nightOf: '2027-01-06', score: 95 },
    { nightOf: '2027-01-07', score: 95 },
  ]);
});

it.each([
  ['a sit on either side', ['09T22:20', '10T07:20'], 'a'],
  ['one light epoch 50 minutes later', ['10T07:50'], 'l'],
  ['five minutes on the bed the next evening', ['10T21:00'], 'a'.repeat(10)],
])('leaves a night as it is, and as last night, with %s', async (_, starts, stages) => {
  const sits = starts.map((start) => recordingOf(tokyo(start), stages));
  const { sessions, nights, device } = await sleep(NIGHT, ...sits);
  expect(sessions).toMatchObject([{ inBedMin: 480, points: 45 }]);
  expect(findLastNight(nights, Date.parse(tokyo('11T02:00')), device.utcOffsets)).toEqual({
    date: '2027-01-09',
    latest: nights[0],
  });
});

it("puts today's nap beside last night, with no points and no effect on bedtimes", async () => {
  server.clock.set(tokyo('11T16:00'));
  const week = ['04', '05', '06', '07', '08', '09', '10'].map((day) =>
    night(tokyo(`${day}T23:00`)),
  );
  const nap = night(tokyo('11T14:00'), { inBed: 90, asleep: 85, deep: 25, onset: 5 });
  const { member, nights } = await sleep(...week, nap);
  expect(averageNights(nights)).toMatchObject({ nights: 7, bedtime: 23 * 60 });
  expect(nights.at(-1)).toMatchObject({
    nightOf: '2027-01-10',
    main: { beforeHoliday: true },
    naps: [{ points: null }],
  });
  expect((await member.read('/points')).balance).toBe(7 * 45);
});

it('claims nothing about falling asleep when the first 70 minutes were missed', async () => {
  const stages = '-'.repeat(140) + 'd'.repeat(200) + 'l'.repeat(620);
  const { member, sessions } = await sleep(recordingOf(NIGHT.inBedAt, stages));
  expect(sessions).toMatchObject([{ onsetMin: 0, missingOnsetMin: 70 }]);
  expect((await settledComments(member))[0].text).not.toMatch(/f[ae]ll(ing)? asleep|drift/i);
});

it.each([
  ['nap', 'l'.repeat(140)],
  ['sleepless hour', 'a'.repeat(140)],
])('holds the comment and notification of an evening %s until noon', async (_, stages) => {
  const { member, mattress } = await server.addSleeper();
  await member.ok('PUT', '/push-token', { token: 'phone', platform: 'ios' });
  await mattress.upload(recordingOf(tokyo('10T19:00'), stages));
  // Jobs are taken in order of falling due, so this one's comment shows that the worker has looked.
  await mattress.upload(night(tokyo('05T23:00')));
  await expect
    .poll(async () => (await member.read('/comments')).comments, { timeout: 20_000 })
    .toMatchObject([{ nightOf: '2027-01-05' }]);
  expect((await member.ok('POST', '/notifications/collect', {})).messages).toEqual([]);

  server.clock.set(tokyo('11T12:00'));
  expect(await settledComments(member)).toHaveLength(2);
});
