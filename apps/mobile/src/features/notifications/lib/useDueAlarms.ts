import { runsAhead, SECOND_MS, type Occurrence, type SchedulePlan } from '@smart-mattress/domain';

import { usePlans } from '@/features/schedules/lib/usePlans';
import { useHistory } from '@/hooks/useHistory';
import { useMattress } from '@/hooks/useMattress';

/** An alarm that has just begun still counts: a phone whose clock is slow has yet to notify. */
const JUST_BEGUN_MS = 10 * SECOND_MS;

/**
 * The alarms that the mattress will ring in the next `days`; undefined until the list is known. One
 * that it holds but the server no longer has is left out, since it may learn of that while the app
 * is shut. So is one that rang early and was answered.
 */
export function useDueAlarms(days: number): Occurrence[] | undefined {
  const plans = usePlans();
  const history = useHistory().data ?? [];
  const { alarm, snoozedUntil } = useMattress();
  if (!plans) return undefined;

  const answered = [
    ...history.filter(({ outcome }) => outcome === 'stopped' || outcome === 'gotUp'),
    ...(alarm && alarm.triesFrom === snoozedUntil ? [alarm] : []),
  ].filter(({ cause }) => cause === 'stirring');
  const isAnswered = (run: Occurrence): boolean =>
    answered.some(
      ({ scheduleId, at }) => scheduleId === run.scheduleId && Date.parse(at) === run.at,
    );
  const alarmsOf = (plan: SchedulePlan): Occurrence[] =>
    runsAhead(plan, plans.now - JUST_BEGUN_MS, days).filter(({ type }) => type === 'alarm');
  const saved = new Set(alarmsOf(plans.saved).map(({ at }) => at));
  return alarmsOf(plans.held).filter((run) => saved.has(run.at) && !isAnswered(run));
}
