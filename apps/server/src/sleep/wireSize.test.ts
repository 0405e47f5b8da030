import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { afterAll, expect, test } from 'vitest';

import { startStandIn } from '../../../../testing/standIn';

const standIn = await startStandIn();
afterAll(standIn.close);
const { token, serial } = await standIn.addSleeper();
await standIn.addNights(serial, 7);
const WEEK = '/sessions?from=2027-01-04&to=2027-01-10&epochs=packed';
const { sessions } = (await standIn.call(token, 'GET', WEEK)).body;

test('a week with its graphs is under 10 KB on the wire', async () => {
  expect(sessions.filter(({ movement }: any) => movement.length > 500)).toHaveLength(7);
  const headers = { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip' };
  const [answer] = await once(get(standIn.url + WEEK, { headers, agent: false }), 'response');
  expect(answer.statusCode).toBe(200);
  expect((await buffer(answer)).length + answer.rawHeaders.join(': ').length).toBeLessThan(10_000);
});
