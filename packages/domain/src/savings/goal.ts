import { shiftDate, type LocalDate } from '../time';
import { awayRangeOn, MAX_NIGHT_POINTS, sumPoints } from './earnings';
import { nightsOfMonth, type SavingsMonth } from './months';
import type { Tally } from './tally';

/** Full points on every night of a long month. */
export const MAX_MONTHLY_GOAL = 31 * MAX_NIGHT_POINTS;

const GOAL_STEP = 10;
const SUGGESTION_NIGHTS = 28;
/** A suggestion asks for a little more than the sleeper already does. */
const STRETCH = 1.05;

/** Holds from its month until the next change. */
export interface GoalChange {
  month: SavingsMonth;
  points: number | null;
}

type History = Pick<Tally, 'entries' | 'firstNight' | 'away'>;

export function goalIn(month: SavingsMonth, oldestFirst: readonly GoalChange[]): number | null {
  return oldestFirst.filter((change) => change.month <= month).at(-1)?.points ?? null;
}

/** Whether a goal counts on this night: not before the first entry, and not while away. */
export function isGoalNight(night: LocalDate, { firstNight, away }: History): boolean {
  return night >= (firstNight ?? '') && !awayRangeOn(night, away);
}

/** From the four weeks up to the newest entry. Null until they have earned something. */
export function suggestGoal(month: SavingsMonth, history: History): number | null {
  const newest = history.entries[0]?.nightOf;
  if (newest === undefined) return null;
  const weeks = Array.from({ length: SUGGESTION_NIGHTS }, (_, back) => shiftDate(newest, -back));
  const entries = history.entries.filter(({ nightOf }) => weeks.includes(nightOf));
  const chances = weeks.filter(
    (night) => isGoalNight(night, history) || entries.some(({ nightOf }) => nightOf === night),
  );
  const nights = nightsOfMonth(month).filter((night) => isGoalNight(night, history)).length;
  const stretched = (sumPoints(entries) / chances.length) * nights * STRETCH;
  const rounded = Math.ceil(stretched / GOAL_STEP) * GOAL_STEP;
  return Math.min(rounded, nights * MAX_NIGHT_POINTS) || null;
}

/** Commas only between thousands, so that "9,5" is not taken for 95. */
const TYPED_GOAL = /^(\d+|\d{1,3}([,、]\d{3})+)$/;

/** Null unless it is a whole number that a month can earn. */
export function parseGoal(typed: string): number | null {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  if (!TYPED_GOAL.test(text)) return null;
  const points = Number(text.replace(/\D/g, ''));
  return points >= 1 && points <= MAX_MONTHLY_GOAL ? points : null;
}
