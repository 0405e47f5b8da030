import { interpolationWeight } from './interpolationWeight';
import { STEP_MIN } from './splitIntoSteps';

const NREM_KNOTS_MIN = [10, 30, 50, 70, 90, 120, 180, 300];
const REM_KNOTS_MIN = [3, 10, 20, 40, 120];

export const MAX_NREM_STEPS = NREM_KNOTS_MIN.at(-1)! / STEP_MIN;
export const MAX_REM_STEPS = REM_KNOTS_MIN.at(-1)! / STEP_MIN;

/**
 * The lengths, in minutes asleep, at which each kind of period has a fitted weight. The first NREM
 * period runs long, and getting up cuts the last period short, so they have curves of their own.
 */
export const LENGTH_KNOTS_MIN = {
  firstNrem: NREM_KNOTS_MIN,
  nrem: NREM_KNOTS_MIN,
  lastNrem: NREM_KNOTS_MIN,
  rem: REM_KNOTS_MIN,
  lastRem: REM_KNOTS_MIN,
};

export type Period = keyof typeof LENGTH_KNOTS_MIN;
export type ByPeriod<T> = Record<Period, T>;

export function mapPeriods<T>(valueOf: (period: Period) => T): ByPeriod<T> {
  const periods = Object.keys(LENGTH_KNOTS_MIN) as Period[];
  return Object.fromEntries(periods.map((period) => [period, valueOf(period)])) as ByPeriod<T>;
}

/** The weight of every length that a period may have, indexed by steps. */
export function interpolateLengthWeights(period: Period, weights: readonly number[]): number[] {
  const knots = LENGTH_KNOTS_MIN[period];
  return Array.from({ length: knots.at(-1)! / STEP_MIN + 1 }, (_, steps) =>
    weights.reduce(
      (sum, weight, at) => sum + weight * interpolationWeight(knots, at, steps * STEP_MIN),
      0,
    ),
  );
}
