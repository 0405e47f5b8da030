import { countEpochs, countSleepEpochs, EPOCHS_PER_MINUTE } from './recording';
import { firstSleepEpoch, STAGE_CODES } from './recording';

/** Whole minutes, rounded down. */
export interface SleepTotals {
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  /** Awake before the first sleep epoch; all the time awake when there is none. */
  onsetMin: number;
  missingMin: number;
  /** The part of `missingMin` that lies before the first sleep epoch. */
  missingOnsetMin: number;
  /** Breaks between the first sleep and the last that hold a minute or more awake. */
  awakenings: number;
}

const BREAK_IN_SLEEP = /[ld][a-]+(?=[ld])/g;

function toWholeMinutes(epochs: number): number {
  return Math.floor(epochs / EPOCHS_PER_MINUTE);
}

export function totalsOf(stages: string): SleepTotals {
  const { awake, deep, missed } = STAGE_CODES;
  const onset = firstSleepEpoch(stages);
  const beforeSleep = onset < 0 ? stages : stages.slice(0, onset);
  const breaks: string[] = stages.match(BREAK_IN_SLEEP) ?? [];
  return {
    inBedMin: toWholeMinutes(stages.length),
    asleepMin: toWholeMinutes(countSleepEpochs(stages)),
    deepMin: toWholeMinutes(countEpochs(stages, deep)),
    onsetMin: toWholeMinutes(countEpochs(beforeSleep, awake)),
    missingMin: toWholeMinutes(countEpochs(stages, missed)),
    missingOnsetMin: toWholeMinutes(countEpochs(beforeSleep, missed)),
    awakenings: breaks.filter((spell) => countEpochs(spell, awake) >= EPOCHS_PER_MINUTE).length,
  };
}

export function awakeMinOf(
  totals: Pick<SleepTotals, 'inBedMin' | 'asleepMin' | 'missingMin'>,
): number {
  return totals.inBedMin - totals.asleepMin - totals.missingMin;
}

/** False when sleep may have begun while the sensor gave nothing. Then say nothing of `onsetMin`. */
export function isOnsetKnown(totals: Pick<SleepTotals, 'asleepMin' | 'missingOnsetMin'>): boolean {
  return totals.asleepMin > 0 && totals.missingOnsetMin === 0;
}

/** Deep sleep in the epochs `[start, end)`. Odd half minutes carry over, so parts add up to the total. */
export function deepMinBetween(stages: string, start: number, end: number): number {
  const deepMinUpTo = (epoch: number): number =>
    toWholeMinutes(countEpochs(stages.slice(0, epoch), STAGE_CODES.deep));
  return deepMinUpTo(end) - deepMinUpTo(start);
}
