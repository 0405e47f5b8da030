import type { LocalDate } from '../time';
import { isFullNightEarning, RECENT_NIGHTS, sumPoints } from './earnings';
import type { Tally } from './tally';

export interface Milestone {
  points: number;
  /** The night that took the running total there. */
  nightOf: LocalDate;
}

export interface MilestoneWay {
  next: number;
  pointsLeft: number;
  /** From 0 at the last milestone to 1 at the next. */
  share: number;
  /** At the recent pace; null when recent nights earned nothing. */
  nightsLeft: number | null;
}

const FIRST_MILESTONES = [0, 100, 250, 500, 1000];
const WIDE_STEPS_FROM = 10_000;

/** The milestones on either side of a balance. They stay one to three months of sleep apart. */
function milestonesAround(balance: number): [reached: number, next: number] {
  const index = FIRST_MILESTONES.findIndex((points) => points > balance);
  if (index > 0) return [FIRST_MILESTONES[index - 1]!, FIRST_MILESTONES[index]!];
  const step = balance < WIDE_STEPS_FROM ? 1000 : 2500;
  const reached = balance - (balance % step);
  return [reached, reached + step];
}

/** Newest first. */
export function milestonesReached({ settled }: Tally): Milestone[] {
  const reached: Milestone[] = [];
  let total = 0;
  let [, next] = milestonesAround(total);
  for (const { nightOf, points } of [...settled].reverse()) {
    total += points;
    if (total < next) continue;
    reached.unshift({ points: next, nightOf });
    [, next] = milestonesAround(total);
  }
  return reached;
}

export function wayToMilestone({ settled }: Tally): MilestoneWay {
  const balance = sumPoints(settled);
  const [reached, next] = milestonesAround(balance);
  const recent = settled.filter(isFullNightEarning).slice(0, RECENT_NIGHTS);
  const earned = sumPoints(recent);
  const pointsLeft = next - balance;
  return {
    next,
    pointsLeft,
    share: (balance - reached) / (next - reached),
    nightsLeft: earned > 0 ? Math.ceil((pointsLeft * recent.length) / earned) : null,
  };
}
