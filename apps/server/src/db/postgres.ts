import { randomUUID } from 'node:crypto';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@smart-mattress/domain';
import { Kysely, PostgresAdapter, PostgresDialect, sql } from 'kysely';
import { PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

import type { Engine } from './engine';
import { pipelinedDriver } from './pipelinedDriver';
import { PostgresClients } from './PostgresClients';
import type { Schema, Trx } from './schema';
import type { Wakeups } from './wakeups';

const CHANNEL = 'smart_mattress';
/** Each NOTIFY interrupts every listening process, so wake-ups that follow one closely are gathered. */
const NOTIFY_PAUSE_MS = 5;
/**
 * Socket errors; the classes for connection, rollback, resources, shutdown and I/O; then read-only,
 * the idle and lock time-outs, and a prepared statement that is stale or whose parsing timed out.
 */
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+$|08|40|53|57|58|25006|25P03|55P03|0A000|26000)/;
/** `pg` gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout ex|Query read timeout|Client (has encountered|was closed))/;

/** On a connection of its own, which has no time-outs, since a migration may take long. */
async function changeSchema(
  config: pg.ClientConfig,
  work: (trx: Trx) => Promise<void>,
): Promise<void> {
  const pool = new pg.Pool(config).on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  try {
    await db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext(${CHANNEL} || current_schema()))`.execute(
        trx,
      );
      await work(trx);
    });
  } finally {
    await db.destroy();
  }
}

export async function openPostgres(url: string, wakeups: Wakeups): Promise<Engine> {
  const types = new pg.TypeOverrides();
  // Instants, counts and sums all fit a double; `pg` would hand them over as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = { connectionString: url, types, connectionTimeoutMillis: 5 * SECOND_MS };
  const processId = randomUUID();
  const clients = new PostgresClients(config, async (client) => {
    client.on('notification', ({ payload = '' }) => {
      const [sender, key] = payload.split(' ');
      if (key && sender !== processId) wakeups.wake(key);
    });
    await client.query(`listen ${CHANNEL}`);
    // Wake-ups may have been missed while no connection was listening.
    void wakeups.wakeAll();
  });
  await clients.shared();
  const db = new Kysely<Schema>({
    dialect: {
      createDriver: () => pipelinedDriver(clients),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (kysely) => new PostgresIntrospector(kysely),
    },
  });

  const unsentKeys = new Set<string>();
  let sending: Promise<void> | undefined;

  /** Not part of the writes' transactions: NOTIFY would make all their commits take turns. */
  async function sendWakeUps(): Promise<void> {
    do {
      const keys = [...unsentKeys];
      unsentKeys.clear();
      const payloads = keys.map((key) => `${processId} ${key}`);
      try {
        await sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(db);
      } catch {
        for (const key of keys) unsentKeys.add(key);
        break;
      }
      await sleep(NOTIFY_PAUSE_MS);
    } while (unsentKeys.size > 0);
    sending = undefined;
  }

  // Also with nothing to send, since that finds and replaces a dead shared connection.
  const timer = setInterval(() => (sending ??= sendWakeUps()), SECOND_MS).unref();
  return {
    db,
    transact: (work) => db.transaction().execute(work),
    readSnapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    changeSchema: (work) => changeSchema(config, work),
    broadcast(key) {
      unsentKeys.add(key);
      sending ??= setImmediate().then(sendWakeUps);
    },
    isOutage: ({ code, message }) => OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message),
    async close() {
      clearInterval(timer);
      await sending;
      await clients.close();
    },
  };
}
