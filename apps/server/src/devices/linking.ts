import type { ClaimRequest, Device } from '@smart-mattress/contract';

import { lockAccount } from '../accounts/queries';
import { ApiError } from '../ApiError';
import { limitAttempts, pairingLimits } from '../attempts/service';
import { checkZone } from '../calendar/zones';
import type { Context } from '../context';
import type { MattressRow } from '../db/schema';
import { isLinked, lostPlanOf, requireLinked } from '../mattresses/mattress';
import { closeLink, findMattress, listLinks, lockMattress } from '../mattresses/queries';
import { endLink, freeMattress, startLink, unlink } from './linkChanges';
import { lockRegistered } from './registry';
import { toDevice } from './service';

const DEFAULT_NAME = { ja: 'マットレス', en: 'Mattress' };

export async function claimMattress(
  context: Context,
  ownerId: string,
  claim: Required<ClaimRequest>,
  address: string,
): Promise<Device> {
  const timeZone = checkZone(claim.timeZone, 'timeZone');
  const limits = pairingLimits(ownerId, claim.serial, address);
  const claimed = await limitAttempts(context, limits, async (trx) => {
    const mattress = await lockMattress(trx, 'serial', claim.serial);
    if (mattress && isLinked(mattress)) {
      if (mattress.ownerId === ownerId) return mattress;
      throw new ApiError('already_linked', 'This mattress is already linked to another account');
    }
    const owner = await lockAccount(trx, ownerId);
    if (await findMattress(trx, 'ownerId', ownerId)) {
      throw new ApiError('has_mattress', 'This account already has a mattress. Unlink it first');
    }
    if (mattress?.pairingCode !== claim.pairingCode) return null;
    const settings = {
      name: DEFAULT_NAME[owner.locale],
      timeZone,
      awayFrom: null,
      awayTo: null,
      settingsSavedAt: null,
    };
    return startLink(trx, mattress, owner, settings, context.now());
  });
  if (!claimed) throw new ApiError('wrong_code', 'The serial number or pairing code is wrong');
  return toDevice(claimed, context.now());
}

export function unlinkMattress({ write, now }: Context, ownerId: string): Promise<void> {
  return write(async (trx) =>
    unlink(trx, requireLinked(await lockMattress(trx, 'ownerId', ownerId)), 'unlinked', now()),
  );
}

export function releaseMattress({ write, now }: Context, serial: string): Promise<void> {
  return write(async (trx) => {
    const mattress = await lockRegistered(trx, serial);
    if (isLinked(mattress)) return unlink(trx, mattress, 'released', now());
    if (lostPlanOf(mattress)) await freeMattress(trx, mattress.id);
    // The seller may have unlinked it only after the buyer had slept on it.
    const last = (await listLinks(trx, mattress.id)).at(-1);
    if (last) await closeLink(trx, last.id, { unlinkedAt: last.unlinkedAt, isReleased: 1 });
  });
}

export function replaceMattress(
  { write, now }: Context,
  oldSerial: string,
  newSerial: string,
): Promise<void> {
  return write(async (trx) => {
    const locked = new Map<string, MattressRow>();
    // In a fixed order, so that two replacements cannot deadlock.
    for (const serial of [oldSerial, newSerial].sort())
      locked.set(serial, await lockRegistered(trx, serial));
    const [old, replacement] = [locked.get(oldSerial)!, locked.get(newSerial)!];
    if (!isLinked(old)) throw new ApiError('not_linked', 'The mattress to replace has no owner');
    if (isLinked(replacement)) throw new ApiError('already_linked', 'The replacement has an owner');
    const { name, timeZone, awayFrom, awayTo } = old;
    // What fell due while the old controller was in touch has run there, and must not ring again late.
    const settingsSavedAt = Math.max(old.settingsSavedAt ?? 0, old.lastSeenAt ?? 0);
    const settings = { name, timeZone, awayFrom, awayTo, settingsSavedAt };
    const owner = await lockAccount(trx, old.ownerId);
    await endLink(trx, old, 'unlinked', now());
    await startLink(trx, replacement, owner, settings, now());
  });
}
