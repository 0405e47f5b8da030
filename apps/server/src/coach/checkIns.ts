import type { CheckIn, CheckInRequest } from '@smart-mattress/contract';
import { nightBefore } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import type { Context } from '../context';
import { digestOf } from '../hashing';
import { announceNights } from '../nights/service';
import { upsertCheckIn } from './queries';
import { requestRewrites } from './service';

/** A second rating for the same morning takes the place of the first. It travels with its night. */
export async function saveCheckIn(
  { write, now }: Context,
  ownerId: string,
  { date, rating }: CheckInRequest,
): Promise<CheckIn> {
  await write(async (trx) => {
    const account = await lockAccount(trx, ownerId);
    await upsertCheckIn(trx, { ownerId, date, rating });
    const nightOf = nightBefore(date);
    await announceNights(trx, account, [nightOf], now());
    await requestRewrites(trx, { ownerId, nightOf }, now());
  });
  return { id: digestOf('checkIn', ownerId, date), ownerId, date, rating };
}
