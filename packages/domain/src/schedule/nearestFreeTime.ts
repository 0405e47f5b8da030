import { MINUTES_PER_DAY, toMinutes, toTimeOfDay, toWallTime } from '../time';
import type { Instant, TimeOfDay, UtcOffsets } from '../time';
import { findRefusal } from './findRefusal';
import { hasRunOn } from './occurrences';
import { isRunAhead } from './once';
import type { IdentifiedSchedule } from './schedule';

/**
 * The time closest to the draft's at which it could be saved, on the same days and without losing
 * a run that is still to come today. Of two it takes the earlier, since a late alarm is worse.
 * Null when no time helps, as at the limit.
 */
export function nearestFreeTime(
  draft: IdentifiedSchedule,
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
  stepMin = 1,
): TimeOfDay | null {
  const today = toWallTime(offsets, now).date;
  const runsLaterToday = hasRunOn(draft, today) && isRunAhead(draft, today, offsets, now);
  const wanted = toMinutes(draft.time);
  for (let distance = 0; distance < MINUTES_PER_DAY; distance += stepMin) {
    for (const minutes of [wanted - distance, wanted + distance]) {
      if (minutes < 0 || minutes >= MINUTES_PER_DAY) continue;
      const retimed = { ...draft, time: toTimeOfDay(minutes) };
      if (runsLaterToday && !isRunAhead(retimed, today, offsets, now)) continue;
      const refusal = findRefusal(retimed, saved, offsets, now);
      if (refusal === null) return retimed.time;
      if (refusal.code === 'schedule_limit') return null;
    }
  }
  return null;
}
