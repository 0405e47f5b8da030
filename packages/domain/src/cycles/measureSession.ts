import { outOfBedAt, totalsOf, type Recording, type SleepTotals } from '../sleep';
import { toIso } from '../time';
import type { CycleBounds } from './createCycleEstimator';
import { estimateCycles } from './estimateCycles';

interface SessionMeasures extends SleepTotals {
  inBedAt: string;
  outOfBedAt: string;
  cycles: number;
  cycleBounds: CycleBounds[];
}

/** All that follows from a session's epochs alone. The phone uses it for a trim that is unsent. */
export function measureSession(session: Pick<Recording, 'inBedAt' | 'stages'>): SessionMeasures {
  const cycleBounds = estimateCycles(session.stages);
  return {
    inBedAt: toIso(session.inBedAt),
    outOfBedAt: toIso(outOfBedAt(session)),
    ...totalsOf(session.stages),
    cycles: cycleBounds.length,
    cycleBounds,
  };
}
