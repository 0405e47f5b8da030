import type { RecordingUpload } from '@smart-mattress/contract';
import { closesAt, JOIN_GAP_MS, lastNightAt, middleOf, shiftDate } from '@smart-mattress/domain';
import { MINUTE_MS, MINUTES_PER_DAY, NIGHT_JOIN_GAP_MS, nightOf } from '@smart-mattress/domain';
import { overlapMs, toInstant, toIso, toTimeOfDay } from '@smart-mattress/domain';
import type { Instant, LocalDate, TimeSpan, UtcOffsets } from '@smart-mattress/domain';

import { riseMinOf, type NightOfLife } from './night';

/** What decides where a night can go. */
export interface Diary {
  now: Instant;
  utcOffsets: UtcOffsets;
  recorded: readonly TimeSpan[];
  /** The nights in which those lie. */
  usedDates: ReadonlySet<LocalDate>;
}

export interface PlacedNight {
  nightOf: LocalDate;
  sleep: RecordingUpload[];
  others: RecordingUpload[];
}

/** At its bedtime, or as much earlier as it takes to be over, with its comment due, by now. */
function spanOn({ sleep }: NightOfLife, date: LocalDate, { now, utcOffsets }: Diary): TimeSpan {
  const { bedtimeMin } = sleep[0]!;
  const length = (riseMinOf(sleep.at(-1)!) - bedtimeMin) * MINUTE_MS;
  const bedDate = shiftDate(date, Math.floor(bedtimeMin / MINUTES_PER_DAY));
  const bedtime = toInstant(utcOffsets, bedDate, toTimeOfDay(bedtimeMin));
  const thisMinute = now - (now % MINUTE_MS);
  const end = Math.min(bedtime + length, thisMinute);
  const to = closesAt(end, utcOffsets) <= now ? end : thisMinute - JOIN_GAP_MS;
  return { from: to - length, to };
}

/** Null when it would share that night with another recording, or might join one. */
export function placeOn(life: NightOfLife, date: LocalDate, diary: Diary): PlacedNight | null {
  const span = spanOn(life, date, diary);
  const isNear = (other: TimeSpan): boolean => -overlapMs(span, other) <= NIGHT_JOIN_GAP_MS;
  const isOnDate = nightOf(middleOf(span), diary.utcOffsets) === date;
  if (!isOnDate || diary.usedDates.has(date) || diary.recorded.some(isNear)) return null;

  const instantAt = (minutes: number): Instant =>
    span.from + (minutes - life.sleep[0]!.bedtimeMin) * MINUTE_MS;
  const place = (nights: NightOfLife['sleep']): RecordingUpload[] =>
    nights
      .filter((night) => instantAt(riseMinOf(night)) <= diary.now)
      .map(({ bedtimeMin, ...night }) => ({ inBedAt: toIso(instantAt(bedtimeMin)), ...night }));
  return { nightOf: date, sleep: place(life.sleep), others: place(life.others) };
}

/** On last night if that is free, otherwise on the latest free night, so it always adds points. */
export function placeOnFreeNight(life: NightOfLife, diary: Diary): PlacedNight {
  for (let date = lastNightAt(diary.now, diary.utcOffsets, null); ; date = shiftDate(date, -1)) {
    const placed = placeOn(life, date, diary);
    if (placed) return placed;
  }
}
