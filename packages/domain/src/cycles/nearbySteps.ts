import { STEP_MIN } from './splitIntoSteps';

export const SIDES = ['before', 'after'] as const;

/** For each step, one value about the time before its start and one about the time after it. */
type BySide = Record<(typeof SIDES)[number], number[]>;

function scanFromBothEnds(
  flags: readonly boolean[],
  initial: number,
  update: (soFar: number, flag: boolean) => number,
): BySide {
  const before = flags.map(() => initial);
  const after = flags.map(() => initial);
  for (let step = 1; step < flags.length; step++) {
    before[step] = update(before[step - 1]!, flags[step - 1]!);
  }
  for (let step = flags.length - 1; step >= 0; step--) {
    after[step] = update(after[step + 1] ?? initial, flags[step]!);
  }
  return { before, after };
}

/** The share of nearby steps that are flagged. A step's weight decays exponentially with distance. */
export function computeNearbyShare(flags: readonly boolean[], decayMin: number): BySide {
  const decay = Math.exp(-STEP_MIN / decayMin);
  return scanFromBothEnds(flags, 0, (share, flag) => decay * share + (flag ? 1 - decay : 0));
}

/** Minutes to the nearest flagged step, or Infinity when there is none. */
export function computeMinutesToNearest(flags: readonly boolean[]): BySide {
  return scanFromBothEnds(flags, Infinity, (minutes, flag) => (flag ? 0 : minutes + STEP_MIN));
}
