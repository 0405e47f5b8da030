import type { LocalDate } from '../time';
import { typicalClockTime } from './clockTimes';
import { isFullNight, sleepHoursOf, type FullNight, type Night } from './night';
import { awakeMinOf, isOnsetKnown, type SleepTotals } from './totalsOf';

export const USUAL_NIGHTS = 30;
/** Fewer nights than this say more about chance than about the sleeper. */
export const MIN_USUAL_NIGHTS = 5;

/** Percent of the recorded time in bed that was sleep. Unlike in the score, missed time is left out. */
export function efficiencyOf(totals: SleepTotals): number {
  return totals.asleepMin && (100 * totals.asleepMin) / (totals.inBedMin - totals.missingMin);
}

/** Percent of the sleep that was deep. */
export function deepPercentOf({ deepMin, asleepMin }: SleepTotals): number {
  return asleepMin && (100 * deepMin) / asleepMin;
}

/** `asleepMin` and `missingMin` are the whole night's. The rest are its main session's. */
const NIGHT_FIGURES = {
  score: ({ main }) => main.score,
  asleepMin: ({ asleepMin }) => asleepMin,
  missingMin: ({ missingMin }) => missingMin,
  inBedMin: ({ main }) => main.inBedMin,
  efficiency: ({ main }) => efficiencyOf(main),
  cycles: ({ main }) => main.cycles,
  deepMin: ({ main }) => main.deepMin,
  deepPercent: ({ main }) => deepPercentOf(main),
  lightMin: ({ main }) => main.asleepMin - main.deepMin,
  awakeMin: ({ main }) => awakeMinOf(main),
  awakenings: ({ main }) => main.awakenings,
} satisfies Record<string, (night: FullNight) => number>;

/** Unrounded means. */
export interface NightAverages extends Record<keyof typeof NIGHT_FIGURES, number> {
  /** How many nights are behind them. */
  nights: number;
  /** Over the nights on which it is known. */
  onsetMin: number | null;
  /** Typical clock times. Null when they vary: say so, and compare nothing with them. */
  bedtime: number | null;
  risingTime: number | null;
}

function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Over the full nights only, so a lone nap or a missing night lowers nothing. Null with none. */
export function averageNights(nights: readonly Night[]): NightAverages | null {
  const full = nights.filter(isFullNight);
  if (full.length === 0) return null;
  const means = Object.entries(NIGHT_FIGURES).map(([name, read]) => [name, mean(full.map(read))]);
  const onsets = full.flatMap(({ main }) => (isOnsetKnown(main) ? main.onsetMin : []));
  const hours = full.flatMap((night) => sleepHoursOf(night) ?? []);
  return {
    ...Object.fromEntries(means),
    nights: full.length,
    onsetMin: onsets.length > 0 ? mean(onsets) : null,
    bedtime: typicalClockTime(hours.map(({ bedtime }) => bedtime)),
    risingTime: typicalClockTime(hours.map(({ risingTime }) => risingTime)),
  };
}

/** The last full nights before `date`, newest first. Nights come in any order. */
export function listUsualNights(nights: readonly Night[], date: LocalDate): FullNight[] {
  return nights
    .filter(({ nightOf }) => nightOf < date)
    .filter(isFullNight)
    .sort((a, b) => (a.nightOf < b.nightOf ? 1 : -1))
    .slice(0, USUAL_NIGHTS);
}

/** The sleeper's usual before `date`. Null until there are enough nights. */
export function usualBefore(nights: readonly Night[], date: LocalDate): NightAverages | null {
  const recent = listUsualNights(nights, date);
  return recent.length < MIN_USUAL_NIGHTS ? null : averageNights(recent);
}
