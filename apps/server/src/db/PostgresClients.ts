import { SECOND_MS } from '@smart-mattress/domain';
import pg from 'pg';

/** With these, neither a lock nor a dead connection holds anything up for over 10 seconds. */
const TIME_OUTS: pg.ClientConfig = {
  lock_timeout: 3 * SECOND_MS,
  statement_timeout: 5 * SECOND_MS,
  // Counted here and not by PostgreSQL, so it is the one that notices a silent connection.
  query_timeout: 7 * SECOND_MS,
  idle_in_transaction_session_timeout: 10 * SECOND_MS,
};

/** One process's connections: a pool for transactions, and one that all other statements share. */
export class PostgresClients {
  readonly #config: pg.ClientConfig;
  readonly #pool: pg.Pool;
  readonly #open = new Set<pg.Client>();
  #shared: Promise<pg.Client> | undefined;
  #isClosed = false;

  /** `setUpShared` runs on the shared connection each time that it is opened. */
  constructor(
    config: pg.ClientConfig,
    private readonly setUpShared: (client: pg.Client) => Promise<void>,
  ) {
    this.#config = { ...config, ...TIME_OUTS, pipeline: true };
    this.#pool = new pg.Pool(this.#config)
      .on('connect', (client) => this.#track(client))
      .on('error', () => {});
  }

  shared(): Promise<pg.Client> {
    if (this.#isClosed) return Promise.reject(new Error('Client was closed'));
    return (this.#shared ??= this.#openShared());
  }

  borrow(): Promise<pg.PoolClient> {
    return this.#pool.connect();
  }

  /** Fails whatever is under way. New connections are opened as they are needed. */
  dropAll(): void {
    for (const client of this.#open) client.connection.stream.destroy();
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    const giveUp = setTimeout(() => this.dropAll(), TIME_OUTS.query_timeout);
    await Promise.allSettled([this.#pool.end(), this.#shared?.then((client) => client.end())]);
    clearTimeout(giveUp);
    this.dropAll();
  }

  #track(client: pg.Client): void {
    this.#open.add(client);
    client.once('end', () => this.#open.delete(client));
    // Without a listener, this event would end the process.
    client.on('error', () => client.connection.stream.destroy());
  }

  async #openShared(): Promise<pg.Client> {
    const client = new pg.Client(this.#config);
    this.#track(client);
    try {
      await client.connect();
      await this.setUpShared(client);
    } catch (error) {
      this.#shared = undefined;
      client.connection.stream.destroy();
      throw error;
    }
    return client.once('end', () => (this.#shared = undefined));
  }
}
