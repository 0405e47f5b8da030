import { formatPercent } from '../referenceNights/printRow';
import type { ReferenceNight } from '../referenceNights/readNights';
import { averageTrials, FIXED_ALARM, runTrials, type Figures, type WakeRule } from './trials';

export const TARGET_WINDOW_MIN = 30;
const MIN_STIRRING = 0.5;
const MAX_GIVEN_UP_MIN = 6;

/** One sentence for each target that the rule misses on these nights. */
export function listMissedTargets(nights: readonly ReferenceNight[], rule: WakeRule): string[] {
  const measure = (measured: WakeRule): Figures =>
    averageTrials(nights.flatMap((night) => runTrials(night, measured, TARGET_WINDOW_MIN)));
  const { stirring, nearDeep, givenUpMin } = measure(rule);
  if (Number.isNaN(stirring)) return ['No night has sleep after 5 hours in bed.'];

  const missed: string[] = [];
  if (stirring < MIN_STIRRING) {
    missed.push(`Stirring is ${formatPercent(stirring)}, under ${formatPercent(MIN_STIRRING)}.`);
  }
  if (givenUpMin > MAX_GIVEN_UP_MIN) {
    missed.push(`Sleep given up is ${givenUpMin.toFixed(2)} min, over ${MAX_GIVEN_UP_MIN}.`);
  }
  if (nearDeep > measure(FIXED_ALARM).nearDeep) {
    missed.push('It rings near deep sleep more often than a fixed alarm.');
  }
  return missed;
}
