import type { Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { todayIn } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { AccountRow, MattressRow, Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import { createLinkId, readLinkedAt } from '../mattresses/linkId';
import { lostPlanOf, ownerlessColumns, EMPTY_REPORT } from '../mattresses/mattress';
import type { LinkedMattress } from '../mattresses/mattress';
import { parsePlanVersion } from '../mattresses/planVersion';
import {
  closeLink,
  listLinks,
  openLink,
  replaceAwayRange,
  updateMattress,
} from '../mattresses/queries';
import { recordAllRuns } from '../schedules/askedRuns';
import { deleteAllSchedules, undeleteId } from '../schedules/queries';
import { adoptHeldPlan } from './adoptHeldPlan';

type Settings = Pick<
  LinkedMattress,
  'name' | 'timeZone' | 'awayFrom' | 'awayTo' | 'settingsSavedAt'
>;
type LostLink = Pick<LinkedMattress, 'linkId' | 'linkedAt' | 'linkCount' | 'timeZone' | 'report'>;

const LINK_TOPICS: Topic[] = ['device', 'schedules', 'history', 'savings'];

/** The link that a restore has lost, if the mattress has one and it was `owner`'s. */
async function findLostLink(
  trx: Trx,
  mattress: MattressRow,
  owner: AccountRow,
): Promise<LostLink | null> {
  const held = lostPlanOf(mattress);
  if (!held) return null;
  const linkId = parsePlanVersion(held.version).linkId!;
  const linkedAt = readLinkedAt(linkId, owner);
  const links = await listLinks(trx, mattress.id);
  if (linkedAt === null || links.some(({ id }) => id === linkId)) return null;
  // It keeps its place among the links, unless one that was made after the restore has taken it.
  const linkCount = Math.max(mattress.linkCount, (links.at(-1)?.ordinal ?? -1) + 2);
  return { linkId, linkedAt, linkCount, timeZone: held.timeZone, report: mattress.report };
}

/** The mattress is unlinked and locked. */
export async function startLink(
  trx: Trx,
  mattress: MattressRow,
  owner: AccountRow,
  settings: Settings,
  now: Instant,
): Promise<LinkedMattress> {
  const lost = await findLostLink(trx, mattress, owner);
  const columns = {
    ...settings,
    ownerId: owner.id,
    pairingCode: null,
    askedRunsUntil: now,
    linkId: createLinkId(owner, now),
    linkedAt: now,
    linkCount: mattress.linkCount + 1,
    report: EMPTY_REPORT,
    ...lost,
  };
  const linked = { ...mattress, ...columns };
  await updateMattress(trx, mattress.id, columns);
  await openLink(trx, linked);
  announce(trx, owner.id, LINK_TOPICS);
  wakeOnCommit(trx, mattress.id);
  if (!lost) return linked;
  // Schedules that a replaced controller handed on may have gone with the backup's link.
  for (const { id } of lostPlanOf(mattress)!.schedules) await undeleteId(trx, owner.id, id);
  return adoptHeldPlan(trx, linked, JSON.parse(lost.report), now);
}

export async function freeMattress(trx: Trx, id: string): Promise<void> {
  await updateMattress(trx, id, ownerlessColumns());
  wakeOnCommit(trx, id);
}

/** Leaves the owner's schedules and away range, for a link that follows at once. */
export async function endLink(
  trx: Trx,
  mattress: LinkedMattress,
  how: 'unlinked' | 'released',
  now: Instant,
): Promise<void> {
  await recordAllRuns(trx, mattress, now);
  await freeMattress(trx, mattress.id);
  await closeLink(trx, mattress.linkId, {
    unlinkedAt: now,
    isReleased: Number(how === 'released'),
  });
  announce(trx, mattress.ownerId, LINK_TOPICS);
}

export async function unlink(
  trx: Trx,
  mattress: LinkedMattress,
  how: 'unlinked' | 'released',
  now: Instant,
): Promise<void> {
  await endLink(trx, mattress, how, now);
  await deleteAllSchedules(trx, mattress);
  await replaceAwayRange(trx, mattress.ownerId, null, todayIn(mattress.timeZone, now));
}
