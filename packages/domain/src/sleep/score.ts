import type { SleepTotals } from './totalsOf';

export type ScoreInputs = Pick<SleepTotals, 'inBedMin' | 'asleepMin' | 'deepMin' | 'onsetMin'>;

export const SCORE_PARTS = ['efficiency', 'deepShare', 'latency'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

/** The most that each part adds to the score. */
export const SCORE_WEIGHTS: Record<ScorePart, number> = {
  efficiency: 50,
  deepShare: 30,
  latency: 20,
};
export const FULL_DEEP_SHARE = 0.25;
export const QUICK_ONSET_MIN = 15;
export const SLOW_ONSET_MIN = 60;
export const MIN_SCORED_MIN = 60;
export const POINTS_THRESHOLD = 50;
/** The formula ignores duration, so screens and the coach point out a night shorter than this. */
export const SHORT_SLEEP_MIN = 6 * 60;

/** Not when the missed time could make up the difference. No sleep at all is told as such instead. */
export function isShortSleep(night: Pick<SleepTotals, 'asleepMin' | 'missingMin'>): boolean {
  return night.asleepMin > 0 && night.asleepMin + night.missingMin < SHORT_SLEEP_MIN;
}

/**
 * Keeps an exact half from falling to .4999… in floating point. Whole-minute inputs that are not
 * a half miss it by at least 1 / (2 × 9 × 1440²), which is far more than this.
 */
const HALF_TOLERANCE = 1e-10;

/** Each part's formula, before it is held between 0 and its weight. */
export function unboundedPartsOf(night: ScoreInputs): Record<ScorePart, number> {
  if (night.asleepMin === 0) return { efficiency: 0, deepShare: 0, latency: 0 };
  const { efficiency, deepShare, latency } = SCORE_WEIGHTS;
  return {
    efficiency: efficiency * (night.asleepMin / night.inBedMin),
    deepShare: deepShare * (night.deepMin / night.asleepMin / FULL_DEEP_SHARE),
    latency: latency * ((SLOW_ONSET_MIN - night.onsetMin) / (SLOW_ONSET_MIN - QUICK_ONSET_MIN)),
  };
}

/** What each part adds to the score, unrounded. */
export function scorePartsOf(night: ScoreInputs): Record<ScorePart, number> {
  const parts = unboundedPartsOf(night);
  for (const part of SCORE_PARTS)
    parts[part] = Math.min(SCORE_WEIGHTS[part], Math.max(0, parts[part]));
  return parts;
}

export function scoreOf(night: ScoreInputs): number {
  const { efficiency, deepShare, latency } = scorePartsOf(night);
  return Math.round(efficiency + deepShare + latency + HALF_TOLERANCE);
}

export function pointsFor(score: number): number {
  return Math.max(0, score - POINTS_THRESHOLD);
}
