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
    markedAway: [],
    wishes: [],
  });
  const other = await server.addSleeper();
  expect(await other.member.read('/savings')).toMatchObject({ goals: [], away: [] });
});

it('joins and splits the nights marked as away, apart from the planned range', async () => {
  const { member } = await server.addSleeper();
  const range = (from: string, to: string) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });
  await member.ok('PATCH', '/savings/away', { ...range('08', '11'), isAway: true });
  await member.ok('PATCH', '/savings/away', { ...range('02', '08'), isAway: true });
  await member.ok('PATCH', '/savings/away', { ...range('04', '05'), isAway: false });
  await member.ok('PATCH', '/device', { away: null });
  expect(await member.read('/savings')).toMatchObject({
    away: [],
    markedAway: [range('02', '04'), range('05', '11')],
  });
});

it.each([
  ['2027-01-05', '2027-01-05', 'to'],
  ['2027-01-11', '2027-01-12', 'to'],
  ['1999-01-01', '2027-01-05', 'from'],
])('refuses to mark %s to %s, naming `%s`', async (from, to, field) => {
  const member = await server.addMember();
  const { status, body } = await member.call('PATCH', '/savings/away', { from, to, isAway: true });
  expect([status, body.message.split(':')[0]]).toEqual([400, field]);
});
