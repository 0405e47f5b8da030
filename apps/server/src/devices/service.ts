import type { Device, DevicePatch } from '@smart-mattress/contract';
import { isOnline, toIso, type Instant } from '@smart-mattress/domain';

import { calendarAt } from '../calendar/calendar';
import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import { awayOf, requireLinked, type LinkedMattress } from '../mattresses/mattress';
import { findMattress, lockMattress, updateMattress } from '../mattresses/queries';
import { recordPlanChange } from '../mattresses/recordPlanChange';
import { reportedStateOf } from '../mattresses/reportedState';
import { recordAllRuns } from '../schedules/askedRuns';
import { followZoneChange } from '../schedules/followZoneChange';
import { hasSettings, saveSettings } from './saveSettings';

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
    await updateMattress(trx, mattress.id, { name });
    announce(trx, ownerId, ['device']);
    const settings = { timeZone, away };
    if (hasSettings(mattress, settings)) return toDevice({ ...mattress, name }, now());

    await recordAllRuns(trx, mattress, now());
    if (timeZone !== mattress.timeZone) await followZoneChange(trx, mattress, timeZone, now());
    await recordPlanChange(trx, mattress, { kind: 'settingsChanged', ...settings }, now());
    return toDevice(await saveSettings(trx, { ...mattress, name }, settings, now()), now());
  });
}
