import { STAMP_DAYS, USUAL_NIGHTS } from '@smart-mattress/domain';
import type { Ledger, Night } from '@smart-mattress/domain';

import { LAST_DATE, type NightReader } from '@/storage/nightReader';

/** Enough to give the oldest stamp its usual, though some nights are only naps. */
const NIGHTS_READ_IN_FULL = STAMP_DAYS + 2 * USUAL_NIGHTS;

interface LedgerAndNights {
  ledger: Ledger;
  /** Newest first. */
  recent: Night[];
}

/** Every entry, and the sessions of the newest nights only. */
export async function readLedger(nights: NightReader): Promise<LedgerAndNights | null> {
  const [overview, entries, recent] = await Promise.all([
    nights.overview(),
    nights.entries(),
    nights.before(LAST_DATE, NIGHTS_READ_IN_FULL),
  ]);
  return overview ? { ledger: { ...entries, balance: overview.balance }, recent } : null;
}
