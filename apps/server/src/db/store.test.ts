import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { callerOf } from '../testing/client';
import { createTestDatabase, dumpOf, inspect, POSTGRES_URL } from '../testing/database';
import { addHousehold, readHousehold } from '../testing/household';
import { alarm } from '../testing/samples';
import { scratchFolder } from '../testing/scratch';
import { startTestServer } from '../testing/server';
import { backUp } from './backup';
import { moveToPostgres } from './moveToPostgres';
import { openStore, wakeOnCommit } from './store';

const scratch = scratchFolder();

async function emptyDatabase(name: string) {
  const { database, drop } = await createTestDatabase(scratch(name));
  onTestFinished(drop);
  return database;
}

async function serve(database: string) {
  const server = await startTestServer({ database });
  onTestFinished(server.close);
  return server;
}

describe('opening a database', () => {
  it('refuses one that a newer version wrote', async () => {
    const database = await emptyDatabase('newer.db');
    await inspect(database, (db) =>
      db.insertInto('migrations').values({ name: 'future' }).execute(),
    );
    await expect(openStore(database)).rejects.toThrow(/newer version \(migration "future"\)/);
  });

  it('refuses a file that is something else, and leaves it alone', async () => {
    const text = 'not a database\n'.repeat(100);
    writeFileSync(scratch('notes.txt'), text);
    await expect(openStore(scratch('notes.txt'))).rejects.toThrow(
      /notes.txt: file is not a database/,
    );
    expect(readFileSync(scratch('notes.txt'), 'utf8')).toBe(text);
  });

  it('makes a new file private', async () => {
    await serve(scratch('private.db'));
    for (const name of ['private.db', 'private.db-wal'])
      expect(statSync(scratch(name)).mode & 0o777).toBe(0o600);
  });
});

it('syncs each SQLite commit', async () => {
  const store = await openStore(scratch('synced.db'));
  onTestFinished(store.close);
  const FULL = 2;
  const { rows } = await store.write((trx) => sql`pragma synchronous`.execute(trx));
  expect(rows).toEqual([{ synchronous: FULL }]);
});

describe('writes made at once', () => {
  it('each stand or fall on their own', async () => {
    const store = await openStore(await emptyDatabase('writes.db'));
    onTestFinished(store.close);
    const write = (key: string) =>
      store.write(async (trx) => {
        await trx.insertInto('failedAttempts').values({ key, count: 1, expiresAt: 0 }).execute();
        if (key === 'refused') throw new Error('refused');
        return key;
      });
    const outcomes = await Promise.allSettled(['first', 'refused', 'last'].map(write));
    expect(outcomes).toMatchObject([
      { value: 'first' },
      { reason: { message: 'refused' } },
      { value: 'last' },
    ]);
    expect(
      await store.db.selectFrom('failedAttempts').select('key').orderBy('key').execute(),
    ).toEqual([{ key: 'first' }, { key: 'last' }]);
  });
});

it.each([2, 25])('undoes a write whose statement number %i is refused', async (refused) => {
  const store = await openStore(await emptyDatabase(`refused-${refused}.db`));
  onTestFinished(store.close);
  const writing = store.write(async (trx) => {
    for (let number = 1; number <= 25; number++) {
      const row = { key: `${number === refused ? 1 : number}`, count: 1, expiresAt: 0 };
      await trx.insertInto('failedAttempts').values(row).execute();
    }
  });
  await expect(writing).rejects.toThrow(/unique/i);
  expect(await store.db.selectFrom('failedAttempts').select('key').execute()).toEqual([]);
});

it('wakes polls after a write that may have been committed, but not after a refusal', async () => {
  const store = await openStore(await emptyDatabase('wakes.db'));
  onTestFinished(store.close);
  const wake = vi.spyOn(store.wakeups, 'wake');
  const outage = POSTGRES_URL ? 'ECONNRESET' : 'SQLITE_IOERR';
  for (const code of ['refused', outage]) {
    const writing = store.write(async (trx) => {
      wakeOnCommit(trx, code);
      throw Object.assign(new Error('failed'), { code });
    });
    await expect(writing).rejects.toThrow('failed');
  }
  // Not all its calls: it also hears the wake-ups of other tests in the same PostgreSQL database.
  expect(wake).toHaveBeenCalledWith(outage);
  expect(wake).not.toHaveBeenCalledWith('refused');
});

describe('a backup of a live database', () => {
  it('restores what there was at that moment', async () => {
    const live = await serve(scratch('live.db'));
    const { member } = await addHousehold(live);
    const answers = await readHousehold(member);
    backUp(scratch('live.db'), scratch('copy.db'));
    await member.ok('POST', '/schedules', alarm('09:00', { id: 'after-the-backup' }));

    const restored = await serve(scratch('copy.db'));
    expect(await readHousehold(callerOf(restored.url, member.token))).toEqual(answers);
  });

  it('never overwrites a file, and leaves none when it fails', () => {
    writeFileSync(scratch('junk'), 'junk'.repeat(100));
    expect(() => backUp(scratch('any.db'), scratch('junk'))).toThrow('already exists');
    expect(() => backUp(scratch('junk'), scratch('failed.db'))).toThrow('not a database');
    expect(['failed.db', 'failed.db.partial'].map(scratch).filter(existsSync)).toEqual([]);
  });
});

describe.runIf(POSTGRES_URL)('moving to PostgreSQL', () => {
  it('carries every row, only from a stopped server and only into an empty database', async () => {
    const file = scratch('source.db');
    const source = await serve(file);
    const { member } = await addHousehold(source);
    const answers = await readHousehold(member);
    const target = await emptyDatabase('unused');
    await expect(moveToPostgres(file, target)).rejects.toThrow('Stop the server first');
    await source.close();

    await moveToPostgres(file, target);
    await expect(moveToPostgres(file, target)).rejects.toThrow('not empty');
    expect(await inspect(target, dumpOf)).toEqual(await inspect(file, dumpOf));
    expect(await readHousehold(callerOf((await serve(target)).url, member.token))).toEqual(answers);
  });
});
