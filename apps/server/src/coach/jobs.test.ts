import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@smart-mattress/domain';
import { expect, it, onTestFinished, vi } from 'vitest';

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

it('gives the model only what the rules chose, and says that it wrote the comment', async () => {
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-other-service: secret');
  onTestFinished(() => void vi.unstubAllEnvs());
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
      headers: { authorization: 'Bearer key' },
      body: { model: 'tiny', response_format: { type: 'json_schema' } },
    },
  ]);
  const sent = JSON.stringify(model.requests);
  expect(sent).toMatch(/mainPoint.*7 h 12 min.*advice/);
  expect(sent).not.toMatch(/maxLength|x-other-service/);
  for (const personal of [member.id, member.email.split('@')[0], '2027-'])
    expect(sent).not.toContain(personal);
});

it('uses the only model that a server lists, and does not guess among several', async () => {
  const model = await startMockModel(GOOD_ANSWER);
  const server = await start({ coachModel: { url: model.url } });
  const readSource = async () =>
    (await settledComments((await sleepOneNight(server)).member))[0].source;
  expect(await readSource()).toBe('model');
  model.state.names.push('another');
  expect(await readSource()).toBe('rules');
  expect(model.requests).toHaveLength(1);
});

it('asks for no thinking, and copes with a server that refuses that and a model that thinks', async () => {
  const model = await startMockModel(
    400,
    `<think>95 is good.</think>\n${JSON.stringify(GOOD_ANSWER)}`,
  );
  const { member } = await sleepOneNight(await start({ coachModel: { url: model.url } }));
  expect(await settledComments(member)).toMatchObject([GOOD_ANSWER]);
  expect(
    model.requests.map(({ body }) => [body.reasoning_effort, body.chat_template_kwargs]),
  ).toEqual([
    ['none', { enable_thinking: false }],
    [undefined, undefined],
  ]);
});

it('cuts off an answer of 400 MB', async () => {
  const model = await startMockModel('flood', GOOD_ANSWER);
  const { member } = await sleepOneNight(await start({ coachModel: { url: model.url } }));
  expect(await settledComments(member)).toMatchObject([GOOD_ANSWER]);
  // The sockets' own buffers hold a few.
  expect(model.state.megabytesSent).toBeLessThan(40);
});

it('announces a report while every call to the model hangs', async () => {
  const model = await startMockModel('hold', 'hold', 'hold', 'hold', GOOD_ANSWER);
  const server = await start({ coachModel: { url: model.url } });
  const { mattress } = await sleepOneNight(server);
  for (let back = 1; back < 6; back++) await mattress.upload(night(LAST_NIGHT - back * DAY_MS));
  await expect.poll(() => model.requests, WAIT_OPTIONS).toHaveLength(4);

  const other = await server.addSleeper();
  await other.member.ok('PATCH', '/account', { locale: 'en' });
  await other.member.ok('PUT', '/push-token', { token: 'abc', platform: 'ios' });
  await other.mattress.upload(night(LAST_NIGHT));
  await expect
    .poll(
      async () => (await other.member.ok('POST', '/notifications/collect')).messages,
      WAIT_OPTIONS,
    )
    .toHaveLength(1);
  expect(model.requests).toHaveLength(4);
  model.release(GOOD_ANSWER);
  expect(await settledComments(other.member)).toMatchObject([GOOD_ANSWER]);
});

it("keeps the model's words until a rating changes what there is to say", async () => {
  const tired = { summary: 'You woke tired.', text: 'You woke tired, at 1 out of 5.' };
  const model = await startMockModel(GOOD_ANSWER, 'hold', tired);
  const { member } = await sleepOneNight(await start({ coachModel: { url: model.url } }));
  async function rate(rating: number) {
    await member.ok('POST', '/checkins', { date: '2027-01-11', rating });
    return settledComments(member);
  }
  await settledComments(member);
  expect(await rate(3)).toMatchObject([GOOD_ANSWER]);
  expect(await rate(5)).toMatchObject([
    { source: 'rules', text: expect.stringMatching('5 out of 5') },
  ]);

  await expect.poll(() => model.requests, WAIT_OPTIONS).toHaveLength(2);
  await rate(1);
  model.release(GOOD_ANSWER);
  await expect.poll(() => settledComments(member), WAIT_OPTIONS).toMatchObject([tired]);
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
  ['answers cut mid-word', { ...GOOD_ANSWER, text: 'You scored 95 and sle' }],
  ['long answers', { ...GOOD_ANSWER, text: 'You slept well. '.repeat(60) }],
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

it('shares a backfill between two servers, and has the model word the newest nights only', async () => {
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
  await expect
    .poll(async () => (await settledComments(member)).map(({ source }) => source), WAIT_OPTIONS)
    .toEqual([...Array(31).fill('model'), ...Array(9).fill('rules')]);

  const asked = model.requests.length;
  const other = await one.addSleeper();
  await other.member.ok('PATCH', '/account', { locale: 'en' });
  for (let back = 5; back >= 0; back--) {
    const controller = callerOf([one, two][back % 2].url, other.mattress.token);
    await controller.ok('POST', '/controller/recordings', night(LAST_NIGHT - back * DAY_MS));
  }
  await settledComments(other.member);
  expect(model.requests).toHaveLength(asked + 6);
});
