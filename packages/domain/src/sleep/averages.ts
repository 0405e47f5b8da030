import type { LocalDate } from '../time';
import { typicalClockTime } from './clockTimes';
import { isFullNight, sleepHoursOf, type FullNight, type Night } from './night';
import type { SleepSession } from './session';
import { awakeMinOf, isOnsetKnown, type SleepTotals } from './totalsOf';

export const USUAL_NIGHTS = 30;
/** Fewer nights than this say more about chance than about the sleeper. */
export const MIN_USUAL_NIGHTS = 5;

/** Percent of the recorded time in bed that was sleep. Unlike in the score, missed time is left out. */
export function efficiencyOf(totals: SleepTotals): number {
  return totals.asleepMin && (100 * totals.asleepMin) / (totals.inBedMin - totals.missingMin);
}

type KnownFigure =
  | 'inBedMin'
  | 'asleepMin'
  | 'missingMin'
  | 'efficiency'
  | 'cycles'
  | 'deepMin'
  | 'lightMin'
  | 'awakeMin'
  | 'awakenings';

export interface Figures extends Record<KnownFigure, number> {
  /** Null when it is not known. */
  onsetMin: number | null;
}

export function sessionFiguresOf(session: SleepSession): Figures {
  const { inBedMin, asleepMin, missingMin, cycles, deepMin, awakenings } = session;
  return {
    inBedMin,
    asleepMin,
    missingMin,
    cycles,
    deepMin,
    awakenings,
    efficiency: efficiencyOf(session),
    lightMin: asleepMin - deepMin,
    awakeMin: awakeMinOf(session),
    onsetMin: isOnsetKnown(session) ? session.onsetMin : null,
  };
}

/** `asleepMin` and `missingMin` are the whole night's. The rest are its main session's. */
export function nightFiguresOf({ main, asleepMin, missingMin }: FullNight): Figures {
  return { ...sessionFiguresOf(main), asleepMin, missingMin };
}

/** Unrounded means, each over the nights on which the figure is known. */
export interface NightAverages extends Figures {
  score: number;
  /** How many nights are behind them. */
  nights: number;
  /** Typical clock times. Null when they vary: say so, and compare nothing with them. */
  bedtime: number | null;
  risingTime: number | null;
}

function mean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Over the full nights only, so a lone nap or a missing night lowers nothing. Null with none. */
export function averageNights(nights: readonly Night[]): NightAverages | null {
  const full = nights.filter(isFullNight);
  if (full.length === 0) return null;
  const figures = full.map(nightFiguresOf);
  const names = Object.keys(figures[0]!) as (keyof Figures)[];
  const means = names.map((name) => [name, mean(figures.flatMap((night) => night[name] ?? []))]);
  const hours = full.flatMap((night) => sleepHoursOf(night) ?? []);
  return {
    ...Object.fromEntries(means),
    nights: full.length,
    score: mean(full.map(({ main }) => main.score)),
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
