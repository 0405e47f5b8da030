import type { Instant } from '@smart-mattress/domain';
import { sql } from 'kysely';

import { enqueue } from '../db/enqueue';
import type { Db, OfflineSpellRow, PlanChangeRow, Trx } from '../db/schema';
import type { PlanOrigin } from './planVersion';

type ChangeKey = PlanOrigin['lastChange'];

/** Without a `seq`, it takes the link's next. The mattress is locked. */
export function insertPlanChange(
  trx: Trx,
  { linkId, at, change }: Omit<PlanChangeRow, 'seq'>,
  seq: number | null = null,
): Promise<void> {
  return enqueue(
    trx,
    sql`insert into "planChanges" ("linkId", at, change, seq) values (${linkId}, ${at}, ${change},
      coalesce(${seq}, (select max(seq) + 1 from "planChanges" where "linkId" = ${linkId}), 1))`,
  );
}

export async function readLastPlanChange(db: Db, linkId: string | null): Promise<ChangeKey> {
  const last = await db
    .selectFrom('planChanges')
    .select(['seq', 'at'])
    .where('linkId', '=', linkId)
    .orderBy('seq', 'desc')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ?? { seq: 0, at: 0 };
}

export async function hasPlanChange(
  db: Db,
  linkId: string,
  { seq, at }: ChangeKey,
): Promise<boolean> {
  const row = await db
    .selectFrom('planChanges')
    .select('seq')
    .where((eb) => eb.and({ linkId, seq, at }))
    .executeTakeFirst();
  return row !== undefined;
}

/** Oldest first. */
export function listPlanChanges(db: Db, linkId: string, after: Instant): Promise<PlanChangeRow[]> {
  return db
    .selectFrom('planChanges')
    .selectAll()
    .where('linkId', '=', linkId)
    .where('at', '>', after)
    .orderBy('seq')
    .execute();
}

export async function insertOfflineSpell(trx: Trx, spell: OfflineSpellRow): Promise<void> {
  await trx
    .insertInto('offlineSpells')
    .values(spell)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listOfflineSpells(
  db: Db,
  linkId: string,
  after: Instant,
): Promise<OfflineSpellRow[]> {
  return db
    .selectFrom('offlineSpells')
    .selectAll()
    .where('linkId', '=', linkId)
    .where('until', '>', after)
    .execute();
}
