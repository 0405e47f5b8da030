import { shiftDate, STAMP_DAYS, sumPoints, USUAL_NIGHTS } from '@smart-mattress/domain';
import type { Earning, Ledger, Night, Wish } from '@smart-mattress/domain';

import { LAST_DATE, type NightReader } from '@/storage/nightReader';

/** Enough to give the oldest stamp its usual, though some nights are only naps. */
const NIGHTS_READ_IN_FULL = STAMP_DAYS + 2 * USUAL_NIGHTS;
const DAYS_READ_AT_ONCE = 366;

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

/** Newest first. It stops once the wish is full, so it does not grow with the history. */
export async function readWishEntries(
  nights: NightReader,
  wish: Pick<Wish, 'from' | 'points'>,
): Promise<Earning[]> {
  const { oldestNight, newestNight } = (await nights.overview()) ?? {};
  if (!oldestNight || !newestNight) return [];
  const entries: Earning[] = [];
  let from = wish.from > oldestNight ? wish.from : oldestNight;
  while (from <= newestNight && sumPoints(entries) < wish.points) {
    const year = await nights.entries(from, shiftDate(from, DAYS_READ_AT_ONCE - 1));
    entries.unshift(...year.entries);
    from = shiftDate(from, DAYS_READ_AT_ONCE);
  }
  return entries;
}
