import type { CheckIn, CheckInRequest } from '@smart-mattress/contract';

import type { Context } from '../context';
import { digestOf } from '../hashing';

/** A second rating for the same morning takes the place of the first. */
export async function saveCheckIn(
  { write }: Context,
  ownerId: string,
  { date, rating }: CheckInRequest,
): Promise<CheckIn> {
  await write((trx) =>
    trx
      .insertInto('checkIns')
      .values({ ownerId, date, rating })
      .onConflict((conflict) => conflict.columns(['ownerId', 'date']).doUpdateSet({ rating }))
      .execute(),
  );
  return { id: digestOf('checkIn', ownerId, date), ownerId, date, rating };
}
