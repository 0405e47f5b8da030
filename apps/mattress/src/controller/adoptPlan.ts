import type { Plan, PlannedSchedule, RefusedItem } from '@smart-mattress/contract';
import type { Instant } from '@smart-mattress/domain';

import type { Behaviour } from './behaviour';
import type { Memory } from './memory';
import { followPlanChange, type Step } from './timetable';

function forgetOwner(memory: Memory): Memory {
  return {
    ...memory,
    plan: null,
    refused: [],
    started: [],
    rings: [],
    timers: [],
    manualHeatEndsAt: null,
    motion: null,
    commands: memory.commands.map((entry) => ({ ...entry, runsAt: null })),
    events: [],
  };
}

/** Always takes the plan's version. A refused item keeps its previous revision, if it had one. */
export function adoptPlan(current: Memory, plan: Plan, { refuse }: Behaviour, now: Instant): Step {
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
  return followPlanChange({ ...memory, plan: { ...plan, schedules }, refused }, memory.plan, now);
}
