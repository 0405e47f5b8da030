import { DAY_STARTS_AT } from '../sleep';
import { toWallTime, type Instant, type LocalDate, type UtcOffsets } from '../time';

/** From worst to best. */
export const RATINGS = [1, 2, 3, 4, 5] as const;

/** The morning to ask about: none before the day has started, or on the day of linking. */
export function checkInDate(
  now: Instant,
  offsets: UtcOffsets,
  linkedAt: Instant,
): LocalDate | null {
  const { date, time } = toWallTime(offsets, now);
  return time >= DAY_STARTS_AT && date > toWallTime(offsets, linkedAt).date ? date : null;
}
