import { runsAhead, SECOND_MS, type Instant, type SchedulePlan } from '@smart-mattress/domain';

import { usePlans } from './usePlans';

/** An alarm that has just begun still counts: a phone whose clock is slow has yet to notify. */
const JUST_BEGUN_MS = 10 * SECOND_MS;

/**
 * When the mattress will ring in the next `days`; undefined until the list is known. An alarm that
 * it holds but the server no longer has is left out: it may learn of that while the app is shut.
 */
export function useDueAlarms(days: number): Instant[] | undefined {
  const plans = usePlans();
  if (!plans) return undefined;
  const alarmsOf = (plan: SchedulePlan): Instant[] =>
    runsAhead(plan, plans.now - JUST_BEGUN_MS, days).flatMap(({ type, at }) =>
      type === 'alarm' ? at : [],
    );
  const saved = new Set(alarmsOf(plans.saved));
  return alarmsOf(plans.held).filter((at) => saved.has(at));
}
