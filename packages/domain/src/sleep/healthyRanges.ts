export interface HealthyRange {
  low: number;
  high: number;
}

/**
 * For adults, by the National Sleep Foundation: see docs/report.md. Its panel agreed on no range
 * for deep sleep, so there is none here.
 */
export const HEALTHY_RANGES = {
  asleepMin: { low: 7 * 60, high: 9 * 60 },
  efficiency: { low: 85, high: 100 },
  onsetMin: { low: 0, high: 30 },
} satisfies Record<string, HealthyRange>;

export type RangedFigure = keyof typeof HEALTHY_RANGES;

/** Goes by the rounded value, since that is the one that the sleeper sees. */
export function placeInRange(figure: RangedFigure, value: number): 'below' | 'within' | 'above' {
  const { low, high } = HEALTHY_RANGES[figure];
  if (Math.round(value) < low) return 'below';
  return Math.round(value) > high ? 'above' : 'within';
}
