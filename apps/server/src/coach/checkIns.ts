import type { CheckIn, CheckInRequest } from '@smart-mattress/contract';

import type { Context } from '../context';
import { digestOf } from '../hashing';
import { upsertCheckIn } from './queries';

/** A second rating for the same morning takes the place of the first. */
export async function saveCheckIn(
  { write }: Context,
  ownerId: string,
  { date, rating }: CheckInRequest,
): Promise<CheckIn> {
  await write((trx) => upsertCheckIn(trx, { ownerId, date, rating }));
  return { id: digestOf('checkIn', ownerId, date), ownerId, date, rating };
}
