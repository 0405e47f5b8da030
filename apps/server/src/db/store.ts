import type { Engine } from './engine';
import { migrate } from './migrate';
import type { Db, Trx } from './schema';
import { Wakeups } from './wakeups';
import { WriteCheck } from './WriteCheck';

export interface Store extends Pick<Engine, 'readSnapshot' | 'isOutage' | 'close'> {
  /** For reads outside a transaction. Inside `write` it would hang on SQLite: use the `trx`. */
  db: Db;
  wakeups: Wakeups;
  /**
   * One durable transaction, undone if `work` throws. Await nothing but queries in it.
   * A write that returns no rows may fail as late as the commit, and gives no count of rows.
   * Take locks in this order: failed attempts, mattress, account.
   */
  write<T>(work: (trx: Trx) => Promise<T>): Promise<T>;
  /** Rejects when a write would. */
  checkWritable(): Promise<void>;
}

interface Pending {
  statements: Map<string, () => Promise<void>>;
  keysToWake: Set<string>;
}

const pending = new WeakMap<Trx, Pending>();

/** Runs one statement for each key, in the keys' order, so that two commits cannot deadlock. */
export function runBeforeCommit(trx: Trx, key: string, statement: () => Promise<void>): void {
  pending.get(trx)!.statements.set(key, statement);
}

/** Wakes the long polls on an account or mattress id, in every process, once `trx` commits. */
export function wakeOnCommit(trx: Trx, key: string): void {
  pending.get(trx)!.keysToWake.add(key);
}

export function isPostgresUrl(database: string): boolean {
  return /^postgres(ql)?:\/\//.test(database);
}

async function openEngine(database: string, wakeups: Wakeups): Promise<Engine> {
  if (isPostgresUrl(database)) return (await import('./postgres')).openPostgres(database, wakeups);
  if (database.includes('://')) throw new Error('give a file, :memory: or a postgres:// URL');
  return (await import('./sqlite')).openSqlite(database);
}

/** Opens a SQLite file, `:memory:` or a PostgreSQL URL, and brings its schema up to date. */
export async function openStore(database: string): Promise<Store> {
  const wakeups = new Wakeups();
  let opened: Engine | undefined;
  try {
    opened = await openEngine(database, wakeups);
    await migrate(opened);
  } catch (error) {
    await opened?.close();
    // A URL may hold a password, so only a file is named.
    const name = database.includes('://') ? 'the database' : database;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot open ${name}: ${message || code}`, { cause: error });
  }
  const engine = opened;
  const writeCheck = new WriteCheck(engine.transact);

  async function write<T>(work: (trx: Trx) => Promise<T>): Promise<T> {
    const { statements, keysToWake }: Pending = { statements: new Map(), keysToWake: new Set() };
    function wakePolls(): void {
      for (const key of keysToWake) {
        wakeups.wake(key);
        engine.broadcast(key);
      }
    }
    const result = await engine
      .transact(async (trx) => {
        pending.set(trx, { statements, keysToWake });
        const value = await work(trx);
        for (const key of [...statements.keys()].sort()) await statements.get(key)!();
        return value;
      })
      .catch((error: Error) => {
        if (engine.isOutage(error)) {
          writeCheck.noteFailure();
          // Perhaps only the commit's answer was lost. The caller's next try would then wake nobody.
          wakePolls();
        }
        throw error;
      });
    wakePolls();
    return result;
  }

  const { db, readSnapshot, isOutage, close } = engine;
  return {
    db,
    wakeups,
    write,
    checkWritable: () => writeCheck.run(),
    readSnapshot,
    isOutage,
    close,
  };
}
