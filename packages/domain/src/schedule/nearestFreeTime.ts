import { MINUTES_PER_DAY, toMinutes, toTimeOfDay } from '../time';
import type { Instant, TimeOfDay, UtcOffsets } from '../time';
import { withDatesFixed } from './fields';
import { findRefusal } from './findRefusal';
import type { IdentifiedSchedule } from './schedule';

/**
 * The time closest to the draft's, on the same day, at which it could be saved; of two, the
 * earlier, as a late alarm is the worse one. Null when no time helps, as at the limit.
 */
export function nearestFreeTime(
  draft: IdentifiedSchedule,
  saved: readonly IdentifiedSchedule[],
  offsets: UtcOffsets,
  now: Instant,
  stepMin = 1,
): TimeOfDay | null {
  const wanted = toMinutes(draft.time);
  for (let distance = 0; distance < MINUTES_PER_DAY; distance += stepMin) {
    for (const minutes of [wanted - distance, wanted + distance]) {
      if (minutes < 0 || minutes >= MINUTES_PER_DAY) continue;
      const time = toTimeOfDay(minutes);
      const moved = withDatesFixed({ ...draft, time, onceOn: null }, offsets, now);
      const refusal = findRefusal({ ...moved, id: draft.id }, saved, offsets, now);
      if (refusal === null) return time;
      if (refusal.code === 'schedule_limit') return null;
    }
  }
  return null;
}
