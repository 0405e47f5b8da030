import type { SyncAnswer, SyncRequest, Topic } from '@smart-mattress/contract';
import { isOnline, toIso } from '@smart-mattress/domain';

import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import { listUndelivered, storeAcks } from '../commands/service';
import type { Context } from '../context';
import type { MattressRow } from '../db/schema';
import type { Patience } from '../db/wakeups';
import { EMPTY_REPORT, isLinked, type PlanReport } from '../devices/mattress';
import { findMattress, lockMattress, updateMattress } from '../devices/queries';
import { storeEvents } from '../schedules/history';
import { isPlanOfLink, planOf } from './plan';

type Reported = Pick<MattressRow, 'firmware' | 'seq' | 'state' | 'report'>;

function inUtc(instant: string | null): string | null {
  return instant && toIso(Date.parse(instant));
}

/** A call that a later one has overtaken tells nothing new. */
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

function storeReport(context: Context, mattressId: string, request: SyncRequest): Promise<void> {
  return context.write(async (trx) => {
    const stored = (await lockMattress(trx, 'id', mattressId))!;
    const now = context.now();
    const { firmware, seq, state, report } = reportedBy(request, stored);
    await updateMattress(trx, mattressId, { firmware, seq, state, report, lastSeenAt: now });
    if (!isLinked(stored)) return;

    await storeAcks(trx, stored, request.acks, now);
    const topics: Topic[] = [];
    const isBack = !isOnline(stored.lastSeenAt, now);
    if (isBack || state !== stored.state || firmware !== stored.firmware) topics.push('device');
    if (report !== stored.report) topics.push('schedules');
    if (await storeEvents(trx, stored, request.events)) topics.push('history');
    await announce(trx, stored.ownerId, topics);
  });
}

export async function sync(
  context: Context,
  mattressId: string,
  request: SyncRequest,
  patience: Patience,
): Promise<SyncAnswer> {
  const { db, wakeups } = context;
  if (request.held) checkZone(request.held.timeZone, 'held.timeZone');
  await storeReport(context, mattressId, request);
  const heldVersion = request.held?.version;
  return wakeups.waitForNews(mattressId, patience, async () => {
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
