import { BAND_FLOORS, DAYS_PER_WEEK, daysBetween, efficiencyOf } from '@smart-mattress/domain';
import { isFullNight, type FullNight } from '@smart-mattress/domain';

import { feelingOf, type RatedNight } from './facts';

const WEEKS = [0, 1, 2];
const SPELL_DAYS = WEEKS.length * DAYS_PER_WEEK;
const MIN_POOR_NIGHTS_A_WEEK = 3;
/** The score can be good in spite of this much time awake. */
const POOR_EFFICIENCY = 75;
const FORTNIGHT_DAYS = 2 * DAYS_PER_WEEK;
const MAX_MISSED_SHARE = 0.1;

/** How the sleeper felt counts for more than what the sensor saw. */
function isPoor({ main, rating }: FullNight<RatedNight>): boolean {
  const feeling = feelingOf(rating);
  if (feeling) return feeling === 'tired';
  return main.score < BAND_FLOORS.good || efficiencyOf(main) < POOR_EFFICIENCY;
}

function countUp(from: number, length: number): number[] {
  return Array.from({ length }, (_, index) => from + index);
}

/**
 * Whether the comment on the last night of `history` suggests a doctor: when three poor weeks are
 * first complete, and then early in each month while they go on. It reads no earlier comment, so
 * two suggestions lie a fortnight apart in whatever order the nights arrive.
 */
export function suggestsDoctor(history: readonly RatedNight[]): boolean {
  const date = history.at(-1)!.nightOf;
  // A night is named by its age: the days from it to `date`.
  const poorByAge = new Map(
    history
      .filter(isFullNight)
      .filter(({ main }) => main.missingMin <= MAX_MISSED_SHARE * main.inBedMin)
      .map((night) => [daysBetween(night.nightOf, date), isPoor(night)]),
  );
  const readWeek = (age: number): boolean[] =>
    countUp(age, DAYS_PER_WEEK).flatMap((day) => poorByAge.get(day) ?? []);

  function isPoorWeek(age: number): boolean {
    const week = readWeek(age);
    const poor = week.filter(Boolean).length;
    return poor >= MIN_POOR_NIGHTS_A_WEEK && poor > week.length / 2;
  }
  const endsPoorWeeks = (age: number): boolean =>
    poorByAge.get(age) === true &&
    readWeek(age + SPELL_DAYS - 1)[0] === true &&
    WEEKS.every((week) => isPoorWeek(age + week * DAYS_PER_WEEK));
  const fortnightBefore = (age: number): number[] => countUp(age + 1, FORTNIGHT_DAYS - 1);
  const isFirst = (age: number): boolean =>
    endsPoorWeeks(age) && !fortnightBefore(age).some(endsPoorWeeks);

  const dayOfMonth = Number(date.slice(-2));
  const isFirstOfMonth = (): boolean =>
    dayOfMonth <= FORTNIGHT_DAYS &&
    endsPoorWeeks(0) &&
    !countUp(1, dayOfMonth - 1).some(endsPoorWeeks);
  return isFirst(0) || (isFirstOfMonth() && !fortnightBefore(0).some(isFirst));
}
