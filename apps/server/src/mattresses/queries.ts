import { DEFAULT_TIME_ZONE } from '@smart-mattress/domain';
import type { AwayRange, Instant, LocalDate } from '@smart-mattress/domain';

import type { Db, LinkRow, MattressRow, Trx } from '../db/schema';
import type { LinkedMattress } from './mattress';

type Key = 'id' | 'serial' | 'ownerId' | 'secretHash';

export function findMattress(db: Db, by: Key, value: string): Promise<MattressRow | undefined> {
  return db.selectFrom('mattresses').selectAll().where(by, '=', value).executeTakeFirst();
}

/** Makes every other change to this mattress, its schedules and its commands wait for `trx`. */
export function lockMattress(trx: Trx, by: Key, value: string): Promise<MattressRow | undefined> {
  return trx
    .selectFrom('mattresses')
    .selectAll()
    .where(by, '=', value)
    .forUpdate()
    .executeTakeFirst();
}

/** False when the serial is taken. */
export async function insertMattress(trx: Trx, row: MattressRow): Promise<boolean> {
  const inserted = await trx
    .insertInto('mattresses')
    .values(row)
    .onConflict((conflict) => conflict.column('serial').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function updateMattress(
  trx: Trx,
  id: string,
  changes: Partial<MattressRow>,
): Promise<void> {
  await trx.updateTable('mattresses').set(changes).where('id', '=', id).execute();
}

/** False if the mattress has changed meanwhile, or a later call has been stored. */
export async function markSeen(
  db: Db,
  id: string,
  { state, report, seq }: Pick<MattressRow, 'state' | 'report' | 'seq'>,
  lastSeenAt: Instant,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('mattresses')
    .set({ seq, lastSeenAt })
    .where((eb) => eb.and({ id, state, report }))
    .where('seq', '<=', seq)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Oldest first. */
export function listLinks(db: Db, mattressId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('mattressId', '=', mattressId)
    .orderBy('ordinal')
    .execute();
}

export async function openLink(trx: Trx, mattress: LinkedMattress): Promise<void> {
  const { id: mattressId, linkId: id, ownerId, timeZone, linkedAt } = mattress;
  const ordinal = (await listLinks(trx, mattressId)).length;
  await trx
    .insertInto('links')
    .values({ id, mattressId, ordinal, ownerId, timeZone, linkedAt, unlinkedAt: null })
    .execute();
}

export async function closeLink(trx: Trx, linkId: string, now: Instant): Promise<void> {
  await trx.updateTable('links').set({ unlinkedAt: now }).where('id', '=', linkId).execute();
}

export async function insertZoneChange(
  trx: Trx,
  linkId: string,
  since: Instant,
  timeZone: string,
): Promise<void> {
  await trx
    .insertInto('zoneChanges')
    .values({ linkId, since, timeZone })
    .onConflict((conflict) => conflict.columns(['linkId', 'since']).doUpdateSet({ timeZone }))
    .execute();
}

export async function zoneAt(db: Db, link: LinkRow, instant: Instant): Promise<string> {
  const change = await db
    .selectFrom('zoneChanges')
    .select('timeZone')
    .where('linkId', '=', link.id)
    .where('since', '<=', instant)
    .orderBy('since', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (change ?? link).timeZone;
}

/** The zone of the owner's mattress, or of the last one that they had. */
export async function latestZoneOf(db: Db, ownerId: string): Promise<string> {
  const link = await db
    .selectFrom('links')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('unlinkedAt', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
  return link ? zoneAt(db, link, Number.MAX_SAFE_INTEGER) : DEFAULT_TIME_ZONE;
}

/** Of the range being replaced, the nights before `today` stay on record. */
export async function replaceAwayRange(
  trx: Trx,
  ownerId: string,
  away: AwayRange | null,
  today: LocalDate,
): Promise<void> {
  await trx
    .deleteFrom('awayRanges')
    .where('ownerId', '=', ownerId)
    .where('fromDate', '>=', today)
    .execute();
  await trx
    .updateTable('awayRanges')
    .set({ toDate: today })
    .where('ownerId', '=', ownerId)
    .where('toDate', '>', today)
    .execute();
  if (!away) return;
  await trx
    .insertInto('awayRanges')
    .values({ ownerId, fromDate: away.from, toDate: away.to })
    .onConflict((conflict) =>
      conflict.columns(['ownerId', 'fromDate']).doUpdateSet({ toDate: away.to }),
    )
    .execute();
}
