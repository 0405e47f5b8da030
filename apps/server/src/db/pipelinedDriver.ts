import { CompiledQuery, DeleteQueryNode, InsertQueryNode } from 'kysely';
import { SelectQueryNode, UpdateQueryNode } from 'kysely';
import type { DatabaseConnection, Driver, TransactionSettings } from 'kysely';
import pg from 'pg';

import type { PostgresClients } from './PostgresClients';
import type { EarlyResult, PreparedQuery } from './prepare';

const MAX_NAMED_STATEMENTS = 500;
/** A statement with more has a list of values, so its text will hardly come again. */
const MAX_NAMED_PARAMETERS = 50;
/** PostgreSQL's code for a prepared statement whose table a newer server has since migrated. */
const STALE_STATEMENT = '0A000';

const namedStatements = new Map<string, pg.QueryConfig>();

/** PostgreSQL parses and plans a statement that has a name only once on each connection. */
function statementOf({ sql, parameters, isPrepared }: PreparedQuery): pg.QueryConfig | string {
  const { size } = namedStatements;
  const mayComeAgain = parameters.length > 0 && parameters.length <= MAX_NAMED_PARAMETERS;
  if (!namedStatements.has(sql) && (isPrepared || (mayComeAgain && size < MAX_NAMED_STATEMENTS))) {
    // Inherited, since `pg` copies a config's own fields at each query, and slowly.
    namedStatements.set(sql, Object.create({ name: `s${size}`, text: sql }));
  }
  return namedStatements.get(sql) ?? sql;
}

/** A write of many rows is waited for, or a copy's would pile up in memory and share one time-out. */
function needsNoAnswer({ query, parameters }: CompiledQuery): boolean {
  const isWrite =
    InsertQueryNode.is(query) || UpdateQueryNode.is(query) || DeleteQueryNode.is(query);
  return isWrite && !query.returning && parameters.length <= MAX_NAMED_PARAMETERS;
}

/**
 * Sends a statement without waiting for the answer to the one before. Round trips, and the system
 * calls that they take, are most of what a request costs on PostgreSQL.
 */
class PipelinedConnection implements DatabaseConnection {
  #borrowed: pg.PoolClient | undefined;
  #begun: Promise<unknown> | undefined;
  /** After it PostgreSQL refuses the rest of the transaction, with errors that do not say why. */
  #firstError: Error | undefined;

  constructor(private readonly clients: PostgresClients) {}

  async executeQuery<Row>(query: PreparedQuery<Row>): Promise<EarlyResult<Row>> {
    // Behind a BEGIN that failed, a write would be committed on its own.
    if (!SelectQueryNode.is(query.query)) await this.#begun;
    const rowsToCome = this.#send(this.#borrowed ?? (await this.clients.shared()), query).then(
      ({ rows }) => rows,
    );
    rowsToCome.catch(() => {});
    // If it fails, a later read or the commit throws.
    if (this.#borrowed && needsNoAnswer(query)) return { rows: [] };
    // Kysely holds a transaction's next statement back until this returns.
    return query.isPrepared ? { rows: [], rowsToCome } : { rows: await rowsToCome };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  async begin({ isolationLevel = 'read committed' }: TransactionSettings): Promise<void> {
    const client = (this.#borrowed = await this.clients.borrow());
    this.#begun = this.#send(client, CompiledQuery.raw(`begin isolation level ${isolationLevel}`));
    this.#begun.catch(() => {});
  }

  async end(command: 'COMMIT' | 'ROLLBACK'): Promise<void> {
    // PostgreSQL knows nothing of a statement that `pg` failed to send, and would commit the rest.
    if (command === 'COMMIT' && this.#firstError) throw this.#firstError;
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
    // `pg` takes a config here as it takes a text, but its types do not say so.
    const statement = statementOf(query) as string;
    return new Promise((resolve, reject) => {
      client.query(
        statement,
        query.parameters as unknown[],
        (error: NodeJS.ErrnoException, result) => {
          if (!error) return resolve(result);
          // Either fault will be on the other connections too, so they are not tried one by one.
          if (error.message === 'Query read timeout' || error.code === STALE_STATEMENT)
            this.clients.dropAll();
          // When it cannot send a value, `pg` closes the statement but goes on taking it for prepared.
          else if (!(error instanceof pg.DatabaseError)) stream.destroy();
          reject((this.#firstError ??= error));
        },
      );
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
