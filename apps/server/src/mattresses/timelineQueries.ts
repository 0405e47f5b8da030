import type { Instant } from '@smart-mattress/domain';
import { sql } from 'kysely';

import { prepare, type Slots } from '../db/prepare';
import type { Db, OfflineSpellRow, PlanChangeRow, Trx } from '../db/schema';
import type { PlanOrigin } from './planVersion';

type ChangeKey = PlanOrigin['lastChange'];

type NewChange = Omit<PlanChangeRow, 'seq'> & { seq: number | null };

const INSERT_PLAN_CHANGE = prepare((db, slot: Slots<NewChange>) =>
  db.insertInto('planChanges').values({
    linkId: slot('linkId'),
    at: slot('at'),
    change: slot('change'),
    seq: sql`coalesce(${slot('seq')},
      (select max(seq) + 1 from "planChanges" where "linkId" = ${slot('linkId')}), 1)`,
  }),
);

/** With a `seq` of null, it takes the link's next. The mattress is locked. */
export async function insertPlanChange(trx: Trx, change: NewChange): Promise<void> {
  await INSERT_PLAN_CHANGE.run(trx, change);
}

const PLAN_CHANGE = prepare((db, slot: Slots<ChangeKey & { linkId: string }>) =>
  db
    .selectFrom('planChanges')
    .select('seq')
    .where((eb) => eb.and({ linkId: slot('linkId'), seq: slot('seq'), at: slot('at') })),
);

export async function hasPlanChange(db: Db, linkId: string, key: ChangeKey): Promise<boolean> {
  return (await PLAN_CHANGE.run(db, { linkId, ...key })).length > 0;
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
