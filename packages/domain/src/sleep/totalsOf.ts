import { EPOCHS_PER_MINUTE, firstSleepEpoch, STAGE_CODES } from './recording';

/** Whole minutes, rounded down. */
export interface SleepTotals {
  inBedMin: number;
  asleepMin: number;
  deepMin: number;
  /** To the first sleep epoch; all the time in bed when there is none. */
  onsetMin: number;
  missingMin: number;
  /** Spells awake of a minute or more, between the first sleep and the last. */
  awakenings: number;
}

const AWAKENING = /[ld]-*a{2}[a-]*(?=[ld])/g;

function toWholeMinutes(epochs: number): number {
  return Math.floor(epochs / EPOCHS_PER_MINUTE);
}

export function totalsOf(stages: string): SleepTotals {
  const count = (code: string): number => stages.split(code).length - 1;
  const deep = count(STAGE_CODES.deep);
  const onset = firstSleepEpoch(stages);
  return {
    inBedMin: toWholeMinutes(stages.length),
    asleepMin: toWholeMinutes(deep + count(STAGE_CODES.light)),
    deepMin: toWholeMinutes(deep),
    onsetMin: toWholeMinutes(onset < 0 ? stages.length : onset),
    missingMin: toWholeMinutes(count(STAGE_CODES.missed)),
    awakenings: stages.match(AWAKENING)?.length ?? 0,
  };
}
