import type { SyncAnswer, SyncRequest, Topic } from '@smart-mattress/contract';
import { isOnline, SECOND_MS, toIso, type Instant } from '@smart-mattress/domain';

import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import { listUndelivered, storeAcks } from '../commands/service';
import type { Context } from '../context';
import type { MattressRow } from '../db/schema';
import type { WaitLimit } from '../db/wakeups';
import { storeEvents } from '../history/storeEvents';
import { EMPTY_REPORT, isLinked, type PlanReport } from '../mattresses/mattress';
import { findMattress, lockMattress, updateMattress } from '../mattresses/queries';
import { recordAllRuns } from '../schedules/askedRuns';
import { isPlanOfLink, planOf } from './plan';

type Reported = Pick<MattressRow, 'firmware' | 'seq' | 'state' | 'report'>;

const CLOCK_SLACK_MS = 5 * SECOND_MS;

function inUtc(instant: string | null): string | null {
  return instant && toIso(Date.parse(instant));
}

/** Firmware may use its time as `seq`, so a stored one that is in the future came from a wrong clock. */
function isOvertaken({ seq }: SyncRequest, stored: MattressRow, now: Instant): boolean {
  if (seq === undefined || seq >= stored.seq) return false;
  const latest = now + CLOCK_SLACK_MS;
  return stored.seq <= latest || seq > latest;
}

/** The columns to store. A call that arrives after a later one is ignored. */
function reportedBy(request: SyncRequest, stored: MattressRow, now: Instant): Reported {
  if (isOvertaken(request, stored, now)) return stored;
  const { firmware, seq, state, held, refused } = request;
  const { alarm } = state;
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
    report: isPlanOfLink(held, stored.linkId)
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
async function storeIfHeartbeat(
  { db, heartbeats, now }: Context,
  mattressId: string,
  request: SyncRequest,
): Promise<boolean> {
  if (request.acks.length > 0 || request.events.length > 0) return false;
  const stored = (await findMattress(db, 'id', mattressId))!;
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
    const stored = (await lockMattress(trx, 'id', mattressId))!;
    const now = context.now();
    const reported = reportedBy(request, stored, now);
    const { firmware, seq, state, report } = reported;
    await updateMattress(trx, mattressId, { firmware, seq, state, report, lastSeenAt: now });
    if (!isLinked(stored)) return;

    if (report !== stored.report) await recordAllRuns(trx, stored, now);
    await storeAcks(trx, stored, request.acks, now);
    const topics = listChangedTopics(stored, reported, now);
    const isLate = isOvertaken(request, stored, now);
    if (await storeEvents(trx, stored, request, isLate, now)) topics.push('history');
    await announce(trx, stored.ownerId, topics);
  });
}

export async function sync(
  context: Context,
  mattressId: string,
  request: SyncRequest,
  waitLimit: WaitLimit,
): Promise<SyncAnswer> {
  const { db, wakeups } = context;
  if (request.held) checkZone(request.held.timeZone, 'held.timeZone');
  if (!(await storeIfHeartbeat(context, mattressId, request)))
    await storeReport(context, mattressId, request);
  const heldVersion = request.held?.version;
  return wakeups.waitForNews(mattressId, waitLimit, async () => {
    const mattress = (await findMattress(db, 'id', mattressId))!;
    const now = context.now();
    const plan = await planOf(db, mattress, now);
    const answer = {
      serverTime: toIso(now),
      pairingCode: mattress.pairingCode,
      commands: isLinked(mattress) ? await listUndelivered(db, mattress.linkId, now) : [],
      plan: plan.version === heldVersion ? null : plan,
      overtakenBy: isOvertaken(request, mattress, now) ? mattress.seq : undefined,
    };
    return { answer, isNews: answer.plan !== null || answer.commands.length > 0 };
  });
}
