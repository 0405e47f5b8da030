import type { SyncAnswer, SyncRequest, Topic } from '@smart-mattress/contract';
import { isOnline, toIso, type Instant } from '@smart-mattress/domain';

import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import { listUndelivered, storeAcks } from '../commands/service';
import type { Context } from '../context';
import type { MattressRow } from '../db/schema';
import type { WaitLimit } from '../db/wakeups';
import { storeEvents } from '../history/service';
import { EMPTY_REPORT, isLinked, type PlanReport } from '../mattresses/mattress';
import { findMattress, lockMattress, updateMattress } from '../mattresses/queries';
import { isPlanOfLink, planOf } from './plan';

type Reported = Pick<MattressRow, 'firmware' | 'seq' | 'state' | 'report'>;

function inUtc(instant: string | null): string | null {
  return instant && toIso(Date.parse(instant));
}

/** The columns to store. A call that arrives after a later one is ignored. */
function reportedBy(
  { firmware, seq, state, held, refused }: SyncRequest,
  stored: MattressRow,
): Reported {
  if (seq !== undefined && seq < stored.seq) return stored;
  return {
    firmware,
    seq: seq ?? stored.seq,
    state: JSON.stringify({
      ...state,
      snoozedUntil: inUtc(state.snoozedUntil),
      motionEndsAt: inUtc(state.motionEndsAt),
      heatEndsAt: inUtc(state.heatEndsAt),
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
  const reported = reportedBy(request, stored);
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
    const reported = reportedBy(request, stored);
    const { firmware, seq, state, report } = reported;
    await updateMattress(trx, mattressId, { firmware, seq, state, report, lastSeenAt: now });
    if (!isLinked(stored)) return;

    await storeAcks(trx, stored, request.acks, now);
    const topics = listChangedTopics(stored, reported, now);
    if (await storeEvents(trx, stored, request.events, now)) topics.push('history');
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
    };
    return { answer, isNews: answer.plan !== null || answer.commands.length > 0 };
  });
}
