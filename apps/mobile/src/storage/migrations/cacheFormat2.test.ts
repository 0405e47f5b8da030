import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { createAnswerCache } from '../answerCache';
import { openCacheDatabase } from '../cacheDatabase';
import { openDatabase } from '../database';
import { createNightCache } from '../nightCache';
import { createCacheFormat1 } from './cacheFormat1';

vi.mock('expo-sqlite', () => import('@/testing/native/sqlite'));
vi.mock('@react-native-async-storage/async-storage', () => ({ default: { mergeItem: vi.fn() } }));

const SEEN = { balance: 45, nights: { '2027-01-01': 45 }, since: '' };
const SESSIONS = [
  { nightOf: '2027-01-01', points: null, score: null },
  { nightOf: '2027-01-01', points: 45, score: 95 },
  { nightOf: '2027-01-02', points: 30, score: 80 },
];
const COMMENTED = ['2026-10-31', '2027-01-01', '2027-01-02'];
const comment = (nightOf: string) => ({ nightOf, text: `「${nightOf}」 "quoted"` });

const format1 = await openDatabase('cache.db', [createCacheFormat1]);
await format1.write(async (connection) => {
  const insert = (table: string, ...values: unknown[]) =>
    connection.runAsync(
      `INSERT INTO ${table} VALUES (${values.map(() => '?')})`,
      ...values.map((value: any) => (typeof value === 'object' ? JSON.stringify(value) : value)),
    );
  await insert('documents', 'a', ['account'], { id: 'a' }, 1000);
  await insert('documents', 'a', ['device'], null, 1000);
  await insert('documents', 'a', ['sessions'], { latest: [] }, 2000);
  await insert('documents', 'a', ['comments'], { comments: [comment('2027-01-02')] }, 1000);
  await insert('documents', 'a', ['savings', 'terms'], { goals: [], away: [] }, 1000);
  await insert('documents', 'a', ['savingsSeen'], SEEN, 1000);
  for (const night of COMMENTED) await insert('comments', 'a', night, comment(night));
  await insert('nights', 'a', '2027-01-01', SESSIONS.slice(0, 2));
  await insert('nights', 'a', '2027-01-02', SESSIONS.slice(2));
  await insert('night_cursors', 'a', '7_2027-01-02', 1);
  await insert('nights', 'halfRead', '2027-01-01', [{ points: 45 }]);
  await insert('night_cursors', 'halfRead', '1_2027-01-01', 0);
});
await format1.close();
const database = await openCacheDatabase(() => undefined);

test('answers and comments are kept, each once', async () => {
  const queries = new QueryClient();
  const answers = createAnswerCache(database, 'a');
  await answers.restoreQueries(queries);
  expect(queries.getQueryData(['account'])).toMatchObject({ id: 'a', sleepGoalMin: 420 });
  expect(queries.getQueryData(['device'])).toBeNull();
  expect(queries.getQueryData(['savings', 'terms'])).toMatchObject({ wishes: [], markedAway: [] });
  expect(queries.getQueryState(['sessions'])).toMatchObject({ data: null, dataUpdatedAt: 2000 });
  expect(queries.getQueriesData({ queryKey: ['comments'] })).toMatchObject([
    [['comments', '2026-10'], { comments: [comment('2026-10-31')], earlierMonth: null }],
    [
      ['comments', '2027-01'],
      { comments: [comment('2027-01-02'), comment('2027-01-01')], earlierMonth: '2026-10' },
    ],
  ]);

  const countRows = () => database.read((sql) => sql.getAllAsync('SELECT count(*) FROM answers'));
  const before = await countRows();
  for (const query of queries.getQueryCache().getAll()) await answers.persistQuery(query);
  expect(await countRows()).toEqual(before);
});

test('a whole copy of the nights gets its balance, and a half-read one starts again', async () => {
  const overviewOf = (id: string) => createNightCache(database, id).read((one) => one.overview());
  expect(await overviewOf('a')).toMatchObject({ cursor: '', balance: 75 });
  expect(await overviewOf('halfRead')).toBeUndefined();
});

test('sessions gain the fields of corrections', async () => {
  const added = { correction: null, recorded: null, missingOnsetMin: 0, beforeHoliday: false };
  const nights = await createNightCache(database, 'a').read((reader) => reader.range());
  expect(nights.flatMap(({ sessions }) => sessions)).toEqual(
    SESSIONS.map((session) => ({ ...session, ...added })),
  );
});

test('nights gain their entries', async () => {
  const { entries } = await createNightCache(database, 'a').read((nights) => nights.entries());
  expect(entries).toMatchObject([
    { nightOf: '2027-01-02', score: 80, points: 30 },
    { nightOf: '2027-01-01', score: 95, points: 45 },
  ]);
});

test('what only the phone knows moves to its preferences', () => {
  const moved = JSON.stringify({ state: { savingsSeen: SEEN } });
  expect(AsyncStorage.mergeItem).toHaveBeenCalledWith('preferences', moved);
});
