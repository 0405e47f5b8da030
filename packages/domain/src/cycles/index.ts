export type { CycleBounds } from './cycleEstimator';
export * from './estimateCycles';
