import { randomUUID } from 'node:crypto';

import type { ClaimRequest, Device, Topic } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { ApiError } from '../ApiError';
import { limitAttempts, pairingLimits } from '../attempts/service';
import { todayIn } from '../calendar/calendar';
import { checkZone } from '../calendar/zones';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { Trx } from '../db/schema';
import { wakeOnCommit } from '../db/store';
import {
  isLinked,
  ownerlessColumns,
  requireLinked,
  type LinkedMattress,
} from '../mattresses/mattress';
import {
  closeLink,
  findMattress,
  lockMattress,
  openLink,
  replaceAwayRange,
  updateMattress,
} from '../mattresses/queries';
import { recordAllRuns } from '../schedules/askedRuns';
import { deleteAllSchedules } from '../schedules/queries';
import { lockRegistered } from './registry';
import { toDevice } from './service';

const DEFAULT_NAME = { ja: 'マットレス', en: 'Mattress' };
const LINK_TOPICS: Topic[] = ['device', 'schedules', 'history', 'savings'];

export async function claimMattress(
  context: Context,
  ownerId: string,
  claim: Required<ClaimRequest>,
  address: string,
): Promise<Device> {
  const timeZone = checkZone(claim.timeZone, 'timeZone');
  const claimed = await limitAttempts(
    context,
    pairingLimits(ownerId, claim.serial, address),
    async (trx) => {
      const mattress = await lockMattress(trx, 'serial', claim.serial);
      if (mattress && isLinked(mattress)) {
        if (mattress.ownerId === ownerId) return mattress;
        throw new ApiError('already_linked', 'This mattress is already linked to another account');
      }
      const { locale } = await lockAccount(trx, ownerId);
      if (await findMattress(trx, 'ownerId', ownerId)) {
        throw new ApiError('has_mattress', 'This account already has a mattress. Unlink it first');
      }
      if (mattress?.pairingCode !== claim.pairingCode) return null;

      const link = {
        ownerId,
        linkId: randomUUID(),
        linkedAt: context.now(),
        name: DEFAULT_NAME[locale],
        timeZone,
        pairingCode: null,
      };
      const linked = { ...mattress, ...link };
      await updateMattress(trx, mattress.id, link);
      await openLink(trx, linked);
      await announce(trx, ownerId, LINK_TOPICS);
      wakeOnCommit(trx, mattress.id);
      return linked;
    },
  );
  if (!claimed) throw new ApiError('wrong_code', 'The serial number or pairing code is wrong');
  return toDevice(claimed, context.now());
}

async function unlink(trx: Trx, mattress: LinkedMattress, now: Instant): Promise<void> {
  const { id, ownerId, linkId, timeZone } = mattress;
  await recordAllRuns(trx, mattress, now);
  await updateMattress(trx, id, ownerlessColumns());
  await closeLink(trx, linkId, now);
  await deleteAllSchedules(trx, mattress);
  await replaceAwayRange(trx, ownerId, null, todayIn(timeZone, now));
  await announce(trx, ownerId, LINK_TOPICS);
  wakeOnCommit(trx, id);
}

export function unlinkMattress({ write, now }: Context, ownerId: string): Promise<void> {
  return write(async (trx) =>
    unlink(trx, requireLinked(await lockMattress(trx, 'ownerId', ownerId)), now()),
  );
}

export function releaseMattress({ write, now }: Context, serial: string): Promise<void> {
  return write(async (trx) => {
    const mattress = await lockRegistered(trx, serial);
    if (isLinked(mattress)) await unlink(trx, mattress, now());
  });
}
