import type { SyncAnswer, SyncRequest } from '@smart-mattress/contract';
import { toIso, type Instant } from '@smart-mattress/domain';

import { listUndelivered } from '../commands/service';
import type { Context } from '../context';
import type { Db, MattressRow } from '../db/schema';
import type { PollResult, WaitLimit } from '../db/wakeups';
import { digestOf } from '../hashing';
import { lostPlanOf } from '../mattresses/mattress';
import { planOf } from './plan';
import { readSyncSource } from './queries';
import { isControllerAhead } from './recovery';
import { isOvertaken } from './service';

/** The little that is kept of a call while it waits. The mattress's fields are as the call found them. */
interface WaitingCall extends Pick<MattressRow, 'id' | 'pairingCode'> {
  reportDigest: string;
  seq: number | undefined;
  heldVersion: string | undefined;
}

type Answer = Omit<SyncAnswer, 'serverTime'>;

function reportDigestOf({ state, report }: MattressRow): string {
  return digestOf(state + report);
}

export function toWaitingCall(before: MattressRow, { seq, held }: SyncRequest): WaitingCall {
  const { id, pairingCode } = before;
  return { id, pairingCode, reportDigest: reportDigestOf(before), seq, heldVersion: held?.version };
}

async function readAnswer(db: Db, call: WaitingCall, now: Instant): Promise<PollResult<Answer>> {
  const source = await readSyncSource(db, call.id, now);
  const { mattress, mayHaveCommands } = source;
  const { pairingCode, uploadCount } = mattress;
  const plan = planOf(source, now);
  const commands = mayHaveCommands ? await listUndelivered(db, mattress.linkId!, now) : [];
  const hasNewPlan = plan.version !== call.heldVersion && !lostPlanOf(mattress);
  // The database may have gone back during this call, in a failover. The next call mends it.
  const isAhead = hasNewPlan && (await isControllerAhead(db, mattress, call.heldVersion));
  // An earlier call was stored while this one waited as a heartbeat, so it must be made again.
  const isOverwritten =
    mattress.seq < (call.seq ?? 0) && reportDigestOf(mattress) !== call.reportDigest;
  return {
    answer: {
      pairingCode,
      commands: isAhead ? [] : commands,
      plan: hasNewPlan && !isAhead ? plan : null,
      overtakenBy: isOvertaken(call, mattress, now) ? mattress.seq : undefined,
      uploadCount,
    },
    isNews: hasNewPlan || isOverwritten || commands.length > 0 || pairingCode !== call.pairingCode,
  };
}

export async function waitForAnswer(
  { db, wakeups, now }: Context,
  call: WaitingCall,
  waitLimit: WaitLimit,
): Promise<SyncAnswer> {
  let latest: Promise<PollResult<Answer>> | undefined;
  // The controller calls again at once, so a wait that runs out needs no further reading.
  const answer = await wakeups.waitForNews(call.id, waitLimit, (isLast) =>
    isLast && latest ? latest : (latest = readAnswer(db, call, now())),
  );
  return { serverTime: toIso(now()), ...answer };
}
