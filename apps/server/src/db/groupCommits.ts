import { setImmediate } from 'node:timers/promises';

import type Sqlite from 'better-sqlite3';

import type { Engine } from './engine';
import type { Db, Trx } from './schema';

interface Write {
  /** Does the work, and returns how to tell its caller once it is durable. */
  run(trx: Trx): Promise<() => void>;
  reject(error: unknown): void;
}

/** A group stops growing after this long, so that reads get their turn. */
const GROUP_MS = 10;

/**
 * Writes that arrive together share one transaction, and so one sync to disk. Each has a savepoint,
 * so that a refusal undoes only its own work. None is answered before the commit.
 */
export function groupCommits(db: Db, file: Sqlite.Database): Engine['transact'] {
  const savepoint = file.prepare('savepoint write');
  const rollBack = file.prepare('rollback to write');
  const release = file.prepare('release write');
  const queue: Write[] = [];
  let isDraining = false;

  async function runInSavepoint(write: Write, trx: Trx): Promise<() => void> {
    savepoint.run();
    const answer = await write.run(trx).catch((error) => {
      if (!file.inTransaction) throw error;
      rollBack.run();
      return () => write.reject(error);
    });
    release.run();
    return answer;
  }

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, 1);
    try {
      const answers = await db.transaction().execute(async (trx) => {
        const deadline = performance.now() + GROUP_MS;
        const held = [];
        for (const write of group) {
          held.push(await runInSavepoint(write, trx));
          if (performance.now() < deadline) group.push(...queue.splice(0, 1));
        }
        return held;
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of group) write.reject(error);
    }
  }

  async function drain(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      await setImmediate();
      await commitGroup();
    }
    isDraining = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const run: Write['run'] = async (trx) => {
        const result = await work(trx);
        return () => resolve(result);
      };
      queue.push({ run, reject });
      if (!isDraining) void drain();
    });
}
