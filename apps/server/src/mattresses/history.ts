import {
  DEFAULT_TIME_ZONE,
  type AwayRange,
  type Instant,
  type LocalDate,
} from '@smart-mattress/domain';

import type { Db, LinkRow, Trx } from '../db/schema';
import type { LinkedMattress } from './mattress';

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

/** Time before the first link is the first owner's; time between two owners is nobody's. */
export function linkAt(links: LinkRow[], instant: Instant): LinkRow | undefined {
  return links.find(
    ({ ordinal, linkedAt, unlinkedAt }) =>
      (ordinal === 0 || linkedAt <= instant) && instant < (unlinkedAt ?? Infinity),
  );
}

export async function noteZoneChange(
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
export async function noteAway(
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
