import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@smart-mattress/domain';
import { expect, it, onTestFinished } from 'vitest';

import { callerOf } from '../testing/client';
import { WAIT_OPTIONS, settledComments } from '../testing/comments';
import { createTestDatabase } from '../testing/database';
import { GOOD_ANSWER, startMockModel } from '../testing/mockModel';
import { night } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';

const scratch = scratchFolder();
const LAST_NIGHT = Date.parse('2027-01-10T23:00:00+09:00');

async function start(options: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

async function lastingDatabase() {
  const { database, drop } = await createTestDatabase(scratch(`${randomUUID()}.db`));
  onTestFinished(drop);
  return database;
}

async function sleepOneNight(server: Awaited<ReturnType<typeof start>>) {
  const sleeper = await server.addSleeper();
  await sleeper.member.ok('PATCH', '/account', { locale: 'en' });
  await sleeper.mattress.upload(night(LAST_NIGHT));
  return sleeper;
}

it('asks the model with the facts alone, and says that it wrote the comment', async () => {
  const model = await startMockModel(GOOD_ANSWER);
  const { member } = await sleepOneNight(
    await start({ coachModel: { url: model.url, name: 'tiny', key: 'key' } }),
  );
  expect(await settledComments(member)).toMatchObject([
    { ...GOOD_ANSWER, source: 'model', tone: 'praise' },
  ]);
  expect(model.requests).toMatchObject([
    {
      path: '/v1/chat/completions',
      authorization: 'Bearer key',
      body: { model: 'tiny', response_format: { type: 'json_schema' } },
    },
  ]);
  const sent = JSON.stringify(model.requests[0].body.messages);
  expect(sent).toContain('7 h 12 min');
  for (const personal of [member.id, member.email.split('@')[0], '2027'])
    expect(sent).not.toContain(personal);
});

it('tries again on the next fetch after a failure', async () => {
  const model = await startMockModel(500, 'not JSON', GOOD_ANSWER);
  const { member } = await sleepOneNight(await start({ coachModel: { url: model.url } }));
  expect(await settledComments(member)).toMatchObject([{ source: 'model' }]);
  expect(model.requests).toHaveLength(3);
});

it('tries again by the clock, with no fetch', async () => {
  const model = await startMockModel(503, GOOD_ANSWER);
  const server = await start({ coachModel: { url: model.url } });
  await sleepOneNight(server);
  await expect.poll(() => (server.clock.advance(500), model.requests.length), WAIT_OPTIONS).toBe(2);
});

it.each([
  ['errors', 500],
  ['time-outs', 'hold'],
  ['empty answers', { summary: ' ', text: ' ' }],
  ['made-up numbers', { ...GOOD_ANSWER, text: 'You scored 97.' }],
  ['answers in the wrong language', { ...GOOD_ANSWER, summary: 'よく眠れました。' }],
])('leaves it to the built-in writer after three %s', async (_, reply) => {
  const model = await startMockModel(reply);
  const timeoutMs = reply === 'hold' ? 100 : undefined;
  const { member } = await sleepOneNight(
    await start({ coachModel: { url: model.url, timeoutMs } }),
  );
  expect(await settledComments(member)).toMatchObject([{ source: 'rules' }]);
  if (reply !== 'hold') expect(model.requests).toHaveLength(3);
});

it('drops an answer about a session that has grown meanwhile', async () => {
  const model = await startMockModel('hold', {
    summary: 'You slept longer.',
    text: 'You slept longer.',
  });
  const { member, mattress } = await sleepOneNight(await start({ coachModel: { url: model.url } }));
  await expect.poll(() => model.requests, WAIT_OPTIONS).toHaveLength(1);
  await mattress.upload(night(LAST_NIGHT, { inBed: 540, asleep: 500 }));
  model.release(GOOD_ANSWER);
  expect(await settledComments(member)).toMatchObject([{ text: 'You slept longer.' }]);
});

it('finishes after a restart what was under way', async () => {
  const model = await startMockModel('hold', GOOD_ANSWER);
  const options = { database: await lastingDatabase(), coachModel: { url: model.url } };
  const first = await start(options);
  const { member } = await sleepOneNight(first);
  await expect.poll(() => model.requests, WAIT_OPTIONS).toHaveLength(1);
  await first.close();
  const second = await start(options);
  expect(await settledComments(callerOf(second.url, member.token))).toMatchObject([
    { source: 'model' },
  ]);
});

it('leaves a leased job to its server until the lease ends', async () => {
  const database = await lastingDatabase();
  const stuck = await startMockModel('hold');
  const { member } = await sleepOneNight(await start({ database, coachModel: { url: stuck.url } }));
  await expect.poll(() => stuck.requests, WAIT_OPTIONS).toHaveLength(1);
  const other = await start({ database });
  const phone = callerOf(other.url, member.token);
  expect((await phone.call('GET', '/comments')).status).toBe(202);
  other.clock.advance(2 * MINUTE_MS);
  expect(await settledComments(phone)).toMatchObject([{ source: 'rules' }]);
});

it('shares a backfill between two servers, asking once about each of the newest nights only', async () => {
  const model = await startMockModel(GOOD_ANSWER);
  const options = { database: await lastingDatabase(), coachModel: { url: model.url } };
  const [one, two] = [await start(options), await start(options)];
  const { member, mattress } = await sleepOneNight(one);
  for (let back = 1; back < 40; back++) {
    const recording = night(LAST_NIGHT - back * DAY_MS);
    await callerOf([one, two][back % 2].url, mattress.token).ok(
      'POST',
      '/controller/recordings',
      recording,
    );
  }
  const sources = (await settledComments(member)).map(({ source }) => source);
  expect(sources).toEqual([...Array(31).fill('model'), ...Array(9).fill('rules')]);
  expect(model.requests).toHaveLength(31);
});
