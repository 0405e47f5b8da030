import { weekdayOf } from '../time';
import { averageNights, type NightAverages } from './averages';
import { bandOf, type Band } from './band';
import { clockDifference, clockMinutesAt, typicalClockTime } from './clockTimes';
import { placeInRange } from './healthyRanges';
import { isFullNight, sleepHoursOf, type FullNight, type Night } from './night';
import { morningAfter } from './nightOf';
import { middleOf } from './recording';
import { isShortSleep } from './score';
import { sessionSpanOf } from './session';

/** A rising time this close to the typical one is steady. */
export const STEADY_RISING_MIN = 30;
const WEEKEND = [6, 0];
const MIN_PATTERN_NIGHTS = 3;
const MIN_WORK_NIGHTS = 2;
/** An average this far under the goal is short of it, and not merely near it. */
const WELL_UNDER_GOAL_MIN = 30;
const NOTABLE_CHANGE_MIN = 60;
/** Sleep that moves further than this follows a work shift, not a lie-in. */
const LONGEST_LIE_IN_MIN = 5 * 60;

export type SleepPattern =
  | 'fewNights'
  | 'changingHours'
  | 'lyingAwake'
  | 'shortThenLate'
  | 'shortWeeknights'
  | 'short'
  | 'underGoal'
  | 'lateWeekends'
  | 'slowStarts'
  | 'nearGoal'
  | 'steady'
  | 'enough';

interface PeriodFigures {
  averages: NightAverages;
  /** Sleep lacking to the goal over all the nights. Long nights make up for short ones. */
  shortfallMin: number;
  nightsAtGoal: number;
  /** Efficiency was low, and time awake cost more sleep than too little time in bed did. */
  isLyingAwake: boolean;
  /**
   * How much later the middle of sleep lies before a weekend day or a holiday. Null if that is
   * unknown, and in the summary also when the hours change, since a rota is what moves them.
   */
  freeDayShiftMin: number | null;
  /** Of the risings, those within `STEADY_RISING_MIN` of the typical time. */
  risings: { steady: number; all: number };
}

export interface PeriodSummary extends PeriodFigures {
  /** The first in the order of its type that holds. */
  pattern: SleepPattern;
  /** Of the average score. It is `short` when half of the nights were, however long the others. */
  band: Band;
}

export function isBeforeFreeDay({ nightOf, sessions }: Night): boolean {
  const isBeforeWeekend = WEEKEND.includes(weekdayOf(morningAfter(nightOf)));
  return isBeforeWeekend || sessions.some(({ beforeHoliday }) => beforeHoliday);
}

function typicalMiddleOfSleep(nights: readonly FullNight[]): number | null {
  const middles = nights
    .filter(({ sleeps }) => sleeps.length > 0)
    .map(({ main }) => {
      const middleInBed = clockMinutesAt(middleOf(sessionSpanOf(main)), main.utcOffsets);
      return middleInBed + Math.round(main.onsetMin / 2);
    });
  return typicalClockTime(middles);
}

/** Time that the sensor missed may have been sleep, so it fills a night up to the goal. */
function minutesUnderGoal({ asleepMin, missingMin }: Night, goalMin: number): number {
  return goalMin - Math.max(asleepMin, Math.min(goalMin, asleepMin + missingMin));
}

function catchesUp(work: FullNight[], free: FullNight[], goalMin: number): boolean {
  const [onWorkDays, onFreeDays] = [averageNights(work), averageNights(free)];
  if (!onWorkDays || !onFreeDays || work.length < MIN_WORK_NIGHTS) return false;
  const mostOnWorkDays = onWorkDays.asleepMin + onWorkDays.missingMin;
  return (
    goalMin - mostOnWorkDays >= WELL_UNDER_GOAL_MIN &&
    onFreeDays.asleepMin - mostOnWorkDays >= NOTABLE_CHANGE_MIN
  );
}

function findPattern(figures: PeriodFigures, isCatchingUp: boolean): SleepPattern {
  const { averages, shortfallMin, risings } = figures;
  const shift = figures.freeDayShiftMin ?? 0;
  const isLate = shift >= NOTABLE_CHANGE_MIN;
  const hoursVary = risings.all > 0 && averages.bedtime === null && !isLate;
  if (averages.nights < MIN_PATTERN_NIGHTS) return 'fewNights';
  if (hoursVary || Math.abs(shift) > LONGEST_LIE_IN_MIN) return 'changingHours';
  if (figures.isLyingAwake) return 'lyingAwake';
  if (isCatchingUp) return isLate ? 'shortThenLate' : 'shortWeeknights';
  if (isShortSleep(averages)) return 'short';
  if (shortfallMin >= WELL_UNDER_GOAL_MIN * averages.nights) return 'underGoal';
  if (isLate) return 'lateWeekends';
  if (placeInRange('onsetMin', averages.onsetMin ?? 0) === 'above') return 'slowStarts';
  if (shortfallMin > 0) return 'nearGoal';
  return 3 * risings.steady >= 2 * risings.all ? 'steady' : 'enough';
}

/** What a week or a month of nights comes to. Null when none of them is a full night. */
export function summarisePeriod(nights: readonly Night[], goalMin: number): PeriodSummary | null {
  const averages = averageNights(nights);
  if (!averages) return null;
  const full = nights.filter(isFullNight);
  const free = full.filter(isBeforeFreeDay);
  const work = full.filter((night) => !isBeforeFreeDay(night));
  const [freeMiddle, workMiddle] = [typicalMiddleOfSleep(free), typicalMiddleOfSleep(work)];
  const hasBothKinds = freeMiddle !== null && workMiddle !== null && work.length >= MIN_WORK_NIGHTS;
  const risingTimes = full.flatMap((night) => sleepHoursOf(night)?.risingTime ?? []);
  const isSteady = (time: number): boolean =>
    averages.risingTime !== null &&
    Math.abs(clockDifference(time, averages.risingTime)) <= STEADY_RISING_MIN;
  const underGoalMin = full.reduce((sum, night) => sum + minutesUnderGoal(night, goalMin), 0);
  const figures = {
    averages,
    shortfallMin: Math.max(0, underGoalMin),
    nightsAtGoal: full.filter(({ asleepMin }) => asleepMin >= goalMin).length,
    isLyingAwake:
      placeInRange('efficiency', averages.efficiency) === 'below' &&
      averages.awakeMin >= goalMin - averages.inBedMin,
    freeDayShiftMin: hasBothKinds ? clockDifference(freeMiddle, workMiddle) : null,
    risings: { steady: risingTimes.filter(isSteady).length, all: risingTimes.length },
  };
  const byLength = [...full].sort(
    (a, b) => a.asleepMin + a.missingMin - (b.asleepMin + b.missingMin),
  );
  const pattern = findPattern(figures, catchesUp(work, free, goalMin));
  return {
    ...figures,
    ...(pattern === 'changingHours' && { freeDayShiftMin: null }),
    pattern,
    band: bandOf(Math.round(averages.score), byLength[Math.ceil(full.length / 2) - 1]!),
  };
}
