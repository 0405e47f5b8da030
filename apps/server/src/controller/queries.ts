import type { Instant } from '@smart-mattress/domain';

import { prepare, type Slots } from '../db/prepare';
import type { Db, MattressRow } from '../db/schema';
import type { PlanOrigin } from '../mattresses/planVersion';
import { parseSchedules, SCHEDULES_OF_MATTRESS, type SavedSchedule } from '../schedules/queries';

/** All that a controller's answer is made from, as it stood at one instant. */
export interface SyncSource extends Pick<PlanOrigin, 'lastChange'> {
  mattress: MattressRow;
  saved: SavedSchedule[];
  /** False when none can be waiting for the controller. */
  mayHaveCommands: boolean;
}

const SYNC_SOURCE = prepare((db, slot: Slots<{ id: string; now: Instant }>) =>
  db
    .selectFrom('mattresses')
    .selectAll()
    .select(SCHEDULES_OF_MATTRESS)
    .select((eb) => {
      const lastChange = eb
        .selectFrom('planChanges')
        .whereRef('planChanges.linkId', '=', 'mattresses.linkId')
        .orderBy('planChanges.seq', 'desc')
        .orderBy('planChanges.at', 'desc')
        .limit(eb.lit(1));
      const unexpired = eb
        .selectFrom('commands')
        .select('commands.id')
        .whereRef('commands.linkId', '=', 'mattresses.linkId')
        .where('commands.expiresAt', '>', slot('now'));
      return [
        lastChange.select('planChanges.seq').as('changeSeq'),
        lastChange.select('planChanges.at').as('changedAt'),
        eb.exists(unexpired).as('mayHaveCommands'),
      ];
    })
    .where('id', '=', slot('id')),
);

/** One statement, since each mattress has it read for every heartbeat. */
export async function readSyncSource(db: Db, id: string, now: Instant): Promise<SyncSource> {
  const row = (await SYNC_SOURCE.run(db, { id, now }))[0]!;
  return {
    mattress: row,
    saved: parseSchedules(row.schedules),
    lastChange: { seq: row.changeSeq ?? 0, at: row.changedAt ?? 0 },
    mayHaveCommands: Boolean(row.mayHaveCommands),
  };
}
