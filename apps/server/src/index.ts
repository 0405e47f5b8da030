import type { MakerPages } from '@smart-mattress/contract';
import { HOUR_MS, type Instant } from '@smart-mattress/domain';
import type { FastifyInstance } from 'fastify';

import { deleteExpiredTokens } from './accounts/tokens';
import { buildApp, type AppOptions } from './app';
import { deleteOldAttempts } from './attempts/queries';
import { startCoach } from './coach/worker';
import type { ModelOptions } from './coach/writers/modelWriter';
import type { Context } from './context';
import { openStore } from './db/store';
import { Heartbeats, STORE_HEARTBEATS_EVERY_MS } from './mattresses/Heartbeats';

export interface ServerOptions extends AppOptions {
  /** A SQLite file, `:memory:`, or a `postgres://` URL. */
  database: string;
  /** Any free port by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  /** The only clock that rules read. */
  now?: () => Instant;
  /** Without one, the built-in writer writes every comment. */
  coachModel?: ModelOptions;
  makerPages?: Partial<MakerPages>;
}

export interface RunningServer {
  url: string;
  app: FastifyInstance;
  /** Has the open long polls look again. Call it after making `now` jump. */
  wakePolls(): void;
  /** Answers the open long polls, finishes other requests, then closes the database. */
  close(): Promise<void>;
}

function deleteExpiredHourly(app: FastifyInstance, { write, now }: Context): void {
  const timer = setInterval(() => {
    write((trx) => deleteExpiredTokens(trx, now()))
      .then(() => write((trx) => deleteOldAttempts(trx, now())))
      .catch((error: Error) =>
        app.log.warn({ stack: error.stack }, 'deleting expired rows failed'),
      );
  }, HOUR_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

function keepStoringHeartbeats(app: FastifyInstance, { heartbeats }: Context): void {
  const timer = setInterval(() => void heartbeats.storeAll(), STORE_HEARTBEATS_EVERY_MS).unref();
  app.addHook('onClose', () => {
    clearInterval(timer);
    return heartbeats.storeAll();
  });
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, port = 0, host = '127.0.0.1', now = Date.now } = options;
  const { join = null, passwordReset = null, help = null } = options.makerPages ?? {};
  const store = await openStore(database);
  const context: Context = {
    ...store,
    now,
    startedAt: now(),
    heartbeats: new Heartbeats(store.write),
    makerPages: { join, passwordReset, help },
  };
  let app: FastifyInstance | undefined;
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> =>
    (closing ??= Promise.resolve(app?.close()).then(context.close));
  try {
    app = await buildApp(context, options);
    deleteExpiredHourly(app, context);
    keepStoringHeartbeats(app, context);
    app.addHook('onClose', await startCoach(context, app.log, options.coachModel));
    const url = await app.listen({ port, host, backlog: 4096 });
    return { url, app, wakePolls: () => context.wakeups.wakeAll(), close };
  } catch (error) {
    await close();
    throw error;
  }
}
