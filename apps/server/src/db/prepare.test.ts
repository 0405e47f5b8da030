import { describe, expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../testing/database';
import { prepare, type Slots } from './prepare';
import { openStore } from './store';

const INSERT = prepare((db, slot: Slots<{ key: any; count: number }>) =>
  db.insertInto('failedAttempts').values({ key: slot('key'), count: slot('count'), expiresAt: 0 }),
);
const AT_LEAST = prepare((db, slot: Slots<{ count: number }>) =>
  db.selectFrom('failedAttempts').select('key').where('count', '>=', slot('count')).orderBy('key'),
);

async function openEmpty(database?: string) {
  const empty = await createTestDatabase();
  onTestFinished(empty.drop);
  const store = await openStore(database ?? empty.database);
  onTestFinished(store.close);
  return store;
}

describe('a prepared statement', () => {
  it('runs in the order started, with each run’s values, on either database in one process', async () => {
    for (const store of [await openEmpty(), await openEmpty(':memory:')]) {
      const answers = await store.write((trx) =>
        Promise.all([
          AT_LEAST.run(trx, { count: 1 }),
          INSERT.run(trx, { key: 'one', count: 1 }),
          INSERT.run(trx, { key: 'two', count: 2 }),
          AT_LEAST.run(trx, { count: 2 }),
        ]),
      );
      expect(answers).toEqual([[], [], [], [{ key: 'two' }]]);
      expect(await AT_LEAST.run(store.db, { count: 1 })).toEqual([{ key: 'one' }, { key: 'two' }]);
    }
  });

  it.each([
    ['the database refuses it', 'one', /unique/i],
    ['its values cannot be sent', { size: 1n }, /BigInt|can only bind/],
  ])('undoes its transaction when %s, though nobody waited for it', async (_, key, message) => {
    const store = await openEmpty();
    const writing = store.write(async (trx) => {
      await INSERT.run(trx, { key: 'one', count: 1 });
      await INSERT.run(trx, { key, count: 1 });
    });
    await expect(writing).rejects.toThrow(message);
    await store.write((trx) => INSERT.run(trx, { key: 'later', count: 1 }));
    expect(await AT_LEAST.run(store.db, { count: 1 })).toEqual([{ key: 'later' }]);
  });
});
