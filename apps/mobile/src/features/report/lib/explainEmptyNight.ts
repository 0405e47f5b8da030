import type { Device } from '@smart-mattress/contract';
import { awayRangeOn, nightOf } from '@smart-mattress/domain';
import type { AwayRange, Instant, LocalDate } from '@smart-mattress/domain';

type Mattress = Pick<Device, 'online' | 'lastSeenAt' | 'linkedAt' | 'utcOffsets'>;

/** Why a night has no session, as far as the app knows. */
export function explainEmptyNight(
  date: LocalDate,
  mattress: Mattress | null,
  away: readonly AwayRange[],
  now: Instant,
): 'away' | 'offline' | 'notYet' | null {
  if (awayRangeOn(date, away)) return 'away';
  if (!mattress) return null;
  const { online, lastSeenAt, linkedAt, utcOffsets } = mattress;
  // A mattress that was heard from after the night had its chance to send it.
  const lastHeardOn = nightOf(Date.parse(lastSeenAt ?? linkedAt), utcOffsets);
  if (!online && lastHeardOn <= date) return 'offline';
  return nightOf(now, utcOffsets) <= date ? 'notYet' : null;
}
