import { DAY_MS } from '@smart-mattress/domain';
import { expect, it } from 'vitest';

import { link } from '../testing/client';
import { night } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();

it("gives a night that a wrong clock dates to an earlier link to that link's owner only if its plan agrees", async () => {
  const { member: first, mattress } = await server.addSleeper();
  const versions = [mattress.held.version];
  server.clock.advance(2 * DAY_MS);
  await first.ok('DELETE', '/device');
  await mattress.catchUp();
  versions.unshift(mattress.held.version);
  await link(await server.addMember(), mattress);
  await mattress.catchUp();
  versions.unshift(mattress.held.version);

  const outcomes = [];
  for (const planVersion of versions)
    outcomes.push(
      (await mattress.upload({ ...night('2027-01-11T23:00:00+09:00'), planVersion })).outcome,
    );
  expect(outcomes).toEqual(['ownerless', 'ownerless', 'stored']);
});

it.each(['unlinked it', 'linked it a second time'])(
  'gives nothing after a release to a seller who had %s',
  async (history) => {
    const { member: seller, mattress } = await server.addSleeper();
    server.clock.advance(2 * DAY_MS);
    await seller.ok('DELETE', '/device');
    if (history !== 'unlinked it') await link(seller, mattress);
    await server.backOffice.ok('POST', `/admin/mattresses/${mattress.serial}/release`);
    expect((await mattress.upload(night('2027-01-11T23:00:00+09:00'))).outcome).toBe('ownerless');
  },
);
