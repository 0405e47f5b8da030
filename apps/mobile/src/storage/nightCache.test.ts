import { expect, test, vi } from 'vitest';

import { aRecording, aSession, STANDARD } from '../../../../packages/domain/src/testing/sessions';
import { openCacheDatabase } from './cacheDatabase';
import { createNightCache, type NightCache } from './nightCache';
import { figuresOf } from './unsentNightEdits';

vi.mock('expo-sqlite', () => import('@/testing/native/sqlite'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

const database = await openCacheDatabase(() => undefined);

function page(balance: number, points: Record<string, number | null>, fromStart = false): any {
  const nights = Object.entries(points).map(([nightOf, earned]) => ({
    nightOf,
    sessions: earned === null ? [] : [{ nightOf, points: earned }],
  }));
  return { nights, balance, fromStart, cursor: `at ${balance}` };
}

const readLedger = (cache: NightCache) =>
  cache.read(async (nights) => ({
    balance: (await nights.overview())?.balance,
    points: (await nights.entries()).entries.map(({ points }) => points).reverse(),
  }));

test('reads made while pages are stored see all of them or none', async () => {
  const cache = createNightCache(database, 'reader');
  await cache.applyChanges([page(10, { '2027-01-01': 10 }, true)]);
  const seen = [readLedger(cache)];
  let isStored = false;
  void cache
    .applyChanges([page(50, { '2027-01-02': 20 }, true), page(50, { '2027-01-03': 30 })])
    .then(() => (isStored = true));
  while (!isStored) {
    seen.push(readLedger(cache));
    await seen.at(-1);
  }
  const states = new Set((await Promise.all(seen)).map((state) => JSON.stringify(state)));
  expect([...states].map((state) => JSON.parse(state))).toEqual([
    { balance: 10, points: [10] },
    { balance: 50, points: [20, 30] },
  ]);
});

test('a page that cannot be stored undoes those before it', async () => {
  const cache = createNightCache(database, 'writer');
  await cache.applyChanges([page(10, { '2027-01-01': 10 }, true)]);
  const pages = [page(0, { '2027-01-01': null }), { ...page(0, {}), balance: null }];
  await expect(cache.applyChanges(pages)).rejects.toThrow();
  expect(await readLedger(cache)).toEqual({ balance: 10, points: [10] });
});

test('a night that lost its sessions is no longer an end of the history', async () => {
  const cache = createNightCache(database, 'emptied');
  expect(await cache.read((nights) => nights.overview())).toBeUndefined();
  await cache.applyChanges([page(30, { '2027-01-01': 10, '2027-01-02': 20 }, true)]);
  await cache.applyChanges([page(20, { '2027-01-01': null })]);
  expect(await cache.read((nights) => nights.overview())).toMatchObject({
    balance: 20,
    oldestNight: '2027-01-02',
  });
});

test('unsent corrections and ratings show in the night, its epochs and the balance', async () => {
  const unsent: any = { corrections: [], checkIns: [] };
  const cache = createNightCache(database, 'corrector', () => unsent);
  const withReading = ['10T22:00', `a60 ${STANDARD}`] as const;
  const session = { ...aSession(...withReading), id: 'one', digest: 'x', score: 70, points: 20 };
  const nights = [{ nightOf: '2027-01-10', sessions: [session], rating: 2 }];
  await cache.applyChanges([{ ...page(120, {}, true), nights }]);
  await cache.saveEpochs([{ ...session, ...aRecording(...withReading) } as never]);
  const read = () =>
    cache.read(async (reader) => {
      const [night] = await reader.range();
      const [{ stages }] = await reader.withEpochs(night.sessions);
      return [night.scored?.points, stages.length / 2, (await reader.overview())!.balance];
    });
  const correct = (correction: object | null, kept: object | null = null) =>
    unsent.corrections.push({ sessionId: 'one', nightOf: '2027-01-10', correction, kept });

  const kept = figuresOf(aSession('10T23:00') as never);
  correct({ from: kept.inBedAt }, kept);
  expect(await read()).toEqual([45, 480, 145]);
  correct({ excluded: true });
  expect(await read()).toEqual([undefined, 540, 100]);
  correct(null);
  expect(await read()).toEqual([20, 540, 120]);

  unsent.checkIns.push({ date: '2027-01-12', rating: 5 });
  expect(await cache.read((reader) => reader.range())).toMatchObject([
    { rating: 2 },
    { nightOf: '2027-01-11', sessions: [], rating: 5 },
  ]);
});
