import { createCycleEstimator, type CycleBounds } from './createCycleEstimator';
import { FITTED_MODEL } from './fittedModel';

/**
 * Sleep cycles, back to back from the first sleep to the last; none under 15 minutes of sleep.
 * They are an estimate, since a cycle ends with REM and the stages do not show it: docs/cycles.md.
 */
export function estimateCycles(stages: string): CycleBounds[] {
  return createCycleEstimator(FITTED_MODEL)(stages);
}
