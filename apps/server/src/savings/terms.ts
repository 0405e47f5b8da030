import type { SavingsTerms } from '@smart-mattress/contract';
import { daysBetween, markAway, MAX_AWAY_MARK_DAYS, type AwayMark } from '@smart-mattress/domain';

import { lockAccount } from '../accounts/queries';
import { invalidField } from '../ApiError';
import { todayIn } from '../calendar/calendar';
import { announce } from '../changes/announce';
import type { Context } from '../context';
import { latestZoneOf } from '../mattresses/queries';
import { deleteMarkedRangesNear, insertMarkedRange } from './queries';
import { listAwayRanges, listGoals, listWishes } from './queries';
import { fillWishes } from './wishes';

export function getTerms({ readSnapshot, now }: Context, ownerId: string): Promise<SavingsTerms> {
  return readSnapshot(async (db) => ({
    goals: await listGoals(db, ownerId),
    away: await listAwayRanges(db, 'awayRanges', ownerId),
    markedAway: await listAwayRanges(db, 'markedAwayRanges', ownerId),
    wishes: await fillWishes(db, ownerId, await listWishes(db, ownerId), now()),
  }));
}

export function saveAwayMark(
  { write, now }: Context,
  ownerId: string,
  mark: AwayMark,
): Promise<void> {
  return write(async (trx) => {
    await lockAccount(trx, ownerId);
    const today = todayIn(await latestZoneOf(trx, ownerId), now());
    if (mark.to <= mark.from) throw invalidField('to', 'must be after `from`');
    if (mark.to > today) throw invalidField('to', 'must not be after today');
    if (daysBetween(mark.from, today) > MAX_AWAY_MARK_DAYS) {
      throw invalidField('from', `must be within the last ${MAX_AWAY_MARK_DAYS} days`);
    }
    const near = await deleteMarkedRangesNear(trx, ownerId, mark);
    for (const range of markAway(near, mark)) await insertMarkedRange(trx, ownerId, range);
    announce(trx, ownerId, ['savings']);
  });
}
