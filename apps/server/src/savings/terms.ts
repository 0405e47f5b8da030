import type { SavingsTerms } from '@smart-mattress/contract';

import type { Db } from '../db/schema';

export async function readTerms(db: Db, ownerId: string): Promise<SavingsTerms> {
  const [goals, away] = await Promise.all([
    db
      .selectFrom('monthlyGoals')
      .select(['month', 'points'])
      .where('ownerId', '=', ownerId)
      .orderBy('month')
      .execute(),
    db
      .selectFrom('awayRanges')
      .select(['fromDate as from', 'toDate as to'])
      .where('ownerId', '=', ownerId)
      .orderBy('fromDate')
      .execute(),
  ]);
  return { goals, away };
}
