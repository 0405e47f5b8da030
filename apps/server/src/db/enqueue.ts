import type { CompiledQuery, RawBuilder } from 'kysely';

import type { Trx } from './schema';

const enqueued = new WeakSet<CompiledQuery>();

/**
 * For a statement whose result nobody reads. On PostgreSQL it then takes no round trip of its own:
 * if it fails, the next statement or the commit throws its error.
 */
export async function enqueue(trx: Trx, statement: RawBuilder<unknown>): Promise<void> {
  const query = statement.compile(trx);
  enqueued.add(query);
  await trx.executeQuery(query);
}

export function isEnqueued(query: CompiledQuery): boolean {
  return enqueued.has(query);
}
