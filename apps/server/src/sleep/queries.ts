import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Db, RecordingRow, Schema, SessionRow, Trx } from '../db/schema';

export type SessionMark = Pick<SessionRow, 'id' | 'inBedAt' | 'nightOf' | 'digest'>;
export type ScoredSessionRow = Omit<SessionRow, 'stages' | 'movement' | 'ownerId'> &
  Partial<Pick<SessionRow, 'stages' | 'movement'>> & {
    score: number | null;
    points: number | null;
  };

const SUMMARY_COLUMNS = [
  'sessions.id',
  'sessions.nightOf',
  'mattressId',
  'inBedAt',
  'outOfBedAt',
  'inBedMin',
  'asleepMin',
  'deepMin',
  'onsetMin',
  'missingMin',
  'awakenings',
  'cycleBounds',
  'timeZone',
  'utcOffsets',
  'simulated',
  'digest',
  'score',
  'points',
] as const;

/** Those that start in [from, to], by start. */
export function listRecordings(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<RecordingRow[]> {
  return db
    .selectFrom('recordings')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('inBedAt', '>=', from)
    .where('inBedAt', '<=', to)
    .orderBy('inBedAt')
    .execute();
}

export async function countRecordings(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<number> {
  const { count } = await db
    .selectFrom('recordings')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('ownerId', '=', ownerId)
    .where('inBedAt', '>=', from)
    .where('inBedAt', '<=', to)
    .executeTakeFirstOrThrow();
  return count;
}

export async function upsertRecording(trx: Trx, row: RecordingRow): Promise<void> {
  await trx
    .insertInto('recordings')
    .values(row)
    .onConflict((conflict) => conflict.columns(['ownerId', 'inBedAt']).doUpdateSet(row))
    .execute();
}

/** Those that start in [from, to], by start. */
export function listSessionMarks(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<SessionMark[]> {
  return db
    .selectFrom('sessions')
    .select(['id', 'inBedAt', 'nightOf', 'digest'])
    .where('ownerId', '=', ownerId)
    .where('inBedAt', '>=', from)
    .where('inBedAt', '<=', to)
    .orderBy('inBedAt')
    .execute();
}

export async function upsertSession(
  trx: Trx,
  { id, ownerId, inBedAt, ...rest }: SessionRow,
): Promise<void> {
  await trx
    .insertInto('sessions')
    .values({ id, ownerId, inBedAt, ...rest })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(rest))
    .execute();
}

export async function deleteSession(trx: Trx, id: string): Promise<void> {
  await trx.deleteFrom('sessions').where('id', '=', id).execute();
}

/** By start. `nights` is a list of dates or an inclusive range. */
export async function listSessions(
  db: Db,
  ownerId: string,
  nights: LocalDate[] | { from: LocalDate; to: LocalDate },
  withEpochs = false,
): Promise<ScoredSessionRow[]> {
  const rows = await db
    .selectFrom('sessions')
    .leftJoin('pointsEntries', (join) =>
      join
        .onRef('pointsEntries.ownerId', '=', 'sessions.ownerId')
        .onRef('pointsEntries.nightOf', '=', 'sessions.nightOf')
        .onRef('pointsEntries.sessionId', '=', 'sessions.id'),
    )
    .select(SUMMARY_COLUMNS)
    .$if(withEpochs, (query) => query.select(['stages', 'movement']))
    .where('sessions.ownerId', '=', ownerId)
    .where((eb) =>
      Array.isArray(nights)
        ? eb('sessions.nightOf', 'in', nights)
        : eb.between('sessions.nightOf', nights.from, nights.to),
    )
    .execute();
  // Sorted here: ORDER BY would tempt the planner to walk all of the owner's nights.
  return rows.sort((a, b) => a.inBedAt - b.inBedAt);
}

export async function markNightChanged(
  trx: Trx,
  ownerId: string,
  nightOf: LocalDate,
  seq: number,
): Promise<void> {
  await trx
    .insertInto('nightChanges')
    .values({ ownerId, nightOf, seq })
    .onConflict((conflict) => conflict.columns(['ownerId', 'nightOf']).doUpdateSet({ seq }))
    .execute();
}

export function listNightChanges(
  db: Db,
  ownerId: string,
  after: number,
  limit: number,
): Promise<Schema['nightChanges'][]> {
  return db
    .selectFrom('nightChanges')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(limit)
    .execute();
}

/** Whether the night has had this change, or a later one. */
export async function hasNightChange(
  db: Db,
  ownerId: string,
  nightOf: LocalDate,
  seq: number,
): Promise<boolean> {
  const change = await db
    .selectFrom('nightChanges')
    .select('seq')
    .where('ownerId', '=', ownerId)
    .where('nightOf', '=', nightOf)
    .executeTakeFirst();
  return change !== undefined && change.seq >= seq;
}
