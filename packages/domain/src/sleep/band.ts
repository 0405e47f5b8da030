import { isFullNight, type Night } from './night';
import { isShortSleep } from './score';

/** The lowest score of each band, best first. */
export const BAND_FLOORS = { veryGood: 85, good: 70, fair: 55, low: 0 } as const;

/** How a night went. `short` is a good score from too little sleep, which is never called good. */
export type Band = keyof typeof BAND_FLOORS | 'short';

/** `slept` is the whole night's. */
export function bandOf(score: number, slept: Pick<Night, 'asleepMin' | 'missingMin'>): Band {
  if (score < BAND_FLOORS.fair) return 'low';
  if (score < BAND_FLOORS.good) return 'fair';
  if (isShortSleep(slept)) return 'short';
  return score < BAND_FLOORS.veryGood ? 'good' : 'veryGood';
}

/** Null when the night has no score, or only a nap's. */
export function nightBandOf(night: Night): Band | null {
  return isFullNight(night) ? bandOf(night.main.score, night) : null;
}
