import type { Plan, PlannedSchedule, RefusedItem } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Behaviour } from './behaviour';
import { followPlanChange } from './followPlanChange';
import { OWNER_DEFAULTS, type Memory, type Run } from './memory';
import { closeRecording } from './sensor';

function forgetOwner(memory: Memory): Memory {
  return {
    ...closeRecording(memory),
    ...OWNER_DEFAULTS,
    commands: memory.commands.map((entry) => ({ ...entry, runsAt: null })),
  };
}

/** Always takes the plan's version. A refused item keeps its previous revision, if it had one. */
export function adoptPlan(
  current: Memory,
  plan: Plan,
  { refuse }: Behaviour,
  begun: readonly Run[],
  now: Instant,
): Memory {
  const memory = current.plan?.linkId === plan.linkId ? current : forgetOwner(current);
  const schedules: PlannedSchedule[] = [];
  const refused: RefusedItem[] = [];
  for (const offered of plan.schedules) {
    const { id, revision } = offered;
    const held = memory.plan?.schedules.find((item) => item.id === id);
    const before = memory.refused.find((item) => item.id === id && item.revision === revision);
    const reason = held?.revision === revision ? null : (before?.reason ?? refuse(offered));
    if (reason !== null) refused.push({ id, revision, reason });
    const kept = reason === null ? offered : held;
    if (kept) schedules.push(kept);
  }
  const adopted = { ...memory, plan: { ...plan, schedules }, refused, hasSlept: false };
  return followPlanChange(adopted, memory.plan, begun, now);
}
