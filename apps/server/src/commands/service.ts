import { randomUUID } from 'node:crypto';

import type {
  Command,
  CommandAck,
  CommandAction,
  DeliveredCommand,
} from '@smart-mattress/contract';
import { COMMAND_LIFETIME_MS, DAY_MS, isOnline, toIso, type Instant } from '@smart-mattress/domain';

import { readAccountWithGoal } from '../accounts/queries';
import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { CommandRow, Db, Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import type { WaitLimit } from '../db/wakeups';
import { requireLinked, type LinkedMattress } from '../mattresses/mattress';
import { findMattress, lockMattress } from '../mattresses/queries';
import { reportedStateOf } from '../mattresses/reportedState';
import { requireMembership } from '../requireMembership';
import {
  deleteCommandsBefore,
  findCommand,
  insertCommand,
  listInFlight,
  updateCommand,
} from './queries';

function toDelivered(row: CommandRow): Required<DeliveredCommand> {
  const { id, kind, payload, sentAt, expiresAt } = row;
  return {
    id,
    kind,
    payload: JSON.parse(payload),
    sentAt: toIso(sentAt),
    expiresAt: toIso(expiresAt),
  };
}

function statusOf({ progress, expiresAt }: CommandRow, now: Instant): Command['status'] {
  if (progress === 'acked' || progress === 'failed') return progress;
  return now < expiresAt ? 'pending' : 'timeout';
}

function toCommand(row: CommandRow, deviceId: string, now: Instant): Command {
  return {
    ...toDelivered(row),
    deviceId,
    status: statusOf(row, now),
    ackedAt: row.ackedAt === null ? null : toIso(row.ackedAt),
  };
}

/** The mattress keeps ringing and heating for a lapsed member, who must be able to end both. */
function needsMembership(action: CommandAction): boolean {
  return action.kind === 'setHeater' ? action.payload.on : action.kind !== 'stop';
}

export async function sendCommand(
  context: Context,
  ownerId: string,
  request: CommandAction & { expiresAt?: string },
): Promise<Command> {
  const { kind, payload, expiresAt } = request;
  if (needsMembership(request)) requireMembership(await readAccountWithGoal(context.db, ownerId));
  return context.write(async (trx) => {
    const mattress = requireLinked(await lockMattress(trx, 'ownerId', ownerId));
    const { id: mattressId, linkId, lastSeenAt } = mattress;
    const now = context.now();
    if (!isOnline(lastSeenAt, now))
      throw new ApiError('mattress_offline', 'The mattress is offline');
    // Firmware that does not know the kind could reject the whole answer that carries it.
    if (kind === 'tryStrength' && reportedStateOf(mattress, now).trialStrength === null) {
      throw new ApiError('not_supported', 'This mattress’s firmware cannot try a strength');
    }
    const inFlight = await listInFlight(trx, linkId, now);
    if (inFlight.some((other) => other.kind === kind)) {
      throw new ApiError(
        'command_in_flight',
        'The mattress has not answered the last such command',
      );
    }
    const row: CommandRow = {
      id: randomUUID(),
      linkId,
      ordinal: (inFlight.at(-1)?.ordinal ?? 0) + 1,
      kind,
      payload: JSON.stringify(payload),
      progress: 'sent',
      sentAt: now,
      // The phone only estimates our clock, so a later time is cut short rather than refused.
      expiresAt: Math.min(expiresAt ? Date.parse(expiresAt) : Infinity, now + COMMAND_LIFETIME_MS),
      ackedAt: null,
    };
    const motion = inFlight.find((other) => other.kind === 'setMotion');
    if (motion && kind === 'stop' && row.expiresAt > now) {
      await updateCommand(trx, motion, { progress: 'failed' });
      wakeOnCommit(trx, ownerId);
    }
    await deleteCommandsBefore(trx, linkId, now - DAY_MS);
    await insertCommand(trx, row);
    wakeOnCommit(trx, mattressId);
    return toCommand(row, mattressId, now);
  });
}

export async function waitForCommand(
  { db, wakeups, now }: Context,
  ownerId: string,
  id: string,
  waitLimit: WaitLimit,
): Promise<Command> {
  const mattress = requireLinked(await findMattress(db, 'ownerId', ownerId));
  return wakeups.waitForNews(ownerId, waitLimit, async () => {
    const row = await findCommand(db, mattress.linkId, id);
    if (!row) throw new ApiError('not_found', 'No such command');
    const answer = toCommand(row, mattress.id, now());
    return { answer, isNews: answer.status !== 'pending', staleInMs: row.expiresAt - now() };
  });
}

export async function listUndelivered(
  db: Db,
  linkId: string,
  now: Instant,
): Promise<DeliveredCommand[]> {
  return (await listInFlight(db, linkId, now))
    .filter(({ progress }) => progress === 'sent')
    .map(toDelivered);
}

/** An outcome is final: an ack that comes after the timeout, or after another, changes nothing. */
export async function storeAcks(
  trx: Trx,
  { linkId, ownerId }: LinkedMattress,
  acks: CommandAck[],
  now: Instant,
): Promise<void> {
  if (acks.length === 0) return;
  for (const command of await listInFlight(trx, linkId, now)) {
    const own = acks.filter(({ id }) => id === command.id);
    const ack = own.find(({ status }) => status !== 'received') ?? own[0];
    if (!ack) continue;
    await updateCommand(trx, command, {
      progress: ack.status,
      ackedAt: ack.status === 'acked' ? now : null,
    });
    wakeOnCommit(trx, ownerId);
  }
}
