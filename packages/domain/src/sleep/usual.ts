import type { LocalDate } from '../time';
import { MIN_USUAL_NIGHTS, USUAL_NIGHTS } from './averages';
import { awakeMinOf, type SleepTotals } from './totalsOf';

export interface NightFigures extends SleepTotals {
  nightOf: LocalDate;
  cycles: number;
  score: number | null;
}

const MEASURES = {
  score: (night) => night.score ?? 0,
  inBedMin: (night) => night.inBedMin,
  asleepMin: (night) => night.asleepMin,
  onsetMin: (night) => night.onsetMin,
  cycles: (night) => night.cycles,
  deepMin: (night) => night.deepMin,
  lightMin: (night) => night.asleepMin - night.deepMin,
  awakeMin: awakeMinOf,
  awakenings: (night) => night.awakenings,
} satisfies Record<string, (night: NightFigures) => number>;

export type Measure = keyof typeof MEASURES;

/** Unrounded means, and the number of nights behind them. */
export type Averages = Record<Measure | 'nights', number>;

export function measureOf(night: NightFigures, measure: Measure): number {
  return MEASURES[measure](night);
}

/** Over the scored sessions only, so a nap or a missing night lowers nothing. Null with none. */
export function averagesOf(sessions: readonly NightFigures[]): Averages | null {
  const scored = sessions.filter(({ score }) => score !== null);
  if (scored.length === 0) return null;
  const means = Object.entries(MEASURES).map(([measure, read]) => [
    measure,
    scored.reduce((sum, night) => sum + read(night), 0) / scored.length,
  ]);
  return { ...Object.fromEntries(means), nights: scored.length };
}

/** The sleeper's usual, from the last scored nights before `nightOf`. Sessions come in any order. */
export function usualOf(sessions: readonly NightFigures[], nightOf: LocalDate): Averages | null {
  const recent = sessions
    .filter((session) => session.score !== null && session.nightOf < nightOf)
    .sort((a, b) => (a.nightOf < b.nightOf ? 1 : -1))
    .slice(0, USUAL_NIGHTS);
  return recent.length < MIN_USUAL_NIGHTS ? null : averagesOf(recent);
}
