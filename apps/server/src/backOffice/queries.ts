import { sql, type Kysely, type RawBuilder, type SqlBool } from 'kysely';

import type { Db, Schema, Trx } from '../db/schema';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;
type OwnerColumn = 'id' | 'accountId' | 'ownerId' | 'linkId';

/**
 * Each table's column that ties a row to a member, or null if none does. The compiler asks for
 * every table. Erasure goes in this order, so a table stands before those that it refers to.
 */
export const OWNER_COLUMNS: {
  [Table in keyof Schema]: (keyof Schema[Table] & OwnerColumn) | null;
} = {
  migrations: null,
  writeChecks: null,
  failedAttempts: null,

  askedRuns: 'linkId',
  commands: 'linkId',
  offlineSpells: 'linkId',
  planChanges: 'linkId',
  scheduleEvents: 'linkId',
  zoneChanges: 'linkId',

  awayRanges: 'ownerId',
  checkIns: 'ownerId',
  commentJobs: 'ownerId',
  comments: 'ownerId',
  corrections: 'ownerId',
  deletedSchedules: 'ownerId',
  markedAwayRanges: 'ownerId',
  monthlyGoals: 'ownerId',
  nightChanges: 'ownerId',
  notifiedNights: 'ownerId',
  pointsEntries: 'ownerId',
  pushTokens: 'ownerId',
  recordings: 'ownerId',
  scheduleEdits: 'ownerId',
  schedules: 'ownerId',
  sessions: 'ownerId',
  topics: 'ownerId',
  wishes: 'ownerId',

  knownAddresses: 'accountId',
  tokens: 'accountId',
  links: 'ownerId',
  mattresses: 'ownerId',
  accounts: 'id',
};

function listMemberTables(accountId: string): { table: string; isTheirs: RawBuilder<SqlBool> }[] {
  return Object.entries(OWNER_COLUMNS).flatMap(([table, column]) => {
    if (column === null) return [];
    const isTheirs =
      column === 'linkId'
        ? sql<SqlBool>`"linkId" in (select id from links where "ownerId" = ${accountId})`
        : sql<SqlBool>`${sql.id(column)} = ${accountId}`;
    return { table, isTheirs };
  });
}

export async function readMemberRows(db: Db, accountId: string): Promise<Record<string, Row[]>> {
  const rows: Record<string, Row[]> = {};
  for (const { table, isTheirs } of listMemberTables(accountId).reverse())
    rows[table] = await (db as unknown as AnyDb)
      .selectFrom(table)
      .selectAll()
      .where(isTheirs)
      .execute();
  return rows;
}

/** The member's mattress must be unlinked first. It stays registered. */
export async function deleteMemberRows(trx: Trx, accountId: string): Promise<void> {
  for (const { table, isTheirs } of listMemberTables(accountId)) {
    if (table !== 'mattresses')
      await (trx as unknown as AnyDb).deleteFrom(table).where(isTheirs).execute();
  }
}
