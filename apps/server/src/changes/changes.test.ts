import { TOPICS } from '@smart-mattress/contract';
import { ONLINE_WINDOW_MS } from '@smart-mattress/domain';
import { describe, expect, it } from 'vitest';

import { AT_REST, outcomeOf } from '../testing/client';
import { parked } from '../testing/polls';
import { alarm, night } from '../testing/samples';
import { shareTestServer, startTestServer } from '../testing/server';

const server = shareTestServer();

async function watchedSleeper(on = server) {
  const sleeper = await on.addSleeper();
  await sleeper.member.ok('POST', '/schedules', alarm('06:30', { id: 'wake' }));
  const { cursor } = await sleeper.member.read('/changes');
  const ask = (wait: number) =>
    sleeper.member.call('GET', `/changes?cursor=${cursor}&wait=${wait}`);
  return { ...sleeper, ask };
}

describe('GET /changes', () => {
  it('names every topic without a usable cursor, and none when the wait runs out', async () => {
    const member = await server.addMember();
    const { topics, cursor } = await member.read('/changes?wait=25');
    expect(topics).toEqual(TOPICS);
    expect((await member.read('/changes?cursor=nonsense')).topics).toEqual(TOPICS);
    expect(await member.read(`/changes?cursor=${cursor}&wait=0.05`)).toEqual({
      topics: [],
      cursor,
      serverTime: '2027-01-11T00:00:00.000Z',
    });
  });

  const rang = { id: 'e', scheduleId: 'wake', kind: 'rang', at: '2027-01-10T21:30:00Z' };
  it.each<[string, string[], (sleeper: any) => Promise<unknown>]>([
    ['a save', ['schedules'], ({ member }) => member.ok('PUT', '/schedules/wake', alarm('07:00'))],
    ['a delete', ['schedules'], ({ member }) => member.ok('DELETE', '/schedules/wake')],
    ['a newly held plan', ['schedules'], ({ mattress }) => mattress.catchUp()],
    [
      'a refusal',
      ['schedules'],
      ({ mattress }) => mattress.report({ refused: [{ id: 'wake', revision: 1, reason: 'no' }] }),
    ],
    [
      'ringing',
      ['device'],
      ({ mattress }) => mattress.report({ state: { ...AT_REST, ringing: true } }),
    ],
    ['an event', ['history'], ({ mattress }) => mattress.report({ events: [rang] })],
    ['a new name', ['device'], ({ member }) => member.ok('PATCH', '/device', { name: 'Bed' })],
    [
      'a new zone',
      ['device', 'schedules'],
      ({ member }) => member.ok('PATCH', '/device', { timeZone: 'UTC' }),
    ],
    [
      'unlinking',
      ['device', 'schedules', 'history'],
      ({ member }) => member.ok('DELETE', '/device'),
    ],
    [
      'a night',
      ['sessions', 'savings'],
      ({ mattress }) => mattress.upload(night('2027-01-10T23:00:00+09:00')),
    ],
    [
      'a goal',
      ['account', 'savings'],
      ({ member }) => member.ok('PATCH', '/account', { monthlyGoal: 900 }),
    ],
  ])('wakes on %s with %j', async (_, topics, act) => {
    const sleeper = await watchedSleeper();
    const poll = await parked(() => sleeper.ask(25));
    await act(sleeper);
    expect((await poll.answer).body.topics).toEqual(expect.arrayContaining(topics));
  });

  it('sleeps through a heartbeat, and reports it with the next answer', async () => {
    const { member, mattress, ask } = await watchedSleeper();
    const poll = await parked(() => ask(25));
    server.clock.advance(1000);
    await mattress.report();
    expect((await ask(0)).body.topics).toEqual(['device']);
    expect(poll.looks()).toBe(1);
    await member.ok('DELETE', '/schedules/wake');
    expect((await poll.answer).body.topics).toEqual(['schedules', 'device']);
  });

  it('wakes when the mattress falls silent, and when it is back', async () => {
    const { member, mattress, ask } = await watchedSleeper();
    server.clock.advance(ONLINE_WINDOW_MS);
    const falling = await parked(() => ask(25));
    server.clock.advance(1);
    const { topics, cursor } = (await falling.answer).body;
    expect(topics).toEqual(['device']);
    expect((await member.read('/device')).online).toBe(false);
    const rising = await parked(() => member.read(`/changes?cursor=${cursor}&wait=25`));
    await mattress.report();
    expect((await rising.answer).topics).toEqual(['device']);
  });

  it('ends with 403 when the membership lapses', async () => {
    const { member, ask } = await watchedSleeper();
    const poll = await parked(() => ask(25));
    await server.backOffice.ok('PUT', `/admin/members/${member.email}`, {
      membershipActive: false,
    });
    expect(outcomeOf(await poll.answer)).toBe('403 membership_required');
  });

  it('holds 16 polls of one member, then answers the oldest; a shutdown answers the rest', async () => {
    const own = await startTestServer();
    const { ask } = await watchedSleeper(own);
    const polls = [];
    while (polls.length < 17) polls.push(await parked(() => ask(25)));
    expect((await polls[0].answer).body.topics).toEqual([]);
    expect(polls[1].looks()).toBe(1);
    await own.close();
    for (const poll of polls) expect((await poll.answer).status).toBe(200);
  });
});
