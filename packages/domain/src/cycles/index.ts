export type { CycleBounds } from './createCycleEstimator';
export * from './estimateCycles';
export * from './measureSession';
