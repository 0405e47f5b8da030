import { DEFAULT_TIME_ZONE } from '@smart-mattress/domain';
import type { AwayRange, Instant, LocalDate } from '@smart-mattress/domain';
import { sql, type RawBuilder } from 'kysely';

import { prepare, type Prepared, type Slots } from '../db/prepare';
import type { Db, LinkRow, MattressRow, Trx } from '../db/schema';
import type { LinkedMattress } from './mattress';

type Key = 'id' | 'serial' | 'ownerId' | 'secretHash';

function prepareForEachKey(
  isLocking: boolean,
): Record<Key, Prepared<{ value: string }, MattressRow>> {
  const by = (key: Key): Prepared<{ value: string }, MattressRow> =>
    prepare((db, slot: Slots<{ value: string }>) => {
      const mattress = db.selectFrom('mattresses').selectAll().where(key, '=', slot('value'));
      return isLocking ? mattress.forUpdate() : mattress;
    });
  return {
    id: by('id'),
    serial: by('serial'),
    ownerId: by('ownerId'),
    secretHash: by('secretHash'),
  };
}

const FIND_MATTRESS = prepareForEachKey(false);
const LOCK_MATTRESS = prepareForEachKey(true);

export async function findMattress(
  db: Db,
  by: Key,
  value: string,
): Promise<MattressRow | undefined> {
  return (await FIND_MATTRESS[by].run(db, { value }))[0];
}

/** Makes every other change to this mattress, its schedules and its commands wait for `trx`. */
export async function lockMattress(
  trx: Trx,
  by: Key,
  value: string,
): Promise<MattressRow | undefined> {
  return (await LOCK_MATTRESS[by].run(trx, { value }))[0];
}

/** False when the serial or the secret is taken. */
export async function insertMattress(trx: Trx, row: MattressRow): Promise<boolean> {
  const inserted = await trx
    .insertInto('mattresses')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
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

export interface Heartbeat extends Pick<MattressRow, 'id' | 'ownerId' | 'seq'> {
  seenAt: Instant;
  /** `seq` is left alone if it is no longer this one, since a later call has then been stored. */
  storedSeq: number;
}

/** Gives the ids of the mattresses updated. It passes over those that are locked. */
export async function markSeen(trx: Trx, heartbeats: Heartbeat[]): Promise<string[]> {
  const byId = JSON.stringify(Object.fromEntries(heartbeats.map((one) => [one.id, one])));
  const field = (name: keyof Heartbeat): RawBuilder<number> =>
    sql`cast(heartbeat.value ->> ${sql.lit(name)} as bigint)`;
  const unlocked = trx
    .selectFrom('mattresses')
    .select('id')
    .where('id', 'in', sql<string>`(select key from json_each(${byId}))`)
    .forNoKeyUpdate()
    .skipLocked();
  const { rows } = await sql<{ id: string }>`
    update mattresses set
      "lastSeenAt" = case when "lastSeenAt" > ${field('seenAt')} then "lastSeenAt" else ${field('seenAt')} end,
      seq = case when seq = ${field('storedSeq')} then ${field('seq')} else seq end
    from json_each(${byId}) as heartbeat
    where mattresses.id = heartbeat.key and mattresses.id in ${unlocked}
    returning mattresses.id`.execute(trx);
  return rows.map(({ id }) => id);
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

/** Oldest first. */
export function listLinksOfOwner(db: Db, ownerId: string): Promise<LinkRow[]> {
  return db
    .selectFrom('links')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('linkedAt')
    .execute();
}

export async function openLink(trx: Trx, mattress: LinkedMattress): Promise<void> {
  const { id: mattressId, linkId: id, linkCount, ownerId, timeZone, linkedAt } = mattress;
  await trx
    .insertInto('links')
    .values({ id, mattressId, ordinal: linkCount - 1, ownerId, timeZone, linkedAt, isReleased: 0 })
    .execute();
}

export async function closeLink(
  trx: Trx,
  linkId: string,
  end: Pick<LinkRow, 'unlinkedAt' | 'isReleased'>,
): Promise<void> {
  await trx.updateTable('links').set(end).where('id', '=', linkId).execute();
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
