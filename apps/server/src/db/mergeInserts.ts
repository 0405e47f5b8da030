import type { InsertQueryNode } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { PreparedQuery } from './prepare';

const mergedTexts = new LRUCache<string, string>({ max: 100 });

export function tableOf({ query }: PreparedQuery): string {
  return (query as InsertQueryNode).into!.table.identifier.name;
}

function mergeTexts(inserts: PreparedQuery[]): string {
  let before = 0;
  const parts = inserts.map(({ sql, parameters }, index) => {
    const renumbered = sql.replaceAll(/\$(\d+)/g, (_, number) => `$${Number(number) + before}`);
    before += parameters.length;
    return `insert${index} as (${renumbered})`;
  });
  return `with ${parts.join(', ')} select where false`;
}

/** Inserts into different tables as one PostgreSQL statement, which costs little more than one of them. */
export function mergeInserts(inserts: PreparedQuery[]): PreparedQuery {
  const first = inserts[0]!;
  if (inserts.length === 1) return first;
  const key = inserts.map(({ sql }) => sql).join();
  if (!mergedTexts.has(key)) mergedTexts.set(key, mergeTexts(inserts));
  return {
    ...first,
    sql: mergedTexts.get(key)!,
    parameters: inserts.flatMap(({ parameters }) => parameters),
  };
}
