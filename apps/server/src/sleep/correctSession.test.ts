import { describe, expect, it } from 'vitest';

import { outcomeOf } from '../testing/client';
import { settledComments } from '../testing/comments';
import { night, recordingOf, tokyo } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const NIGHT = night(tokyo('09T23:00'));
const READING = recordingOf(tokyo('09T22:00'), 'a'.repeat(120));
const FROM = '2027-01-09T14:00:00.000Z';

async function sleep(...recordings: object[]) {
  const { member, mattress } = await server.addSleeper();
  for (const recording of recordings) await mattress.upload(recording);
  const list = async (epochs = 'packed') =>
    (await member.read(`/sessions?from=2027-01-01&to=2027-01-31&epochs=${epochs}`)).sessions;
  const before = await list();
  const balance = async () => (await member.read('/sessions/changes')).balance;
  return { member, mattress, list, before, balance, path: `/sessions/${before[0].id}/correction` };
}

it("trims off an hour's reading, with score, points and comment, and undoes it", async () => {
  const { member, list, before, balance, path } = await sleep(READING, NIGHT);
  expect(await settledComments(member)).toMatchObject([{ tone: 'advice' }]);
  const { cursor } = await member.read('/sessions/changes');

  const answer = await member.ok('PUT', path, { from: tokyo('09T23:00') });
  const trimmed = { id: before[0].id, inBedAt: FROM, inBedMin: 480, score: 95, points: 45 };
  expect(answer).toMatchObject({ ...trimmed, epochs: { length: 960 } });
  expect(answer.correction).toEqual({ from: FROM });
  expect(before[0]).toMatchObject(answer.recorded);
  expect(await list()).toMatchObject([{ stages: NIGHT.stages, movement: NIGHT.movement }]);
  expect(await list('recorded')).toMatchObject([{ ...trimmed, stages: before[0].stages }]);
  expect(await member.read(`/sessions/changes?cursor=${cursor}`)).toMatchObject({
    nights: [{ sessions: [trimmed] }],
    balance: 45,
  });
  expect(await settledComments(member)).toMatchObject([{ tone: 'praise' }]);

  expect((await member.call('DELETE', path)).status).toBe(204);
  expect(await list()).toEqual(before);
  expect(await balance()).toBe(before[0].points);
});

it('takes a session out, which stays listed and counts nowhere', async () => {
  const { member, list, balance, path } = await sleep(NIGHT);
  await member.ok('PUT', path, { excluded: true });
  expect(await list()).toMatchObject([{ score: null, points: null, asleepMin: 432 }]);
  expect(await member.read('/points')).toMatchObject({ balance: 0, entries: [] });
  expect(await settledComments(member)).toEqual([]);

  await member.ok('PUT', path, { excluded: false });
  expect(await list()).toMatchObject([{ score: 95, correction: { excluded: false } }]);
  expect(await balance()).toBe(45);
});

it('holds through a repeated upload, growth and a join with an earlier sleep', async () => {
  const { member, mattress, list, path } = await sleep(READING, NIGHT);
  await member.ok('PUT', path, { from: FROM });
  await mattress.upload(READING);
  await mattress.upload(recordingOf(tokyo('10T07:00'), 'l'.repeat(60)));
  await mattress.upload(recordingOf(tokyo('09T21:00'), 'l'.repeat(40)));
  expect(await list()).toMatchObject([
    { inBedAt: FROM, inBedMin: 510, correction: { from: FROM } },
  ]);
});

it('covers both halves of a session that the 24-hour limit cuts, and is undone on both', async () => {
  const { member, mattress, list, path } = await sleep(NIGHT);
  const corrections = async () => (await list('none')).map(({ correction }) => correction);
  await member.ok('PUT', path, { excluded: true });
  await mattress.upload(recordingOf(tokyo('09T03:00'), 'l'.repeat(2400)));
  expect(await corrections()).toEqual([{ excluded: true }, { excluded: true }]);
  await member.ok('DELETE', `/sessions/${(await list('none'))[1].id}/correction`);
  expect(await corrections()).toEqual([null, null]);
});

it('keeps the night of a session whose middle a trim moves', async () => {
  const { member, path } = await sleep(night(tokyo('09T13:00')));
  expect(await member.ok('PUT', path, { from: tokyo('09T18:00') })).toMatchObject({
    nightOf: '2027-01-08',
  });
});

describe('a bad correction', () => {
  it('gets a 400 that names the field, and changes nothing', async () => {
    const { member, list, before, path } = await sleep(NIGHT);
    for (const [field, body] of [
      ['from', { from: tokyo('10T07:00') }],
      ['to', { to: tokyo('09T23:00') }],
      ['to', { from: tokyo('10T03:00'), to: tokyo('10T02:00') }],
      ['from', { from: '23:00' }],
      ['excluded', { excluded: 'yes' }],
    ] as const) {
      expect(await member.call('PUT', path, body)).toMatchObject({
        status: 400,
        body: { message: expect.stringMatching(`^${field}\\b`) },
      });
    }
    expect(await list()).toEqual(before);
  });

  it("gets a 404 for another member's session", async () => {
    const { path } = await sleep(NIGHT);
    const other = await server.addMember();
    expect(outcomeOf(await other.call('PUT', path, { excluded: true }))).toBe('404 not_found');
    expect(outcomeOf(await other.call('DELETE', path))).toBe('404 not_found');
  });
});
