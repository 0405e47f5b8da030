import { pointsFor, scoreOf, type ScoreInputs } from '../sleep';
import { RECENT_NIGHTS } from './earnings';

/** Each keeps the time in bed, and moves no more minutes than the night has to give. */
const CHANGES = {
  soonerAsleep(night: ScoreInputs, minutes: number): ScoreInputs {
    const moved = Math.min(minutes, night.onsetMin);
    return { ...night, onsetMin: night.onsetMin - moved, asleepMin: night.asleepMin + moved };
  },
  lessAwake: (night: ScoreInputs, minutes: number): ScoreInputs => ({
    ...night,
    asleepMin: Math.min(night.asleepMin + minutes, night.inBedMin - night.onsetMin),
  }),
  moreDeep: (night: ScoreInputs, minutes: number): ScoreInputs => ({
    ...night,
    deepMin: Math.min(night.deepMin + minutes, night.asleepMin),
  }),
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
export function findOpportunities(newestFirst: readonly ScoreInputs[]): Opportunity[] {
  const nights = newestFirst.slice(0, RECENT_NIGHTS).filter(({ asleepMin }) => asleepMin > 0);
  const earned = (some: ScoreInputs[]): number =>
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
