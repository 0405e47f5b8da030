import { MANUAL_HEAT_MS } from '@smart-mattress/domain';
import type { Instant, Occurrence, RunCause, RunEnding } from '@smart-mattress/domain';

import type { Moment } from './Clock';
import type { Memory } from './memory';
import { createRun, endRun } from './runs';

/** When the heater goes off, or null when it is off. */
export function heatEndOf({ timers, manualHeat }: Memory, now: Instant): Instant | null {
  const end = Math.max(manualHeat?.endsAt ?? 0, ...timers.map(({ endsAt }) => endsAt));
  return end > now ? end : null;
}

export function heaterLevelOf({ timers, heaterLevel, isLevelByHand }: Memory): number {
  if (isLevelByHand || timers.length === 0) return heaterLevel;
  return Math.max(...timers.map(({ level }) => level));
}

export function startTimer(
  memory: Memory,
  occurrence: Occurrence,
  cause: RunCause | null,
  now: Instant,
): Memory {
  const run = createRun(memory, occurrence, 'warmed', cause);
  const timer = { ...run, startedAt: now, endsAt: occurrence.at };
  return { ...memory, timers: [...memory.timers, timer] };
}

export function endTimers(memory: Memory, ending: RunEnding, endedAt: Instant): Memory {
  return memory.timers.reduce((next, timer) => endRun(next, timer, ending, endedAt), memory);
}

export function endHeat(memory: Memory, ending: RunEnding, endedAt: Instant): Memory {
  return { ...endTimers(memory, ending, endedAt), manualHeat: null, isLevelByHand: false };
}

export function advanceHeat(before: Memory, { now, outage }: Moment): Memory {
  let memory = before;
  for (const timer of memory.timers.filter(({ endsAt }) => endsAt <= now)) {
    memory =
      outage && timer.endsAt <= outage.to
        ? endRun(memory, timer, 'powerCut', outage.from)
        : endRun(memory, timer, 'finished', timer.endsAt);
  }
  const { manualHeat, isLevelByHand } = memory;
  return {
    ...memory,
    manualHeat: manualHeat && now < manualHeat.endsAt ? manualHeat : null,
    isLevelByHand: isLevelByHand && heatEndOf(memory, now) !== null,
  };
}

/** While the heater is on, `on` only changes its level. Switching it off ends the running timers. */
export function setHeater(
  memory: Memory,
  { on, level }: { on: boolean; level?: number },
  now: Instant,
): Memory {
  if (heatEndOf(memory, now) === null) {
    const manualHeat = on ? { startedAt: now, endsAt: now + MANUAL_HEAT_MS } : null;
    return { ...memory, manualHeat, heaterLevel: level ?? memory.heaterLevel, isLevelByHand: on };
  }
  if (!on) return endHeat(memory, 'stopped', now);
  return level === undefined ? memory : { ...memory, heaterLevel: level, isLevelByHand: true };
}
