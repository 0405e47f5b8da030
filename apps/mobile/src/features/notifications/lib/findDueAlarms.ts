import type { HistoryRun } from '@smart-mattress/contract';
import { isDoneEarly, runsAhead, SECOND_MS } from '@smart-mattress/domain';
import type { Instant, Occurrence, SchedulePlan } from '@smart-mattress/domain';

import { listRunsDoneEarly } from '@/features/history/lib/listRunsDoneEarly';
import type { Plans } from '@/features/schedules/lib/plansOf';

/** Under the 24 days that a browser's timer can wait. */
const DAYS_AHEAD = 21;
/** An alarm that has just begun still counts: a phone whose clock is slow has yet to notify. */
const JUST_BEGUN_MS = 10 * SECOND_MS;

export interface DueAlarm extends Pick<Occurrence, 'at' | 'label'> {
  /** The set time, or the end of a snooze. */
  notifyAt: Instant;
  isHeld: boolean;
}

export interface DueAlarms {
  /** The soonest first. */
  alarms: DueAlarm[];
  /** When the sleeper last stopped an alarm or got up to one. */
  lastAnsweredAt: Instant;
}

/**
 * The phone notifies of every alarm that the sleeper wants, whether or not the mattress has it, and
 * of any that will ring because the edit that ends it is unsent. It leaves out one that rang early
 * and was answered.
 */
export function findDueAlarms(
  { wanted, saved, held, mattress, now }: Plans,
  history: readonly HistoryRun[],
): DueAlarms {
  const { alarm, snoozedUntil } = mattress;
  const from = now - JUST_BEGUN_MS;
  const ended = history.filter(
    ({ type, outcome }) => type === 'alarm' && (outcome === 'stopped' || outcome === 'gotUp'),
  );
  const snoozed = alarm && alarm.triesFrom === snoozedUntil ? [alarm] : [];
  const endedEarly = ended.filter(({ cause }) => cause === 'stirring');
  const answered = listRunsDoneEarly(endedEarly, snoozed[0] ?? null);
  const isAnswered = (run: Occurrence): boolean => answered.some((done) => isDoneEarly(run, done));
  const alarmsOf = (plan: SchedulePlan): Map<Instant, Occurrence> =>
    new Map(
      runsAhead(plan, from, DAYS_AHEAD)
        .filter((run) => run.type === 'alarm' && !isAnswered(run))
        .map((run) => [run.at, run]),
    );

  const [heldAlarms, savedAlarms] = [alarmsOf(held), alarmsOf(saved)];
  const runs = new Map([
    ...[...heldAlarms].filter(([at]) => savedAlarms.has(at)),
    ...alarmsOf(wanted),
  ]);
  const alarms: DueAlarm[] = [
    ...[...runs].map(([at, { label }]) => ({
      at,
      label,
      notifyAt: at,
      isHeld: heldAlarms.has(at),
    })),
    ...snoozed.map(({ at, label, triesFrom }) => ({
      at: Date.parse(at),
      label,
      notifyAt: Date.parse(triesFrom),
      isHeld: true,
    })),
  ];
  return {
    alarms: alarms
      .filter(({ notifyAt }) => notifyAt > from)
      .sort((a, b) => a.notifyAt - b.notifyAt),
    lastAnsweredAt: Math.max(0, ...ended.map(({ at, endedAt }) => Date.parse(endedAt ?? at))),
  };
}
