import { DAY_MS } from '@smart-mattress/domain';
import { afterAll, expect, it } from 'vitest';

import { addMember, addSleeper, callerOf, PASSWORD } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { bundleCli } from '../testing/processes';
import { night } from '../testing/samples';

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
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => signIn(`${index}@example.com`, 'typo')),
  );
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
