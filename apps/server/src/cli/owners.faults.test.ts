import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, expect, it } from 'vitest';

import { addMember, addSleeper, ADMIN_TOKEN, callerOf, link } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { bundleCli } from '../testing/processes';
import { countRecentSessions, dozeFromNow } from '../testing/realTime';
import { night } from '../testing/samples';

const cli = await bundleCli();
const { database, drop } = await createTestDatabase();
afterAll(() => cli.dispose().then(drop));
const { url } = await cli.serve(database);

it('gives the seller nothing of a bed that was sold while linked, then released', async () => {
  const { member: seller, mattress } = await addSleeper(url);
  const recording = dozeFromNow();
  await sleep(2);
  await callerOf(url, ADMIN_TOKEN).ok('POST', `/admin/mattresses/${mattress.serial}/release`);
  await link(await addMember(url), mattress);
  expect((await mattress.upload(recording)).outcome).toBe('ownerless');
  expect(await countRecentSessions(seller)).toBe(0);
});

it("gives the first owner nothing of a second owner's night that is stamped 2000", async () => {
  const { member: first, mattress } = await addSleeper(url);
  await first.ok('DELETE', '/device');
  await link(await addMember(url), mattress);
  expect((await mattress.upload(night('2000-01-01T00:00:00Z'))).outcome).toBe('ownerless');
  expect((await first.read('/sessions/changes')).nights).toEqual([]);
});

it('keeps a night that began between two links of one member', async () => {
  const { member, mattress } = await addSleeper(url);
  await member.ok('DELETE', '/device');
  const recording = dozeFromNow();
  await sleep(2);
  await link(member, mattress);
  await mattress.upload(recording);
  expect(await countRecentSessions(member)).toBe(1);
});
