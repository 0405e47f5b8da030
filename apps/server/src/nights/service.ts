import type { SessionSummary } from '@smart-mattress/contract';
import { morningAfter, toIso } from '@smart-mattress/domain';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import { updateAccount } from '../accounts/queries';
import { isHolidayIn } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { AccountRow, Db, Trx } from '../db/schema';
import { listSessions, markNightChanged } from './queries';
import type { NightChoice, ScoredSessionRow } from './queries';

export function toSummary(row: ScoredSessionRow): SessionSummary {
  const cycleBounds: SessionSummary['cycleBounds'] = JSON.parse(row.cycleBounds);
  return {
    id: row.id,
    deviceId: row.mattressId,
    nightOf: row.nightOf,
    inBedAt: toIso(row.inBedAt),
    outOfBedAt: toIso(row.outOfBedAt),
    inBedMin: row.inBedMin,
    asleepMin: row.asleepMin,
    deepMin: row.deepMin,
    onsetMin: row.onsetMin,
    missingMin: row.missingMin,
    missingOnsetMin: row.missingOnsetMin,
    awakenings: row.awakenings,
    cycles: cycleBounds.length,
    cycleBounds,
    score: row.score,
    points: row.points,
    timeZone: row.timeZone,
    utcOffsets: JSON.parse(row.utcOffsets),
    beforeHoliday: isHolidayIn(row.timeZone, morningAfter(row.nightOf)),
    simulated: Boolean(row.simulated),
    digest: row.digest,
    correction: JSON.parse(row.correction ?? 'null'),
    recorded: JSON.parse(row.recorded ?? 'null'),
  };
}

/** By start. `toNight` and `groupIntoNights` make nights of them. */
export async function listSummaries(
  db: Db,
  ownerId: string,
  nights: NightChoice,
): Promise<SessionSummary[]> {
  return (await listSessions(db, ownerId, nights)).map(toSummary);
}

/** Sends these nights to the owner's phones again, and stores the balance. `account` is locked. */
export async function announceNights(
  trx: Trx,
  { id, nightSeq, balance }: AccountRow,
  nights: readonly LocalDate[],
  now: Instant,
): Promise<void> {
  for (const nightOf of nights) {
    // It follows the clock, so that after a restore it still exceeds every cursor that phones hold.
    nightSeq = Math.max(nightSeq + 1, Math.floor(now));
    await markNightChanged(trx, id, nightOf, nightSeq);
  }
  await updateAccount(trx, id, { balance, nightSeq });
  announce(trx, id, ['sessions']);
}
