import type { CheckIn, CheckInRequest } from '@smart-mattress/contract';
import { nightBefore } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import type { Context } from '../context';
import { digestOf } from '../hashing';
import { listRatings } from '../nights/queries';
import { announceNights } from '../nights/service';
import { upsertCheckIn } from './queries';
import { requestRewrites } from './service';

/** A second rating for the same morning replaces the first, unless `ifUnrated`. It travels with its night. */
export async function saveCheckIn(
  { write, now }: Context,
  ownerId: string,
  { date, rating, ifUnrated }: CheckInRequest,
): Promise<CheckIn> {
  const kept = await write(async (trx) => {
    const account = await lockAccount(trx, ownerId);
    const [earlier] = ifUnrated ? await listRatings(trx, ownerId, [date]) : [];
    if (earlier) return earlier.rating;
    await upsertCheckIn(trx, { ownerId, date, rating });
    const nightOf = nightBefore(date);
    await announceNights(trx, account, [nightOf], now());
    await requestRewrites(trx, { ownerId, nightOf }, now());
    return rating;
  });
  return { id: digestOf('checkIn', ownerId, date), ownerId, date, rating: kept };
}
