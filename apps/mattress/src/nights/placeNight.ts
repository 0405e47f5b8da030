import type { RecordingUpload } from '@smart-mattress/contract';
import { shiftDate, closesAt, EPOCH_MS, JOIN_GAP_MS, lastNightAt } from '@smart-mattress/domain';
import { MINUTE_MS, MINUTES_PER_DAY, nightOf } from '@smart-mattress/domain';
import { toInstant, toIso, toTimeOfDay } from '@smart-mattress/domain';
import type { Instant, LocalDate, UtcOffsets } from '@smart-mattress/domain';

import type { Span } from '../storage/recordings';
import type { Night } from './night';

/** What decides where a night can go. */
export interface Diary {
  now: Instant;
  utcOffsets: UtcOffsets;
  recorded: readonly Span[];
}

/** At its bedtime, or as much earlier as it takes to be over, with its comment due, by now. */
function spanOn(night: Night, date: LocalDate, { now, utcOffsets }: Diary): Span {
  const length = night.stages.length * EPOCH_MS;
  const bedDate = shiftDate(date, Math.floor(night.bedtimeMin / MINUTES_PER_DAY));
  const bedtime = toInstant(utcOffsets, bedDate, toTimeOfDay(night.bedtimeMin));
  const thisMinute = now - (now % MINUTE_MS);
  const end = Math.min(bedtime + length, thisMinute);
  const to = closesAt(end, utcOffsets) <= now ? end : thisMinute - JOIN_GAP_MS;
  return { from: to - length, to };
}

/** Null when it would share that night with another recording, or join one. */
export function placeOn(night: Night, date: LocalDate, diary: Diary): RecordingUpload | null {
  const { from, to } = spanOn(night, date, diary);
  const collides = (other: Span): boolean =>
    nightOf(other.from, diary.utcOffsets) === date ||
    (other.from - to <= JOIN_GAP_MS && from - other.to <= JOIN_GAP_MS);
  if (nightOf(from, diary.utcOffsets) !== date || diary.recorded.some(collides)) return null;
  const { stages, movement, simulated } = night;
  return { inBedAt: toIso(from), stages, movement, simulated };
}

/** On last night if that is free, otherwise on the latest free night, so it always adds points. */
export function placeOnFreeNight(night: Night, diary: Diary): RecordingUpload {
  for (let date = lastNightAt(diary.now, diary.utcOffsets, null); ; date = shiftDate(date, -1)) {
    const recording = placeOn(night, date, diary);
    if (recording) return recording;
  }
}
