import type { CommandAction, DeliveredCommand, DeviceState } from '@smart-mattress/contract';
import { MANUAL_HEAT_MS, MINUTE_MS, MOTION_RUN_MS, RING_MS, toIso } from '@smart-mattress/domain';
import type { Instant } from '@smart-mattress/domain';

import type { Memory } from './memory';

type Payload<Kind> = Extract<CommandAction, { kind: Kind }>['payload'];

function heatEnds({ timers, manualHeatEndsAt }: Memory): Instant[] {
  return timers.map(({ at }) => at).concat(manualHeatEndsAt ?? []);
}

function heaterLevelOf({ timers, heaterLevel }: Memory): number {
  return timers.length > 0 ? Math.max(...timers.map(({ level }) => level)) : heaterLevel;
}

/** What the mattress is doing, given that `endFinished` has run for `now`. */
export function stateOf(memory: Memory, now: Instant): DeviceState {
  const heat = heatEnds(memory);
  const snoozes = memory.rings.map(({ from }) => from).filter((from) => from > now);
  return {
    motionProgram: memory.motion?.program ?? 'none',
    intensity: memory.intensity,
    heaterOn: heat.length > 0,
    heaterLevel: heaterLevelOf(memory),
    ringing: memory.rings.length > snoozes.length,
    snoozedUntil: snoozes.length > 0 ? toIso(Math.min(...snoozes)) : null,
    motionEndsAt: memory.motion && toIso(memory.motion.endsAt),
    heatEndsAt: heat.length > 0 ? toIso(Math.max(...heat)) : null,
  };
}

/** The instants at which the state changes with nobody touching it. */
export function outputDeadlines(memory: Memory): Instant[] {
  return [
    ...memory.rings.flatMap(({ from }) => [from, from + RING_MS]),
    ...heatEnds(memory),
    ...(memory.motion ? [memory.motion.endsAt] : []),
  ];
}

export function endFinished(memory: Memory, now: Instant): Memory {
  const { rings, timers, manualHeatEndsAt, motion } = memory;
  return {
    ...memory,
    rings: rings.filter(({ from }) => now < from + RING_MS),
    timers: timers.filter(({ at }) => now < at),
    manualHeatEndsAt: manualHeatEndsAt !== null && now < manualHeatEndsAt ? manualHeatEndsAt : null,
    motion: motion && now < motion.endsAt ? motion : null,
  };
}

/** Moves rings, heat and motion along with a clock that is set back, so that none runs longer. */
export function shiftRunning(memory: Memory, byMs: number): Memory {
  const { rings, manualHeatEndsAt, motion } = memory;
  return {
    ...memory,
    rings: rings.map((ring) => ({ ...ring, from: ring.from + byMs })),
    manualHeatEndsAt: manualHeatEndsAt === null ? null : manualHeatEndsAt + byMs,
    motion: motion && { ...motion, endsAt: motion.endsAt + byMs },
  };
}

function setMotion(memory: Memory, payload: Payload<'setMotion'>, now: Instant): Memory {
  const { program, intensity = memory.intensity } = payload;
  if (program === 'none') return { ...memory, intensity, motion: null };
  const endsAt = memory.motion?.program === program ? memory.motion.endsAt : now + MOTION_RUN_MS;
  return { ...memory, intensity, motion: { program, endsAt } };
}

/** Takes over from the timers that are running; later ones run as planned. */
function setHeater(memory: Memory, { on, level }: Payload<'setHeater'>, now: Instant): Memory {
  const isTurningOff = !on && heatEnds(memory).length > 0;
  return {
    ...memory,
    timers: [],
    heaterLevel: isTurningOff || level === undefined ? heaterLevelOf(memory) : level,
    manualHeatEndsAt: on ? (memory.manualHeatEndsAt ?? now + MANUAL_HEAT_MS) : null,
  };
}

function stop(
  memory: Memory,
  { snoozeMin }: Payload<'stop'>,
  sentAt: Instant,
  now: Instant,
): Memory {
  const rings = memory.rings.flatMap((ring) => {
    const isRinging = ring.from <= now;
    // Nobody meant to silence an alarm that first rang while the stop was on its way.
    if (isRinging && Math.min(ring.at, ring.from) > sentAt) return ring;
    if (snoozeMin === undefined) return [];
    return isRinging ? { ...ring, from: now + snoozeMin * MINUTE_MS } : ring;
  });
  return { ...memory, motion: null, rings };
}

export function applyCommand(memory: Memory, command: DeliveredCommand, now: Instant): Memory {
  switch (command.kind) {
    case 'setMotion':
      return setMotion(memory, command.payload, now);
    case 'setHeater':
      return setHeater(memory, command.payload, now);
    case 'stop':
      return stop(memory, command.payload, command.sentAt ? Date.parse(command.sentAt) : now, now);
  }
}
