import type { LocalDate } from '@smart-mattress/domain';

import type { Db, Schema, SessionRow, Trx } from '../db/schema';

export type ScoredSessionRow = Omit<SessionRow, 'stages' | 'movement' | 'ownerId'> &
  Partial<Pick<SessionRow, 'stages' | 'movement'>> & {
    score: number | null;
    points: number | null;
  };

/** A list of dates, or a range with both ends included. */
export type NightChoice = LocalDate[] | { from: LocalDate; to: LocalDate };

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
  'missingOnsetMin',
  'awakenings',
  'cycleBounds',
  'timeZone',
  'utcOffsets',
  'simulated',
  'digest',
  'correction',
  'recorded',
  'score',
  'points',
] as const;

/** By start. */
export async function listSessions(
  db: Db,
  ownerId: string,
  nights: NightChoice,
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

/** Newest first. */
export async function listScoredDates(
  db: Db,
  ownerId: string,
  until: LocalDate,
  limit: number,
): Promise<LocalDate[]> {
  const rows = await db
    .selectFrom('pointsEntries')
    .select('nightOf')
    .where('ownerId', '=', ownerId)
    .where('nightOf', '<=', until)
    .orderBy('nightOf', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ nightOf }) => nightOf);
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

export function listRatings(
  db: Db,
  ownerId: string,
  mornings: LocalDate[],
): Promise<{ date: LocalDate; rating: number }[]> {
  return db
    .selectFrom('checkIns')
    .select(['date', 'rating'])
    .where('ownerId', '=', ownerId)
    .where('date', 'in', mornings)
    .execute();
}
