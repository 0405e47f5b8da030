import { DAY_MS } from '@smart-mattress/domain';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { addMember, addSleeper, callerOf, PASSWORD } from '../testing/client';
import { settledComments, WAIT_OPTIONS } from '../testing/comments';
import { createTestDatabase } from '../testing/database';
import { GOOD_ANSWER, startMockModel } from '../testing/mockModel';
import { bundleCli, withClockMoved } from '../testing/processes';
import { night } from '../testing/samples';
import { START } from '../testing/server';

const cli = await bundleCli();
const { database, drop } = await createTestDatabase();
afterAll(() => cli.dispose().then(drop));
// The tests stand in for a proxy, and so can name a documentation address as the caller's.
const { url } = await cli.serve(database, { TRUSTED_PROXIES: '127.0.0.1' });

it('lets a member sign in where they have before, though 100 strangers there mistyped', async () => {
  const [known, newcomer] = [await addMember(url), await addMember(url)];
  const carrier = callerOf(url, undefined, { 'x-forwarded-for': '192.0.2.1' });
  const signIn = async (email: string, password = PASSWORD) =>
    (await carrier.call('POST', '/auth/login', { email, password })).status;
  await signIn(known.email);
  for (let index = 0; index < 100; index++)
    expect(await signIn(`${index}@example.com`, 'typo')).toBe(401);
  expect([await signIn(known.email), await signIn(newcomer.email)]).toEqual([200, 429]);
});

it("takes one member's heater-off ahead of another's 100 heavy reads", async () => {
  const [heavy, { member }] = [await addSleeper(url), await addSleeper(url)];
  for (let day = 0; day < 62; day++)
    await heavy.mattress.upload(night(Date.UTC(2020, 0, 1, 14) + day * DAY_MS));
  const hangUp = new AbortController();
  const init = {
    headers: { authorization: `Bearer ${heavy.member.token}` },
    signal: hangUp.signal,
  };
  let answered = 0;
  const reads = Array.from({ length: 100 }, () =>
    fetch(`${url}/sessions?from=2020-01-01&to=2020-03-02`, init).then(({ status }) => {
      answered++;
      return status;
    }, String),
  );
  expect(await Promise.race(reads)).toBe(200);
  await member.ok('POST', '/device/commands', { kind: 'setHeater', payload: { on: false } });
  expect(answered).toBeLessThan(10);
  hangUp.abort();
});

it('cuts off a model’s answer of 400 MB, and announces a report while the model hangs', async () => {
  const model = await startMockModel('flood', 'hold');
  const own = await createTestDatabase();
  const morning = withClockMoved(Date.parse(START) - Date.now());
  const server = await cli.serve(own.database, { COACH_MODEL_URL: model.url }, morning);
  onTestFinished(() => server.stop().then(own.drop));
  const { member, mattress } = await addSleeper(server.url);
  await member.ok('PATCH', '/account', { locale: 'en' });
  await member.ok('PUT', '/push-token', { token: 'abc', platform: 'ios' });
  await mattress.upload(night('2027-01-10T23:00:00+09:00'));

  // Reading the comments has the failed call made again.
  const countCalls = () => member.read('/comments').then(() => model.requests.length);
  await expect.poll(countCalls, WAIT_OPTIONS).toBe(2);
  // The sockets' own buffers hold a few.
  expect(model.state.megabytesSent).toBeLessThan(40);
  expect((await member.ok('POST', '/notifications/collect')).messages).toHaveLength(1);
  model.release(GOOD_ANSWER);
  expect(await settledComments(member)).toMatchObject([GOOD_ANSWER]);
});
