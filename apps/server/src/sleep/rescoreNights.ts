import { pickScored, type Instant } from '@smart-mattress/domain';

import { updateAccount } from '../accounts/queries';
import { announce } from '../changes/announce';
import { requestComment } from '../coach/service';
import type { AccountRow, SessionRow, Trx } from '../db/schema';
import { replaceEntry } from '../savings/service';
import { listSessions, markNightChanged } from './queries';

/** Scores again each night that gained, changed or lost a session. `account` is locked. */
export async function rescoreNights(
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
    const { before, after } = await replaceEntry(trx, { ownerId, nightOf, sessions, scored }, now);
    balance += (after?.points ?? 0) - (before?.points ?? 0);
    // It follows the clock, so that after a restore it still exceeds every cursor that phones hold.
    nightSeq = Math.max(nightSeq + 1, Math.floor(now));
    await markNightChanged(trx, ownerId, nightOf, nightSeq);
    await requestComment(trx, { ownerId, nightOf }, scored, now);
  }
  await updateAccount(trx, ownerId, { balance, nightSeq });
  await announce(trx, ownerId, ['sessions', 'savings']);
}
