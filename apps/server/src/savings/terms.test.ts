import { expect, it } from 'vitest';

import { shareTestServer } from '../testing/server';

const server = shareTestServer();

it('keeps past goals and the nights already spent away, for their owner alone', async () => {
  const { member } = await server.addSleeper();
  await member.ok('PATCH', '/account', { monthlyGoal: 900 });
  await member.ok('PATCH', '/device', { away: { from: '2027-01-28', to: '2027-02-10' } });
  server.clock.set('2027-02-02T09:00:00+09:00');
  await member.ok('PATCH', '/account', { monthlyGoal: null });
  await member.ok('PATCH', '/device', { away: null });

  expect(await member.read('/savings')).toEqual({
    goals: [
      { month: '2027-01', points: 900 },
      { month: '2027-02', points: null },
    ],
    away: [{ from: '2027-01-28', to: '2027-02-02' }],
  });
  const other = await server.addSleeper();
  expect(await other.member.read('/savings')).toEqual({ goals: [], away: [] });
});
