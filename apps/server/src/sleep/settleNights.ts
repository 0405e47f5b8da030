import { pickScored, type Instant } from '@smart-mattress/domain';

import { updateAccount } from '../accounts/queries';
import { announce } from '../changes/announce';
import { settleComment } from '../coach/service';
import type { AccountRow, SessionRow, Trx } from '../db/schema';
import { settleEntry } from '../savings/service';
import { listSessions, markNightChanged } from './queries';

/** Scores again each night that gained, changed or lost a session. `account` is locked. */
export async function settleNights(
  trx: Trx,
  account: AccountRow,
  touched: Pick<SessionRow, 'id' | 'nightOf'>[],
  now: Instant,
): Promise<void> {
  if (touched.length === 0) return;
  const ownerId = account.id;
  let { balance, nightSeq } = account;
  for (const nightOf of new Set(touched.map((session) => session.nightOf))) {
    const sessions = await listSessions(trx, ownerId, [nightOf]);
    const scored = pickScored(sessions);
    const { before, after } = await settleEntry(trx, { ownerId, nightOf, sessions, scored }, now);
    balance += (after?.points ?? 0) - (before?.points ?? 0);
    // Following the clock, it passes the cursors that were given out before a restore from backup.
    nightSeq = Math.max(nightSeq + 1, Math.floor(now));
    await markNightChanged(trx, ownerId, nightOf, nightSeq);
    await settleComment(trx, { ownerId, nightOf }, scored, now);
  }
  await updateAccount(trx, ownerId, { balance, nightSeq });
  await announce(trx, ownerId, ['sessions', 'savings']);
}
