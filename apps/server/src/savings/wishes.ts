import type { WishRequest } from '@smart-mattress/contract';
import { fillWish, findLastNight, findProvisionalNight } from '@smart-mattress/domain';
import { groupIntoNights, MAX_WISHES, shiftDate, sortWishes, toIso } from '@smart-mattress/domain';
import type { FilledWish, Instant, LocalDate, Night, Wish } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { ApiError } from '../ApiError';
import { calendarAt } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { latestZoneOf } from '../mattresses/queries';
import { listSummaries } from '../nights/service';
import { deleteWish, listPointsSince, listWishes, upsertWish } from './queries';

/** Enough to hold last night and tonight, in any time zone. */
async function listNightsAround(db: Db, ownerId: string, now: Instant): Promise<Night[]> {
  const utcDate = toIso(now).slice(0, 10);
  const range = { from: shiftDate(utcDate, -2), to: shiftDate(utcDate, 1) };
  return groupIntoNights(await listSummaries(db, ownerId, range));
}

async function findTonight(db: Db, ownerId: string, now: Instant): Promise<LocalDate> {
  const { utcOffsets } = calendarAt(await latestZoneOf(db, ownerId), now);
  const nights = await listNightsAround(db, ownerId, now);
  return shiftDate(findLastNight(nights, now, utcOffsets).date, 1);
}

/** Oldest first. */
export async function fillWishes(
  db: Db,
  ownerId: string,
  unordered: readonly Wish[],
  now: Instant,
): Promise<FilledWish[]> {
  const wishes = sortWishes(unordered);
  if (!wishes[0]) return [];
  const entries = await listPointsSince(db, ownerId, wishes[0].from);
  const provisional = findProvisionalNight(await listNightsAround(db, ownerId, now), now);
  const settled = entries.filter(({ nightOf }) => nightOf !== provisional);
  return wishes.map((wish) => fillWish(wish, settled));
}

export function saveWish(
  context: Context,
  ownerId: string,
  id: string,
  { name, points, from }: WishRequest,
): Promise<FilledWish> {
  return context.write(async (trx) => {
    await lockAccount(trx, ownerId);
    const now = context.now();
    const wishes = await listWishes(trx, ownerId);
    const stored = wishes.find((wish) => wish.id === id);
    if (!stored && wishes.length >= MAX_WISHES) {
      throw new ApiError('wish_limit', `An account keeps up to ${MAX_WISHES} wishes.`);
    }
    const firstNight = from ?? stored?.from ?? (await findTonight(trx, ownerId, now));
    const wish = { id, name, points, from: firstNight };
    await upsertWish(trx, ownerId, wish);
    announce(trx, ownerId, ['savings']);
    return (await fillWishes(trx, ownerId, [wish], now))[0]!;
  });
}

export function removeWish({ write }: Context, ownerId: string, id: string): Promise<void> {
  return write(async (trx) => {
    await lockAccount(trx, ownerId);
    await deleteWish(trx, ownerId, id);
    announce(trx, ownerId, ['savings']);
  });
}
