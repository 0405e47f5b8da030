import { listOccurrences, type Occurrence, type SchedulePlan } from '@smart-mattress/domain';

import type { ItemState, ScheduleItem } from './outbox/scheduleItems';

/** `held`: the mattress will do as asked at this run's time, whatever else it has yet to learn. */
export type RunState = Exclude<ItemState, 'synced'> | 'held';

/** How far a wanted run, or the skipping of one, has got on its way to the mattress. */
export function runStateOf(
  run: Occurrence,
  items: readonly ScheduleItem[],
  held: SchedulePlan,
): RunState {
  const willRun = listOccurrences(held.schedules, held.calendar, run.at, run.at + 1).some(
    ({ type, skip }) => type === run.type && skip === null,
  );
  if (willRun === (run.skip === null)) return 'held';
  const { state } = items.find(({ id }) => id === run.scheduleId)!;
  // The schedule is as the mattress has it, so what differs is an away range on this phone.
  return state === 'synced' ? 'waiting' : state;
}
