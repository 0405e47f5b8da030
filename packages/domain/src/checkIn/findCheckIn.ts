import { keepsShiftHours } from '../coach';
import { EARLY_RISING_MIN, expectedHoursOf, findRising } from '../home';
import { JUST_UP_MS, type Routine } from '../home';
import { findLastNight, morningAfter } from '../sleep';
import { MINUTE_MS, toInstant, toTimeOfDay, toWallTime } from '../time';
import type { Instant, LocalDate } from '../time';

export interface DueCheckIn {
  /** The morning to rate. */
  date: LocalDate;
  /** Only then may the question interrupt. */
  isJustUp: boolean;
}

/** With no recording, the usual time has to do. With shifts, or an alarm to come, it will not. */
function guessRising(date: LocalDate, routine: Routine): Instant | null {
  const { now, utcOffsets, nights, nextAlarmAt } = routine;
  const isAlarmToCome = nextAlarmAt !== null && toWallTime(utcOffsets, nextAlarmAt).date === date;
  if (keepsShiftHours(nights) || isAlarmToCome) return null;
  const usualAt = toInstant(utcOffsets, date, toTimeOfDay(expectedHoursOf(nights).risingTime));
  return now >= usualAt - EARLY_RISING_MIN * MINUTE_MS ? usualAt : null;
}

/** The waking to ask about: none until the sleeper is up, or on the day of linking. */
export function findCheckIn(routine: Routine, linkedAt: Instant): DueCheckIn | null {
  const { now, utcOffsets, nights } = routine;
  const { date: lastNight, latest } = findLastNight(nights, now, utcOffsets);
  const date = morningAfter(lastNight);
  if (date <= toWallTime(utcOffsets, linkedAt).date) return null;
  const isRecorded = latest?.nightOf === lastNight && latest.sleeps.length > 0;
  const roseAt = isRecorded ? findRising(latest, routine) : guessRising(date, routine);
  return roseAt === null ? null : { date, isJustUp: now - roseAt < JUST_UP_MS };
}
