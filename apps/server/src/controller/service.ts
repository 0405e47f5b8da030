import type { SyncRequest, Topic } from '@smart-mattress/contract';
import { isOnline, SECOND_MS, toIso, type Instant } from '@smart-mattress/domain';

import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import { storeAcks } from '../commands/service';
import type { Context } from '../context';
import type { MattressRow } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import { storeEvents } from '../history/storeEvents';
import { EMPTY_REPORT, isLinked, lostPlanOf, type PlanReport } from '../mattresses/mattress';
import { followsLostLinkChange, parsePlanVersion } from '../mattresses/planVersion';
import { lockMattress, updateMattress } from '../mattresses/queries';
import { insertOfflineSpell } from '../mattresses/timelineQueries';
import { recordAllRuns } from '../schedules/askedRuns';
import { recoverFromController } from './recovery';

type Reported = Pick<MattressRow, 'firmware' | 'seq' | 'state' | 'report'>;

const CLOCK_SLACK_MS = 5 * SECOND_MS;

function inUtc(instant: string | null): string | null {
  return instant && toIso(Date.parse(instant));
}

/** Firmware may use its time as `seq`, so a stored one that is in the future came from a wrong clock. */
export function isOvertaken(
  { seq }: Pick<SyncRequest, 'seq'>,
  stored: MattressRow,
  now: Instant,
): boolean {
  if (seq === undefined || seq >= stored.seq) return false;
  const latest = now + CLOCK_SLACK_MS;
  return stored.seq <= latest || seq > latest;
}

/** The columns to store. A call that arrives after a later one is ignored. */
function reportedBy(request: SyncRequest, stored: MattressRow, now: Instant): Reported {
  if (isOvertaken(request, stored, now)) return stored;
  const { firmware, seq, state, held, refused } = request;
  const { alarm } = state;
  const linkId = stored.linkId ?? parsePlanVersion(lostPlanOf(stored)?.version).linkId;
  return {
    firmware,
    seq: seq ?? stored.seq,
    state: JSON.stringify({
      ...state,
      snoozedUntil: inUtc(state.snoozedUntil),
      motionEndsAt: inUtc(state.motionEndsAt),
      heatEndsAt: inUtc(state.heatEndsAt),
      alarm: alarm && { ...alarm, at: inUtc(alarm.at), triesFrom: inUtc(alarm.triesFrom) },
    }),
    // What it still holds of an earlier link must not reach this owner.
    report:
      linkId && parsePlanVersion(held?.version).linkId === linkId
        ? JSON.stringify({ held, refused } satisfies PlanReport)
        : EMPTY_REPORT,
  };
}

function listChangedTopics(
  stored: MattressRow,
  { firmware, state, report }: Reported,
  now: Instant,
): Topic[] {
  const topics: Topic[] = [];
  const isBack = !isOnline(stored.lastSeenAt, now);
  if (isBack || state !== stored.state || firmware !== stored.firmware) topics.push('device');
  if (report !== stored.report) topics.push('schedules');
  return topics;
}

/** False when the call says more than that the mattress is still there. */
function storeIfHeartbeat(
  { heartbeats, now }: Context,
  stored: MattressRow,
  request: SyncRequest,
): boolean {
  if (request.acks.length > 0 || request.events.length > 0) return false;
  if (followsLostLinkChange(parsePlanVersion(request.held?.version), stored)) return false;
  const reported = reportedBy(request, stored, now());
  if (listChangedTopics(stored, reported, now()).length > 0) return false;
  return heartbeats.add(stored, reported.seq, now());
}

async function storeReport(
  context: Context,
  mattressId: string,
  request: SyncRequest,
): Promise<void> {
  await context.heartbeats.storeFor(mattressId);
  return context.write(async (trx) => {
    const locked = (await lockMattress(trx, 'id', mattressId))!;
    const now = context.now();
    const stored = await recoverFromController(trx, locked, request, now);
    const reported = reportedBy(request, stored, now);
    const { firmware, seq, state, report } = reported;
    await updateMattress(trx, mattressId, { firmware, seq, state, report, lastSeenAt: now });
    if (!isLinked(stored)) return;

    const since = Math.max(stored.lastSeenAt ?? 0, stored.linkedAt);
    if (!isOnline(since, now))
      await insertOfflineSpell(trx, { linkId: stored.linkId, since, until: now });
    if (report !== stored.report) await recordAllRuns(trx, stored, now);
    await storeAcks(trx, stored, request.acks, now);
    const topics = listChangedTopics(stored, reported, now);
    const isLate = isOvertaken(request, stored, now);
    if (await storeEvents(trx, stored, request, isLate, now)) topics.push('history');
    announce(trx, stored.ownerId, topics);
    if (topics.length > 0) wakeOnCommit(trx, mattressId);
  });
}

/** Stores what the call reports. `before` is the mattress as it was when the call came. */
export async function storeCall(
  context: Context,
  before: MattressRow,
  request: SyncRequest,
): Promise<void> {
  if (request.held) checkZone(request.held.timeZone, 'held.timeZone');
  if (!storeIfHeartbeat(context, before, request)) await storeReport(context, before.id, request);
}
