import type { Device, DevicePatch } from '@smart-mattress/contract';
import { isOnline, isSameAway, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt, todayIn } from '../calendar/calendar';
import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import { wakeOnCommit } from '../db/store';
import { awayOf, requireLinked, type LinkedMattress } from '../mattresses/mattress';
import {
  findMattress,
  insertZoneChange,
  lockMattress,
  replaceAwayRange,
  updateMattress,
} from '../mattresses/queries';
import { reportedStateOf } from '../mattresses/reportedState';
import { recordAllRuns } from '../schedules/askedRuns';
import { followZoneChange } from '../schedules/followZoneChange';

export function toDevice(mattress: LinkedMattress, now: Instant): Device {
  const { id, serial, ownerId, linkId, name, firmware, timeZone, lastSeenAt } = mattress;
  return {
    id,
    serial,
    ownerId,
    linkId,
    linkedAt: toIso(mattress.linkedAt),
    name,
    online: isOnline(lastSeenAt, now),
    lastSeenAt: lastSeenAt === null ? null : toIso(lastSeenAt),
    firmware,
    ...reportedStateOf(mattress, now),
    timeZone,
    ...calendarAt(timeZone, now),
    away: awayOf(mattress),
  };
}

export async function getDevice({ db, now }: Context, ownerId: string): Promise<Device> {
  return toDevice(requireLinked(await findMattress(db, 'ownerId', ownerId)), now());
}

export function changeDevice(
  { write, now }: Context,
  ownerId: string,
  patch: DevicePatch,
): Promise<Device> {
  return write(async (trx) => {
    const mattress = requireLinked(await lockMattress(trx, 'ownerId', ownerId), patch.linkId);
    const { name = mattress.name, away = awayOf(mattress) } = patch;
    const timeZone = checkZone(patch.timeZone ?? mattress.timeZone, 'timeZone');
    const changes = { name, timeZone, awayFrom: away?.from ?? null, awayTo: away?.to ?? null };
    await updateMattress(trx, mattress.id, changes);

    const isNewZone = timeZone !== mattress.timeZone;
    const isNewAway = !isSameAway(away, awayOf(mattress));
    const isNewPlan = isNewZone || isNewAway;
    if (isNewPlan) {
      await recordAllRuns(trx, mattress, now());
      await updateMattress(trx, mattress.id, { settingsSavedAt: now() });
    }
    if (isNewZone) {
      await insertZoneChange(trx, mattress.linkId, now(), timeZone);
      await followZoneChange(trx, mattress, timeZone, now());
    }
    if (isNewAway) await replaceAwayRange(trx, ownerId, away, todayIn(timeZone, now()));
    if (isNewPlan) wakeOnCommit(trx, mattress.id);
    await announce(trx, ownerId, isNewPlan ? ['device', 'schedules', 'savings'] : ['device']);
    return toDevice({ ...mattress, ...changes }, now());
  });
}
