import { createCycleEstimator } from '../../packages/domain/src/cycles/createCycleEstimator';
import { toSensorNights, type ReferenceNight } from '../referenceNights/readNights';
import { fitModel } from './fitModel';
import type { EstimatedNight } from './measureAccuracy';

/** The estimates from the experts' stages, and from the sensor's. */
export type ResultsByStaging = Record<'expert' | 'sensor', EstimatedNight[]>;

export function estimateNights(
  nights: readonly ReferenceNight[],
  estimate: (stages: string) => EstimatedNight['estimate'],
): ResultsByStaging {
  const toResult = (night: ReferenceNight): EstimatedNight => ({
    night,
    estimate: estimate(night.stages),
  });
  return { expert: nights.map(toResult), sensor: toSensorNights(nights).map(toResult) };
}

export function poolResults(parts: readonly ResultsByStaging[]): ResultsByStaging {
  return {
    expert: parts.flatMap(({ expert }) => expert),
    sensor: parts.flatMap(({ sensor }) => sensor),
  };
}

/** Estimates every night with a model fitted to the other folds alone. */
export function crossValidate(
  nights: readonly ReferenceNight[],
  getFold: (night: ReferenceNight) => string | number,
): ResultsByStaging {
  const byFold = [...new Set(nights.map(getFold))].map((fold) => {
    const model = fitModel(nights.filter((night) => getFold(night) !== fold));
    const heldOut = nights.filter((night) => getFold(night) === fold);
    return estimateNights(heldOut, createCycleEstimator(model));
  });
  return poolResults(byFold);
}
