import { randomUUID } from 'node:crypto';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Engine } from './engine';
import type { Schema } from './schema';
import type { Wakeups } from './wakeups';

const CHANNEL = 'smart_mattress';
const RELISTEN_MS = 500;
/** Socket errors, and the classes for connection, rollback, resources, shutdown, I/O, read-only. */
const OUTAGE_CODE = /^(E(?!RR_)[A-Z_]+$|08|40|53|57|58|25006)/;
/** `pg` gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client (has encountered|was closed))/;

function ignore(): void {}

/** Keeps one connection listening for other processes' wake-ups. Returns how to stop. */
async function listen(
  config: pg.ClientConfig,
  onMessage: (payload: string) => void,
  onGap: () => void,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client(config));
    attempt.on('error', () => void attempt.end());
    attempt.on('notification', ({ payload }) => onMessage(payload ?? ''));
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
    } catch (error) {
      void attempt.end();
      throw error;
    }
    attempt.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (!isStopped) retry = setTimeout(() => connect().then(onGap, reconnectSoon), RELISTEN_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}

export async function openPostgres(url: string, wakeups: Wakeups): Promise<Engine> {
  const types = new pg.TypeOverrides();
  // Instants, counts and sums all fit a double; `pg` would hand them over as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = {
    connectionString: url,
    types,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  const processId = randomUUID();
  const stopListening = await listen(
    config,
    (payload) => {
      const [sender, key] = payload.split(' ');
      if (key && sender !== processId) wakeups.wake(key);
    },
    () => wakeups.wakeAll(),
  );
  // A lost connection fails the query that uses it; unheard, the event would end the process.
  const pool = new pg.Pool(config)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  const db = new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    transact: (work) => db.transaction().execute(work),
    readSnapshot: (read) => db.transaction().setIsolationLevel('repeatable read').execute(read),
    async lockSchema(trx) {
      await sql`select pg_advisory_xact_lock(hashtext(${CHANNEL} || current_schema()))`.execute(
        trx,
      );
    },
    async broadcast(trx, keys) {
      const payloads = keys.map((key) => `${processId} ${key}`);
      await sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(trx);
    },
    isOutage: ({ code, message }) => OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
