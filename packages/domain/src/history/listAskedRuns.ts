import { listOccurrences, type Occurrence, type SchedulePlan } from '../schedule';
import type { Instant } from '../time';
import type { Delivery } from './outcomes';

/** A run that the sleeper asked for, and whether the mattress held it. */
export interface AskedRun extends Pick<Occurrence, 'scheduleId' | 'type' | 'label' | 'at'> {
  delivery: Delivery;
}

/** The plan that the mattress held, and the schedules that it had refused. */
export interface Delivered {
  held: SchedulePlan | null;
  refusedIds: readonly string[];
}

function listRuns({ schedules, calendar }: SchedulePlan, from: Instant, to: Instant): Occurrence[] {
  return listOccurrences(schedules, calendar, from, to).filter(({ skip }) => skip === null);
}

/**
 * The runs of `asked` with a set time in [from, to). A run counts as held under any id, so a delete
 * that was undone makes no difference. `readDelivered` is called only if there are runs.
 */
export function listAskedRuns(
  asked: SchedulePlan,
  readDelivered: () => Delivered,
  from: Instant,
  to: Instant,
): AskedRun[] {
  const runs = from < to ? listRuns(asked, from, to) : [];
  if (runs.length === 0) return [];
  const { held, refusedIds } = readDelivered();
  const heldRuns = new Set(held ? listRuns(held, from, to).map(({ type, at }) => type + at) : []);
  return runs.map(({ scheduleId, type, label, at }) => {
    const failure = refusedIds.includes(scheduleId) ? 'refused' : 'notReceived';
    const delivery = heldRuns.has(type + at) ? 'unreported' : failure;
    return { scheduleId, type, label, at, delivery };
  });
}
