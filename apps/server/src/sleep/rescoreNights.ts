import { scoreSessions, toNight, type Instant, type TimeSpan } from '@smart-mattress/domain';

import { announce } from '../changes/announce';
import { requestComment } from '../coach/service';
import type { AccountRow, Trx } from '../db/schema';
import { announceNights, listSummaries } from '../nights/service';
import { replaceEntry } from '../savings/service';
import { deriveSessions } from './deriveSessions';

/** Brings sessions, points and comments in line with what changed in that time. `account` is locked. */
export async function rescoreNights(
  trx: Trx,
  account: AccountRow,
  changed: TimeSpan,
  now: Instant,
): Promise<void> {
  const ownerId = account.id;
  const dates = await deriveSessions(trx, ownerId, changed);
  if (dates.length === 0) return;
  let { balance } = account;
  for (const date of dates) {
    const night = toNight(date, scoreSessions(await listSummaries(trx, ownerId, [date])));
    balance += await replaceEntry(trx, ownerId, night, now);
    await requestComment(trx, ownerId, night, now);
  }
  await announceNights(trx, { ...account, balance }, dates, now);
  announce(trx, ownerId, ['savings']);
}
