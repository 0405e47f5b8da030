import { awakeMinOf, isFullNight, isOnsetKnown, pointsFor, scoreOf } from '../sleep';
import type { Night, SleepTotals } from '../sleep';
import { RECENT_NIGHTS } from './earnings';

/**
 * Nobody can choose to sleep sooner or deeper, but anyone can choose when to be in bed. So each
 * change keeps the sleep, and takes away some of the time spent awake.
 */
const CHANGES = {
  bedWhenSleepy(night: SleepTotals, minutes: number): SleepTotals {
    const cut = isOnsetKnown(night) ? Math.min(minutes, night.onsetMin) : 0;
    return { ...night, onsetMin: night.onsetMin - cut, inBedMin: night.inBedMin - cut };
  },
  upWhenAwake(night: SleepTotals, minutes: number): SleepTotals {
    const cut = Math.min(minutes, awakeMinOf(night) - night.onsetMin);
    return { ...night, inBedMin: night.inBedMin - Math.max(0, cut) };
  },
};

export interface Opportunity {
  change: keyof typeof CHANGES;
  minutes: number;
  /** A night's gain on average, rounded. */
  points: number;
}

const STEPS_MIN = [10, 20, 30];

/**
 * What the same few minutes would have added to recent nights, most first. It takes the smallest
 * step that is worth a point, and is empty when none is.
 */
export function findOpportunities(newestFirst: readonly Night[]): Opportunity[] {
  const nights = newestFirst
    .filter(isFullNight)
    .slice(0, RECENT_NIGHTS)
    .map(({ main }) => main)
    .filter(({ asleepMin }) => asleepMin > 0);
  const earned = (some: SleepTotals[]): number =>
    some.reduce((sum, night) => sum + pointsFor(scoreOf(night)), 0);
  const byStep = STEPS_MIN.map((minutes) =>
    (Object.keys(CHANGES) as Opportunity['change'][])
      .map((change) => {
        const gain =
          earned(nights.map((night) => CHANGES[change](night, minutes))) - earned(nights);
        return { change, minutes, gain };
      })
      .sort((a, b) => b.gain - a.gain)
      .map(({ gain, ...rest }) => ({ ...rest, points: Math.round(gain / nights.length) }))
      .filter(({ points }) => points >= 1),
  );
  return byStep.find((found) => found.length > 0) ?? [];
}
