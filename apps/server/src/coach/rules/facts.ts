import {
  averageNights,
  awakeMinOf,
  clockDifference,
  DAYS_PER_WEEK,
  daysBetween,
  efficiencyOf,
  isDaySleep,
  isFullNight,
  isOnsetKnown,
  keepsShiftHours,
  liesAwake,
  listUsualNights,
  shiftDate,
  sleepHoursOf,
  STEADY_RISING_MIN,
  usualBefore,
} from '@smart-mattress/domain';
import type { LocalDate, Night, SleepHours, SleepSession } from '@smart-mattress/domain';

const MIN_NIGHTS_FOR_WEEK = 4;
const LATELY_DAYS = 3;
/** No night is earlier. */
const FIRST_DATE = '1899-01-01';

export interface RatedNight extends Night {
  /** The check-in on waking from it. */
  rating: number | null;
}

type Figure = 'score' | 'asleepMin' | 'missingMin' | 'deepMin' | 'awakeMin' | 'awakenings';

/** Rounded, as the report shows them. */
interface Usual extends Record<Figure | 'efficiency' | 'nights' | 'bestScore', number> {
  onsetMin: number | null;
  /** How many minutes later than usual this night's was. Null when the times vary. */
  shifts: Record<keyof SleepHours, number | null>;
  /** Days in a row, up to this one, of getting up near the usual time. */
  steadyRisings: number;
}

/** All that a comment may be made from. */
export interface Facts {
  night: RatedNight;
  /** The session that stands for the night, or else its nap. The next three are its figures. */
  session: SleepSession;
  awakeMin: number;
  efficiency: number;
  /** Null when the sensor missed the start. */
  onsetMin: number | null;
  score: number;
  /** Null with too few nights before, and when a nap has this night's score. */
  usual: Usual | null;
  /** The mean score of the seven nights up to this one, less that of the seven before. */
  weekChange: number | null;
  /** The check-in of the day before. */
  ratingBefore: number | null;
  /** Whether the sleeper lay awake on one of the last few nights before this. */
  layAwakeLately: boolean;
  liesAwake: boolean;
  isDaySleep: boolean;
  keepsShiftHours: boolean;
  /** One more each night. Wordings and advice take turns by it, whatever order nights arrive in. */
  turn: number;
}

export function feelingOf(rating: number | null): 'tired' | 'rested' | null {
  if (rating === null || rating === 3) return null;
  return rating < 3 ? 'tired' : 'rested';
}

function findUsual(night: Night, history: readonly Night[]): Usual | null {
  const usual = usualBefore(history, night.nightOf);
  if (!usual || !isFullNight(night)) return null;

  const shiftOf = (time: keyof SleepHours, daysBack = 0): number | null => {
    const date = shiftDate(night.nightOf, -daysBack);
    const found = history.find(({ nightOf }) => nightOf === date);
    const hours = found && sleepHoursOf(found);
    return hours && usual[time] !== null ? clockDifference(hours[time], usual[time]) : null;
  };
  let steadyRisings = 0;
  while (
    steadyRisings < usual.nights &&
    Math.abs(shiftOf('risingTime', steadyRisings) ?? Infinity) <= STEADY_RISING_MIN
  ) {
    steadyRisings++;
  }
  return {
    score: Math.round(usual.score),
    asleepMin: Math.round(usual.asleepMin),
    missingMin: Math.round(usual.missingMin),
    deepMin: Math.round(usual.deepMin),
    awakeMin: Math.round(usual.awakeMin),
    awakenings: Math.round(usual.awakenings),
    efficiency: Math.round(usual.efficiency),
    onsetMin: usual.onsetMin && Math.round(usual.onsetMin),
    nights: usual.nights,
    bestScore: Math.max(...listUsualNights(history, night.nightOf).map(({ main }) => main.score)),
    shifts: { bedtime: shiftOf('bedtime'), risingTime: shiftOf('risingTime') },
    steadyRisings,
  };
}

function weekScore(nights: readonly Night[], last: LocalDate): number | null {
  const before = shiftDate(last, -DAYS_PER_WEEK);
  const week = averageNights(nights.filter(({ nightOf }) => nightOf > before && nightOf <= last));
  return week && week.nights >= MIN_NIGHTS_FOR_WEEK ? Math.round(week.score) : null;
}

/** Of the last night in `history`, which is scored. */
export function factsOf(history: readonly RatedNight[]): Facts {
  const night = history.at(-1)!;
  const session = night.main ?? night.scored!;
  const dateBefore = shiftDate(night.nightOf, -1);
  const lately = history.filter(
    ({ nightOf }) => nightOf <= dateBefore && daysBetween(nightOf, night.nightOf) <= LATELY_DAYS,
  );
  const thisWeek = weekScore(history, night.nightOf);
  const weekBefore = weekScore(history, shiftDate(night.nightOf, -DAYS_PER_WEEK));
  return {
    night,
    session,
    awakeMin: awakeMinOf(session),
    efficiency: efficiencyOf(session),
    onsetMin: isOnsetKnown(session) ? session.onsetMin : null,
    score: night.scored!.score,
    usual: findUsual(night, history),
    weekChange: thisWeek === null || weekBefore === null ? null : thisWeek - weekBefore,
    ratingBefore: history.find(({ nightOf }) => nightOf === dateBefore)?.rating ?? null,
    layAwakeLately: lately.some((other) => liesAwake([other])),
    liesAwake: liesAwake(history),
    isDaySleep: isDaySleep(night),
    keepsShiftHours: keepsShiftHours(history),
    turn: daysBetween(FIRST_DATE, night.nightOf),
  };
}
