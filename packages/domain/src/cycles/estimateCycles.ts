import { EPOCHS_PER_MINUTE, firstSleepEpoch, totalsOf } from '../sleep';

/** `[start, end)` in epochs from getting into bed. */
export type CycleBounds = [number, number];

const TYPICAL_CYCLE_MIN = 90;

export function estimateCycles(stages: string): CycleBounds[] {
  const start = firstSleepEpoch(stages);
  const end = Math.max(stages.lastIndexOf('l'), stages.lastIndexOf('d')) + 1;
  if (end - start < 15 * EPOCHS_PER_MINUTE) return [];
  const count = Math.max(1, Math.round(totalsOf(stages).asleepMin / TYPICAL_CYCLE_MIN));
  const edge = (index: number): number => start + Math.round(((end - start) * index) / count);
  return Array.from({ length: count }, (_, index) => [edge(index), edge(index + 1)]);
}
