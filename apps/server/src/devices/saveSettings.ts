import type { HeldPlan } from '@smart-mattress/contract';
import { isSameAway, type Instant } from '@smart-mattress/domain';

import { todayIn } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { Trx } from '../db/schema';
import { awayOf, type LinkedMattress } from '../mattresses/mattress';
import { insertZoneChange, replaceAwayRange, updateMattress } from '../mattresses/queries';

type PlanSettings = Pick<HeldPlan, 'timeZone' | 'away'>;

export function hasSettings(mattress: LinkedMattress, { timeZone, away }: PlanSettings): boolean {
  return timeZone === mattress.timeZone && isSameAway(away, awayOf(mattress));
}

/** Stores a zone and an away range as of `at`, and gives the mattress as it then is. */
export async function saveSettings(
  trx: Trx,
  mattress: LinkedMattress,
  { timeZone, away }: PlanSettings,
  at: Instant,
): Promise<LinkedMattress> {
  const { id, linkId, ownerId } = mattress;
  const columns = {
    timeZone,
    awayFrom: away?.from ?? null,
    awayTo: away?.to ?? null,
    settingsSavedAt: at,
  };
  await updateMattress(trx, id, columns);
  if (timeZone !== mattress.timeZone) await insertZoneChange(trx, linkId, at, timeZone);
  if (!isSameAway(away, awayOf(mattress)))
    await replaceAwayRange(trx, ownerId, away, todayIn(timeZone, at));
  announce(trx, ownerId, ['device', 'savings']);
  return { ...mattress, ...columns };
}
