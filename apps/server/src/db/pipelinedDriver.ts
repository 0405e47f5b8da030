import { CompiledQuery } from 'kysely';
import type { DatabaseConnection, Driver, QueryResult, TransactionSettings } from 'kysely';
import type pg from 'pg';

import { isEnqueued } from './enqueue';
import type { PostgresClients } from './PostgresClients';

const MAX_PREPARED_STATEMENTS = 500;
/** A statement with more has a list of values, so its text will hardly come again. */
const MAX_PREPARED_PARAMETERS = 50;
/** PostgreSQL's code for a prepared statement whose table a newer server has since migrated. */
const STALE_STATEMENT = '0A000';

const statementNames = new Map<string, string>();

/** PostgreSQL parses and plans a statement that has a name only once on each connection. */
function nameOf({ sql, parameters }: CompiledQuery): string | undefined {
  if (parameters.length === 0 || parameters.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED_STATEMENTS)
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

/**
 * Sends a statement without waiting for the answer to the one before. Round trips, and the system
 * calls that they take, are most of what a request costs on PostgreSQL.
 */
class PipelinedConnection implements DatabaseConnection {
  #borrowed: pg.PoolClient | undefined;
  /** After it PostgreSQL refuses the rest of the transaction, with errors that do not say why. */
  #firstError: Error | undefined;

  constructor(private readonly clients: PostgresClients) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const result = this.#send(this.#borrowed ?? (await this.clients.shared()), query);
    if (isEnqueued(query)) {
      result.catch(() => {});
      return { rows: [] };
    }
    const { rows, rowCount } = await result;
    return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  async begin({ isolationLevel = 'read committed' }: TransactionSettings): Promise<void> {
    const client = (this.#borrowed = await this.clients.borrow());
    this.#send(client, CompiledQuery.raw(`begin isolation level ${isolationLevel}`)).catch(() =>
      client.connection.stream.destroy(),
    );
  }

  async end(command: 'COMMIT' | 'ROLLBACK'): Promise<void> {
    const result = await this.#send(this.#borrowed!, CompiledQuery.raw(command));
    if (result.command !== command) throw this.#firstError;
  }

  release(): void {
    const isInTransaction = this.#borrowed?.getTransactionStatus() !== 'I';
    this.#borrowed?.release(isInTransaction || this.#borrowed.connection.stream.destroyed);
  }

  #send(client: pg.Client, query: CompiledQuery): Promise<pg.QueryResult> {
    const { stream } = client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      setImmediate(() => stream.uncork());
    }
    const config = { name: nameOf(query), text: query.sql, values: query.parameters as unknown[] };
    return new Promise((resolve, reject) => {
      client.query(config, (error: NodeJS.ErrnoException | null, result) => {
        if (!error) return resolve(result);
        // Either fault will be on the other connections too, so they are not tried one by one.
        if (error.message === 'Query read timeout' || error.code === STALE_STATEMENT)
          this.clients.dropAll();
        reject((this.#firstError ??= error));
      });
    });
  }
}

export function pipelinedDriver(clients: PostgresClients): Driver {
  return {
    init: async () => {},
    acquireConnection: async () => new PipelinedConnection(clients),
    beginTransaction: (connection: PipelinedConnection, settings) => connection.begin(settings),
    commitTransaction: (connection: PipelinedConnection) => connection.end('COMMIT'),
    rollbackTransaction: (connection: PipelinedConnection) => connection.end('ROLLBACK'),
    releaseConnection: async (connection: PipelinedConnection) => connection.release(),
    destroy: () => clients.close(),
  };
}
