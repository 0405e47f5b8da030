import { firstSleepEpoch, totalsOf } from '@smart-mattress/domain';
import type { CycleBounds } from '@smart-mattress/domain/cycles';
import { findSleepEnd } from '../../packages/domain/src/cycles/splitIntoSteps';

const CYCLE_MIN = 90;

/** The baseline to beat: one cycle for each 90 minutes asleep, evenly spaced. */
export function splitEvenly(stages: string): CycleBounds[] {
  const start = firstSleepEpoch(stages);
  if (start < 0) return [];
  const span = findSleepEnd(stages) - start;
  const count = Math.max(1, Math.round(totalsOf(stages).asleepMin / CYCLE_MIN));
  const toEpoch = (index: number): number => start + Math.round((span * index) / count);
  return Array.from({ length: count }, (_, index) => [toEpoch(index), toEpoch(index + 1)]);
}
