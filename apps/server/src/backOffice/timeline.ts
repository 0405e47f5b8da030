import type { TimelineEntry } from '@smart-mattress/contract';
import { DAY_MS, isOnline, toIso, type Instant } from '@smart-mattress/domain';

import type { Db, LinkRow } from '../db/schema';
import { listHistory } from '../history/service';
import { findMattress, listLinksOfOwner } from '../mattresses/queries';
import type { PlanChange } from '../mattresses/recordPlanChange';
import { listOfflineSpells, listPlanChanges } from '../mattresses/timelineQueries';

const TIMELINE_DAYS = 90;

async function listEntriesOfLink(
  db: Db,
  link: LinkRow,
  from: Instant,
  now: Instant,
): Promise<TimelineEntry[]> {
  const { serial, lastSeenAt } = (await findMattress(db, 'id', link.mattressId))!;
  const entries: TimelineEntry[] = [];
  if (link.linkedAt > from) entries.push({ at: toIso(link.linkedAt), kind: 'linked', serial });
  for (const { at, change } of await listPlanChanges(db, link.id, from))
    entries.push({ at: toIso(at), ...(JSON.parse(change) as PlanChange) });
  for (const { since, until } of await listOfflineSpells(db, link.id, from))
    entries.push({ at: toIso(since), kind: 'offline', until: toIso(until) });

  if (link.unlinkedAt !== null)
    entries.push({
      at: toIso(link.unlinkedAt),
      kind: link.isReleased ? 'released' : 'unlinked',
      serial,
    });
  else if (!isOnline(lastSeenAt, now))
    entries.push({
      at: toIso(Math.max(lastSeenAt ?? 0, link.linkedAt)),
      kind: 'offline',
      until: null,
    });
  return entries;
}

/** Newest first. */
export async function buildTimeline(
  db: Db,
  ownerId: string,
  now: Instant,
): Promise<TimelineEntry[]> {
  const from = now - TIMELINE_DAYS * DAY_MS;
  const entries: TimelineEntry[] = [];
  for (const link of await listLinksOfOwner(db, ownerId)) {
    if ((link.unlinkedAt ?? now) > from)
      entries.push(...(await listEntriesOfLink(db, link, from, now)));
  }
  for (const run of await listHistory(db, ownerId, from, Infinity, now))
    entries.push({ kind: 'run', ...run });
  return entries.reverse().sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
