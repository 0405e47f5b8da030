import type { Instant, PlacedCorrection } from '@smart-mattress/domain';

import type { Db, RecordingRow, SessionRow, Trx } from '../db/schema';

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

/** Those whose kept part starts in [from, to], by start. */
export function listSessionRows(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where((eb) => eb.between('inBedAt', from, to))
    .orderBy('inBedAt')
    .execute();
}

export function findSessionRow(
  db: Db,
  ownerId: string,
  id: string,
): Promise<SessionRow | undefined> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => eb.and({ id, ownerId }))
    .executeTakeFirst();
}

export async function insertSession(trx: Trx, row: SessionRow): Promise<void> {
  await trx.insertInto('sessions').values(row).execute();
}

export async function deleteSession(trx: Trx, id: string): Promise<void> {
  await trx.deleteFrom('sessions').where('id', '=', id).execute();
}

/** Those whose span starts in [from, to]. */
export async function listCorrections(
  db: Db,
  ownerId: string,
  from: Instant,
  to: Instant,
): Promise<PlacedCorrection[]> {
  const rows = await db
    .selectFrom('corrections')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where((eb) => eb.between('spanFrom', from, to))
    .execute();
  return rows.map(({ spanFrom, spanTo, correction }) => ({
    span: { from: spanFrom, to: spanTo },
    correction: JSON.parse(correction),
  }));
}

export async function insertCorrection(
  trx: Trx,
  ownerId: string,
  { span, correction }: PlacedCorrection,
): Promise<void> {
  await trx
    .insertInto('corrections')
    .values({
      ownerId,
      spanFrom: span.from,
      spanTo: span.to,
      correction: JSON.stringify(correction),
    })
    .execute();
}

export async function deleteCorrection(
  trx: Trx,
  ownerId: string,
  spanFrom: Instant,
): Promise<void> {
  await trx
    .deleteFrom('corrections')
    .where((eb) => eb.and({ ownerId, spanFrom }))
    .execute();
}
