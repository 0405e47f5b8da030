import { runsAhead, type Instant, type SchedulePlan } from '@smart-mattress/domain';

import { usePlans } from './usePlans';

/**
 * When the mattress will ring in the next `days`; undefined until the list is known. An alarm that
 * it holds but the sleeper has withdrawn is left out: it may learn of that while the app is shut.
 */
export function useDueAlarms(days: number): Instant[] | undefined {
  const plans = usePlans();
  if (!plans) return undefined;
  const alarmsOf = (plan: SchedulePlan): Instant[] =>
    runsAhead(plan, plans.now, days).flatMap(({ type, at }) => (type === 'alarm' ? at : []));
  const wanted = new Set(alarmsOf(plans.wanted));
  return alarmsOf(plans.held).filter((at) => wanted.has(at));
}
