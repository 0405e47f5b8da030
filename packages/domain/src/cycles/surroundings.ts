import { STEP_MIN } from './stepsOf';

export const SIDES = ['behind', 'ahead'] as const;

/** Per step, a summary of a signal on each side of the step's start. */
export type Surroundings = Record<(typeof SIDES)[number], number[]>;

function scanBothWays(
  signal: readonly number[],
  first: number,
  next: (soFar: number, value: number) => number,
): Surroundings {
  const behind = signal.map(() => first);
  const ahead = signal.map(() => first);
  for (let step = 1; step < signal.length; step++) {
    behind[step] = next(behind[step - 1]!, signal[step - 1]!);
  }
  for (let step = signal.length - 1; step >= 0; step--) {
    ahead[step] = next(ahead[step + 1] ?? first, signal[step]!);
  }
  return { behind, ahead };
}

/** A mean in which a value counts less the farther away it is. */
export function fadingMean(signal: readonly number[], fadeMin: number): Surroundings {
  const kept = Math.exp(-STEP_MIN / fadeMin);
  return scanBothWays(signal, 0, (mean, value) => kept * mean + (1 - kept) * value);
}

/** Minutes asleep to the nearest step that has the signal; infinite when there is none. */
export function minutesTo(signal: readonly number[]): Surroundings {
  return scanBothWays(signal, Infinity, (minutes, value) => (value > 0 ? 0 : minutes + STEP_MIN));
}
