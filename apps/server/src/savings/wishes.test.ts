import fc from 'fast-check';
import { expect, it } from 'vitest';

import { outcomeOf, type Caller } from '../testing/client';
import { night, tokyo } from '../testing/samples';
import { shareTestServer } from '../testing/server';

const server = shareTestServer();
const SPA = { name: 'A day at the hot spring', points: 100 };

const put = (member: Caller, body: object, id = 'spa') =>
  member.call('PUT', `/savings/wishes/${id}`, body);
const wishesOf = async (member: Caller) => (await member.read('/savings')).wishes;

it('fills a wish from the nights that follow it, and spends nothing', async () => {
  const { member, mattress } = await server.addSleeper();
  await mattress.upload(night(tokyo('10T23:00')));
  const made = { id: 'spa', ...SPA, from: '2027-01-11', saved: 0, reachedOn: null };
  expect(await put(member, SPA)).toMatchObject({ status: 200, body: made });

  server.clock.set(tokyo('15T09:00'));
  for (const day of [11, 13]) await mattress.upload(night(tokyo(`${day}T23:00`)));
  expect(await wishesOf(member)).toEqual([{ ...made, saved: 90 }]);
  await mattress.upload(night(tokyo('14T23:00')));
  expect(await wishesOf(member)).toEqual([{ ...made, saved: 100, reachedOn: '2027-01-14' }]);
  await mattress.upload(night(tokyo('12T23:00')));
  expect((await put(member, SPA)).body).toEqual({ ...made, saved: 100, reachedOn: '2027-01-13' });
  expect((await member.read('/points')).balance).toBe(225);
});

it('begins with the coming sleep when it is made after midnight', async () => {
  const { member } = await server.addSleeper();
  server.clock.set(tokyo('12T00:40'));
  expect((await put(member, SPA)).body.from).toBe('2027-01-11');
});

it('takes an evening nap’s points only once its night is over', async () => {
  const { member, mattress } = await server.addSleeper();
  await put(member, { ...SPA, points: 40 });
  server.clock.set(tokyo('11T21:00'));
  await mattress.upload(night(tokyo('11T18:30'), { inBed: 90, asleep: 85, deep: 25, onset: 5 }));
  expect((await member.read('/points')).balance).toBe(47);
  expect(await wishesOf(member)).toMatchObject([{ saved: 0, reachedOn: null }]);
  server.clock.set(tokyo('12T12:00'));
  expect(await wishesOf(member)).toMatchObject([{ saved: 40, reachedOn: '2027-01-11' }]);
});

it('keeps the wishes of each account apart, and tells its other phones', async () => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const { cursor } = await member.read('/changes');
  await put(member, SPA);
  expect((await member.read(`/changes?cursor=${cursor}`)).topics).toEqual(['savings']);

  await put(other, { name: 'Cake', points: 5 });
  await other.ok('DELETE', '/savings/wishes/spa');
  expect(outcomeOf(await other.call('DELETE', '/savings/wishes/spa'))).toBe('204');
  expect(await wishesOf(other)).toEqual([]);
  expect(await wishesOf(member)).toMatchObject([SPA]);
});

it('keeps 100 wishes when more race in, and still lets those be changed', async () => {
  const member = await server.addMember();
  for (let index = 0; index < 98; index++) await put(member, SPA, `w${index}`);
  const answers = await Promise.all([...'abcd'].map((id) => put(member, SPA, id)));
  expect(answers.map(outcomeOf).sort()).toEqual(['200', '200', '422 wish_limit', '422 wish_limit']);
  expect(outcomeOf(await put(member, { ...SPA, name: '🌙'.repeat(60) }, 'w0'))).toBe('200');
  expect(await wishesOf(member)).toHaveLength(100);
});

it('names the field of a bad wish', async () => {
  const member = await server.addMember();
  const faults = {
    name: ['', '　 ', 'あ'.repeat(61), 'a\0b', 5],
    points: [0, -1, 1.5, 100_001, '100', null],
    from: ['2027-02-30', 'today'],
  };
  for (const [field, values] of Object.entries(faults)) {
    for (const value of values) {
      const { status, body } = await put(member, { ...SPA, [field]: value });
      expect([status, body.message]).toEqual([400, expect.stringContaining(field)]);
    }
  }
  expect(await wishesOf(member)).toEqual([]);
});

it('gives the same wishes and balance in any order of uploads, corrections and edits', async () => {
  const steps = ['04', '05', '06', '07', '08', 'exclude', 'first', 'second', 'away'];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(steps, { minLength: steps.length }), async (order) => {
      const { member, mattress } = await server.addSleeper();
      const edits = {
        first: () => put(member, { ...SPA, points: 90, from: '2027-01-04' }, 'first'),
        second: () => put(member, { ...SPA, from: '2027-01-07' }, 'second'),
        away: () =>
          member.ok('PATCH', '/savings/away', {
            from: '2027-01-03',
            to: '2027-01-08',
            isAway: true,
          }),
        async exclude() {
          await mattress.upload(night(tokyo('05T23:00')));
          const { sessions } = await member.read(
            '/sessions?from=2027-01-05&to=2027-01-05&epochs=none',
          );
          await member.ok('PUT', `/sessions/${sessions[0].id}/correction`, { excluded: true });
        },
      };
      for (const step of order)
        await (edits[step]?.() ?? mattress.upload(night(tokyo(`${step}T23:00`))));
      expect(await wishesOf(member)).toMatchObject([
        { id: 'first', saved: 90, reachedOn: '2027-01-06' },
        { id: 'second', saved: 90, reachedOn: null },
      ]);
      expect((await member.read('/points')).balance).toBe(180);
    }),
    { numRuns: 5 },
  );
});
